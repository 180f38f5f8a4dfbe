import { type DimensionValue, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { makeStyles, useTheme } from '../theme/theme';
import { ListCard } from './ListCard';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props {
  width?: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height, borderRadius = 8 }: Props) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor: colors.surfaceVariant },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={46} height={46} borderRadius={16} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={14} />
              <Skeleton width="80%" height={11} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
