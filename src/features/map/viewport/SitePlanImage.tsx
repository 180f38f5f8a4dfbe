import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { SitePlan } from '../../../api/generated';
import { useTheme } from '../../../theme/theme';
import { getScreenOffset } from '../lib/camera';
import type { PlanFrame } from '../lib/planFrame';
import { getWorldSize } from '../lib/projection';
import { readCamera, type ReadonlyCamera } from './sharedCamera';

const LAYOUT_SIZE = 512;
/** Shows the streets to which the draft is aligned. */
const DRAFT_OPACITY = 0.6;
/** Most plans are drawn on white. */
const DARK_OPACITY = 0.82;

export interface SitePlanLayer {
  uri: string;
  frame: SharedValue<PlanFrame>;
  /** Absent while the layer shows a draft. */
  savedPlan?: SitePlan;
}

export function SitePlanImage({
  camera,
  uri,
  frame,
  savedPlan,
}: SitePlanLayer & { camera: ReadonlyCamera }) {
  const savedOpacity = useTheme().isDark ? DARK_OPACITY : 1;
  const position = useAnimatedStyle(() => {
    const current = readCamera(camera);
    const { x, y, size, rotationDeg } = frame.get();
    const offset = getScreenOffset(current, { x, y });
    return {
      transform: [
        { translateX: offset.x - LAYOUT_SIZE / 2 },
        { translateY: offset.y - LAYOUT_SIZE / 2 },
        { rotate: `${rotationDeg}deg` },
        { scale: (size * getWorldSize(current.zoom)) / LAYOUT_SIZE },
      ],
    };
  });

  return (
    <Animated.View style={[styles.frame, position]}>
      <Image
        testID="site-plan"
        source={uri}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        style={[StyleSheet.absoluteFill, { opacity: savedPlan ? savedOpacity : DRAFT_OPACITY }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: '50%', top: '50%', width: LAYOUT_SIZE, height: LAYOUT_SIZE },
});
