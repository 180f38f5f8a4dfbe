import Clipboard from '@react-native-clipboard/clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Invite } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { Button } from '../../../components/Button';
import { QrCode } from '../../../components/QrCode';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../rooms/RoomContext';
import { formatInviteCode } from '../lib/inviteCode';

export function InviteDetails({ invite }: { invite: Invite }) {
  const styles = useStyles();
  const room = useRoom();
  const { systemUi } = useDependencies().services;
  const qrSize = Math.max(120, Math.min(184, useWindowDimensions().height * 0.22));
  const [isCopied, setIsCopied] = useState(false);

  function copyLink() {
    Clipboard.setString(invite.url);
    setIsCopied(true);
  }

  return (
    <>
      <View style={styles.codeBox}>
        <QrCode text={invite.url} label="QR code of the invite link" size={qrSize} />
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
        onPress={() => systemUi.shareText(`Join “${room.name}” on Squelch: ${invite.url}`)}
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

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  codeBox: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
}));
