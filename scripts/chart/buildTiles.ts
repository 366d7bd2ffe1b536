// Cuts the layers in dist/layers into vector tiles, and writes dist/chart.pmtiles.
import { writeFileSync } from 'node:fs';

import GeoJSONVT, { type LegacyFeature, type LegacyTile } from 'geojson-vt';
import { zxyToTileId } from 'pmtiles';
import { fromGeojsonVt } from 'vt-pbf';

import { encodeArchive, type Tile } from './encodeArchive';
import { LAYER_NAMES, readLayer, type LayerName } from './layerFiles';

type Ring = [x: number, y: number][];

interface Layer {
  name: LayerName;
  index: GeoJSONVT;
}

const MAX_ZOOM = 10;
/** Twice the usual extent, so that zoom 10 resolves about 5 m and can be magnified. */
const EXTENT = 8192;
const BUFFER = 64;
const FAR_EDGE = EXTENT + BUFFER;
const TILE_OUTLINE: Ring = [
  [-BUFFER, -BUFFER],
  [FAR_EDGE, -BUFFER],
  [FAR_EDGE, FAR_EDGE],
  [-BUFFER, FAR_EDGE],
  [-BUFFER, -BUFFER],
];
const LATIN1_SUBSTITUTES: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʻ: "'",
  '–': '-',
  ı: 'i',
  Ł: 'L',
  ł: 'l',
};

/** The app bundles glyphs 0 to 255 only, and one missing glyph range blocks a whole tile. */
function convertToLatin1(text: string): string {
  const unsupported = /[^\0-\xff]/gu;
  return text.replace(
    unsupported,
    (character) =>
      LATIN1_SUBSTITUTES[character] ?? character.normalize('NFKD').replace(unsupported, ''),
  );
}

function loadLayer(name: LayerName): Layer {
  const collection = readLayer(name);
  for (const { properties } of collection.features) {
    if (properties.name) properties.name = convertToLatin1(properties.name);
  }
  const options = {
    maxZoom: MAX_ZOOM,
    indexMaxZoom: 0,
    extent: EXTENT,
    buffer: BUFFER,
    tolerance: 6,
  };
  return { name, index: new GeoJSONVT(collection, options) };
}

function getRingArea(ring: Ring): number {
  let area = 0;
  ring.forEach(([x, y], index) => {
    const [previousX, previousY] = ring.at(index - 1) ?? [x, y];
    area += ((previousX - x) * (previousY + y)) / 2;
  });
  return area;
}

/** Gives every tile inside a continent the same bytes, so the archive stores that tile once. */
function normalizeFeature(feature: LegacyFeature): LegacyFeature {
  const { minZoom: _, ...tags } = feature.tags ?? {};
  const isPolygon = feature.type === 3;
  if (!isPolygon) return { ...feature, tags };
  const geometry = feature.geometry
    .filter((ring) => getRingArea(ring) !== 0)
    .map((ring) => (getRingArea(ring) === getRingArea(TILE_OUTLINE) ? TILE_OUTLINE : ring));
  return { ...feature, tags, geometry };
}

/** Yields the tile at `zoom`, `x`, `y` and its descendants, omitting empty ones. */
function* generateTiles(layers: Layer[], zoom: number, x: number, y: number): Generator<Tile> {
  const presentLayers = layers.filter(({ index }) => index.getTileRaw(zoom, x, y));
  const tilesByLayer: Record<string, LegacyTile> = {};
  for (const { name, index } of presentLayers) {
    const features = (index.getTile(zoom, x, y)?.features ?? [])
      .filter(({ tags }) => zoom === MAX_ZOOM || zoom >= Number(tags?.minZoom))
      .map(normalizeFeature)
      .filter(({ geometry }) => geometry.length > 0);
    if (features.length > 0) tilesByLayer[name] = { features };
  }
  if (Object.keys(tilesByLayer).length > 0) {
    const data = Buffer.from(fromGeojsonVt(tilesByLayer, { version: 2, extent: EXTENT }));
    yield { tileId: zxyToTileId(zoom, x, y), data };
  }
  if (zoom === MAX_ZOOM || presentLayers.length === 0) return;
  for (const childX of [2 * x, 2 * x + 1]) {
    for (const childY of [2 * y, 2 * y + 1])
      yield* generateTiles(presentLayers, zoom + 1, childX, childY);
  }
}

const tiles = [...generateTiles(LAYER_NAMES.map(loadLayer), 0, 0, 0)];
const archive = encodeArchive(tiles, MAX_ZOOM, {
  name: 'chart',
  attribution: '© OpenStreetMap contributors, GSHHG, GeoNames, Natural Earth, NOAA',
  vector_layers: LAYER_NAMES.map((id) => ({ id, fields: {} })),
});
writeFileSync('dist/chart.pmtiles', archive);
console.log(`dist/chart.pmtiles: ${tiles.length} tiles, ${archive.length} bytes`);
