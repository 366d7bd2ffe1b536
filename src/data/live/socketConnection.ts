import type { ClientMessage, ServerMessage } from '@core/live/messages';
import { SECOND_MS } from '@core/time/time';

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

export interface SocketConnection {
  sendMessage(message: ClientMessage): void;
  /** Closes the socket without calling `onLost`. */
  close(): void;
}

interface SocketCallbacks {
  onMessage: (message: ServerMessage) => void;
  onLost: () => void;
}

/** Opens and authenticates one WebSocket. A half-open socket emits no event, so it is pinged. */
export function openSocketConnection(
  apiUrl: string,
  token: string,
  { onMessage, onLost }: SocketCallbacks,
): SocketConnection {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`);
  let isAwaitingReply = true;

  function sendMessage(message: ClientMessage): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function close(): void {
    clearInterval(heartbeatTimer);
    // Android ignores `close` while a socket is connecting, and opens it later.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleLoss(): void {
    close();
    onLost();
  }

  const heartbeatTimer = setInterval(() => {
    if (isAwaitingReply) return handleLoss();
    isAwaitingReply = true;
    sendMessage({ type: 'ping' });
  }, HEARTBEAT_INTERVAL_MS);

  socket.onopen = () => sendMessage({ type: 'authenticate', token });
  socket.onmessage = ({ data }) => {
    isAwaitingReply = false;
    onMessage(JSON.parse(data));
  };
  // A close event follows every error event.
  socket.onerror = () => {};
  socket.onclose = handleLoss;
  return { sendMessage, close };
}
