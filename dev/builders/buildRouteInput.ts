import type { RouteInput } from '@core/routes/route';

/** Builds the request body of a route that runs 6 nm due north. */
export function buildRouteInput(overrides?: Partial<RouteInput>): RouteInput {
  const points = [
    { lat: 37.8, lon: -122.4 },
    { lat: 37.9, lon: -122.4 },
  ];
  return { name: 'Up the bay', source: 'tapped', points, ...overrides };
}
