import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../../../app/redux';
import { Avatar } from '../../../../components/Avatar';
import { EmptyState } from '../../../../components/EmptyState';
import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useMainNavigation } from '../../../../navigation/types';
import { useRoom } from '../../rooms/RoomContext';
import { selectRoomKeys } from '../encryptionSlice';
import { RoomKeysPlaceholder } from './RoomKeysPlaceholder';
import { TrustBadge } from './TrustBadge';

/** Lists exactly the people for whom this phone encrypts. */
export function SafetyNumberList({ emptyAction }: { emptyAction: ReactNode }) {
  const navigation = useMainNavigation();
  const { id: roomId, membership } = useRoom();
  const members = useAppSelector(state => selectRoomKeys(state, roomId)?.members);
  if (!members) {
    return <RoomKeysPlaceholder />;
  }

  const users = members.map(({ user }) => user).filter(user => user.id !== membership.userId);
  if (users.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title="Nobody to verify yet"
        message="You’ll have a safety number with each person who joins."
      >
        {emptyAction}
      </EmptyState>
    );
  }
  return (
    <>
      <Text color="onSurfaceVariant">
        These people can read what you send here. Compare numbers to be sure it’s really them.
      </Text>
      <ListCard>
        {users.map(user => (
          <ListRow
            key={user.id}
            leading={<Avatar profile={user} />}
            title={user.displayName}
            trailing={<TrustBadge userId={user.id} />}
            onPress={() => navigation.navigate('SafetyNumber', { roomId, user })}
          />
        ))}
      </ListCard>
    </>
  );
}
