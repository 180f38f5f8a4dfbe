import { shallowEqual } from 'react-redux';

import { type ListenerApi, listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import {
  mediaConnected,
  selectIsOutputReady,
  selectIsRoomConnected,
  selectWalkieRoomIds,
} from '../../base/mediaSession/mediaSessionSlice';
import { selectNextTurn, selectOwnTurnRoomId } from '../playbackSelectors';
import { firstTurnReported, selectPlayback, turnSelected } from '../playbackSlice';
import { selectAudibleWalkieRoomId, selectListenedRooms } from '../talkSelectors';
import { selectTalkStatus } from '../talkSlice';

const RETRY_DELAY_MS = 500;
/** A live playback ends within this time of its turn, and then leaves no fragment to play later. */
const MAX_OVERLAP_MS = 400;

interface Gate {
  roomId: string;
  isOpen: boolean;
  turnId?: string;
}

/** The talk room's gate is open while nothing else plays, so that its turns wait for no round trip. */
function selectRequiredGate(state: RootState, roomId: string): Gate {
  if (!selectIsOutputReady(state)) {
    return { roomId, isOpen: false };
  }
  const isTalkRoom = roomId === selectAudibleWalkieRoomId(state);
  const nextTurn = selectNextTurn(state);
  if (nextTurn?.roomId === roomId) {
    // After an emergency, the turn that it interrupted precedes the talk room's next one.
    return isTalkRoom && nextTurn.priority !== 'emergency'
      ? { roomId, isOpen: true }
      : { roomId, isOpen: false, turnId: nextTurn.turnId };
  }
  const isQuiet = !nextTurn && !state.playback.firstTurnByRoom[roomId];
  return {
    roomId,
    isOpen: isTalkRoom && isQuiet && (selectOwnTurnRoomId(state) ?? roomId) === roomId,
  };
}

/** A user who takes the floor can be behind the room, which then plays on during their turn. */
function selectOverlappingRoomId(state: RootState): string | undefined {
  return selectTalkStatus(state) === 'transmitting' ? selectPlayback(state)?.roomId : undefined;
}

function passesAudio({ isOpen, turnId }: Gate): boolean {
  return isOpen || turnId !== undefined;
}

/**
 * Makes the rooms of a listener play one at a time, and only while the phone's output is ready. A
 * single room gets no gate until it needs one.
 */
export function addPlaybackOrderListeners(startListening: StartListening): void {
  /** The gate of each connection that has one. `null` is unknown, after a failed request. */
  const sentGates = new Map<string, Gate | null>();

  async function sendGate(listenerApi: ListenerApi, gate: Gate): Promise<void> {
    sentGates.set(gate.roomId, gate);
    try {
      await listenerApi.extra.realtime.request({ type: 'playback.gate', ...gate });
    } catch {
      sentGates.set(gate.roomId, null);
      await listenerApi.delay(RETRY_DELAY_MS);
      await syncGates(listenerApi);
    }
  }

  async function syncGates(listenerApi: ListenerApi): Promise<void> {
    const state = listenerApi.getState();
    const rooms = selectListenedRooms(state);
    const needsGates = rooms.length > 1 || !selectIsOutputReady(state);
    const changedGates = rooms
      .filter(({ id }) => selectIsRoomConnected(state, id) && (needsGates || sentGates.has(id)))
      .map(({ id }) => selectRequiredGate(state, id))
      .filter(gate => !shallowEqual(gate, sentGates.get(gate.roomId)))
      // The server applies them in order, so one room stops before the next one starts.
      .sort((first, second) => Number(passesAudio(first)) - Number(passesAudio(second)));
    await Promise.all(changedGates.map(gate => sendGate(listenerApi, gate)));
  }

  listenToEvent(startListening, 'playback.pending', ({ roomId, turn }, { dispatch }) => {
    dispatch(firstTurnReported({ roomId, turn, receivedAtMs: performance.now() }));
  });

  startListening({
    actionCreator: mediaConnected,
    effect({ payload: { roomId, isGated } }) {
      if (isGated) {
        sentGates.set(roomId, { roomId, isOpen: false });
      } else {
        sentGates.delete(roomId);
      }
    },
  });

  startListening({
    predicate: matchChange(selectOverlappingRoomId),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const roomId = selectOverlappingRoomId(listenerApi.getState());
      if (roomId) {
        await listenerApi.delay(MAX_OVERLAP_MS);
        await sendGate(listenerApi, { roomId, isOpen: false });
      }
    },
  });

  const inputSelectors = [
    selectIsOutputReady,
    selectOwnTurnRoomId,
    selectWalkieRoomIds,
    (state: RootState) => state.mediaSession.connectedRoomIds,
    (state: RootState) => state.playback.firstTurnByRoom,
  ];
  startListening({
    predicate: (_action, state, previousState) =>
      inputSelectors.some(select => select(state) !== select(previousState)),
    effect(_action, listenerApi) {
      const nextTurn = selectNextTurn(listenerApi.getState());
      if (nextTurn?.priority === 'normal') {
        listenerApi.dispatch(turnSelected(nextTurn.turnId));
      }
      return syncGates(listenerApi);
    },
  });
}
