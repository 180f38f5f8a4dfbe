import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { formatDistance, getRoundDistanceM } from '../lib/distance';
import { getMetersPerUnit, getWorldSize } from '../lib/projection';
import { useUnitSystem } from '../useUnitSystem';
import type { LayerProps } from './BaseMap';
import { readCamera } from './sharedCamera';

const TARGET_WIDTH = 48;
/** Bounds the bar in the frames between a jump of the camera and the next render. */
const MAX_WIDTH = 64;

export function ScaleBar({ camera, view }: Pick<LayerProps, 'camera' | 'view'>) {
  const color = useTheme().colors.onSurfaceVariant;
  const unitSystem = useUnitSystem();
  const distanceM = getRoundDistanceM(
    (TARGET_WIDTH * getMetersPerUnit(view)) / getWorldSize(view.zoom),
    unitSystem,
  );
  const text = formatDistance(distanceM, unitSystem);
  const length = useAnimatedStyle(() => {
    const current = readCamera(camera);
    const width = (distanceM / getMetersPerUnit(current)) * getWorldSize(current.zoom);
    return { width: Math.min(Math.round(width), MAX_WIDTH) };
  });

  return (
    <View accessible role="img" aria-label={`Scale: ${text}`} style={styles.row}>
      <Animated.View style={[styles.bar, { borderColor: color }, length]} />
      <Text
        variant="micro"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ color, fontSize: 10 }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
