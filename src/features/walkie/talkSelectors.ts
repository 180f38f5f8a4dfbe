import type { Profile } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectIsOffline } from '../base/connection/connectionSlice';
import { selectAudibleRoom } from '../base/mediaSession/mediaSessionSlice';
import { selectTurn } from './talkSlice';

/** Whether a press can take the floor, or else why not. */
export type TalkAvailability =
  | 'ready'
  | 'connecting'
  | 'notListening'
  | 'offline'
  | 'interrupted'
  | 'muted'
  | 'listener'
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

/** Returns the other member whom the user hears now: live, queued for this phone, or replayed. */
export function selectIncomingSpeaker(state: RootState): Profile | undefined {
  const roomId = selectAudibleWalkieRoomId(state);
  const floorHolder = roomId ? selectTurn(state, roomId)?.speaker : undefined;
  return (
    state.replay.playback?.speaker ??
    (floorHolder?.id === state.account.user?.id ? undefined : floorHolder)
  );
}

/** Returns what keeps the user from talking in the audible room whatever the channel does. */
export function selectTalkRestriction(state: RootState): TalkAvailability | undefined {
  const room = selectAudibleWalkieRoom(state);
  if (!room?.permissions.includes('speak')) {
    return room?.membership.mutedByHost ? 'muted' : 'listener';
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
  const restriction = selectTalkRestriction(state);
  if (restriction) {
    return restriction;
  }
  // A press interrupts a replay, but not a turn that the user has yet to hear.
  if (selectIncomingSpeaker(state) && state.replay.playback?.kind !== 'replay') {
    return 'busy';
  }
  return state.mediaSession.isMediaConnected ? 'ready' : 'connecting';
}
