import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { listenToEvent } from '../../app/listenToEvent';
import type { StartListening } from '../../app/redux';
import { profilesPruned } from '../base/users/usersSlice';
import { cacheLoaded, highlightChanged } from './chatSlice';
import { addCacheListeners } from './listeners/cacheListeners';
import { addExpiryListeners } from './listeners/expiryListeners';
import { addOutboxListeners } from './listeners/outboxListeners';
import { addSyncListeners } from './listeners/syncListeners';
import { addTypingListeners } from './listeners/typingListeners';
import { addAttachmentPlaybackListeners } from './playback/playbackListeners';
import { addVoiceRecordingListeners } from './voice/voiceRecordingListeners';

const HIGHLIGHT_DURATION_MS = 2000;

export function addChatListeners(startListening: StartListening): void {
  addAttachmentPlaybackListeners(startListening);
  addCacheListeners(startListening);
  addExpiryListeners(startListening);
  addOutboxListeners(startListening);
  addSyncListeners(startListening);
  addTypingListeners(startListening);
  addVoiceRecordingListeners(startListening);

  startListening({
    actionCreator: highlightChanged,
    async effect({ payload: messageId }, listenerApi) {
      if (messageId) {
        listenerApi.cancelActiveListeners();
        await listenerApi.delay(HIGHLIGHT_DURATION_MS);
        listenerApi.dispatch(highlightChanged(null));
      }
    },
  });

  startListening({
    actionCreator: cacheLoaded,
    effect({ payload: chats }, { dispatch }) {
      const authorIds = Object.values(chats)
        .flatMap(chat => chat.messages)
        .flatMap(({ authorId, quote }) => [authorId, quote?.authorId])
        .filter(authorId => typeof authorId === 'string');
      dispatch(profilesPruned({ authorIds }));
    },
  });

  // Search results and the lists of who reacted and who has read are cached queries.
  startListening({
    matcher: isAnyOf(
      getEventAction('chat.updated'),
      getEventAction('chat.removed'),
      getEventAction('chat.invalidated'),
    ),
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['Messages', 'Reactions']));
    },
  });
  listenToEvent(startListening, 'chat.read', (_event, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Readers']));
  });
}
