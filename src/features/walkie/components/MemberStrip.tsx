import UserPlus from 'lucide-react-native/icons/user-plus';
import { FlatList } from 'react-native';

import type { Member } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { makeStyles } from '../../../theme/theme';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { selectListenerIds } from '../../base/mediaSession/mediaSessionSlice';
import { useMembers } from '../../base/rooms/useMembers';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { shortenName } from '../lib/shortenName';
import { useCurrentSpeaker } from '../useCurrentSpeaker';
import { MemberTileSkeleton, MemberTile } from './MemberTile';

interface Props {
  roomId: string;
  isCompact: boolean;
  onSelect: (member: Member) => void;
  /** Offered while the user is the only member. */
  onInvite?: () => void;
}

/** Every member: the user first, then those who listen, then those who are away. */
export function MemberStrip({ roomId, isCompact, onSelect, onInvite }: Props) {
  const styles = useStyles();
  const user = useCurrentUser();
  const { members } = useMembers(roomId);
  const listenerIds = useAppSelector(state => selectListenerIds(state, roomId));
  const isOnline = useAppSelector(selectIsOnline);
  const speaker = useCurrentSpeaker(roomId);
  const names = members.map(member => member.user.displayName);
  const avatarSize = isCompact ? 36 : 46;

  const getRank = ({ userId }: Member) =>
    userId === user.id ? 0 : listenerIds.includes(userId) ? 1 : 2;

  function renderMember({ item: member }: { item: Member }) {
    const isSelf = member.userId === user.id;
    return (
      <MemberTile
        member={member}
        name={isSelf ? 'You' : shortenName(member.user.displayName, names)}
        avatarSize={avatarSize}
        isListening={isOnline && listenerIds.includes(member.userId)}
        talkingColor={speaker?.profile.id === member.userId ? speaker.tone : undefined}
        onPress={isSelf ? undefined : () => onSelect(member)}
      />
    );
  }

  return (
    <FlatList
      horizontal
      role="list"
      aria-label="Members"
      data={[...members].sort((first, second) => getRank(first) - getRank(second))}
      keyExtractor={member => member.userId}
      renderItem={renderMember}
      // Every mounted tile renders when a turn starts or ends.
      windowSize={3}
      ListEmptyComponent={<MemberTileSkeleton avatarSize={avatarSize} />}
      ListFooterComponent={
        onInvite && members.length === 1 ? (
          <Button
            label="Invite your group"
            icon={UserPlus}
            variant="tonal"
            size="compact"
            maxFontSizeMultiplier={1.4}
            onPress={onInvite}
          />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
  footer: { paddingLeft: spacing.sm, paddingTop: 6 },
}));
