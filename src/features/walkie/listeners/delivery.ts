import { getEventAction, type ServerEventOf } from '../../../api/serverEvents';
import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type StartListening } from '../../../app/redux';
import { cueRequested } from '../../base/mediaSession/mediaSessionSlice';
import { toastShown } from '../../base/toast/toastSlice';
import { LOSS_MESSAGES } from '../lib/deliveryLabels';
import {
  lossDetected,
  ownTurnStarted,
  selectOwnTurn,
  type TurnAddress,
  type TurnLoss,
} from '../receiptsSlice';
import { syncReceipts } from '../receiptThunks';
import { selectIsCapturedPress, selectTalkState, selectTalkStatus } from '../talkSlice';

/** Covers a 4 s outage at the release, and the 3 s for which the relay then repairs the turn. */
const COMPLETION_TIMEOUT_MS = 10_000;
/** A busy phone notices the click and the release late. */
const DURATION_TOLERANCE_MS = 1000;
/** The server reports a delivery only when a listener confirms, which normally takes less. */
const FIRST_CONFIRMATION_TIMEOUT_MS = 1000;

const turnCompleted = getEventAction('turn.completed');

/** The relay sees no gap where the end of a turn is lost along with its release. */
function findLoss(
  completion: ServerEventOf<'turn.completed'> | undefined,
  spokenMs: number,
): TurnLoss | undefined {
  if (!completion) {
    return 'possible';
  }
  const { hasGap, receivedMs } = completion;
  return hasGap || receivedMs === 0 || spokenMs - receivedMs > DURATION_TOLERANCE_MS
    ? 'certain'
    : undefined;
}

async function trackOwnTurn(
  { roomId, turnId }: TurnAddress,
  { condition, delay, dispatch, getState, take }: ListenerApi,
): Promise<void> {
  function reportLoss(loss: TurnLoss): void {
    dispatch(lossDetected({ roomId, turnId, loss }));
    dispatch(toastShown(`${LOSS_MESSAGES[loss]}. Say it again.`));
  }

  const isCompletion = (action: unknown): action is ReturnType<typeof turnCompleted> =>
    turnCompleted.match(action) && action.payload.turnId === turnId;
  // When the server ends the turn, this event precedes the end of the transmission.
  const pendingCompletion = take(isCompletion);
  const startedAtMs = performance.now();
  // On a slow link, sending captured speech takes longer than saying it did.
  const isCaptured = selectIsCapturedPress(getState());
  dispatch(ownTurnStarted({ roomId, turnId }));
  await condition((_action, state) => selectTalkStatus(state) !== 'transmitting');
  const spokenMs = isCaptured ? 0 : performance.now() - startedAtMs;

  const talkState = selectTalkState(getState());
  if ('outcome' in talkState && talkState.outcome === 'disconnected') {
    // That outcome has played the cue.
    return reportLoss('certain');
  }
  const [completion] =
    (await Promise.race([pendingCompletion, delay(COMPLETION_TIMEOUT_MS)])) ?? [];
  const loss = findLoss(completion?.payload, spokenMs);
  if (loss) {
    dispatch(cueRequested('disconnected'));
    reportLoss(loss);
  }

  await delay(FIRST_CONFIRMATION_TIMEOUT_MS);
  if (!selectOwnTurn(getState(), roomId)?.delivery) {
    dispatch(syncReceipts(roomId));
  }
}

/** Follows each of the user's turns from the click until its delivery is known. */
export function addDeliveryListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectTalkStatus),
    async effect(_action, listenerApi) {
      const talkState = selectTalkState(listenerApi.getState());
      if (talkState.status === 'transmitting') {
        await trackOwnTurn(talkState, listenerApi);
      }
    },
  });
}
