import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { ErrorState } from '../../../../components/ErrorState';
import { ListSkeleton } from '../../../../components/Skeleton';
import { selectIsOffline } from '../../connection/connectionSlice';
import { useRoom } from '../../rooms/RoomContext';
import { useToast } from '../../toast/useToast';
import { selectKeyErrorCode } from '../encryptionSlice';
import { loadRoomKeys } from '../roomKeyThunks';

/** Shown until the room's keys have loaded for the first time. */
export function RoomKeysPlaceholder() {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const roomId = useRoom().id;
  const code = useAppSelector(state =>
    selectIsOffline(state) ? 'no_connection' : selectKeyErrorCode(state, roomId),
  );

  return code ? (
    <ErrorState error={{ code }} onRetry={() => dispatch(loadRoomKeys(roomId)).catch(showError)} />
  ) : (
    <ListSkeleton />
  );
}
