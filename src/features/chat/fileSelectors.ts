import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../app/redux';
import type { Attachment } from '../base/files/toStoredFile';

/** The attachments of every loaded message, draft and queued message. */
export const selectReferencedFiles = createSelector(
  [
    (state: RootState) => state.chat.rooms,
    (state: RootState) => state.roomMedia.messages,
    (state: RootState) => state.drafts.byRoomId,
    (state: RootState) => state.outbox.messages,
  ],
  (chats, mediaMessages, drafts, queuedMessages): Attachment[] => {
    const messages = [...Object.values(chats).flatMap(chat => chat.messages), ...mediaMessages];
    return [
      ...messages.flatMap(message => message.attachments),
      ...[...Object.values(drafts), ...queuedMessages].flatMap(({ files }) => files),
    ];
  },
);
