import type { LocationPermission, LocationReading } from '@core/fixes/locationReading';
import type { LocalNotification, Reminder } from '@core/notifications/localNotification';
import type { Clock } from '@core/time/time';

import type { Unsubscribe } from './subscriptions';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** `getItem` rejects while the keychain is locked. */
export type SecretStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export interface LocationAdapter {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  watchPosition(onReading: (reading: LocationReading) => void): Promise<Unsubscribe>;
  isTaskRegistered(): Promise<boolean>;
  /** Starts the background task. Android allows this only while the app is in the foreground. */
  startTask(): Promise<void>;
  stopTask(): Promise<void>;
}

export interface NotificationAdapter {
  getPermissions(): Promise<{ areNotificationsAllowed: boolean; areExactAlarmsAllowed: boolean }>;
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  listDisplayedIds(): Promise<string[]>;
  /** Leaves a scheduled reminder with the same id. */
  dismissNotification(id: string): Promise<void>;
  /** Removes every displayed notification and scheduled reminder. */
  removeAllNotifications(): Promise<void>;
  /** `reminder.time` is on the phone's clock. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  listScheduledReminders(): Promise<Pick<Reminder, 'id' | 'time'>[]>;
  /** Leaves a displayed notification with the same id. */
  cancelReminder(id: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(onTap: (path: string) => void): Unsubscribe;
}

export interface DeviceAdapter {
  isForeground(): boolean;
  subscribeToForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  /** Reports the closing of Android's Quick Settings, during which the app stays in the foreground. */
  subscribeToFocus(onFocus: () => void): Unsubscribe;
  subscribeToNetwork(onChange: (isConnected: boolean) => void): Unsubscribe;
  getBatteryPct(): Promise<number | null>;
  isBatteryOptimized(): Promise<boolean>;
  openSettings(page: 'app' | 'location' | 'alarms' | 'battery'): Promise<void>;
  /** Asks the operating system to run `BackgroundTasks.runPeriodicSync` while the app is closed. */
  schedulePeriodicSync(): Promise<void>;
  createUuid(): string;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

/** What an entry point passes to `createAppServices`. */
export interface Adapters {
  apiUrl: string;
  phoneClock: Clock;
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
  location: LocationAdapter;
  notifications: NotificationAdapter;
  device: DeviceAdapter;
}
