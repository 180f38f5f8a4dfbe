import type { Profile } from '../../api/generated';
import { useAppSelector } from '../../app/redux';
import { selectAudibleRoomId } from '../base/mediaSession/mediaSessionSlice';
import { useCurrentUser } from '../base/session/useCurrentUser';
import { selectPlayback } from './playbackSlice';
import { selectAudibleTurn, selectOtherMemberTurn } from './talkSelectors';
import { selectTalkStatus, selectTurn, type Turn } from './talkSlice';

export interface CurrentSpeaker {
  profile: Profile;
  title: string;
  tone: 'transmit' | 'receive';
  direction: 'outgoing' | 'incoming';
  /** Absent once the speaker has released the floor. */
  openTurn?: Turn;
}

/** Returns whom the user hears in the audible room, or who has the floor in any other. */
export function useCurrentSpeaker(roomId: string): CurrentSpeaker | undefined {
  const user = useCurrentUser();
  const openTurn = useAppSelector(state => selectTurn(state, roomId));
  const incomingTurn = useAppSelector(state =>
    roomId === selectAudibleRoomId(state)
      ? selectAudibleTurn(state)
      : selectOtherMemberTurn(state, roomId),
  );
  const playback = useAppSelector(selectPlayback);
  const isTransmitting = useAppSelector(state => selectTalkStatus(state) === 'transmitting');

  if (isTransmitting && openTurn?.speaker.id === user.id) {
    return {
      profile: user,
      title: 'You’re on air',
      openTurn,
      tone: 'transmit',
      direction: 'outgoing',
    };
  }
  if (!incomingTurn) {
    return undefined;
  }
  const { speaker, turnId } = incomingTurn;
  const isReplay = playback?.turnId === turnId && playback.kind === 'replay';
  return {
    profile: speaker,
    title: isReplay ? `Replaying ${speaker.displayName}` : `${speaker.displayName} is talking`,
    openTurn: openTurn?.turnId === turnId ? openTurn : undefined,
    tone: 'receive',
    direction: 'incoming',
  };
}
