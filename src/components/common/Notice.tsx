import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, getTint, radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

const TONES: Record<NoticeTone, { accent: string; icon: IconName }> = {
  info: { accent: accents.brand, icon: 'information-circle' },
  success: { accent: accents.success, icon: 'checkmark-circle' },
  warning: { accent: accents.warning, icon: 'warning' },
  danger: { accent: accents.danger, icon: 'alert-circle' },
};

/** A message inside a screen, such as why a save failed or why an action is disabled. */
export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const tint = getTint(useTheme(), TONES[tone].accent);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint.background }]}
    >
      <Icon name={icon ?? TONES[tone].icon} size={18} color={tint.text} />
      <AppText variant="small" style={[styles.message, { color: tint.text }]}>
        {message}
      </AppText>
      {action && <TextButton isSmall label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
