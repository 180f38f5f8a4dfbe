import type { Room } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectIsOffline } from '../base/connection/connectionSlice';
import {
  selectAudibleRoom,
  selectIsRoomConnected,
  selectSessionRooms,
} from '../base/mediaSession/mediaSessionSlice';
import { isAwaitingPeer } from '../base/rooms/isAwaitingPeer';
import { getPressPriority } from './lib/talkMachine';
import { selectIsAudioBlocked } from './linkSlice';
import { selectPlayback } from './playbackSlice';
import { selectTalkState, selectTurn, type Turn } from './talkSlice';

/** Whether a press can take the floor, or else why not. */
export type TalkAvailability =
  | 'ready'
  | 'connecting'
  | 'audioBlocked'
  | 'notListening'
  | 'offline'
  | 'interrupted'
  | 'muted'
  | 'listener'
  | 'notAccepted'
  | 'airtime'
  | 'microphoneDenied'
  | 'takenOver'
  | 'busy';

const NO_ROOMS: Room[] = [];

/** Returns the first of the walkie rooms that the user hears. */
export function selectAudibleWalkieRoom(state: RootState) {
  const room = selectAudibleRoom(state);
  return room?.mode === 'walkie' ? room : undefined;
}

export function selectAudibleWalkieRoomId(state: RootState): string | undefined {
  return selectAudibleWalkieRoom(state)?.id;
}

/** Returns the walkie rooms that the user hears: none during a call or broadcast. */
export function selectListenedRooms(state: RootState): Room[] {
  return selectAudibleWalkieRoom(state) ? selectSessionRooms(state) : NO_ROOMS;
}

export function selectListenedRoom(state: RootState, roomId: string | null | undefined) {
  return selectListenedRooms(state).find(room => room.id === roomId);
}

/** Returns the room of the main talk button, the Lock Screen and hardware buttons. */
export function selectTalkRoomId(state: RootState): string | undefined {
  return state.mediaSession.isTalkRoomLost ? undefined : selectAudibleWalkieRoomId(state);
}

/** Returns the room that the newest press is for. */
export function selectPressRoomId(state: RootState): string | undefined {
  return state.talk.pressRoomId ?? selectTalkRoomId(state);
}

function selectPressPriority(state: RootState, roomId: string) {
  return roomId === selectPressRoomId(state) ? getPressPriority(selectTalkState(state)) : undefined;
}

/** Returns `Infinity` on a tier without a daily limit. */
export function selectRemainingAirtimeSec({ account: { user } }: RootState): number {
  return Math.max(0, (user?.limits.dailyAirtimeSec ?? Infinity) - (user?.airtimeTodaySec ?? 0));
}

/** Whether any listened room lacks its media connection. */
export function selectHasOutage(state: RootState): boolean {
  return (
    !state.mediaSession.isSuspended &&
    selectListenedRooms(state).some(room => !selectIsRoomConnected(state, room.id))
  );
}

export function selectIsRoomBlocked(state: RootState, roomId: string): boolean {
  return selectIsAudioBlocked(state) && !selectIsRoomConnected(state, roomId);
}

/** Returns the room's open turn, unless it is the user's own. */
export function selectOtherMemberTurn(state: RootState, roomId: string): Turn | undefined {
  const turn = selectTurn(state, roomId);
  return turn?.speaker.id === state.account.user?.id ? undefined : turn;
}

/** Returns what keeps the user from talking in `room` whatever the channel does. */
export function selectTalkRestriction(state: RootState, room: Room): TalkAvailability | undefined {
  if (!room.permissions.includes('speak')) {
    return room.membership.mutedByHost ? 'muted' : 'listener';
  }
  if (isAwaitingPeer(room)) {
    return 'notAccepted';
  }
  if (
    selectRemainingAirtimeSec(state) === 0 &&
    selectPressPriority(state, room.id) !== 'emergency'
  ) {
    return 'airtime';
  }
  return state.mediaSession.isMicrophoneDenied ? 'microphoneDenied' : undefined;
}

export function selectTalkAvailability(
  state: RootState,
  roomId: string | undefined,
): TalkAvailability {
  const room = selectListenedRoom(state, roomId);
  if (!room) {
    return 'notListening';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  if (state.mediaSession.isInterrupted) {
    return 'interrupted';
  }
  if (selectIsRoomBlocked(state, room.id)) {
    return 'audioBlocked';
  }
  const restriction = selectTalkRestriction(state, room);
  if (restriction) {
    return restriction;
  }
  if (!selectIsRoomConnected(state, room.id)) {
    return 'connecting';
  }
  if (selectPressPriority(state, room.id)) {
    return 'ready';
  }
  // A press interrupts a replay and any other room, but not a turn that this room is playing.
  const playback = selectPlayback(state);
  const isBusy =
    playback?.roomId === room.id
      ? playback.kind !== 'replay'
      : selectOtherMemberTurn(state, room.id);
  if (isBusy) {
    return 'busy';
  }
  return state.talk.cooldownRoomId === room.id ? 'takenOver' : 'ready';
}
