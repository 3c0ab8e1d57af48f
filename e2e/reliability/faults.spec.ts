import { test as baseTest, expect } from '@playwright/test';
import path from 'node:path';

import { Deployment } from './support/Deployment';
import {
  expectLiveEvent,
  expectLosslessReplay,
  expectScheduledJob,
} from './support/recoveryChecks';
import { Replay } from './support/Replay';
import { syncFinished } from '../../src/store/connectionSlice';
import { Account } from '../support/Account';

const test = baseTest.extend<{ startReplay: () => Promise<Replay> }, { deployment: Deployment }>({
  deployment: [
    async ({ playwright: _playwright }, provide, { project, workerIndex }) => {
      const deployment = await Deployment.create(
        path.join(project.outputDir, `logs-${workerIndex}`),
      );
      try {
        await deployment.start();
        await expect.poll(() => deployment.worker.countLogMatches(/ ready\./)).toBe(1);
        await provide(deployment);
      } finally {
        await deployment.dispose();
      }
    },
    { scope: 'worker' },
  ],
  // Resolves when a tenth of the queue has been sent.
  startReplay: async ({ deployment }, provide) => {
    await deployment.waitUntilHealthy();
    const replay = new Replay(await Account.signUp());
    await replay.queueWrites();
    let stopScheduler: (() => void) | undefined;
    await provide(async () => {
      stopScheduler = replay.device.startScheduler();
      await replay.waitUntilPartlySent();
      return replay;
    });
    stopScheduler?.();
  },
});

test('a replay survives a killed API', async ({ deployment, startReplay }) => {
  const replay = await startReplay();

  await deployment.api.kill();
  await replay.waitForFailedRequest();

  await expectLosslessReplay(replay, deployment);
  await expectLiveEvent(replay.account);
});

test('a replay and every process survive a PostgreSQL crash', async ({
  deployment,
  startReplay,
}) => {
  const expectedStartCounts = deployment.getStartCounts();
  const replay = await startReplay();

  await deployment.database.stop();
  await replay.waitForFailedRequest();
  await deployment.database.start();

  await Promise.all([expectLosslessReplay(replay, deployment), expectScheduledJob(deployment)]);
  await expectLiveEvent(replay.account);
  expect(deployment.getStartCounts()).toEqual(expectedStartCounts);
});

test('a replay needs no broker, and jobs resume with it', async ({ deployment, startReplay }) => {
  const expectedStartCounts = deployment.getStartCounts();
  const countPublishAttempts = () => deployment.scheduler.countLogMatches(/Sending due task/);
  const replay = await startReplay();

  await deployment.broker.stop();
  const initialAttemptCount = countPublishAttempts();
  await expectLosslessReplay(replay, deployment);
  await expect.poll(countPublishAttempts).toBeGreaterThan(initialAttemptCount);
  deployment.broker.start();

  await expectScheduledJob(deployment);
  expect(replay.device.failedRequestCount).toBe(0);
  expect(deployment.getStartCounts()).toEqual(expectedStartCounts);
});

test('a replay and a running job survive a killed worker', async ({ deployment, startReplay }) => {
  const { database } = deployment;
  await database.runQuery("INSERT INTO mail_codes VALUES ('', 'sign_in', '', 0, '2020-01-01')");
  const releaseLock = await database.lockTable('mail_codes');
  await deployment.publishJob('delete_expired_rows');
  await expect.poll(() => database.countRows('pg_locks WHERE NOT granted')).toBeGreaterThan(0);
  const replay = await startReplay();

  await deployment.worker.kill();
  releaseLock();

  await expectLosslessReplay(replay, deployment);
  // Stands for the job's next hourly run.
  await deployment.publishJob('delete_expired_rows');
  await expect.poll(() => database.countRows('mail_codes')).toBe(0);
});

test('a replay survives an unwritable media directory', async ({ deployment, startReplay }) => {
  const replay = await startReplay();

  deployment.setMediaWritable(false);
  await replay.waitForFailedRequest();
  deployment.setMediaWritable(true);

  await expectLosslessReplay(replay, deployment);
});

test("a replay survives the phone's storage filling up", async ({ deployment, startReplay }) => {
  const replay = await startReplay();
  const { store, services } = replay.device;
  // The sync warns once per queued write.
  const { warn } = console;
  console.warn = () => undefined;

  services.storage.isFull = true;
  const syncResult = await new Promise((resolve) =>
    store.startListening({
      actionCreator: syncFinished,
      effect: ({ payload }) => resolve(payload),
    }),
  );
  services.storage.isFull = false;
  console.warn = warn;

  expect(syncResult).toMatchObject({ isComplete: false });
  await expectLosslessReplay(replay, deployment);
});
