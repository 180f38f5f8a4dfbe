import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';

import { useDependencies } from '../../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { IconButton } from '../../../../components/IconButton';
import { MenuSheet } from '../../../../components/MenuSheet';
import type { LocalFile } from '../../../../platform/files';
import { makeStyles } from '../../../../theme/theme';
import { useRealtimeRequest } from '../../../base/connection/useRealtimeRequest';
import { usePickedFileCleanup } from '../../../base/files/usePickedFileCleanup';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useToast } from '../../../base/toast/useToast';
import { selectDocument, selectDocumentFile } from '../documentSlice';
import { postDocumentToChat } from '../documentThunks';
import { PresentDocumentSheet } from './PresentDocumentSheet';

/** Picks a PDF to present. While one is on the stage, it offers to post, replace or remove it. */
export function DocumentButton({ size }: { size: number }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id: roomId, state: roomState } = useRoom();
  const { fileUi } = useDependencies().services;
  const { showError } = useToast();
  const sendRequest = useRealtimeRequest();
  const documentId = useAppSelector(state => selectDocument(state)?.id);
  const documentFile = useAppSelector(selectDocumentFile);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [pickedFile, setPickedFile] = useState<LocalFile>();
  usePickedFileCleanup(pickedFile);

  function pickDocument() {
    fileUi
      .pickFiles({ type: 'pdf', allowsMultiple: false })
      .then(([file]) => setPickedFile(file), showError);
  }

  return (
    <>
      {roomState !== 'live' && !documentId ? (
        <Button
          label="Add a PDF"
          icon={FileUp}
          variant="secondary"
          style={styles.labelledButton}
          onPress={pickDocument}
        />
      ) : (
        <IconButton
          icon={documentId ? FileText : FileUp}
          label={documentId ? 'PDF options' : 'Add a PDF'}
          variant="secondary"
          size={size}
          onPress={documentId ? () => setIsMenuOpen(true) : pickDocument}
        />
      )}
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={documentFile?.name ?? 'PDF'}
        items={[
          documentFile !== undefined && {
            title: 'Post in the chat',
            subtitle: 'Everyone can read and save it, without the drawings',
            icon: MessageCircle,
            onPress: () => void dispatch(postDocumentToChat(roomId, documentFile)),
          },
          { title: 'Present another PDF', icon: FileUp, onPress: pickDocument },
          {
            title: 'Stop presenting',
            subtitle: 'Removes the PDF and the drawings on it',
            icon: FileX,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Stop presenting?"
        message="The PDF leaves the stage for everyone, and the drawings on it are lost. Your own file stays."
        confirmLabel="Remove the PDF"
        onConfirm={() => documentId && sendRequest({ type: 'doc.close', roomId, documentId })}
      />
      {pickedFile && (
        <PresentDocumentSheet
          file={pickedFile}
          onPickAgain={pickDocument}
          onClose={() => setPickedFile(undefined)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  labelledButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
