import Flag from 'lucide-react-native/icons/flag';
import { useWindowDimensions, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { lightColors } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { FormerKeyLabel } from '../../base/encryption/components/FormerKeyLabel';
import { useToast } from '../../base/toast/useToast';
import { describeDistance, type MeetPinItem } from '../lib/mapItems';
import type { Coordinates } from '../lib/projection';
import { DirectionsButton } from './DirectionsButton';

/** In points at the default text size. A narrower screen shows the button's icon only. */
const MIN_LABELLED_BUTTON_WIDTH = 375;

const EMPTY_TEXTS = { title: 'Set a meeting point', subtitle: 'Touch and hold the map' };
const LOCKED_TEXTS = { title: 'Meeting point is locked', subtitle: 'Waiting for a member’s phone' };

function describeMeetPin(pin: MeetPinItem, origin?: Coordinates) {
  const subtitle = origin ? describeDistance(origin, pin) : `Pinned by ${pin.creatorName}`;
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
  const toast = useToast();
  const { width, fontScale } = useWindowDimensions();
  const placeholderTexts = hasLockedPin ? LOCKED_TEXTS : EMPTY_TEXTS;
  const { title, subtitle } = pin ? describeMeetPin(pin, origin) : placeholderTexts;

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.row, styles.fill]}>
        <IconTile
          icon={Flag}
          size={MIN_TOUCH_SIZE}
          tone="transmit"
          accentColor={pin && lightColors.transmit}
        />
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
          {pin?.hasFormerKey && <FormerKeyLabel />}
        </View>
      </Touchable>
      {pin && (
        <DirectionsButton
          pin={pin}
          size={width / fontScale < MIN_LABELLED_BUTTON_WIDTH ? 'icon' : 'compact'}
          onError={toast.showMessage}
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
