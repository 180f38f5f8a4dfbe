import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { type Profile, type ReportReason, useCreateReportMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { RadioRow } from '../../../components/RadioRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { countCharacters } from '../../../utils/text';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { useToast } from '../../base/toast/useToast';
import { REPORT_REASON_LABELS, REPORT_REASONS } from '../lib/reportReasons';

type ReportSubject = { user: Profile } | { messageId: string } | { questionId: string };

interface Props extends SheetProps {
  subject: ReportSubject;
}

function describeSubject(subject: ReportSubject): string {
  if ('user' in subject) {
    return subject.user.displayName;
  }
  return 'messageId' in subject ? 'this message' : 'this question';
}

/** Keeps its draft while it is mounted. Give it a `key` if one instance serves several subjects. */
export function ReportSheet({ subject, ...props }: Props) {
  const room = useRoom();
  const { messageMaxLength } = useCurrentUser().inputLimits;
  const { showMessage } = useToast();
  const { selectAction, sheetProps } = useSheetSelection(props);
  const [createReport] = useCreateReportMutation();
  const { control, formState, handleSubmit, reset, setError } = useForm<{
    reason: ReportReason;
    details: string;
  }>({
    defaultValues: { reason: 'spam', details: '' },
  });

  const sendReport = handleSubmit(async values => {
    const newReport = {
      ...values,
      ...('user' in subject ? { targetId: subject.user.id } : subject),
    };
    const { error } = await createReport({ roomId: room.id, newReport });
    if (error) {
      setError('root', { message: getErrorMessage(error) });
      return;
    }
    selectAction(() => {
      reset();
      showMessage('Report sent. Thank you.');
    });
  });

  const recipients = room.peer ? 'the Squelch team' : 'the room’s hosts and the Squelch team';

  return (
    <Sheet
      {...sheetProps}
      title={`Report ${describeSubject(subject)}`}
      message={`It goes to ${recipients}. The person you report won’t see it.`}
    >
      <Controller
        control={control}
        name="reason"
        render={({ field }) => (
          <View role="radiogroup" aria-label="Reason">
            {REPORT_REASONS.map(reason => (
              <RadioRow
                key={reason}
                title={REPORT_REASON_LABELS[reason]}
                isSelected={reason === field.value}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </View>
        )}
      />
      <FormTextField
        control={control}
        name="details"
        rules={{
          validate: text =>
            countCharacters(text) <= messageMaxLength ||
            `Use at most ${messageMaxLength} characters.`,
        }}
        label="Details (optional)"
        placeholder={
          room.encrypted
            ? 'This room is encrypted, so we see only what you write here.'
            : 'What happened?'
        }
        multiline
      />
      <InlineError message={formState.errors.root?.message} />
      <Button label="Send report" isLoading={formState.isSubmitting} onPress={sendReport} />
    </Sheet>
  );
}
