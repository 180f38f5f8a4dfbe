import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme/theme';
import type { Point } from '../lib/projection';
import { hasStreets } from '../lib/streetTiles';
import { StreetConsentCard } from '../streets/StreetConsentCard';
import { StreetsButton } from '../streets/StreetsButton';
import type { LayerProps } from '../viewport/BaseMap';
import { SurroundingsChip } from './SurroundingsChip';

/** In screen points, from the top of the map. */
export const CONTROLS_HEIGHT = 56;
const MIN_SURROUNDINGS_ZOOM = 10;
const MIN_SURROUNDINGS_WIDTH = 360;

interface Props extends LayerProps {
  viewCenter: Point;
  onLocate: () => void;
  /** Without it the button is hidden. */
  onFit?: () => void;
  onZoom: (zoomChange: number) => void;
}

/** One row along the top of the map. */
export function MapControls({
  camera,
  view,
  size,
  streets,
  viewCenter,
  onLocate,
  onFit,
  onZoom,
}: Props) {
  const styles = useStyles();
  const needsSurroundings =
    size.width >= MIN_SURROUNDINGS_WIDTH &&
    view.zoom >= MIN_SURROUNDINGS_ZOOM &&
    !hasStreets(streets.shownTiles, viewCenter);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.group}>
          <IconButton icon={Minus} label="Zoom out" variant="plain" onPress={() => onZoom(-1)} />
          <IconButton icon={Plus} label="Zoom in" variant="plain" onPress={() => onZoom(1)} />
        </View>
        {needsSurroundings && <SurroundingsChip {...viewCenter} />}
        <View style={styles.group}>
          <StreetsButton camera={camera} size={size} streets={streets} />
          {onFit && (
            <IconButton icon={Scan} label="Show everyone" variant="plain" onPress={onFit} />
          )}
          <IconButton icon={LocateFixed} label="Centre on me" variant="plain" onPress={onLocate} />
        </View>
      </View>
      {streets.isViewCovered && streets.hasConsent === undefined && (
        <View style={styles.row}>
          <StreetConsentCard />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, raisedSurface, spacing }) => ({
  container: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  group: { ...raisedSurface, flexDirection: 'row', borderRadius: radius.pill },
}));
