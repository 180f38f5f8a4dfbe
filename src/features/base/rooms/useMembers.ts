import { type Member, useListMembersQuery } from '../../../api/generated';

const NO_MEMBERS: Member[] = [];

/** Only the listeners of a broadcast can exceed this. */
export const MEMBER_LIST_LIMIT = 200;

/** Returns up to `MEMBER_LIST_LIMIT` members, hosts first. */
export function useMembers(roomId: string) {
  const { currentData, error, isLoading, refetch } = useListMembersQuery({
    roomId,
    limit: MEMBER_LIST_LIMIT,
  });
  return { members: currentData?.items ?? NO_MEMBERS, error, isLoading, refetch };
}
