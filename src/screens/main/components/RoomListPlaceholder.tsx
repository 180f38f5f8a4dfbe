import RadioTower from 'lucide-react-native/icons/radio-tower';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/Skeleton';
import { selectIsOffline } from '../../../features/base/connection/connectionSlice';
import { selectSyncErrorCode } from '../../../features/base/connection/syncSlice';
import { synchronizeState } from '../../../features/base/connection/syncThunks';
import { useMainNavigation } from '../../../navigation/types';

/** The Rooms list while it has no room: loading, failed or empty. */
export function RoomListPlaceholder() {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const isLoaded = useAppSelector(state => state.rooms.isLoaded);
  const errorCode = useAppSelector(state =>
    selectIsOffline(state) ? 'no_connection' : selectSyncErrorCode(state),
  );

  if (!isLoaded) {
    return errorCode ? (
      <ErrorState error={{ code: errorCode }} onRetry={() => dispatch(synchronizeState())} />
    ) : (
      <ListSkeleton />
    );
  }
  return (
    <EmptyState
      icon={RadioTower}
      title="Create or join a room"
      message="A room is your group’s channel. Hold one button and everyone hears you."
    >
      <Button label="Create a room" onPress={() => navigation.navigate('CreateRoom')} />
      <Button
        label="I have an invite"
        variant="secondary"
        onPress={() => navigation.navigate('JoinRoom')}
      />
      <Button
        label="Try a radio check"
        variant="text"
        onPress={() => navigation.navigate('RadioCheck')}
      />
    </EmptyState>
  );
}
