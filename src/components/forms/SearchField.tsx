import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      size={20}
      color={colors.textMuted}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <InputBox
      icon="search-outline"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
