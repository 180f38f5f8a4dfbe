import { openAsBlob } from 'node:fs';

import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { type Header, PMTiles, TileType } from 'pmtiles';

import { getAncestorTile, type Tile } from '../../src/features/map/lib/tiles';
import type { Line } from './geometry';

const GEOMETRY_TYPES = ['unknown', 'point', 'line', 'area'] as const;

/** A feature of the Protomaps basemap, in projected coordinates. */
export interface StreetFeature {
  layer: string;
  type: (typeof GEOMETRY_TYPES)[number];
  kind: string;
  detail: string;
  name: string;
  minZoom: number;
  lines: Line[];
}

function toStreetFeature(layer: string, feature: VectorTileFeature, tile: Tile): StreetFeature {
  const { properties, extent } = feature;
  // Version 3 of the schema prefixes its own properties.
  const getProperty = (name: string) =>
    String(properties[name] ?? properties[`pmap:${name}`] ?? '');
  return {
    layer,
    type: GEOMETRY_TYPES[feature.type],
    kind: getProperty('kind'),
    detail: getProperty('kind_detail'),
    name: getProperty('name'),
    minZoom: Number(getProperty('min_zoom')),
    lines: feature.loadGeometry().map(line =>
      line.map(({ x, y }) => ({
        x: (tile.column + x / extent) / 2 ** tile.zoom,
        y: (tile.row + y / extent) / 2 ** tile.zoom,
      })),
    ),
  };
}

/** A PMTiles file of vector tiles. */
export class StreetArchive {
  private constructor(
    private readonly archive: PMTiles,
    readonly header: Header,
  ) {}

  static async open(filePath: string): Promise<StreetArchive> {
    const blob = await openAsBlob(filePath);
    if ((await blob.slice(0, 7).text()) !== 'PMTiles') {
      throw new Error(`${filePath} is not a PMTiles version 3 archive`);
    }
    const archive = new PMTiles({
      getKey: () => filePath,
      getBytes: async (offset, length) => ({
        data: await blob.slice(offset, offset + length).arrayBuffer(),
      }),
    });
    const header = await archive.getHeader();
    if (header.tileType !== TileType.Mvt) {
      throw new Error(`${filePath} has tile type ${TileType[header.tileType]}; expected Mvt`);
    }
    return new StreetArchive(archive, header);
  }

  /** Above the archive's highest zoom, returns the features of the tile's ancestor. */
  async readFeatures(tile: Tile): Promise<StreetFeature[]> {
    const source = getAncestorTile(tile, Math.min(tile.zoom, this.header.maxZoom));
    const response = await this.archive.getZxy(source.zoom, source.column, source.row);
    if (!response) {
      return [];
    }
    const { layers } = new VectorTile(new PbfReader(response.data));
    return Object.entries(layers).flatMap(([name, layer]) =>
      Array.from({ length: layer.length }, (_value, index) =>
        toStreetFeature(name, layer.feature(index), source),
      ),
    );
  }
}
