import Clipboard from '@react-native-clipboard/clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';

import { type Invite, useCreateInviteMutation } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../rooms/RoomContext';
import { formatInviteCode } from '../lib/inviteCode';

function InviteDetails({ invite, roomName }: { invite: Invite; roomName: string }) {
  const styles = useStyles();
  const { systemUi } = useDependencies().services;
  const [isCopied, setIsCopied] = useState(false);

  function copyLink() {
    Clipboard.setString(invite.url);
    setIsCopied(true);
  }

  return (
    <>
      <View style={styles.codeBox}>
        <Text
          testID="invite-code"
          variant="display"
          color="primary"
          align="center"
          selectable
          maxFontSizeMultiplier={1.2}
        >
          {formatInviteCode(invite.code)}
        </Text>
      </View>
      <Button
        label="Share link"
        icon={Share}
        onPress={() => systemUi.shareText(`Join “${roomName}” on Squelch: ${invite.url}`)}
      />
      <Button
        label={isCopied ? 'Copied' : 'Copy link'}
        icon={isCopied ? Check : Copy}
        variant="secondary"
        onPress={copyLink}
      />
    </>
  );
}

export function InviteButton() {
  const room = useRoom();
  const [isOpen, setIsOpen] = useState(false);
  const [createInvite, { data: invite, error, isLoading }] = useCreateInviteMutation();

  function openSheet() {
    setIsOpen(true);
    if (!invite) {
      void createInvite({ roomId: room.id, newInvite: {} });
    }
  }

  if (!room.permissions.includes('invite')) {
    return null;
  }
  return (
    <>
      <IconButton icon={UserPlus} label="Invite people" onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Invite people"
        message="Share the link, or read out the code."
      >
        {isLoading && <Skeleton height={200} borderRadius={24} />}
        {error && <ErrorState error={error} onRetry={openSheet} />}
        {invite && <InviteDetails invite={invite} roomName={room.name} />}
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  codeBox: {
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
}));
