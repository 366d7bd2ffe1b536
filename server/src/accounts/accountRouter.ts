import { userUpdateSchema } from '@core/accounts/user';
import { parseInput } from '@core/validation/parseInput';
import { eq } from 'drizzle-orm';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { publishSkipperChange } from '../plans/planChanges';
import { deleteAccount } from './deleteAccount';
import { authTokens, users } from './tables';
import { serializeUser } from './users';

export function createAccountRouter(context: ServerContext): Router {
  const { database, eventBus } = context;
  const router = Router();

  router.get('/me', async ({ userId }, response) => {
    const [row] = await database.select().from(users).where(eq(users.id, userId));
    response.json(serializeUser(row));
  });

  router.patch('/me', async ({ userId, body }, response) => {
    const update = parseInput(userUpdateSchema, body);
    // `id` keeps the statement valid when `update` is empty.
    const [row] = await database
      .update(users)
      .set({ ...update, id: userId })
      .where(eq(users.id, userId))
      .returning();
    if ('displayName' in update || 'phone' in update) await publishSkipperChange(context, userId);
    response.json(serializeUser(row));
  });

  router.delete('/me', async ({ userId }, response) => {
    await deleteAccount(context, userId);
    response.sendStatus(204);
  });

  router.delete('/auth/token', async ({ userId, tokenId }, response) => {
    await runTransaction(database, async (transaction) => {
      await transaction.delete(authTokens).where(eq(authTokens.id, tokenId));
      await eventBus.publishOnCommit(transaction, { type: 'signed_out', id: userId, tokenId });
    });
    response.sendStatus(204);
  });

  return router;
}
