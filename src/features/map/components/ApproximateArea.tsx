import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { useTheme } from '../../../theme/theme';
import { getScreenOffset } from '../lib/camera';
import type { MemberItem } from '../lib/mapItems';
import { getWorldSize } from '../lib/projection';
import { readCamera, type ReadonlyCamera } from '../viewport/sharedCamera';
import { useItemColor } from './useItemColor';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ApproximateArea({ camera, item }: { camera: ReadonlyCamera; item: MemberItem }) {
  const { isDark } = useTheme();
  const color = useItemColor(item);
  const { x, y, radius } = item;
  const animatedProps = useAnimatedProps(() => {
    const current = readCamera(camera);
    const center = getScreenOffset(current, { x, y });
    return { cx: center.x, cy: center.y, r: radius * getWorldSize(current.zoom) };
  });

  return (
    <AnimatedCircle
      testID="approximate-area"
      animatedProps={animatedProps}
      fill={color}
      fillOpacity={isDark ? 0.26 : 0.16}
      stroke={color}
      strokeWidth={isDark ? 2 : 1.5}
      strokeDasharray="5 4"
    />
  );
}
