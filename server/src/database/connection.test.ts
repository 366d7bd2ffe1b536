import { SECOND_MS } from '@core/time/time';
import { createEmptyDatabase } from '@dev/database/manageDatabase';
import { sql } from 'drizzle-orm';

import { connectDatabase, isDatabaseUnavailable, runTransaction } from './connection';

const STALL_TIMEOUT_MS = SECOND_MS;

let temporaryDatabase, database;
beforeAll(async () => {
  // Only the tests advance pg's timers, so a slow machine cannot make a query time out.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });
  temporaryDatabase = await createEmptyDatabase();
  database = await connectDatabase(temporaryDatabase.url, STALL_TIMEOUT_MS);
});
afterAll(() => database.$client.end().then(temporaryDatabase.drop));

function runUnansweredTransaction() {
  return runTransaction(database, (transaction) => {
    // The query and then the rollback time out.
    void jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);
    return transaction.$client.query('select pg_sleep(600)');
  }).catch((error) => error);
}

test('a transaction whose query gets no answer fails as unavailable', async () => {
  expect(isDatabaseUnavailable(await runUnansweredTransaction())).toBe(true);
});

test('the connection of an unanswered query is not reused', async () => {
  await runUnansweredTransaction();

  expect((await database.execute(sql`select 1`)).rowCount).toBe(1);
});

test('a transaction that stalls loses its locks', async () => {
  const lockStatement = 'select pg_advisory_xact_lock(1)';

  const error = await runTransaction(database, async (transaction) => {
    await transaction.execute(lockStatement);
    await temporaryDatabase.runQuery(lockStatement);
  }).catch((caught) => caught);

  expect(isDatabaseUnavailable(error)).toBe(true);
});
