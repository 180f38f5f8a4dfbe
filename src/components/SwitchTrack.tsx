import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { makeStyles } from '../theme/theme';

const THUMB_TRAVEL = 18;

/** The picture of a switch. The control around it takes the touch and has the role. */
export function SwitchTrack({ value }: { value: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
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
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.onSurfaceVariant,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
