import { View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { selectListenerIds } from '../../base/mediaSession/mediaSessionSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { describeAttendance } from '../../base/rooms/roomLabels';
import { useMembers } from '../../base/rooms/useMembers';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { describeAttendees } from '../lib/tiles';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 28;

/** Who is in the call, for a user who is not. */
export function Attendees() {
  const styles = useStyles();
  const room = useRoom();
  const ownId = useCurrentUser().id;
  const listenerIds = useAppSelector(state => selectListenerIds(state, room.id));
  const { members } = useMembers(room.id);
  const profiles = members
    .map(member => member.user)
    .filter(({ id }) => id !== ownId && listenerIds.includes(id));

  return (
    <View style={styles.attendees}>
      {profiles.slice(0, MAX_AVATAR_COUNT).map((profile, index) => (
        <View key={profile.id} style={[styles.avatar, index > 0 && styles.overlappingAvatar]}>
          <Avatar profile={profile} size={AVATAR_SIZE} />
        </View>
      ))}
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.names}
      >
        {members.length === 0
          ? describeAttendance(room)
          : describeAttendees(profiles.map(profile => profile.displayName))}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  attendees: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: AVATAR_SIZE + 4,
  },
  avatar: { borderWidth: 2, borderColor: colors.background, borderRadius: radius.pill },
  overlappingAvatar: { marginLeft: -spacing.sm },
  names: { flexShrink: 1, marginHorizontal: spacing.sm },
}));
