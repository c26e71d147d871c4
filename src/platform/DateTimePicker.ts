import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  isDark: boolean;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** The system's picker. It opens when mounted; unmount it after either callback. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
