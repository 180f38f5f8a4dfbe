import Mic from 'lucide-react-native/icons/mic';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TONES } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { LevelMeter } from '../../base/mediaSession/LevelMeter';
import { CountdownRing } from '../../walkie/components/CountdownRing';
import {
  checkEnded,
  checkStarted,
  RADIO_CHECK_ID,
  RECORDING_LIMIT_MS,
  recordingFinished,
} from '../radioCheckSlice';

const RING_SIZE = 176;
const BUTTON_SIZE = 140;

const APPEARANCES = {
  idle: {
    label: 'Start check',
    action: checkStarted(),
    foreground: 'onPrimary',
    background: 'primary',
  },
  connecting: { label: 'Cancel', action: checkEnded(null), ...TONES.primary },
  recording: { label: 'Done', action: recordingFinished(), ...TONES.transmit },
  playing: { label: 'Stop', action: checkEnded(null), ...TONES.receive },
} as const;

export function EchoButton({ disabled }: { disabled: boolean }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { status, recordingEndsAtMs: endsAtMs } = useAppSelector(state => state.radioCheck);
  const { label, action } = APPEARANCES[status];
  const { foreground, background } = disabled ? TONES.neutral : APPEARANCES[status];
  const countdown = { turnId: RADIO_CHECK_ID, endsAtMs, limitMs: RECORDING_LIMIT_MS };

  return (
    <View style={styles.ring}>
      <CountdownRing
        size={RING_SIZE}
        turn={status === 'recording' ? countdown : undefined}
        color="transmit"
      />
      <Touchable
        aria-label={label}
        isReadOnly={disabled}
        onPress={() => dispatch(action)}
        style={[styles.button, { backgroundColor: colors[background] }]}
      >
        {status === 'idle' && <Icon icon={Mic} size={36} color={foreground} />}
        {status === 'connecting' && <ActivityIndicator size="large" color={colors[foreground]} />}
        {status === 'recording' && (
          <LevelMeter direction="outgoing" roomId={RADIO_CHECK_ID} height={36} />
        )}
        {status === 'playing' && (
          <LevelMeter direction="incoming" roomId={RADIO_CHECK_ID} height={36} />
        )}
        <Text variant="bodyStrong" color={foreground} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: BUTTON_SIZE / 2,
  },
});
