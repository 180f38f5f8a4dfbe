import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ResetKeysCard } from '../../features/encryption/components/ResetKeysCard';
import { SafetyNumberList } from '../../features/encryption/components/SafetyNumberList';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { useRoom } from '../../features/rooms/RoomContext';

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
