import { createSelector } from '@reduxjs/toolkit';

import type { MediaFile } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectReadingContext } from '../encryption/encryptionSelectors';
import { parseEncryptedFile } from '../encryption/lib/encryptedFiles';
import { readEnvelope, type UnreadableStatus } from '../encryption/lib/envelopeReading';
import { selectDocument } from './documentSlice';

/** The file of the stage's document, with its key in an encrypted room. */
export const selectDocumentSource = createSelector(
  [selectDocument, (state: RootState) => selectReadingContext(state, state.document.roomId ?? '')],
  (stageDocument, context): MediaFile | UnreadableStatus | undefined => {
    if (!stageDocument || !context) {
      return stageDocument?.file;
    }
    const reading = readEnvelope(context, stageDocument.envelope ?? '', { kind: 'document' });
    return typeof reading === 'string'
      ? reading
      : (parseEncryptedFile(stageDocument.file.url, reading.content) ?? 'rejected');
  },
);
