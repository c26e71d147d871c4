import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Illustration } from './Illustration';

interface StateAction {
  label: string;
  onPress(): void;
  icon?: IconName;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  accent?: string;
  action?: StateAction;
  secondaryAction?: StateAction;
}

export function EmptyState({
  icon,
  title,
  message,
  accent,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} accent={accent} />
      <View style={styles.texts}>
        <AppText variant="section" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  texts: { maxWidth: 320, gap: spacing.xs },
  actions: { minWidth: 220, gap: spacing.sm },
});
