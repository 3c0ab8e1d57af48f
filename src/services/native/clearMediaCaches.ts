import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { deleteIfExists } from './files';

/** Where the pickers and the image manipulator leave their copies, on both platforms. */
const COPY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export async function clearMediaCaches(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  for (const name of COPY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
