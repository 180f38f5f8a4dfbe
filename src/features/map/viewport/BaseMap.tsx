import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { Size } from '../../../components/useMeasuredSize';
import { listLabels, listStreetTiles } from '../lib/baseMap';
import { type Camera, getScreenOffset, getVisibleBounds } from '../lib/camera';
import { TILE_SIZE } from '../lib/projection';
import { listTiles, MAX_STREET_TILE_ZOOM, MIN_STREET_ZOOM, WORLD_TILE_ZOOMS } from '../lib/tiles';
import { BaseMapLabel } from './BaseMapLabel';
import { readCamera, type ReadonlyCamera } from './sharedCamera';
import { TileFrame } from './TileFrame';
import { PAN_STEP } from './useMapCamera';
import { useMapScheme } from './useMapColors';
import { WorldTile } from './WorldTile';

/** In screen points. Leaves React half a step of panning to mount the next tiles. */
export const MOUNT_MARGIN = 1.5 * PAN_STEP;

export interface LayerProps {
  camera: ReadonlyCamera;
  view: Camera;
  size: Size;
}

function roundToTile(value: number, zoom: number): number {
  'worklet';
  const tileCount = 2 ** Math.max(Math.floor(zoom), 4);
  return Math.round(value * tileCount) / tileCount;
}

/**
 * Splits the camera into an origin that moves in whole tiles and a remainder. A frame of panning then
 * updates one transform, instead of one for each tile and label.
 */
function useLayerOrigin(camera: ReadonlyCamera) {
  const { zoom } = camera;
  const x = useDerivedValue(() => roundToTile(camera.x.get(), zoom.get()));
  const y = useDerivedValue(() => roundToTile(camera.y.get(), zoom.get()));
  const origin = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const remainder = useAnimatedStyle(() => {
    const offset = getScreenOffset(readCamera(camera), readCamera(origin));
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return { origin, remainder };
}

/** The world, the street regions over it, and the names of both. */
export const BaseMap = memo(function BaseMap({ camera, view, size }: LayerProps) {
  const scheme = useMapScheme();
  const { origin, remainder } = useLayerOrigin(camera);
  const bounds = getVisibleBounds(view, size, MOUNT_MARGIN);
  const tileZoom = Math.max(Math.round(view.zoom), WORLD_TILE_ZOOMS[0]);
  const streetTileZoom = Math.min(tileZoom - 1, MAX_STREET_TILE_ZOOM);
  // The coarser level shows while the images of the finer one are decoded.
  const streetTileZooms = view.zoom >= MIN_STREET_ZOOM ? [streetTileZoom - 1, streetTileZoom] : [];

  return (
    <Animated.View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, remainder]}>
      {listTiles(bounds, tileZoom).map(tile => (
        <TileFrame
          key={`${tile.zoom}_${tile.column}_${tile.row}`}
          camera={origin}
          tile={tile}
          size={TILE_SIZE}
        >
          <WorldTile {...tile} />
        </TileFrame>
      ))}
      {streetTileZooms
        .flatMap(zoom => listStreetTiles(bounds, zoom))
        .map(({ key, tile, images }) => (
          <TileFrame key={key} camera={origin} tile={tile} size={2 * TILE_SIZE}>
            <Image source={images[scheme]} style={StyleSheet.absoluteFill} />
          </TileFrame>
        ))}
      {listLabels(getVisibleBounds(view, size, PAN_STEP), view.zoom).map(label => (
        <BaseMapLabel key={`${label.x}_${label.y}_${label.kind}`} camera={origin} label={label} />
      ))}
    </Animated.View>
  );
});
