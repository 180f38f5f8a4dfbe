import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { readWorldTile } from '../lib/baseMap';
import { clamp, TILE_SIZE } from '../lib/projection';
import { type Tile, WORLD_TILE_EXTENT } from '../lib/tiles';
import { useMapColors } from './useMapColors';

const MIN_DETAIL_ZOOM = 3;
const MIN_GRID_ZOOM = 7;
/** The coast is accurate to a kilometre or two. It fades out before it could put someone at sea. */
const FADE_START_ZOOM = 11;
const FADE_END_ZOOM = 14;

function createGridPath(lineCount: number): string {
  return Array.from({ length: lineCount }, (_value, index) => {
    const offset = (index * TILE_SIZE) / lineCount + 1;
    return `M${offset} 0V${TILE_SIZE}M0 ${offset}H${TILE_SIZE}`;
  }).join('');
}

const MINOR_GRID_PATH = createGridPath(16);
const MAJOR_GRID_PATH = createGridPath(4);

function Geography(tile: Tile) {
  const colors = useMapColors();
  const { source, paths } = readWorldTile(tile);
  const ratio = 2 ** (tile.zoom - source.zoom);
  const scale = (ratio * TILE_SIZE) / WORLD_TILE_EXTENT;
  const left = (source.column * ratio - tile.column) * TILE_SIZE;
  const top = (source.row * ratio - tile.row) * TILE_SIZE;
  const hasDetail = tile.zoom >= MIN_DETAIL_ZOOM;

  const layers = [
    { d: paths.land, stroke: colors.shallowWater, width: 1.5 * tile.zoom },
    { d: paths.land, stroke: colors.coastline, width: 0.8, fill: colors.land },
    { d: hasDetail ? paths.rivers : '', stroke: colors.coastline, width: 0.2 * tile.zoom },
    { d: paths.lakes, stroke: colors.coastline, width: 0.6, fill: colors.water },
    { d: hasDetail ? paths.stateBorders : '', stroke: colors.stateBorder, width: 1 },
    { d: paths.countryBorders, stroke: colors.countryBorder, width: hasDetail ? 1 : 0.5 },
  ];

  return (
    <G transform={`translate(${left} ${top}) scale(${scale})`}>
      {layers.map(({ d, stroke, width, fill = 'none' }, index) =>
        d ? (
          <Path
            key={index}
            d={d}
            fill={fill}
            fillRule="evenodd"
            stroke={stroke}
            strokeWidth={width / scale}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ) : null,
      )}
    </G>
  );
}

/** Draws vectors, so it is sharp at every zoom. */
export const WorldTile = memo(function WorldTile(tile: Tile) {
  const colors = useMapColors();
  const fade = clamp((tile.zoom - FADE_START_ZOOM) / (FADE_END_ZOOM - FADE_START_ZOOM), 0, 1);

  return (
    <Svg width={TILE_SIZE} height={TILE_SIZE}>
      {fade < 1 && (
        <>
          <Rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.water} />
          <Geography {...tile} />
        </>
      )}
      {fade > 0 && (
        <Rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.land} fillOpacity={fade} />
      )}
      {tile.zoom >= MIN_GRID_ZOOM && (
        <>
          <Path d={MINOR_GRID_PATH} stroke={colors.minorGrid} />
          <Path d={MAJOR_GRID_PATH} stroke={colors.majorGrid} strokeWidth={0.6} />
        </>
      )}
    </Svg>
  );
});
