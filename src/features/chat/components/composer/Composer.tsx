import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MicOff from 'lucide-react-native/icons/mic-off';
import Reply from 'lucide-react-native/icons/reply';
import type { RefObject } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Banner } from '../../../../components/Banner';
import { IconButton } from '../../../../components/IconButton';
import { PermissionBanner } from '../../../../components/PermissionBanner';
import { spacing } from '../../../../theme/layout';
import type { QueuedFile } from '../../../base/files/toStoredFile';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { selectMessage } from '../../chatSelectors';
import { type Draft, draftChanged, selectDraft, selectIsDraftEmpty } from '../../draftsSlice';
import { useOtherMembers } from '../../hooks/useOtherMembers';
import { isVoiceMessage, omitFile, omitPosters } from '../../lib/attachments';
import { describeAuthor } from '../../lib/chatLabels';
import { validateAssistantUse, validateFileCount, validateText } from '../../lib/draftValidation';
import { summarizeContent } from '../../lib/messageContent';
import { sendDraft } from '../../messageThunks';
import { RecordButton } from '../../voice/RecordButton';
import { RecordingBar } from '../../voice/RecordingBar';
import { selectRecordingRoomId } from '../../voice/voiceRecordingSlice';
import { VoiceReview } from '../../voice/VoiceReview';
import { AttachButton } from './AttachButton';
import { ComposerContextBar } from './ComposerContextBar';
import { DraftFiles } from './DraftFiles';
import { MessageInput } from './MessageInput';

interface Props {
  inputRef: RefObject<TextInput | null>;
  onSend: () => void;
}

export function Composer({ inputRef, onSend }: Props) {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const members = useOtherMembers(room);
  const { inputLimits } = useCurrentUser();
  const draft = useAppSelector(state => selectDraft(state, room.id));
  const quotedMessage = useAppSelector(state => selectMessage(state, room.id, draft.replyToId));
  const isEmpty = useAppSelector(state => selectIsDraftEmpty(state, room.id));
  const isRecording = useAppSelector(selectRecordingRoomId) === room.id;
  const wasDenied = useAppSelector(
    state => state.voiceRecording.wasDenied && state.mediaSession.isMicrophoneDenied,
  );
  const voiceFile = draft.files.find(isVoiceMessage);
  const otherFiles = draft.files.filter(file => file !== voiceFile);
  const inputError =
    validateAssistantUse(draft.text, room) ??
    validateText(draft.text, inputLimits) ??
    validateFileCount(omitPosters(draft.files).length, inputLimits);

  const updateDraft = (changes: Partial<Draft>) =>
    dispatch(draftChanged({ roomId: room.id, ...changes }));
  const removeFile = ({ key }: QueuedFile) => updateDraft({ files: omitFile(draft.files, key) });

  const sendButton = (
    <IconButton
      icon={ArrowUp}
      label="Send"
      variant="primary"
      disabled={inputError !== null}
      onPress={() => {
        dispatch(sendDraft(room.id, members));
        onSend();
      }}
    />
  );

  const notices = (
    <>
      {wasDenied && (
        <PermissionBanner icon={MicOff} message="Allow the microphone to record a voice message." />
      )}
      {draft.errorMessage && (
        <Banner
          icon={CircleAlert}
          tone="error"
          message={draft.errorMessage}
          action={{ label: 'OK', onPress: () => updateDraft({ errorMessage: null }) }}
        />
      )}
      {draft.replyToId && (
        <ComposerContextBar
          icon={Reply}
          title={quotedMessage ? `Reply to ${describeAuthor(quotedMessage)}` : 'Reply'}
          summary={quotedMessage ? summarizeContent(quotedMessage) : 'An earlier message'}
          cancelLabel="Cancel reply"
          onCancel={() => updateDraft({ replyToId: null })}
        />
      )}
    </>
  );

  if (isRecording) {
    return (
      <View style={styles.voiceComposer}>
        {notices}
        <RecordingBar canSend={isEmpty} onSend={onSend} />
      </View>
    );
  }
  if (voiceFile && otherFiles.length === 0 && draft.text === '') {
    return (
      <View style={styles.voiceComposer}>
        {notices}
        <VoiceReview
          file={voiceFile}
          onDiscard={() => removeFile(voiceFile)}
          sendButton={sendButton}
        />
      </View>
    );
  }
  return (
    <MessageInput
      inputRef={inputRef}
      label="Message"
      value={draft}
      onChange={updateDraft}
      members={members}
      errorMessage={inputError}
      leading={<AttachButton />}
      trailing={isEmpty ? <RecordButton /> : sendButton}
    >
      {notices}
      {voiceFile && (
        <VoiceReview file={voiceFile} onDiscard={() => removeFile(voiceFile)} sendButton={null} />
      )}
      {otherFiles.length > 0 && <DraftFiles files={otherFiles} onRemove={removeFile} />}
    </MessageInput>
  );
}

const styles = StyleSheet.create({
  voiceComposer: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
