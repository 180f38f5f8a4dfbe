import type { StreetLabel, StreetLabelKind } from '../../../api/generated';
import type { MapScheme } from '../../../theme/mapColors';
import { type Bounds, containsPoint, type Point } from './projection';
import { getTileKey, listTiles, type Tile, type TileIndex } from './tiles';

export type LabelKind = StreetLabelKind | 'ocean' | 'country';

export interface MapLabel extends Point {
  text: string;
  kind: LabelKind;
  /** Clockwise, in degrees. */
  angle: number;
  /** The scheme of the image under the label, which can differ from the app's. */
  scheme?: MapScheme;
}

export type TileLabel = StreetLabel & { scheme: MapScheme };

export const MAX_ZOOM_BY_WORLD_LABEL_KIND = {
  ocean: 6,
  country: 6.5,
  city: Infinity,
  town: Infinity,
};

export interface WorldLabel extends MapLabel {
  kind: keyof typeof MAX_ZOOM_BY_WORLD_LABEL_KIND;
  /** From this zoom on, the label overlaps no other. */
  minZoom: number;
}

/** A label is stored in the tile of the highest of these zooms that is not above its `minZoom`. */
const INDEX_ZOOMS = [0, 3, 6];
const RADIX = 36;
const EXTENT = RADIX ** 4;

/** Each tile is one string, so the app parses only the labels near the viewport. */
export function encodeLabels(labels: WorldLabel[]): TileIndex<string> {
  const index: TileIndex<string> = {};
  for (const { text, kind, x, y, minZoom, angle } of labels) {
    const zoom = Math.max(...INDEX_ZOOMS.filter(indexZoom => indexZoom <= minZoom));
    const count = 2 ** zoom;
    const key = getTileKey({ zoom, column: Math.floor(x * count), row: Math.floor(y * count) });
    const offsets = [x, y].map(value => Math.floor(((value * count) % 1) * EXTENT).toString(RADIX));
    const fields = [
      text.replace(/[|;]/g, ' '),
      kind,
      ...offsets,
      minZoom,
      ...(angle ? [angle] : []),
    ];
    index[key] = [index[key], fields.join('|')].filter(Boolean).join(';');
  }
  return index;
}

function decodeLabel(record: string, { zoom, column, row }: Tile): WorldLabel {
  const [text = '', kind, offsetX = '', offsetY = '', minZoom, angle = 0] = record.split('|');
  return {
    text,
    kind: kind as WorldLabel['kind'],
    x: (column + parseInt(offsetX, RADIX) / EXTENT) / 2 ** zoom,
    y: (row + parseInt(offsetY, RADIX) / EXTENT) / 2 ** zoom,
    minZoom: Number(minZoom),
    angle: Number(angle),
  };
}

/** Returns a search for the labels that show within `bounds` at `zoom`. Labels keep their identity. */
export function createLabelSearch(index: TileIndex<string>) {
  const labelsByTile: TileIndex<WorldLabel[]> = {};

  function getTileLabels(tile: Tile): WorldLabel[] {
    const key = getTileKey(tile);
    const records = index[key];
    return records
      ? (labelsByTile[key] ??= records.split(';').map(record => decodeLabel(record, tile)))
      : [];
  }

  return (bounds: Bounds, zoom: number): WorldLabel[] => {
    const labels = INDEX_ZOOMS.filter(indexZoom => indexZoom <= zoom)
      .flatMap(indexZoom => listTiles(bounds, indexZoom))
      .flatMap(getTileLabels)
      .filter(label => label.minZoom <= zoom && zoom <= MAX_ZOOM_BY_WORLD_LABEL_KIND[label.kind])
      .filter(label => containsPoint(bounds, label));
    // Bounds that are wider than the world list a tile twice.
    return [...new Set(labels)];
  };
}
