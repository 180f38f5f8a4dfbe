import { LargeHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { PublicRoomList } from '../../features/discover/components/PublicRoomList';

export function DiscoverScreen() {
  return (
    <Screen>
      <LargeHeader title="Discover" />
      <PublicRoomList />
    </Screen>
  );
}
