import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { Size } from '../../../components/useMeasuredSize';
import { searchWorldLabels } from '../lib/baseMap';
import {
  type Camera,
  getPointAtOffset,
  getScreenOffset,
  getVisibleBounds,
  MIN_LOCAL_ZOOM,
} from '../lib/camera';
import type { TileLabel } from '../lib/labels';
import { placeLabels } from '../lib/placeLabels';
import { isUnderPlan } from '../lib/planFrame';
import { containsPoint, type Point, TILE_SIZE } from '../lib/projection';
import { getMountKey, hasStreets } from '../lib/streetTiles';
import { listTiles, WORLD_TILE_ZOOMS } from '../lib/tiles';
import { BaseMapLabel } from './BaseMapLabel';
import { readCamera, type ReadonlyCamera } from './sharedCamera';
import { SitePlanImage, type SitePlanLayer } from './SitePlanImage';
import { StreetTile } from './StreetTile';
import { TileFrame } from './TileFrame';
import { MOUNT_MARGIN, PAN_STEP } from './useMapCamera';
import type { StreetLayer } from './useStreetLayer';
import { WorldTile } from './WorldTile';

export interface LayerProps {
  camera: ReadonlyCamera;
  view: Camera;
  size: Size;
  streets: StreetLayer;
}

interface Props extends LayerProps {
  plan?: SitePlanLayer;
  /** In screen points. Controls would cover the names in this strip, so it shows none. */
  topInset: number;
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

/** A label stays while the user pans, and each zoom step selects afresh. */
function usePlacedLabels(candidates: TileLabel[], zoom: number): TileLabel[] {
  const shown = useRef({ zoom, labels: [] as TileLabel[] });
  const labels = placeLabels(
    candidates,
    zoom,
    shown.current.zoom === zoom ? shown.current.labels : [],
  );
  useEffect(() => {
    shown.current = { zoom, labels };
  });
  return labels;
}

/** From the bottom: the world, the streets, the site plan and the names. */
export const BaseMap = memo(function BaseMap({
  camera,
  view,
  size,
  streets,
  plan,
  topInset,
}: Props) {
  const insetOffset = topInset - size.height / 2;
  const minLabelY = useDerivedValue(
    () => getPointAtOffset(readCamera(camera), { x: 0, y: insetOffset }).y,
  );
  const { origin, remainder } = useLayerOrigin(camera);
  const worldTiles = listTiles(
    getVisibleBounds(view, size, MOUNT_MARGIN),
    Math.max(Math.round(view.zoom), WORLD_TILE_ZOOMS[0]),
  );
  // A plan has its own names, and hides the streets that these would name.
  const isBesidePlan = (label: Point) => !plan?.savedPlan || !isUnderPlan(plan.savedPlan, label);
  const labelBounds = getVisibleBounds(view, size, PAN_STEP);
  const worldLabels = searchWorldLabels(labelBounds, view.zoom).filter(
    label =>
      !hasStreets(streets.shownTiles, label) && (view.zoom < MIN_LOCAL_ZOOM || isBesidePlan(label)),
  );
  const streetLabels = usePlacedLabels(
    streets.labels.filter(label => containsPoint(labelBounds, label)).filter(isBesidePlan),
    view.zoom,
  );

  return (
    <Animated.View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, remainder]}>
      {worldTiles.map(tile => (
        <TileFrame key={getMountKey(tile)} camera={origin} tile={tile} size={TILE_SIZE}>
          <WorldTile {...tile} />
        </TileFrame>
      ))}
      {streets.mountedTiles.map(tile => (
        <TileFrame key={getMountKey(tile)} camera={origin} tile={tile} size={2 * TILE_SIZE}>
          <StreetTile {...tile} canDownload={streets.canDownload} onResult={streets.setResult} />
        </TileFrame>
      ))}
      {plan && <SitePlanImage camera={origin} {...plan} />}
      {[...worldLabels, ...streetLabels].map(label => (
        <BaseMapLabel
          key={`${label.x}_${label.y}_${label.kind}`}
          camera={origin}
          label={label}
          minY={minLabelY}
        />
      ))}
    </Animated.View>
  );
});
