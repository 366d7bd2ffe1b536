import type { Clock } from '@core/time/time';
import type { Adapters } from '@data/adapters';

import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeStorage, type FakeStorage } from './fakeStorage';

export interface FakeAdapters extends Adapters {
  storage: FakeStorage;
  secretStorage: FakeStorage;
  location: FakeLocation;
  notifications: FakeNotifications;
  device: FakeDevice;
}

export function createFakeAdapters(apiUrl: string, phoneClock: Clock): FakeAdapters {
  return {
    apiUrl,
    phoneClock,
    storage: createFakeStorage(),
    secretStorage: createFakeStorage(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(phoneClock),
    device: createFakeDevice(),
  };
}
