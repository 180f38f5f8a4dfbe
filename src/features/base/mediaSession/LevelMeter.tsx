import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import type { AudioDirection } from '../../../media/MediaSession';
import { useTheme } from '../../../theme/theme';
import { selectIsForeground } from '../connection/connectionSlice';
import { selectAudibleRoomId } from './mediaSessionSlice';

const BAR_COUNT = 8;
const BAR_WIDTH = 3;
const SAMPLE_INTERVAL_MS = 110;
/** Levels this far below full scale show as silence. */
const RANGE_DB = 50;

function toBarRatio(linearLevel: number): number {
  return clamp(1 + (20 * Math.log10(linearLevel)) / RANGE_DB, 0, 1);
}

interface BarProps {
  ratios: SharedValue<number[]>;
  index: number;
  maxHeight: number;
  color: string;
}

function Bar({ ratios, index, maxHeight, color }: BarProps) {
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(Math.max(BAR_WIDTH, (ratios.get()[index] ?? 0) * maxHeight), {
      duration: SAMPLE_INTERVAL_MS,
    }),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, heightStyle]} />;
}

/** The measured audio level of the last second, newest on the right. */
export function LevelMeter({
  direction,
  roomId,
  height = 32,
}: {
  direction: AudioDirection;
  /** The audible room by default. */
  roomId?: string;
  height?: number;
}) {
  const { media, services } = useDependencies();
  const { colors } = useTheme();
  const isForeground = useAppSelector(selectIsForeground);
  const measuredRoomId = useAppSelector(state => roomId ?? selectAudibleRoomId(state));
  const ratios = useSharedValue(new Array<number>(BAR_COUNT).fill(0));

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    async function addSample() {
      const ratio = toBarRatio(await media.getAudioLevel(direction, measuredRoomId));
      ratios.set([...ratios.get().slice(1), ratio]);
    }
    const timer = setInterval(
      () => void addSample().catch(services.crashReporter.reportError),
      SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [direction, isForeground, measuredRoomId, media, ratios, services]);

  return (
    <View aria-hidden testID="level-meter" style={[styles.meter, { height }]}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <Bar
          key={index}
          ratios={ratios}
          index={index}
          maxHeight={height}
          color={direction === 'outgoing' ? colors.transmit : colors.receive}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3.5 },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
