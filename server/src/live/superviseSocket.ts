import { SECOND_MS } from '@core/time/time';
import type { WebSocket } from 'ws';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const MAX_MESSAGES_PER_HEARTBEAT = 300;

/** Terminates `socket` when it floods the server, or does not answer a ping before the next one. */
export function superviseSocket(socket: WebSocket): void {
  let messageCount = 0;
  let hasAnsweredPing = true;

  const heartbeatTimer = setInterval(() => {
    if (!hasAnsweredPing) return socket.terminate();
    messageCount = 0;
    hasAnsweredPing = false;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  function countMessage(): void {
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_HEARTBEAT) socket.terminate();
  }

  for (const eventName of ['message', 'ping', 'pong']) socket.on(eventName, countMessage);
  socket.on('pong', () => (hasAnsweredPing = true));
  socket.on('error', () => socket.terminate());
  socket.on('close', () => clearInterval(heartbeatTimer));
}
