import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import type { DateTimeDialogProps } from '../types';

/** Android has no combined picker, so the time dialog follows the date dialog. */
export function AndroidDateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimeDialogProps): null {
  function confirmValue(selectedValue: Date): void {
    onConfirm(selectedValue);
    onClose();
  }

  function openTimeDialog(day: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_event, time) => confirmValue(time),
      onDismiss: onClose,
      onError: onClose,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, day) => (mode === 'date' ? confirmValue(day) : openTimeDialog(day)),
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    Keyboard.dismiss();
    openDateDialog();
  }, []);

  return null;
}
