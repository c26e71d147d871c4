import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface PressableFieldProps extends FieldProps {
  /** The chosen value in words; the placeholder shows without it. */
  valueText: string | undefined;
  onPress(): void;
  placeholder?: string;
  icon?: IconName;
}

/** A field that opens a picker. */
export function PressableField({
  valueText,
  onPress,
  placeholder = 'Choose',
  icon,
  ...field
}: PressableFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <PressableScale
        label={`${field.label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalidBox]}
      >
        {icon && <Icon name={icon} color={colors.textMuted} />}
        <AppText color={valueText ? 'text' : 'textMuted'} numberOfLines={1} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.textMuted} />
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
