/** For test files that call `jest.mock('expo-image-picker')`. */
import { launchImageLibraryAsync, type PermissionResponse } from 'expo-image-picker';

import { openNewActivity } from './activityForm';

export function buildPickerResult(imageCount: number) {
  const image = { uri: 'file:///picked.heic', width: 4000, height: 3000 };
  return { canceled: false as const, assets: Array(imageCount).fill(image) };
}

export function buildPermission(status: 'granted' | 'denied') {
  return { status, granted: status === 'granted' } as PermissionResponse;
}

/** Opens the photos of a new activity whose quantity is 1. */
export async function openPhotoField(libraryImageCount = 1) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildPickerResult(libraryImageCount));
  const app = await openNewActivity();
  await app.fillField('Quantity', '1');
  await app.pressControl(/^Photos and note/);
  return app;
}
