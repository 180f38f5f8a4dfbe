import type { ReplayTurn, ReplayTurnPage } from '../../../api/generated';
import { listenToEvent } from '../../../app/listenToEvent';
import type { StartListening } from '../../../app/redux';
import { selectMissedTurns, turnHeard } from '../receiptsSlice';
import { syncReceipts } from '../receiptThunks';
import { replayApi } from './replayApi';
import { replayTurnStarted } from './replaySlice';

/** The server stores confirmations in batches. */
const CONFIRMATION_DELAY_MS = 1000;

const { endpoints, util } = replayApi;

/** Two responses for one turn can cross, so a finished transcript is never replaced. */
function upsertTurn(pages: ReplayTurnPage[], turn: ReplayTurn): void {
  const loadedTurn = pages.flatMap(page => page.items).find(({ id }) => id === turn.id);
  if (!loadedTurn) {
    pages[0]?.items.unshift(turn);
  } else if (loadedTurn.transcriptState !== 'ready') {
    Object.assign(loadedTurn, turn);
  }
}

/** Keeps an open timeline current. A new turn loads alone, however many pages are open. */
export function addReplayListeners(startListening: StartListening): void {
  listenToEvent(
    startListening,
    'replay.updated',
    async ({ roomId, turnId }, { dispatch, extra, getState }) => {
      if (endpoints.replayTimeline.select(roomId)(getState()).isUninitialized) {
        return;
      }
      // Not a query, which would be merged with a running one that predates the transcript.
      const page = await extra.http
        .request<ReplayTurnPage>({ url: `/rooms/${roomId}/turns`, params: { turnId } })
        .catch(() => undefined);
      // A page that is loading would overwrite the change.
      await dispatch(util.getRunningQueryThunk('replayTimeline', roomId));
      dispatch(
        page
          ? util.updateQueryData('replayTimeline', roomId, ({ pages }) =>
              page.items.forEach(turn => upsertTurn(pages, turn)),
            )
          : util.invalidateTags(['Replay']),
      );
    },
  );

  listenToEvent(startListening, 'replay.removed', ({ roomId }, { dispatch, getState }) => {
    dispatch(util.invalidateTags(['Replay']));
    if (selectMissedTurns(getState(), roomId).length > 0) {
      dispatch(syncReceipts(roomId));
    }
  });

  // The server lists only the newest missed turns, so older ones can remain after these.
  startListening({
    actionCreator: turnHeard,
    async effect({ payload: { roomId } }, { delay, dispatch, getOriginalState, getState }) {
      const hadMissedTurns = selectMissedTurns(getOriginalState(), roomId).length > 0;
      if (hadMissedTurns && selectMissedTurns(getState(), roomId).length === 0) {
        await delay(CONFIRMATION_DELAY_MS);
        dispatch(syncReceipts(roomId));
      }
    },
  });

  listenToEvent(startListening, 'playback.started', ({ kind, positionMs }, { dispatch }) => {
    if (kind === 'replay') {
      dispatch(replayTurnStarted(performance.now() - positionMs));
    }
  });
}
