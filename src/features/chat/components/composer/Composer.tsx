import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Reply from 'lucide-react-native/icons/reply';
import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Banner } from '../../../../components/Banner';
import { IconButton } from '../../../../components/IconButton';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { selectMessage } from '../../chatSelectors';
import { type Draft, draftChanged, selectDraft, selectIsDraftEmpty } from '../../draftsSlice';
import { useOtherMembers } from '../../hooks/useOtherMembers';
import { describeAuthor } from '../../lib/chatLabels';
import { validateAssistantUse, validateFileCount, validateText } from '../../lib/draftValidation';
import { summarizeContent } from '../../lib/messageContent';
import { sendDraft } from '../../messageThunks';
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
  const inputError =
    validateAssistantUse(draft.text, room) ??
    validateText(draft.text, inputLimits) ??
    validateFileCount(draft.files.length, inputLimits);

  const updateDraft = (changes: Partial<Draft>) =>
    dispatch(draftChanged({ roomId: room.id, ...changes }));

  const sendButton = (
    <IconButton
      icon={ArrowUp}
      label="Send"
      variant={isEmpty ? 'secondary' : 'primary'}
      disabled={isEmpty || inputError !== null}
      onPress={() => {
        dispatch(sendDraft(room.id, members));
        onSend();
      }}
    />
  );

  return (
    <MessageInput
      inputRef={inputRef}
      label="Message"
      value={draft}
      onChange={updateDraft}
      members={members}
      errorMessage={inputError}
      leading={<AttachButton />}
      trailing={sendButton}
    >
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
      {draft.files.length > 0 && (
        <DraftFiles files={draft.files} onChange={files => updateDraft({ files })} />
      )}
    </MessageInput>
  );
}
