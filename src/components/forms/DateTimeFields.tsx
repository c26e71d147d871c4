import { parse } from 'date-fns';
import type { ReactElement } from 'react';
import {
  formatCalendarDate,
  parseCalendarDate,
  toCalendarDate,
  toTimeOfDay,
  type CalendarDate,
  type TimeOfDay,
} from '../../domain/calendar';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePlatform } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { FieldProps } from './Field';
import { PressableField } from './PressableField';

interface SystemPickerFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: Date;
  valueText: string;
  onChange(value: Date): void;
}

function SystemPickerField({
  mode,
  value,
  onChange,
  ...field
}: SystemPickerFieldProps): ReactElement {
  const { DateTimePicker } = usePlatform();
  const { isDark } = useTheme();
  const picker = useDisclosure();
  const icon = mode === 'date' ? 'calendar-outline' : 'time-outline';
  return (
    <>
      <PressableField {...field} icon={icon} onPress={picker.open} />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          initialValue={value}
          isDark={isDark}
          onCancel={picker.close}
          onConfirm={chosen => {
            picker.close();
            onChange(chosen);
          }}
        />
      )}
    </>
  );
}

interface ValueFieldProps<T> extends FieldProps {
  value: T;
  onChange(value: T): void;
}

export function DateField({
  value,
  onChange,
  ...field
}: ValueFieldProps<CalendarDate>): ReactElement {
  return (
    <SystemPickerField
      {...field}
      mode="date"
      value={parseCalendarDate(value)}
      valueText={formatCalendarDate(value, 'EEE d MMM yyyy')}
      onChange={date => onChange(toCalendarDate(date))}
    />
  );
}

export function TimeField({ value, onChange, ...field }: ValueFieldProps<TimeOfDay>): ReactElement {
  return (
    <SystemPickerField
      {...field}
      mode="time"
      value={parse(value, 'HH:mm', new Date())}
      valueText={value}
      onChange={time => onChange(toTimeOfDay(time))}
    />
  );
}
