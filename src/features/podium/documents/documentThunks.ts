import { getErrorMessage } from '../../../api/errorMessages';
import { getErrorCode } from '../../../api/errors';
import type { InkSegment } from '../../../api/generated';
import type { AppThunk } from '../../../app/redux';
import type { LocalFile } from '../../../platform/files';
import { toastShown } from '../../base/toast/toastSlice';
import { sendFile } from '../../chat/messageThunks';
import {
  inkDrawn,
  inkSettled,
  type InkUpdate,
  type PageAddress,
  requestedPageChanged,
} from './documentSlice';

/** Shows the page at once. If the request fails, the server's page returns. */
export function turnPage(page: PageAddress): AppThunk<Promise<void>> {
  return async (dispatch, getState, { realtime }) => {
    dispatch(requestedPageChanged(page));
    try {
      await realtime.request({ type: 'doc.page', ...page });
    } catch (error) {
      dispatch(toastShown(getErrorMessage(error)));
    }
    if (getState().document.requestedPage === page) {
      dispatch(requestedPageChanged(null));
    }
  };
}

/** Without a connection, the ink stays pending. If the server refuses it, the server's ink returns. */
export function sendInk({
  roomId,
  documentId,
  pageIndex,
  segment,
}: InkUpdate): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    try {
      await realtime.request({ type: 'doc.ink', roomId, documentId, pageIndex, segment });
    } catch (error) {
      if (getErrorCode(error) === 'no_connection') {
        return;
      }
      dispatch(toastShown(getErrorMessage(error)));
      realtime.send({ type: 'doc.sync', roomId });
    }
    dispatch(inkSettled(segment));
  };
}

export function drawSegment(
  page: PageAddress,
  authorId: string,
  segment: InkSegment,
): AppThunk<Promise<void>> {
  return dispatch => {
    const update = { ...page, authorId, segment };
    dispatch(inkDrawn(update));
    return dispatch(sendInk(update));
  };
}

/** Never rejects: the outcome is shown as a toast. */
export function postDocumentToChat(roomId: string, file: LocalFile): AppThunk<Promise<void>> {
  return async dispatch => {
    const { uri, name, mime, sizeBytes } = file;
    try {
      await dispatch(
        sendFile(roomId, { uri, name, mime, sizeBytes }, 'The PDF from the broadcast'),
      );
      dispatch(toastShown('Posting the PDF in the chat'));
    } catch (error) {
      dispatch(toastShown(getErrorMessage(error)));
    }
  };
}
