import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useWindowDimensions, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectCanSend, selectIsMicrophoneOn } from '../../call/callSelectors';
import { microphoneSwitched } from '../../call/callSlice';
import { ScreenShareToggle } from '../../call/components/CallToggle';
import { DocumentButton } from '../documents/components/DocumentButton';
import { EndButton } from './EndButton';
import { GoLiveButton } from './GoLiveButton';
import { HandQueueButton } from './HandQueueButton';
import { LeaveStageButton } from './LeaveStageButton';

const CONTROL_SIZE = 48;
const MIN_WIDTH_FOR_HOST_LABEL = 360;

function MicrophoneButton({ hasLabel }: { hasLabel: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsMicrophoneOn);
  const canSend = useAppSelector(selectCanSend);
  const label = isOn ? 'Mute' : 'Unmute';
  const color = isOn ? 'background' : 'onPrimary';

  return (
    <Touchable
      aria-label={label}
      disabled={!canSend}
      style={[styles.microphone, isOn && styles.openMicrophone]}
      onPress={() => dispatch(microphoneSwitched(!isOn))}
    >
      <Icon icon={isOn ? Mic : MicOff} size={20} color={color} />
      {hasLabel && (
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** The controls of hosts, presenters and guests. */
export function SpeakerControls() {
  const styles = useStyles();
  const { state, permissions } = useRoom();
  const { width } = useWindowDimensions();
  const isHost = permissions.includes('controlBroadcast');
  const canPresent = permissions.includes('present');
  const isLive = state === 'live';

  return (
    <View style={[styles.row, !isLive && styles.wrappingRow]}>
      {isLive && <MicrophoneButton hasLabel={!isHost || width >= MIN_WIDTH_FOR_HOST_LABEL} />}
      {isLive && canPresent && <ScreenShareToggle size={CONTROL_SIZE} />}
      {canPresent && <DocumentButton size={CONTROL_SIZE} />}
      {isHost && isLive && <HandQueueButton size={CONTROL_SIZE} />}
      {isHost &&
        (isLive ? <EndButton size={CONTROL_SIZE} /> : <GoLiveButton style={styles.wideButton} />)}
      {!isHost && <LeaveStageButton size={CONTROL_SIZE} hasLabel={!isLive || !canPresent} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  wideButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  microphone: {
    flexGrow: 1,
    height: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  openMicrophone: { backgroundColor: colors.onSurface },
}));
