import type { ListenerApi } from '../../../app/listenToEvent';
import type { RootState } from '../../../app/redux';
import type { FloorCommand, FloorReply } from '../../../media/FloorChannel';
import { selectTurn, talkInputReceived, turnReported } from '../talkSlice';

type TurnRequest = Omit<Extract<FloorCommand, { type: 'turn.request' }>, 'type'>;

function selectOwnTurnId(state: RootState, roomId: string): string | undefined {
  const turn = selectTurn(state, roomId);
  return turn?.speaker.id === state.account.user?.id ? turn?.turnId : undefined;
}

/** Stores the reply's turn and returns its id, unless the socket has already reported its end. */
function applyReply(
  { dispatch, getState }: ListenerApi,
  roomId: string,
  { turn }: FloorReply,
): string | undefined {
  if (!turn || turn.turnId === getState().talk.lastTurnByRoom[roomId]?.turnId) {
    return undefined;
  }
  dispatch(turnReported({ roomId, turn, receivedAtMs: Date.now() }));
  return turn.turnId;
}

/** Sends each request and release on both the socket and the media connection. The first answer counts. */
export class FloorClient {
  private sequence = 0;
  private unacknowledgedCount = 0;

  async requestFloor(listenerApi: ListenerApi, request: TurnRequest): Promise<void> {
    const { condition, dispatch, getState, pause } = listenerApi;
    const { roomId } = request;
    // Until the socket has acknowledged every earlier command, a grant on it can be an old one.
    const isSocketCurrent = this.unacknowledgedCount === 0;
    const answers = this.sendCommand(listenerApi, { type: 'turn.request', ...request });
    if (isSocketCurrent) {
      const grant = condition((_action, state) => selectOwnTurnId(state, roomId) !== undefined);
      answers.push(grant.then(() => undefined));
    }

    const reply = await pause(Promise.race(answers));
    // The socket's acknowledgement follows the events of its command, so the store has the result.
    const turnId = reply
      ? applyReply(listenerApi, roomId, reply)
      : selectOwnTurnId(getState(), roomId);
    dispatch(talkInputReceived(turnId ? { type: 'granted', turnId } : { type: 'denied' }));
  }

  async releaseFloor(listenerApi: ListenerApi, roomId: string): Promise<void> {
    const { dispatch, extra, pause } = listenerApi;
    // Statistics fail on a connection that is closing, and the floor must still be released.
    const sentPacketCount = await extra.media.getSentPacketCount(roomId).catch(() => undefined);
    const answers = this.sendCommand(listenerApi, { type: 'turn.end', roomId, sentPacketCount });
    // A request fails when the socket has closed, and the server then frees the floor by itself.
    await pause(Promise.allSettled([Promise.race(answers)]));
    dispatch(talkInputReceived({ type: 'releaseConfirmed' }));
  }

  private sendCommand({ extra }: ListenerApi, command: FloorCommand): Promise<FloorReply | void>[] {
    // The clock keeps the sequence growing across restarts of the app.
    this.sequence = Math.max(this.sequence + 1, Date.now());
    const event = { ...command, sequence: this.sequence };
    this.unacknowledgedCount += 1;
    const acknowledgement = extra.realtime.request(event).finally(() => {
      this.unacknowledgedCount -= 1;
    });
    const reply = extra.media.findFloorChannel(command.roomId)?.request(event);
    return reply ? [acknowledgement, reply] : [acknowledgement];
  }
}
