import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectIsForeground, selectIsOnline } from '../../base/connection/connectionSlice';
import { selectIsMediaConnected } from '../../base/mediaSession/mediaSessionSlice';
import { audioBlockChanged, checkQualityChanged } from '../linkSlice';
import { selectAudibleWalkieRoomId, selectHasOutage } from '../talkSelectors';
import { selectTalkStatus } from '../talkSlice';

const AUDIO_BLOCK_TIMEOUT_MS = 6000;
/** WebRTC sends a connectivity check about this often, so the samples cover 12 checks. */
const SAMPLE_INTERVAL_MS = 2500;
const SAMPLE_COUNT = 12;
const WEAK_LOST_CHECK_COUNT = 2;
const WEAK_ROUND_TRIP_MS = 800;
/** TCP doubles its retransmission delay, so a 4 s outage can delay a pong by twice as long. */
const TURN_PONG_TIMEOUT_MS = 8000;

function selectIsAwaitingMedia(state: RootState): boolean {
  return selectHasOutage(state) && selectIsOnline(state) && !state.mediaSession.isJoinDeferred;
}

/** Every room shares the phone's link, so one connection is sampled. */
function selectSampledRoomId(state: RootState): string | undefined {
  return selectIsMediaConnected(state) && selectIsForeground(state)
    ? selectAudibleWalkieRoomId(state)
    : undefined;
}

function selectHasFloor(state: RootState): boolean {
  return ['starting', 'transmitting', 'releasing'].includes(selectTalkStatus(state));
}

async function sampleChecks(
  { delay, dispatch, extra, getState, pause }: ListenerApi,
  roomId: string,
) {
  let unansweredCounts: number[] = [];
  for (;;) {
    await delay(SAMPLE_INTERVAL_MS);
    const { unansweredCount, roundTripMs } = await pause(extra.media.getCheckStatistics(roomId));
    unansweredCounts = [...unansweredCounts, unansweredCount].slice(-SAMPLE_COUNT);
    // A check that is unanswered in one sample only was still in flight.
    const lostCount = Math.min(...unansweredCounts.slice(-2)) - Math.min(...unansweredCounts);
    const isWeak = lostCount >= WEAK_LOST_CHECK_COUNT || roundTripMs >= WEAK_ROUND_TRIP_MS;
    if (isWeak !== getState().link.hasWeakChecks) {
      dispatch(checkQualityChanged({ isWeak }));
    }
  }
}

export function addLinkListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectIsAwaitingMedia),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      const isAwaitingMedia = selectIsAwaitingMedia(getState());
      if (isAwaitingMedia) {
        await delay(AUDIO_BLOCK_TIMEOUT_MS);
      }
      dispatch(audioBlockChanged(isAwaitingMedia));
    },
  });

  startListening({
    predicate: matchChange(selectSampledRoomId),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const roomId = selectSampledRoomId(listenerApi.getState());
      if (roomId) {
        await sampleChecks(listenerApi, roomId);
      }
    },
  });

  // Replacing the socket would end the user's turn.
  startListening({
    predicate: matchChange(selectHasFloor),
    effect: (_action, { extra, getState }) =>
      extra.realtime.setMinPongTimeout(selectHasFloor(getState()) ? TURN_PONG_TIMEOUT_MS : 0),
  });
}
