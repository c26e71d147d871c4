import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, MAX_FONT_SCALE } from '../../constants/theme';
import { IconButton } from '../common/IconButton';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface StepperFieldProps extends FieldProps {
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
}

/** A whole number that can be stepped or typed. A typed number may be out of range: validate it. */
export function StepperField({
  value,
  onChange,
  min,
  max,
  step = 1,
  ...field
}: StepperFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isCleared, setIsCleared] = useState(false);

  const changeText = (text: string): void => {
    const digits = text.replace(/\D/g, '');
    setIsCleared(digits === '');
    onChange(Number(digits));
  };
  const stepBy = (delta: number): void => {
    setIsCleared(false);
    onChange(clamp(value + delta, min, max));
  };

  return (
    <Field {...field}>
      <View style={[fieldStyles.box, styles.box, Boolean(field.error) && fieldStyles.invalidBox]}>
        <IconButton
          icon="remove"
          size={20}
          label={`Decrease ${field.label.toLowerCase()}`}
          isDisabled={value <= min}
          onPress={() => stepBy(-step)}
        />
        <TextInput
          aria-label={field.label}
          value={isCleared && value === 0 ? '' : String(value)}
          onChangeText={changeText}
          keyboardType="number-pad"
          returnKeyType="done"
          maxLength={String(max).length}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[fieldStyles.input, styles.input]}
        />
        <IconButton
          icon="add"
          size={20}
          label={`Increase ${field.label.toLowerCase()}`}
          isDisabled={value >= max}
          onPress={() => stepBy(step)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  input: { textAlign: 'center', fontFamily: fonts.bold },
});
