import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectDocumentFile } from '../documents/documentSlice';
import { postDocumentToChat } from '../documents/documentThunks';

export function EndButton({ size }: { size: number }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const sendRequest = useRealtimeRequest();
  const { id: roomId, name, recordingStartedAt } = useRoom();
  const documentFile = useAppSelector(selectDocumentFile);
  const [isConfirming, setIsConfirming] = useState(false);
  const [postsDocument, setPostsDocument] = useState(false);

  function endBroadcast() {
    sendRequest({ type: 'stage.end', roomId });
    if (documentFile && postsDocument) {
      setPostsDocument(false);
      void dispatch(postDocumentToChat(roomId, documentFile));
    }
  }

  return (
    <>
      <Touchable
        aria-label="End"
        style={[styles.button, { width: size, height: size }]}
        onPress={() => setIsConfirming(true)}
      >
        <Text variant="label" color="error" maxFontSizeMultiplier={1.3}>
          End
        </Text>
      </Touchable>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`End “${name}”?`}
        message={`Everyone sees the closing screen${recordingStartedAt ? ', and the recording is saved' : ''}. You can go live again later.`}
        confirmLabel="End broadcast"
        onConfirm={endBroadcast}
      >
        {documentFile && (
          <SwitchRow
            icon={FileText}
            title="Post the PDF in the chat"
            subtitle="Everyone can read and save it"
            value={postsDocument}
            onChange={setPostsDocument}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.errorContainer,
  },
}));
