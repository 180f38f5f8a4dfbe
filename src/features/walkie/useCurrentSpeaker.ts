import type { Profile } from '../../api/generated';
import { type RootState, useAppSelector } from '../../app/redux';
import { selectBlockedUserIds } from '../base/blocks/blocksSlice';
import { selectIsRoomConnected } from '../base/mediaSession/mediaSessionSlice';
import { useCurrentUser } from '../base/session/useCurrentUser';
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

/** Returns whom the user hears from the room, or else who has its floor. */
export function useCurrentSpeaker(roomId: string | undefined): CurrentSpeaker | undefined {
  const user = useCurrentUser();
  const openTurn = useAppSelector(state => (roomId ? selectTurn(state, roomId) : undefined));
  const incomingTurn = useAppSelector(state =>
    roomId ? selectShownTurn(state, roomId) : undefined,
  );
  const isAudible = useAppSelector(state => selectIncomingRoom(state)?.id === roomId);
  const playback = useAppSelector(selectPlayback);
  const blockedUserIds = useAppSelector(selectBlockedUserIds);
  const isTransmitting = useAppSelector(state => selectTalkStatus(state) === 'transmitting');

  if (isTransmitting && openTurn?.speaker.id === user.id) {
    return {
      profile: user,
      title: 'You’re on air',
      openTurn,
      tone: 'transmit',
      direction: 'outgoing',
      isAudible: true,
    };
  }
  if (!incomingTurn) {
    return undefined;
  }
  const { speaker, turnId } = incomingTurn;
  const isReplay = playback?.turnId === turnId && playback.kind === 'replay';
  const isBlocked = blockedUserIds.has(speaker.id);
  const name = isBlocked ? 'A blocked person' : speaker.displayName;
  return {
    profile: speaker,
    title: isReplay ? `Replaying ${speaker.displayName}` : `${name} is talking`,
    openTurn: openTurn?.turnId === turnId ? openTurn : undefined,
    tone: 'receive',
    direction: 'incoming',
    isAudible,
    isBlocked,
  };
}
