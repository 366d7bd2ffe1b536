import { hash } from 'node:crypto';

import { formatDuration } from '@core/format/times';
import { MINUTE_MS, SECOND_MS } from '@core/time/time';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/connection';
import { HttpError } from './HttpError';
import { rateLimits } from './tables';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowMs: number;
  /** The user-facing reason, without the retry advice. */
  reason: string;
}

export interface RateLimit {
  /** Counts one attempt for `key`, and throws 429 when that exceeds the limit. */
  countAttempt(key: string): Promise<void>;
  refundAttempt(key: string): Promise<void>;
}

export function createRateLimitError(reason: string, retryAfterMs: number): HttpError {
  const delay = formatDuration(Math.max(1, Math.ceil(retryAfterMs / MINUTE_MS)) * MINUTE_MS);
  return new HttpError(429, 'rate_limited', `${reason}. Try again in ${delay}.`, retryAfterMs);
}

export function createRateLimit(database: Database, options: RateLimitOptions): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: options.name,
    points: options.maxCount,
    duration: options.windowMs / SECOND_MS,
  });

  // Keys are hashed, so that the table holds no e-mail or client address.
  return {
    async countAttempt(key) {
      try {
        await limiter.consume(hash('sha256', key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw createRateLimitError(options.reason, error.msBeforeNext);
      }
    },
    async refundAttempt(key) {
      await limiter.reward(hash('sha256', key));
    },
  };
}
