import { readFileSync, writeFileSync } from 'node:fs';

import type { Feature, FeatureCollection, Geometry } from 'geojson';

export const LAYER_NAMES = [
  'approximate_water',
  'lake',
  'land',
  'river',
  'station_name',
  'town',
  'water_name',
] as const;

export type LayerName = (typeof LAYER_NAMES)[number];

interface LayerProperties {
  /** The first zoom that has the feature. The last zoom has every feature. */
  minZoom: number;
  name?: string;
  rank?: number;
}

export type LayerFeature = Feature<Geometry, LayerProperties>;

export function readLayer(name: LayerName): FeatureCollection<Geometry, LayerProperties> {
  return JSON.parse(readFileSync(`dist/layers/${name}.json`, 'utf8'));
}

export function writeLayer(name: LayerName, features: LayerFeature[]): void {
  writeFileSync(
    `dist/layers/${name}.json`,
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
  console.log(`${name}: ${features.length} features`);
}
