import Flag from 'lucide-react-native/icons/flag';

import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { useReportsInfiniteQuery } from '../../../features/members/reportsApi';
import { useMemberMenu } from '../../../features/members/useMemberMenu';
import { ReportCard } from './ReportCard';

export function ReportList() {
  // A cached report can hold a copy that has expired since.
  const query = useReportsInfiniteQuery(useRoom().id, { refetchOnMountOrArgChange: true });
  const { openMemberMenu, memberMenu } = useMemberMenu();

  return (
    <>
      <PagedList
        query={query}
        renderItem={report => <ReportCard report={report} onSelectMember={openMemberMenu} />}
        emptyState={
          <EmptyState
            icon={Flag}
            title="No open reports"
            message="When a member reports a person or a message, it shows up here."
          />
        }
      />
      {memberMenu}
    </>
  );
}
