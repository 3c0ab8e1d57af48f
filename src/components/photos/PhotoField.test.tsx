import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { buildPermission, buildPickerResult, openPhotoField } from '../../../tests/photoPicker';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);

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

it('treats the storage refusal of Android 9 as a denied camera', async () => {
  const app = await openPhotoField();
  picker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission('granted'));
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await app.pressControl('Camera');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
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
