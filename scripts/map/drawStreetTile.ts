import { type Bounds, TILE_SIZE } from '../../src/features/map/lib/projection';
import { getTileBounds, MAX_STREET_TILE_ZOOM, type Tile } from '../../src/features/map/lib/tiles';
import type { MapColors } from '../../src/theme/mapColors';
import { formatPath, overlapsBounds } from './geometry';
import type { StreetFeature } from './StreetArchive';

const IMAGE_SIZE_PX = 1024;
const EXTENT = 8192;
const UNITS_PER_POINT = EXTENT / (2 * TILE_SIZE);
/** The factor by which a line narrows with each zoom level out. */
const WIDTH_RATIO = 0.6;
const MIN_LINE_WIDTH = 0.6;
const CASING_WIDTH = 1.2;

interface Style {
  color: keyof MapColors;
  matches: (feature: StreetFeature) => boolean;
  minZoom?: number;
}

interface LineStyle extends Style {
  /** In screen points, at the highest zoom. */
  width: number;
  hasCasing?: boolean;
}

function matchKinds(kinds: string) {
  const kindSet = new Set(kinds.split(' '));
  return (feature: StreetFeature) => kindSet.has(feature.kind);
}

/** Both lists are in drawing order. */
const AREA_STYLES: Style[] = [
  { color: 'campus', matches: matchKinds('school university college hospital aerodrome stadium') },
  { color: 'park', matches: matchKinds('park garden cemetery golf_course pitch playground zoo') },
  { color: 'park', matches: matchKinds('wood forest grass meadow scrub recreation_ground') },
  { color: 'sand', matches: matchKinds('beach sand') },
  { color: 'water', matches: ({ layer }) => layer === 'water' },
  { color: 'building', matches: ({ layer }) => layer === 'buildings', minZoom: 14 },
];

const LINE_STYLES: LineStyle[] = [
  { color: 'water', width: 4, matches: matchKinds('river canal stream') },
  {
    color: 'road',
    width: 2,
    minZoom: 14,
    matches: ({ kind, detail }) =>
      kind === 'path' && !['sidewalk', 'crossing', 'corridor'].includes(detail),
  },
  { color: 'rail', width: 1.6, matches: matchKinds('rail') },
  { color: 'road', width: 4, minZoom: 14, matches: ({ detail }) => detail === 'service' },
  {
    color: 'road',
    width: 7,
    matches: ({ detail }) => ['pedestrian', 'living_street'].includes(detail),
  },
  {
    color: 'road',
    width: 12,
    matches: ({ kind, detail }) => kind === 'minor_road' && detail !== 'service',
  },
  { color: 'majorRoad', width: 19, hasCasing: true, matches: matchKinds('major_road medium_road') },
  { color: 'highway', width: 21, hasCasing: true, matches: matchKinds('highway') },
];

/** Returns an SVG document without text, transparent outside `regionBounds`. */
export function drawStreetTile(
  tile: Tile,
  features: StreetFeature[],
  regionBounds: Bounds,
  colors: MapColors,
): string {
  const bounds = getTileBounds(tile);
  const margin = (bounds.maxX - bounds.minX) / 32;
  const drawingBounds = {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };

  function listPaths(type: StreetFeature['type'], { matches, minZoom = 0 }: Style): string[] {
    return features
      .filter(feature => tile.zoom >= minZoom && feature.type === type && matches(feature))
      .map(({ lines }) => lines.filter(line => overlapsBounds(line, drawingBounds)))
      .map(lines => lines.map(line => formatPath(line, bounds, EXTENT)).join(''))
      .filter(Boolean);
  }

  function drawAreas(style: Style): string {
    const paths = listPaths('area', style).map(path => `<path d="${path}"/>`);
    return `<g fill="${colors[style.color]}">${paths.join('')}</g>`;
  }

  function drawLines(style: LineStyle): string {
    const path = listPaths('line', style).join('');
    const width = Math.max(
      style.width * WIDTH_RATIO ** (MAX_STREET_TILE_ZOOM - tile.zoom),
      MIN_LINE_WIDTH,
    );
    const drawStroke = (color: string, strokeWidth: number) =>
      `<path d="${path}" stroke="${color}" stroke-width="${strokeWidth * UNITS_PER_POINT}"/>`;
    const casing = style.hasCasing ? drawStroke(colors.roadCasing, width + CASING_WIDTH) : '';
    return casing + drawStroke(colors[style.color], width);
  }

  const { minX, minY, maxX, maxY } = regionBounds;
  const corners = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
  const outline = `${formatPath(corners, bounds, EXTENT)}z`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="0 0 ${EXTENT} ${EXTENT}">
    <clipPath id="region"><path d="${outline}"/></clipPath>
    <g clip-path="url(#region)" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <rect width="${EXTENT}" height="${EXTENT}" fill="${colors.land}"/>
      ${AREA_STYLES.map(drawAreas).join('')}
      ${LINE_STYLES.map(drawLines).join('')}
      <path d="${outline}" stroke="${colors.stateBorder}" stroke-width="${2 * UNITS_PER_POINT}"/>
    </g>
  </svg>`;
}
