import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMeasuredSize } from './useMeasuredSize';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 90;

export type SwipeDirection = 'left' | 'right' | 'vertical';

interface Props {
  /** The width of the content divided by its height. The content is fitted to the view. */
  aspectRatio: number;
  /** Called for a swipe while the content is not zoomed. */
  onSwipe?: (direction: SwipeDirection) => void;
}

/** Fills its parent. Pinch or double tap to zoom, and drag to pan. */
export function ZoomableView({ aspectRatio, onSwipe, children }: PropsWithChildren<Props>) {
  const { size, onLayout } = useMeasuredSize();
  const { width, height } = size;
  const contentWidth = Math.min(width, height * aspectRatio);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to the nearest position that leaves no gap beside the content. */
  function animateTransform(nextScale: number, x: number, y: number) {
    'worklet';
    const maxX = Math.max(0, (contentWidth * nextScale - width) / 2);
    const maxY = Math.max(0, ((contentWidth / aspectRatio) * nextScale - height) / 2);
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(clamp(x, -maxX, maxX)));
    offsetY.set(withTiming(clamp(y, -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const ratio = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      // Keeps the point between the fingers where it is.
      offsetX.set(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio));
      offsetY.set(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio));
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    })
    .onEnd(() => animateTransform(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onTouchesDown((_event, gestureState) => {
      // Leaves the drag to a scroll view around this one.
      if (!onSwipe && scale.get() === 1) {
        gestureState.fail();
      }
    })
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const distance = Math.hypot(translationX, translationY);
      if (onSwipe && isCompleted && scale.get() === 1 && distance > SWIPE_DISTANCE) {
        const side = translationX < 0 ? 'left' : 'right';
        scheduleOnRN(onSwipe, Math.abs(translationY) > Math.abs(translationX) ? 'vertical' : side);
      }
      animateTransform(scale.get(), offsetX.get(), offsetY.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateTransform(
        nextScale,
        (x - width / 2) * (1 - nextScale),
        (y - height / 2) * (1 - nextScale),
      );
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} onLayout={onLayout} style={styles.container}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
});
