/** Actions that change no state. The scheduler and the screens listen to them. */
import { createAction } from '@reduxjs/toolkit';

import type { LiveEvent } from '../api/generated';
import type { Mutation } from '../domain/mutations';

export const syncRequested = createAction('sync/syncRequested');

export const mutationSynced = createAction<{ mutation: Mutation; response: unknown }>(
  'sync/mutationSynced',
);

export const mutationRejected = createAction<{ mutation: Mutation; code: string }>(
  'sync/mutationRejected',
);

export const liveEventReceived = createAction<LiveEvent>('sync/liveEventReceived');

/** `fraction` is the share of the photo's bytes that has been sent, from 0 to 1. */
export const photoUploadProgressed = createAction<{ photoUrl: string; fraction: number }>(
  'sync/photoUploadProgressed',
);

/** A photo no longer delays its entry: it has been uploaded, or dropped as refused or missing. */
export const photoSettled = createAction<{ isDropped: boolean }>('sync/photoSettled');
