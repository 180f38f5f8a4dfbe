import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type ReceivedInvite, useDeclineInviteMutation } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { RoomIcon } from '../../base/rooms/RoomIcon';
import { useToast } from '../../base/toast/useToast';
import { acceptReceivedInvite } from '../inviteThunks';

/** Below this width at normal text size, the two buttons leave the name too little space. */
const MIN_WIDTH_FOR_ICON = 350;

/** Accepting skips the room's preview, so this has the preview's disclosures. */
function describeReceivedInvite({ inviter, isDirect, room }: ReceivedInvite): string {
  return [
    isDirect ? 'Wants to talk directly' : `From ${inviter.displayName}`,
    room.hasPassword && 'Needs a password',
    room.waitingRoom && 'A host lets you in',
    room.recordingStartedAt && 'Being recorded',
    room.usesAi && 'AI features on',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ReceivedInviteRow({ invite }: { invite: ReceivedInvite }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const [declineInvite, { isLoading: isDeclining }] = useDeclineInviteMutation();
  const [isAccepting, setIsAccepting] = useState(false);
  const peer = invite.isDirect ? invite.inviter : null;
  const name = peer?.displayName ?? invite.room.name;

  async function acceptInvite() {
    setIsAccepting(true);
    await dispatch(acceptReceivedInvite(invite));
    setIsAccepting(false);
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        {width / fontScale >= MIN_WIDTH_FOR_ICON && (
          <RoomIcon room={{ ...invite.room, peer }} size={40} />
        )}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
            {describeReceivedInvite(invite)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon={X}
          label={`Decline ${name}`}
          variant="plain"
          disabled={isAccepting || isDeclining}
          onPress={() => declineInvite({ code: invite.code }).unwrap().catch(showError)}
        />
        <Button
          label="Accept"
          aria-label={`Accept ${name}`}
          size="compact"
          maxFontSizeMultiplier={1.3}
          disabled={isAccepting || isDeclining}
          onPress={acceptInvite}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  // The actions wrap to their own line when they would leave the summary less than its flex basis.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
