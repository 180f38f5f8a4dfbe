import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '../../../app/redux';
import { selectBlockedUserIds } from '../../base/blocks/blocksSlice';
import { selectDecryptionContext } from '../../base/encryption/encryptionSelectors';
import type { Attachment } from '../../base/files/toStoredFile';
import { selectProfiles } from '../../base/users/usersSlice';
import { selectRoomChat } from '../chatSlice';
import { getAttachmentKind } from '../lib/attachments';
import { type DecryptedMessage, decryptMessages } from '../lib/encryptedMessages';
import { isBlockedMessage } from '../lib/isBlockedMessage';
import { resolveAuthors } from '../lib/resolveAuthors';
import { splitIntoSegments } from '../lib/textSegments';
import type { MediaCategory } from './roomMediaSlice';

const KINDS_BY_CATEGORY = { photos: ['photo', 'video'], files: ['audio', 'document'] };

export type MediaItem = { id: string; message: DecryptedMessage } & (
  { file: Attachment } | { linkUrl: string }
);

export const selectPagedMediaMessages = createSelector(
  [(state: RootState) => state.roomMedia.messages, (_state: RootState, roomId: string) => roomId],
  (messages, roomId) => messages.filter(message => message.roomId === roomId),
);

/** Newest first. Includes the chat's own messages, which show at once and offline. */
export const selectMediaMessages = createSelector(
  [
    (state: RootState, roomId: string) => selectRoomChat(state, roomId).messages,
    selectPagedMediaMessages,
    selectDecryptionContext,
    selectBlockedUserIds,
    selectProfiles,
  ],
  (chatMessages, pagedMessages, context, blockedUserIds, profiles): DecryptedMessage[] => {
    const chatIds = new Set(chatMessages.map(({ id }) => id));
    const messages = [...chatMessages, ...pagedMessages.filter(({ id }) => !chatIds.has(id))]
      .filter(message => !isBlockedMessage(message, blockedUserIds))
      .map(message => resolveAuthors(message, profiles))
      .sort((first, second) => first.sequence - second.sequence);
    return (context ? decryptMessages(messages, context) : messages).reverse();
  },
);

/** Memoized, because finding links is slow. */
export const listMediaItems = weakMapMemoize(
  (message: DecryptedMessage, category: MediaCategory): MediaItem[] => {
    if (category === 'links') {
      const urls = splitIntoSegments(message.body, []).flatMap(({ url }) => url ?? []);
      return [...new Set(urls)]
        .filter(url => /^http/i.test(url))
        .map(linkUrl => ({ id: `${message.id} ${linkUrl}`, message, linkUrl }));
    }
    return message.attachments
      .filter(file => KINDS_BY_CATEGORY[category].includes(getAttachmentKind(file)))
      .map(file => ({ id: file.url, message, file }));
  },
);
