import { CURRENT_DISCLAIMER_VERSION, type User } from '@core/accounts/user';
import { users } from '@server/accounts/tables';
import { issueToken } from '@server/accounts/tokens';
import { serializeUser } from '@server/accounts/users';
import type { Database } from '@server/database/connection';

import { createHttpClient, type ApiUser } from './apiUser';

export type UserProfile = Pick<User, 'email'> & Partial<User>;

/**
 * Creates or updates a user who has accepted the disclaimer, and issues a token.
 * It writes to the database, so it does not count against the sign-in rate limits.
 */
export async function insertApiUser(
  database: Database,
  apiUrl: string,
  profile: UserProfile,
): Promise<ApiUser> {
  const createdAt = new Date().toISOString();
  const [row] = await database
    .insert(users)
    .values({ disclaimerVersion: CURRENT_DISCLAIMER_VERSION, createdAt, ...profile })
    .onConflictDoUpdate({ target: users.email, set: profile })
    .returning();
  const user = serializeUser(row);
  const token = await issueToken(database, user.id, createdAt);
  return { user, token, http: createHttpClient(apiUrl, token) };
}
