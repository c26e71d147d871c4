import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Field, useFieldStyles } from '../../../components/forms/Field';
import { formatSignedNumber, MAX_PRINTER_OFFSET_MM } from '../../../domain/labels/sheets';

const STEP_MM = 0.5;

interface OffsetFieldProps {
  label: string;
  /** The directions in which a lower and a higher value move the print. */
  directions: readonly [string, string];
  valueMm: number;
  onChange(valueMm: number): void;
}

export function OffsetField({
  label,
  directions,
  valueMm,
  onChange,
}: OffsetFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const valueText = `${formatSignedNumber(valueMm)} mm`;
  return (
    <Field label={label}>
      <View style={[fieldStyles.box, styles.box]}>
        <IconButton
          icon="remove"
          size={20}
          label={`Move ${directions[0]}`}
          isDisabled={valueMm <= -MAX_PRINTER_OFFSET_MM}
          onPress={() => onChange(valueMm - STEP_MM)}
        />
        <AppText variant="bodyStrong" isCentered aria-live="polite" style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          icon="add"
          size={20}
          label={`Move ${directions[1]}`}
          isDisabled={valueMm >= MAX_PRINTER_OFFSET_MM}
          onPress={() => onChange(valueMm + STEP_MM)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  value: { flex: 1 },
});
