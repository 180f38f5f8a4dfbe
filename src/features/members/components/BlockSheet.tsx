import BellOff from 'lucide-react-native/icons/bell-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';

import type { Profile } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconTile } from '../../../components/IconTile';
import type { SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { blockUser } from '../../base/blocks/blockThunks';

const BLOCK_EFFECTS = [
  { icon: MessageSquareOff, text: 'You won’t see their messages, reactions or questions.' },
  { icon: VolumeX, text: 'You won’t hear their walkie turns or emergencies.' },
  { icon: BellOff, text: 'Direct talk and alerts end.' },
  { icon: MapPinOff, text: 'Neither of you will see the other’s location.' },
];

export function BlockSheet({ user, isOpen, onClose }: SheetProps & { user: Profile }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Block ${user.displayName}?`}
      message="They won’t be told. You’ll still hear them in calls and broadcasts."
      confirmLabel="Block"
      onConfirm={() => dispatch(blockUser(user))}
    >
      {BLOCK_EFFECTS.map(({ icon, text }) => (
        <View key={text} style={styles.effect}>
          <IconTile icon={icon} tone="neutral" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </ConfirmSheet>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  effect: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
