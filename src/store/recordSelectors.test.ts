import { selectActivities, selectActivityById } from './recordSelectors';
import { createSyncFixture, saveActivity } from '../../tests/createSyncFixture';
import { buildActivity } from '../../tests/factories';
import { deleteRecord } from '../sync/recordCommands';
import { synchronizeRecords } from '../sync/synchronize';

async function createHistory() {
  const { store, plot, createSyncedActivity } = await createSyncFixture();
  const may = buildActivity(plot, { note: 'May', at: '2026-05-01T08:00:00Z' });
  await createSyncedActivity(may);
  await createSyncedActivity(buildActivity(plot, { note: 'June', at: '2026-06-01T08:00:00Z' }));
  const listNotes = () => selectActivities(store.getState()).map(({ note }) => note);
  return { store, plot, may, listNotes };
}

it.each([
  ['2026-07-01T08:00:00Z', ['new', 'June', 'May']],
  ['2026-05-15T08:00:00Z', ['June', 'new', 'May']],
  ['2026-04-01T08:00:00Z', ['June', 'May', 'new']],
])('orders a pending activity of %s by its time', async (at, expected) => {
  const { store, plot, listNotes } = await createHistory();

  await store.dispatch(saveActivity(buildActivity(plot, { note: 'new', at })));

  expect(listNotes()).toEqual(expected);
});

it('moves an activity whose time has a pending edit', async () => {
  const { store, may, listNotes } = await createHistory();

  await store.dispatch(saveActivity({ ...may, at: '2026-07-01T08:00:00Z' }, may));

  expect(listNotes()).toEqual(['May', 'June']);
});

it('omits an activity with a pending delete after a pending edit', async () => {
  const { store, may, listNotes } = await createHistory();
  await store.dispatch(saveActivity({ ...may, note: 'edited' }, may));

  await store.dispatch(deleteRecord({ kind: 'activity', record: may }));

  expect(listNotes()).toEqual(['June']);
});

it('finds no activity by the id of one with a pending delete', async () => {
  const { store, may } = await createHistory();

  await store.dispatch(deleteRecord({ kind: 'activity', record: may }));

  expect(selectActivityById(store.getState(), may.id)).toBeUndefined();
});

it('changes the list only when a new activity is queued and when its row is stored', async () => {
  const { store, plot } = await createHistory();
  const lists = new Set();
  store.subscribe(() => lists.add(selectActivities(store.getState())));

  await store.dispatch(saveActivity(buildActivity(plot)));
  await store.dispatch(synchronizeRecords());

  expect(lists.size).toBe(2);
});

it('changes the list only when an edit is queued and when its row is stored', async () => {
  const { store, may } = await createHistory();
  const lists = new Set();
  store.subscribe(() => lists.add(selectActivities(store.getState())));

  await store.dispatch(saveActivity({ ...may, note: 'edited' }, may));
  await store.dispatch(synchronizeRecords());

  expect(lists.size).toBe(2);
});
