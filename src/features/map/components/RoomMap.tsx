import { impactAsync } from 'expo-haptics';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import type { Profile } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import type { Size } from '../../../components/useMeasuredSize';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { toastShown } from '../../base/toast/toastSlice';
import { getInsetCenter, getPointAtOffset } from '../lib/camera';
import type { Cluster } from '../lib/clusterPoints';
import { createOwnItem, isApproximateItem, type MapItem } from '../lib/mapItems';
import { type Coordinates, type Point, unprojectPoint } from '../lib/projection';
import { hasStreets } from '../lib/streetTiles';
import { requestPosition } from '../mapThunks';
import { StreetConsentCard } from '../streets/StreetConsentCard';
import { StreetsButton } from '../streets/StreetsButton';
import { useCameraTracking } from '../useCameraTracking';
import type { SharedItems } from '../useSharedItems';
import { readCamera } from '../viewport/sharedCamera';
import { useMapCamera } from '../viewport/useMapCamera';
import { useStreetLayer } from '../viewport/useStreetLayer';
import { ItemListSheet } from './ItemListSheet';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MapLegend } from './MapLegend';
import { MapPanel } from './MapPanel';
import { MeetPinSheet } from './MeetPinSheet';
import { MeetPinSummary } from './MeetPinSummary';
import { NewMeetPinSheet } from './NewMeetPinSheet';
import { SurroundingsChip } from './SurroundingsChip';

/** In screen points. Keeps fitted markers and their names clear of the controls. */
const FIT_PADDING = { top: 72, right: 76, bottom: 32, left: 56 };
const MIN_ZOOM_BUTTONS_HEIGHT = 264;
const MIN_SURROUNDINGS_ZOOM = 10;

interface Props {
  shared: SharedItems;
  size: Size;
  /** The height of the tab bar, which lies over the map. */
  bottomInset: number;
  /** Each new object moves the camera to its user. */
  focusTarget?: { user: Profile };
  isListOpen: boolean;
  onListClose: () => void;
}

export function RoomMap({
  shared,
  size,
  bottomInset,
  focusTarget,
  isListOpen,
  onListClose,
}: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const position = useAppSelector(state => state.map.position);
  const [footerHeight, setFooterHeight] = useState(0);
  const [clusterIds, setClusterIds] = useState<string[]>();
  const [openPinId, setOpenPinId] = useState<string>();
  const [newPinCoordinates, setNewPinCoordinates] = useState<Coordinates>();

  const ownItem = position && createOwnItem(user, position);
  const pins = shared.items.filter(item => item.type === 'pin');
  const otherMembers = shared.items.filter(item => item.type === 'member' && !item.isSelf);
  const items = [...pins, ...(ownItem ? [ownItem] : []), ...otherMembers];
  const [newestPin] = pins;

  const insets = { ...FIT_PADDING, bottom: FIT_PADDING.bottom + footerHeight };
  const { camera, view } = useMapCamera();
  const streets = useStreetLayer(useRoom().id, view, size);
  const tracking = useCameraTracking({ camera, items, size, insets });
  const viewCenter = getPointAtOffset(view, getInsetCenter(insets));
  const needsConsent = streets.isViewCovered && streets.hasConsent === undefined;
  const needsSurroundings =
    view.zoom >= MIN_SURROUNDINGS_ZOOM && !hasStreets(streets.shownTiles, viewCenter);

  const startNewPin = useCallback((point: Point) => {
    void impactAsync();
    setNewPinCoordinates(unprojectPoint(point));
  }, []);

  const focusUser = useEffectEvent(({ id, displayName }: Profile) => {
    if (items.some(item => item.id === id)) {
      tracking.trackItem(id);
    } else {
      dispatch(toastShown(`${displayName} isn’t on this room’s map right now.`));
    }
  });

  useEffect(() => {
    if (focusTarget && shared.isLoaded) {
      focusUser(focusTarget.user);
    }
  }, [focusTarget, shared.isLoaded]);

  function selectCluster(cluster: Cluster<MapItem>) {
    if (cluster.length === 1 && cluster[0].type === 'pin') {
      setOpenPinId(cluster[0].id);
    } else {
      setClusterIds(cluster.map(({ id }) => id));
    }
  }

  function selectItem({ id, type }: MapItem) {
    tracking.trackItem(id);
    setOpenPinId(type === 'pin' ? id : undefined);
  }

  function selectSummary() {
    if (newestPin) {
      selectItem(newestPin);
    } else {
      startNewPin(getPointAtOffset(readCamera(camera), getInsetCenter(insets)));
    }
  }

  function locateUser() {
    tracking.trackItem(user.id);
    void dispatch(requestPosition());
  }

  return (
    <>
      <MapCanvas
        camera={camera}
        view={view}
        size={size}
        streets={streets}
        items={items}
        areas={shared.items.filter(isApproximateItem).filter(area => position ?? !area.isSelf)}
        ownItem={ownItem}
        pin={newestPin}
        newPinCoordinates={newPinCoordinates}
        onSelect={selectCluster}
        onMoveStart={tracking.stopTracking}
        onLongPress={startNewPin}
      />
      <View style={styles.header}>
        {needsConsent && <StreetConsentCard />}
        {needsSurroundings && !needsConsent && <SurroundingsChip {...viewCenter} />}
        <MapControls
          hasZoomButtons={size.height - footerHeight >= MIN_ZOOM_BUTTONS_HEIGHT}
          onLocate={locateUser}
          onFit={items.length > 0 ? tracking.trackAll : undefined}
          onZoom={tracking.changeZoom}
        >
          <StreetsButton camera={camera} size={size} streets={streets} />
        </MapControls>
      </View>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottomInset }]}
      >
        <MapLegend camera={camera} view={view} streets={streets} />
        <MapPanel shared={shared}>
          <MeetPinSummary
            pin={newestPin}
            hasLockedPin={shared.hasLockedPin}
            origin={position}
            onPress={selectSummary}
          />
        </MapPanel>
      </View>

      <ItemListSheet
        items={isListOpen ? items : clusterIds && items.filter(({ id }) => clusterIds.includes(id))}
        lockedUsers={isListOpen ? shared.lockedUsers : []}
        origin={position}
        onSelect={selectItem}
        onClose={() => {
          setClusterIds(undefined);
          onListClose();
        }}
      />
      <MeetPinSheet
        pin={pins.find(({ id }) => id === openPinId)}
        origin={position}
        onClose={() => setOpenPinId(undefined)}
      />
      <NewMeetPinSheet
        coordinates={newPinCoordinates}
        isReplacement={pins.some(({ creatorId }) => creatorId === user.id)}
        onClose={() => setNewPinCoordinates(undefined)}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.xs,
    gap: 6,
    pointerEvents: 'box-none',
  },
}));
