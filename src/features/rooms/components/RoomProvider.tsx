import { type PropsWithChildren, useState } from 'react';

import { getErrorCode } from '../../../api/errors';
import { useGetRoomQuery } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { ListSkeleton } from '../../../components/Skeleton';
import { RoomContext } from '../../base/rooms/RoomContext';
import { selectRoom, selectRoomExit } from '../../base/rooms/roomsSlice';
import { AccessNotice } from './AccessNotice';
import { WaitingRoom } from './WaitingRoom';

/** Fetches a room that is not in the store, and explains a failure. */
function MissingRoom({ roomId, wasWaiting }: { roomId: string; wasWaiting: boolean }) {
  const { error, isFetching, refetch } = useGetRoomQuery(
    { roomId },
    { refetchOnMountOrArgChange: true },
  );

  if (!error || isFetching) {
    return <ListSkeleton />;
  }
  return getErrorCode(error) === 'room_not_found' ? (
    <AccessNotice reason={wasWaiting ? 'denied' : 'notMember'} />
  ) : (
    <ErrorState error={error} onRetry={refetch} />
  );
}

/** Renders `children` only while the user is an active member of the room. */
export function RoomProvider({ roomId, children }: PropsWithChildren<{ roomId: string }>) {
  const room = useAppSelector(state => selectRoom(state, roomId));
  const exit = useAppSelector(state => selectRoomExit(state, roomId));

  // A denial that happens while the phone is offline sends no event, and so leaves no `exit`.
  const [lastStatus, setLastStatus] = useState(room?.membership.status);
  if (room && room.membership.status !== lastStatus) {
    setLastStatus(room.membership.status);
  }

  if (room?.membership.status === 'active') {
    return <RoomContext value={room}>{children}</RoomContext>;
  }

  function renderStatus() {
    if (room) {
      return <WaitingRoom room={room} />;
    }
    return exit ? (
      <AccessNotice reason={exit.reason} />
    ) : (
      <MissingRoom roomId={roomId} wasWaiting={lastStatus === 'waiting'} />
    );
  }

  return (
    <Screen>
      <Header title={room?.name ?? exit?.roomName ?? 'Room'} />
      <ScrollBody>{renderStatus()}</ScrollBody>
    </Screen>
  );
}
