import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { PressableScale } from '../animations/PressableScale';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps): ReactElement {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

interface PressableCardProps extends CardProps {
  label: string;
  onPress(): void;
  onLongPress?(): void;
  /** When defined, the card acts as a checkbox. */
  isChecked?: boolean;
}

export function PressableCard({
  isChecked,
  style,
  onPress,
  ...props
}: PressableCardProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.card, isChecked && styles.checked, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  checked: { borderColor: colors.primary },
}));
