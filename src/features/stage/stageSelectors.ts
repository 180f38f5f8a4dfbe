import type { Room } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectAudibleRoom } from '../live/liveSelectors';

/** The audible room, if it is a podium. The stage, document and splash slices describe this room. */
export function selectStageRoom(state: RootState): Room | undefined {
  const room = selectAudibleRoom(state);
  return room?.mode === 'podium' ? room : undefined;
}

/** Counts from 1. It is 0 while the user is not among the listed hands. */
export function selectHandPosition({ account, stage }: RootState): number {
  return stage.handUsers.findIndex(({ id }) => id === account.user?.id) + 1;
}
