import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { spacing } from '../../../constants/theme';

interface ActionCardProps {
  title: string;
  message: string;
  /** The controls that `message` explains. */
  children: ReactNode;
}

export function ActionCard({ title, message, children }: ActionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      <AppText variant="small" color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  message: { marginTop: -spacing.sm },
});
