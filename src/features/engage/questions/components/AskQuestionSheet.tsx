import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../../api/errorMessages';
import { useAskQuestionMutation } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/FormTextField';
import { InlineError } from '../../../../components/InlineError';
import { Sheet, type SheetProps } from '../../../../components/Sheet';
import { createTextValidator } from '../../../../utils/text';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { useToast } from '../../../base/toast/useToast';
import { EncryptionNote } from '../../components/EncryptionNote';

/** The draft survives dismissing the sheet. */
export function AskQuestionSheet({ isOpen, onClose }: SheetProps) {
  const room = useRoom();
  const { showMessage } = useToast();
  const { questionMaxLength } = useCurrentUser().inputLimits;
  const [askQuestion] = useAskQuestionMutation();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { text: '' },
  });

  const submitForm = handleSubmit(async newQuestion => {
    try {
      await askQuestion({ roomId: room.id, newQuestion }).unwrap();
      onClose();
      reset();
      showMessage('Question sent');
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Ask a question"
      message="Everyone in the room sees it with your name."
    >
      <FormTextField
        control={control}
        name="text"
        rules={{ validate: createTextValidator('Write your question.', questionMaxLength) }}
        label="Your question"
        placeholder="What would you like to know?"
        characterLimit={questionMaxLength}
        multiline
        autoFocus
      />
      <EncryptionNote subject="Questions" />
      <InlineError message={formState.errors.root?.message} />
      <Button label="Send question" isLoading={formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
