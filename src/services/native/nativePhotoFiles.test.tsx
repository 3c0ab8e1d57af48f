import { nativePhotoFiles } from './nativePhotoFiles';

const PHOTO_URI = 'file:///documents/photos/photo-1.jpg';
const IMAGE = { uri: 'file:///picked.heic', width: 800, height: 600 };

const mockUris = new Set<string>();
const mockRelease = jest.fn();
const mockResize = jest.fn();
const mockSave = jest.fn(async () => {
  mockUris.add('file:///cache/output.jpg');
  return { uri: 'file:///cache/output.jpg' };
});

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: () => mockRelease('context'),
      renderAsync: async () => ({ saveAsync: mockSave, release: () => mockRelease('image') }),
    }),
  },
}));

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: function createFile(...segments: string[]) {
    const uri = segments.join('/');
    const directoryUri = uri.slice(0, uri.lastIndexOf('/'));
    return {
      uri,
      exists: mockUris.has(uri),
      parentDirectory: { uri: directoryUri, create: () => mockUris.add(directoryUri) },
      async move(destination: { uri: string; parentDirectory: { uri: string } }) {
        if (!mockUris.has(destination.parentDirectory.uri)) throw new Error('directory not found');
        mockUris.delete(uri);
        mockUris.add(destination.uri);
      },
      delete() {
        if (!mockUris.delete(uri)) throw new Error('file not found');
      },
    };
  },
}));

beforeEach(() => mockUris.clear());

it('stores an imported image as a JPEG in the document directory', async () => {
  await nativePhotoFiles.importPhoto('photo-1', IMAGE);

  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(nativePhotoFiles.findPhotoUri('photo-1')).toBe(PHOTO_URI);
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('limits the longer edge of a %d × %d image', async (width, height, expectedCalls) => {
  await nativePhotoFiles.importPhoto('photo-1', { ...IMAGE, width, height });

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

it('releases the native bitmaps of an imported image', async () => {
  await nativePhotoFiles.importPhoto('photo-1', IMAGE);

  expect(mockRelease.mock.calls).toEqual([['image'], ['context']]);
});

it('no longer finds a deleted photo', async () => {
  await nativePhotoFiles.importPhoto('photo-1', IMAGE);

  await nativePhotoFiles.deletePhoto('photo-1');

  expect(nativePhotoFiles.findPhotoUri('photo-1')).toBeNull();
});

it('ignores the deletion of a missing photo', async () => {
  await expect(nativePhotoFiles.deletePhoto('photo-1')).resolves.toBeUndefined();
});

it('appends a photo as a React Native file part', () => {
  const append = jest.fn();

  nativePhotoFiles.appendPhoto({ append } as unknown as FormData, 'files', 'photo-1');

  expect(append).toHaveBeenCalledWith('files', {
    uri: PHOTO_URI,
    name: 'photo-1.jpg',
    type: 'image/jpeg',
  });
});
