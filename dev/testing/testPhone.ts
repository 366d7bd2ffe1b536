import type { LocationReading } from '@core/fixes/locationReading';
import { createTokenStore } from '@data/api/tokenStore';
import { openDeviceStorage } from '@data/storage/storageLayout';
import { createAppServices, type AppServices } from '@state/createAppServices';
import type { UserServices } from '@state/createUserServices';

import { createFakeAdapters, type FakeAdapters } from '../fakes/fakeAdapters';
import { startFakeNetwork, type FakeNetwork } from '../fakes/fakeNetwork';
import type { ApiUser } from './apiUser';
import type { TestServer } from './testServer';

export const BAY_POSITION = { lat: 37.82, lon: -122.4 };

/** A fake phone that runs the app's real services. Its adapters keep their state across launches. */
export interface TestPhone extends FakeAdapters {
  network: FakeNetwork;
  services: AppServices;
  /** The phone's time minus the server's time. */
  clockErrorMs: number;
  /** Replaces `services` with those of a new process. Stop the previous ones first. */
  relaunchApp(): void;
  restoreUserServices(): Promise<UserServices>;
  setAirplaneMode(isEnabled: boolean): void;
  /** Delivers a current reading to the foreground watch, and to the background task if it runs. */
  deliverReading(overrides?: Partial<LocationReading>): Promise<void>;
}

/** With `apiUser`, the phone is signed in as that user. Call `network.close()` when done. */
export async function createTestPhone(server: TestServer, apiUser?: ApiUser): Promise<TestPhone> {
  const network = await startFakeNetwork(server.port);
  const adapters = createFakeAdapters(network.url, {
    getTime: () => server.clock.getTime() + phone.clockErrorMs,
  });
  if (apiUser) {
    await createTokenStore(adapters.secretStorage, apiUser.user.id).saveToken(apiUser.token);
    await openDeviceStorage(adapters.storage).writeValue('user', apiUser.user);
  }

  const phone: TestPhone = {
    ...adapters,
    network,
    services: createAppServices(adapters),
    clockErrorMs: 0,
    relaunchApp() {
      phone.services = createAppServices(adapters);
    },
    async restoreUserServices() {
      await phone.services.session.restoreSession();
      const { userServices, status } = phone.services.session.getState();
      if (!userServices) throw new Error(`Expected session status signed_in, found ${status}`);
      return userServices;
    },
    setAirplaneMode(isEnabled) {
      network.setMode(isEnabled ? 'offline' : 'online');
      adapters.device.setNetworkConnected(!isEnabled);
    },
    async deliverReading(overrides) {
      const timestamp = adapters.phoneClock.getTime();
      const reading = {
        ...BAY_POSITION,
        accuracyM: 10,
        speedMps: 2.6,
        headingDeg: 245,
        timestamp,
        ...overrides,
      };
      adapters.location.emitReading(reading);
      if (adapters.location.isTaskRunning)
        await phone.services.backgroundTasks.handleLocationReadings([reading]);
    },
  };
  return phone;
}
