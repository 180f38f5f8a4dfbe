import { getEventAction } from '../../../api/serverEvents';
import { type ListenerApi, listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type StartListening } from '../../../app/redux';
import { getServerTimeMs } from '../../base/connection/serverTime';
import {
  mediaConnected,
  mediaDisconnected,
  selectAudibleRoom,
  selectAudibleRoomId,
  selectIsMediaConnected,
} from '../../base/mediaSession/mediaSessionSlice';
import { replayReset, storedTurnsReceived, turnPlayed } from '../replaySlice';

const PACKET_DURATION_MS = 20;
/** A turn counts as missed when more than this much of it, and more than this share, did not arrive. */
const MAX_MISSING_AUDIO_MS = 1000;
const MAX_MISSING_AUDIO_RATIO = 0.15;

const turnEnded = getEventAction('turn.end');

function requestStoredTurns({ extra, getState }: ListenerApi): void {
  const room = selectAudibleRoom(getState());
  if (room?.permissions.includes('replay')) {
    extra.realtime.send({ type: 'replay.list', roomId: room.id });
  }
}

/**
 * Waits for the turn to end, and resolves with whether its audio arrived. Packets are counted,
 * because a dead spot can be shorter than the time that a connection takes to fail.
 */
async function waitForTurnAudio(
  turnId: string,
  { extra: { media }, getState, take }: ListenerApi,
): Promise<boolean> {
  // During a phone call the packets arrive, but are not played.
  if (getState().mediaSession.isInterrupted) {
    return false;
  }
  const [initialPacketCount, [action]] = await Promise.all([
    media.getReceivedPacketCount(),
    take(
      (candidate, state) =>
        state.mediaSession.isInterrupted ||
        mediaDisconnected.match(candidate) ||
        (turnEnded.match(candidate) && candidate.payload.turnId === turnId),
    ),
  ]);
  if (!turnEnded.match(action)) {
    return false;
  }
  const { durationMs } = action.payload;
  const receivedMs =
    ((await media.getReceivedPacketCount()) - initialPacketCount) * PACKET_DURATION_MS;
  return (
    durationMs - receivedMs <= Math.max(MAX_MISSING_AUDIO_MS, durationMs * MAX_MISSING_AUDIO_RATIO)
  );
}

export function addReplayListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectAudibleRoomId),
    effect(_action, { dispatch, getState }) {
      dispatch(replayReset({ listeningSinceMs: getServerTimeMs(getState()) }));
    },
  });

  listenToEvent(
    startListening,
    'turn.granted',
    async ({ roomId, speakerId, turnId }, listenerApi) => {
      const state = listenerApi.getState();
      if (roomId !== selectAudibleRoomId(state) || !selectIsMediaConnected(state)) {
        return;
      }
      if (speakerId === state.account.user?.id || (await waitForTurnAudio(turnId, listenerApi))) {
        listenerApi.dispatch(turnPlayed(turnId));
      }
    },
  );

  listenToEvent(startListening, 'turn.end', async ({ roomId, turnId }, listenerApi) => {
    // Leaves time for `waitForTurnAudio`. A turn that was heard needs no new list.
    await listenerApi.delay(500);
    const state = listenerApi.getState();
    if (roomId === selectAudibleRoomId(state) && !state.replay.playedTurnIds.includes(turnId)) {
      requestStoredTurns(listenerApi);
    }
  });

  startListening({
    actionCreator: mediaConnected,
    effect: (_action, listenerApi) => requestStoredTurns(listenerApi),
  });

  listenToEvent(startListening, 'replay.list', ({ roomId, turns }, { dispatch, getState }) => {
    if (roomId === selectAudibleRoomId(getState())) {
      dispatch(storedTurnsReceived(turns));
    }
  });
}
