import { RequestError } from '../../../api/errors';
import { getEventAction } from '../../../api/serverEvents';
import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import { getActivePress, getPressPriority, isHeldPress, type TalkState } from '../lib/talkMachine';
import {
  selectAudibleWalkieRoomId,
  selectPressRoomId,
  selectTalkAvailability,
} from '../talkSelectors';
import {
  selectIsCapturedPress,
  selectTalkState,
  selectTalkStatus,
  selectTurn,
  talkInputReceived,
} from '../talkSlice';
import { prepareCapturedTurn, sendCapturedSpeech } from './capturedTurn';
import { FloorClient } from './FloorClient';

/** The longest time from a press to sending. After it, the press is denied. */
const START_TIMEOUT_MS = 5000;
const SEND_POLL_INTERVAL_MS = 20;
/** Speech from just before the release is still in the capture buffer and the encoder. */
const RELEASE_TAIL_MS = 120;

const turnEnded = getEventAction('turn.end');

function selectAvailability(state: RootState) {
  return selectTalkAvailability(state, selectPressRoomId(state));
}

/** A system or button press can have woken a suspended app, which then has no socket yet. */
function selectIsConnecting(state: RootState): boolean {
  const availability = selectAvailability(state);
  const press = getActivePress(selectTalkState(state));
  return (
    availability === 'connecting' ||
    (availability === 'offline' && (press === 'system' || press === 'button'))
  );
}

async function prepareTurn(listenerApi: ListenerApi): Promise<void> {
  const { dispatch, extra, getState, pause } = listenerApi;
  const { isRestartBlocked, machine } = getState().talk;
  if (isRestartBlocked && !isHeldPress(getActivePress(machine)) && !getPressPriority(machine)) {
    dispatch(talkInputReceived({ type: 'denied' }));
    return;
  }
  await waitUntil(listenerApi, state => !selectIsConnecting(state));
  if (selectAvailability(getState()) === 'ready') {
    // iOS refuses a transmission while it shows the speaker of another room, or of a replay.
    await pause(extra.services.backgroundPushToTalk.setSpeakerName(null));
    await pause(
      Promise.all([
        extra.media.microphone.open(),
        extra.services.audioSession.start('walkie'),
        extra.services.backgroundPushToTalk.beginTransmission(),
      ]),
    );
  }
  const roomId = selectPressRoomId(getState());
  const isReady = roomId && selectAvailability(getState()) === 'ready';
  dispatch(talkInputReceived(isReady ? { type: 'prepared', roomId } : { type: 'denied' }));
}

async function startSending(
  { delay, extra: { media }, pause }: ListenerApi,
  roomId: string,
): Promise<void> {
  const [initialPacketCount] = await pause(
    Promise.all([media.getSentPacketCount(roomId), media.startSending(roomId)]),
  );
  do {
    await delay(SEND_POLL_INTERVAL_MS);
  } while ((await pause(media.getSentPacketCount(roomId))) <= initialPacketCount);
}

/** During a call the walkie connections are closed, and the call's microphone must stay attached. */
async function stopSending({ extra, getState }: ListenerApi): Promise<void> {
  if (selectAudibleWalkieRoomId(getState())) {
    await extra.media.stopSending();
  }
}

/** The server ends the turn too, but its event may never arrive. */
async function stopAtLimit(
  { delay, dispatch, getState }: ListenerApi,
  roomId: string,
): Promise<void> {
  await delay((selectTurn(getState(), roomId)?.endsAtMs ?? 0) - Date.now());
  dispatch(talkInputReceived({ type: 'limitReached' }));
}

/** Keeps sending for `RELEASE_TAIL_MS`, unless the server ends the turn sooner. */
async function sendTail({ getState, take }: ListenerApi, roomId: string): Promise<void> {
  const turnId = selectTurn(getState(), roomId)?.turnId;
  await take(
    action => turnEnded.match(action) && action.payload.turnId === turnId,
    RELEASE_TAIL_MS,
  );
}

/** Does the work that leads out of `state`. The next change of status cancels it. */
async function runTalkState(
  state: TalkState,
  floorClient: FloorClient,
  listenerApi: ListenerApi,
): Promise<void> {
  const { services } = listenerApi.extra;
  const isCaptured = getActivePress(state) === 'captured';
  switch (state.status) {
    case 'preparing':
      return isCaptured ? prepareCapturedTurn(listenerApi) : prepareTurn(listenerApi);
    case 'requesting':
      return floorClient.requestFloor(listenerApi, {
        roomId: state.roomId,
        priority: getPressPriority(state),
        isCaptured,
      });
    case 'starting':
      if (!isCaptured) {
        await startSending(listenerApi, state.roomId);
      }
      listenerApi.dispatch(talkInputReceived({ type: 'sendingStarted' }));
      return;
    case 'transmitting':
      return isCaptured
        ? sendCapturedSpeech(listenerApi, state)
        : stopAtLimit(listenerApi, state.roomId);
    case 'releasing':
      if (state.outcome === 'ended') {
        await sendTail(listenerApi, state.roomId);
      }
      return stopSending(listenerApi).finally(() =>
        floorClient.releaseFloor(listenerApi, state.roomId),
      );
    case 'idle':
      await Promise.all([
        stopSending(listenerApi),
        services.backgroundPushToTalk.endTransmission(),
      ]);
  }
}

/** A captured press has a timeout of its own. */
function selectIsStartPending(state: RootState): boolean {
  return (
    !selectIsCapturedPress(state) &&
    ['preparing', 'requesting', 'starting'].includes(selectTalkStatus(state))
  );
}

/** Runs each state of `talkMachine`, from the press to the release. */
export function addTransmissionListeners(startListening: StartListening): void {
  const floorClient = new FloorClient();

  startListening({
    predicate: matchChange(selectTalkStatus),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      try {
        // Lets the other listeners see this state before it changes again.
        await listenerApi.pause(Promise.resolve());
        await runTalkState(selectTalkState(listenerApi.getState()), floorClient, listenerApi);
      } catch (error) {
        listenerApi.throwIfCancelled();
        listenerApi.dispatch(talkInputReceived({ type: 'denied' }));
        if (!(error instanceof RequestError)) {
          throw error;
        }
      }
    },
  });

  startListening({
    predicate: matchChange(selectIsStartPending),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (selectIsStartPending(getState())) {
        await delay(START_TIMEOUT_MS);
        dispatch(talkInputReceived({ type: 'denied' }));
      }
    },
  });
}
