import { act, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { renderCommunity } from '../../../../tests/renderCommunity';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

it('shows the share of the photos that has been uploaded', async () => {
  const image = { uri: 'file:///picked.jpg', width: 400, height: 300 };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [image, image] });
  const { api, fillField, pressControl } = await renderCommunity([]);
  const uploadResolvers: (() => void)[] = [];
  api.setHandler(
    'POST /media',
    () => new Promise((resolve) => uploadResolvers.push(() => resolve({ data: { urls: [] } }))),
  );
  await pressControl('New post');
  await fillField('Your post', 'First crate');
  await pressControl('Library');
  await pressControl('Publish');
  await screen.findByRole('progressbar', { name: 'Sending photo 1 of 2' });

  await act(async () => uploadResolvers[0]!());

  const progressBar = await screen.findByRole('progressbar', { name: 'Sending photo 2 of 2' });
  expect(progressBar).toHaveAccessibilityValue({ now: 50 });
});
