import {
  getAlertId,
  getAllClearId,
  selectLatestPerPlan,
  toLocalNotification,
} from '@core/follow/followerNotifications';
import type { PlanNotification } from '@core/notifications/planNotification';

import type { NotificationAdapter } from '../adapters';
import type { ApiClient } from '../api/apiClient';
import type { JsonStorage } from '../storage/jsonStorage';
import { createPersistentStore } from '../storage/persistentStore';
import { coalesceRuns } from '../tasks';

interface NotificationInboxOptions {
  api: ApiClient;
  storage: JsonStorage;
  notifications: NotificationAdapter;
  /** Nothing is shown after this aborts. */
  signal: AbortSignal;
  areNotificationsEnabled: () => boolean;
}

/** Returns a function that fetches the user's new notifications, and shows each of them once. */
export function createNotificationInbox({
  api,
  storage,
  notifications,
  signal,
  areNotificationsEnabled,
}: NotificationInboxOptions): () => Promise<void> {
  const lastShownId = createPersistentStore<number | null>(storage, 'lastNotificationId', null);

  async function showNotification(notification: PlanNotification): Promise<void> {
    const { planId, kind } = notification;
    // A reminder that the system delivers late would otherwise replace the alert.
    if (kind !== 'resolved') await notifications.cancelReminder(getAlertId(planId));
    await notifications.dismissNotification(getAlertId(planId));
    await notifications.dismissNotification(getAllClearId(planId));
    if (areNotificationsEnabled() && !signal.aborted)
      await notifications.showNotification(toLocalNotification(notification));
  }

  return coalesceRuns(async () => {
    await lastShownId.loadState();
    const afterId = lastShownId.getState();
    const { items } = await api.sendRequest<{ items: PlanNotification[] }>({
      path: '/notifications',
      query: { afterId: afterId ?? 0 },
      isValidResult: (result) => Array.isArray(result.items),
    });
    for (const notification of selectLatestPerPlan(items)) {
      // A phone's first fetch returns the account's whole history, in which only open alerts matter.
      if (afterId !== null || notification.kind !== 'resolved')
        await showNotification(notification);
    }
    await lastShownId.updateState(() => items.at(-1)?.id ?? afterId ?? 0);
  });
}
