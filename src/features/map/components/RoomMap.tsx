import { impactAsync } from 'expo-haptics';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Profile } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import type { Size } from '../../../components/useMeasuredSize';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { useToast } from '../../base/toast/useToast';
import { getInsetCenter, getPointAtOffset, MIN_LOCAL_ZOOM } from '../lib/camera';
import { createOwnItem, isApproximateItem, isOwnItem } from '../lib/mapItems';
import type { PlanFrame } from '../lib/planFrame';
import { getWorldSize, type Point, unprojectPoint } from '../lib/projection';
import { requestPosition } from '../mapThunks';
import type { SheetPosition } from '../sheet/DraggableSheet';
import { MapLegend } from '../sheet/MapLegend';
import { MapSheet } from '../sheet/MapSheet';
import { AlignmentPanel, type AlignmentTool } from '../site/AlignmentPanel';
import { PlanGestureArea } from '../site/PlanGestureArea';
import { SitePlanRow } from '../site/SitePlanRow';
import { useSitePlan } from '../site/useSitePlan';
import { useCameraTracking } from '../useCameraTracking';
import type { SharedItems } from '../useSharedItems';
import { readCamera } from '../viewport/sharedCamera';
import { useStreetLayer } from '../viewport/useStreetLayer';
import { MapCanvas } from './MapCanvas';
import { CONTROLS_HEIGHT, MapControls } from './MapControls';
import { type NewPoint, NewPointSheet } from './NewPointSheet';
import {
  PLACEMENT_PANEL_HEIGHT,
  PlacementMarker,
  PlacementPanel,
  type UnplacedPoint,
} from './PointPlacement';

/** In screen points. Keeps fitted markers and their names clear of the controls and the sheet. */
const FIT_PADDING = { top: CONTROLS_HEIGHT + 82, right: 56, bottom: 52, left: 56 };
/** The share of the map's width that a new plan covers. */
const NEW_PLAN_WIDTH_RATIO = 0.8;

interface Props {
  shared: SharedItems;
  size: Size;
  /** The height of the tab bar, which lies over the map. */
  bottomInset: number;
  /** Each new object selects its user. */
  focusTarget?: { user: Profile };
}

export function RoomMap({ shared, size, bottomInset, focusTarget }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const user = useCurrentUser();
  const position = useAppSelector(state => state.map.position);
  const isPositionLost = useAppSelector(state => state.map.failure !== undefined);
  const [sheetPosition, setSheetPosition] = useState<SheetPosition>('collapsed');
  const [sheetHeight, setSheetHeight] = useState(0);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [unplacedPoint, setUnplacedPoint] = useState<UnplacedPoint>();
  const [newPoint, setNewPoint] = useState<NewPoint>();
  const [tool, setTool] = useState<AlignmentTool>('move');

  const { plan } = shared;
  const ownItem = useMemo(
    () => position && createOwnItem(user, position, isPositionLost),
    [user, position, isPositionLost],
  );
  const items = useMemo(
    () => [...(ownItem ? [ownItem] : []), ...shared.items.filter(item => !isOwnItem(item))],
    [ownItem, shared.items],
  );
  // `PlacementMarker` replaces the marker of the point that is being moved.
  const movedId = unplacedPoint?.replacedPoint?.id;
  const canvasItems = useMemo(() => items.filter(({ id }) => id !== movedId), [items, movedId]);
  const panelHeight = unplacedPoint ? PLACEMENT_PANEL_HEIGHT : sheetHeight;
  const insets = { ...FIT_PADDING, bottom: FIT_PADDING.bottom + panelHeight + bottomInset };
  const { camera, view, trackItem, ...tracking } = useCameraTracking({ items, plan, size, insets });
  const streets = useStreetLayer(useRoom().id, view, size);
  const sitePlan = useSitePlan(plan);
  const layerProps = { camera, view, size, streets };
  const legend = <MapLegend camera={camera} view={view} streets={streets} />;

  const selectItems = useCallback(
    (itemIds: string[]) => {
      const [itemId] = itemIds;
      setSelectedIds(itemIds);
      setSheetPosition(itemId ? 'half' : 'collapsed');
      if (itemId && itemIds.length === 1) {
        trackItem(itemId);
      }
    },
    [trackItem],
  );

  const placePoint = useCallback(
    (point: Point) => {
      void impactAsync();
      setNewPoint({ type: 'pin', ...unplacedPoint, coordinates: unprojectPoint(point) });
      setUnplacedPoint(undefined);
      selectItems([]);
    },
    [selectItems, unplacedPoint],
  );

  const focusUser = useEffectEvent(({ id, displayName }: Profile) => {
    if (items.some(item => item.id === id)) {
      selectItems([id]);
    } else {
      toast.showMessage(`${displayName} isn’t on this room’s map right now.`);
    }
  });

  useEffect(() => {
    if (focusTarget && shared.isLoaded) {
      focusUser(focusTarget.user);
    }
  }, [focusTarget, shared.isLoaded]);

  /** Returns a square in the middle of the visible map. */
  function getViewFrame(): PlanFrame {
    const current = readCamera(camera);
    return {
      ...getPointAtOffset(current, getInsetCenter(insets)),
      size: (NEW_PLAN_WIDTH_RATIO * size.width) / getWorldSize(current.zoom),
      rotationDeg: 0,
    };
  }

  function startPlacement(point: UnplacedPoint) {
    if (point.replacedPoint) {
      trackItem(point.replacedPoint.id);
    } else {
      tracking.stopTracking();
    }
    setUnplacedPoint(point);
  }

  function pickPlan() {
    tracking.stopTracking();
    setTool(plan || view.zoom >= MIN_LOCAL_ZOOM ? 'move' : 'map');
    sitePlan.pickImage(getViewFrame()).catch(toast.showError);
  }

  function movePlanToView() {
    sitePlan.changeFrame(getViewFrame());
    setTool('move');
  }

  function closeAlignment() {
    sitePlan.closeDraft();
    setSheetPosition('collapsed');
    setTool('move');
  }

  function locateUser() {
    trackItem(user.id);
    void dispatch(requestPosition());
  }

  return (
    <>
      <MapCanvas
        {...layerProps}
        plan={sitePlan.layer}
        items={canvasItems}
        selectedIds={selectedIds}
        areas={shared.items.filter(isApproximateItem).filter(area => position ?? !area.isSelf)}
        ownItem={ownItem}
        newPoint={newPoint}
        onSelect={selectItems}
        onMoveStart={tracking.stopTracking}
        onLongPress={placePoint}
      />
      {unplacedPoint && <PlacementMarker point={unplacedPoint} offset={getInsetCenter(insets)} />}
      {sitePlan.draft && tool !== 'map' && (
        <PlanGestureArea camera={camera} frame={sitePlan.frame} onChange={sitePlan.changeFrame} />
      )}
      <MapControls
        {...layerProps}
        viewCenter={getPointAtOffset(view, getInsetCenter(insets))}
        onLocate={locateUser}
        onFit={items.length > 0 || plan ? tracking.trackAll : undefined}
        onZoom={tracking.changeZoom}
      />
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>
        <View style={styles.panel}>
          {unplacedPoint && (
            <PlacementPanel
              point={unplacedPoint}
              onConfirm={() => placePoint(tracking.trackedItem ?? getViewFrame())}
              onCancel={() => setUnplacedPoint(undefined)}
            >
              {legend}
            </PlacementPanel>
          )}
          {sitePlan.draft && (
            <AlignmentPanel
              draft={sitePlan.draft}
              tool={tool}
              zoom={view.zoom}
              onToolChange={setTool}
              onFrameChange={sitePlan.changeFrame}
              onMoveToView={movePlanToView}
              onClose={closeAlignment}
            >
              {legend}
            </AlignmentPanel>
          )}
          {!unplacedPoint && !sitePlan.draft && (
            <MapSheet
              shared={shared}
              items={items}
              selectedIds={selectedIds}
              origin={position}
              position={sheetPosition}
              maxHeight={size.height - bottomInset - CONTROLS_HEIGHT - 8}
              sitePlanRow={
                <SitePlanRow
                  shared={shared}
                  image={sitePlan.image}
                  onShow={tracking.trackStart}
                  onPick={pickPlan}
                  onAlign={sitePlan.startAlignment}
                />
              }
              footer={legend}
              onSelect={selectItems}
              onPlace={startPlacement}
              onPositionChange={setSheetPosition}
              onHeightChange={setSheetHeight}
            />
          )}
        </View>
      </View>
      <NewPointSheet
        key={newPoint?.replacedPoint?.id}
        point={newPoint}
        hasOwnPin={items.some(item => item.type === 'pin' && item.creatorId === user.id)}
        onChange={setNewPoint}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: { width: '100%', maxWidth: 480 },
}));
