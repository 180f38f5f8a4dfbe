import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { type NewReport, type ReportReason, useCreateReportMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { RadioRow } from '../../../components/RadioRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { countCharacters } from '../../../utils/text';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { useToast } from '../../base/toast/useToast';
import { REPORT_REASON_LABELS, REPORT_REASONS } from '../lib/reportReasons';

interface Props extends SheetProps {
  roomId: string;
  /** Omit it to report the room itself. */
  subject?: Pick<NewReport, 'targetId' | 'messageId' | 'questionId'>;
  placeholder: string;
  describeError?: (error: unknown) => string;
}

export function ReportFormSheet({
  roomId,
  subject,
  placeholder,
  describeError = getErrorMessage,
  ...props
}: Props) {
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
    const { error } = await createReport({ roomId, newReport: { ...values, ...subject } });
    if (error) {
      setError('root', { message: describeError(error) });
      return;
    }
    selectAction(() => {
      reset();
      showMessage('Report sent. Thank you.');
    });
  });

  return (
    <Sheet {...props} {...sheetProps}>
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
        placeholder={placeholder}
        multiline
      />
      <InlineError message={formState.errors.root?.message} />
      <Button label="Send report" isLoading={formState.isSubmitting} onPress={sendReport} />
    </Sheet>
  );
}
