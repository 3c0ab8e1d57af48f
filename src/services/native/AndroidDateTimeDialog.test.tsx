import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';

it('closes when the dialog fails to open, so that the next press can open it', () => {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(<AndroidDateTimeDialog title="When" mode="date" value={new Date()} {...handlers} />);

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onError?.(new Error('no activity'));

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});
