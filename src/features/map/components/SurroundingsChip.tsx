import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { describeSurroundings } from '../lib/baseMap';
import { type Point, unprojectPoint } from '../lib/projection';

/** Names the town nearest to a point. */
export const SurroundingsChip = memo(function SurroundingsChip(point: Point) {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Icon icon={MapPin} size={15} color="primary" />
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.text}>
        {describeSurroundings(unprojectPoint(point))}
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
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
