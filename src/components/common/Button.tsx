import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { accents, radii, sizes, spacing, type ThemeColors } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, keyof ThemeColors> = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'primary',
  danger: 'onAccent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : CONTENT_COLORS[variant];

  return (
    <PressableScale
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={colors[color]} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.field },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: accents.danger },
  disabled: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
