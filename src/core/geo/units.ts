export const METRES_PER_NM = 1852;
export const METRES_PER_FOOT = 0.3048;
export const KNOTS_PER_METRE_PER_SECOND = 3600 / METRES_PER_NM;

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];
