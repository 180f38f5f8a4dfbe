import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { MemberList } from '../../features/members/components/MemberList';
import { MemberRow } from '../../features/members/components/MemberRow';
import { describeOccupancy } from '../../features/members/lib/describeOccupancy';
import { useMemberMenu } from '../../features/members/useMemberMenu';

export function MembersScreen() {
  const room = useRoom();
  const { openMemberMenu, memberMenu } = useMemberMenu();

  return (
    <Screen>
      <Header title={describeOccupancy(room)} subtitle={room.name}>
        <InviteButton />
      </Header>
      <MemberList
        header={<OfflineBanner />}
        renderMember={member => <MemberRow member={member} onSelect={openMemberMenu} />}
      />
      {memberMenu}
    </Screen>
  );
}
