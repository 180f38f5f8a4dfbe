import { FlatList, View } from 'react-native';

import type { Member } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useCurrentUser } from '../../account/useCurrentUser';
import { selectIsOnline } from '../../connection/connectionSlice';
import { selectListenerIds } from '../../live/liveSlice';
import { useMembers } from '../../rooms/useMembers';
import { useCurrentSpeaker } from '../useCurrentSpeaker';

/** Every member: the user first, then those who listen, then those who are away. */
export function MemberStrip({ roomId, isCompact }: { roomId: string; isCompact: boolean }) {
  const styles = useStyles();
  const user = useCurrentUser();
  const { members } = useMembers(roomId);
  const listenerIds = useAppSelector(state => selectListenerIds(state, roomId));
  const isOnline = useAppSelector(selectIsOnline);
  const speaker = useCurrentSpeaker(roomId);
  const avatarSize = isCompact ? 36 : 46;

  const getRank = ({ userId }: Member) =>
    userId === user.id ? 0 : listenerIds.includes(userId) ? 1 : 2;

  function renderMember({ item: member }: { item: Member }) {
    const name = member.userId === user.id ? 'You' : member.user.displayName;
    const talkingColor = speaker?.profile.id === member.userId ? speaker.tone : undefined;
    const isListening = isOnline && listenerIds.includes(member.userId);
    const presence = isListening ? 'listening' : 'away';

    return (
      <View
        accessible
        role="listitem"
        aria-label={`${name}, ${talkingColor ? 'talking' : presence}`}
        style={styles.member}
      >
        <View style={!isListening && styles.awayAvatar}>
          <Avatar profile={member.user} size={avatarSize} ringColor={talkingColor} />
          {isListening && !talkingColor && <View style={styles.listeningDot} />}
        </View>
        <Text
          variant="micro"
          color={talkingColor ?? 'onSurfaceVariant'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
      </View>
    );
  }

  const placeholder = (
    <View style={styles.member}>
      <Skeleton width={avatarSize} height={avatarSize} borderRadius={avatarSize} />
      <Skeleton width={32} height={14} />
    </View>
  );

  return (
    <FlatList
      horizontal
      role="list"
      aria-label="Members"
      data={[...members].sort((first, second) => getRank(first) - getRank(second))}
      keyExtractor={member => member.userId}
      renderItem={renderMember}
      ListEmptyComponent={placeholder}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
  member: { width: 61, alignItems: 'center', gap: 7, paddingTop: 6, paddingHorizontal: 2 },
  awayAvatar: { opacity: 0.38 },
  listeningDot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.receive,
  },
}));
