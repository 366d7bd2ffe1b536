import type { LocalNotification, Reminder } from '@core/notifications/localNotification';
import type { Clock } from '@core/time/time';
import type { NotificationAdapter } from '@data/adapters';
import { createEmitter } from '@data/subscriptions';

export interface FakeNotifications extends NotificationAdapter {
  permissions: Awaited<ReturnType<NotificationAdapter['getPermissions']>>;
  /** Whether the user allows notifications at a prompt. */
  promptAnswer: boolean;
  scheduled: Map<string, Reminder>;
  displayed: Map<string, LocalNotification>;
  /** Every notification that has been shown, replaced and dismissed ones included. */
  history: LocalNotification[];
  showDueReminders(): void;
  tapNotification(notification: LocalNotification): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const scheduled = new Map<string, Reminder>();
  const displayed = new Map<string, LocalNotification>();
  const taps = createEmitter<string>();
  const notifications: FakeNotifications = {
    permissions: { areNotificationsAllowed: true, areExactAlarmsAllowed: true },
    promptAnswer: true,
    scheduled,
    displayed,
    history: [],
    showDueReminders() {
      for (const reminder of scheduled.values()) {
        if (reminder.time > clock.getTime()) continue;
        scheduled.delete(reminder.id);
        void notifications.showNotification(reminder);
      }
    },
    tapNotification: ({ path }) => taps.emit(path),
    getPermissions: async () => ({ ...notifications.permissions }),
    async requestPermission() {
      notifications.permissions.areNotificationsAllowed ||= notifications.promptAnswer;
    },
    async showNotification(notification) {
      displayed.set(notification.id, notification);
      notifications.history.push(notification);
    },
    listDisplayedIds: async () => [...displayed.keys()],
    dismissNotification: async (id) => void displayed.delete(id),
    async removeAllNotifications() {
      scheduled.clear();
      displayed.clear();
    },
    scheduleReminder: async (reminder) => void scheduled.set(reminder.id, reminder),
    listScheduledReminders: async () => [...scheduled.values()],
    cancelReminder: async (id) => void scheduled.delete(id),
    subscribeToTaps: taps.subscribe,
  };
  return notifications;
}
