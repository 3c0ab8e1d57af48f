import { useLocales } from 'expo-localization';

import { openNewActivity } from '../../../tests/activityForm';

it.each([
  ['1,250', ',', 1.25],
  ['1,250.5', ',', 1250.5],
  ['1,250', '.', 1250],
])(
  'reads %s in English with the device separator "%s" as %d',
  async (text, separator, expected) => {
    jest.mocked(useLocales).mockReturnValue([{ ...useLocales()[0], decimalSeparator: separator }]);
    const { fillField, saveActivity } = await openNewActivity();

    await fillField('Quantity', text);

    expect(await saveActivity()).toMatchObject({ quantity: expected });
  },
);
