import type { LiveEvent } from '../src/api/generated';

/** Jest has no WebSocket. This one stays unopened until a test acts as its server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static get latest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  send(message: string) {
    this.sentMessages.push(JSON.parse(message));
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  emitEvent(event: LiveEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
