import { screen, waitFor } from '@testing-library/react-native';
import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';

import { buildActivity, buildPlot } from '../../../../tests/factories';
import { buildErrorResponse } from '../../../../tests/FakeApi';
import { FakePhotoFiles, FakeStorage } from '../../../../tests/fakeDevice';
import { openSettings } from '../../../../tests/openSettings';
import { pressControl } from '../../../../tests/pressControl';
import { buildSaveMutation } from '../../../domain/mutations';
import { getPhotoUrl } from '../../../domain/photos';
import { createAccountStorage } from '../../../store/jsonStorage';
import { writeQueueChanges } from '../../../store/queueStorage';

const CONFIRMATION = /^Your account has been deleted/;

/** Two accounts have one queued activity each, with a photo named by the user id. */
async function openDeletion() {
  const plot = buildPlot();
  const services = {
    storage: new FakeStorage(),
    photoFiles: new FakePhotoFiles(),
    clearMediaCaches: jest.fn(),
    downloads: { downloadFile: jest.fn(), shareFile: jest.fn(), deleteDownloads: jest.fn() },
  };
  for (const userId of ['own-id', 'other-id']) {
    const record = buildActivity(plot, { photoUrls: [getPhotoUrl(userId)] });
    const mutation = { ...buildSaveMutation({ kind: 'activity', record })!, id: 1 };
    await writeQueueChanges(createAccountStorage(services.storage, userId), [], [mutation]);
    await services.photoFiles.importPhoto(userId);
  }
  const app = await openSettings({
    profile: { id: 'own-id' },
    plots: [plot],
    services,
    configureApi(api) {
      api.setHandler('POST /media', () => buildErrorResponse(503));
      api.setResponse('DELETE /me', api.user);
    },
  });
  await pressControl('Delete account');
  const listKeys = (userId: string) => createAccountStorage(services.storage, userId).listKeys('');
  return { ...app, ...services, listKeys };
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

it('offers the export first', async () => {
  await openDeletion();

  await pressControl('Export my data first');

  expect(await screen.findByRole('button', { name: 'Export ZIP file' })).toBeOnTheScreen();
});

it('sends nothing when the confirmation is declined', async () => {
  const { api } = await openDeletion();
  await pressControl('Delete my account');

  await pressControl('Keep my account');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});

it('erases the credentials, records, queue and photo files of that account only', async () => {
  const { device, photoFiles, listKeys } = await openDeletion();

  await confirmDeletion();

  await screen.findByText(CONFIRMATION);
  await waitFor(async () => expect(await listKeys('own-id')).toEqual([]));
  expect(await listKeys('other-id')).toHaveLength(1);
  expect([...photoFiles.photoIds]).toEqual(['other-id']);
  expect(device.secureStore.values.size).toBe(0);
});

it('clears the image cache, the exports and the reminders', async () => {
  const { clearMediaCaches, downloads } = await openDeletion();
  jest.mocked(cancelAllScheduledNotificationsAsync).mockClear();

  await confirmDeletion();

  await screen.findByText(CONFIRMATION);
  expect(clearMediaCaches).toHaveBeenCalledTimes(1);
  expect(downloads.deleteDownloads).toHaveBeenCalledTimes(1);
  expect(cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

it('repeats an incomplete erasure on the next launch, until it succeeds', async () => {
  const { clearMediaCaches, restartApp } = await openDeletion();
  clearMediaCaches.mockRejectedValueOnce(new Error('directory is locked'));
  await confirmDeletion();
  await screen.findByText(CONFIRMATION);

  await restartApp();
  await restartApp();

  expect(clearMediaCaches).toHaveBeenCalledTimes(2);
});

it('confirms the deletion when another request gets a 401 before its response', async () => {
  const { api, storage } = await openDeletion();
  api.setHandler(
    'DELETE /me',
    () =>
      new Promise((resolve) =>
        api.setHandler('POST /media', () => {
          setTimeout(() => resolve({ data: api.user }), 100);
          return buildErrorResponse(401, 'account_deleted');
        }),
      ),
  );

  await confirmDeletion();

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
  expect([...storage.values.values()].join()).not.toContain(api.user.email);
});

it('keeps the session and the queue when the server is unreachable', async () => {
  const { api, device, photoFiles } = await openDeletion();
  api.isOffline = true;

  await confirmDeletion();

  expect(await screen.findByText(/^Cropkin cannot reach the server/)).toBeOnTheScreen();
  expect(device.secureStore.values.size).toBe(1);
  expect(photoFiles.photoIds).toContain('own-id');
});

it('returns to sign-in and keeps the queue when the session had expired', async () => {
  const { api, photoFiles } = await openDeletion();
  api.setHandler('DELETE /me', () => buildErrorResponse(401));

  await confirmDeletion();

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  expect(photoFiles.photoIds).toContain('own-id');
});

it('erases the account when the response is lost and the token is then refused', async () => {
  const { api, listKeys } = await openDeletion();
  api.setHandler('DELETE /me', () => {
    api.setHandler('GET /sync', () => buildErrorResponse(401, 'account_deleted'));
    return 'timeout';
  });

  await confirmDeletion();

  await screen.findByText(CONFIRMATION);
  await waitFor(async () => expect(await listKeys('own-id')).toEqual([]));
});

it('erases the data of an account that another device has deleted', async () => {
  const { api, photoFiles, listKeys, restartApp } = await openDeletion();
  api.setHandler('GET /sync', () => buildErrorResponse(401, 'account_deleted'));

  await restartApp();

  await screen.findByText(CONFIRMATION);
  await waitFor(async () => expect(await listKeys('own-id')).toEqual([]));
  expect([...photoFiles.photoIds]).toEqual(['other-id']);
});
