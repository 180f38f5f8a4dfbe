import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { type Point, TILE_SIZE } from './tiles.js';

const GEOMETRY_TYPES = ['unknown', 'point', 'line', 'area'] as const;
/** In screen points. A road this far outside a tile can still paint its edge. */
const MARGIN = 24;

/** The layers of schema 3 that schema 4 has merged into others. */
const MERGED_LAYERS: Partial<Record<string, string>> = {
  natural: 'landuse',
  physical_line: 'water',
  physical_point: 'water',
  transit: 'roads',
};

/** A feature of the Protomaps basemap, in the terms of schema 4. */
export interface StreetFeature {
  layer: string;
  type: (typeof GEOMETRY_TYPES)[number];
  kind: string;
  detail: string;
  name: string;
  /** A road's number, such as "A1". */
  routeNumber: string;
  minZoom: number;
  level: 'tunnel' | 'ground' | 'bridge';
  /** In screen points from the tile's north-west corner. */
  lines: Point[][];
}

/** One cell of a vector tile that is divided into `ratio` columns and rows. */
interface TilePart {
  ratio: number;
  column: number;
  row: number;
}

function getLevel({ properties }: VectorTileFeature): StreetFeature['level'] {
  const level = Number(properties['pmap:level']);
  if (level < 0 || properties.is_tunnel || (properties.tunnel ?? 'no') !== 'no') {
    return 'tunnel';
  }
  return level > 0 || properties.is_bridge ? 'bridge' : 'ground';
}

function decodeFeature(layer: string, feature: VectorTileFeature, part: TilePart): StreetFeature[] {
  const scale = (TILE_SIZE * part.ratio) / feature.extent;
  const toScreenPoint = ({ x, y }: Point) => ({
    x: x * scale - part.column * TILE_SIZE,
    y: y * scale - part.row * TILE_SIZE,
  });
  const [minX = 0, minY = 0, maxX = 0, maxY = 0] = feature.bbox();
  const min = toScreenPoint({ x: minX, y: minY });
  const max = toScreenPoint({ x: maxX, y: maxY });
  if (Math.min(max.x, max.y) < -MARGIN || Math.max(min.x, min.y) > TILE_SIZE + MARGIN) {
    return [];
  }

  // Schema 3 prefixes its own properties.
  const getProperty = (name: string) =>
    String(feature.properties[name] ?? feature.properties[`pmap:${name}`] ?? '');
  return [
    {
      layer,
      type: GEOMETRY_TYPES[feature.type],
      kind: getProperty('kind'),
      detail: getProperty('kind_detail'),
      name: getProperty('name'),
      routeNumber: getProperty('ref'),
      minZoom: Number(getProperty('min_zoom')),
      level: getLevel(feature),
      lines: feature.loadGeometry().map(line => line.map(toScreenPoint)),
    },
  ];
}

/** Returns the features of a Mapbox Vector Tile that are in one of `layerNames` and touch `part`. */
export function decodeFeatures(
  data: ArrayBuffer,
  layerNames: string[],
  part: TilePart,
): StreetFeature[] {
  const { layers } = new VectorTile(new PbfReader(data));
  return Object.values(layers).flatMap(layer => {
    const name = MERGED_LAYERS[layer.name] ?? layer.name;
    const length = layerNames.includes(name) ? layer.length : 0;
    return Array.from({ length }, (_value, index) =>
      decodeFeature(name, layer.feature(index), part),
    ).flat();
  });
}
