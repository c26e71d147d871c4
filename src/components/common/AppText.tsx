import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, type ThemeColors } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof ThemeColors;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign }, style]}
      {...props}
    />
  );
}
