import { Controller, useForm, useWatch } from 'react-hook-form';

import { getErrorMessage } from '../../../../api/errorMessages';
import { useAppDispatch } from '../../../../app/redux';
import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/FormTextField';
import { InlineError } from '../../../../components/InlineError';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Sheet, type SheetProps } from '../../../../components/Sheet';
import { createTextValidator } from '../../../../utils/text';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { EncryptionNote } from '../../components/EncryptionNote';
import { EMPTY_OPTION, findCorrectIndex, type PollFormValues } from '../lib/pollForm';
import { createPoll } from '../pollsApi';
import { PollOptionFields } from './PollOptionFields';

const TYPE_OPTIONS = [
  { value: false, label: 'Poll' },
  { value: true, label: 'Quiz' },
];

const DURATION_OPTIONS = [
  { value: null, label: 'None' },
  { value: 30, label: '30 s' },
  { value: 5 * 60, label: '5 min' },
  { value: 60 * 60, label: '1 h' },
  { value: 24 * 60 * 60, label: '1 day' },
];

const DEFAULT_VALUES: PollFormValues = {
  isQuiz: false,
  question: '',
  options: [EMPTY_OPTION, EMPTY_OPTION],
  durationSec: null,
};

/** The draft survives dismissing the sheet. */
export function CreatePollSheet({ isOpen, onClose }: SheetProps) {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const { pollQuestionMaxLength } = useCurrentUser().inputLimits;
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { control, formState, handleSubmit, reset, setError } = form;
  const isQuiz = useWatch({ control, name: 'isQuiz' });

  const submitForm = handleSubmit(async values => {
    if (values.isQuiz && findCorrectIndex(values.options) === undefined) {
      setError('root', { message: 'Mark the correct option.' });
      return;
    }
    try {
      await dispatch(createPoll(room.id, values));
      onClose();
      reset({ ...DEFAULT_VALUES, isQuiz: values.isQuiz, durationSec: values.durationSec });
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={isQuiz ? 'New quiz' : 'New poll'}>
      <Controller
        control={control}
        name="isQuiz"
        render={({ field }) => (
          <SegmentedControl
            label="Type"
            optionRole="radio"
            options={TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="question"
        rules={{ validate: createTextValidator('Write a question.', pollQuestionMaxLength) }}
        label="Question"
        placeholder="What do you want to ask?"
        multiline
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('options.0.text')}
      />
      <PollOptionFields form={form} />
      <SectionHeader title="Time limit" />
      <Controller
        control={control}
        name="durationSec"
        render={({ field }) => (
          <SegmentedControl
            label="Time limit"
            optionRole="radio"
            options={DURATION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <EncryptionNote subject={isQuiz ? 'Quizzes' : 'Polls'} />
      <InlineError message={formState.errors.root?.message} />
      <Button
        label={isQuiz ? 'Start quiz' : 'Start poll'}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
