import { type Member, useListMembersQuery } from '../../../api/generated';

const NO_MEMBERS: Member[] = [];

/** Returns the first 200 members, hosts first. Only the listeners of a broadcast can exceed that. */
export function useMembers(roomId: string) {
  const { currentData, error, isLoading, refetch } = useListMembersQuery({ roomId, limit: 200 });
  return { members: currentData?.items ?? NO_MEMBERS, error, isLoading, refetch };
}
