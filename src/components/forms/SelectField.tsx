import type { ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { IconName } from '../common/Icon';
import type { PickerOption } from '../overlays/OptionRow';
import { PickerSheet, type OptionCreator } from '../overlays/PickerSheet';
import type { FieldProps } from './Field';
import { PressableField } from './PressableField';

interface SelectFieldProps<T> extends FieldProps {
  options: readonly PickerOption<T>[];
  value: T | null;
  onChange(value: T): void;
  placeholder?: string;
  icon?: IconName;
  creator?: OptionCreator;
}

export function SelectField<T>({
  options,
  value,
  onChange,
  creator,
  ...field
}: SelectFieldProps<T>): ReactElement {
  const sheet = useDisclosure();
  const selected = options.find(option => option.value === value);
  return (
    <>
      <PressableField {...field} valueText={selected?.label} onPress={sheet.open} />
      <PickerSheet
        title={field.label}
        options={options}
        selectedValues={selected ? [selected.value] : []}
        onSelect={onChange}
        creator={creator}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
