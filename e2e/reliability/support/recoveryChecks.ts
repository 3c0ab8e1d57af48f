import { expect } from '@playwright/test';
import { once } from 'node:events';

import type { Deployment } from './Deployment';
import type { Replay } from './Replay';
import type { Account } from '../../support/Account';
import { API_URL } from '../../support/environment';

export async function expectLosslessReplay(replay: Replay, deployment: Deployment) {
  await expect.poll(() => replay.pendingCount).toBe(0);
  const defectCounts = await replay.countDefects(deployment.mediaDirectory);
  console.log(
    JSON.stringify({ failedRequests: replay.device.failedRequestCount, ...defectCounts }),
  );
  expect(Object.entries(defectCounts).filter(([, count]) => count !== 0)).toEqual([]);
}

export async function expectLiveEvent(account: Account) {
  const socket = new WebSocket(`${API_URL.replace('http', 'ws')}/live`);
  const eventKinds: string[] = [];
  socket.onmessage = ({ data }) => eventKinds.push(JSON.parse(data).kind);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: account.session.token }));
  await expect.poll(() => eventKinds).toContain('ready');

  await account.createTask();

  await expect.poll(() => eventKinds).toContain('records_changed');
  socket.close();
}

/** Waits for the job that the scheduler publishes every minute. */
export async function expectScheduledJob({ worker }: Deployment) {
  const countRuns = () => worker.countLogMatches(/notify_challenge_completions\S+ succeeded/);
  const initialCount = countRuns();
  await expect.poll(countRuns).toBeGreaterThan(initialCount);
}
