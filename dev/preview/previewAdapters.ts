import { SECOND_MS } from '@core/time/time';
import type { Adapters, KeyValueStorage, PickedFile } from '@data/adapters';
import type { BackgroundTasks } from '@data/backgroundTasks';
import { showToast } from '@ui/components/toasts';

import { createFakeAdapters } from '../fakes/fakeAdapters';
import { simulateReading } from '../fakes/simulatedTrack';

const OWN_TRACK = { center: { lat: 37.824, lon: -122.4 }, radiusNm: 0.6, speedKn: 18 };

/** Each browser tab has its own session storage, and so acts as a separate phone. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

export interface PreviewAdapters extends Adapters {
  /** Moves the simulated phone, and shows its reminders when they are due. */
  startSimulation(tasks: BackgroundTasks): void;
}

export function createPreviewAdapters(apiUrl: string): PreviewAdapters {
  const fakes = createFakeAdapters(apiUrl, { getTime: () => Date.now() });
  const { device, location, notifications } = fakes;
  device.pickFile = pickFile;
  device.copyText = (text) => navigator.clipboard.writeText(text);
  device.shareText = async (text) => window.alert(text);
  device.openUrl = async (url) => void window.open(url);
  notifications.showNotification = async ({ title }) => showToast(`Notification: ${title}`);

  return {
    ...fakes,
    storage: tabStorage,
    secretStorage: tabStorage,
    startSimulation(tasks) {
      setInterval(() => {
        const reading = simulateReading(OWN_TRACK, Date.now());
        location.emitReading(reading);
        if (location.isTaskRunning) void tasks.handleLocationReadings([reading]);
        notifications.showDueReminders();
      }, 2 * SECOND_MS);
    },
  };
}
