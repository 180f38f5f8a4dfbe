import type { Profile } from '../../api/generated';
import { useAppSelector } from '../../app/redux';
import { useCurrentUser } from '../base/session/useCurrentUser';
import { selectPlayback } from './replaySlice';
import { selectTalkStatus, selectTurn, type Turn } from './talkSlice';

export interface CurrentSpeaker {
  profile: Profile;
  title: string;
  tone: 'transmit' | 'receive';
  direction: 'outgoing' | 'incoming';
  /** Absent while a turn plays from the relay's memory. */
  openTurn?: Turn;
}

/** Returns whose voice is on the room's channel for this user, or `undefined` while it is quiet. */
export function useCurrentSpeaker(roomId: string): CurrentSpeaker | undefined {
  const user = useCurrentUser();
  const openTurn = useAppSelector(state => selectTurn(state, roomId));
  const playback = useAppSelector(selectPlayback);
  const isTransmitting = useAppSelector(selectTalkStatus) === 'transmitting';
  const incoming = { tone: 'receive', direction: 'incoming' } as const;

  if (playback?.roomId === roomId) {
    const { speaker, kind } = playback;
    const title =
      kind === 'replay' ? `Replaying ${speaker.displayName}` : `${speaker.displayName} is talking`;
    return { profile: speaker, title, ...incoming };
  }
  if (openTurn && openTurn.speaker.id !== user.id) {
    return {
      profile: openTurn.speaker,
      title: `${openTurn.speaker.displayName} is talking`,
      openTurn,
      ...incoming,
    };
  }
  if (openTurn && isTransmitting) {
    return {
      profile: user,
      title: 'You’re on air',
      openTurn,
      tone: 'transmit',
      direction: 'outgoing',
    };
  }
  return undefined;
}
