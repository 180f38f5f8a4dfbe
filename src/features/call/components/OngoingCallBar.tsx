import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { type RootState, useAppDispatch, useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TopBarLayout } from '../../../components/TopBarLayout';
import { Touchable } from '../../../components/Touchable';
import { routeRequested } from '../../../navigation/navigationSlice';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { listeningStopped } from '../../live/liveSlice';
import { addRecordingPrefix } from '../../recordings/lib/recordingLabels';
import {
  selectCallRoom,
  selectCanSend,
  selectIsCallOnScreen,
  selectIsCameraOn,
  selectIsMicrophoneOn,
  selectIsSharingScreen,
} from '../callSelectors';
import { microphoneSwitched } from '../callSlice';

const BAR_HEIGHT = MIN_TOUCH_SIZE + spacing.xs;

/** The room of a call in which the user takes part, while its own tab is not on screen. */
function selectUnseenCallRoom(state: RootState): Room | undefined {
  const room = selectCallRoom(state);
  const takesPart =
    room?.mode === 'conference' || selectIsMicrophoneOn(state) || selectIsSharingScreen(state);
  return takesPart && !selectIsCallOnScreen(state) ? room : undefined;
}

function selectStatusLabel(state: RootState): string {
  if (!state.live.isMediaConnected) {
    return 'Reconnecting…';
  }
  const microphoneLabel = selectIsMicrophoneOn(state) ? 'Mic on' : 'Muted';
  if (selectIsSharingScreen(state)) {
    return `${microphoneLabel}, sharing screen`;
  }
  return selectIsCameraOn(state) ? `${microphoneLabel}, camera on` : microphoneLabel;
}

function CallBar({ room }: { room: Room }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isMicrophoneOn = useAppSelector(selectIsMicrophoneOn);
  const canSend = useAppSelector(selectCanSend);
  const mediaLabel = useAppSelector(selectStatusLabel);
  const statusLabel = addRecordingPrefix(room, mediaLabel);
  const color = isMicrophoneOn ? 'onTransmit' : 'onPrimary';

  return (
    <View style={[styles.bar, isMicrophoneOn && styles.transmittingBar]}>
      <Touchable
        aria-label={`Return to ${room.name}. ${statusLabel}`}
        onPress={() =>
          dispatch(routeRequested({ name: 'Room', params: { roomId: room.id, screen: 'Live' } }))
        }
        style={styles.status}
      >
        <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {statusLabel}
        </Text>
        <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          Return to {room.name}
        </Text>
      </Touchable>
      <Touchable
        aria-label={isMicrophoneOn ? 'Mute microphone' : 'Unmute microphone'}
        disabled={!canSend}
        onPress={() => dispatch(microphoneSwitched(!isMicrophoneOn))}
        style={styles.action}
      >
        <Icon icon={isMicrophoneOn ? Mic : MicOff} color={color} />
      </Touchable>
      {room.mode === 'conference' && (
        <Touchable
          aria-label="Hang up"
          onPress={() => dispatch(listeningStopped())}
          style={styles.action}
        >
          <Icon icon={PhoneOff} color={color} />
        </Touchable>
      )}
    </View>
  );
}

/** Shows a running call above every other screen. */
export function OngoingCallBar({ children }: PropsWithChildren) {
  const room = useAppSelector(selectUnseenCallRoom);
  return (
    <TopBarLayout bar={room && <CallBar room={room} />} barHeight={BAR_HEIGHT}>
      {children}
    </TopBarLayout>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  bar: {
    flexDirection: 'row',
    height: MIN_TOUCH_SIZE,
    marginTop: spacing.xs,
    marginHorizontal: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  transmittingBar: { backgroundColor: colors.transmit },
  status: { flex: 1, justifyContent: 'center', paddingLeft: 20 },
  action: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
