import type { DeviceAdapter, PickedFile } from '@data/adapters';
import { createEmitter } from '@data/subscriptions';

export interface FakeDevice extends DeviceAdapter {
  hasBatteryOptimization: boolean;
  /** The result of the next `pickFile`. */
  fileToPick: PickedFile | null;
  sharedTexts: string[];
  copiedTexts: string[];
  openedUrls: string[];
  openedSettings: string[];
  setForeground(isForeground: boolean): void;
  emitFocus(): void;
  /** Changes only what the device reports. `FakeNetwork` controls what requests do. */
  setNetworkConnected(isConnected: boolean): void;
}

export function createFakeDevice(): FakeDevice {
  const foregroundChanges = createEmitter<boolean>();
  const focusEvents = createEmitter();
  const networkChanges = createEmitter<boolean>();
  const state = { isForeground: true, isConnected: true };
  const device: FakeDevice = {
    hasBatteryOptimization: false,
    fileToPick: null,
    sharedTexts: [],
    copiedTexts: [],
    openedUrls: [],
    openedSettings: [],
    setForeground(isForeground) {
      state.isForeground = isForeground;
      foregroundChanges.emit(isForeground);
    },
    emitFocus: focusEvents.emit,
    setNetworkConnected(isConnected) {
      state.isConnected = isConnected;
      networkChanges.emit(isConnected);
    },
    isForeground: () => state.isForeground,
    subscribeToForeground: foregroundChanges.subscribe,
    subscribeToFocus: focusEvents.subscribe,
    subscribeToNetwork(onChange) {
      onChange(state.isConnected);
      return networkChanges.subscribe(onChange);
    },
    getBatteryPct: async () => 76,
    isBatteryOptimized: async () => device.hasBatteryOptimization,
    openSettings: async (page) => void device.openedSettings.push(page),
    schedulePeriodicSync: async () => {},
    createUuid: () => crypto.randomUUID(),
    shareText: async (text) => void device.sharedTexts.push(text),
    copyText: async (text) => void device.copiedTexts.push(text),
    openUrl: async (url) => void device.openedUrls.push(url),
    pickFile: async () => device.fileToPick,
  };
  return device;
}
