import type { LocalNotification } from '@core/notifications/localNotification';
import type { DeviceAdapter, NotificationAdapter } from '@data/adapters';
import { logFailure } from '@data/tasks';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'trips';

/** Android renders a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function buildNotification({
  id,
  title,
  body,
  path,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Trip alerts and reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

async function getPermissions(): ReturnType<NotificationAdapter['getPermissions']> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  // Android lets the user block a channel while the app stays authorized.
  const channel = await notifee.getChannel(CHANNEL_ID);
  return {
    areNotificationsAllowed:
      authorizationStatus >= AuthorizationStatus.AUTHORIZED && !channel?.blocked,
    areExactAlarmsAllowed: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Must be called at module scope, where Notifee requires its background handler. */
export function createNotificationAdapter(): NotificationAdapter {
  let onTap: ((path: string) => void) | null = null;
  let undeliveredTap: Notification | undefined;

  function deliverTap(notification?: Notification): void {
    const path = notification?.data?.path;
    undeliveredTap = onTap ? undefined : notification;
    if (typeof path === 'string') onTap?.(path);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) deliverTap(detail.notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermissions,
    async requestPermission() {
      await notifee.requestPermission();
    },
    async showNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    listDisplayedIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),
    dismissNotification: (id) => notifee.cancelDisplayedNotification(id),
    removeAllNotifications: () => notifee.cancelAllNotifications(),
    async scheduleReminder(reminder) {
      const { areExactAlarmsAllowed } = await getPermissions();
      // Without the permission, Notifee drops an exact alarm. Its default, WorkManager, can be late.
      const exactAlarm = { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } };
      await notifee.createTriggerNotification(await buildNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.time,
        ...(areExactAlarmsAllowed && exactAlarm),
      });
    },
    async listScheduledReminders() {
      return (await notifee.getTriggerNotifications()).flatMap(({ notification, trigger }) =>
        notification.id && trigger.type === TriggerType.TIMESTAMP
          ? { id: notification.id, time: trigger.timestamp }
          : [],
      );
    },
    cancelReminder: (id) => notifee.cancelTriggerNotification(id),
    subscribeToTaps(listener) {
      onTap = listener;
      deliverTap(undeliveredTap);
      notifee
        .getInitialNotification()
        .then((initial) => deliverTap(initial?.notification), logFailure);
      return () => (onTap = null);
    },
  };
}

/** These are here because they need Notifee, which only this file imports. */
export const systemSettings: Pick<DeviceAdapter, 'isBatteryOptimized' | 'openSettings'> = {
  isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  openSettings(page) {
    if (page === 'alarms') return notifee.openAlarmPermissionSettings();
    if (page === 'battery') return notifee.openBatteryOptimizationSettings();
    // iOS lets an app open only its own page.
    return page === 'location' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
};
