import { EARTH_RADIUS_NM, toRadians } from './distance';
import { projectLatitude } from './mapView';
import { unwrapPath, type Position } from './position';
import { METRES_PER_NM } from './units';

const EQUATOR_METRES_PER_DEGREE = toRadians(EARTH_RADIUS_NM * METRES_PER_NM);

/** A path point in Web Mercator degrees, where a leg is straight, as the chart draws it. */
interface Vertex {
  index: number;
  x: number;
  y: number;
  metresPerDegree: number;
}

/** A leg of the simplified path, with the omitted vertex that lies farthest from it. */
interface Segment {
  start: Vertex;
  end: Vertex;
  farthest: Vertex;
  deviationM: number;
}

/** Measures to the segment and not to its infinite line, so a path that doubles back is kept. */
function getDeviationM(vertex: Vertex, start: Vertex, end: Vertex): number {
  const legX = end.x - start.x;
  const legY = end.y - start.y;
  const offsetX = vertex.x - start.x;
  const offsetY = vertex.y - start.y;
  const squaredLength = legX * legX + legY * legY;
  const projection = squaredLength === 0 ? 0 : (offsetX * legX + offsetY * legY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(offsetX - fraction * legX, offsetY - fraction * legY) * vertex.metresPerDegree;
}

function measureSegment(vertices: Vertex[], start: Vertex, end: Vertex): Segment {
  const segment = { start, end, farthest: start, deviationM: 0 };
  for (const vertex of vertices.slice(start.index + 1, end.index)) {
    const deviationM = getDeviationM(vertex, start, end);
    if (deviationM > segment.deviationM) {
      segment.farthest = vertex;
      segment.deviationM = deviationM;
    }
  }
  return segment;
}

/**
 * Simplifies `path` with the Douglas–Peucker algorithm. It splits the segment with the largest
 * deviation first, so stopping at `maxPointCount` (at least 2) omits the smallest details.
 */
export function simplifyPath(
  path: readonly Position[],
  toleranceM: number,
  maxPointCount: number,
): Position[] {
  const vertices = unwrapPath(path).map(([lon, lat], index) => ({
    index,
    x: lon,
    y: projectLatitude(lat),
    metresPerDegree: EQUATOR_METRES_PER_DEGREE * Math.cos(toRadians(lat)),
  }));
  const first = vertices[0];
  const last = vertices.at(-1);
  if (!first || !last) return [];

  const keptIndexes = new Set([first.index, last.index]);
  const segments = [measureSegment(vertices, first, last)];
  while (keptIndexes.size < maxPointCount) {
    const segmentToSplit = segments.reduce((max, next) =>
      next.deviationM > max.deviationM ? next : max,
    );
    if (segmentToSplit.deviationM <= toleranceM) break;
    keptIndexes.add(segmentToSplit.farthest.index);
    segments.splice(
      segments.indexOf(segmentToSplit),
      1,
      measureSegment(vertices, segmentToSplit.start, segmentToSplit.farthest),
      measureSegment(vertices, segmentToSplit.farthest, segmentToSplit.end),
    );
  }
  return path.filter((_, index) => keptIndexes.has(index));
}
