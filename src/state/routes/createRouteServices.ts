import type { RouteInput, RouteSummary } from '@core/routes/route';
import { createCollection } from '@data/cache/collection';
import { createSavedRecords, type SavedRecords } from '@data/cache/savedRecords';

import type { UserContext } from '../contexts';

export interface RouteServices {
  savedRoutes: SavedRecords<RouteSummary, RouteInput>;
}

export function createRouteServices({ api, cache, clock }: UserContext): RouteServices {
  const path = '/routes';
  const collection = createCollection<RouteSummary>({
    api,
    storage: cache,
    clock,
    key: 'routes',
    path,
  });
  return { savedRoutes: createSavedRecords(api, path, collection) };
}
