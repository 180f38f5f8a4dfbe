import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { PropsWithChildren } from 'react';

import { getErrorCode } from '../../../api/errors';
import { useGetRoomQuery } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { ListSkeleton } from '../../../components/Skeleton';
import { useMainNavigation } from '../../../navigation/types';
import { RoomContext } from '../RoomContext';
import { selectRoom } from '../roomsSlice';

/** Fetches a room that is not in the store, and explains a failure. */
function MissingRoom({ roomId }: { roomId: string }) {
  const navigation = useMainNavigation();
  const { error, refetch } = useGetRoomQuery({ roomId }, { refetchOnMountOrArgChange: true });

  if (!error) {
    return <ListSkeleton />;
  }
  if (getErrorCode(error) !== 'room_not_found') {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <EmptyState
      icon={DoorClosed}
      tone="neutral"
      title="You’re no longer in this room"
      message="It was deleted, or a host removed you."
    >
      <Button label="Back to Rooms" onPress={() => navigation.popToTop()} />
    </EmptyState>
  );
}

/** Renders `children` only while the user is in the room. */
export function RoomProvider({ roomId, children }: PropsWithChildren<{ roomId: string }>) {
  const room = useAppSelector(state => selectRoom(state, roomId));

  if (room) {
    return <RoomContext value={room}>{children}</RoomContext>;
  }
  return (
    <Screen>
      <Header title="Room" />
      <ScrollBody>
        <MissingRoom roomId={roomId} />
      </ScrollBody>
    </Screen>
  );
}
