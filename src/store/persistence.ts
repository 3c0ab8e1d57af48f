import type { TypedStartListening } from '@reduxjs/toolkit';

import { selectCatalogCrops } from './catalogSlice';
import { connectionSlice, selectClockOffsetMs } from './connectionSlice';
import type { JsonStorage } from './jsonStorage';
import { preferencesSlice, selectPreferences, type Preferences } from './preferencesSlice';
import { readQueue } from './queueStorage';
import { readSnapshot } from './snapshotStorage';
import type { RootState, SessionResources } from './types';
import type { Crop } from '../api/generated';

export const USER_KEY = 'user';
const PREFERENCES_KEY = 'preferences';
const CROPS_KEY = 'crops';
const CLOCK_OFFSET_KEY = 'clockOffsetMs';

export async function readStoredState({
  deviceStorage,
  accountStorage,
}: SessionResources): Promise<Partial<RootState>> {
  const [preferences, crops, clockOffsetMs, queue, snapshot] = await Promise.all([
    deviceStorage.readValue<Preferences>(PREFERENCES_KEY),
    deviceStorage.readValue<Crop[]>(CROPS_KEY),
    deviceStorage.readValue<number>(CLOCK_OFFSET_KEY),
    readQueue(accountStorage),
    readSnapshot(accountStorage),
  ]);
  return {
    preferences: { ...preferencesSlice.getInitialState(), ...preferences },
    catalog: { crops: crops ?? [] },
    connection: { ...connectionSlice.getInitialState(), clockOffsetMs: clockOffsetMs ?? 0 },
    queue,
    snapshot: { ...snapshot, tables: Object.freeze(snapshot.tables) },
  };
}

/** Stores the small values after they change. The queue and the snapshot are stored before. */
export function persistOnChange(
  startListening: TypedStartListening<RootState>,
  { deviceStorage, accountStorage }: SessionResources,
): void {
  function persistValue(
    storage: JsonStorage,
    key: string,
    selectValue: (state: RootState) => unknown,
  ): void {
    startListening({
      predicate: (_action, state, previous) => selectValue(state) !== selectValue(previous),
      effect: (_action, { getState }) => storage.writeValue(key, selectValue(getState())),
    });
  }

  persistValue(deviceStorage, PREFERENCES_KEY, selectPreferences);
  persistValue(deviceStorage, CROPS_KEY, selectCatalogCrops);
  persistValue(deviceStorage, CLOCK_OFFSET_KEY, selectClockOffsetMs);
  persistValue(accountStorage, USER_KEY, (state) => state.session?.user);
}
