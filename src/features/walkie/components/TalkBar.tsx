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

interface Props {
  /** A room whose speaker and button the screen shows by itself. */
  excludedRoomId?: string;
  /** A room whose missed turns the screen lists by itself. */
  replayRoomId?: string;
}

function selectBarRooms(state: RootState, rooms: Room[], replayRoomId?: string) {
  const findRoom = (roomId?: string | null) => rooms.find(room => room.id === roomId);
  const talkRoom = findRoom(selectTalkRoomId(state));
  return {
    talkRoom,
    shownRoom:
      findRoom(selectOwnTurnRoomId(state) ?? selectIncomingRoom(state)?.id) ??
      talkRoom ??
      rooms.find(room => !selectIsRoomConnected(state, room.id)),
    answerRoom: rooms.find(room => room !== talkRoom && room.id === state.playback.answerRoomId),
    missedRoom: rooms.find(
      room => room.id !== replayRoomId && selectMissedTurns(state, room.id).length > 0,
    ),
  };
}

function ListenedRoomsBar({ rooms, replayRoomId }: { rooms: Room[]; replayRoomId?: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { answerRoom, missedRoom, shownRoom, talkRoom } = useAppSelector(
    state => selectBarRooms(state, rooms, replayRoomId),
    shallowEqual,
  );
  const hasSeveralRooms = useAppSelector(state => selectListenedRooms(state).length > 1);
  const speaker = useCurrentSpeaker(shownRoom?.id);
  const showsMissedTurns = missedRoom !== undefined && !speaker && !answerRoom;
  const isNarrow = showsMissedTurns || answerRoom !== undefined;
  const statusShowsTalkRoomIcon = shownRoom === talkRoom && !isNarrow;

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
          {hasSeveralRooms && !statusShowsTalkRoomIcon && (
            <View aria-hidden style={styles.talkRoomMark}>
              <RoomIcon room={talkRoom} size={20} />
            </View>
          )}
        </RoomTheme>
      )}
    </View>
  );
}

/** Who is heard in which room, the answer control and the talk room's button. */
export function TalkBar({ excludedRoomId, replayRoomId }: Props) {
  const rooms = useAppSelector(selectListenedRooms).filter(room => room.id !== excludedRoomId);
  return rooms.length > 0 ? <ListenedRoomsBar rooms={rooms} replayRoomId={replayRoomId} /> : null;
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
