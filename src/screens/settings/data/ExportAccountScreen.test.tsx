import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../tests/FakeApi';
import { openSettings, openSettingsWithQueue } from '../../../../tests/openSettings';
import { pressControl } from '../../../../tests/pressControl';
import type { Downloads } from '../../../services/types';

const downloadUntilAborted: Downloads['downloadFile'] = ({ signal, onProgress }) =>
  new Promise((resolve) => {
    onProgress(0.4);
    signal.addEventListener('abort', () => resolve({ errorStatus: null }));
  });

async function openExport(downloadFile: Downloads['downloadFile']) {
  const downloads = {
    downloadFile: jest.fn(downloadFile),
    shareFile: jest.fn(),
    deleteDownloads: jest.fn(),
  };
  const app = await openSettings({ services: { downloads } });
  await pressControl('Export my data');
  return { ...app, ...downloads };
}

it('downloads the archive with the session token, and shares it', async () => {
  const { downloadFile, shareFile } = await openExport(async () => ({ uri: 'file:///export' }));

  await pressControl('Export ZIP file');

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      uri: 'file:///export',
      fileName: 'cropkin-2026-07-14.zip',
      mimeType: 'application/zip',
    }),
  );
  expect(downloadFile.mock.lastCall?.[0]).toMatchObject({
    url: 'https://api.test/me/export',
    headers: { Authorization: 'Bearer test-token' },
  });
});

it('shows the progress', async () => {
  await openExport(downloadUntilAborted);

  await pressControl('Export ZIP file');

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

it('neither shares nor reports an error after a cancel', async () => {
  const { shareFile } = await openExport(downloadUntilAborted);
  await pressControl('Export ZIP file');

  await pressControl('Cancel');

  await screen.findByRole('button', { name: 'Export ZIP file' });
  expect(screen.queryByText(/^The download stopped/)).toBeNull();
  expect(shareFile).not.toHaveBeenCalled();
});

it('aborts the download when the screen closes', async () => {
  const { downloadFile } = await openExport(downloadUntilAborted);
  await pressControl('Export ZIP file');

  await pressControl('Back');

  await waitFor(() => expect(downloadFile.mock.lastCall?.[0].signal.aborted).toBe(true));
});

it.each([
  [null, /^The download stopped/],
  [429, /^Too many attempts/],
  [503, /^The server is unavailable/],
])('explains a failure with the status %s', async (errorStatus, expectedText) => {
  await openExport(async () => ({ errorStatus }));

  await pressControl('Export ZIP file');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('returns to sign-in after a 401', async () => {
  const { api } = await openExport(async () => ({ errorStatus: 401 }));
  api.setHandler('GET /me', () => buildErrorResponse(401));

  await pressControl('Export ZIP file');

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

it.each([503, 422])('says that an entry whose sync got a %d is left out', async (status) => {
  await openSettingsWithQueue(status);

  await pressControl('Export my data');

  expect(await screen.findByText(/^1 entry has not synced/)).toBeOnTheScreen();
});
