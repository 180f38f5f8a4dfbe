import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { fonts } from '../../../theme/typography';
import type { LayerProps } from '../viewport/BaseMap';
import { ScaleBar } from '../viewport/ScaleBar';

/** The sheet's last line, where the scale and the attribution cover nothing on the map. */
export function MapLegend({ camera, view, streets }: Omit<LayerProps, 'size'>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ScaleBar camera={camera} view={view} />
      <Text
        variant="micro"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.2}
        style={styles.attribution}
      >
        {streets.shownTiles.length > 0
          ? '© OpenStreetMap contributors'
          : 'Natural Earth · GeoNames'}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
  attribution: { fontFamily: fonts.medium, fontSize: 10 },
}));
