import { formatBearing } from '../format/positions';
import { formatCount, formatDistance } from '../format/quantities';
import { getBearingDeg, getDistanceNm } from '../geo/distance';
import type { Units } from '../geo/units';
import type { RoutePoint, RouteSummary } from './route';

export interface RouteLeg {
  /** The number of the waypoint `from`, starting at 1. */
  number: number;
  from: RoutePoint;
  to: RoutePoint;
}

export interface LegDescription {
  title: string;
  /** Null when neither waypoint has a name. */
  waypointNames: string | null;
  /** Null for a leg of zero length, which has no direction. */
  bearing: string | null;
  distance: string;
}

export function formatRouteDistance(distanceNm: number, units: Units): string {
  return formatDistance(distanceNm, units, 2);
}

export function describeRoute(
  { distanceNm, pointCount }: Pick<RouteSummary, 'distanceNm' | 'pointCount'>,
  units: Units,
): string {
  // A no-break space keeps the count with its noun when the line wraps.
  const count = formatCount(pointCount, 'waypoint').replace(' ', '\u00a0');
  return `${formatRouteDistance(distanceNm, units)} · ${count}`;
}

export function listLegs(points: readonly RoutePoint[]): RouteLeg[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    return to ? [{ number: index + 1, from, to }] : [];
  });
}

export function describeLeg({ number, from, to }: RouteLeg, units: Units): LegDescription {
  const distanceNm = getDistanceNm(from, to);
  const fromName = from.name ?? `Waypoint ${number}`;
  const toName = to.name ?? `waypoint ${number + 1}`;
  return {
    title: `${number} to ${number + 1}`,
    waypointNames: from.name || to.name ? `${fromName} to ${toName}` : null,
    bearing: distanceNm > 0 ? formatBearing(getBearingDeg(from, to)) : null,
    distance: formatRouteDistance(distanceNm, units),
  };
}
