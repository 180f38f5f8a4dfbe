import CircleStop from 'lucide-react-native/icons/circle-stop';

import { useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { selectAudibleRoom } from '../../base/mediaSession/mediaSessionSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { useRecordingControls } from '../useRecordingControls';
import { RecordingIndicator } from './RecordingIndicator';

/** Also covers the audible room, because its talk button is on the tabs of every other room. */
export function RoomRecordingBar() {
  const styles = useStyles();
  const room = useRoom();
  const audibleRoom = useAppSelector(selectAudibleRoom);
  const { canRecord, isBusy, stopRecording } = useRecordingControls();

  return (
    <>
      {room.recordingStartedAt ? (
        <RecordingIndicator
          startedAt={room.recordingStartedAt}
          label={canRecord ? 'Recording' : undefined}
          style={styles.bar}
        >
          {canRecord && (
            <Touchable
              aria-label="Stop recording"
              disabled={isBusy}
              onPress={stopRecording}
              style={styles.stopButton}
            >
              <Icon icon={CircleStop} size={18} color="error" />
              <Text variant="label" color="error" maxFontSizeMultiplier={1.2}>
                Stop
              </Text>
            </Touchable>
          )}
        </RecordingIndicator>
      ) : null}
      {audibleRoom?.recordingStartedAt && audibleRoom.id !== room.id ? (
        <RecordingIndicator
          startedAt={audibleRoom.recordingStartedAt}
          label={`Recording in ${audibleRoom.name}`}
          style={styles.bar}
        />
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  bar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  stopButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    // The target is taller than the bar, which stays thin to leave room for the talk button.
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    paddingLeft: spacing.md,
  },
}));
