import { getErrorMessage } from '../../../api/errorMessages';
import type { InkSegment } from '../../../api/generated';
import type { AppThunk } from '../../../app/redux';
import { toastShown } from '../../base/toast/toastSlice';
import { inkDrawn, type PageAddress } from './documentSlice';

/** Shows the segment at once. If the server refuses it, the page returns to the server's ink. */
export function drawSegment(
  page: PageAddress,
  authorId: string,
  segment: InkSegment,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    dispatch(inkDrawn({ ...page, authorId, segment }));
    try {
      await realtime.request({ type: 'doc.ink', ...page, segment });
    } catch (error) {
      dispatch(toastShown(getErrorMessage(error)));
      realtime.send({ type: 'doc.sync', roomId: page.roomId });
    }
  };
}
