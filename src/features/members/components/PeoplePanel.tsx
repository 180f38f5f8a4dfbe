import { SectionHeader } from '../../../components/SectionHeader';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { describeOccupancy } from '../lib/describeOccupancy';
import { useMemberMenu } from '../useMemberMenu';
import { MemberList } from './MemberList';
import { MemberRow } from './MemberRow';
import { WaitingQueue } from './WaitingQueue';

export function PeoplePanel() {
  const room = useRoom();
  const navigation = useMainNavigation();
  const { openMemberMenu, memberMenu } = useMemberMenu();
  const openBannedPeople = () => navigation.navigate('BannedPeople', { roomId: room.id });

  return (
    <>
      <MemberList
        header={
          <>
            <WaitingQueue />
            <SectionHeader
              title={describeOccupancy(room)}
              action={{ label: 'Banned people', onPress: openBannedPeople }}
            />
          </>
        }
        renderMember={member => <MemberRow member={member} onSelect={openMemberMenu} />}
      />
      {memberMenu}
    </>
  );
}
