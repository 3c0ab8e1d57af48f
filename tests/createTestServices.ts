import type { AxiosInstance } from 'axios';

import { FakePhotoFiles, FakeSecureStore, FakeStorage } from './fakeDevice';

/** The services that the store needs. They import nothing from React Native. */
export function createTestServices(httpClient: AxiosInstance) {
  return {
    httpClient,
    storage: new FakeStorage(),
    secureStore: new FakeSecureStore(),
    photoFiles: new FakePhotoFiles(),
  };
}
