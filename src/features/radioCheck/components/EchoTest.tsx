import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/colors';
import { makeStyles } from '../../../theme/theme';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { selectIsAudioInUse } from '../radioCheckListeners';
import { checkEnded, type RadioCheckOutcome, type RadioCheckStatus } from '../radioCheckSlice';
import { EchoButton } from './EchoButton';

const TEXTS: Record<
  RadioCheckStatus | RadioCheckOutcome | 'inUse',
  { title: string; message: string; color?: ColorName }
> = {
  idle: {
    title: 'Hear how you sound',
    message: 'Say a few words and they come back to you. Nobody else hears them.',
  },
  connecting: { title: 'Connecting…', message: 'Your microphone isn’t sending yet.' },
  recording: {
    title: 'Say something',
    message: 'Try “Radio check, one, two, three”.',
    color: 'transmit',
  },
  playing: {
    title: 'Playing it back',
    message: 'This is how others will hear you.',
    color: 'receive',
  },
  clear: {
    title: 'Loud and clear',
    message: 'Your voice came back with nothing missing.',
    color: 'receive',
  },
  silent: {
    title: 'We didn’t hear you',
    message: 'Speak up, closer to the phone, and try again.',
    color: 'warning',
  },
  lossy: {
    title: 'You’re breaking up',
    message: 'Some of your voice was lost on the way.',
    color: 'warning',
  },
  blocked: {
    title: 'Audio can’t get through',
    message: 'You’re online, but this network stops voice.',
    color: 'warning',
  },
  noMicrophone: {
    title: 'No microphone',
    message: 'Squelch couldn’t use your microphone.',
    color: 'warning',
  },
  aborted: {
    title: 'The check didn’t finish',
    message: 'Check your connection, then try again.',
    color: 'warning',
  },
  interrupted: {
    title: 'The check was interrupted',
    message: 'Try again when it’s quiet, and stay on this screen.',
  },
  inUse: {
    title: 'Your audio is in use',
    message: 'You can check when the turn or call has ended.',
  },
};

/** Sends a few seconds of speech to the relay, and plays what returns. */
export function EchoTest() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { status, outcome } = useAppSelector(state => state.radioCheck);
  const isAudioInUse = useAppSelector(selectIsAudioInUse);
  const isOnline = useAppSelector(selectIsOnline);
  const { title, message, color } = TEXTS[isAudioInUse ? 'inUse' : (outcome ?? status)];

  useFocusEffect(useCallback(() => () => void dispatch(checkEnded(null)), [dispatch]));

  return (
    <>
      <EchoButton disabled={isAudioInUse || !isOnline} />
      <View role="status" aria-live="polite" style={styles.texts}>
        <Text variant="title" color={color} align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  // Fits a message of two lines, so that the list below stays still.
  texts: {
    gap: spacing.xs,
    minHeight: 72,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
