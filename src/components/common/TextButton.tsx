import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ThemeColors } from '../../constants/theme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  onPress(): void;
  /** Names the object where the label alone is ambiguous, as "Undo" is in a list. */
  accessibilityLabel?: string;
  color?: keyof ThemeColors;
  isSmall?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'primary',
  isSmall = false,
}: TextButtonProps): ReactElement {
  return (
    <PressableScale label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText variant={isSmall ? 'smallStrong' : 'bodyStrong'} color={color}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
