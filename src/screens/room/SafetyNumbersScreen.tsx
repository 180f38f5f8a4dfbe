import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ResetKeysCard } from '../../features/base/encryption/components/ResetKeysCard';
import { SafetyNumberList } from '../../features/base/encryption/components/SafetyNumberList';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { InviteButton } from '../../features/invites/components/InviteButton';

export function SafetyNumbersScreen() {
  return (
    <Screen>
      <Header title="Safety numbers" subtitle={useRoom().name}>
        <InviteButton />
      </Header>
      <ScrollBody>
        <SafetyNumberList />
        <ResetKeysCard />
      </ScrollBody>
    </Screen>
  );
}
