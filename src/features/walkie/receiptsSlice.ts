import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { MissedTurn } from '../../api/generated';
import { getEventAction, type ServerEventOf } from '../../api/serverEvents';
import type { RootState } from '../../app/redux';
import { selectPlayback } from './playbackSlice';

const MAX_HEARD_TURN_COUNT = 200;
const NO_TURNS: MissedTurn[] = [];

export interface TurnAddress {
  roomId: string;
  turnId: string;
}

/** `possible`: the server never said how much of the turn it received. */
export type TurnLoss = 'certain' | 'possible';

export type Delivery = ServerEventOf<'receipt.delivery'>;

interface OwnTurn {
  turnId: string;
  /** No other turn has been granted or played since. */
  isLastInRoom: boolean;
  loss?: TurnLoss;
  delivery?: Delivery;
}

/** Who has heard which turn. The server stores it; this is the part that the user sees. */
interface ReceiptsState {
  missedTurnsByRoom: Record<string, MissedTurn[] | undefined>;
  /** Played whole on this phone. The server lists one as missed until its confirmation arrives. */
  heardTurnIds: string[];
  /** The user's newest turn in each room. */
  ownTurnByRoom: Record<string, OwnTurn | undefined>;
}

const initialState: ReceiptsState = { missedTurnsByRoom: {}, heardTurnIds: [], ownTurnByRoom: {} };

function setMissedTurns(state: ReceiptsState, roomId: string, turns = NO_TURNS): void {
  state.missedTurnsByRoom[roomId] = turns.filter(turn => !state.heardTurnIds.includes(turn.turnId));
}

function updateOwnTurn(
  state: ReceiptsState,
  address: TurnAddress,
  changes: Partial<OwnTurn>,
): void {
  const ownTurn = state.ownTurnByRoom[address.roomId];
  if (ownTurn?.turnId === address.turnId) {
    Object.assign(ownTurn, changes);
  }
}

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState,
  reducers: {
    turnHeard(state, { payload: { roomId, turnId } }: PayloadAction<TurnAddress>) {
      state.heardTurnIds = [...state.heardTurnIds, turnId].slice(-MAX_HEARD_TURN_COUNT);
      setMissedTurns(state, roomId, state.missedTurnsByRoom[roomId]);
    },
    ownTurnStarted(state, { payload: { roomId, turnId } }: PayloadAction<TurnAddress>) {
      state.ownTurnByRoom[roomId] = { turnId, isLastInRoom: true };
    },
    lossDetected: (state, { payload }: PayloadAction<TurnAddress & { loss: TurnLoss }>) =>
      updateOwnTurn(state, payload, { loss: payload.loss }),
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('receipt.missed'), (state, { payload }) =>
        setMissedTurns(state, payload.roomId, payload.turns),
      )
      .addCase(getEventAction('receipt.delivery'), (state, { payload }) =>
        updateOwnTurn(state, payload, { delivery: payload }),
      )
      .addMatcher(
        isAnyOf(getEventAction('turn.granted'), getEventAction('playback.started')),
        (state, { payload }) => {
          const ownTurn = state.ownTurnByRoom[payload.roomId];
          if (ownTurn) {
            ownTurn.isLastInRoom = false;
          }
        },
      );
  },
  selectors: {
    selectOwnTurn: (state, roomId: string) => state.ownTurnByRoom[roomId],
  },
});

export const { lossDetected, ownTurnStarted, turnHeard } = receiptsSlice.actions;
export const { selectOwnTurn } = receiptsSlice.selectors;

function selectFirstPlaybackTurnId(state: RootState): string | undefined {
  const playback = selectPlayback(state);
  return playback?.kind === 'replay' ? undefined : playback?.turnId;
}

/** Oldest first. A turn that is still playing late is unconfirmed, but not missed. */
export const selectMissedTurns = createSelector(
  [
    (state: RootState, roomId: string) => state.receipts.missedTurnsByRoom[roomId] ?? NO_TURNS,
    selectFirstPlaybackTurnId,
  ],
  (turns, playingTurnId) => turns.filter(turn => turn.turnId !== playingTurnId),
);
