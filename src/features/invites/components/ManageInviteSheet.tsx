import { useState } from 'react';

import { type Invite, type ListedInvite, useRevokeInviteMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { useToast } from '../../base/toast/useToast';
import { describeInviteEnd, describeInviteLimits } from '../lib/describeInvite';
import { formatInviteCode } from '../lib/inviteCode';
import { InviteDetails } from './InviteDetails';

interface Props extends SheetProps {
  invite: Invite | ListedInvite;
  nowMs: number;
}

export function ManageInviteSheet({ invite, nowMs, ...props }: Props) {
  const { selectAction, sheetProps } = useSheetSelection(props);
  const { showError, showMessage } = useToast();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const endLabel = describeInviteEnd(invite, nowMs);
  const inviteeName = 'invitee' in invite ? invite.invitee?.displayName : undefined;

  function confirmRevocation() {
    revokeInvite({ roomId: invite.roomId, inviteId: invite.id })
      .unwrap()
      .then(() => showMessage('Invite revoked'), showError);
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        title={endLabel ?? (inviteeName ? `Invite for ${inviteeName}` : 'Invite')}
        message={describeInviteLimits(invite, nowMs)}
      >
        {!endLabel && !inviteeName && <InviteDetails invite={invite} />}
        <Button
          label="Revoke invite"
          variant="dangerText"
          onPress={() => selectAction(() => setIsConfirming(true))}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Revoke ${inviteeName ? 'this invite' : formatInviteCode(invite.code)}?`}
        message={
          inviteeName
            ? `${inviteeName} can no longer accept it.`
            : 'Its link and QR code stop working. People who already joined stay.'
        }
        confirmLabel="Revoke"
        onConfirm={confirmRevocation}
      />
    </>
  );
}
