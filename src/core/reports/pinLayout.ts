import type { MapView } from '../geo/mapView';
import type { Position } from '../geo/position';
import { createProjection, getScreenDistance } from '../geo/viewport';
import type { PublicReport } from './report';

const MIN_PIN_OPACITY = 0.6;
const OVERLAP_DISTANCE_DP = 24;
/** On the smallest phone, no control covers a pin within this distance of the map centre. */
const CLEAR_RADIUS_DP = 70;
const MIN_REVEALING_ZOOM = 9;

/** Falls from 1 at creation to `MIN_PIN_OPACITY` at expiry, so a confirm restores some opacity. */
export function getPinOpacity(
  { createdAt, expiresAt }: Pick<PublicReport, 'createdAt' | 'expiresAt'>,
  now: number,
): number {
  const lifetimeMs = Date.parse(expiresAt) - Date.parse(createdAt);
  const elapsedFraction = Math.max(0, Math.min(1, (now - Date.parse(createdAt)) / lifetimeMs));
  return Math.round((1 - elapsedFraction * (1 - MIN_PIN_OPACITY)) * 100) / 100;
}

function getScreenDistanceDp(from: Position, to: Position, zoom: number): number {
  const { toScreenPoint } = createProjection({ center: from, zoom, width: 0, height: 0 });
  return getScreenDistance(toScreenPoint(from), toScreenPoint(to));
}

/** Returns the reports in `pressedIds`, and those that their pins cover at `zoom`. */
export function listOverlappingReports<Item extends PublicReport>(
  reports: Item[],
  pressedIds: string[],
  zoom: number,
): Item[] {
  const pressedReports = reports.filter(({ id }) => pressedIds.includes(id));
  return reports.filter((report) =>
    pressedReports.some(
      (pressed) => getScreenDistanceDp(pressed, report, zoom) <= OVERLAP_DISTANCE_DP,
    ),
  );
}

/** Returns the view that shows the pin of a submitted report, or null to leave the camera alone. */
export function getRevealingView(
  report: Pick<PublicReport, 'mode' | 'lat' | 'lon'>,
  fix: Position | null,
  view: MapView | null,
): MapView | null {
  const isCentered = (position: Position): boolean =>
    view !== null && getScreenDistanceDp(view.center, position, view.zoom) <= CLEAR_RADIUS_DP;
  const zoom = Math.max(view?.zoom ?? 0, MIN_REVEALING_ZOOM);
  // A camera that follows the boat must keep following it, although the boat has left the pin.
  const isFollowingBoat = report.mode === 'at_position' && (!view || isCentered(fix ?? report));
  if (isFollowingBoat || (isCentered(report) && zoom === view?.zoom)) return null;
  return { center: { lat: report.lat, lon: report.lon }, zoom };
}
