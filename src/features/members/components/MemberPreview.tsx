import { ErrorState } from '../../../components/ErrorState';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { useMembers } from '../../base/rooms/useMembers';
import { describeOccupancy } from '../lib/describeOccupancy';
import { useMemberMenu } from '../useMemberMenu';
import { MemberRow } from './MemberRow';

const PREVIEW_ROW_COUNT = 6;

/** The first members, with a row that opens the whole list. */
export function MemberPreview() {
  const room = useRoom();
  const navigation = useMainNavigation();
  const { members, error, refetch } = useMembers(room.id);
  const { openMemberMenu, memberMenu } = useMemberMenu();
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <ListSkeleton rowCount={2} />
  );

  return (
    <>
      <SectionHeader title={describeOccupancy(room)} />
      {members.length === 0 ? (
        placeholder
      ) : (
        <ListCard>
          {members.slice(0, PREVIEW_ROW_COUNT).map(member => (
            <MemberRow key={member.userId} member={member} onSelect={openMemberMenu} />
          ))}
          {members.length > PREVIEW_ROW_COUNT && (
            <ListRow
              title="See everyone"
              onPress={() => navigation.navigate('Members', { roomId: room.id })}
            />
          )}
        </ListCard>
      )}
      {memberMenu}
    </>
  );
}
