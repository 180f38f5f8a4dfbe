import Power from 'lucide-react-native/icons/power';
import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { roomSwitchedOff } from '../../../features/base/mediaSession/mediaSessionSlice';
import { RoomTheme } from '../../../features/base/rooms/RoomTheme';
import { RecordingIndicator } from '../../../features/recordings/components/RecordingIndicator';
import { CompactTalkButton } from '../../../features/walkie/components/CompactTalkButton';
import { MissedTurnsButton } from '../../../features/walkie/components/MissedTurnsButton';
import { useCurrentSpeaker } from '../../../features/walkie/useCurrentSpeaker';
import { makeStyles } from '../../../theme/theme';
import { RoomRow } from './RoomRow';

/** The room that the user hears, at the top of the Rooms list. */
export function AudibleRoomCard({ room }: { room: Room }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const speaker = useCurrentSpeaker(room.id);
  const stopProps = {
    icon: Power,
    label: room.mode === 'conference' ? 'Leave call' : 'Stop listening',
    variant: 'secondary',
    onPress: () => dispatch(roomSwitchedOff(room.id)),
  } as const;

  return (
    <>
      <SectionHeader title="You’re in" />
      <Card style={styles.card}>
        <RoomRow room={room} speaker={speaker} />
        {room.recordingStartedAt ? (
          <RecordingIndicator
            startedAt={room.recordingStartedAt}
            label="Being recorded"
            style={styles.indicator}
          />
        ) : null}
        {room.mode === 'walkie' ? (
          <View style={styles.controls}>
            <View style={styles.talkButton}>
              <RoomTheme color={room.color}>
                <CompactTalkButton roomId={room.id} shape="wide" isInList />
              </RoomTheme>
            </View>
            <IconButton {...stopProps} size={52} />
          </View>
        ) : (
          <Button {...stopProps} />
        )}
        <MissedTurnsButton room={room} style={styles.missedTurns} />
      </Card>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: 0, paddingTop: spacing.xs },
  indicator: { marginBottom: spacing.md },
  controls: { flexDirection: 'row', gap: spacing.sm },
  talkButton: { flex: 1 },
  missedTurns: { marginTop: spacing.sm },
}));
