import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import get from 'lodash/get';

export type PhotoSource = 'camera' | 'library';

export type PickResult = ImagePickerAsset[] | 'denied';

async function pickFromCamera(): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  try {
    return (await launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
  } catch (error) {
    // Before Android 10, launchCameraAsync also requests the storage permission.
    if (get(error, 'code') === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

/** The system picker needs no access to the whole library, so none is requested beforehand. */
async function pickFromLibrary(selectionLimit: number): Promise<PickResult> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return assets ?? [];
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return 'denied';
    throw error;
  }
}

/** Resolves to an empty list on cancel. Older Android pickers ignore `selectionLimit`. */
export function pickImages(source: PhotoSource, selectionLimit: number): Promise<PickResult> {
  return source === 'camera' ? pickFromCamera() : pickFromLibrary(selectionLimit);
}

/** Resolves to the result of a picker that was open when Android destroyed the app, if any. */
export async function readPendingImages(): Promise<ImagePickerAsset[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result?.assets ?? [];
}
