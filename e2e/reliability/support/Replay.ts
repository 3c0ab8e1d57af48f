import { expect } from '@playwright/test';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { SyncResponse } from '../../../src/api/generated';
import type { RecordChange } from '../../../src/domain/mutations';
import { getPhotoUrl } from '../../../src/domain/photos';
import type { Activity, Task } from '../../../src/domain/records';
import { selectPendingMutations, selectRejectedMutations } from '../../../src/store/queueSlice';
import { saveRecords } from '../../../src/sync/recordCommands';
import { buildActivity, buildPlot, buildTask } from '../../../tests/factories';
import type { Account } from '../../support/Account';
import { HeadlessDevice } from '../../support/HeadlessDevice';

const WRITE_COUNT = Number(process.env.RELIABILITY_WRITES ?? 500);
const WRITES_PER_BATCH = 5;
/** The server stores a full image and a thumbnail. */
const FILES_PER_PHOTO = 2;

type Entry = Activity | Task;

/** One phone with a long queue, and what the server must hold once the queue is empty. */
export class Replay {
  readonly device;
  /** Each has a unique note, which identifies a duplicate even under another id. */
  private readonly expectedEntries: Entry[] = [];
  private readonly expectedPhotoUrls: string[] = [];

  constructor(readonly account: Account) {
    this.device = new HeadlessDevice(account.session);
  }

  get pendingCount() {
    return selectPendingMutations(this.device.store.getState()).length;
  }

  async queueWrites() {
    await this.device.restart();
    const plot = buildPlot();
    const changes: RecordChange[] = [{ kind: 'plot', record: plot }];
    for (let index = 0; index < WRITE_COUNT / WRITES_PER_BATCH; index += 1) {
      const photoUrls = [await this.importPhoto(), await this.importPhoto()];
      const photoActivity = buildActivity(plot, { note: `Photos ${index}`, photoUrls });
      const plainActivity = buildActivity(plot, { note: `Plain ${index}` });
      const original = buildActivity(plot, { note: `Edited ${index}` });
      const editedActivity = { ...original, quantity: index + 1 };
      const task = buildTask({ plotId: plot.id, note: `Task ${index}` });
      changes.push(
        { kind: 'activity', record: photoActivity },
        { kind: 'activity', record: plainActivity },
        { kind: 'activity', record: original },
        { kind: 'activity', record: editedActivity, original },
        { kind: 'task', record: task },
      );
      this.expectedEntries.push(photoActivity, plainActivity, editedActivity, task);
    }
    await this.device.store.dispatch(saveRecords(changes));
  }

  /** Subscribes instead of polling, so that the replay cannot end before the caller's fault. */
  waitUntilPartlySent() {
    return new Promise<void>((resolve) => {
      const unsubscribe = this.device.store.subscribe(() => {
        if (this.pendingCount > WRITE_COUNT * 0.9) return;
        unsubscribe();
        resolve();
      });
    });
  }

  waitForFailedRequest() {
    return expect.poll(() => this.device.failedRequestCount).toBeGreaterThan(0);
  }

  async countDefects(mediaDirectory: string) {
    const state = this.device.store.getState();
    const { activity, task } = state.snapshot.tables;
    const phoneEntries = [...Object.values(activity), ...Object.values(task)];
    const serverEntries = await this.fetchServerEntries();
    const storedPhotoCount = await this.countStoredPhotos();
    const fileCount = readdirSync(path.join(mediaDirectory, this.account.session.user.id)).length;
    return {
      lostOnServer: this.countLostEntries(serverEntries),
      lostOnPhone: this.countLostEntries(phoneEntries),
      duplicatedRecords: serverEntries.length - uniqBy(serverEntries, 'note').length,
      rejectedWrites: selectRejectedMutations(state).length,
      lostPhotos: this.expectedPhotoUrls.length - storedPhotoCount,
      duplicatedPhotos: fileCount / FILES_PER_PHOTO - storedPhotoCount,
    };
  }

  private async importPhoto() {
    const photoId = randomUUID();
    await this.device.services.photoFiles.importPhoto(photoId);
    this.expectedPhotoUrls.push(getPhotoUrl(photoId));
    return getPhotoUrl(photoId);
  }

  /** An entry without its last edit or one of its photos counts as lost. */
  private countLostEntries(entries: Entry[]) {
    return this.expectedEntries
      .map((entry) => pick(entry, 'id', 'plotId', 'note', 'quantity', 'photoUrls'))
      .filter((expected) => !entries.some((entry) => isMatch(entry, expected))).length;
  }

  private async fetchServerEntries(cursor = 0): Promise<Entry[]> {
    const page = await this.account.getJson<SyncResponse>('/sync', { cursor });
    const laterEntries = page.hasMore ? await this.fetchServerEntries(page.cursor) : [];
    return [...page.activities, ...page.tasks, ...laterEntries];
  }

  private async countStoredPhotos() {
    let photoCount = 0;
    for (const url of this.expectedPhotoUrls) {
      const { status, data } = await this.account.http.get(url, { validateStatus: null });
      if (status === 200 && data.length > 0) photoCount += 1;
    }
    return photoCount;
  }
}
