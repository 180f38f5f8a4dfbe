import { type Bounds, containsPoint, type Point } from './projection';
import { getTileKey, listTiles, type Tile, type TileIndex } from './tiles';

/** `scripts/map` reserves room for a label from its font size. */
export const LABEL_KINDS = {
  ocean: { fontSize: 12, maxZoom: 6 },
  country: { fontSize: 11, maxZoom: 6.5 },
  city: { fontSize: 13, maxZoom: Infinity },
  town: { fontSize: 11, maxZoom: Infinity },
  district: { fontSize: 11, maxZoom: 15.5 },
  street: { fontSize: 10, maxZoom: Infinity },
  park: { fontSize: 11, maxZoom: Infinity },
  landmark: { fontSize: 11, maxZoom: Infinity },
};

export type LabelKind = keyof typeof LABEL_KINDS;

export interface MapLabel extends Point {
  text: string;
  kind: LabelKind;
  /** From this zoom on, the label overlaps no other. */
  minZoom: number;
  /** Clockwise, in degrees. */
  angle: number;
}

/** A label is stored in the tile of the highest of these zooms that is not above its `minZoom`. */
export const WORLD_LABEL_ZOOMS = [0, 3, 6];
export const STREET_LABEL_ZOOMS = [11, 14];

const RADIX = 36;
const EXTENT = RADIX ** 4;

/** Each tile is one string, so the app parses only the labels near the viewport. */
export function encodeLabels(labels: MapLabel[], indexZooms: number[]): TileIndex<string> {
  const index: TileIndex<string> = {};
  for (const { text, kind, x, y, minZoom, angle } of labels) {
    const zoom = Math.max(...indexZooms.filter(indexZoom => indexZoom <= minZoom));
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

function decodeLabel(record: string, { zoom, column, row }: Tile): MapLabel {
  const [text = '', kind, offsetX = '', offsetY = '', minZoom, angle = 0] = record.split('|');
  return {
    text,
    kind: kind as LabelKind,
    x: (column + parseInt(offsetX, RADIX) / EXTENT) / 2 ** zoom,
    y: (row + parseInt(offsetY, RADIX) / EXTENT) / 2 ** zoom,
    minZoom: Number(minZoom),
    angle: Number(angle),
  };
}

/** Returns a search for the labels that show within `bounds` at `zoom`. Labels keep their identity. */
export function createLabelSearch(index: TileIndex<string>, indexZooms: number[]) {
  const labelsByTile: TileIndex<MapLabel[]> = {};

  function getTileLabels(tile: Tile): MapLabel[] {
    const key = getTileKey(tile);
    const records = index[key];
    return records
      ? (labelsByTile[key] ??= records.split(';').map(record => decodeLabel(record, tile)))
      : [];
  }

  return (bounds: Bounds, zoom: number): MapLabel[] => {
    const labels = indexZooms
      .filter(indexZoom => indexZoom <= zoom)
      .flatMap(indexZoom => listTiles(bounds, indexZoom))
      .flatMap(getTileLabels)
      .filter(label => label.minZoom <= zoom && zoom <= LABEL_KINDS[label.kind].maxZoom)
      .filter(label => containsPoint(bounds, label));
    // Bounds that are wider than the world list a tile twice.
    return [...new Set(labels)];
  };
}
