import { AppState } from 'react-native';

import { syncRequested } from './events';
import { startLiveUpdates } from './liveUpdates';
import { createSyncFixture } from '../../tests/createSyncFixture';
import { FakeWebSocket } from '../../tests/FakeWebSocket';

async function createLiveFixture() {
  const { store } = await createSyncFixture();
  const onSyncRequested = jest.fn();
  store.startListening({ actionCreator: syncRequested, effect: onSyncRequested });
  const stopLiveUpdates = store.dispatch(startLiveUpdates());
  const [, setAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  return { socket: FakeWebSocket.latest, onSyncRequested, stopLiveUpdates, setAppState };
}

afterEach(() => jest.clearAllTimers());

it('sends the token in the first message, not in the URL', async () => {
  const { socket } = await createLiveFixture();

  socket.onopen?.();

  expect(socket).toMatchObject({
    url: 'wss://api.test/live',
    sentMessages: [{ token: 'test-token' }],
  });
});

it('reconnects with an increasing delay', async () => {
  await createLiveFixture();
  for (const maxDelayMs of [1_000, 2_000, 4_000]) {
    FakeWebSocket.latest.close(1013);
    jest.advanceTimersByTime(maxDelayMs);
  }

  FakeWebSocket.latest.close(1013);
  jest.advanceTimersByTime(3_999);

  expect(FakeWebSocket.instances).toHaveLength(4);
});

it('replaces a socket that never becomes ready', async () => {
  await createLiveFixture();

  jest.advanceTimersByTime(21_000);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it('stays disconnected in the background, and reconnects in the foreground', async () => {
  const { setAppState } = await createLiveFixture();

  setAppState('background');
  jest.advanceTimersByTime(120_000);
  setAppState('active');

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it('does not reconnect once stopped', async () => {
  const { stopLiveUpdates } = await createLiveFixture();

  stopLiveUpdates();
  jest.advanceTimersByTime(120_000);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});

it.each([
  [{ kind: 'ready' }, 1],
  [{ kind: 'records_changed', revision: 2 }, 1],
  [{ kind: 'records_changed', revision: 1 }, 0],
] as const)('answers %j at cursor 1 with %i sync requests', async (event, expectedCount) => {
  const { socket, onSyncRequested } = await createLiveFixture();

  socket.emitEvent(event);

  expect(onSyncRequested).toHaveBeenCalledTimes(expectedCount);
});

it('checks the session with a sync when the token is refused', async () => {
  const { socket, onSyncRequested } = await createLiveFixture();

  socket.close(4401);

  expect(onSyncRequested).toHaveBeenCalledTimes(1);
});
