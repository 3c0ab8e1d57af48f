import { Keyboard } from 'react-native';

import { openPlanner, pressControl } from '../../tests/openPlanner';

it('dismisses the keyboard when it opens', async () => {
  await openPlanner();
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('Task reminders');

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
