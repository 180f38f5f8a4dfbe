import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getScreenOffset } from '../lib/camera';
import type { Point } from '../lib/projection';
import { readCamera, type ReadonlyCamera } from './sharedCamera';

const WIDTH = 240;
const HEIGHT = 180;

interface Props {
  camera: ReadonlyCamera;
  point: Point;
  isHidden?: DerivedValue<boolean>;
}

/** Keeps its children centred on `point`, at a constant size. */
export function Anchor({ camera, point: { x, y }, isHidden, children }: PropsWithChildren<Props>) {
  const position = useAnimatedStyle(() => {
    const offset = getScreenOffset(readCamera(camera), { x, y });
    return {
      opacity: isHidden?.get() ? 0 : 1,
      transform: [{ translateX: offset.x }, { translateY: offset.y }],
    };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.anchor, position]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: WIDTH,
    height: HEIGHT,
    marginLeft: -WIDTH / 2,
    marginTop: -HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
