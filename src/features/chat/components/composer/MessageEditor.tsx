import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { type Ref, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { getErrorMessage } from '../../../../api/errorMessages';
import type { Message } from '../../../../api/generated';
import { useAppDispatch } from '../../../../app/redux';
import { DiscardGuard, type DiscardGuardHandle } from '../../../../components/DiscardGuard';
import { IconButton } from '../../../../components/IconButton';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { useOtherMembers } from '../../hooks/useOtherMembers';
import { validateAssistantUse, validateText } from '../../lib/draftValidation';
import { resolveMentions } from '../../lib/mentions';
import { getContent, summarizeContent } from '../../lib/messageContent';
import { editMessage } from '../../messageThunks';
import { ComposerContextBar } from './ComposerContextBar';
import { MessageInput, type MessageInputValue } from './MessageInput';

interface Props {
  message: Message;
  discardGuardRef?: Ref<DiscardGuardHandle>;
  onClose: () => void;
}

/** Replaces the composer during an edit, which leaves the room's draft untouched. */
export function MessageEditor({ message, discardGuardRef, onClose }: Props) {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const members = useOtherMembers(room);
  const { inputLimits } = useCurrentUser();
  const inputRef = useRef<TextInput>(null);
  const originalText = getContent(message).text;
  const [value, setValue] = useState<MessageInputValue>({
    text: originalText,
    mentionedUsers: members.filter(user => message.mentions.includes(user.id)),
  });
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const body = value.text.trim();
  const inputError = validateAssistantUse(body, room) ?? validateText(body, inputLimits);
  const isEmpty = body === '' && message.attachments.length === 0;

  async function saveEdit() {
    setIsSaving(true);
    setSaveError(null);
    try {
      await dispatch(
        editMessage(message, body, resolveMentions(body, value.mentionedUsers, members)),
      );
      onClose();
    } catch (error) {
      setSaveError(getErrorMessage(error));
      setIsSaving(false);
    }
  }

  return (
    <MessageInput
      inputRef={inputRef}
      label="Edit message"
      autoFocus
      value={value}
      onChange={setValue}
      members={members}
      errorMessage={inputError ?? saveError}
      trailing={
        <IconButton
          icon={Check}
          label="Save"
          variant="primary"
          disabled={isSaving || isEmpty || inputError !== null}
          onPress={body === originalText ? onClose : saveEdit}
        />
      }
    >
      <ComposerContextBar
        icon={Pencil}
        title="Edit message"
        summary={summarizeContent(message)}
        cancelLabel="Cancel editing"
        onCancel={onClose}
      />
      <DiscardGuard ref={discardGuardRef} hasChanges={body !== originalText} />
    </MessageInput>
  );
}
