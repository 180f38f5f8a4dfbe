import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { selectNeedsApproval } from '../../../features/base/encryption/encryptionSelectors';
import { ROOM_ICON_SIZE } from '../../../features/base/rooms/RoomIcon';
import { useSharingNotice } from '../../../features/map/useSharingNotice';
import { makeStyles } from '../../../theme/theme';

const APPROVAL_NOTICE = { text: 'Sending paused: a safety number changed', isWarning: true };

/** Marks a room that sees the user's position, or that is sent nothing until a key is accepted. */
export function RoomRowNotice({ roomId }: { roomId: string }) {
  const styles = useStyles();
  const needsApproval = useAppSelector(state => selectNeedsApproval(state, roomId));
  const notice = useSharingNotice(roomId) ?? (needsApproval ? APPROVAL_NOTICE : undefined);
  if (!notice) {
    return null;
  }
  const color = notice.isWarning ? 'warning' : 'primary';

  return (
    <View style={styles.row}>
      <Icon icon={needsApproval ? ShieldAlert : MapPin} size={13} color={color} />
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.5} style={styles.text}>
        {notice.text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  // Starts below the room's name, and also has the width of its badges and switch.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: 6,
    marginLeft: ROOM_ICON_SIZE + spacing.md,
  },
  text: { flex: 1 },
}));
