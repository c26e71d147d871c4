import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { PressableField } from '../../../components/forms/PressableField';
import type { PickerOption } from '../../../components/overlays/OptionRow';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';

interface MultiSelectFieldProps {
  label: string;
  /** Shown while nothing is selected, which means no filter. */
  allLabel: string;
  options: readonly PickerOption<string>[];
  values: readonly string[];
  onChange(values: string[]): void;
}

export function MultiSelectField({
  label,
  allLabel,
  options,
  values,
  onChange,
}: MultiSelectFieldProps): ReactElement {
  const sheet = useDisclosure();
  const labels = options.filter(({ value }) => values.includes(value)).map(option => option.label);
  return (
    <>
      <PressableField
        label={label}
        valueText={labels.join(', ') || allLabel}
        onPress={sheet.open}
      />
      <PickerSheet<string | null>
        isMultiple
        title={label}
        options={[{ value: null, label: allLabel }, ...options]}
        selectedValues={values.length > 0 ? values : [null]}
        onSelect={value => onChange(value === null ? [] : xor(values, [value]))}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
