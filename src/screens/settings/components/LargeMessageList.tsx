import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';

import {
  type LargeMessage,
  type MediaFile,
  useDeleteLargeMessageMutation,
} from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { ServerImage } from '../../../components/ServerImage';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../features/base/connection/useServerTime';
import { CIPHERTEXT_FIELDS } from '../../../features/base/files/fileTransfer';
import { selectRoom } from '../../../features/base/rooms/roomsSlice';
import { useToast } from '../../../features/base/toast/useToast';
import {
  describeAttachment,
  getAttachmentKind,
  omitPosters,
} from '../../../features/chat/lib/attachments';
import { formatCount, formatDay, formatFileSize } from '../../../utils/format';

const CLOCK_INTERVAL_MS = 60_000;
const PREVIEW_SIZE = 44;
const THUMBNAIL_STYLE = {
  width: PREVIEW_SIZE,
  height: PREVIEW_SIZE,
  borderRadius: PREVIEW_SIZE / 3,
};
const ICONS = {
  photo: ImageIcon,
  poster: Video,
  video: Video,
  voice: Mic,
  audio: Music,
  document: FileText,
};

function isCiphertext({ mime }: MediaFile): boolean {
  return mime === CIPHERTEXT_FIELDS.mime;
}

function describeFiles({ attachments }: LargeMessage): string {
  if (attachments.some(isCiphertext)) {
    return 'Encrypted upload';
  }
  const [file, ...otherFiles] = omitPosters(attachments);
  return file && otherFiles.length === 0
    ? describeAttachment(file)
    : formatCount(otherFiles.length + 1, 'file');
}

function FilePreview({ file }: { file: MediaFile }) {
  return file.thumbnailUrl ? (
    <ServerImage url={file.thumbnailUrl} style={THUMBNAIL_STYLE} />
  ) : (
    <IconTile
      icon={isCiphertext(file) ? Lock : ICONS[getAttachmentKind(file)]}
      size={PREVIEW_SIZE}
    />
  );
}

function LargeMessageRow({ message, onDelete }: { message: LargeMessage; onDelete: () => void }) {
  const roomName = useAppSelector(state => selectRoom(state, message.roomId)?.name);
  const day = formatDay(message.createdAt, useServerTime(CLOCK_INTERVAL_MS));
  const previewFile = message.attachments.find(file => file.thumbnailUrl) ?? message.attachments[0];
  const title = describeFiles(message);

  return (
    <ListRow
      title={title}
      subtitle={[formatFileSize(message.sizeBytes), roomName ?? 'A room you left', day].join(' · ')}
      leading={previewFile && <FilePreview file={previewFile} />}
      trailing={
        <IconButton icon={Trash} label={`Delete ${title}`} variant="plain" onPress={onDelete} />
      }
    />
  );
}

export function LargeMessageList({ messages }: { messages: LargeMessage[] }) {
  const { showError, showMessage } = useToast();
  const [requestDeletion] = useDeleteLargeMessageMutation();
  const [messageToDelete, setMessageToDelete] = useState<LargeMessage>();

  function deleteMessage({ id: messageId, sizeBytes }: LargeMessage) {
    requestDeletion({ messageId })
      .unwrap()
      .then(() => showMessage(`${formatFileSize(sizeBytes)} freed.`), showError);
  }

  return (
    <>
      <SectionHeader title="Your largest uploads" />
      <ListCard>
        {messages.length === 0 && (
          <ListRow
            icon={ImageIcon}
            title="Nothing to delete"
            subtitle="Files that you send in a chat appear here."
          />
        )}
        {messages.map(message => (
          <LargeMessageRow
            key={message.id}
            message={message}
            onDelete={() => setMessageToDelete(message)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        An upload that was never sent stops counting after a day.
      </Text>
      {messageToDelete && (
        <ConfirmSheet
          isOpen
          title={`Delete “${describeFiles(messageToDelete)}”?`}
          message={`This frees ${formatFileSize(messageToDelete.sizeBytes)}. The message and its files are deleted for everyone in the room.`}
          confirmLabel="Delete for everyone"
          onConfirm={() => deleteMessage(messageToDelete)}
          onClose={() => setMessageToDelete(undefined)}
        />
      )}
    </>
  );
}
