import * as Location from 'expo-location';

import { locationAdapter } from './location';

jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  startLocationUpdatesAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
}));

async function getTaskOptions() {
  await locationAdapter.startTask();
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

test('the task has no distance filter, which would silence an anchored boat', async () => {
  expect((await getTaskOptions()).distanceInterval).toBe(0);
});

test('the task does not let iOS pause the updates', async () => {
  expect((await getTaskOptions()).pausesUpdatesAutomatically).toBe(false);
});

test('"While Using" with reduced accuracy is an imprecise foreground permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    ios: { accuracy: 'reduced' },
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await locationAdapter.getPermission()).toEqual({ scope: 'foreground', isPrecise: false });
});

test('a granted permission has the scope services_off while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect((await locationAdapter.getPermission()).scope).toBe('services_off');
});
