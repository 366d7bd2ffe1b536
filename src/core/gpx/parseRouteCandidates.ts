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

function readAngle(element: GpxElement, index: number, axis: keyof typeof AXES): number {
  const { attribute, limitDeg } = AXES[axis];
  const text = element[attribute];
  if (!text) throw createGpxError(`Point ${index + 1} in this file has no ${axis}`);
  if (DECIMAL_PATTERN.test(text) && Math.abs(Number(text)) <= limitDeg) return Number(text);
  const quotedText = text.slice(0, MAX_QUOTED_LENGTH);
  throw createGpxError(`Point ${index + 1} in this file has an invalid ${axis}: “${quotedText}”`);
}

function readPoints(elements: GpxElement[] = []): RoutePoint[] {
  return elements.map((element, index) => {
    const lat = readAngle(element, index, 'latitude');
    const lon = readAngle(element, index, 'longitude');
    const name = readName(element);
    return name === null ? { lat, lon } : { lat, lon, name };
  });
}

function readRoute(route: GpxElement): RouteCandidate {
  return { kind: 'route', name: readName(route), points: readPoints(route.rtept) };
}

function readTrack(track: GpxElement): RouteCandidate {
  const pointElements = track.trkseg?.flatMap((segment) => segment.trkpt ?? []);
  return { kind: 'track', name: readName(track), points: readPoints(pointElements) };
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
    { kind: 'waypoints', name: null, points: readPoints(wpt) },
  ];
  const usableCandidates = candidates.filter(
    ({ points }) => points.length >= MIN_ROUTE_POINT_COUNT,
  );
  if (usableCandidates.length > 0) return usableCandidates;
  const hasPoints = candidates.some(({ points }) => points.length > 0);
  throw createGpxError(hasPoints ? TOO_FEW_POINTS_MESSAGE : 'No route found in file');
}
