import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { describeSurroundings } from '../lib/baseMap';
import { type Point, unprojectPoint } from '../lib/projection';
import { useUnitSystem } from '../useUnitSystem';

/** Names the town nearest to a point. */
export const SurroundingsChip = memo(function SurroundingsChip(point: Point) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  return (
    <View style={styles.chip}>
      <Text variant="micro" align="center" maxFontSizeMultiplier={1.2} style={styles.text}>
        {describeSurroundings(unprojectPoint(point), unitSystem)}
      </Text>
    </View>
  );
});

const useStyles = makeStyles(({ radius, raisedSurface, spacing }) => ({
  chip: {
    ...raisedSurface,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
