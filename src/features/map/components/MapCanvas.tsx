import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { getVisibleBounds, MIN_LOCAL_ZOOM } from '../lib/camera';
import { type CaptionSide, findCaptionSide } from '../lib/captionSide';
import { type Cluster, clusterItems } from '../lib/clusterPoints';
import type { MapItem, MemberItem } from '../lib/mapItems';
import { containsPoint, getWorldSize, projectCoordinates } from '../lib/projection';
import { hasStreets } from '../lib/streetTiles';
import { useUnitSystem } from '../useUnitSystem';
import { Anchor } from '../viewport/Anchor';
import { BaseMap, type LayerProps } from '../viewport/BaseMap';
import type { SharedCamera } from '../viewport/sharedCamera';
import type { SitePlanLayer } from '../viewport/SitePlanImage';
import { MOUNT_MARGIN, ZOOM_STEP } from '../viewport/useMapCamera';
import { useMapColors } from '../viewport/useMapColors';
import { type GestureCallbacks, useMapGesture } from '../viewport/useMapGesture';
import { ApproximateArea } from './ApproximateArea';
import { BearingLine } from './BearingLine';
import { CONTROLS_HEIGHT } from './MapControls';
import { Marker } from './Marker';
import type { NewPoint } from './NewPointSheet';
import { NewPointSymbol } from './PlaceSymbols';
import { getRings, RangeRingLabels, RangeRings } from './RangeRings';

/** In screen points: the controls, and the part of a name that is above its point. */
const LABEL_TOP_INSET = CONTROLS_HEIGHT + 18;

interface Props extends LayerProps, GestureCallbacks {
  camera: SharedCamera;
  plan?: SitePlanLayer;
  items: MapItem[];
  selectedIds: string[];
  areas: MemberItem[];
  ownItem?: MemberItem;
  newPoint?: NewPoint;
  onSelect: (itemIds: string[]) => void;
}

interface AnchoredMarkerProps extends Pick<Props, 'camera' | 'onSelect'> {
  cluster: Cluster<MapItem>;
  captionSide?: CaptionSide;
  isSelected: boolean;
}

/** Memoized, so that a step of panning renders only the markers that come into view. */
const AnchoredMarker = memo(function AnchoredMarker({
  camera,
  cluster,
  captionSide,
  isSelected,
  onSelect,
}: AnchoredMarkerProps) {
  return (
    <Anchor camera={camera} point={cluster[0]}>
      <Marker
        cluster={cluster}
        captionSide={captionSide}
        isSelected={isSelected}
        onPress={() => onSelect(cluster.map(({ id }) => id))}
      />
    </Anchor>
  );
});

/** Everything that moves with the camera. */
export function MapCanvas({
  camera,
  view,
  size,
  streets,
  plan,
  items,
  selectedIds,
  areas,
  ownItem,
  newPoint,
  onSelect,
  ...callbacks
}: Props) {
  const colors = useMapColors();
  const unitSystem = useUnitSystem();
  const gesture = useMapGesture(camera, size, callbacks);
  const { width, height } = size;
  const isLocal = view.zoom >= MIN_LOCAL_ZOOM;
  const pin = items.find(item => item.type === 'pin');
  const selectedItem =
    selectedIds.length === 1 ? items.find(({ id }) => id === selectedIds[0]) : undefined;
  const destination = selectedItem ?? pin;

  const isNearViewport = (item: MapItem) =>
    containsPoint(
      getVisibleBounds(view, size, MOUNT_MARGIN + item.radius * getWorldSize(view.zoom)),
      item,
    );
  const selectedId = selectedItem?.id;
  const allClusters = useMemo(
    () => clusterItems(items, view.zoom, selectedId),
    [items, view.zoom, selectedId],
  );
  const clusters = allClusters.filter(([item]) => isNearViewport(item));
  const shownItems = clusters.map(([item]) => item);
  // Members in one cell share a circle. Stacked, their fills would hide the map.
  const areasByCell = new Map(
    areas.filter(isNearViewport).map(area => [`${area.x}_${area.y}`, area]),
  );

  // Without streets or a plan, rings give the distance and direction from the viewer or the pin.
  const ringCenter = [ownItem, pin].find(item => item && isNearViewport(item)) ?? ownItem ?? pin;
  const rings =
    ringCenter &&
    isLocal &&
    !plan &&
    !hasStreets(streets.shownTiles, view) &&
    getRings(ringCenter, view.zoom, unitSystem);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="map"
        style={[styles.canvas, { backgroundColor: isLocal ? colors.land : colors.water }]}
      >
        <BaseMap
          camera={camera}
          view={view}
          size={size}
          streets={streets}
          plan={plan}
          topInset={LABEL_TOP_INSET}
        />
        <View aria-hidden style={styles.overlay}>
          <Svg
            width={width}
            height={height}
            viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
          >
            {rings && <RangeRings camera={camera} rings={rings} />}
            {[...areasByCell].map(([cell, area]) => (
              <ApproximateArea key={cell} camera={camera} item={area} />
            ))}
            {isLocal && ownItem && destination && (
              <BearingLine camera={camera} from={ownItem} to={destination} />
            )}
          </Svg>
          {rings && <RangeRingLabels camera={camera} rings={rings} />}
        </View>
        {clusters.map(cluster => (
          <AnchoredMarker
            key={cluster[0].id}
            camera={camera}
            cluster={cluster}
            captionSide={findCaptionSide(cluster[0], shownItems, view.zoom + ZOOM_STEP / 2)}
            isSelected={cluster[0] === selectedItem}
            onSelect={onSelect}
          />
        ))}
        {newPoint && (
          <Anchor camera={camera} point={projectCoordinates(newPoint.coordinates)}>
            <NewPointSymbol type={newPoint.type} />
          </Anchor>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden', direction: 'ltr' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
