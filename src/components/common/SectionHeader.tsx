import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.marker} />
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      ) : null}
      {action && (
        <View style={styles.action}>
          <TextButton isSmall label={action.label} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: { width: 4, height: 16, borderRadius: radii.pill, backgroundColor: colors.primary },
  title: { flex: 1 },
  // The touch target is taller than the heading and must not push the section down.
  action: { marginVertical: -spacing.sm },
}));
