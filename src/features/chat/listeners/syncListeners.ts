import { getErrorCode } from '../../../api/errors';
import type { StartListening } from '../../../app/redux';
import { selectIsSynchronized } from '../../base/connection/syncSlice';
import { addRoomWorker } from '../../base/rooms/addRoomWorker';
import { waitForRequestSlot } from '../../base/rooms/audiencePacing';
import { selectIsCacheLoaded, selectNeedsHistory } from '../chatSelectors';
import { readReported, selectRoomChat } from '../chatSlice';
import { syncRoom } from '../historyThunks';

/** Otherwise every open chat would answer every message. */
const READ_REPORT_INTERVAL_MS = 2000;

export function addSyncListeners(startListening: StartListening): void {
  addRoomWorker(startListening, {
    selectIsLoaded: selectIsSynchronized,
    selectTask(state, roomId) {
      const { isStale, pendingEvents } = selectRoomChat(state, roomId);
      const isDue = isStale || pendingEvents.length > 0 || selectNeedsHistory(state, roomId);
      return isDue ? roomId : null;
    },
    runTask: (roomId, { dispatch }) => dispatch(syncRoom(roomId)),
  });

  addRoomWorker(startListening, {
    selectIsLoaded: selectIsCacheLoaded,
    selectTask(state, roomId) {
      const messageId = selectRoomChat(state, roomId).unreportedReadMessageId;
      return messageId ? { roomId, messageId } : null;
    },
    async runTask(target, listenerApi) {
      await waitForRequestSlot(listenerApi, target.roomId);
      try {
        await listenerApi.extra.realtime.request({ type: 'chat.read', ...target });
      } catch (error) {
        // A retry cannot succeed once the server has no trace of the message.
        if (getErrorCode(error) !== 'not_found') {
          throw error;
        }
      }
      listenerApi.dispatch(readReported(target));
      await listenerApi.delay(READ_REPORT_INTERVAL_MS);
    },
  });
}
