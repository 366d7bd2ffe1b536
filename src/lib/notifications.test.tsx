import { NativeModules, Platform } from 'react-native';

import { createNotificationAdapter } from './notifications';

const REMINDER = {
  id: 'alert:1',
  title: 'Check that <Ebb & Flow> is back',
  body: 'It was due at 3:00 PM.',
  path: '/following/1',
  time: Date.parse('2999-01-01T00:00:00Z'),
};

// Only the native module is replaced, so Notifee's own validation of the arguments runs.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
    ANDROID_API_LEVEL: 34,
    createChannel: async () => {},
    getChannel: jest.fn(async () => null),
    createTriggerNotification: jest.fn(async () => {}),
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ios: {},
    }),
    getInitialNotification: async () => ({ notification: { data: { path: '/plans/1' } } }),
  };
  return jest.requireActual('@notifee/react-native');
});

async function scheduleReminder() {
  await createNotificationAdapter().scheduleReminder(REMINDER);
  const [notification, trigger] =
    NativeModules.NotifeeApiModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

test('a reminder is time-sensitive on iOS, and an exact alarm on Android', async () => {
  expect(await scheduleReminder()).toMatchObject(
    Platform.select({
      ios: { notification: { ios: { interruptionLevel: 'timeSensitive' } } },
      android: { trigger: { alarmManager: { type: 3 } } },
    }),
  );
});

test("a boat's name is escaped only where the text is HTML", async () => {
  expect((await scheduleReminder()).notification.title).toBe(
    Platform.select({ ios: REMINDER.title, android: 'Check that &lt;Ebb &amp; Flow> is back' }),
  );
});

test('the tap that launched the app reaches the first subscriber', async () => {
  expect(await new Promise(createNotificationAdapter().subscribeToTaps)).toBe('/plans/1');
});

test('a blocked channel, which only Android has, means that notifications are not allowed', async () => {
  NativeModules.NotifeeApiModule.getChannel.mockResolvedValueOnce({ blocked: true });

  const { areNotificationsAllowed } = await createNotificationAdapter().getPermissions();

  expect(areNotificationsAllowed).toBe(Platform.select({ ios: true, android: false }));
});
