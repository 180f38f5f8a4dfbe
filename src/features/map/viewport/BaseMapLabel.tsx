import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { MAP_COLORS } from '../../../theme/mapColors';
import { fonts } from '../../../theme/typography';
import {
  DOT_TEXT_OFFSET,
  getLabelLayout,
  ICON_SIZE,
  ICON_TEXT_LINE_HEIGHT,
  ICON_TEXT_WIDTH,
} from '../lib/labelLayout';
import type { MapLabel } from '../lib/labels';
import { Anchor } from './Anchor';
import { LABEL_APPEARANCES } from './labelAppearances';
import type { ReadonlyCamera } from './sharedCamera';
import { useMapScheme } from './useMapColors';

const GLYPH_SIZE = 10;
/** Keeps the halo inside the text's own bounds, where Android draws it. */
const HALO_PADDING = 4;

interface Props {
  camera: ReadonlyCamera;
  label: MapLabel;
  /** In projected units. A label further north is hidden. */
  minY: DerivedValue<number>;
}

export const BaseMapLabel = memo(function BaseMapLabel({ camera, label, minY }: Props) {
  const { y } = label;
  const isHidden = useDerivedValue(() => y < minY.get());
  const appScheme = useMapScheme();
  const colors = MAP_COLORS[label.scheme ?? appScheme];
  const { fontSize, symbol, isUpperCase } = getLabelLayout(label.kind);
  const { color: colorName, icon: Glyph, isIconFilled } = LABEL_APPEARANCES[label.kind];
  const color = colors[colorName];
  const isOnWater = label.kind === 'ocean' || label.kind === 'water';
  const outline = { borderColor: color, backgroundColor: colors.land };

  return (
    <Anchor camera={camera} point={label} isHidden={isHidden}>
      {symbol === 'dot' && <View style={[styles.dot, outline]} />}
      {Glyph && (
        <View style={[styles.icon, { backgroundColor: color }]}>
          <Glyph
            size={GLYPH_SIZE}
            color={colors.land}
            fill={isIconFilled ? colors.land : 'none'}
            strokeWidth={isIconFilled ? 1.5 : 2.6}
          />
        </View>
      )}
      <Text
        allowFontScaling={false}
        style={[
          styles.text,
          { color, fontSize, textShadowColor: isOnWater ? colors.water : colors.land },
          { transform: [{ rotate: `${label.angle}deg` }] },
          symbol === 'dot' && styles.aboveDot,
          symbol === 'icon' && styles.belowIcon,
          isUpperCase && styles.upperCase,
          isOnWater && styles.water,
          label.kind === 'route' && [styles.shield, outline],
        ]}
      >
        {label.text}
      </Text>
    </Anchor>
  );
});

const styles = StyleSheet.create({
  text: {
    fontFamily: fonts.bold,
    textAlign: 'center',
    paddingHorizontal: HALO_PADDING,
    textShadowRadius: 3,
  },
  aboveDot: { transform: [{ translateY: -DOT_TEXT_OFFSET }] },
  belowIcon: {
    position: 'absolute',
    top: '50%',
    width: ICON_TEXT_WIDTH + 2 * HALO_PADDING,
    marginTop: ICON_SIZE / 2 + 1,
    lineHeight: ICON_TEXT_LINE_HEIGHT,
  },
  upperCase: { textTransform: 'uppercase', letterSpacing: 1 },
  water: { fontFamily: fonts.medium, letterSpacing: 0.6 },
  shield: { borderWidth: 1, borderRadius: 4, overflow: 'hidden', paddingHorizontal: 3 },
  dot: { position: 'absolute', width: 6, height: 6, borderRadius: 3, borderWidth: 1.5 },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: ICON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
