import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { formatDistance, getRoundDistanceM } from '../lib/distance';
import { getMetersPerUnit, getWorldSize } from '../lib/projection';
import type { LayerProps } from './BaseMap';
import { readCamera } from './sharedCamera';
import { useMapColors } from './useMapColors';

const TARGET_WIDTH = 64;
/** Bounds the bar in the frames between a jump of the camera and the next render. */
const MAX_WIDTH = 120;

export function ScaleBar({ camera, view }: Pick<LayerProps, 'camera' | 'view'>) {
  const color = useMapColors().minorLabel;
  const distanceM = getRoundDistanceM(
    (TARGET_WIDTH * getMetersPerUnit(view)) / getWorldSize(view.zoom),
  );
  const length = useAnimatedStyle(() => {
    const current = readCamera(camera);
    const width = (distanceM / getMetersPerUnit(current)) * getWorldSize(current.zoom);
    return { width: Math.min(Math.round(width), MAX_WIDTH) };
  });

  return (
    <View accessible role="img" aria-label={`Scale: ${formatDistance(distanceM)}`}>
      <Text variant="micro" maxFontSizeMultiplier={1.3} style={{ color }}>
        {formatDistance(distanceM)}
      </Text>
      <Animated.View style={[styles.bar, { borderColor: color }, length]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
