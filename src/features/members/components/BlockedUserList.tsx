import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { selectBlockedUsers } from '../../base/blocks/blocksSlice';
import { unblockUser } from '../../base/blocks/blockThunks';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { selectSyncErrorCode } from '../../base/connection/syncSlice';
import { synchronizeState } from '../../base/connection/syncThunks';

export function BlockedUserList() {
  const dispatch = useAppDispatch();
  const users = useAppSelector(selectBlockedUsers);
  const isLoaded = useAppSelector(state => state.blocks.isLoaded);
  const syncErrorCode = useAppSelector(selectSyncErrorCode);
  const errorCode = useAppSelector(selectIsOffline) ? 'no_connection' : syncErrorCode;

  if (!isLoaded) {
    return errorCode ? (
      <ErrorState error={{ code: errorCode }} onRetry={() => dispatch(synchronizeState())} />
    ) : (
      <ListSkeleton rowCount={2} />
    );
  }
  if (users.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title="Nobody is blocked"
        message="To block someone, tap their name in Room info."
      />
    );
  }
  return (
    <>
      <OfflineBanner />
      <ListCard>
        {users.map(user => (
          <ListRow
            key={user.id}
            title={user.displayName}
            leading={<Avatar profile={user} />}
            trailing={
              <Button
                label="Unblock"
                aria-label={`Unblock ${user.displayName}`}
                variant="secondary"
                size="compact"
                onPress={() => dispatch(unblockUser(user))}
              />
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        You don’t see their messages or get alerts from them, and they can’t see your location.
      </Text>
    </>
  );
}
