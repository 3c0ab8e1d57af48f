import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoFiles, PickedImage } from '../types';
import { appendFilePart, deleteIfExists } from './files';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** The path is resolved on each use, because iOS moves the app's directory on update. */
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, 'photos', `${photoId}.jpg`);
}

/** Resolves to the URI of the JPEG. The server cannot read the HEIC files that iOS produces. */
async function convertToJpeg({ uri, width, height }: PickedImage): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // The native bitmaps are otherwise kept until the next garbage collection.
    image.release();
    context.release();
  }
}

export const nativePhotoFiles: PhotoFiles = {
  async importPhoto(photoId, image) {
    const jpegUri = await convertToJpeg(image);
    // The system may empty the cache directory, where saveAsync writes, at any time.
    const photoFile = getPhotoFile(photoId);
    photoFile.parentDirectory.create({ idempotent: true });
    await new File(jpegUri).move(photoFile);
  },

  findPhotoUri(photoId) {
    const photoFile = getPhotoFile(photoId);
    return photoFile.exists ? photoFile.uri : null;
  },

  appendPhoto(formData, fieldName, photoId) {
    const { uri } = getPhotoFile(photoId);
    appendFilePart(formData, fieldName, { uri, name: `${photoId}.jpg`, type: 'image/jpeg' });
  },

  deletePhoto: async (photoId) => deleteIfExists(getPhotoFile(photoId)),
};
