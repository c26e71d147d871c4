import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../DateTimePicker';

/** Uses the imperative API: the library's component resets the dialog on each parent render. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
