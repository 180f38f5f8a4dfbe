import { useAppSelector } from '../../app/redux';
import { useCurrentUser } from '../base/session/useCurrentUser';
import {
  selectIsCameraOn,
  selectIsMicrophoneOn,
  selectOwnParticipant,
} from '../call/callSelectors';
import type { Tile } from './lib/tiles';

/** Built from this phone's state, so that it exists before the server lists the user. */
export function useOwnTile(): Tile {
  const { id, displayName, avatarUrl } = useCurrentUser();
  const participant = useAppSelector(selectOwnParticipant);
  return {
    id,
    displayName,
    avatarUrl,
    isOwn: true,
    isMicrophoneOn: useAppSelector(selectIsMicrophoneOn),
    isCameraOn: useAppSelector(selectIsCameraOn),
    isMutedByHost: participant?.isMutedByHost ?? false,
    hasWeakConnection: participant?.hasWeakConnection ?? false,
  };
}
