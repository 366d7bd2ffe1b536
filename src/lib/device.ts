import type { DeviceAdapter } from '@data/adapters';
import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { getBatteryLevelAsync } from 'expo-battery';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { AppState, Linking, Platform, Share } from 'react-native';

import { schedulePeriodicSync } from './backgroundTasks';
import { pickFile } from './filePicker';
import { systemSettings } from './notifications';

// On iOS, NetInfo would request a Google URL every 5 to 60 s. The API client measures reachability.
configureNetInfo({ reachabilityShouldRun: () => false });

export const deviceAdapter: DeviceAdapter = {
  ...systemSettings,
  // iOS reports `inactive` behind a permission prompt, when the app is still on screen.
  isForeground: () => AppState.currentState !== 'background',
  subscribeToForeground(onChange) {
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state !== 'background'),
    );
    return () => subscription.remove();
  },
  subscribeToFocus(onFocus) {
    const subscription =
      Platform.OS === 'android' ? AppState.addEventListener('focus', onFocus) : undefined;
    return () => subscription?.remove();
  },
  subscribeToNetwork: (onChange) =>
    addNetworkListener(({ isConnected }) => onChange(isConnected !== false)),
  async getBatteryPct() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
  schedulePeriodicSync,
  createUuid: randomUUID,
  async shareText(message) {
    await Share.share({ message });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  openUrl: (url) => Linking.openURL(url),
  pickFile,
};
