import { useState } from 'react';

import { type Member, type Profile, useTransferOwnershipMutation } from '../../api/generated';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { useToast } from '../../features/base/toast/useToast';
import { MemberList } from '../../features/members/components/MemberList';
import { MemberRow } from '../../features/members/components/MemberRow';
import type { MainScreenProps } from '../../navigation/types';

export function TransferRoomScreen({ navigation }: MainScreenProps<'TransferRoom'>) {
  const room = useRoom();
  const { showError, showMessage } = useToast();
  const [transferOwnership] = useTransferOwnershipMutation();
  const [successor, setSuccessor] = useState<Member>();

  function transferRoom({ id: targetId, displayName }: Profile) {
    transferOwnership({ roomId: room.id, ownershipTransfer: { targetId } })
      .unwrap()
      .then(() => {
        showMessage(`${displayName} is now the host`);
        navigation.goBack();
      }, showError);
  }

  return (
    <Screen>
      <Header title="Transfer ownership" subtitle={room.name} />
      <MemberList
        header={<SectionHeader title="Choose the new host" />}
        renderMember={member => (
          <MemberRow member={member} hasMenuIcon={false} onSelect={setSuccessor} />
        )}
      />
      {successor && (
        <ConfirmSheet
          isOpen
          onClose={() => setSuccessor(undefined)}
          title={`Make ${successor.user.displayName} the host?`}
          message="You stay as a co-host, and only they can give the room back. Their plan will decide its size, modes and recordings."
          confirmLabel="Transfer"
          onConfirm={() => transferRoom(successor.user)}
        />
      )}
    </Screen>
  );
}
