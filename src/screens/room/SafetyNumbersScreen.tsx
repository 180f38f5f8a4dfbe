import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ResetKeysCard } from '../../features/base/encryption/components/ResetKeysCard';
import { SafetyNumberList } from '../../features/base/encryption/components/SafetyNumberList';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { useInviteSheet } from '../../features/invites/useInviteSheet';

export function SafetyNumbersScreen() {
  const { name, permissions } = useRoom();
  const { openInviteSheet, inviteSheet } = useInviteSheet();
  const inviteButton = permissions.includes('invite') && (
    <Button label="Invite someone" onPress={openInviteSheet} />
  );

  return (
    <Screen>
      <Header title="Safety numbers" subtitle={name}>
        <InviteButton />
      </Header>
      <ScrollBody>
        <SafetyNumberList emptyAction={inviteButton} />
        <ResetKeysCard />
      </ScrollBody>
      {inviteSheet}
    </Screen>
  );
}
