import { shallowEqual } from 'react-redux';

import type { Profile } from '../../api/generated';
import { type RootState, useAppSelector } from '../../app/redux';
import { selectIsBlocked } from '../base/blocks/blocksSlice';
import { selectIsRoomConnected } from '../base/mediaSession/mediaSessionSlice';
import { selectAudibleTurn, selectIncomingRoom } from './playbackSelectors';
import { selectPlayback } from './playbackSlice';
import { selectListenedRoom, selectOtherMemberTurn } from './talkSelectors';
import { selectTalkStatus, selectTurn, type Turn } from './talkSlice';

export interface CurrentSpeaker {
  profile: Profile;
  title: string;
  tone: 'transmit' | 'receive';
  direction: 'outgoing' | 'incoming';
  /** `false` for a turn that waits for another room, whose room is switched off, or whose speaker is blocked. */
  isAudible: boolean;
  isBlocked?: boolean;
  /** Absent once the speaker has released the floor. */
  openTurn?: Turn;
}

function selectShownTurn(state: RootState, roomId: string) {
  if (selectListenedRoom(state, roomId) && !selectIsRoomConnected(state, roomId)) {
    return undefined;
  }
  return selectIncomingRoom(state)?.id === roomId
    ? selectAudibleTurn(state)
    : selectOtherMemberTurn(state, roomId);
}

function selectCurrentSpeaker(state: RootState, roomId: string): CurrentSpeaker | undefined {
  const { user } = state.account;
  const openTurn = selectTurn(state, roomId);
  if (user && openTurn?.speaker.id === user.id && selectTalkStatus(state) === 'transmitting') {
    return {
      profile: user,
      title: 'You’re on air',
      openTurn,
      tone: 'transmit',
      direction: 'outgoing',
      isAudible: true,
    };
  }
  const incomingTurn = selectShownTurn(state, roomId);
  if (!incomingTurn) {
    return undefined;
  }
  const { speaker, turnId } = incomingTurn;
  const playback = selectPlayback(state);
  const isReplay = playback?.turnId === turnId && playback.kind === 'replay';
  const isBlocked = selectIsBlocked(state, speaker.id);
  const liveTitle = isBlocked ? 'Blocked person talking' : `${speaker.displayName} is talking`;
  return {
    profile: speaker,
    title: isReplay ? `Replaying ${speaker.displayName}` : liveTitle,
    openTurn: openTurn?.turnId === turnId ? openTurn : undefined,
    tone: 'receive',
    direction: 'incoming',
    isAudible: selectIncomingRoom(state)?.id === roomId,
    isBlocked,
  };
}

/** Returns whom the user hears from the room, or else who has its floor. */
export function useCurrentSpeaker(roomId: string | undefined): CurrentSpeaker | undefined {
  return useAppSelector(
    state => (roomId ? selectCurrentSpeaker(state, roomId) : undefined),
    shallowEqual,
  );
}
