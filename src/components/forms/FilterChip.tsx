import type { ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Chip } from '../common/Chip';
import type { PickerOption } from '../overlays/OptionRow';
import { PickerSheet } from '../overlays/PickerSheet';

interface FilterChipProps<T> {
  label: string;
  /** The option that turns the filter off, such as "All classes". */
  allLabel: string;
  options: readonly PickerOption<T>[];
  value: T | null;
  onChange(value: T | null): void;
}

export function FilterChip<T>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<T>): ReactElement {
  const sheet = useDisclosure();
  const selected = options.find(option => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selected?.label ?? label}
        accessibilityLabel={`${label}: ${selected?.label ?? allLabel}`}
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <PickerSheet<T | null>
        title={label}
        options={[{ value: null, label: allLabel }, ...options]}
        selectedValues={[value]}
        onSelect={onChange}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
