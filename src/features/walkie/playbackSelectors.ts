import type { Profile, Room } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectIsBlocked } from '../base/blocks/blocksSlice';
import { selectIsRoomConnected } from '../base/mediaSession/mediaSessionSlice';
import { type QueuedTurn, selectPlayback } from './playbackSlice';
import {
  selectAudibleWalkieRoomId,
  selectIsRoomBlocked,
  selectListenedRoom,
  selectListenedRooms,
  selectOtherMemberTurn,
  selectPressRoomId,
  selectTalkAvailability,
} from './talkSelectors';
import { selectTalkState, type Turn } from './talkSlice';

type IncomingTurn = Pick<Turn, 'turnId' | 'speaker'>;

/** Returns the room in which the user is talking, or is about to. */
export function selectOwnTurnRoomId(state: RootState): string | undefined {
  const talkState = selectTalkState(state);
  if (talkState.status !== 'preparing') {
    return 'roomId' in talkState ? talkState.roomId : undefined;
  }
  const roomId = selectPressRoomId(state);
  return selectTalkAvailability(state, roomId) === 'ready' ? roomId : undefined;
}

/** A lower rank plays first. */
function getRank(state: RootState, { priority, roomId, turnId }: QueuedTurn): number {
  if (priority !== 'normal') {
    return priority === 'emergency' ? 0 : 4;
  }
  if (turnId === state.playback.selectedTurnId) {
    return 1;
  }
  return roomId === selectAudibleWalkieRoomId(state) ? 2 : 3;
}

/** Returns the turn that a listener of several rooms is to hear now. */
export function selectNextTurn(state: RootState): QueuedTurn | undefined {
  if (selectOwnTurnRoomId(state)) {
    return undefined;
  }
  return state.mediaSession.connectedRoomIds
    .flatMap(roomId => state.playback.firstTurnByRoom[roomId] ?? [])
    .sort(
      (first, second) =>
        getRank(state, first) - getRank(state, second) || first.queuedAtMs - second.queuedAtMs,
    )[0];
}

/** Returns the room that is playing, or else the one whose open turn is about to. */
export function selectIncomingRoom(state: RootState): Room | undefined {
  const playback = selectPlayback(state);
  if (playback) {
    return selectListenedRoom(state, playback.roomId);
  }
  return selectListenedRooms(state).find(({ id: roomId }) => {
    const turn = selectOtherMemberTurn(state, roomId);
    return (
      turn &&
      !selectIsBlocked(state, turn.speaker.id) &&
      !selectIsRoomBlocked(state, roomId) &&
      (selectOwnTurnRoomId(state) ?? roomId) === roomId &&
      (selectNextTurn(state) ?? turn).turnId === turn.turnId
    );
  });
}

function selectIncomingTurn(state: RootState): IncomingTurn | undefined {
  const room = selectIncomingRoom(state);
  return room && (selectPlayback(state) ?? selectOtherMemberTurn(state, room.id));
}

/** Also returns the speaker for whom a waking phone is still connecting. */
export function selectIncomingSpeaker(state: RootState): Profile | undefined {
  return selectIncomingTurn(state)?.speaker;
}

/** For the system's surfaces, whose title is the talk room. Another room precedes the speaker's name. */
export function selectSpeakerLabel(state: RootState): string | null {
  const room = selectIncomingRoom(state);
  const name = selectIncomingSpeaker(state)?.displayName;
  if (!room || name === undefined) {
    return null;
  }
  return room.id === selectAudibleWalkieRoomId(state)
    ? name
    : `${room.peer ? 'Direct talk' : room.name}: ${name}`;
}

/** iOS activates audio only for a named speaker, and a waiting turn names none until it plays. */
export function selectSystemLabel(state: RootState): string | null {
  const waitingRoom = selectListenedRoom(state, selectNextTurn(state)?.roomId);
  return selectSpeakerLabel(state) ?? waitingRoom?.name ?? null;
}

/** Returns the turn that the user hears now: live, late or replayed. */
export function selectAudibleTurn(state: RootState): IncomingTurn | undefined {
  const room = selectIncomingRoom(state);
  return room && selectIsRoomConnected(state, room.id) ? selectIncomingTurn(state) : undefined;
}

/** The replay of an emergency's turn does not count. */
export function selectIsEmergencyAudible(state: RootState): boolean {
  const turn = selectAudibleTurn(state);
  return (
    turn !== undefined &&
    selectPlayback(state)?.kind !== 'replay' &&
    Object.values(state.talk.emergencyTurnIdByRoom).includes(turn.turnId)
  );
}

/** Whether the user is talking, or a turn is playing or about to. */
export function selectHasTurn(state: RootState): boolean {
  return (
    selectTalkState(state).status !== 'idle' ||
    selectIncomingSpeaker(state) !== undefined ||
    selectNextTurn(state) !== undefined
  );
}
