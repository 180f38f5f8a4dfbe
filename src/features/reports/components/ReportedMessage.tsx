import { useState } from 'react';

import type { Message } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Text } from '../../../components/Text';
import { FileTile } from '../../chat/components/message/FileTile';
import { PhotoGrid } from '../../chat/components/message/PhotoGrid';
import { PhotoViewer } from '../../chat/components/viewer/PhotoViewer';
import { getContent } from '../../chat/lib/messageContent';
import { selectReadingContext } from '../../encryption/encryptionSelectors';
import { decryptMessages } from '../../encryption/lib/encryptedMessages';

/** In an encrypted room, `copy` holds ciphertext that this phone opens with its own keys. */
export function ReportedMessage({ copy }: { copy: Message }) {
  const context = useAppSelector(state => selectReadingContext(state, copy.roomId));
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
