import { useState } from 'react';

import { RequestError } from '../../../api/errors';
import { useUpdateRoomMutation } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch } from '../../../app/redux';
import type { LocalFile } from '../../../platform/files';
import { uploadPickedFile } from '../../base/files/fileTransfer';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { useToast } from '../../base/toast/useToast';
import type { SplashField } from './splashFields';

/** Replaces one of the room's splash files, or returns it to the default. A failure shows a toast. */
export function useSplashFile(field: SplashField, pickFiles: () => Promise<LocalFile[]>) {
  const { id: roomId } = useRoom();
  const dispatch = useAppDispatch();
  const { fileUi } = useDependencies().services;
  const { uploadMaxBytes } = useCurrentUser().inputLimits;
  const { showError } = useToast();
  const [updateRoom] = useUpdateRoomMutation();
  const [isSaving, setIsSaving] = useState(false);

  async function saveFile(file: LocalFile | null) {
    if (file && file.sizeBytes > uploadMaxBytes) {
      throw new RequestError('file_too_large', `sizeBytes exceeds ${uploadMaxBytes}`);
    }
    setIsSaving(true);
    try {
      const url = file && (await dispatch(uploadPickedFile(null, file))).url;
      await updateRoom({ roomId, roomUpdate: { [field]: url } }).unwrap();
    } finally {
      setIsSaving(false);
    }
  }

  return {
    isSaving,
    replaceFile: () =>
      pickFiles()
        .then(([file]) => file && saveFile(file).finally(() => fileUi.deletePickedCopy(file)))
        .catch(showError),
    resetFile: () => saveFile(null).catch(showError),
  };
}
