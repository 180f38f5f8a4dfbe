import { useListMembersQuery } from '../../api/generated';
import { listItems } from '../../api/pagination';
import { useRoom } from '../base/rooms/RoomContext';
import { useReportsInfiniteQuery } from './reportsApi';

/** Returns the first page of what awaits a host's decision, and nothing for other members. */
export function useHostTasks() {
  const { id: roomId, permissions } = useRoom();
  const skip = !permissions.includes('moderate');
  const waitingPage = useListMembersQuery({ roomId, status: 'waiting' }, { skip }).currentData;
  const reportPages = useReportsInfiniteQuery(roomId, { skip }).currentData;

  return {
    waitingMembers: waitingPage?.items ?? [],
    hasMoreWaiting: Boolean(waitingPage?.nextCursor),
    reportCount: listItems(reportPages).length,
  };
}
