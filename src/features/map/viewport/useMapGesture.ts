import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../../components/useMeasuredSize';
import { getPointAtOffset, zoomCamera } from '../lib/camera';
import { getWorldSize, type Point } from '../lib/projection';
import { animateCamera, readCamera, type SharedCamera, writeCamera } from './sharedCamera';

const FLING_DECELERATION = 0.995;
const MAX_TAP_DISTANCE = 16;

export interface GestureCallbacks {
  /** The user has begun to move the camera. */
  onMoveStart: () => void;
  onLongPress: (point: Point) => void;
}

/** Pan with a fling, pinch, double tap and long press. The handlers run on the UI thread. */
export function useMapGesture(
  camera: SharedCamera,
  { width, height }: Size,
  { onMoveStart, onLongPress }: GestureCallbacks,
) {
  return useMemo(() => {
    function getOffset(x: number, y: number): Point {
      'worklet';
      return { x: x - width / 2, y: y - height / 2 };
    }

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => {
        cancelAnimation(camera.x);
        cancelAnimation(camera.y);
        cancelAnimation(camera.zoom);
      })
      .onStart(() => scheduleOnRN(onMoveStart))
      .onChange(({ changeX, changeY }) => {
        const current = readCamera(camera);
        writeCamera(camera, {
          ...current,
          ...getPointAtOffset(current, { x: -changeX, y: -changeY }),
        });
      })
      .onEnd(({ velocityX, velocityY }) => {
        const worldSize = getWorldSize(camera.zoom.get());
        camera.x.set(
          withDecay({
            velocity: -velocityX,
            velocityFactor: 1 / worldSize,
            deceleration: FLING_DECELERATION,
          }),
        );
        camera.y.set(
          withDecay({
            velocity: -velocityY,
            velocityFactor: 1 / worldSize,
            deceleration: FLING_DECELERATION,
            clamp: [0, 1],
          }),
        );
      });

    const pinch = Gesture.Pinch()
      .onStart(() => scheduleOnRN(onMoveStart))
      .onChange(({ scaleChange, focalX, focalY }) => {
        writeCamera(
          camera,
          zoomCamera(readCamera(camera), Math.log2(scaleChange), getOffset(focalX, focalY)),
        );
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        scheduleOnRN(onMoveStart);
        animateCamera(camera, zoomCamera(readCamera(camera), 1, getOffset(x, y)));
      });

    const longPress = Gesture.LongPress().onStart(({ x, y }) =>
      scheduleOnRN(onLongPress, getPointAtOffset(readCamera(camera), getOffset(x, y))),
    );

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap, longPress);
  }, [camera, width, height, onMoveStart, onLongPress]);
}
