import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { IconTile } from '../../../components/IconTile';
import { getVisibleBounds } from '../lib/camera';
import { type Cluster, clusterPoints } from '../lib/clusterPoints';
import type { MapItem, MemberItem, MeetPinItem } from '../lib/mapItems';
import {
  containsPoint,
  type Coordinates,
  getWorldSize,
  projectCoordinates,
} from '../lib/projection';
import { hasStreets } from '../lib/streetTiles';
import { Anchor } from '../viewport/Anchor';
import { BaseMap, type LayerProps } from '../viewport/BaseMap';
import type { SharedCamera } from '../viewport/sharedCamera';
import { MOUNT_MARGIN } from '../viewport/useMapCamera';
import { useMapColors } from '../viewport/useMapColors';
import { type GestureCallbacks, useMapGesture } from '../viewport/useMapGesture';
import { ApproximateArea } from './ApproximateArea';
import { BearingLine } from './BearingLine';
import { Marker } from './Marker';
import { getRings, RangeRingLabels, RangeRings } from './RangeRings';

const MIN_LOCAL_ZOOM = 12;

interface Props extends LayerProps, GestureCallbacks {
  camera: SharedCamera;
  items: MapItem[];
  areas: MemberItem[];
  ownItem?: MemberItem;
  pin?: MeetPinItem;
  /** Where the user is about to drop a pin. */
  newPinCoordinates?: Coordinates;
  onSelect: (cluster: Cluster<MapItem>) => void;
}

/** Everything that moves with the camera. */
export function MapCanvas({
  camera,
  view,
  size,
  streets,
  items,
  areas,
  ownItem,
  pin,
  newPinCoordinates,
  onSelect,
  ...callbacks
}: Props) {
  const colors = useMapColors();
  const gesture = useMapGesture(camera, size, callbacks);
  const { width, height } = size;
  const isLocal = view.zoom >= MIN_LOCAL_ZOOM;

  const isNearViewport = (item: MapItem) =>
    containsPoint(
      getVisibleBounds(view, size, MOUNT_MARGIN + item.radius * getWorldSize(view.zoom)),
      item,
    );
  const clusters = clusterPoints(items, view.zoom).filter(([item]) => isNearViewport(item));
  // Members in one cell share a circle. Stacked, their fills would hide the map.
  const areasByCell = new Map(
    areas.filter(isNearViewport).map(area => [`${area.x}_${area.y}`, area]),
  );

  // Without streets, rings give the distance and direction from the viewer, or else from the pin.
  const ringCenter = [ownItem, pin].find(item => item && isNearViewport(item)) ?? ownItem ?? pin;
  const rings =
    ringCenter &&
    isLocal &&
    !hasStreets(streets.shownTiles, view) &&
    getRings(ringCenter, view.zoom);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="map"
        style={[styles.canvas, { backgroundColor: isLocal ? colors.land : colors.water }]}
      >
        <BaseMap camera={camera} view={view} size={size} streets={streets} />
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
            {isLocal && ownItem && pin && <BearingLine camera={camera} from={ownItem} to={pin} />}
          </Svg>
          {rings && <RangeRingLabels camera={camera} rings={rings} />}
        </View>
        {clusters.map(cluster => (
          <Anchor key={cluster[0].id} camera={camera} point={cluster[0]}>
            <Marker cluster={cluster} onPress={() => onSelect(cluster)} />
          </Anchor>
        ))}
        {newPinCoordinates && (
          <Anchor camera={camera} point={projectCoordinates(newPinCoordinates)}>
            <IconTile icon={Flag} tone="transmit" shape="circle" />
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
