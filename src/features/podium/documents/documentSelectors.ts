import { createSelector } from '@reduxjs/toolkit';

import type { MediaFile, StageDocument } from '../../../api/generated';
import type { RootState } from '../../../app/redux';
import { selectDecryptionContext } from '../../base/encryption/encryptionSelectors';
import {
  readEnvelope,
  type UnreadableStatus,
} from '../../base/encryption/lib/envelopeVerification';
import { parseEncryptedFile } from '../../base/files/encryptedFiles';
import { selectDocument } from './documentSlice';

/** The file of the presented document, with its key in an encrypted room. */
export const selectDocumentSource = createSelector(
  [
    selectDocument,
    (state: RootState) => selectDecryptionContext(state, state.document.roomId ?? ''),
  ],
  (presentedDocument, context): MediaFile | UnreadableStatus | undefined => {
    if (!presentedDocument || !context) {
      return presentedDocument?.file;
    }
    const result = readEnvelope(context, presentedDocument.envelope ?? '', { kind: 'document' });
    return typeof result === 'string'
      ? result
      : (parseEncryptedFile(presentedDocument.file.url, result.content) ?? 'rejected');
  },
);

/** The document at the page that this phone has turned to, before the server confirms it. */
export const selectShownDocument = createSelector(
  [selectDocument, (state: RootState) => state.document.requestedPage],
  (presentedDocument, page): StageDocument | null =>
    page &&
    page.documentId === presentedDocument?.id &&
    page.pageIndex !== presentedDocument.pageIndex
      ? { ...presentedDocument, pageIndex: page.pageIndex, strokes: [] }
      : presentedDocument,
);
