import type { ServerMessage } from '@core/live/messages';
import type { WebSocket } from 'ws';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Sends `message` to each socket, and terminates a socket whose client has stopped reading. */
export function sendMessage(sockets: Iterable<WebSocket>, message: ServerMessage): void {
  const text = JSON.stringify(message);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(text);
  }
}
