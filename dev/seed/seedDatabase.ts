import type { Unsubscribe } from '@data/subscriptions';
import { users } from '@server/accounts/tables';
import { connectDatabase } from '@server/database/connection';
import { like } from 'drizzle-orm';

import { buildPlan } from '../builders/buildPlan';
import { requireSuccess, type ApiUser } from '../testing/apiUser';
import { insertApiUser } from '../testing/insertApiUser';
import { seedReports } from './seedReports';
import { seedOverdueTrip, startSimulatedTrip } from './seedTrips';

export const TEST_LOGINS = {
  skipper: { email: 'skipper@example.com', displayName: 'Maya Okafor', phone: '415 555 0142' },
  follower: { email: 'follower@example.com', displayName: 'Ben Lindqvist', phone: '415 555 0163' },
};

/** The accounts in this domain are deleted and created again on each start. */
const SAMPLE_DOMAIN = 'sample.example.com';

export type CreateSampleUser = (displayName: string) => Promise<ApiUser>;

async function seedBoatAndCrew({ http }: ApiUser): Promise<void> {
  const { items } = await requireSuccess<{ items: unknown[] }>(http.get('/boats'));
  if (items.length > 0) return;
  await requireSuccess(http.post('/boats', { ...buildPlan().boat, id: undefined }));
  await requireSuccess(
    http.post('/crew', {
      name: 'Tom Reyes',
      phone: '415 555 0177',
      emergencyContact: 'Ana Reyes, 415 555 0178',
    }),
  );
  await requireSuccess(http.post('/crew', { name: 'Priya Nair', phone: '510 555 0119' }));
}

/** Adds the test logins and sample data. The returned function stops the simulated boat. */
export async function seedDatabase(databaseUrl: string, apiUrl: string): Promise<Unsubscribe> {
  const database = await connectDatabase(databaseUrl);
  const createSampleUser: CreateSampleUser = (displayName) => {
    const email = `${displayName.toLowerCase().replaceAll(' ', '.')}@${SAMPLE_DOMAIN}`;
    return insertApiUser(database, apiUrl, { email, displayName, phone: '415 555 0188' });
  };

  try {
    await database.delete(users).where(like(users.email, `%@${SAMPLE_DOMAIN}`));
    const skipper = await insertApiUser(database, apiUrl, TEST_LOGINS.skipper);
    const follower = await insertApiUser(database, apiUrl, TEST_LOGINS.follower);
    await seedBoatAndCrew(skipper);
    await seedReports(createSampleUser);
    await seedOverdueTrip(await createSampleUser('Carl Jensen'), [follower]);
    return await startSimulatedTrip(await createSampleUser('Lena Fischer'), [skipper, follower]);
  } finally {
    await database.$client.end();
  }
}
