import type {
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { ColorTokens } from '../tokens';

export interface ChartAssetUrls {
  tilesUrl: string;
  glyphsUrl: string;
}

/** The bundled glyphs cover Latin-1 only, and a missing range blocks its whole tile. */
export const MAP_FONTS = { regular: 'NotoSans-Regular', italic: 'NotoSans-Italic' } as const;

/** Hidden layers, bottom first. An overlay is drawn directly below the layer of its level. */
const OVERLAY_LEVELS = ['route-level', 'trail-level', 'report-level', 'position-level'] as const;
export type OverlayLevel = (typeof OVERLAY_LEVELS)[number];

function selectTileLayer(
  sourceLayer: string,
  id = sourceLayer,
): { id: string; source: string; 'source-layer': string } {
  return { id, source: 'chart', 'source-layer': sourceLayer };
}

export function buildChartStyle(
  colors: ColorTokens['chart'],
  { tilesUrl, glyphsUrl }: ChartAssetUrls,
): StyleSpecification {
  const shore: Pick<LineLayerSpecification, 'type' | 'layout' | 'paint'> = {
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors.shore,
      'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.4, 14, 1.3],
    },
  };

  function buildLabelLayer(
    sourceLayer: string,
    color: string,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification {
    return {
      ...selectTileLayer(sourceLayer),
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.italic],
        'text-size': 12,
        'text-max-width': 7,
        'text-padding': 8,
        ...layout,
      },
      paint: { 'text-color': color, 'text-halo-color': colors.halo, 'text-halo-width': 0.8 },
    };
  }

  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { chart: { type: 'vector', url: tilesUrl } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
      {
        ...selectTileLayer('land'),
        type: 'fill',
        paint: { 'fill-color': colors.land, 'fill-antialias': false },
      },
      {
        ...selectTileLayer('river'),
        type: 'line',
        maxzoom: 10,
        paint: { 'line-color': colors.water, 'line-width': 1.4 },
      },
      {
        ...selectTileLayer('approximate_water'),
        type: 'fill',
        paint: { 'fill-color': colors.approximateWater },
      },
      {
        ...selectTileLayer('approximate_water', 'approximate_shore'),
        ...shore,
        minzoom: 8,
        paint: { ...shore.paint, 'line-dasharray': [3, 3], 'line-opacity': 0.6 },
      },
      // Below `approximate_water`, the coastline would show false inlets through barrier beaches.
      { ...selectTileLayer('land', 'coastline'), ...shore },
      {
        ...selectTileLayer('lake'),
        type: 'fill',
        paint: { 'fill-color': colors.water, 'fill-antialias': false },
      },
      { ...selectTileLayer('lake', 'lake_shore'), ...shore },
      { ...buildLabelLayer('station_name', colors.waterLabel, {}), minzoom: 12 },
      buildLabelLayer('town', colors.landLabel, {
        'text-font': [MAP_FONTS.regular],
        'text-size': ['step', ['get', 'rank'], 14, 8, 12],
        'symbol-sort-key': ['get', 'rank'],
      }),
      buildLabelLayer('water_name', colors.waterLabel, { 'text-size': 13 }),
      ...OVERLAY_LEVELS.map(
        (id) => ({ id, type: 'background', layout: { visibility: 'none' } }) as const,
      ),
    ],
  };
}
