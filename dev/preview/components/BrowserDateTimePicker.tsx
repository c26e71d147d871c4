import { format, parse } from 'date-fns';
import { type ReactNode, useState } from 'react';
import type { DateTimePickerProps } from '../../../src/platform/DateTimePicker';
import { SystemDialog } from './SystemDialog';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_LABELS = { date: 'Date', time: 'Time' };

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(format(initialValue, INPUT_FORMATS[mode]));

  function handleClose(buttonValue: string): void {
    if (buttonValue === 'confirm') {
      onConfirm(parse(text, INPUT_FORMATS[mode], initialValue));
    } else {
      onCancel();
    }
  }

  return (
    <SystemDialog title={title} onClose={handleClose}>
      <input
        required
        type={mode}
        max={mode === 'date' ? '9999-12-31' : undefined}
        aria-label={INPUT_LABELS[mode]}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button value="confirm">OK</button>
      <button formNoValidate>Cancel</button>
    </SystemDialog>
  );
}
