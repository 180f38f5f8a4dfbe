import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectUnreadCount } from '../chatSelectors';

export function JumpToLatestButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const roomId = useRoom().id;
  const unreadCount = useAppSelector(state => selectUnreadCount(state, roomId));

  return (
    <View style={styles.container}>
      <IconButton
        icon={ChevronDown}
        label="Jump to latest"
        onPress={onPress}
        style={styles.button}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const useStyles = makeStyles(({ raisedSurface, spacing }) => ({
  container: { position: 'absolute', right: spacing.md, bottom: spacing.sm, alignItems: 'center' },
  button: raisedSurface,
  badge: { position: 'absolute', top: -spacing.md, pointerEvents: 'none' },
}));
