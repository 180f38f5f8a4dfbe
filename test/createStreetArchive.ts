import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

import { unprojectPoint } from '../src/features/map/lib/projection';
import { getTileBounds, type Tile } from '../src/features/map/lib/tiles';

interface TestFeature {
  layer: string;
  type: 'line' | 'area';
  properties: Record<string, string>;
  /** From 0 to 4096. */
  points: [x: number, y: number][];
}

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
function writeFeature(feature: TestFeature, writer: PbfWriter): void {
  writer.writePackedVarint(
    2,
    Object.keys(feature.properties).flatMap((_key, index) => [index, index]),
  );
  writer.writeVarintField(3, feature.type === 'line' ? 2 : 3);
  writer.writePackedVarint(4, encodeGeometry(feature));
}

function writeLayer(feature: TestFeature, writer: PbfWriter): void {
  writer.writeVarintField(15, 2);
  writer.writeStringField(1, feature.layer);
  writer.writeMessage(2, writeFeature, feature);
  for (const [key, value] of Object.entries(feature.properties)) {
    writer.writeStringField(3, key);
    writer.writeMessage(4, (text: string) => writer.writeStringField(1, text), value);
  }
}

/** Returns an uncompressed PMTiles version 3 archive of one tile, with a layer for each feature. */
export function createStreetArchive(tile: Tile, features: TestFeature[]): Buffer {
  const tileWriter = new PbfWriter();
  features.forEach(feature => tileWriter.writeMessage(3, writeLayer, feature));
  const tileData = tileWriter.finish();

  const directoryWriter = new PbfWriter();
  const tileId = zxyToTileId(tile.zoom, tile.column, tile.row);
  // Entry count, tile id, run length, byte length, offset plus one.
  [1, tileId, 1, tileData.length, 1].forEach(value => directoryWriter.writeVarint(value));
  const directory = directoryWriter.finish();

  const { minX, minY, maxX, maxY } = getTileBounds(tile);
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles\x03');
  header.writeUInt32LE(HEADER_LENGTH, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(HEADER_LENGTH + directory.length, 56);
  header.writeUInt32LE(tileData.length, 64);
  header.set([Compression.None, Compression.None, TileType.Mvt, tile.zoom, tile.zoom], 97);
  [unprojectPoint({ x: minX, y: maxY }), unprojectPoint({ x: maxX, y: minY })]
    .flatMap(({ lat, lng }) => [lng, lat])
    .forEach((degrees, index) => header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index));

  return Buffer.concat([header, directory, tileData]);
}
