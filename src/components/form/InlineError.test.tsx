import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { openSettings } from '../../../tests/openSettings';
import { pressControl } from '../../../tests/pressControl';

it('announces its message on iOS only, where aria-live has no effect', async () => {
  const { user } = await openSettings({ profile: { skillLevel: 'pro' } });
  await pressControl('Edit profile');
  await user.type(screen.getByLabelText('SIRET'), '1');

  await pressControl('Save');

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  const expectedMessages = Platform.OS === 'ios' ? ['A SIRET has 14 digits.'] : [];
  expect(calls.map(([message]) => message)).toEqual(expectedMessages);
});
