import type { Profile } from '../../../api/generated';
import type { SheetProps } from '../../../components/Sheet';
import { useRoom } from '../../base/rooms/RoomContext';
import { useMembers } from '../../base/rooms/useMembers';
import { MemberMenu } from './MemberMenu';

/** `MemberMenu` for a person whose membership can be unknown, such as a message's author. */
export function PersonMenu({ user, ...props }: SheetProps & { user: Profile }) {
  const { members, isLoading } = useMembers(useRoom().id);
  const member = members.find(({ userId }) => userId === user.id);

  return isLoading ? null : <MemberMenu {...props} user={user} member={member} />;
}
