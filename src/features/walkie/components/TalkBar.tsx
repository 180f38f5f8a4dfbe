import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Room } from '../../../api/generated';
import { type RootState, useAppSelector } from '../../../app/redux';
import { TONES } from '../../../theme/colors';
import { makeStyles, useTheme } from '../../../theme/theme';
import { selectIsRoomConnected } from '../../base/mediaSession/mediaSessionSlice';
import { RoomIcon } from '../../base/rooms/RoomIcon';
import { RoomTheme } from '../../base/rooms/RoomTheme';
import { selectIncomingRoom, selectOwnTurnRoomId } from '../playbackSelectors';
import { selectMissedTurns } from '../receiptsSlice';
import { selectListenedRooms, selectTalkRoomId } from '../talkSelectors';
import { useCurrentSpeaker } from '../useCurrentSpeaker';
import { AnswerButton } from './AnswerButton';
import { CompactTalkButton } from './CompactTalkButton';
import { MissedTurnsButton } from './MissedTurnsButton';
import { QuietRoomsStatus, RoomStatus } from './TalkBarStatus';

function selectBarRooms(state: RootState, rooms: Room[]) {
  const findRoom = (roomId?: string | null) => rooms.find(room => room.id === roomId);
  const talkRoom = findRoom(selectTalkRoomId(state));
  return {
    talkRoom,
    shownRoom:
      findRoom(selectOwnTurnRoomId(state) ?? selectIncomingRoom(state)?.id) ??
      talkRoom ??
      rooms.find(room => !selectIsRoomConnected(state, room.id)),
    answerRoom: rooms.find(room => room !== talkRoom && room.id === state.playback.answerRoomId),
    missedRoom: rooms.find(room => selectMissedTurns(state, room.id).length > 0),
  };
}

function ListenedRoomsBar({ rooms }: { rooms: Room[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { answerRoom, missedRoom, shownRoom, talkRoom } = useAppSelector(
    state => selectBarRooms(state, rooms),
    shallowEqual,
  );
  const hasSeveralRooms = useAppSelector(state => selectListenedRooms(state).length > 1);
  const speaker = useCurrentSpeaker(shownRoom?.id);
  const showsMissedTurns = missedRoom !== undefined && !speaker && !answerRoom;
  const isNarrow = showsMissedTurns || answerRoom !== undefined;

  return (
    <View
      testID="talk-bar"
      style={[styles.bar, speaker && { backgroundColor: colors[TONES[speaker.tone].background] }]}
    >
      {shownRoom ? (
        <RoomStatus room={shownRoom} isNarrow={isNarrow} />
      ) : (
        <QuietRoomsStatus rooms={rooms} isNarrow={isNarrow} />
      )}
      {showsMissedTurns && <MissedTurnsButton room={missedRoom} />}
      {answerRoom && (
        <RoomTheme key={answerRoom.id} color={answerRoom.color}>
          <AnswerButton room={answerRoom} />
        </RoomTheme>
      )}
      {talkRoom && (
        <RoomTheme color={talkRoom.color}>
          <CompactTalkButton
            roomId={talkRoom.id}
            roomName={hasSeveralRooms ? talkRoom.name : undefined}
          />
          {hasSeveralRooms && (
            <View aria-hidden style={styles.talkRoomMark}>
              <RoomIcon room={talkRoom} size={20} />
            </View>
          )}
        </RoomTheme>
      )}
    </View>
  );
}

/**
 * Who is heard in which room, the answer control and the talk room's button. `excludedRoomId` is
 * a room whose speaker and button the screen shows by itself.
 */
export function TalkBar({ excludedRoomId }: { excludedRoomId?: string }) {
  const rooms = useAppSelector(selectListenedRooms).filter(room => room.id !== excludedRoomId);
  return rooms.length > 0 ? <ListenedRoomsBar rooms={rooms} /> : null;
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  talkRoomMark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderRadius: 8,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
