import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlanFrame } from '../lib/planFrame';
import { getWorldSize } from '../lib/projection';
import type { ReadonlyCamera } from '../viewport/sharedCamera';

interface Props {
  camera: ReadonlyCamera;
  frame: SharedValue<PlanFrame>;
  /** Called when a gesture ends. Until then `frame` changes on the UI thread. */
  onChange: (frame: PlanFrame) => void;
}

/** Covers the map, so that a drag, a pinch and a twist act on the plan. */
export function PlanGestureArea({ camera, frame, onChange }: Props) {
  const gesture = useMemo(() => {
    function reportFrame() {
      'worklet';
      scheduleOnRN(onChange, frame.get());
    }

    const pan = Gesture.Pan()
      .averageTouches(true)
      .minDistance(1)
      .onChange(({ changeX, changeY }) => {
        const current = frame.get();
        const worldSize = getWorldSize(camera.zoom.get());
        frame.set({
          ...current,
          x: current.x + changeX / worldSize,
          y: current.y + changeY / worldSize,
        });
      })
      .onEnd(reportFrame);

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange }) => {
        const current = frame.get();
        frame.set({ ...current, size: current.size * scaleChange });
      })
      .onEnd(reportFrame);

    const rotation = Gesture.Rotation()
      .onChange(({ rotationChange }) => {
        const current = frame.get();
        frame.set({
          ...current,
          rotationDeg: current.rotationDeg + (rotationChange * 180) / Math.PI,
        });
      })
      .onEnd(reportFrame);

    return Gesture.Simultaneous(pan, pinch, rotation);
  }, [camera, frame, onChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
