import type { Profile } from '../../../api/generated';
import { MenuSheet } from '../../../components/MenuSheet';
import type { SheetProps } from '../../../components/Sheet';
import { useRoom } from '../../base/rooms/RoomContext';
import { useMembers } from '../../base/rooms/useMembers';
import { PersonActions } from '../../direct/components/PersonActions';
import { MemberMenu } from './MemberMenu';

/** `MemberMenu` for a person whose membership can be unknown, such as a message's author. */
export function PersonMenu({ user, ...props }: SheetProps & { user: Profile }) {
  const { members, isLoading } = useMembers(useRoom().id);
  const member = members.find(({ userId }) => userId === user.id);

  if (isLoading) {
    return null;
  }
  return member ? (
    <MemberMenu {...props} member={member} />
  ) : (
    <MenuSheet
      {...props}
      title={user.displayName}
      renderHeader={selectAction => <PersonActions user={user} selectAction={selectAction} />}
      items={[]}
    />
  );
}
