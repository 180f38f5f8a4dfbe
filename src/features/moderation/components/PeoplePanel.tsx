import { SectionHeader } from '../../../components/SectionHeader';
import { useMainNavigation } from '../../../navigation/types';
import { MemberList } from '../../members/components/MemberList';
import { MemberRow } from '../../members/components/MemberRow';
import { describeOccupancy } from '../../members/lib/describeOccupancy';
import { useMemberMenu } from '../../members/useMemberMenu';
import { useRoom } from '../../rooms/RoomContext';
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
