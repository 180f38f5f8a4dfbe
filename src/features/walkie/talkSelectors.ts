import type { Profile } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectIsOffline } from '../base/connection/connectionSlice';
import { selectAudibleRoom } from '../base/mediaSession/mediaSessionSlice';
import { isAwaitingPeer } from '../base/rooms/roomLabels';
import { selectIsAudioBlocked } from './linkSlice';
import { selectPlayback } from './playbackSlice';
import { selectTurn, type Turn } from './talkSlice';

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
  | 'busy';

export function selectAudibleWalkieRoom(state: RootState) {
  const room = selectAudibleRoom(state);
  return room?.mode === 'walkie' ? room : undefined;
}

export function selectAudibleWalkieRoomId(state: RootState): string | undefined {
  return selectAudibleWalkieRoom(state)?.id;
}

/** Returns `Infinity` on a tier without a daily limit. */
export function selectRemainingAirtimeSec({ account: { user } }: RootState): number {
  return Math.max(0, (user?.limits.dailyAirtimeSec ?? Infinity) - (user?.airtimeTodaySec ?? 0));
}

export function selectHasOutage(state: RootState): boolean {
  const { isMediaConnected, isSuspended } = state.mediaSession;
  return selectAudibleWalkieRoomId(state) !== undefined && !isMediaConnected && !isSuspended;
}

/** Returns the room's open turn, unless it is the user's own. */
export function selectOtherMemberTurn(state: RootState, roomId: string): Turn | undefined {
  const turn = selectTurn(state, roomId);
  return turn?.speaker.id === state.account.user?.id ? undefined : turn;
}

type IncomingTurn = Pick<Turn, 'turnId' | 'speaker'>;

/** Returns the turn that is playing, or else the open turn, whose audio is about to arrive. */
function selectIncomingTurn(state: RootState): IncomingTurn | undefined {
  const roomId = selectAudibleWalkieRoomId(state);
  return roomId && !selectIsAudioBlocked(state)
    ? (selectPlayback(state) ?? selectOtherMemberTurn(state, roomId))
    : undefined;
}

/** Also returns the speaker for whom a waking phone is still connecting. */
export function selectIncomingSpeaker(state: RootState): Profile | undefined {
  return selectIncomingTurn(state)?.speaker;
}

/** Returns the turn that the user hears now: live, late or replayed. */
export function selectAudibleTurn(state: RootState): IncomingTurn | undefined {
  return state.mediaSession.isMediaConnected ? selectIncomingTurn(state) : undefined;
}

/** Returns what keeps the user from talking in the audible room whatever the channel does. */
export function selectTalkRestriction(state: RootState): TalkAvailability | undefined {
  const room = selectAudibleWalkieRoom(state);
  if (!room?.permissions.includes('speak')) {
    return room?.membership.mutedByHost ? 'muted' : 'listener';
  }
  if (isAwaitingPeer(room)) {
    return 'notAccepted';
  }
  if (selectRemainingAirtimeSec(state) === 0) {
    return 'airtime';
  }
  return state.mediaSession.isMicrophoneDenied ? 'microphoneDenied' : undefined;
}

export function selectTalkAvailability(
  state: RootState,
  roomId: string | undefined,
): TalkAvailability {
  if (!roomId || roomId !== selectAudibleWalkieRoomId(state)) {
    return 'notListening';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  if (state.mediaSession.isInterrupted) {
    return 'interrupted';
  }
  if (selectIsAudioBlocked(state)) {
    return 'audioBlocked';
  }
  const restriction = selectTalkRestriction(state);
  if (restriction) {
    return restriction;
  }
  // A press interrupts a replay, but not a turn that the user has yet to hear.
  if (selectAudibleTurn(state) && selectPlayback(state)?.kind !== 'replay') {
    return 'busy';
  }
  return state.mediaSession.isMediaConnected ? 'ready' : 'connecting';
}
