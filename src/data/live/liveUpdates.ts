import type { Area, ClientMessage, ServerMessage } from '@core/live/messages';
import { SECOND_MS } from '@core/time/time';

import {
  combineSubscriptions,
  createEmitter,
  startInterval,
  type Unsubscribe,
} from '../subscriptions';
import { openSocketConnection, type SocketConnection } from './socketConnection';

export const POLL_INTERVAL_MS = 10 * SECOND_MS;
/** A server that stops between a commit and its event loses the event, and keeps no record of it. */
const CONNECTED_POLL_INTERVAL_MS = 60 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

export interface LiveUpdates {
  /** Keeps a socket connected, and polls while it is down, until the returned function is called. */
  connect(): Unsubscribe;
  subscribeToMessages<Type extends ServerMessage['type']>(
    type: Type,
    onMessage: (message: MessageOfType<Type>) => void,
  ): Unsubscribe;
  /**
   * Calls `onResync` whenever events may have been missed and data must be fetched: on `connect`,
   * every 10 s while the socket is down, when a subscription starts, and on `resync_required`.
   */
  subscribeToResync(onResync: () => void): Unsubscribe;
  subscribeToPlan(planId: string): Unsubscribe;
  /** Replaces the area whose reports arrive. */
  setArea(area: Area): void;
}

export function createLiveUpdates(apiUrl: string, getToken: () => Promise<string>): LiveUpdates {
  const messages = createEmitter<ServerMessage>();
  const resyncs = createEmitter();
  const subscriberCountsByPlanId = new Map<string, number>();
  let area: Area | null = null;
  let authenticatedConnection: SocketConnection | null = null;

  function sendMessage(message: ClientMessage): void {
    authenticatedConnection?.sendMessage(message);
  }

  function restoreSubscriptions(): void {
    if (area) sendMessage({ type: 'subscribe_area', ...area });
    for (const planId of subscriberCountsByPlanId.keys())
      sendMessage({ type: 'subscribe_plan', planId });
  }

  function maintainConnection(): Unsubscribe {
    let connection: SocketConnection | null = null;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isStopped = false;

    function scheduleReconnect(): void {
      authenticatedConnection = null;
      const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, SECOND_MS * 2 ** failureCount++);
      reconnectTimer = setTimeout(openConnection, delayMs);
    }

    function handleMessage(message: ServerMessage): void {
      if (message.type === 'authenticated') {
        authenticatedConnection = connection;
        failureCount = 0;
        restoreSubscriptions();
      }
      messages.emit(message);
      if (['authenticated', 'subscribed', 'resync_required'].includes(message.type)) resyncs.emit();
    }

    async function openConnection(): Promise<void> {
      const token = await getToken().catch(() => null);
      if (isStopped) return;
      if (token === null) return scheduleReconnect();
      connection = openSocketConnection(apiUrl, token, {
        onMessage: handleMessage,
        onLost: scheduleReconnect,
      });
    }

    void openConnection();
    return () => {
      isStopped = true;
      authenticatedConnection = null;
      clearTimeout(reconnectTimer);
      connection?.close();
    };
  }

  return {
    connect() {
      resyncs.emit();
      return combineSubscriptions(
        maintainConnection(),
        startInterval(() => !authenticatedConnection && resyncs.emit(), POLL_INTERVAL_MS),
        startInterval(() => authenticatedConnection && resyncs.emit(), CONNECTED_POLL_INTERVAL_MS),
      );
    },
    subscribeToMessages: (type, onMessage) =>
      messages.subscribe((message) => {
        if (message.type === type) onMessage(message as MessageOfType<typeof type>);
      }),
    subscribeToResync: resyncs.subscribe,
    subscribeToPlan(planId) {
      const previousCount = subscriberCountsByPlanId.get(planId) ?? 0;
      subscriberCountsByPlanId.set(planId, previousCount + 1);
      // The message is always sent, because revoked access ends the subscription on the server.
      sendMessage({ type: 'subscribe_plan', planId });
      return () => {
        const remainingCount = (subscriberCountsByPlanId.get(planId) ?? 1) - 1;
        if (remainingCount > 0) return void subscriberCountsByPlanId.set(planId, remainingCount);
        subscriberCountsByPlanId.delete(planId);
        sendMessage({ type: 'unsubscribe_plan', planId });
      };
    },
    setArea(nextArea) {
      area = nextArea;
      sendMessage({ type: 'subscribe_area', ...area });
    },
  };
}
