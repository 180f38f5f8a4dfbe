import type { CallParticipant } from '../../../api/generated';
import type { Size } from '../../../components/useMeasuredSize';
import { formatCount } from '../../../utils/format';
import type { VideoRequest } from '../../call/lib/videoSlots';
import { getMaxLayer } from './tileLayout';

export interface Tile extends Omit<CallParticipant, 'role' | 'isSharingScreen'> {
  isOwn: boolean;
}

/** Empty for the user's own tile and for a camera that is off. */
export function getVideoRequests(tile: Tile, size: Size): VideoRequest[] {
  return tile.isCameraOn && !tile.isOwn
    ? [{ senderId: tile.id, kind: 'camera', maxLayer: getMaxLayer(size) }]
    : [];
}

export function getTileName(tile: Tile): string {
  return tile.isOwn ? 'You' : tile.displayName;
}

/** Returns what a screen reader says for a tile. */
export function describeTile(
  tile: Tile,
  state: { isSpeaking: boolean; isPinned: boolean },
): string {
  return [
    getTileName(tile),
    state.isSpeaking && 'speaking',
    !tile.isMicrophoneOn && (tile.isMutedByHost ? 'muted by a host' : 'muted'),
    !tile.isCameraOn && 'camera off',
    tile.hasWeakConnection && 'weak connection',
    state.isPinned && 'pinned',
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeAttendees([first, second, ...others]: string[]): string {
  if (first === undefined) {
    return 'No one else is here yet';
  }
  if (second === undefined) {
    return `${first} is in the call`;
  }
  return others.length === 0
    ? `${first} and ${second} are in the call`
    : `${first}, ${second} and ${formatCount(others.length, 'other')} are in the call`;
}
