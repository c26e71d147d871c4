import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../common/Icon';
import { useFieldStyles } from './Field';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  /** Usually an `IconButton`. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function InputBox({
  label,
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const styles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {icon && <Icon name={icon} color={colors.textMuted} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, props.multiline && styles.multilineInput]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}
