import { METRES_PER_FOOT, METRES_PER_NM, type Units } from '../geo/units';

/** A rounded number and its unit symbol, separate so that a screen can style each. */
export interface Quantity {
  value: string;
  unit: string;
}

const KM_PER_NM = METRES_PER_NM / 1000;

export function convertDistance(distanceNm: number, units: Units, fractionDigits = 1): Quantity {
  return units === 'metric'
    ? { value: (distanceNm * KM_PER_NM).toFixed(fractionDigits), unit: 'km' }
    : { value: distanceNm.toFixed(fractionDigits), unit: 'nm' };
}

export function convertSpeed(speedKn: number, units: Units): Quantity {
  return units === 'metric'
    ? { value: (speedKn * KM_PER_NM).toFixed(1), unit: 'km/h' }
    : { value: speedKn.toFixed(1), unit: 'kn' };
}

/** Rounds to one decimal place and omits a trailing zero. */
export function convertLength(lengthFt: number, units: Units): Quantity {
  const length = units === 'metric' ? lengthFt * METRES_PER_FOOT : lengthFt;
  return { value: String(Math.round(length * 10) / 10), unit: units === 'metric' ? 'm' : 'ft' };
}

function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

export function formatDistance(distanceNm: number, units: Units, fractionDigits = 1): string {
  return formatQuantity(convertDistance(distanceNm, units, fractionDigits));
}

export function formatSpeed(speedKn: number, units: Units): string {
  return formatQuantity(convertSpeed(speedKn, units));
}

export function formatLength(lengthFt: number, units: Units): string {
  return formatQuantity(convertLength(lengthFt, units));
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
