import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { Deployment } from './support/Deployment';
import { getPhotoUrl } from '../../src/domain/photos';
import { selectRejectedMutations } from '../../src/store/queueSlice';
import { selectActivities } from '../../src/store/recordSelectors';
import { requeueRejectedMutations, saveRecords } from '../../src/sync/recordCommands';
import { buildActivity, buildPlot } from '../../tests/factories';
import { Account } from '../support/Account';
import { HeadlessDevice, type NetworkFault } from '../support/HeadlessDevice';

const CASES: { name: string; otherDeviceWriteCount: number; faults: (NetworkFault | null)[] }[] = [
  { name: 'a phone that is ahead of the backup', otherDeviceWriteCount: 0, faults: [] },
  { name: 'a phone whose cursor another device has passed', otherDeviceWriteCount: 5, faults: [] },
  {
    name: 'a phone that lost the pull after its last writes',
    otherDeviceWriteCount: 0,
    faults: [null, null, null, 'lostRequest'],
  },
];

async function createSyncedGrower() {
  const account = await Account.signUp();
  const device = new HeadlessDevice(account.session);
  const photoId = randomUUID();
  const photoUrl = getPhotoUrl(photoId);
  const plot = buildPlot();
  const activity = buildActivity(plot, { note: 'In the backup', photoUrls: [photoUrl] });
  await device.restart();
  await device.services.photoFiles.importPhoto(photoId);
  await device.store.dispatch(
    saveRecords([
      { kind: 'plot', record: plot },
      { kind: 'activity', record: activity },
    ]),
  );
  await device.synchronize();
  return { account, device, plot, activity, photoUrl };
}

type Grower = Awaited<ReturnType<typeof createSyncedGrower>>;

function queueLaterWrites({ device, plot, activity }: Grower) {
  return device.store.dispatch(
    saveRecords([
      { kind: 'activity', record: { ...activity, note: 'Edited later' }, original: activity },
      { kind: 'activity', record: buildActivity(plot, { note: 'Created later' }) },
    ]),
  );
}

function listNotes(records: object[]) {
  return records.flatMap((record) => ('note' in record && record.note ? [record.note] : [])).sort();
}

const deployments: Deployment[] = [];
const growers: Grower[] = [];

async function startDeployment(name: string, backupDirectory?: string) {
  const deployment = await Deployment.create(test.info().outputPath(`${name}-logs`));
  deployments.push(deployment);
  await deployment.start(backupDirectory);
  return deployment;
}

test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  const backupDirectory = test.info().outputPath('backup');
  const originalDeployment = await startDeployment('original');
  growers.push(...(await Promise.all(CASES.map(createSyncedGrower))));
  await originalDeployment.writeBackup(backupDirectory);
  for (const [index, grower] of growers.entries()) {
    await queueLaterWrites(grower);
    await grower.device.synchronize(CASES[index]!.faults);
  }
  await originalDeployment.dispose();
  await startDeployment('restored', backupDirectory);
});

test.afterAll(() => Promise.all(deployments.map((deployment) => deployment.dispose())));

for (const [index, { name, otherDeviceWriteCount }] of CASES.entries()) {
  test.describe(`after a restore, ${name}`, () => {
    let grower: Grower;

    test.beforeAll(async () => {
      grower = growers[index]!;
      for (let count = 0; count < otherDeviceWriteCount; count += 1) {
        await grower.account.createActivity(grower.plot);
      }
      await grower.device.synchronize();
      await grower.device.restart();
    });

    test('downloads a photo of the backup', async () => {
      expect((await grower.account.http.get(grower.photoUrl)).status).toBe(200);
    });

    test("holds the restored server's activities", async () => {
      const activities = selectActivities(grower.device.store.getState());

      expect(new Set(activities)).toEqual(new Set(await grower.account.listActivities()));
    });

    test('keeps the later create and edit under "Not saved"', () => {
      const mutations = selectRejectedMutations(grower.device.store.getState());

      expect(listNotes(mutations.map(({ record }) => record))).toEqual([
        'Created later',
        'Edited later',
      ]);
    });

    test('saves them again without a duplicate', async () => {
      const { account, device } = grower;

      await device.store.dispatch(requeueRejectedMutations());
      await device.synchronize();

      expect(listNotes(await account.listActivities())).toEqual(['Created later', 'Edited later']);
    });
  });
}
