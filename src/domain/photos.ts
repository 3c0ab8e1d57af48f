/** The phone chooses a photo's id, so a record holds the final URL before the upload. */
const PHOTO_URL_PREFIX = '/media/';

export function getPhotoUrl(photoId: string): string {
  return PHOTO_URL_PREFIX + photoId;
}

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}
