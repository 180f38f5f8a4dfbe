import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { fonts } from '../../../theme/typography';
import type { LayerProps } from '../viewport/BaseMap';
import { ScaleBar } from '../viewport/ScaleBar';
import { useMapColors } from '../viewport/useMapColors';

export function MapLegend({ camera, view, streets }: Omit<LayerProps, 'size'>) {
  const styles = useStyles();
  const { land, minorLabel } = useMapColors();
  return (
    <View style={styles.row}>
      <View style={[styles.backing, { backgroundColor: land }]}>
        <ScaleBar camera={camera} view={view} />
      </View>
      <Text
        variant="micro"
        maxFontSizeMultiplier={1.3}
        style={[styles.backing, styles.attribution, { color: minorLabel, backgroundColor: land }]}
      >
        {streets.shownTiles.length > 0
          ? '© OpenStreetMap contributors'
          : 'Natural Earth · GeoNames'}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  backing: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  attribution: { flexShrink: 1, fontFamily: fonts.medium, fontSize: 10 },
}));
