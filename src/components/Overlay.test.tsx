import { Keyboard } from 'react-native';

import { openPlanner } from '../../tests/openPlanner';
import { pressControl } from '../../tests/pressControl';

it('dismisses the keyboard when it opens', async () => {
  await openPlanner();
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('Task reminders');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
