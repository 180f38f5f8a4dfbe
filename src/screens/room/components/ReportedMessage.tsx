import { useState } from 'react';

import type { Message } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Text } from '../../../components/Text';
import { selectDecryptionContext } from '../../../features/base/encryption/encryptionSelectors';
import { FileTile } from '../../../features/chat/components/message/FileTile';
import { PhotoGrid } from '../../../features/chat/components/message/PhotoGrid';
import { PhotoViewer } from '../../../features/chat/components/viewer/PhotoViewer';
import { decryptMessages } from '../../../features/chat/lib/encryptedMessages';
import { getContent } from '../../../features/chat/lib/messageContent';

/** In an encrypted room, `copy` holds ciphertext that this phone opens with its own keys. */
export function ReportedMessage({ copy }: { copy: Message }) {
  const context = useAppSelector(state => selectDecryptionContext(state, copy.roomId));
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const [message = copy] = context ? decryptMessages([copy], context) : [copy];
  const { text, photos, files } = getContent(message);

  return (
    <>
      {photos.length > 0 && <PhotoGrid photos={photos} isFirstChild onPress={setPhotoIndex} />}
      {files.map((file, index) => (
        <FileTile key={index} file={file} isOwn={false} />
      ))}
      {text !== '' && <Text>{text}</Text>}
      {photoIndex !== null && (
        <PhotoViewer
          message={message}
          initialIndex={photoIndex}
          onClose={() => setPhotoIndex(null)}
        />
      )}
    </>
  );
}
