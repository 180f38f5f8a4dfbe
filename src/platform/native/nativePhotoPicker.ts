import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  type Asset,
  type CameraOptions,
  type ImageLibraryOptions,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { permissions } from 'react-native-webrtc';

import { PermissionDeniedError } from '../permissions';
import type { PhotoPicker, PhotoPickerOptions } from '../photoPicker';

/** At the reduced `videoQuality`, this length stays below the upload limit. */
const MAX_FILMING_DURATION_SEC = 120;
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** On iOS the picker reports a JPEG as `image/jpg`, which is not a MIME type. */
function normalizeMime(type: string): string {
  return type === 'image/jpg' ? 'image/jpeg' : type;
}

function listAndroidCopies() {
  return Paths.cache.list().filter(({ name }) => name.startsWith(ANDROID_COPY_PREFIX));
}

async function pickAssets(
  source: PhotoPickerOptions['source'],
  options: CameraOptions & ImageLibraryOptions,
): Promise<Asset[]> {
  // The picker does not request the permission itself when the manifest declares CAMERA.
  if (source === 'camera' && !(await permissions.request({ name: 'camera' }))) {
    throw new PermissionDeniedError('camera');
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const earlierCopies = listAndroidCopies();
  const { assets = [], errorCode, errorMessage } = await launchPicker(options);
  // On Android the picker copies an asset up to three times, and reports one copy.
  const keptUris = [...earlierCopies, ...assets].map(({ uri }) => uri);
  listAndroidCopies()
    .filter(({ name }) => !keptUris.some(uri => uri?.endsWith(name)))
    .forEach(copy => copy.delete());
  if (errorCode) {
    throw new Error(`The photo picker failed with ${errorCode}: ${errorMessage}`);
  }
  return assets;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount, maxSizePx }) {
    const assets = await pickAssets(source, {
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: maxSizePx,
      maxHeight: maxSizePx,
      quality: 0.9,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    return assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0 }) =>
      uri ? [{ uri, name: fileName, mime: normalizeMime(type), sizeBytes: fileSize }] : [],
    );
  },

  async pickVideos({ source, maxCount }) {
    const assets = await pickAssets(source, {
      mediaType: 'video',
      selectionLimit: maxCount,
      // Android has only `low` and `high`, and `high` reaches the upload limit in seconds.
      videoQuality: Platform.OS === 'ios' ? 'medium' : 'low',
      durationLimit: MAX_FILMING_DURATION_SEC,
      // Transcoding would delay the refusal of an oversized video by minutes.
      assetRepresentationMode: 'current',
    });
    return assets.flatMap(
      ({ uri, fileName: name = 'video.mp4', type: mime = 'video/mp4', fileSize = 0, duration }) =>
        uri ? [{ uri, name, mime, sizeBytes: fileSize, durationSec: duration }] : [],
    );
  },
};
