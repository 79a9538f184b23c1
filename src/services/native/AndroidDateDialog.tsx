import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../types';
import { formatPickerDate, parsePickerDate } from './pickerDate';

/**
 * The system's calendar dialog, whose month names follow the device's language. The library's
 * component is not used because it resets the selection whenever a callback prop changes.
 */
export function AndroidDateDialog({
  date,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const confirmDate = useEffectEvent((value: Date) => onConfirm(formatPickerDate(value)));
  const dismissDialog = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parsePickerDate(date),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, value) => confirmDate(value),
      onDismiss: () => dismissDialog(),
      onError: () => dismissDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [date, confirmLabel, cancelLabel]);

  return null;
}
