import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';

import { useDependencies } from '../../../app/dependencies';
import { ServerImage } from '../../../components/ServerImage';
import type { LocalFile, StoredFile } from '../../../platform/files';
import { isEncryptedFile } from '../../base/files/encryptedFiles';
import { EncryptedImage } from '../../base/files/EncryptedImage';
import type { Attachment } from '../../base/files/toStoredFile';

type Props = Omit<ImageProps, 'source'>;

function StoredImage({ file, ...props }: Props & { file: StoredFile }) {
  const { crashReporter, fileStore } = useDependencies().services;
  const [localFile, setLocalFile] = useState<LocalFile | null>(null);

  useEffect(() => {
    fileStore.findFile(file).then(setLocalFile, crashReporter.reportError);
  }, [crashReporter, file, fileStore]);

  return <Image source={localFile?.uri} cachePolicy="memory" {...props} />;
}

export function PhotoThumbnail({ photo, ...props }: Props & { photo: Attachment }) {
  if (isEncryptedFile(photo)) {
    return <EncryptedImage photo={photo} {...props} />;
  }
  return 'url' in photo ? (
    <ServerImage url={photo.thumbnailUrl ?? photo.url} {...props} />
  ) : (
    <StoredImage file={photo} {...props} />
  );
}
