import { toCoordinate } from '@core/geo/position';
import type { Units } from '@core/geo/units';
import type { DisplayedReport } from '@core/reports/displayedReports';
import { getPinOpacity } from '@core/reports/pinLayout';
import { formatWaveHeight } from '@core/reports/waveHeight';
import { REPORT_COLORS } from '@ui/reportTokens';
import type { FeatureCollection, Point } from 'geojson';

import { getReportSymbol, getSpriteName, type SpriteVariant } from './pinDesign';

type PinField = 'id' | 'lat' | 'lon' | 'type' | 'mode' | 'waveFt' | 'weather' | 'isUnsent';

export interface Pin extends Pick<DisplayedReport, PinField> {
  opacity: number;
}

export interface PinStyle extends Pick<SpriteVariant, 'themeName' | 'isStale'> {
  units: Units;
}

interface PinProperties {
  reportId: string;
  sprite: string;
  opacity: number;
  heightLabel: string;
  heightColor: string;
  isUnsent: boolean;
  /** A pin with a higher key is drawn on top. */
  sortKey: number;
}

export function fadeByAge(reports: DisplayedReport[], now: number): Pin[] {
  return reports.map((report) => ({ ...report, opacity: getPinOpacity(report, now) }));
}

/** The pin of a draft can precede the choice of its height. */
function getHeightLabel({ type, waveFt }: Pin, units: Units): string {
  if (type !== 'wave') return '';
  return waveFt === null ? 'Wave' : formatWaveHeight(waveFt, units);
}

function buildProperties(
  pin: Pin,
  sortKey: number,
  { themeName, isStale, units }: PinStyle,
): PinProperties {
  const { type, mode, isUnsent, opacity } = pin;
  const colors = REPORT_COLORS[themeName];
  const isGrey = isStale || isUnsent;
  return {
    reportId: pin.id,
    sprite: getSpriteName({ themeName, symbol: getReportSymbol(pin), mode, isStale: isGrey }),
    opacity,
    heightLabel: getHeightLabel(pin, units),
    heightColor: mode === 'pinned' ? colors[isGrey ? 'stale' : type] : colors.onSolid,
    isUnsent,
    sortKey,
  };
}

export function buildPinFeatures(
  pins: Pin[],
  style: PinStyle,
): FeatureCollection<Point, PinProperties> {
  const pinsByOpacity = [...pins].sort((first, second) => first.opacity - second.opacity);
  return {
    type: 'FeatureCollection',
    features: pinsByOpacity.map((pin, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toCoordinate(pin) },
      properties: buildProperties(pin, index, style),
    })),
  };
}
