import { once } from 'node:events';

import type { ClientMessage, ServerMessage } from '@core/live/messages';
import { WebSocket } from 'ws';

import type { ApiUser } from './apiUser';
import { waitUntil } from './waitUntil';

type MessageType = ServerMessage['type'];
type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

const REPLY_TYPES: MessageType[] = ['authenticated', 'subscribed', 'error', 'pong'];

/** A client of `/ws` that records what it receives. Closing the server closes it. */
export interface TestSocket {
  webSocket: WebSocket;
  /** Resolves with the close code. */
  closeCode: Promise<number>;
  sendMessage(message: ClientMessage): void;
  /** Sends `message` and returns its reply, which follows every event sent before it. */
  requestReply(message: ClientMessage): Promise<ServerMessage>;
  listMessages<Type extends MessageType>(type: Type): MessageOfType<Type>[];
  /** Returns the first message of `type`, including one that has already arrived. */
  waitForMessage<Type extends MessageType>(type: Type): Promise<MessageOfType<Type>>;
}

/** Opens a socket without authenticating it. */
export async function openSocket(server: { url: string }): Promise<TestSocket> {
  const webSocket = new WebSocket(`${server.url.replace(/^http/, 'ws')}/ws`);
  const messages: ServerMessage[] = [];
  webSocket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  // A `close` event follows every error.
  webSocket.on('error', () => {});
  const closeCode = new Promise<number>((resolve) => webSocket.on('close', resolve));
  await once(webSocket, 'open');

  function sendMessage(message: ClientMessage): void {
    webSocket.send(JSON.stringify(message));
  }

  function listMessages<Type extends MessageType>(
    types: Type[],
    startIndex = 0,
  ): MessageOfType<Type>[] {
    return messages
      .slice(startIndex)
      .filter((message): message is MessageOfType<Type> =>
        types.some((type) => type === message.type),
      );
  }

  function waitForMessage<Type extends MessageType>(
    types: Type[],
    startIndex = 0,
  ): Promise<MessageOfType<Type>> {
    return waitUntil(() => {
      const [message] = listMessages(types, startIndex);
      if (!message) throw new Error(`The socket received no message of type ${types.join(', ')}`);
      return message;
    });
  }

  return {
    webSocket,
    closeCode,
    sendMessage,
    requestReply(message) {
      sendMessage(message);
      return waitForMessage(REPLY_TYPES, messages.length);
    },
    listMessages: (type) => listMessages([type]),
    waitForMessage: (type) => waitForMessage([type]),
  };
}

/** Opens a socket as `user`, and waits until `subscription`, if given, is accepted. */
export async function connectSocket(
  server: { url: string },
  { token }: Pick<ApiUser, 'token'>,
  subscription?: ClientMessage,
): Promise<TestSocket> {
  const socket = await openSocket(server);
  await socket.requestReply({ type: 'authenticate', token });
  const reply = subscription && (await socket.requestReply(subscription));
  if (reply?.type === 'error') throw new Error(`Subscription failed with code ${reply.code}`);
  return socket;
}

export function subscribeToPlan(
  server: { url: string },
  user: Pick<ApiUser, 'token'>,
  plan: { id: string },
): Promise<TestSocket> {
  return connectSocket(server, user, { type: 'subscribe_plan', planId: plan.id });
}
