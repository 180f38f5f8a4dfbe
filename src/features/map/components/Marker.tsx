import { View, type ViewStyle } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { formatAge } from '../../../utils/format';
import type { CaptionSide } from '../lib/captionSide';
import type { Cluster } from '../lib/clusterPoints';
import { isApproximateItem, type MapItem, type MemberItem } from '../lib/mapItems';
import { MarkerDisc } from './MarkerDisc';
import { MeetPinSymbol, PIN_HEAD_OFFSET, SitePointSymbol } from './PlaceSymbols';
import { useItemColor } from './useItemColor';

/** In screen points, from an item's position to the nearer edge of its name. */
const CAPTION_OFFSETS = {
  member: { above: MIN_TOUCH_SIZE / 2, below: MIN_TOUCH_SIZE / 2 },
  point: { above: 15, below: 15 },
  pin: { above: PIN_HEAD_OFFSET + 20, below: 8 },
};

function getCaptionPosition({ type }: MapItem, side: CaptionSide): ViewStyle {
  const offset = CAPTION_OFFSETS[type][side];
  return side === 'above'
    ? { bottom: '50%', marginBottom: offset }
    : { top: '50%', marginTop: offset };
}

interface TagProps {
  name: string;
  detail?: string;
  color: ColorName;
  backgroundColor: string;
}

/** A long name is shortened; the detail never is. */
function Tag({ name, detail, color, backgroundColor }: TagProps) {
  const styles = useStyles();
  const textProps = { variant: 'micro', color, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text {...textProps} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {detail ? <Text {...textProps}>{` · ${detail}`}</Text> : null}
    </View>
  );
}

function describeStaleness({ isStale, isSelf, ageMs }: MemberItem): string | undefined {
  if (!isStale) {
    return undefined;
  }
  return isSelf ? 'last known' : formatAge(ageMs);
}

function describeCluster([item, ...others]: Cluster<MapItem>): string {
  if (others.length > 0) {
    return `${item.name} and ${others.length} more`;
  }
  if (item.type !== 'member') {
    return `${item.type === 'pin' ? 'Meeting' : 'Site'} point: ${item.name}`;
  }
  const precision = item.isApproximate ? 'approximate location' : 'exact location';
  return [item.name, precision, describeStaleness(item)].filter(Boolean).join(', ');
}

/** An approximate position has no dot. */
function AreaTag({ item, age }: { item: MemberItem; age?: string }) {
  return (
    <Tag
      name={item.name}
      detail={age ?? 'approx.'}
      color="onAccent"
      backgroundColor={useItemColor(item)}
    />
  );
}

function MarkerSymbol({ item, age }: { item: MapItem; age?: string }) {
  switch (item.type) {
    case 'pin':
      return <MeetPinSymbol />;
    case 'point':
      return <SitePointSymbol />;
    case 'member':
      return item.isApproximate ? <AreaTag item={item} age={age} /> : <MarkerDisc item={item} />;
  }
}

interface Props {
  cluster: Cluster<MapItem>;
  /** Without it the name is hidden. */
  captionSide?: CaptionSide;
  isSelected: boolean;
  onPress: () => void;
}

/** Shows the first item of a cluster and counts the others. */
export function Marker({ cluster, captionSide, isSelected, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [item] = cluster;
  const age = item.type === 'member' ? describeStaleness(item)?.replace(' ago', '') : undefined;
  const isPin = item.type === 'pin';
  const isHighlighted = isPin || isSelected;

  return (
    <>
      {captionSide && !isApproximateItem(item) && (
        <View aria-hidden style={[styles.caption, getCaptionPosition(item, captionSide)]}>
          <Tag
            name={item.name}
            detail={age}
            color={isHighlighted ? 'onPrimary' : 'onSurface'}
            backgroundColor={isHighlighted ? colors.primary : colors.surface}
          />
        </View>
      )}
      <Touchable
        aria-label={describeCluster(cluster)}
        onPress={onPress}
        style={[styles.target, isPin && styles.pinTarget]}
      >
        <MarkerSymbol item={item} age={age} />
        {cluster.length > 1 && (
          <View style={[styles.count, isPin && styles.pinCount]}>
            <Text variant="micro" color="surface" allowFontScaling={false}>
              +{cluster.length - 1}
            </Text>
          </View>
        )}
      </Touchable>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pinTarget: { top: -PIN_HEAD_OFFSET },
  caption: { position: 'absolute', pointerEvents: 'none' },
  tag: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  name: { maxWidth: 84 },
  count: {
    position: 'absolute',
    top: -5,
    right: -10,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.onSurface,
  },
  // Clear of the name above the pin.
  pinCount: { top: 4, right: -16 },
}));
