import { selectUncountedEntryCount } from './selectUncountedEntryCount';
import { buildQueuedPost } from '../../../tests/communityFactories';
import { createSyncFixture } from '../../../tests/createSyncFixture';
import { buildActivity, buildTask } from '../../../tests/factories';
import { saveRecords } from '../../sync/recordCommands';

it('counts a pending activity but no post or task', async () => {
  const { store, plot } = await createSyncFixture();

  await store.dispatch(
    saveRecords([
      { kind: 'activity', record: buildActivity(plot) },
      { kind: 'post', record: buildQueuedPost() },
      { kind: 'task', record: buildTask() },
    ]),
  );

  expect(selectUncountedEntryCount(store.getState())).toBe(1);
});
