import type { Adapters } from '@data/adapters';
import { createServerClock } from '@data/api/serverClock';
import type { BackgroundTasks } from '@data/backgroundTasks';
import { openDeviceStorage } from '@data/storage/storageLayout';
import { combineSubscriptions, watchValue, type Unsubscribe } from '@data/subscriptions';
import { logFailure } from '@data/tasks';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createConnectionStore } from './connectionStore';
import type { AppContext } from './contexts';
import type { UserServices } from './createUserServices';
import { createPhoneSettingsStore } from './phoneSettingsStore';
import { createSessionStore, type SessionStore } from './sessionStore';

export interface AppServices extends AppContext {
  session: SessionStore;
  /** A route from a link or a notification, which opens when the user is signed in. */
  pendingPath: StoreApi<string | null>;
  backgroundTasks: BackgroundTasks;
  /** Starts what an app with screens needs, until the returned function is called. */
  start(): Unsubscribe;
}

function createBackgroundTasks(session: SessionStore): BackgroundTasks {
  async function restoreUserServices(): Promise<UserServices | null> {
    await session.restoreSession();
    return session.getState().userServices;
  }

  return {
    async handleLocationReadings(readings) {
      await (await restoreUserServices())?.trips.handleBackgroundReadings(readings);
    },
    async runPeriodicSync() {
      const services = await restoreUserServices();
      await Promise.all([services?.trips.syncInBackground(), services?.follow.syncInBackground()]);
    },
  };
}

/** Runs the signed-in user's services, and stops them when that user signs out. */
function runUserServices(session: SessionStore): Unsubscribe {
  let stopServices: Unsubscribe | undefined;
  const stopWatching = watchValue(
    session,
    (state) => state.userServices,
    (userServices) => {
      stopServices?.();
      stopServices = userServices?.start();
    },
  );
  return combineSubscriptions(stopWatching, () => stopServices?.());
}

/** Builds the app's services. It does no I/O, so an entry point can call it at module scope. */
export function createAppServices(adapters: Adapters): AppServices {
  const deviceStorage = openDeviceStorage(adapters.storage);
  const clock = createServerClock(adapters.phoneClock, deviceStorage);
  const connection = createConnectionStore(adapters.device);
  const phoneSettings = createPhoneSettingsStore(adapters);
  const context = { adapters, deviceStorage, clock, connection, phoneSettings };
  const session = createSessionStore(context);
  const pendingPath = createStore<string | null>(() => null);

  return {
    ...context,
    session,
    pendingPath,
    backgroundTasks: createBackgroundTasks(session),
    start() {
      void session.restoreSession();
      adapters.device.schedulePeriodicSync().catch(logFailure);
      return combineSubscriptions(
        connection.start(),
        // Permissions can change while the user is in the system's settings.
        watchValue(connection, (state) => state.isForeground, phoneSettings.refreshSettings),
        adapters.device.subscribeToFocus(phoneSettings.refreshSettings),
        adapters.notifications.subscribeToTaps((path) => pendingPath.setState(path)),
        runUserServices(session),
      );
    },
  };
}
