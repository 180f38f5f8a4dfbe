import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { permissions } from 'react-native-webrtc';

import { PermissionDeniedError } from '../permissions';
import type { PhotoPicker } from '../photoPicker';

/** On iOS the picker reports a JPEG as `image/jpg`, which is not a MIME type. */
function normalizeMime(type: string): string {
  return type === 'image/jpg' ? 'image/jpeg' : type;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount, maxSizePx }) {
    // The picker does not request the permission itself when the manifest declares CAMERA.
    if (source === 'camera' && !(await permissions.request({ name: 'camera' }))) {
      throw new PermissionDeniedError('camera');
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchPicker({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: maxSizePx,
      maxHeight: maxSizePx,
      quality: 0.9,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`The photo picker failed with ${errorCode}: ${errorMessage}`);
    }
    return assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0 }) =>
      uri ? [{ uri, name: fileName, mime: normalizeMime(type), sizeBytes: fileSize }] : [],
    );
  },
};
