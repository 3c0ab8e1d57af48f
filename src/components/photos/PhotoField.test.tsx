import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { openNewActivity } from '../../../tests/activityForm';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);

function buildPickerResult(imageCount: number) {
  const image = { uri: 'file:///picked.heic', width: 4000, height: 3000 };
  return { canceled: false as const, assets: Array(imageCount).fill(image) };
}

function buildPermission(status: 'granted' | 'denied') {
  return { status, granted: status === 'granted' } as ImagePicker.PermissionResponse;
}

async function openPhotoField(libraryImageCount = 1) {
  picker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult(libraryImageCount));
  const app = await openNewActivity();
  await app.fillField('Quantity', '1');
  await app.pressControl(/^Photos and note/);
  return app;
}

it('saves a camera photo with the activity', async () => {
  const app = await openPhotoField();
  picker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission('granted'));
  picker.launchCameraAsync.mockResolvedValue(buildPickerResult(1));
  await app.pressControl('Camera');

  const activity = await app.saveActivity();

  expect(activity.photoUrls).toEqual([expect.stringMatching(/^\/media\//)]);
  expect(app.api.getRequests('POST /media')).toHaveLength(1);
});

it('links to the system settings when the camera is denied', async () => {
  const app = await openPhotoField();
  picker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission('denied'));
  await app.pressControl('Camera');

  await app.pressControl('Open settings');

  expect(screen.getByText(/needs access to the camera/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('explains a library failure that follows a denied permission', async () => {
  const app = await openPhotoField();
  picker.launchImageLibraryAsync.mockRejectedValue(new Error('missing permission'));
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue(buildPermission('denied'));

  await app.pressControl('Library');

  expect(await screen.findByText(/needs access to your photos/)).toBeOnTheScreen();
});

it('keeps 6 of 7 picked photos and says so', async () => {
  const app = await openPhotoField(7);

  await app.pressControl('Library');

  expect(await screen.findByText(/room for 6 photos/)).toBeOnTheScreen();
  expect(app.device.photoFiles.photoIds.size).toBe(6);
  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
});

it('keeps the other photos when one cannot be imported', async () => {
  const app = await openPhotoField(3);
  jest.spyOn(app.device.photoFiles, 'importPhoto').mockRejectedValueOnce(new Error('corrupt'));

  await app.pressControl('Library');

  expect(await screen.findByText('Photos (2 of 6)')).toBeOnTheScreen();
  expect(screen.getByText(/could not be added/)).toBeOnTheScreen();
});

it('deletes the file of a removed photo', async () => {
  const app = await openPhotoField(2);
  await app.pressControl('Library');

  await app.pressControl('Remove photo 1');

  expect(app.device.photoFiles.photoIds.size).toBe(1);
});

it('deletes the files of a discarded form', async () => {
  const app = await openPhotoField(2);
  await app.pressControl('Library');
  await screen.findByText('Photos (2 of 6)');

  await app.pressControl('Close');
  await app.pressControl('Discard');

  expect(app.device.photoFiles.photoIds.size).toBe(0);
});

it('keeps the files of an activity saved offline', async () => {
  const app = await openPhotoField(2);
  await app.pressControl('Library');
  app.api.isOffline = true;

  await app.pressControl('Save');

  await screen.findByRole('heading', { name: 'Logbook' });
  expect(app.device.photoFiles.photoIds.size).toBe(2);
});

describe('after the app is destroyed while the camera is open', () => {
  const pendingError = { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' };

  /** The form holds a quantity of 1 and one library photo. */
  async function restartDuringCapture(
    pendingResult: Awaited<ReturnType<typeof ImagePicker.getPendingResultAsync>>,
  ) {
    const app = await openPhotoField();
    picker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission('granted'));
    picker.launchCameraAsync.mockClear().mockReturnValue(new Promise(() => undefined));
    picker.getPendingResultAsync.mockResolvedValue(pendingResult);
    await app.pressControl('Library');
    await app.pressControl('Camera');
    await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
    await app.restartApp();
    await screen.findByLabelText('Quantity');
    return app;
  }

  it('saves the typed values, the earlier photo and the captured photo', async () => {
    const app = await restartDuringCapture(buildPickerResult(1));
    await screen.findByText('2 photos');

    const activity = await app.saveActivity();

    expect(activity).toMatchObject({ quantity: 1, photoUrls: Array(2).fill(expect.any(String)) });
    expect(app.api.getRequests('POST /media')).toHaveLength(2);
  });

  it('reports a capture that failed', async () => {
    const app = await restartDuringCapture(pendingError);

    await app.pressControl(/^Photos and note/);

    expect(
      await screen.findByText('A photo could not be added. Try again, or choose another.'),
    ).toBeOnTheScreen();
  });

  it('asks before discarding the restored form, then deletes its photos', async () => {
    const app = await restartDuringCapture(null);

    await app.pressControl('Close');
    await app.pressControl('Discard');

    await waitFor(() => expect(app.device.photoFiles.photoIds.size).toBe(0));
  });

  it('restores the form only once', async () => {
    const app = await restartDuringCapture(null);

    await app.restartApp();
    await app.pressControl('Add activity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
  });
});

it('restores no form once the picker has returned', async () => {
  const app = await openPhotoField();
  await app.pressControl('Library');
  await app.saveActivity();

  await app.restartApp();
  await app.pressControl('Add activity');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
});
