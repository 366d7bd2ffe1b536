import { hash, randomBytes } from 'node:crypto';

import type { IsoTime } from '@core/time/time';
import { eq, sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';

import type { Database, Queryable } from '../database/connection';
import { createUnauthenticatedError } from '../http/HttpError';
import { authTokens } from './tables';

export interface Identity {
  userId: string;
  tokenId: string;
}

declare module 'express-serve-static-core' {
  /** `requireToken` sets these for every handler that follows it. */
  interface Request {
    userId: string;
    tokenId: string;
  }
}

export async function issueToken(
  database: Queryable,
  userId: string,
  createdAt: IsoTime,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(authTokens).values({ tokenHash: hash('sha256', token), userId, createdAt });
  return token;
}

export function prepareIdentityQuery(
  database: Database,
): (token: string) => Promise<Identity | undefined> {
  const query = database
    .select({ userId: authTokens.userId, tokenId: authTokens.id })
    .from(authTokens)
    .where(eq(authTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_identity');
  return async (token) => (await query.execute({ tokenHash: hash('sha256', token) }))[0];
}

export async function findValidTokenIds(
  database: Database,
  tokenIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .select({ id: authTokens.id })
    .from(authTokens)
    .where(sql`${authTokens.id} = any(${sql.param(tokenIds)})`);
  return new Set(rows.map(({ id }) => id));
}

export function requireToken(database: Database): RequestHandler {
  const findIdentity = prepareIdentityQuery(database);
  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const identity = token && (await findIdentity(token));
    if (!identity) throw createUnauthenticatedError();
    request.userId = identity.userId;
    request.tokenId = identity.tokenId;
    next();
  };
}
