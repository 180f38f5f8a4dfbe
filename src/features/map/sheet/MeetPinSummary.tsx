import Flag from 'lucide-react-native/icons/flag';
import { useWindowDimensions, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { FormerKeyLabel } from '../../base/encryption/components/FormerKeyLabel';
import type { UnitSystem } from '../lib/distance';
import { describeDistance, type MeetPinItem } from '../lib/mapItems';
import type { Coordinates } from '../lib/projection';
import { useUnitSystem } from '../useUnitSystem';
import { DirectionsButton } from './DirectionsButton';

/** In points at the default text size. A narrower screen shows the button's icon only. */
const MIN_LABELLED_BUTTON_WIDTH = 375;

const EMPTY_TEXTS = { title: 'Set a meeting point', subtitle: 'Show everyone where to go' };
const LOCKED_TEXTS = {
  title: 'Meeting point is locked',
  subtitle: 'Opens when another member is online',
};

function describeMeetPin(pin: MeetPinItem, unitSystem: UnitSystem, origin?: Coordinates) {
  const subtitle = origin ? describeDistance(origin, pin, unitSystem) : `Set by ${pin.creatorName}`;
  return { title: pin.name, subtitle };
}

interface Props {
  pin?: MeetPinItem;
  /** The room has a pin that this phone cannot decrypt yet. */
  hasLockedPin: boolean;
  origin?: Coordinates;
  onPress: () => void;
}

/** The newest pin, or an invitation to drop one. */
export function MeetPinSummary({ pin, hasLockedPin, origin, onPress }: Props) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { width, fontScale } = useWindowDimensions();
  const placeholderTexts = hasLockedPin ? LOCKED_TEXTS : EMPTY_TEXTS;
  const { title, subtitle } = pin ? describeMeetPin(pin, unitSystem, origin) : placeholderTexts;

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.row, styles.fill]}>
        <IconTile icon={Flag} size={MIN_TOUCH_SIZE} isFilled={pin !== undefined} />
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
          {pin?.hasFormerKey && <FormerKeyLabel />}
        </View>
      </Touchable>
      {pin && (
        <DirectionsButton
          destination={pin}
          isIconOnly={width / fontScale < MIN_LABELLED_BUTTON_WIDTH}
        />
      )}
    </View>
  );
}

export function MeetPinSummarySkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.row}>
      <Skeleton width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} borderRadius={15} />
      <View style={styles.skeletonLines}>
        <Skeleton width="45%" height={14} />
        <Skeleton width="70%" height={11} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  skeletonLines: { flex: 1, gap: spacing.sm },
}));
