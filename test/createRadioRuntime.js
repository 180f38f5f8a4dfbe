import { switchRoomOn } from '../src/features/walkie/listeningThunks';
import { createWalkieRuntime } from './createWalkieRuntime';
import { FakeWebSocket } from './FakeWebSocket';
import { testRoom } from './fixtures';

/** A walkie runtime whose talk room is `testRoom`, and which also listens to `medics` and `gates`. */
export async function createRadioRuntime({ otherRooms = [], ...options } = {}) {
  const listenedRooms = [
    { ...testRoom, id: 'medics', name: 'Medics' },
    { ...testRoom, id: 'gates', name: 'Gates' },
  ];
  const walkie = await createWalkieRuntime({
    ...options,
    otherRooms: [...listenedRooms, ...otherRooms],
  });
  listenedRooms.forEach(room => walkie.store.dispatch(switchRoomOn(room.id)));
  await jest.advanceTimersByTimeAsync(200);

  const { receiveEvent } = walkie;
  const listSentEvents = type =>
    FakeWebSocket.getLatest().sentEvents.filter(event => event.type === type);
  return {
    ...walkie,
    listSentEvents,
    /** Returns the rooms whose newest gate lets audio pass. */
    listPassingRoomIds() {
      const gates = new Map(listSentEvents('playback.gate').map(gate => [gate.roomId, gate]));
      return [...gates.values()]
        .filter(gate => gate.isOpen || gate.turnId)
        .map(gate => gate.roomId);
    },
    queueTurn(roomId, fields) {
      const turn = { turnId: `${roomId}-turn`, priority: 'normal', ageMs: 0, ...fields };
      receiveEvent({ type: 'playback.pending', roomId, turn });
    },
    startPlayback(roomId) {
      const speaker = { id: 'user-2', displayName: 'Maya' };
      receiveEvent({
        type: 'playback.started',
        roomId,
        turnId: `${roomId}-turn`,
        kind: 'live',
        speaker,
      });
    },
    finishPlayback(roomId) {
      receiveEvent({
        type: 'playback.ended',
        roomId,
        turnId: `${roomId}-turn`,
        outcome: 'delivered',
        hasNext: false,
      });
      receiveEvent({ type: 'playback.pending', roomId, turn: null });
    },
  };
}
