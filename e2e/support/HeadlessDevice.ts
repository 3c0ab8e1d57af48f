import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import { API_URL } from './environment';
import { installIdleCallback } from '../../dev/fakes/installIdleCallback';
import type { AuthResponse } from '../../src/api/generated';
import { createHttpClient } from '../../src/api/httpClient';
import type { Services } from '../../src/services/types';
import { createSessionStore, type AppStore } from '../../src/store/createSessionStore';
import { syncRequested } from '../../src/sync/events';
import { synchronizeRecords } from '../../src/sync/synchronize';
import { startSyncScheduler } from '../../src/sync/syncScheduler';
import { uploadPhotos } from '../../src/sync/uploadPhotos';
import { createTestServices } from '../../tests/createTestServices';
import { FakePhotoFiles } from '../../tests/fakeDevice';

installIdleCallback();

export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'serverError',
  'unauthorized',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** The app's store and sync code without screens, on the real API, behind a faulty network. */
export class HeadlessDevice {
  readonly services;
  store!: AppStore;
  /** Counts real failures only, not the injected ones. */
  failedRequestCount = 0;
  /** Each request takes the next entry. Null, or an empty list, lets the request through. */
  private faults: (NetworkFault | null)[] = [];
  private isSessionExpired = false;

  constructor(
    private readonly session: AuthResponse,
    apiUrl = API_URL,
  ) {
    const httpClient = createHttpClient(apiUrl);
    httpClient.defaults.adapter = (config) => this.sendRequest(config);
    this.services = {
      ...createTestServices(httpClient),
      photoFiles: new FakePhotoFiles(ONE_PIXEL_PNG),
    };
  }

  /** Drops everything that is not in storage. */
  async restart() {
    this.isSessionExpired = false;
    this.store = await createSessionStore({
      services: this.services as unknown as Services,
      session: this.session,
      onUnauthorized: () => {
        this.store.abortRequests();
        this.isSessionExpired = true;
      },
    });
  }

  async synchronize(faults: (NetworkFault | null)[] = []) {
    this.faults = [...faults];
    await this.store.dispatch(uploadPhotos());
    await this.store.dispatch(synchronizeRecords());
    // Signing in again opens a new store on the same storage.
    if (this.isSessionExpired) await this.restart();
  }

  /** Syncs in the background with retries, as the app does. Returns the function that stops it. */
  startScheduler() {
    const stopScheduler = startSyncScheduler(this.store);
    this.store.dispatch(syncRequested());
    return stopScheduler;
  }

  private async sendRequest(config: InternalAxiosRequestConfig) {
    const fault = this.faults.shift();
    if (fault === 'lostRequest') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (fault === 'serverError') {
      const response = { status: 503, statusText: '', data: '', headers: {}, config };
      throw new AxiosError('Service Unavailable', 'ERR_BAD_RESPONSE', config, null, response);
    }
    if (fault === 'unauthorized') config.headers.setAuthorization('Bearer expired');

    const response = await getAdapter('http')(config).catch((error: unknown) => {
      this.failedRequestCount += 1;
      throw error;
    });
    if (fault === 'lostResponse') throw new AxiosError('Timeout', 'ETIMEDOUT', config);
    return response;
  }
}
