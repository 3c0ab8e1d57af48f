import { FakeWebSocket } from './FakeWebSocket';

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(() => {
  FakeWebSocket.instances = [];
});
