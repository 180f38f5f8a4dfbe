import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { getInitial } from '../../../utils/text';
import type { MemberItem } from '../lib/mapItems';
import { useMapColors } from '../viewport/useMapColors';
import { useItemColor } from './useItemColor';

const RADIUS = 20;
const INNER_RADIUS = 17;

function DiscContent({ item }: { item: MemberItem }) {
  if (item.isStale) {
    return (
      <Text variant="label" color="onAccent" allowFontScaling={false}>
        {getInitial(item.profile.displayName)}
      </Text>
    );
  }
  return <Avatar profile={item.profile} size={2 * INNER_RADIUS} />;
}

/** Marks an exact position with the member's avatar, which is grey once it is stale. */
export function MarkerDisc({ item }: { item: MemberItem }) {
  const { markerBorder, markerShadow } = useMapColors();
  const color = useItemColor(item);
  return (
    <View testID="exact-point" style={[styles.disc, { boxShadow: `0 2px 8px ${markerShadow}` }]}>
      <Svg width={2 * RADIUS} height={2 * RADIUS} style={StyleSheet.absoluteFill}>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={markerBorder} />
        <Circle cx={RADIUS} cy={RADIUS} r={INNER_RADIUS} fill={color} />
      </Svg>
      <View>
        <DiscContent item={item} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
