import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MicOff from 'lucide-react-native/icons/mic-off';
import { View } from 'react-native';

import type { Member } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { makeStyles } from '../../../theme/theme';
import { selectIsBlocked } from '../../base/blocks/blocksSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { ROLE_LABELS } from '../../base/rooms/roomLabels';
import { usePresence } from '../usePresence';

interface Props {
  member: Member;
  /** The user's own row cannot be selected. */
  onSelect: (member: Member) => void;
  hasMenuIcon?: boolean;
}

export function MemberRow({ member, onSelect, hasMenuIcon = true }: Props) {
  const styles = useStyles();
  const room = useRoom();
  const { user, role, mutedByHost } = member;
  const isBlocked = useAppSelector(state => selectIsBlocked(state, user.id));
  const presence = usePresence(user.id);
  const isSelf = user.id === room.membership.userId;
  const hasDefaultRole = role === (room.mode === 'podium' ? 'listener' : 'member');

  return (
    <ListRow
      leading={<Avatar profile={user} />}
      title={isSelf ? `${user.displayName} (you)` : user.displayName}
      subtitle={presence}
      subtitleColor={presence === 'Talking' ? 'receive' : undefined}
      onPress={isSelf ? undefined : () => onSelect(member)}
      trailing={
        <>
          <View style={styles.badges}>
            {!hasDefaultRole && (
              <Badge label={ROLE_LABELS[role]} icon={role === 'host' ? Crown : undefined} />
            )}
            {mutedByHost && <Badge label="Muted" tone="warning" icon={MicOff} />}
            {isBlocked && <Badge label="Blocked" tone="neutral" />}
          </View>
          {hasMenuIcon && !isSelf && <Icon icon={Ellipsis} color="onSurfaceVariant" />}
        </>
      }
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  badges: { alignItems: 'flex-end', gap: spacing.xs },
}));
