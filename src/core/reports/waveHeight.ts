import { formatLength } from '../format/quantities';
import { METRES_PER_FOOT, type Units } from '../geo/units';
import { MAX_WAVE_FT, WAVE_STEP_FT } from './reportSchema';

/** The Douglas sea scale. Each limit is inclusive. */
const SEA_STATES = [
  { maxHeightM: 0.1, name: 'Calm' },
  { maxHeightM: 0.5, name: 'Smooth' },
  { maxHeightM: 1.25, name: 'Slight' },
  { maxHeightM: 2.5, name: 'Moderate' },
  { maxHeightM: 4, name: 'Rough' },
  { maxHeightM: 6, name: 'Very rough' },
  { maxHeightM: 9, name: 'High' },
];

/** Returns the nearest height that a report can store. */
export function convertMetresToWaveFt(heightM: number): number {
  return Math.round(heightM / METRES_PER_FOOT / WAVE_STEP_FT) * WAVE_STEP_FT;
}

export const WAVE_PRESETS_FT: Record<Units, number[]> = {
  imperial: [0, 1, 2, 3, 4, 5, 6, 8, 10, 15],
  metric: [0, 0.3, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5].map(convertMetresToWaveFt),
};

export function stepWaveHeight(waveFt: number, direction: 1 | -1): number {
  return Math.max(0, Math.min(MAX_WAVE_FT, waveFt + direction * WAVE_STEP_FT));
}

/** In metres, prefers the half metre that is stored as `waveFt`: 1 m must not read back as 1.1 m. */
export function formatWaveHeight(waveFt: number, units: Units): string {
  const roundedHeightM = Math.round(waveFt * METRES_PER_FOOT * 2) / 2;
  return units === 'metric' && convertMetresToWaveFt(roundedHeightM) === waveFt
    ? `${roundedHeightM} m`
    : formatLength(waveFt, units);
}

export function getSeaStateName(waveFt: number): string {
  const heightM = waveFt * METRES_PER_FOOT;
  return SEA_STATES.find(({ maxHeightM }) => heightM <= maxHeightM)?.name ?? 'Very high';
}
