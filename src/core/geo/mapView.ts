import { toDegrees, toRadians } from './distance';
import { getBounds, wrapLongitude, type Position } from './position';
import { METRES_PER_NM, type Units } from './units';

/** MapLibre draws the equator 512 dp wide at zoom 0. */
export const WORLD_WIDTH_DP = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;

/** A north-up camera without tilt. */
export interface MapView {
  center: Position;
  zoom: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

const MAX_MERCATOR_LAT = 85.051;
const MAX_FITTED_ZOOM = 12.5;
/** The fraction of the viewport's width and height that a fitted path may cover. */
const FITTED_FRACTION = 0.7;

/** Returns the Web Mercator y of `lat`, in the same unit as a longitude. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return toDegrees(Math.asinh(Math.tan(toRadians(clampedLat))));
}

export function unprojectLatitude(y: number): number {
  return toDegrees(Math.atan(Math.sinh(toRadians(y))));
}

/** Returns the view that shows all of a non-empty `path` in a viewport of `size` dp. */
export function fitView(path: readonly Position[], size: ViewportSize): MapView {
  const [west, south, east, north] = getBounds(path);
  const [bottom, top] = [projectLatitude(south), projectLatitude(north)];
  const dpPerDegree =
    FITTED_FRACTION * Math.min(size.width / (east - west), size.height / (top - bottom));
  return {
    center: { lat: unprojectLatitude((bottom + top) / 2), lon: wrapLongitude((west + east) / 2) },
    zoom: Math.max(0, Math.min(MAX_FITTED_ZOOM, Math.log2((dpPerDegree * 360) / WORLD_WIDTH_DP))),
  };
}

/** Returns the longest round distance whose bar fits in `maxWidthDp`. */
export function getScaleBar(
  view: MapView,
  maxWidthDp: number,
  units: Units,
): { label: string; widthDp: number } {
  const metresPerDp =
    (EQUATOR_LENGTH_M * Math.cos(toRadians(view.center.lat))) / (WORLD_WIDTH_DP * 2 ** view.zoom);
  const unitsPerDp = metresPerDp / (units === 'metric' ? 1000 : METRES_PER_NM);
  const maxDistance = maxWidthDp * unitsPerDp;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const multiple = [5, 2].find((candidate) => candidate * magnitude <= maxDistance) ?? 1;
  const distance = Number((multiple * magnitude).toPrecision(1));
  return {
    label: `${distance} ${units === 'metric' ? 'km' : 'nm'}`,
    widthDp: distance / unitsPerDp,
  };
}
