import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

import { hashSha256 } from '../src/lib/hash.js';
import type { GeoBounds } from '../src/schemas/streetMap.js';
import { listTilesInBounds } from '../src/streetMap/tiles.js';

export interface TestFeature {
  layer: string;
  type: 'point' | 'line' | 'area';
  properties: Record<string, string>;
  /** From 0 to 4096. */
  points: [x: number, y: number][];
}

interface ArchiveOptions {
  /** The content of every tile. */
  features?: TestFeature[];
  bounds?: GeoBounds;
  tileType?: TileType;
  layerNames?: string[];
}

export const TEST_TILE = { zoom: 15, column: 17_408, row: 11_944 };
/** Lies within `TEST_TILE`, and touches each of its four children. */
export const TEST_BOUNDS = { west: 11.251, south: 43.764, east: 11.26, north: 43.77 };

const ARCHIVE_DIRECTORY = path.join(import.meta.dirname, '../.cache/streetArchives');
const GEOMETRY_TYPE_IDS = { point: 1, line: 2, area: 3 };
const MOVE_TO = 1;
const LINE_TO = 2;
const CLOSE_PATH = 7;
const HEADER_LENGTH = 127;

function encodeGeometry({ type, points }: TestFeature): number[] {
  const encodeCommand = (command: number) => command | (1 << 3);
  const commands = points.flatMap(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    const steps = [x - previousX, y - previousY].map(step => (step << 1) ^ (step >> 31));
    return [encodeCommand(index === 0 ? MOVE_TO : LINE_TO), ...steps];
  });
  return type === 'area' ? [...commands, encodeCommand(CLOSE_PATH)] : commands;
}

/** Field numbers are those of the Mapbox Vector Tile specification, version 2. */
function writeLayer(name: string, features: TestFeature[], writer: PbfWriter): void {
  writer.writeVarintField(15, 2);
  writer.writeStringField(1, name);
  let propertyCount = 0;
  for (const feature of features.filter(({ layer }) => layer === name)) {
    const tags: number[] = [];
    for (const [key, value] of Object.entries(feature.properties)) {
      writer.writeStringField(3, key);
      writer.writeMessage(4, () => writer.writeStringField(1, value), null);
      tags.push(propertyCount, propertyCount);
      propertyCount++;
    }
    const writeFeature = () => {
      writer.writePackedVarint(2, tags);
      writer.writeVarintField(3, GEOMETRY_TYPE_IDS[feature.type]);
      writer.writePackedVarint(4, encodeGeometry(feature));
    };
    writer.writeMessage(2, writeFeature, null);
  }
}

function encodeTile(features: TestFeature[]): Buffer {
  const writer = new PbfWriter();
  for (const name of new Set(features.map(({ layer }) => layer))) {
    writer.writeMessage(3, () => writeLayer(name, features, writer), null);
  }
  return gzipSync(writer.finish());
}

/** Every entry points to the archive's one tile body. */
function encodeDirectory(bounds: GeoBounds, tileLength: number): Buffer {
  const tileIds = listTilesInBounds(bounds, TEST_TILE.zoom)
    .map(({ zoom, column, row }) => zxyToTileId(zoom, column, row))
    .sort((first, second) => first - second);
  const idDeltas = tileIds.map((tileId, index) => tileId - (tileIds[index - 1] ?? 0));
  // Run lengths, byte lengths, and offsets plus one.
  const columns = [1, tileLength, 1].flatMap(value => tileIds.map(() => value));
  const writer = new PbfWriter();
  [tileIds.length, ...idDeltas, ...columns].forEach(value => writer.writeVarint(value));
  return gzipSync(writer.finish());
}

/** Returns a PMTiles version 3 archive with tiles at zoom 15. */
export function createStreetArchive({
  features = [],
  bounds = TEST_BOUNDS,
  tileType = TileType.Mvt,
  layerNames = ['roads'],
}: ArchiveOptions = {}): Buffer {
  const tile = encodeTile(features);
  const metadata = gzipSync(JSON.stringify({ vector_layers: layerNames.map(id => ({ id })) }));
  const leafDirectories = Buffer.alloc(0);
  const sections = [encodeDirectory(bounds, tile.length), metadata, leafDirectories, tile];

  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles\x03');
  let offset = HEADER_LENGTH;
  sections.forEach(({ length }, index) => {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(length, 16 + 16 * index);
    offset += length;
  });
  header.set([Compression.Gzip, Compression.Gzip, tileType, TEST_TILE.zoom, TEST_TILE.zoom], 97);
  const writeDegrees = (values: number[], start: number) =>
    values.forEach((value, index) =>
      header.writeInt32LE(Math.round(value * 1e7), start + 4 * index),
    );
  const { west, south, east, north } = bounds;
  writeDegrees([west, south, east, north], 102);
  writeDegrees([(west + east) / 2, (south + north) / 2], 119);

  return Buffer.concat([header, ...sections]);
}

/** Returns the path of a file with `content`. Concurrent test files can share it. */
export function writeStreetArchive(content = createStreetArchive()): string {
  const filePath = path.join(ARCHIVE_DIRECTORY, `${hashSha256(content)}.pmtiles`);
  const temporaryPath = path.join(ARCHIVE_DIRECTORY, randomUUID());
  mkdirSync(ARCHIVE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
  return filePath;
}
