import { createFakeAdapters } from '@dev/fakes/fakeAdapters';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { waitUntil } from '@dev/testing/waitUntil';

import { createLocationTask } from './locationTask';

function createTask() {
  const adapters = createFakeAdapters('', createFakeClock(0));
  const trip = { isTaskNeeded: true };
  return { ...adapters, trip, task: createLocationTask(adapters, () => trip.isTaskNeeded) };
}

test('a start that is requested during a slow stop leaves the task running', async () => {
  const { task, trip, location } = createTask();
  await task.syncTask();
  const { stopTask } = location;
  let finishStop;
  location.stopTask = () => new Promise((resolve) => (finishStop = resolve)).then(stopTask);
  trip.isTaskNeeded = false;
  void task.syncTask();
  await waitUntil(() => expect(finishStop).toBeDefined());

  trip.isTaskNeeded = true;
  const restart = task.syncTask();
  finishStop();
  await restart;

  expect(location.calls).toEqual(['startTask', 'stopTask', 'startTask']);
});

test('a start that rejects has the status failed', async () => {
  const { task, location } = createTask();
  location.startTask = () => Promise.reject(new Error('SecurityException'));

  await task.syncTask();

  expect(task.status.getState()).toBe('failed');
});

test('a task that an earlier process registered is started once the app is in the foreground', async () => {
  const { task, location, device } = createTask();
  location.isTaskRunning = true;
  device.setForeground(false);
  await task.syncTask();
  expect(location.calls).toEqual([]);

  device.setForeground(true);
  await task.syncTask();

  expect(location.calls).toEqual(['startTask']);
});

test('a task that delivers nothing is restarted once', async () => {
  const { task, location, phoneClock } = createTask();

  for (let count = 0; count < 4; count++) {
    await task.syncTask();
    phoneClock.advanceTime(180_000);
  }

  expect(location.calls).toEqual(['startTask', 'startTask']);
});

test('turning location services off and on starts the task again without stopping it', async () => {
  const { task, location } = createTask();

  for (const scope of ['always', 'services_off', 'always']) {
    location.permission.scope = scope;
    await task.syncTask();
  }

  expect(location.calls).toEqual(['startTask', 'startTask']);
});
