import { useKeepAwake } from 'expo-keep-awake';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatDuration } from '../../../utils/format';
import { VoiceBar } from './VoiceBar';
import {
  MAX_VOICE_DURATION_MS,
  MIN_VOICE_DURATION_MS,
  recordingEnded,
} from './voiceRecordingSlice';

const COUNTDOWN_SEC = 30;

/** `canSend` is false if the draft has other content, which the user must see before sending. */
export function RecordingBar({ canSend, onSend }: { canSend: boolean; onSend: () => void }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { durationMs, recentLevels } = useAppSelector(state => state.voiceRecording);
  const remainingSec = Math.ceil((MAX_VOICE_DURATION_MS - durationMs) / 1000);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const sendButton = canSend && (
    <IconButton
      icon={ArrowUp}
      label="Send"
      variant="primary"
      disabled={durationMs < MIN_VOICE_DURATION_MS}
      onPress={() => {
        dispatch(recordingEnded('send'));
        onSend();
      }}
    />
  );

  return (
    <VoiceBar onDiscard={() => dispatch(recordingEnded('discard'))} sendButton={sendButton}>
      <View style={styles.dot} />
      <View accessible role="timer">
        <Text variant="label" isTabular maxFontSizeMultiplier={1.2}>
          {formatDuration(durationMs / 1000)}
        </Text>
        <Text variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
          {remainingSec <= COUNTDOWN_SEC ? `${remainingSec} s left` : 'Recording, not live'}
        </Text>
      </View>
      <View aria-hidden style={styles.meter}>
        {recentLevels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: `${level}%` }]} />
        ))}
      </View>
      <IconButton
        icon={CircleStop}
        label="Stop and review"
        variant="plain"
        onPress={() => dispatch(recordingEnded('review'))}
      />
    </VoiceBar>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  dot: {
    width: 10,
    height: 10,
    marginLeft: 14,
    marginRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.error,
  },
  meter: {
    flex: 1,
    height: 26,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: 2,
    marginLeft: spacing.sm,
    overflow: 'hidden',
  },
  bar: { width: 3, minHeight: 3, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
