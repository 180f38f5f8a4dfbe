import { nanoid } from '@reduxjs/toolkit';

import { RequestError, type RequestErrorCode } from '../../api/errors';
import type { Room } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import type { ListenerApi } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { getBackoffDelayMs } from '../../utils/backoff';
import { selectIsOnline } from '../connection/connectionSlice';
import { getTrackLayout } from './lib/trackLayout';
import { selectAudibleRoom } from './liveSelectors';
import { joinRefused, mediaConnected, mediaDisconnected } from './liveSlice';

const MAX_RETRY_DELAY_MS = 5000;
const TRANSIENT_ERROR_CODES: RequestErrorCode[] = ['no_connection', 'internal', 'rate_limited'];

const answerReceived = getEventAction('media.answer');
const closeReceived = getEventAction('media.closed');

/** Changes whenever the media connection has to be opened, replaced or closed. */
function selectConnectionKey(state: RootState): string | null {
  const room = selectAudibleRoom(state);
  if (!room || !selectIsOnline(state) || state.live.isSuspended) {
    return null;
  }
  return `${room.id}:${room.mode}:${getTrackLayout(room).canSend}`;
}

/** Connects, and resolves when that connection has closed. Rejects if it cannot be established. */
async function runConnection(
  room: Room,
  { dispatch, extra, getState, pause, take }: ListenerApi,
): Promise<void> {
  const offerId = nanoid();
  const connection = extra.media.createConnection(getState().live.iceServers, getTrackLayout(room));

  async function exchangeSdp(offerSdp: string): Promise<string> {
    const isAnswer = (action: unknown): action is ReturnType<typeof answerReceived> =>
      answerReceived.match(action) && action.payload.offerId === offerId;
    const [[answer]] = await Promise.all([
      take(isAnswer),
      extra.realtime.request({ type: 'media.join', roomId: room.id, offerId, offerSdp }),
    ]);
    return answer.payload.answerSdp;
  }

  try {
    await pause(connection.connect(exchangeSdp));
    dispatch(mediaConnected());
    await Promise.race([
      pause(connection.closed),
      take(action => closeReceived.match(action) && action.payload.offerId === offerId),
    ]);
    dispatch(mediaDisconnected());
  } finally {
    connection.close();
  }
}

async function keepConnected(room: Room, listenerApi: ListenerApi): Promise<void> {
  let failureCount = 0;
  for (;;) {
    try {
      await runConnection(room, listenerApi);
      failureCount = 0;
    } catch (error) {
      if (error instanceof RequestError && !TRANSIENT_ERROR_CODES.includes(error.code)) {
        listenerApi.dispatch(joinRefused({ roomId: room.id, code: error.code }));
        return;
      }
      // `delay` throws once the listener has been cancelled, which ends the loop.
      await listenerApi.delay(getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    }
  }
}

export function addMediaListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectConnectionKey),
    async effect(_action, listenerApi) {
      const state = listenerApi.getState();
      listenerApi.cancelActiveListeners();
      listenerApi.extra.media.closeConnection();
      if (state.live.isMediaConnected) {
        listenerApi.dispatch(mediaDisconnected());
      }
      const room = selectAudibleRoom(state);
      if (room && selectConnectionKey(state)) {
        await keepConnected(room, listenerApi);
      }
    },
  });
}
