import { calculateRetryDelayMs } from './retryingJob';
import type { LiveEvent } from '../api/generated';

type LiveSocketOptions = {
  url: string;
  token: string;
  onEvent: (event: LiveEvent) => void;
  onTokenRefused: () => void;
};

type LiveSocket = {
  /** Connects now unless a socket exists, and reconnects with backoff until `closeSocket`. */
  openSocket(): void;
  closeSocket(): void;
};

const READY_TIMEOUT_MS = 20_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export function createLiveSocket(options: LiveSocketOptions): LiveSocket {
  const { url, token, onEvent, onTokenRefused } = options;
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnection(): void {
    closeSocket();
    timer = setTimeout(openSocket, calculateRetryDelayMs(++failureCount));
  }

  function openSocket(): void {
    if (socket) return;
    let isReady = false;
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnection, READY_TIMEOUT_MS);

    socket = new WebSocket(url);
    // In the URL, the token would reach the logs of every proxy.
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const event: LiveEvent = JSON.parse(data);
      if (event.kind === 'ready') {
        clearTimeout(timer);
        isReady = true;
        failureCount = 0;
      }
      onEvent(event);
    };
    socket.onclose = ({ code }) => {
      scheduleReconnection();
      // A ready socket also gets this code during this phone's own sign-out or account deletion.
      if (code === UNAUTHORIZED_CLOSE_CODE && !isReady) onTokenRefused();
    };
  }

  return { openSocket, closeSocket };
}
