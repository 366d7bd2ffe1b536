import type { Adapters } from '@data/adapters';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceAdapter } from './device';
import { locationAdapter } from './location';
import { createNotificationAdapter } from './notifications';
import { secretStorage } from './secretStorage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

export const deviceAdapters: Adapters = {
  apiUrl,
  phoneClock: { getTime: Date.now },
  storage: AsyncStorage,
  secretStorage,
  location: locationAdapter,
  notifications: createNotificationAdapter(),
  device: deviceAdapter,
};
