import { useWindowDimensions, View } from 'react-native';

import type { Invite } from '../../../api/generated';
import { LinkActions } from '../../../components/LinkActions';
import { QrCode } from '../../../components/QrCode';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { formatInviteCode } from '../lib/inviteCode';

export function InviteDetails({ invite }: { invite: Invite }) {
  const styles = useStyles();
  const room = useRoom();
  const qrSize = Math.max(120, Math.min(184, useWindowDimensions().height * 0.22));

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
      <LinkActions url={invite.url} introduction={`Join “${room.name}” on Squelch`} />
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
