import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Member } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useRoom } from '../../base/rooms/RoomContext';
import { useMembersInfiniteQuery } from '../membersApi';

const MIN_MEMBER_COUNT_FOR_SEARCH = 10;

interface Props {
  header?: ReactNode;
  renderMember: (member: Member) => ReactElement;
}

/** The room's active members, paged and searched on the server. */
export function MemberList({ header, renderMember }: Props) {
  const room = useRoom();
  const [text, setText] = useState('');
  const query = useMembersInfiniteQuery({ roomId: room.id, query: useDebouncedValue(text.trim()) });
  const hasSearch = room.memberCount >= MIN_MEMBER_COUNT_FOR_SEARCH || text !== '';

  return (
    <PagedList
      query={query}
      isGrouped
      renderItem={member => renderMember(member)}
      header={
        <>
          {header}
          {hasSearch && <SearchField label="Search people" value={text} onChangeText={setText} />}
        </>
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No matches"
          message="Nobody in this room has that name."
        />
      }
    />
  );
}
