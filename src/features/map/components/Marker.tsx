import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { formatAge } from '../../../utils/format';
import type { Cluster } from '../lib/clusterPoints';
import { isApproximateItem, type MapItem } from '../lib/mapItems';
import { MarkerDisc } from './MarkerDisc';
import { useItemColor } from './useItemColor';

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

function getStaleAge(item: MapItem): string | undefined {
  return item.type === 'member' && item.isStale ? formatAge(item.ageMs) : undefined;
}

function describeCluster([item, ...others]: Cluster<MapItem>): string {
  if (others.length > 0) {
    return `${item.name} and ${others.length} more`;
  }
  if (item.type === 'pin') {
    return `Meeting point: ${item.name}`;
  }
  const precision = item.isApproximate ? 'approximate location' : 'exact location';
  return [item.name, precision, getStaleAge(item)].filter(Boolean).join(', ');
}

interface Props {
  cluster: Cluster<MapItem>;
  onPress: () => void;
}

/** Shows the first item of a cluster and counts the others. An approximate position has no dot. */
export function Marker({ cluster, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [item] = cluster;
  const itemColor = useItemColor(item);
  const age = getStaleAge(item)?.replace(' ago', '');
  const isApproximate = isApproximateItem(item);
  const isPin = item.type === 'pin';

  return (
    <>
      {!isApproximate && (
        <View aria-hidden style={styles.caption}>
          <Tag
            name={item.name}
            detail={age}
            color={isPin ? 'onTransmit' : 'onSurface'}
            backgroundColor={isPin ? itemColor : colors.surface}
          />
        </View>
      )}
      <Touchable aria-label={describeCluster(cluster)} onPress={onPress} style={styles.target}>
        {isApproximate ? (
          <Tag
            name={item.name}
            detail={age ?? 'nearby'}
            color="onAccent"
            backgroundColor={itemColor}
          />
        ) : (
          <MarkerDisc item={item} />
        )}
        {cluster.length > 1 && (
          <View style={styles.count}>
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
  caption: {
    position: 'absolute',
    top: '50%',
    marginTop: MIN_TOUCH_SIZE / 2,
    pointerEvents: 'none',
  },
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
}));
