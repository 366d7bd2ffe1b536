import { MIN_ROUTE_POINT_COUNT, TOO_FEW_POINTS_MESSAGE, type RoutePoint } from '../routes/route';
import { createGpxError, parseGpxDocument, type GpxElement } from './gpxDocument';

export interface RouteCandidate {
  kind: 'route' | 'track' | 'waypoints';
  name: string | null;
  points: RoutePoint[];
}

// `Number` alone would also accept an empty string and hexadecimal.
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 24;
const AXES = {
  latitude: { attribute: '@lat', limitDeg: 90 },
  longitude: { attribute: '@lon', limitDeg: 180 },
} as const;

function readName(element: GpxElement): string | null {
  return element.name?.[0]?.['#text']?.trim() || null;
}

function readAngle(element: GpxElement, pointLabel: string, axis: keyof typeof AXES): number {
  const { attribute, limitDeg } = AXES[axis];
  const text = element[attribute];
  if (!text) throw createGpxError(`${pointLabel} has no ${axis}`);
  if (DECIMAL_PATTERN.test(text) && Math.abs(Number(text)) <= limitDeg) return Number(text);
  const quotedText = text.slice(0, MAX_QUOTED_LENGTH);
  throw createGpxError(`${pointLabel} has an invalid ${axis}: “${quotedText}”`);
}

function readPoints(kindLabel: string, elements: GpxElement[] = []): RoutePoint[] {
  return elements.map((element, index) => {
    const pointLabel = `${kindLabel} ${index + 1}`;
    const lat = readAngle(element, pointLabel, 'latitude');
    const lon = readAngle(element, pointLabel, 'longitude');
    const name = readName(element);
    return name === null ? { lat, lon } : { lat, lon, name };
  });
}

function readRoute(route: GpxElement): RouteCandidate {
  return { kind: 'route', name: readName(route), points: readPoints('Route point', route.rtept) };
}

function readTrack(track: GpxElement): RouteCandidate {
  const pointElements = track.trkseg?.flatMap((segment) => segment.trkpt ?? []);
  return { kind: 'track', name: readName(track), points: readPoints('Track point', pointElements) };
}

/**
 * Returns each `<rte>`, then each `<trk>` with its segments joined, then the `<wpt>` list, omitting
 * any with fewer than 2 points. Throws a `RuleError` instead of returning a partial or empty result.
 */
export function parseRouteCandidates(xml: string): RouteCandidate[] {
  const { rte = [], trk = [], wpt } = parseGpxDocument(xml);
  const candidates: RouteCandidate[] = [
    ...rte.map(readRoute),
    ...trk.map(readTrack),
    { kind: 'waypoints', name: null, points: readPoints('Waypoint', wpt) },
  ];
  const usableCandidates = candidates.filter(
    ({ points }) => points.length >= MIN_ROUTE_POINT_COUNT,
  );
  if (usableCandidates.length > 0) return usableCandidates;
  const hasPoints = candidates.some(({ points }) => points.length > 0);
  throw createGpxError(hasPoints ? TOO_FEW_POINTS_MESSAGE : 'No route found in file');
}
