import { memo } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import type { MapColors } from '../../../theme/mapColors';
import { fonts } from '../../../theme/typography';
import { LABEL_KINDS, type LabelKind, type MapLabel } from '../lib/labels';
import { Anchor } from './Anchor';
import type { ReadonlyCamera } from './sharedCamera';
import { useMapColors } from './useMapColors';

const DOT_CLEARANCE = 12;
const CAPITALS: TextStyle = { textTransform: 'uppercase', letterSpacing: 1 };

const APPEARANCES: Record<
  LabelKind,
  { color: keyof MapColors; style?: TextStyle; hasDot?: boolean }
> = {
  ocean: { color: 'waterLabel', style: { fontFamily: fonts.medium, letterSpacing: 0.6 } },
  country: { color: 'minorLabel', style: CAPITALS },
  city: { color: 'label', hasDot: true },
  town: { color: 'minorLabel', hasDot: true },
  district: { color: 'minorLabel', style: CAPITALS },
  street: { color: 'minorLabel', style: { fontFamily: fonts.medium } },
  park: { color: 'parkLabel' },
  landmark: { color: 'minorLabel', hasDot: true },
};

interface Props {
  camera: ReadonlyCamera;
  label: MapLabel;
}

export const BaseMapLabel = memo(function BaseMapLabel({ camera, label }: Props) {
  const colors = useMapColors();
  const { color, style, hasDot } = APPEARANCES[label.kind];
  const textStyle = {
    color: colors[color],
    fontSize: LABEL_KINDS[label.kind].fontSize,
    textShadowColor: label.kind === 'ocean' ? colors.water : colors.land,
    transform: [{ translateY: hasDot ? -DOT_CLEARANCE : 0 }, { rotate: `${label.angle}deg` }],
  };

  return (
    <Anchor camera={camera} point={label}>
      {hasDot && (
        <View style={[styles.dot, { borderColor: colors[color], backgroundColor: colors.land }]} />
      )}
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, textStyle, style]}>
        {label.text}
      </Text>
    </Anchor>
  );
});

const styles = StyleSheet.create({
  text: { fontFamily: fonts.bold, paddingHorizontal: 4, textShadowRadius: 3 },
  dot: { position: 'absolute', width: 6, height: 6, borderRadius: 3, borderWidth: 1.5 },
});
