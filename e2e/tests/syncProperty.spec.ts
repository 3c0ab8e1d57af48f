import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { randomUUID } from 'node:crypto';

import { getPhotoUrl } from '../../src/domain/photos';
import type { Activity } from '../../src/domain/records';
import { selectPendingCount, selectRejectedMutations } from '../../src/store/queueSlice';
import { selectActivities, selectPlots } from '../../src/store/recordSelectors';
import { deleteRecord, saveRecords } from '../../src/sync/recordCommands';
import { buildActivity, buildPlot } from '../../tests/factories';
import { Account } from '../support/Account';
import { HeadlessDevice, NETWORK_FAULTS } from '../support/HeadlessDevice';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 25);
const MAX_PHOTOS = 6;

/** Each device edits its own field, whose last value is therefore known. Both edit laborMin. */
const OWN_FIELDS = ['note', 'variety'] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  recordIndex: fc.nat(),
  action: fc.constantFrom(
    ...([
      'createPlot',
      'create',
      'create',
      'editOwnField',
      'editOwnField',
      'editSharedField',
    ] as const),
    ...(['addPhoto', 'delete', 'restart', 'sync', 'sync', 'sync', 'sync'] as const),
  ),
  faults: fc.array(fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2 }), { maxLength: 6 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the grower did to each activity that they never deleted. */
type ExpectedActivities = Map<string, Pick<Activity, 'id' | 'note' | 'variety' | 'photoUrls'>>;

async function runStep(device: HeadlessDevice, step: Step, expectedActivities: ExpectedActivities) {
  const { dispatch, getState } = device.store;
  const pickRecord = <Value>(records: Value[]) => records[step.recordIndex % records.length];
  const plot = pickRecord(selectPlots(getState()));
  const original = pickRecord(selectActivities(getState()));

  if (step.action === 'restart') return device.restart();
  if (step.action === 'sync') return device.synchronize(step.faults);
  if (step.action === 'createPlot' || !plot) {
    return dispatch(saveRecords([{ kind: 'plot', record: buildPlot() }]));
  }
  if (step.action === 'create' || !original) {
    const record = buildActivity(plot);
    expectedActivities.set(record.id, { id: record.id, note: '', variety: null, photoUrls: [] });
    return dispatch(saveRecords([{ kind: 'activity', record }]));
  }
  if (step.action === 'delete') {
    expectedActivities.delete(original.id);
    return dispatch(deleteRecord({ kind: 'activity', record: original }));
  }

  const record = { ...original };
  const expected = expectedActivities.get(original.id);
  if (step.action === 'editSharedField') record.laborMin = step.recordIndex % 500;
  if (step.action === 'editOwnField') {
    const field = OWN_FIELDS[step.deviceIndex];
    record[field] = randomUUID();
    if (expected) expected[field] = record[field];
  }
  if (step.action === 'addPhoto' && expected && expected.photoUrls.length < MAX_PHOTOS) {
    const photoId = randomUUID();
    await device.services.photoFiles.importPhoto(photoId);
    record.photoUrls = [...original.photoUrls, getPhotoUrl(photoId)];
    expected.photoUrls.push(getPhotoUrl(photoId));
  }
  return dispatch(saveRecords([{ kind: 'activity', record, original }]));
}

function summarizeActivities(
  activities: Iterable<Pick<Activity, 'id' | 'note' | 'variety' | 'photoUrls'>>,
) {
  return sortBy([...activities], 'id').map(({ id, note, variety, photoUrls }) => ({
    id,
    note,
    variety,
    photoUrls: sortBy(photoUrls),
  }));
}

async function checkConvergence(steps: Step[]) {
  const account = await Account.signUp();
  const devices = [
    new HeadlessDevice(account.session),
    new HeadlessDevice(account.session),
  ] as const;
  const expectedActivities: ExpectedActivities = new Map();
  for (const device of devices) await device.restart();

  for (const step of steps) await runStep(devices[step.deviceIndex], step, expectedActivities);
  // The restart ends the undo timeouts. The first device syncs again to see the second's writes.
  for (const device of [...devices, devices[0]]) {
    await device.restart();
    await device.synchronize();
  }

  const serverActivities = sortBy(await account.listActivities(), 'id');
  const serverPlots = sortBy((await account.getJson('/plots', { limit: 200 })).items, 'id');
  expect(summarizeActivities(serverActivities)).toEqual(
    summarizeActivities(expectedActivities.values()),
  );
  for (const state of devices.map(({ store }) => store.getState())) {
    expect(sortBy(selectActivities(state), 'id')).toEqual(serverActivities);
    expect(sortBy(selectPlots(state), 'id')).toEqual(serverPlots);
    expect(selectPendingCount(state)).toBe(0);
    // Only an edit of a deleted activity may be refused.
    expect(
      selectRejectedMutations(state).filter(({ record }) => expectedActivities.has(record.id)),
    ).toEqual([]);
  }
}

test('two devices converge without loss or duplication, whatever fails', async () => {
  test.slow();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), checkConvergence),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  );
});
