import { LargeHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { PublicRoomList } from '../../features/rooms/discover/components/PublicRoomList';

export function DiscoverScreen() {
  return (
    <Screen>
      <LargeHeader title="Discover" />
      <PublicRoomList />
    </Screen>
  );
}
