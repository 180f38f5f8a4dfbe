import Power from 'lucide-react-native/icons/power';
import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import {
  roomSwitchedOff,
  selectWalkieRoomIds,
} from '../../../features/base/mediaSession/mediaSessionSlice';
import { isOnStage } from '../../../features/base/rooms/isOnStage';
import { RoomTheme } from '../../../features/base/rooms/RoomTheme';
import { CompactTalkButton } from '../../../features/walkie/components/CompactTalkButton';
import { MissedTurnsButton } from '../../../features/walkie/components/MissedTurnsButton';
import { chooseTalkRoom } from '../../../features/walkie/listeningThunks';
import { makeStyles } from '../../../theme/theme';
import { RoomRow } from './RoomRow';

function describePresence(room: Room): string {
  if (room.mode === 'conference') {
    return 'You’re in a call';
  }
  return room.mode === 'podium' && isOnStage(room) ? 'You’re on stage' : 'You’re listening to';
}

/** The user's talk room, call or broadcast, at the top of the Rooms list. */
export function AudibleRoomCard({ room }: { room: Room }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasOtherRooms = useAppSelector(state =>
    selectWalkieRoomIds(state).some(id => id !== room.id),
  );
  const isTalkRoomLost = useAppSelector(state => state.mediaSession.isTalkRoomLost);
  const isWalkie = room.mode === 'walkie';
  const stopProps = {
    icon: Power,
    label: room.mode === 'conference' ? 'Leave call' : 'Stop listening',
    variant: 'secondary',
    onPress: () => dispatch(roomSwitchedOff(room.id)),
  } as const;

  return (
    <>
      <View>
        <SectionHeader
          title={
            isWalkie && hasOtherRooms && !isTalkRoomLost ? 'Talk room' : describePresence(room)
          }
        />
        <MissedTurnsButton room={room} style={styles.missedTurns} />
      </View>
      <Card style={styles.card}>
        <RoomRow room={room} isInCard />
        {isWalkie ? (
          <View style={styles.controls}>
            <View style={styles.talkButton}>
              <RoomTheme color={room.color}>
                {isTalkRoomLost ? (
                  <Button
                    label="Make this my talk room"
                    variant="tonal"
                    maxFontSizeMultiplier={1.4}
                    onPress={() => dispatch(chooseTalkRoom(room.id))}
                  />
                ) : (
                  <CompactTalkButton roomId={room.id} shape="wide" isInList />
                )}
              </RoomTheme>
            </View>
            <IconButton {...stopProps} size={52} />
          </View>
        ) : (
          <Button {...stopProps} />
        )}
        {!isWalkie && hasOtherRooms && (
          <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.footer}>
            Your radio is paused until you leave.
          </Text>
        )}
      </Card>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: 0, paddingTop: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  talkButton: { flex: 1 },
  // Beside the title, so that no row moves when it comes or goes.
  missedTurns: {
    position: 'absolute',
    top: -9,
    right: -spacing.md,
    backgroundColor: 'transparent',
  },
  footer: { marginTop: spacing.sm },
}));
