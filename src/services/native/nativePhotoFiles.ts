import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoFiles } from '../types';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** The path is resolved on each use, because iOS moves the app's directory on update. */
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, 'photos', `${photoId}.jpg`);
}

export const nativePhotoFiles: PhotoFiles = {
  async importPhoto(photoId, { uri, width, height }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    // The server cannot read the HEIC files that iOS produces.
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

    // The system may empty the cache directory, where saveAsync writes, at any time.
    const photoFile = getPhotoFile(photoId);
    photoFile.parentDirectory.create({ idempotent: true });
    await new File(jpeg.uri).move(photoFile);
  },

  findPhotoUri(photoId) {
    const photoFile = getPhotoFile(photoId);
    return photoFile.exists ? photoFile.uri : null;
  },

  appendPhoto(formData, fieldName, photoId) {
    // React Native streams a file part described this way; the DOM types allow only a Blob.
    const part = { uri: getPhotoFile(photoId).uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
    formData.append(fieldName, part as unknown as Blob);
  },

  async deletePhoto(photoId) {
    const photoFile = getPhotoFile(photoId);
    if (photoFile.exists) photoFile.delete();
  },
};
