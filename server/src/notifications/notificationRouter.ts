import { and, eq, gt } from 'drizzle-orm';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { parseAfterId } from '../http/requestInput';
import { followers } from '../plans/tables';
import { notificationColumns, notifications } from './tables';

export function createNotificationRouter({ database }: ServerContext): Router {
  return Router().get('/', async ({ query, userId }, response) => {
    // The join omits the notifications of plans that the user no longer follows.
    const items = await database
      .select(notificationColumns)
      .from(notifications)
      .innerJoin(
        followers,
        and(eq(followers.planId, notifications.planId), eq(followers.userId, userId)),
      )
      .where(and(eq(notifications.userId, userId), gt(notifications.id, parseAfterId(query))))
      .orderBy(notifications.id);
    response.json({ items });
  });
}
