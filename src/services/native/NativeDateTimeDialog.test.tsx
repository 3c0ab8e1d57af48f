import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openNewActivity } from '../../../tests/activityForm';
import { pickDateTime } from '../../../tests/pickDateTime';

const isIos = Platform.OS === 'ios';
const YESTERDAY = new Date('2026-07-13T18:05:00+02:00');

function listPickerProps() {
  const picker = (isIos ? DateTimePicker : DateTimePickerAndroid.open) as jest.Mock;
  return picker.mock.calls.map(([props]) => props);
}

async function openDialog() {
  const app = await openNewActivity();
  await app.pressControl(/^When/);
  return app;
}

it('confirms the picked date and time', async () => {
  await openDialog();

  pickDateTime(YESTERDAY);

  expect(await screen.findByText('Yesterday, 18:05')).toBeOnTheScreen();
});

it('uses one picker on iOS, and a date then a time dialog on Android', async () => {
  await openDialog();

  pickDateTime(YESTERDAY);

  const modes = new Set(listPickerProps().map(({ mode }) => mode));
  expect([...modes]).toEqual(isIos ? ['datetime'] : ['date', 'time']);
});

it('passes maximumDate to the picker', async () => {
  await openDialog();

  expect(listPickerProps()[0].maximumDate.toISOString()).toMatch(/^2026-07-14T07:40/);
});

it('keeps the value when dismissed after a day was picked', async () => {
  const app = await openDialog();
  act(() => listPickerProps().at(-1).onValueChange({}, YESTERDAY));

  if (isIos) await app.pressControl('Close');
  else act(() => listPickerProps().at(-1).onDismiss());

  expect(screen.getByText('Today, 09:40')).toBeOnTheScreen();
});
