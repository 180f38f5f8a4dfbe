import { useMemo } from 'react';

import { type Room, useListMessagesQuery } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { getSearchableText, matchesQuery } from '../../../utils/textMatching.generated';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { selectBlockedUserIds } from '../../base/blocks/blocksSlice';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { useServerTime } from '../../base/connection/useServerTime';
import { selectProfiles } from '../../base/users/usersSlice';
import { selectMessages } from '../chatSelectors';
import { isBlockedMessage } from '../lib/isBlockedMessage';
import { resolveAuthors } from '../lib/resolveAuthors';

const MAX_RESULT_COUNT = 100;

/** The server searches the whole history. Offline or in an encrypted room, the phone searches its own copy. */
export function useMessageSearch(room: Room, input: string) {
  const query = useDebouncedValue(input.trim());
  const isLocal = useAppSelector(selectIsOffline) || room.encrypted;
  const loadedMessages = useAppSelector(state => selectMessages(state, room.id));
  const blockedUserIds = useAppSelector(selectBlockedUserIds);
  const profiles = useAppSelector(selectProfiles);
  const nowMs = useServerTime(1000);
  const {
    currentData: page,
    error,
    isFetching,
    refetch,
  } = useListMessagesQuery(
    { roomId: room.id, query, limit: MAX_RESULT_COUNT },
    { skip: isLocal || query === '', refetchOnMountOrArgChange: true },
  );

  const localMatches = useMemo(
    () =>
      isLocal && query !== ''
        ? loadedMessages
            .filter(
              message =>
                !message.unreadableStatus &&
                !message.notice &&
                matchesQuery(getSearchableText(message), query),
            )
            .reverse()
        : [],
    [isLocal, loadedMessages, query],
  );
  const serverMatches = page?.items
    .filter(
      message =>
        !isBlockedMessage(message, blockedUserIds) &&
        (!message.expiresAt || Date.parse(message.expiresAt) > nowMs),
    )
    .map(message => resolveAuthors(message, profiles));

  return {
    query,
    messages: serverMatches ?? localMatches,
    isLocal,
    isTruncated: Boolean(page?.nextCursor),
    isFetching,
    error,
    refetch,
  };
}
