import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoEncoder } from '../photoEncoder';

const FORMAT_BY_MIME: Partial<Record<string, SaveFormat>> = {
  'image/png': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
};

export const expoPhotoEncoder: PhotoEncoder = {
  async reencodePhoto({ uri, mime }) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync().finally(() => context.release());
    return image
      .saveAsync({ format: FORMAT_BY_MIME[mime] ?? SaveFormat.JPEG, compress: 0.9 })
      .finally(() => image.release());
  },
};
