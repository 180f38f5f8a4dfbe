import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { routeRequested } from '../../../navigation/navigationSlice';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { listeningStarted } from '../../base/mediaSession/mediaSessionSlice';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { unattendedRoomChanged } from '../podiumSlice';

/** Offers to end a broadcast whose only host has left its audio, from any screen or system control. */
export function StillLiveSheet() {
  const dispatch = useAppDispatch();
  const sendRequest = useRealtimeRequest();
  const room = useAppSelector(state => selectRoom(state, state.podium.unattendedRoomId ?? ''));
  const { selectAction, sheetProps } = useSheetSelection({
    isOpen: room?.mode === 'podium' && room.state === 'live',
    onClose: () => dispatch(unattendedRoomChanged(null)),
  });

  if (!room) {
    return null;
  }
  const roomId = room.id;

  function returnToStage() {
    dispatch(listeningStarted(roomId));
    dispatch(routeRequested({ name: 'Room', params: { roomId, screen: 'Live' } }));
  }

  return (
    <Sheet
      {...sheetProps}
      title={`“${room.name}” is still live`}
      message="You’ve left its stage, and listeners are waiting for a host. With nobody on stage, it ends by itself in 10 minutes."
    >
      <Button
        label="End broadcast"
        variant="danger"
        onPress={() => selectAction(() => sendRequest({ type: 'stage.end', roomId }))}
      />
      <Button
        label="Back to the stage"
        variant="tonal"
        onPress={() => selectAction(returnToStage)}
      />
      <Button label="Keep it live" variant="secondary" onPress={() => selectAction()} />
    </Sheet>
  );
}
