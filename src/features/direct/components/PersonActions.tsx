import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';

import type { Profile, Role } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { Text } from '../../../components/Text';
import { routeRequested } from '../../../navigation/navigationSlice';
import { makeStyles } from '../../../theme/theme';
import { selectIsBlocked } from '../../base/blocks/blocksSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { openDirectChat, sendAlert, startDirectTalk } from '../directThunks';

const ACTIONS = [
  { caption: 'Talk', icon: Mic, createThunk: startDirectTalk },
  { caption: 'Message', icon: MessageCircle, createThunk: openDirectChat },
  { caption: 'Alert', icon: BellRing, createThunk: sendAlert },
];

interface Props {
  user: Profile;
  /** The user's role in the room, if it is known. */
  role?: Role;
  /** Closes the enclosing sheet, then runs the action. */
  selectAction: (run: () => void) => void;
}

/** The first row of every sheet about another person. */
export function PersonActions({ user, role, selectAction }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const room = useRoom();
  const isBlocked = useAppSelector(state => selectIsBlocked(state, user.id));
  // A broadcast's audience shares no positions.
  const isInAudience = room.mode === 'podium' && (role === 'listener' || role === 'guest');

  function showOnMap() {
    dispatch(
      routeRequested({
        name: 'Room',
        params: { roomId: room.id, screen: 'Map', params: { user } },
      }),
    );
  }

  if (isBlocked || user.id === room.membership.userId) {
    return null;
  }
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {ACTIONS.map(({ createThunk, ...button }, index) => (
          <CaptionedButton
            key={button.caption}
            {...button}
            isHighlighted={index === 0}
            onPress={() => selectAction(() => void dispatch(createThunk(user)))}
          />
        ))}
        {room.permissions.includes('useMap') && !isInAudience && (
          <CaptionedButton
            caption="Show on map"
            icon={MapPin}
            onPress={() => selectAction(showOnMap)}
          />
        )}
      </View>
      {room.encrypted && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          Direct talk and messages aren’t end-to-end encrypted.
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  container: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row' },
}));
