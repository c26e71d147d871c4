import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, getTint, radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  accent?: string;
  icon?: IconName;
}

export function Badge({ label, accent = accents.neutral, icon }: BadgeProps): ReactElement {
  const tint = getTint(useTheme(), accent);
  return (
    <View style={[styles.badge, { backgroundColor: tint.background }]}>
      {icon && <Icon name={icon} size={14} color={tint.text} />}
      <AppText variant="caption" numberOfLines={1} style={[styles.label, { color: tint.text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
