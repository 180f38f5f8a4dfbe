import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { useRoom } from '../../base/rooms/RoomContext';
import { useMembersInfiniteQuery } from '../membersApi';
import { useModeration } from '../useModeration';

export function BannedList() {
  const query = useMembersInfiniteQuery({ roomId: useRoom().id, status: 'banned' });
  const { moderateMember } = useModeration();

  return (
    <PagedList
      query={query}
      isGrouped
      renderItem={({ user }) => (
        <ListRow
          leading={<Avatar profile={user} />}
          title={user.displayName}
          trailing={
            <Button
              label="Unban"
              aria-label={`Unban ${user.displayName}`}
              variant="secondary"
              size="compact"
              onPress={() => moderateMember('unban', user)}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title="Nobody is banned"
          message="People you ban are listed here, so you can let them back later."
        />
      }
    />
  );
}
