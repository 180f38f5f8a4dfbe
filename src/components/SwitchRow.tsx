import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { makeStyles } from '../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 18;

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one screen reader element. */
export function SwitchRow({ value, onChange, ...props }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));

  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
        </View>
      }
    />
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
