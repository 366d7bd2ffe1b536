import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import * as fc from 'fast-check';

import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

const PERIOD_MIN = 20;
const PERIOD_COUNT = (12 * 60) / PERIOD_MIN;

const periodArbitrary = fc.record({
  networkMode: fc.constantFrom('offline', 'online', 'captive_portal', 'lost_responses'),
  /** Every nth storage operation fails. */
  storageFailureInterval: fc.constantFrom(Infinity, Infinity, 1, 2, 3, 7),
  shouldRestart: fc.boolean(),
  actionName: fc.constantFrom(null, null, null, 'extend', 'pause', 'resume', 'resume'),
});

/** Returns the set that collects the time of each fix written to the phone's storage. */
function collectPersistedFixTimes({ storage }) {
  const times = new Set();
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    if (key.includes('queue/fixes/'))
      JSON.parse(value).fixes.forEach((fix) => times.add(fix.recordedAt));
  };
  return times;
}

function injectStorageFailures({ storage }, interval) {
  let operationCount = 0;
  // Failures come in pairs, because the app retries a failed write once.
  storage.shouldFail = () => (Math.floor(operationCount++ / 2) + 1) % interval === 0;
}

async function simulateTrip(periods, shouldEnd) {
  const trip = await harness.fileTrip({
    eta: toIsoTime(harness.server.clock.getTime() + 13 * HOUR_MS),
  });
  const { phone } = trip;
  const persistedFixTimes = collectPersistedFixTimes(phone);
  await (await phone.restoreUserServices()).ownPlans.refreshData();
  phone.network.setMode(periods[0].networkMode);
  await trip.performAction({ type: 'start', isSharing: true });
  const chosenState = { status: 'active', isSharing: true, eta: trip.plan.eta };

  for (const { networkMode, storageFailureInterval, shouldRestart, actionName } of periods) {
    phone.network.setMode(networkMode);
    injectStorageFailures(phone, storageFailureInterval);
    if (shouldRestart) phone.relaunchApp();
    if (actionName) {
      const { type, ...change } = {
        extend: { type: 'extend', eta: toIsoTime(Date.parse(chosenState.eta) + 30 * MINUTE_MS) },
        pause: { type: 'set_sharing', isSharing: false },
        resume: { type: 'set_sharing', isSharing: true },
      }[actionName];
      // A rejection is shown to the skipper, whose last choice then stands.
      await trip.performAction({ type, ...change }).then(
        () => Object.assign(chosenState, change),
        () => {},
      );
    }
    await trip.recordMinutes(PERIOD_MIN);
  }

  injectStorageFailures(phone, Infinity);
  if (shouldEnd) {
    await trip.performAction({ type: 'end' });
    Object.assign(chosenState, { status: 'completed', isSharing: false });
  }
  phone.relaunchApp();
  phone.network.setMode('online');
  await phone.services.backgroundTasks.runPeriodicSync();
  return { trip, persistedFixTimes, chosenState };
}

test('after a 12-hour trip with random faults, the server has exactly what the phone persisted', async () => {
  const periodsArbitrary = fc.array(periodArbitrary, {
    minLength: PERIOD_COUNT,
    maxLength: PERIOD_COUNT,
  });
  await fc.assert(
    fc.asyncProperty(periodsArbitrary, fc.boolean(), async (periods, shouldEnd) => {
      const { trip, persistedFixTimes, chosenState } = await simulateTrip(periods, shouldEnd);

      const storedFixTimes = (await trip.readServerFixes()).map((fix) =>
        fix.recorded_at.toISOString(),
      );
      expect(persistedFixTimes.size).toBeGreaterThan(0);
      expect(storedFixTimes).toEqual([...persistedFixTimes]);
      expect(await trip.readServerPlan()).toMatchObject(chosenState);
    }),
    { seed: 20_270_109, numRuns: 12, endOnFailure: true },
  );
});
