import { createHmac, randomInt } from 'node:crypto';

import { MINUTE_MS, toIsoTime } from '@core/time/time';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { signInCodes } from './tables';

export const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(authSecret: string, email: string, code: string): string {
  return createHmac('sha256', authSecret).update(`${email}:${code}`).digest('hex');
}

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Stores the hash of `code`, which replaces any earlier code for `email`. */
export async function storeCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const values = {
    codeHash: hashCode(context.authSecret, email, code),
    attemptCount: 0,
    expiresAt: toIsoTime(context.clock.getTime() + CODE_LIFETIME_MIN * MINUTE_MS),
  };
  await context.database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/** Returns whether `code` is valid for `email`, and deletes it if so. */
export async function redeemCode(
  { database, clock, authSecret }: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, toIsoTime(clock.getTime())),
      ),
    );
  if (attempt.rowCount === 0) return false;

  const codeHash = hashCode(authSecret, email, code);
  const deletion = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
  return deletion.rowCount === 1;
}

export async function deleteExpiredCodes({ database, clock }: ServerContext): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, toIsoTime(clock.getTime())));
}
