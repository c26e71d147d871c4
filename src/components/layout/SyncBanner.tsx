import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { accents, getTint, spacing } from '../../constants/theme';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Shows while the device is offline or a change needs attention, and opens the sync screen. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { name: routeName } = useRoute();
  const { status, icon, message } = useSyncSummary();
  const tint = getTint(useTheme(), status === 'offline' ? accents.warning : accents.danger);
  if (status === 'saved' || status === 'saving' || routeName === 'SyncStatus') {
    return null;
  }

  return (
    <Pressable
      role="button"
      aria-label={message}
      aria-live="polite"
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('SyncStatus')}
      style={({ pressed }) => [
        styles.banner,
        { backgroundColor: tint.background },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={18} color={tint.text} />
      <AppText variant="smallStrong" style={[styles.message, { color: tint.text }]}>
        {message}
      </AppText>
      <Icon name="chevron-forward" size={14} color={tint.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: 0.7 },
  message: { flex: 1 },
});
