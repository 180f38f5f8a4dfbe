import { type FileHandle, open } from 'node:fs/promises';

import { type Header, PMTiles, TileType } from 'pmtiles';

import type { GeoBounds, Tile } from '../schemas/streetMap.js';
import { decodeFeatures, type StreetFeature } from './decodeFeatures.js';
import { getTileAt, projectCoordinates } from './tiles.js';

const SIGNATURE = Buffer.from('PMTiles\x03');

async function readBytes(file: FileHandle, offset: number, length: number): Promise<ArrayBuffer> {
  const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
  return buffer.buffer.slice(0, bytesRead);
}

function throwDamageError(error: Error): never {
  throw new Error(`is damaged (${error.message || error.name})`);
}

/** Reads the parts that every tile depends on, and one tile. A message continues the file's path. */
async function validateArchive(file: FileHandle, archive: PMTiles): Promise<Header> {
  const stats = await file.stat();
  const signature = stats.isFile() && (await readBytes(file, 0, SIGNATURE.length));
  if (!signature || !SIGNATURE.equals(Buffer.from(signature))) {
    throw new Error('is not a PMTiles version 3 archive');
  }
  const header = await archive.getHeader().catch(throwDamageError);
  if (header.tileType !== TileType.Mvt) {
    throw new Error(`has ${TileType[header.tileType]} tiles; expected vector tiles (Mvt)`);
  }
  const expectedSize = header.tileDataOffset + (header.tileDataLength ?? 0);
  if (stats.size < expectedSize) {
    throw new Error(`is truncated: it has ${stats.size} of ${expectedSize} bytes`);
  }
  const metadata = (await archive.getMetadata().catch(throwDamageError)) as {
    vector_layers?: { id: string }[];
  };
  if (!metadata.vector_layers?.some(({ id }) => id === 'roads')) {
    throw new Error('has no "roads" layer; expected the Protomaps basemap, schema 3 or 4');
  }
  const center = projectCoordinates(header.centerLon, header.centerLat);
  const { zoom, column, row } = getTileAt(center, header.maxZoom);
  await archive.getZxy(zoom, column, row).catch(throwDamageError);
  return header;
}

/** A PMTiles file of the Protomaps basemap. It is read by range, so its size does not matter. */
export class StreetArchive {
  private constructor(
    private readonly file: FileHandle,
    private readonly archive: PMTiles,
    readonly header: Header,
  ) {}

  static async open(filePath: string): Promise<StreetArchive> {
    const file = await open(filePath).catch(({ code }: NodeJS.ErrnoException) => {
      throw new Error(
        `${filePath} ${code === 'ENOENT' ? 'does not exist' : `is not readable (${code})`}`,
      );
    });
    const archive = new PMTiles({
      getKey: () => filePath,
      getBytes: async (offset, length) => ({ data: await readBytes(file, offset, length) }),
    });
    const header = await validateArchive(file, archive).catch(async (error: Error) => {
      await file.close();
      throw new Error(`${filePath} ${error.message}`);
    });
    return new StreetArchive(file, archive, header);
  }

  get bounds(): GeoBounds {
    const { minLon, minLat, maxLon, maxLat } = this.header;
    return { west: minLon, south: minLat, east: maxLon, north: maxLat };
  }

  /**
   * Above the archive's highest zoom, reads the tile's part of its ancestor. Resolves with undefined
   * if the archive has no such tile, as in the corners of an extract that is not a rectangle.
   */
  async readFeatures(tile: Tile, layerNames: string[]): Promise<StreetFeature[] | undefined> {
    const zoom = Math.min(tile.zoom, this.header.maxZoom);
    const ratio = 2 ** (tile.zoom - zoom);
    const response = await this.archive.getZxy(
      zoom,
      Math.floor(tile.column / ratio),
      Math.floor(tile.row / ratio),
    );
    const part = { ratio, column: tile.column % ratio, row: tile.row % ratio };
    return response && decodeFeatures(response.data, layerNames, part);
  }

  close(): Promise<void> {
    return this.file.close();
  }
}
