import { getEventAction } from '../../../api/serverEvents';
import { listenToEvent } from '../../../app/listenToEvent';
import type { StartListening } from '../../../app/redux';
import { draftChanged } from '../draftsSlice';
import { messageQueued } from '../outboxSlice';
import { typingTimedOut } from '../typingSlice';

const TYPING_REPEAT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

export function addTypingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: draftChanged,
    async effect({ payload: { roomId, text } }, listenerApi) {
      if (text) {
        listenerApi.unsubscribe();
        listenerApi.extra.realtime.send({ type: 'chat.typing', roomId });
        await listenerApi.take(messageQueued.match, TYPING_REPEAT_INTERVAL_MS);
        listenerApi.subscribe();
      }
    },
  });

  const typingReceived = getEventAction('chat.typing');
  listenToEvent(startListening, 'chat.typing', async ({ userId }, { condition, dispatch }) => {
    const isRenewed = await condition(
      action => typingReceived.match(action) && action.payload.userId === userId,
      TYPING_TIMEOUT_MS,
    );
    if (!isRenewed) {
      dispatch(typingTimedOut(userId));
    }
  });
}
