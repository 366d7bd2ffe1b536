import { MAX_ROUTE_NAME_LENGTH, type RouteInput } from '../routes/route';
import type { RouteCandidate } from './parseRouteCandidates';

/** At 3 bytes per character, this leaves room for 5,000 positions in the API's 1 MB body. */
const MAX_TOTAL_POINT_NAME_LENGTH = 200_000;

export type ImportedRoute = RouteInput & Pick<RouteCandidate, 'kind'>;

/** Names `candidate` after its file if it has no name, and truncates names to the API's limits. */
export function buildImportedRoute(
  { kind, name, points }: RouteCandidate,
  fileName: string,
): ImportedRoute {
  const maxPointNameLength = Math.min(
    MAX_ROUTE_NAME_LENGTH,
    Math.floor(MAX_TOTAL_POINT_NAME_LENGTH / points.length),
  );
  return {
    kind,
    source: 'gpx',
    name: (name ?? fileName.replace(/(\.gpx|\.xml)+$/i, '')).slice(0, MAX_ROUTE_NAME_LENGTH),
    points: points.map((point) =>
      point.name ? { ...point, name: point.name.slice(0, maxPointNameLength) } : point,
    ),
  };
}
