import { Screen } from '../../components/Screen';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { RoomHeader } from '../../features/rooms/components/RoomHeader';

export function TalkScreen() {
  return (
    <Screen>
      <RoomHeader>
        <InviteButton />
      </RoomHeader>
    </Screen>
  );
}
