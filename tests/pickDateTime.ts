import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses `value` in the open native date picker, as each platform presents it. */
export function pickDateTime(value: Date) {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'ios') {
    act(() => jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(event, value));
    fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1)!);
    return;
  }

  const { calls } = jest.mocked(DateTimePickerAndroid.open).mock;
  const dateDialogCount = calls.length;
  act(() => calls.at(-1)?.[0].onValueChange?.(event, value));
  const isTimeDialogOpen = calls.length > dateDialogCount;
  if (isTimeDialogOpen) act(() => calls.at(-1)?.[0].onValueChange?.(event, value));
}
