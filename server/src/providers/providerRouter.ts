import { positionFields } from '@core/validation/fields';
import { parseInput } from '@core/validation/parseInput';
import { Router } from 'express';
import { object } from 'yup';

import { createAlertService } from '../alerts/alertService';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { createTideService } from '../tides/tideService';
import { ignoreProviderError } from './ProviderError';

const positionSchema = object(positionFields);

/** Serves the data that comes from outside providers. */
export function createProviderRouter(context: ServerContext): Router {
  const tideService = createTideService(context);
  const alertService = createAlertService(context);
  const router = Router();

  router.get('/tides/nearest', async ({ query }, response) => {
    const position = parseInput(positionSchema, query);
    const tides = await tideService.getNearestTides(position).catch(ignoreProviderError);
    if (!tides) throw new HttpError(503, 'tides_unavailable', 'Tide data unavailable');
    response.json(tides);
  });

  router.get('/alerts', async ({ query }, response) => {
    const position = parseInput(positionSchema, query);
    const alerts = await alertService.getAlerts(position).catch(ignoreProviderError);
    if (!alerts) throw new HttpError(503, 'alerts_unavailable', 'Weather alerts unavailable');
    response.json(alerts);
  });

  return router;
}
