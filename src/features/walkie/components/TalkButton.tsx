import { type PropsWithChildren, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../theme/theme';
import { useCurrentSpeaker } from '../useCurrentSpeaker';
import { useTalkDisplay } from '../useTalkDisplay';
import { CountdownRing } from './CountdownRing';
import { RemainingSeconds } from './RemainingSeconds';
import { TalkTouchArea } from './TalkTouchArea';

const MAX_RING_SIZE = 320;
const BUTTON_TO_RING_RATIO = 0.8;
/** The button size that each label variant needs at the default font scale. */
const MIN_SIZE_BY_LABEL_VARIANT = { title: 190, bodyStrong: 130 };
const MAX_LABEL_SCALE = 1.3;
const GLOW_ALPHA_HEX = '4D';

function Highlight({ size }: { size: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="12%" r="75%">
          <Stop offset={0} stopColor={colors.onAccent} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.onAccent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/**
 * The large talk button inside its countdown ring. It takes the space that its parent has left,
 * and `children` are positioned in that space.
 */
export function TalkButton({ roomId, children }: PropsWithChildren<{ roomId: string }>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const display = useTalkDisplay(roomId);
  const speaker = useCurrentSpeaker(roomId);
  const turn = speaker?.openTurn;
  const [ringSize, setRingSize] = useState(0);

  const size = Math.round(ringSize * BUTTON_TO_RING_RATIO);
  const isHighlighted = display.phase !== 'unavailable' && display.availability !== 'notListening';
  const hasTimer = display.phase === 'onAir' && turn;
  const labelVariant = size < MIN_SIZE_BY_LABEL_VARIANT.title || hasTimer ? 'bodyStrong' : 'title';
  const fittingLabelScale = Math.max(1, size / MIN_SIZE_BY_LABEL_VARIANT[labelVariant]);
  const glowStyle = { boxShadow: `0 12px 36px ${colors[display.background]}${GLOW_ALPHA_HEX}` };

  return (
    <View
      testID="talk-button-area"
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setRingSize(Math.min(layout.width, layout.height, MAX_RING_SIZE))
      }
    >
      {ringSize > 0 && (
        <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
          <CountdownRing size={ringSize} turn={turn} color={speaker?.tone ?? 'receive'} />
          <TalkTouchArea
            roomId={roomId}
            display={display}
            style={[styles.button, { width: size, height: size }, isHighlighted && glowStyle]}
          >
            {isHighlighted && <Highlight size={size} />}
            {hasTimer ? (
              <Text
                variant="display"
                color={display.foreground}
                isTabular
                allowFontScaling={false}
                style={{ fontSize: size * 0.33, lineHeight: size * 0.38 }}
              >
                <RemainingSeconds endsAtMs={turn.endsAtMs} />
              </Text>
            ) : (
              <View style={{ marginBottom: size * 0.04 }}>
                <Icon icon={display.icon} size={size * 0.27} color={display.foreground} />
              </View>
            )}
            <Text
              variant={labelVariant}
              color={display.foreground}
              align="center"
              maxFontSizeMultiplier={Math.min(fittingLabelScale, MAX_LABEL_SCALE)}
            >
              {display.label}
            </Text>
          </TalkTouchArea>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1, minHeight: 144, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  button: { paddingHorizontal: spacing.md },
}));
