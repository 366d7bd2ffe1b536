import type { User } from '@core/accounts/user';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { createUnauthenticatedError } from '../http/HttpError';
import { users } from './tables';

/** Throws 401 when `row` is undefined: another request has deleted the account. */
export function serializeUser(row: typeof users.$inferSelect | undefined): User {
  if (!row) throw createUnauthenticatedError();
  const { id, email, displayName, phone, disclaimerVersion, units, radiusNm } = row;
  return { id, email, displayName, phone, disclaimerVersion, units, radiusNm };
}

/** Serializes the transactions of one user. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (rows.length === 0) throw createUnauthenticatedError();
}
