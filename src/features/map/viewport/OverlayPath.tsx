import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { Camera } from '../lib/camera';
import { readCamera, type ReadonlyCamera } from './sharedCamera';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props extends PathProps {
  camera: ReadonlyCamera;
  /** A worklet that returns path data, in screen points from the centre of the viewport. */
  buildPath: (camera: Camera) => string;
}

/** A path that follows the camera on the UI thread and keeps its stroke width. */
export function OverlayPath({ camera, buildPath, ...props }: Props) {
  const animatedProps = useAnimatedProps(() => ({ d: buildPath(readCamera(camera)) }));
  return <AnimatedPath fill="none" animatedProps={animatedProps} {...props} />;
}
