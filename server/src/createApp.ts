import { sql } from 'drizzle-orm';
import express, { json, type Express } from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './accounts/accountRouter';
import { createSignInRouter } from './accounts/signInRouter';
import { requireToken } from './accounts/tokens';
import { createBoatRouter } from './boats/boatRouter';
import type { ServerContext } from './context';
import { createCrewRouter } from './crew/crewRouter';
import { createFixRouter } from './fixes/fixRouter';
import { createErrorHandler } from './http/errorHandler';
import { createNotFoundError } from './http/HttpError';
import { createNotificationRouter } from './notifications/notificationRouter';
import { createFollowRouter } from './plans/followRouter';
import { createPlanRouter } from './plans/planRouter';
import { createProviderRouter } from './providers/providerRouter';
import { createReportRouter } from './reports/reportRouter';
import { createRouteRouter } from './routes/routeRouter';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.trustProxyHops);
  app.set('etag', false);
  app.use(helmet(), ...(context.middleware ?? []));
  app.use((_request, response, next) => {
    // Phones take their clock offset from `Date`, so a cached response would shift their clock.
    response.setHeader('Date', new Date(context.clock.getTime()).toUTCString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  const parseJson = json({ limit: '1mb' });
  app.get('/health', async (_request, response) => {
    await context.database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
  app.use('/auth', parseJson, createSignInRouter(context));

  app.use(requireToken(context.database), parseJson);
  app.use(
    '/plans',
    createFixRouter(context),
    createFollowRouter(context),
    createPlanRouter(context),
  );
  app.use('/reports', createReportRouter(context));
  app.use('/boats', createBoatRouter(context));
  app.use('/crew', createCrewRouter(context));
  app.use('/routes', createRouteRouter(context));
  app.use('/notifications', createNotificationRouter(context));
  app.use(createProviderRouter(context));
  app.use(createAccountRouter(context));

  app.use(() => {
    throw createNotFoundError('Path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
