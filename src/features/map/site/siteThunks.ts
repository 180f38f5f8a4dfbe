import { api, type MediaFile, type NewSitePoint, type PlanPlacement } from '../../../api/generated';
import type { AppThunk } from '../../../app/redux';
import type { LocalFile } from '../../../platform/files';
import { postEncrypted, sendEncrypted } from '../../base/encryption/sendingThunks';
import { isEncryptedFile, toFileDescriptor } from '../../base/files/encryptedFiles';
import { uploadPickedFile } from '../../base/files/fileTransfer';
import { selectIsRoomEncrypted } from '../../base/rooms/roomsSlice';

/** `source` is a picked image, or that of the room's current plan. */
export function sendSitePlan(
  roomId: string,
  source: LocalFile | MediaFile,
  placement: PlanPlacement,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { setEncryptedSitePlan, setSitePlan } = api.endpoints;
    const image =
      'url' in source ? source : await dispatch(uploadPickedFile(roomId, source, { signal }));
    const imageUrl = image.url;
    if (!isEncryptedFile(image)) {
      await dispatch(
        setSitePlan.initiate({ roomId, sitePlanUpdate: { imageUrl, placement } }),
      ).unwrap();
      return;
    }
    const content = { file: toFileDescriptor(image), placement };
    await dispatch(
      sendEncrypted(roomId, { kind: 'site', content }, encryptedContent => {
        const encryptedSitePlanUpdate = { imageUrl, ...encryptedContent };
        return dispatch(
          setEncryptedSitePlan.initiate({ roomId, encryptedSitePlanUpdate }),
        ).unwrap();
      }),
    );
  };
}

export function sendSitePoint(
  roomId: string,
  newSitePoint: NewSitePoint,
  replacedPointId?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsRoomEncrypted(getState(), roomId)) {
      await dispatch(
        api.endpoints.createSitePoint.initiate({ roomId, newSitePoint, replacedPointId }),
      ).unwrap();
      return;
    }
    const content = { ...newSitePoint, label: newSitePoint.label.trim() };
    const query = replacedPointId ? `?replacedPointId=${replacedPointId}` : '';
    const url = `/rooms/${roomId}/encrypted-site-points${query}`;
    await dispatch(postEncrypted(roomId, url, { kind: 'site', content }));
  };
}
