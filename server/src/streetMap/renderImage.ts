import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { type ColorScheme, MIN_TILE_ZOOM, type Tile } from '../schemas/streetMap.js';
import type { StreetFeature } from './decodeFeatures.js';
import type { StreetArchive } from './StreetArchive.js';
import { STREET_COLORS, type StreetColor } from './streetColors.js';
import {
  type AreaStyle,
  LANDUSE_STYLES,
  type LineStyle,
  PAVEMENT_STYLE,
  ROAD_STYLES,
  WATERWAY_STYLES,
} from './streetStyle.js';
import { TILE_SIZE } from './tiles.js';

const LAYER_NAMES = ['landuse', 'water', 'buildings', 'roads'];
const PIXEL_RATIO = 2;
/** The canvas has an encoder too, which takes 60% longer for the same size. */
const WEBP_OPTIONS = { quality: 85, effort: 2 };
const MIN_BUILDING_ZOOM = 14;
const MIN_BUILDING_OUTLINE_ZOOM = 15;
/** Below this zoom, a bridge is too short to be drawn over the roads that it crosses. */
const MIN_BRIDGE_ZOOM = 14;
const TUNNEL_OPACITY = 0.35;

function createPath(features: StreetFeature[]): Path2D {
  // SVG path data takes one native call, instead of one for each vertex.
  const subpaths = features
    .flatMap(feature => feature.lines)
    .map(line => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`);
  return new Path2D(subpaths.join(''));
}

class TilePainter {
  constructor(
    private readonly context: SKRSContext2D,
    private readonly features: StreetFeature[],
    private readonly zoom: number,
    private readonly colors: Record<StreetColor, string>,
  ) {}

  paintTile(): void {
    const { context } = this;
    context.lineJoin = 'round';
    context.fillStyle = this.colors.land;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
    LANDUSE_STYLES.forEach(style => this.#paintLanduse(style));
    const waterways = this.#selectFeatures('water', 'line');
    this.#paintLines(
      waterways.filter(({ level }) => level !== 'tunnel'),
      WATERWAY_STYLES,
    );
    this.#fillAreas(this.#selectFeatures('water', 'area'), 'water');
    this.#paintLanduse(PAVEMENT_STYLE);
    this.#paintBuildings();
    this.#paintRoads();
  }

  #selectFeatures(layer: string, type: StreetFeature['type']): StreetFeature[] {
    return this.features.filter(feature => feature.layer === layer && feature.type === type);
  }

  #fillAreas(areas: StreetFeature[], color: StreetColor): void {
    this.context.fillStyle = this.colors[color];
    areas.forEach(area => this.context.fill(createPath([area])));
  }

  #paintLanduse({ kinds, color }: AreaStyle): void {
    const kindList = kinds.split(' ');
    const areas = this.#selectFeatures('landuse', 'area');
    this.#fillAreas(
      areas.filter(({ kind }) => kindList.includes(kind)),
      color,
    );
  }

  #paintBuildings(): void {
    const buildings =
      this.zoom >= MIN_BUILDING_ZOOM ? this.#selectFeatures('buildings', 'area') : [];
    const { context } = this;
    context.fillStyle = this.colors.building;
    context.strokeStyle = this.colors.buildingOutline;
    context.lineWidth = 1 / PIXEL_RATIO;
    for (const building of buildings) {
      const path = createPath([building]);
      context.fill(path);
      if (this.zoom >= MIN_BUILDING_OUTLINE_ZOOM) {
        context.stroke(path);
      }
    }
  }

  #paintRoads(): void {
    const roads = this.#selectFeatures('roads', 'line');
    const paintLevels = (...levels: StreetFeature['level'][]) =>
      this.#paintLines(
        roads.filter(({ level }) => levels.includes(level)),
        ROAD_STYLES,
      );
    this.context.globalAlpha = TUNNEL_OPACITY;
    paintLevels('tunnel');
    this.context.globalAlpha = 1;
    if (this.zoom >= MIN_BRIDGE_ZOOM) {
      paintLevels('ground');
      paintLevels('bridge');
    } else {
      paintLevels('ground', 'bridge');
    }
  }

  /** Draws every casing before any fill, so that the lines join at their junctions. */
  #paintLines(lines: StreetFeature[], styles: LineStyle[]): void {
    const strokes = styles.flatMap(style => {
      const width = style.widths[this.zoom - MIN_TILE_ZOOM];
      const kindList = style.kinds.split(' ');
      const matches = lines.filter(({ kind, detail }) => kindList.includes(detail || kind));
      return width && matches.length > 0 ? [{ ...style, width, path: createPath(matches) }] : [];
    });
    for (const { path, casingColor, width } of strokes) {
      if (casingColor) {
        this.#strokePath(path, casingColor, width + Math.min(0.6 + width / 6, 1.6), 'butt');
      }
    }
    for (const { path, color, width, dashes } of strokes) {
      this.#strokePath(path, color, width, dashes ? 'butt' : 'round', dashes);
    }
  }

  #strokePath(
    path: Path2D,
    color: StreetColor,
    width: number,
    cap: 'butt' | 'round',
    dashes: number[] = [],
  ): void {
    const { context } = this;
    context.strokeStyle = this.colors[color];
    context.lineWidth = width;
    context.lineCap = cap;
    context.setLineDash(dashes);
    context.stroke(path);
  }
}

/** Returns a WebP image without text. It is transparent if the archive lacks the tile. */
export async function renderImage(
  archive: StreetArchive,
  tile: Tile,
  scheme: ColorScheme,
): Promise<Buffer> {
  const features = await archive.readFeatures(tile, LAYER_NAMES);
  const canvas = createCanvas(TILE_SIZE * PIXEL_RATIO, TILE_SIZE * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  if (features) {
    new TilePainter(context, features, tile.zoom, STREET_COLORS[scheme]).paintTile();
  }
  const raw = { width: canvas.width, height: canvas.height, channels: 4 } as const;
  return sharp(canvas.data(), { raw }).webp(WEBP_OPTIONS).toBuffer();
}
