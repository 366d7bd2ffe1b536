import type { Route, RouteInput, RouteSummary } from '@core/routes/route';
import { isNotFoundError } from '@data/api/ApiError';
import { createCollection } from '@data/cache/collection';
import { createResource, type Resource } from '@data/cache/resource';
import { createSavedRecords, type SavedRecords } from '@data/cache/savedRecords';
import { logFailure } from '@data/tasks';

import type { UserContext } from '../contexts';

const PATH = '/routes';

/** Each route's points are stored apart from the list, which could not hold several long routes. */
export interface RouteCache {
  savedRoutes: SavedRecords<RouteSummary, RouteInput>;
  /** Returns one route with its points. A fetch of a deleted route succeeds with null. */
  getRoute(id: string): Resource<Route | null>;
}

function getStorageKey(id: string): string {
  return `routes/${id}`;
}

export function createRouteCache({ api, cache, clock, ownPlans }: UserContext): RouteCache {
  const list = createCollection<RouteSummary>({
    api,
    storage: cache,
    clock,
    key: 'routes',
    path: PATH,
  });
  const routesById = new Map<string, Resource<Route | null>>();

  async function fetchRoute(id: string): Promise<Route | null> {
    try {
      return await api.sendRequest<Route>({
        path: `${PATH}/${encodeURIComponent(id)}`,
        isValidResult: (result) => Array.isArray(result.points),
      });
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      await list.removeItem(id).catch(logFailure);
      return null;
    }
  }

  function getRoute(id: string): Resource<Route | null> {
    const route =
      routesById.get(id) ??
      createResource({
        storage: cache,
        key: getStorageKey(id),
        clock,
        fetchData: () => fetchRoute(id),
      });
    routesById.set(id, route);
    return route;
  }

  async function upsertItem({ points, ...summary }: RouteSummary & Partial<Route>): Promise<void> {
    const route = getRoute(summary.id);
    if (points) route.setData(() => ({ ...summary, points }));
    await list.upsertItem(summary);
    await route.storeData();
  }

  async function removeItem(id: string): Promise<void> {
    routesById.delete(id);
    // The server removes a deleted route from the draft plans that used it.
    void ownPlans.refreshData();
    await list.removeItem(id);
    await cache.removeValue(getStorageKey(id));
  }

  /** A link can open a route before the list has loaded. Saving it must still be an update. */
  function findItem(id: string): RouteSummary | undefined {
    return routesById.get(id)?.getState().data ?? list.findItem(id);
  }

  return {
    savedRoutes: createSavedRecords(api, PATH, { ...list, findItem, upsertItem, removeItem }),
    getRoute,
  };
}
