import { useMemo } from 'react';

import type { Profile, Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { deduplicateById } from '../../../utils/deduplicateById';
import { selectBlockedUserIds } from '../../base/blocks/blocksSlice';
import { useMembers } from '../../base/rooms/useMembers';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { selectMemberProfiles } from '../../base/users/usersSlice';
import { selectMessages } from '../chatSelectors';

const RECENT_AUTHOR_MESSAGE_COUNT = 100;

/**
 * Returns the people whom the user can mention. Recent authors fill in where the member list is
 * incomplete: in a large broadcast, and offline after someone has joined.
 */
export function useOtherMembers(room: Room): Profile[] {
  const userId = useCurrentUser().id;
  // Keeps the stored list current.
  useMembers(room.id);
  const members = useAppSelector(state => selectMemberProfiles(state, room.id));
  const blockedUserIds = useAppSelector(selectBlockedUserIds);
  const messages = useAppSelector(state =>
    members.length < room.memberCount ? selectMessages(state, room.id) : undefined,
  );

  return useMemo(() => {
    const recentMessages = messages?.slice(-RECENT_AUTHOR_MESSAGE_COUNT) ?? [];
    const users = [...recentMessages.flatMap(message => message.author ?? []), ...members].filter(
      user => user.id !== userId && !blockedUserIds.has(user.id),
    );
    return deduplicateById(users);
  }, [blockedUserIds, members, messages, userId]);
}
