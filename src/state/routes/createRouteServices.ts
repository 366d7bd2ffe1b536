import type { UserContext } from '../contexts';
import { createGpxImportStore, type GpxImportStore } from './gpxImportStore';
import { createRouteCache, type RouteCache } from './routeCache';

export interface RouteServices extends RouteCache {
  gpxImport: GpxImportStore;
}

export function createRouteServices(context: UserContext): RouteServices {
  return { ...createRouteCache(context), gpxImport: createGpxImportStore(context.adapters.device) };
}
