// The `pmtiles` package only reads archives. This writes version 3 of the format:
// https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';

import { Compression, TileType, type Entry } from 'pmtiles';
import varint from 'varint';

export interface Tile {
  tileId: number;
  data: Buffer;
}

const HEADER_BYTE_COUNT = 127;
const ENTRIES_PER_LEAF = 4096;
const WORLD_BOUNDS = [-180, -85, 180, 85];

/** Stores each distinct tile once, and gives consecutive equal tiles one entry. */
function packTiles(tiles: Tile[]): { entries: Entry[]; blobs: Buffer[] } {
  const entries: Entry[] = [];
  const blobs: Buffer[] = [];
  const rangesByContent = new Map<string, Pick<Entry, 'offset' | 'length'>>();
  let byteCount = 0;
  for (const { tileId, data } of tiles.toSorted((first, second) => first.tileId - second.tileId)) {
    const content = data.toString('latin1');
    let range = rangesByContent.get(content);
    if (!range) {
      const blob = gzipSync(data, { level: 9 });
      range = { offset: byteCount, length: blob.length };
      rangesByContent.set(content, range);
      blobs.push(blob);
      byteCount += blob.length;
    }
    const run = entries.at(-1);
    if (run?.offset === range.offset && run.tileId + run.runLength === tileId) run.runLength += 1;
    else entries.push({ tileId, runLength: 1, ...range });
  }
  return { entries, blobs };
}

function encodeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }) => offset + 1),
  ];
  return gzipSync(Buffer.from(values.flatMap((value) => [...varint.encode(value)])));
}

function encodeDirectories(entries: Entry[]): { root: Buffer; leaves: Buffer } {
  const rootEntries: Entry[] = [];
  let leaves = Buffer.alloc(0);
  entries.forEach(({ tileId }, index) => {
    if (index % ENTRIES_PER_LEAF !== 0) return;
    const leaf = encodeDirectory(entries.slice(index, index + ENTRIES_PER_LEAF));
    // A run length of 0 marks an entry that points to a leaf directory.
    rootEntries.push({ tileId, runLength: 0, offset: leaves.length, length: leaf.length });
    leaves = Buffer.concat([leaves, leaf]);
  });
  return { root: encodeDirectory(rootEntries), leaves };
}

export function encodeArchive(tiles: Tile[], maxZoom: number, metadata: object): Buffer {
  const { entries, blobs } = packTiles(tiles);
  const { root, leaves } = encodeDirectories(entries);
  const sections = [root, gzipSync(JSON.stringify(metadata)), leaves, Buffer.concat(blobs)];

  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  let cursor = header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTE_COUNT;
  for (const { length } of sections) {
    cursor = header.writeBigUInt64LE(BigInt(sectionOffset), cursor);
    cursor = header.writeBigUInt64LE(BigInt(length), cursor);
    sectionOffset += length;
  }
  for (const count of [tiles.length, entries.length, blobs.length]) {
    cursor = header.writeBigUInt64LE(BigInt(count), cursor);
  }
  const byteFields = {
    isClustered: 1,
    directoryCompression: Compression.Gzip,
    tileCompression: Compression.Gzip,
    tileType: TileType.Mvt,
    minZoom: 0,
    maxZoom,
  };
  for (const value of Object.values(byteFields)) cursor = header.writeUInt8(value, cursor);
  for (const degrees of WORLD_BOUNDS) cursor = header.writeInt32LE(degrees * 1e7, cursor);
  return Buffer.concat([header, ...sections]);
}
