import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { routeRequested } from '../../../navigation/navigationSlice';
import { type ColorName, TONES } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { listeningStopped } from '../../base/mediaSession/mediaSessionSlice';
import { addRecordingPrefix } from '../../base/rooms/addRecordingPrefix';
import { type Device, selectCanSend, selectIsMicrophoneOn } from '../../call/callSelectors';
import { microphoneSwitched } from '../../call/callSlice';
import { RemainingSeconds } from '../../walkie/components/RemainingSeconds';
import { selectTurn } from '../../walkie/talkSlice';
import { type OnAirStatus, selectOnAirDevices } from '../onAirSelectors';
import { stopSending } from '../onAirThunks';

const PILL_HEIGHT = 48;
export const ON_AIR_BAR_HEIGHT = PILL_HEIGHT + spacing.xs;

const DEVICE_LABELS: Record<Device, string> = {
  microphone: 'Mic',
  camera: 'Camera',
  screen: 'Screen',
};

const APPEARANCES: Record<
  OnAirStatus,
  { title: string; foreground: ColorName; background: ColorName }
> = {
  sending: { title: 'You’re on air', foreground: 'onTransmit', background: 'transmit' },
  connecting: { title: 'Connecting…', ...TONES.warning },
  interrupted: { title: 'Mic paused', ...TONES.warning },
  muted: { title: 'You’re muted', ...TONES.primary },
};

function MicrophoneButton({ color }: { color: ColorName }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsMicrophoneOn);
  return (
    <Touchable
      aria-label={isOn ? 'Mute microphone' : 'Unmute microphone'}
      disabled={!useAppSelector(selectCanSend)}
      onPress={() => dispatch(microphoneSwitched(!isOn))}
      style={styles.action}
    >
      <Icon icon={isOn ? Mic : MicOff} color={color} />
    </Touchable>
  );
}

function describeTarget(room: Room | undefined, devices: Device[]): string {
  const deviceLabel = devices.map(device => DEVICE_LABELS[device]).join(' + ');
  if (!room) {
    return `${deviceLabel} · Radio check, only you hear it`;
  }
  return addRecordingPrefix(
    room,
    deviceLabel ? `${deviceLabel} · ${room.name}` : `In ${room.name}`,
  );
}

/** Says what is being sent, stops it, and leads back to `room`, which a radio check lacks. */
export function OnAirBar({ room, status }: { room?: Room; status: OnAirStatus }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const devices = useAppSelector(selectOnAirDevices);
  const turn = useAppSelector(state => room && selectTurn(state, room.id));
  const isOffline = useAppSelector(selectIsOffline);
  const { title: statusTitle, foreground, background } = APPEARANCES[status];
  const title = status === 'connecting' && isOffline ? 'Reconnecting…' : statusTitle;
  const detail = describeTarget(room, devices);
  const textProps = { color: foreground, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

  return (
    <View style={[styles.bar, { backgroundColor: colors[background] }]}>
      {!room || room.mode === 'walkie' ? (
        <View style={styles.action}>
          <Icon icon={Mic} color={foreground} />
        </View>
      ) : (
        <MicrophoneButton color={foreground} />
      )}
      <Touchable
        role="link"
        aria-label={`${title}. ${detail}`}
        accessibilityHint={room && 'Opens the room'}
        isReadOnly={!room}
        onPress={() =>
          room &&
          dispatch(routeRequested({ name: 'Room', params: { roomId: room.id, screen: 'Live' } }))
        }
        style={styles.status}
      >
        <Text variant="label" isTabular {...textProps}>
          {title}
          {turn && (
            <>
              {' · '}
              <RemainingSeconds endsAtMs={turn.endsAtMs} /> s
            </>
          )}
        </Text>
        <Text variant="micro" {...textProps}>
          {detail}
        </Text>
      </Touchable>
      {devices.length > 0 && (
        <Touchable
          aria-label="Stop sending"
          onPress={() => dispatch(stopSending())}
          style={styles.action}
        >
          <View style={[styles.stop, { backgroundColor: colors[foreground] }]}>
            <Text variant="label" {...textProps} color={background}>
              Stop
            </Text>
          </View>
        </Touchable>
      )}
      {room?.mode === 'conference' && (
        <Touchable
          aria-label="Hang up"
          onPress={() => dispatch(listeningStopped())}
          style={styles.action}
        >
          <Icon icon={PhoneOff} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  bar: {
    flexDirection: 'row',
    height: PILL_HEIGHT,
    marginTop: spacing.xs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  status: { flex: 1, justifyContent: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  stop: {
    height: 32,
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
}));
