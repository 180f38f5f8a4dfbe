import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/theme';
import { useMapColors } from '../viewport/useMapColors';

/** In screen points. The head stands clear of a member's disc on the same spot. */
export const PIN_HEAD_OFFSET = 34;
const HEAD_SIZE = 36;
const POINT_SIZE = 26;

/** The view is the pin's head. Its tip is `PIN_HEAD_OFFSET` below the centre. */
export function MeetPinSymbol() {
  const { colors } = useTheme();
  const { markerBorder } = useMapColors();
  const paint = { fill: colors.primary, stroke: markerBorder, strokeWidth: 2 };
  return (
    <View style={styles.head}>
      <Svg width={HEAD_SIZE} height={HEAD_SIZE + PIN_HEAD_OFFSET} style={styles.pin}>
        <Circle cx={HEAD_SIZE / 2} cy={HEAD_SIZE / 2 + PIN_HEAD_OFFSET} r={4} {...paint} />
        <Path d="M18 46L5 29A17 17 0 1 1 31 29Z" strokeLinejoin="round" {...paint} />
      </Svg>
      <View>
        <Icon icon={Flag} size={17} color="onPrimary" />
      </View>
    </View>
  );
}

export function SitePointSymbol() {
  const { markerBorder, sitePoint } = useMapColors();
  return (
    <View style={[styles.point, { borderColor: markerBorder, backgroundColor: sitePoint }]}>
      <Icon icon={Signpost} size={14} color="onAccent" />
    </View>
  );
}

/** The view's centre is the point's position. */
export function NewPointSymbol({ type }: { type: 'pin' | 'point' }) {
  return type === 'pin' ? (
    <View style={styles.newPin}>
      <MeetPinSymbol />
    </View>
  ) : (
    <SitePointSymbol />
  );
}

const styles = StyleSheet.create({
  newPin: { top: -PIN_HEAD_OFFSET },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: { position: 'absolute', top: 0, left: 0 },
  point: {
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderRadius: 9,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
