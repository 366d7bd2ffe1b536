import { createFakeStorage } from '@dev/fakes/fakeStorage';

import { createJsonStorage } from '../storage/jsonStorage';
import { createFixBacklog } from './fixBacklog';

let storage;
beforeEach(() => {
  storage = createFakeStorage();
});
const openBacklog = () => createFixBacklog(createJsonStorage(storage, ''));

test('an append during loading keeps the stored fixes', async () => {
  await openBacklog().appendFix('plan', { lat: 1 });
  const backlog = openBacklog();

  await Promise.all([backlog.loadFixes(), backlog.appendFix('plan', { lat: 2 })]);

  expect((await openBacklog().peekBatch([])).fixes).toEqual([{ lat: 1 }, { lat: 2 }]);
});

test('removing a batch keeps a fix that was appended during its upload', async () => {
  const backlog = openBacklog();
  await backlog.appendFix('plan', { lat: 1 });
  const batch = await backlog.peekBatch([]);
  await backlog.appendFix('plan', { lat: 2 });

  await backlog.removeBatch(batch);

  expect((await openBacklog().peekBatch([])).fixes).toEqual([{ lat: 2 }]);
});

test('a failed write leaves the backlog unchanged', async () => {
  const backlog = openBacklog();
  await backlog.appendFix('plan', { lat: 1 });
  storage.shouldFail = () => true;

  await expect(backlog.appendFix('plan', { lat: 2 })).rejects.toThrow();

  expect((await backlog.peekBatch([])).fixes).toEqual([{ lat: 1 }]);
});

test("a blocked plan does not block another plan's fixes", async () => {
  const backlog = openBacklog();
  await backlog.appendFix('blocked', { lat: 1 });
  await backlog.appendFix('other', { lat: 2 });

  expect(await backlog.peekBatch(['blocked'])).toEqual({ planId: 'other', fixes: [{ lat: 2 }] });
});
