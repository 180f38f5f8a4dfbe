import Flag from 'lucide-react-native/icons/flag';

import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useMemberMenu } from '../../members/useMemberMenu';
import { useRoom } from '../../rooms/RoomContext';
import { useReportsInfiniteQuery } from '../reportsApi';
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
