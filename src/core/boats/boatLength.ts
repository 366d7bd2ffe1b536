import { METRES_PER_FOOT, type Units } from '../geo/units';

const LENGTH_PATTERN = /^(\d+(?:[.,]\d{0,2})?) *(m|ft|['’])?$/i;

/** Reads a typed length such as `9,5` or `32 ft`, in `units` unless it names one. NaN if invalid. */
export function parseLengthFt(text: string, units: Units): number {
  const [, digits, unit] = text.trim().match(LENGTH_PATTERN) ?? [];
  const length = Number(digits?.replace(',', '.'));
  const isMetres = unit ? unit.toLowerCase() === 'm' : units === 'metric';
  return isMetres ? Math.round((length / METRES_PER_FOOT) * 100) / 100 : length;
}
