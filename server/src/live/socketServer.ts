import type { Server as HttpServer } from 'node:http';

import { SECOND_MS } from '@core/time/time';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';

import { findValidTokenIds, prepareIdentityQuery } from '../accounts/tokens';
import type { ServerContext } from '../context';
import { createAreaSubscriptions } from './areaSubscriptions';
import { createPlanSubscriptions } from './planSubscriptions';
import { sendMessage } from './sendMessage';
import { superviseSocket } from './superviseSocket';
import { startSocketSession, type SocketSession, type UnvalidatedMessage } from './socketSession';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_MESSAGE_BYTES = 4096;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_INTERNAL_ERROR = 1011;

/** Returns an object without a `type` for data that is not JSON. */
function parseMessage(data: RawData): UnvalidatedMessage {
  try {
    return Object(JSON.parse(data.toString()));
  } catch {
    return {};
  }
}

function closeUnauthenticated(socket: WebSocket): void {
  socket.close(CLOSE_CODE_POLICY_VIOLATION, 'not_signed_in');
}

/** Accepts sockets at `/ws`, authenticates them, and closes those whose token is deleted. */
export function startSocketServer(
  httpServer: HttpServer,
  context: ServerContext,
): { close(): void } {
  const { database, eventBus, pushGateway, logger } = context;
  const server = new WebSocketServer({
    server: httpServer,
    path: '/ws',
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const findIdentity = prepareIdentityQuery(database);
  const sessions = new Set<SocketSession>();
  const sessionDependencies = {
    pushGateway,
    planSubscriptions: createPlanSubscriptions(context),
    areaSubscriptions: createAreaSubscriptions(context),
  };

  server.on('connection', (socket) => {
    superviseSocket(socket);
    const authenticationTimer = setTimeout(
      () => closeUnauthenticated(socket),
      AUTHENTICATION_TIMEOUT_MS,
    );
    let session: SocketSession | undefined;
    // Chaining handles the messages in order, and ends the session after the last of them.
    let pendingWork = Promise.resolve();

    async function handleMessage(message: UnvalidatedMessage): Promise<void> {
      if (socket.readyState !== socket.OPEN) return;
      if (session) return session.handleMessage(message);
      const { type, token } = message;
      const identity =
        type === 'authenticate' && typeof token === 'string' && (await findIdentity(token));
      if (!identity) return closeUnauthenticated(socket);
      clearTimeout(authenticationTimer);
      session = startSocketSession(socket, identity, sessionDependencies);
      sessions.add(session);
      sendMessage([socket], { type: 'authenticated' });
    }

    socket.on('message', (data) => {
      pendingWork = pendingWork
        .then(() => handleMessage(parseMessage(data)))
        .catch((error) => {
          logger.error({ error }, 'WebSocket message failed');
          socket.close(CLOSE_CODE_INTERNAL_ERROR);
        });
    });

    socket.on('close', async () => {
      clearTimeout(authenticationTimer);
      await pendingWork;
      if (!session) return;
      sessions.delete(session);
      session.end();
    });
  });

  eventBus.subscribe('signed_out', ({ id: userId, tokenId }) => {
    for (const session of sessions) {
      const isSignedOut = tokenId ? session.tokenId === tokenId : session.userId === userId;
      if (isSignedOut) closeUnauthenticated(session.socket);
    }
  });

  eventBus.subscribe('events_lost', async () => {
    const affectedSessions = [...sessions];
    sendMessage(
      affectedSessions.map(({ socket }) => socket),
      { type: 'resync_required' },
    );
    const validTokenIds = await findValidTokenIds(
      database,
      affectedSessions.map(({ tokenId }) => tokenId),
    );
    for (const { socket, tokenId } of affectedSessions) {
      if (!validTokenIds.has(tokenId)) closeUnauthenticated(socket);
    }
  });

  return {
    close() {
      server.close();
      server.clients.forEach((socket) => socket.terminate());
    },
  };
}
