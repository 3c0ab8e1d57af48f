import { Image } from 'expo-image';
import { useCallback } from 'react';

import { buildAuthHeaders } from '../api/apiClient';
import type { PhotoSize } from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { useActionListener, useAppSelector } from '../store/hooks';
import { selectSession } from '../store/sessionSlice';
import { mutationSynced } from '../sync/events';

type RemoteSource = { uri: string; headers: Record<string, string> };

/** Returns a function that gives the image source of the server's copy of a photo. */
export function useRemotePhotoSource(): (url: string, size: PhotoSize) => RemoteSource {
  const { httpClient } = useServices();
  const token = useAppSelector((state) => selectSession(state)?.token ?? null);
  return useCallback(
    (url, size) => ({
      uri: httpClient.getUri({ url, params: { size } }),
      headers: buildAuthHeaders(token),
    }),
    [httpClient, token],
  );
}

/** Caches the thumbnails of a synced entry, whose local files are deleted, so that they show offline. */
export function useThumbnailPrefetch(): void {
  const getRemoteSource = useRemotePhotoSource();

  async function cacheThumbnail(url: string): Promise<void> {
    const image = await Image.loadAsync(getRemoteSource(url, 'thumbnail'));
    image.release();
  }

  useActionListener(mutationSynced, ({ mutation }) => {
    void Promise.allSettled(mutation.addedPhotoUrls.map(cacheThumbnail));
  });
}
