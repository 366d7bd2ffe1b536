import { MAP_FONTS } from '@ui/map/chartStyle';
import type { OverlayLayer } from '@ui/map/mapProps';
import type { ColorTokens } from '@ui/tokens';

import { PIN_SIZE } from './pinDesign';

/** `maxZoom` is below the map's maximum zoom, so every cluster can be expanded. */
export const PIN_CLUSTERING = { radius: 44, maxZoom: 12, minPointCount: 3 };

const HEIGHT_TEXT_SIZE = 14;
const COUNT_TEXT_SIZE = 15;
/** Clusters are raised like the heads of pins, so the user's position marker covers neither. */
const HEAD_OFFSET_Y = -(PIN_SIZE.tailHeight + PIN_SIZE.headHeight / 2);

export function buildPinLayer(sourceId: string): OverlayLayer {
  return {
    id: `${sourceId}-pins`,
    type: 'symbol',
    filter: ['has', 'reportId'],
    layout: {
      'icon-image': ['get', 'sprite'],
      'icon-anchor': 'bottom',
      'icon-allow-overlap': true,
      // With a sort key, each label is drawn with its own sprite instead of above all sprites.
      'symbol-sort-key': ['get', 'sortKey'],
      'text-field': ['get', 'heightLabel'],
      'text-font': [MAP_FONTS.regular],
      'text-size': HEIGHT_TEXT_SIZE,
      'text-offset': [
        (PIN_SIZE.waveIconWidth / 2 + 2) / HEIGHT_TEXT_SIZE,
        HEAD_OFFSET_Y / HEIGHT_TEXT_SIZE,
      ],
      'text-allow-overlap': true,
    },
    paint: {
      'icon-opacity': ['get', 'opacity'],
      'text-color': ['get', 'heightColor'],
      // The bundled glyphs have no bold weight. A halo in the text colour thickens the strokes.
      'text-halo-color': ['get', 'heightColor'],
      'text-halo-width': 0.25,
    },
  };
}

export function buildUnsentLabelLayer(sourceId: string, { warning }: ColorTokens): OverlayLayer {
  return {
    id: `${sourceId}-unsent-labels`,
    type: 'symbol',
    filter: ['==', ['get', 'isUnsent'], true],
    layout: {
      'text-field': 'Not sent yet',
      'text-font': [MAP_FONTS.regular],
      'text-size': 14,
      'text-anchor': 'top',
      'text-offset': [0, 0.9],
      'text-allow-overlap': true,
    },
    paint: {
      'text-color': warning.main,
      'text-halo-color': warning.container,
      'text-halo-width': 2.5,
    },
  };
}

export function buildClusterLayers(
  sourceId: string,
  fillColor: string,
  textColor: string,
): OverlayLayer[] {
  const filter: OverlayLayer['filter'] = ['has', 'point_count'];
  return [
    {
      id: `${sourceId}-cluster-anchors`,
      type: 'circle',
      filter,
      paint: { 'circle-radius': 3, 'circle-color': fillColor },
    },
    {
      id: `${sourceId}-clusters`,
      type: 'circle',
      filter,
      paint: {
        'circle-radius': ['step', ['get', 'point_count'], 16, 10, 18, 100, 20],
        'circle-translate': [0, HEAD_OFFSET_Y],
        'circle-color': fillColor,
        'circle-stroke-color': fillColor,
        'circle-stroke-opacity': 0.3,
        'circle-stroke-width': 4,
      },
    },
    {
      id: `${sourceId}-cluster-counts`,
      type: 'symbol',
      filter,
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': [MAP_FONTS.regular],
        'text-size': COUNT_TEXT_SIZE,
        'text-offset': [0, HEAD_OFFSET_Y / COUNT_TEXT_SIZE],
        'text-allow-overlap': true,
      },
      paint: { 'text-color': textColor, 'text-halo-color': textColor, 'text-halo-width': 0.25 },
    },
  ];
}
