import { Image } from 'expo-image';

import { clearMediaCaches } from './clearMediaCaches';

const mockDirectoryNames = new Set(['ImagePicker', 'DocumentPicker', 'fonts']);

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function createDirectory(_parent: string, name: string) {
    return { exists: mockDirectoryNames.has(name), delete: () => mockDirectoryNames.delete(name) };
  },
}));

it('clears the disk and memory caches of images', async () => {
  await clearMediaCaches();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
});

it('deletes only the directories of the pickers', async () => {
  await clearMediaCaches();

  expect([...mockDirectoryNames]).toEqual(['fonts']);
});
