import { Image, type ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch } from '../../../app/redux';
import type { EncryptedFile } from './encryptedFiles';
import { downloadRoomFile } from './fileTransfer';
import { toStoredFile } from './toStoredFile';

interface Props extends Omit<ImageProps, 'source'> {
  photo: EncryptedFile;
}

/** Downloads and decrypts `photo` once. The copy is deleted with its message. */
export function EncryptedImage({ photo, ...props }: Props) {
  const dispatch = useAppDispatch();
  const [uri, setUri] = useState<string>();

  const loadPhoto = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const file = await dispatch(downloadRoomFile(photo, toStoredFile(photo), { signal }));
      setUri(file?.uri);
    } catch (error) {
      if (!signal.aborted) {
        props.onError?.({ error: String(error) });
      }
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadPhoto(controller.signal);
    return () => controller.abort();
  }, [photo.url]);

  return <Image source={uri} cachePolicy="memory" {...props} />;
}
