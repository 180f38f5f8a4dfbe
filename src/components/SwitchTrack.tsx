import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { makeStyles } from '../theme/theme';

const THUMB_TRAVEL = 18;
const INACTIVE_THUMB_SCALE = 0.7;
const TIMING = { duration: 140 };

/** The picture of a switch. The control around it takes the touch and has the role. */
export function SwitchTrack({ value }: { value: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(value ? 1 : INACTIVE_THUMB_SCALE, TIMING) },
    ],
  }));

  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
  activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.controlOutline,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
