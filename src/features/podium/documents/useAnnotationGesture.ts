import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PagePoint } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import type { Size } from '../../../components/useMeasuredSize';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import type { PageAddress } from './documentSlice';
import { drawSegment } from './documentThunks';
import { toPagePoint } from './lib/pageGeometry';
import { PointBatcher } from './lib/PointBatcher';

const POINTER_INTERVAL_MS = 50;
const MIN_INK_INTERVAL_MS = 100;
/** The server forwards each segment to every listener, so a large audience gets longer segments. */
const MAX_INK_DELIVERIES_PER_MS = 10;
/** A fraction of the page. */
const MIN_POINT_DISTANCE = 0.004;

/** Points or draws with the selected tool. `touchPoints` follows the finger on the UI thread. */
export function useAnnotationGesture(page: PageAddress, size: Size) {
  const dispatch = useAppDispatch();
  const { realtime } = useDependencies();
  const { listenerCount, permissions } = useRoom();
  const { id: userId } = useCurrentUser();
  const tool = useAppSelector(state => state.document.tool);
  const color = useAppSelector(state => state.document.inkColor);
  const isOnline = useAppSelector(selectIsOnline);
  const touchPoints = useSharedValue<PagePoint[]>([]);
  const batcherRef = useRef<PointBatcher>(null);

  function sendPointer(point: PagePoint | null) {
    realtime.send({ type: 'doc.pointer', ...page, point });
  }

  function createBatcher(): PointBatcher {
    if (tool === 'pointer') {
      return new PointBatcher(POINTER_INTERVAL_MS, points => sendPointer(points.at(-1) ?? null));
    }
    const strokeId = randomUUID();
    return new PointBatcher(
      Math.max(MIN_INK_INTERVAL_MS, listenerCount / MAX_INK_DELIVERIES_PER_MS),
      (points, offset) =>
        void dispatch(drawSegment(page, userId, { strokeId, color, offset, points })),
    );
  }

  function addPoint(point: PagePoint) {
    (batcherRef.current ??= createBatcher()).addPoint(point);
  }

  function finishTouch() {
    batcherRef.current?.flush();
    batcherRef.current = null;
    touchPoints.set([]);
    if (tool === 'pointer') {
      sendPointer(null);
    }
  }

  function trackTouch(touch: { x: number; y: number }) {
    'worklet';
    const point = toPagePoint(touch, size);
    const points = touchPoints.get();
    const last = points[points.length - 1];
    if (!last || Math.hypot(point.x - last.x, point.y - last.y) >= MIN_POINT_DISTANCE) {
      touchPoints.set(tool === 'pen' ? [...points, point] : [point]);
      scheduleOnRN(addPoint, point);
    }
  }

  const gesture = Gesture.Pan()
    .enabled(tool !== null && isOnline && permissions.includes('present'))
    .minDistance(0)
    .maxPointers(1)
    .onBegin(touch => {
      touchPoints.set([]);
      trackTouch(touch);
    })
    .onUpdate(trackTouch)
    .onFinalize(() => scheduleOnRN(finishTouch));

  return { gesture, touchPoints, tool, color };
}
