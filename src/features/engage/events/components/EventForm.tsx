import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { startOfHour } from 'date-fns/startOfHour';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../../api/errorMessages';
import type { ScheduledEvent, ScheduledEventInput } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { FormTextField } from '../../../../components/FormTextField';
import { InlineError } from '../../../../components/InlineError';
import { ListCard } from '../../../../components/ListCard';
import { ScrollBody } from '../../../../components/ScrollBody';
import { Text } from '../../../../components/Text';
import { makeStyles } from '../../../../theme/theme';
import { createTextValidator } from '../../../../utils/text';
import { useServerTime } from '../../../base/connection/useServerTime';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { EncryptionNote } from '../../components/EncryptionNote';
import { DateTimeRow } from './DateTimeRow';

interface Props {
  /** The event to edit. Absent for a new event. */
  event?: ScheduledEvent;
  /** A rejection is shown in the form, with the values kept. */
  onSubmit: (input: ScheduledEventInput) => Promise<void>;
}

function getDefaultValues(event: ScheduledEvent | undefined, nowMs: number) {
  if (event) {
    return {
      title: event.title,
      startsAt: new Date(event.startsAt),
      endsAt: new Date(event.endsAt),
    };
  }
  const startsAt = addHours(startOfHour(nowMs), 1);
  return { title: '', startsAt, endsAt: addHours(startsAt, 1) };
}

export function EventForm({ event, onSubmit }: Props) {
  const styles = useStyles();
  const { eventTitleMaxLength } = useCurrentUser().inputLimits;
  const nowMs = useServerTime(30_000);
  const [defaultValues] = useState(() => getDefaultValues(event, nowMs));
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues,
    mode: 'onChange',
  });
  const { dirtyFields, errors, isDirty, isSubmitting } = formState;
  const { field: startField } = useController({ control, name: 'startsAt' });
  const { field: endField } = useController({
    control,
    name: 'endsAt',
    rules: {
      validate: {
        isAfterStart: (endsAt, { startsAt }) =>
          endsAt > startsAt || 'The event must end after it starts.',
        isInFuture: endsAt => endsAt.getTime() > nowMs || 'That time has already passed.',
      },
    },
  });

  // An event that is under way needs no warning about its unchanged start.
  const hasPastStart = startField.value.getTime() < nowMs && (!event || dirtyFields.startsAt);

  function moveEvent(startsAt: Date) {
    const durationMs = differenceInMilliseconds(endField.value, startField.value);
    startField.onChange(startsAt);
    endField.onChange(durationMs > 0 ? addMilliseconds(startsAt, durationMs) : endField.value);
  }

  const submitForm = handleSubmit(({ title, startsAt, endsAt }) =>
    onSubmit({ title, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() }).catch(
      (error: unknown) => setError('root', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <ScrollBody
      footer={
        <>
          <InlineError message={errors.root?.message} />
          <Button
            label={event ? 'Save changes' : 'Create event'}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: createTextValidator('Give the event a title.', eventTitleMaxLength) }}
        label="Title"
        placeholder="What’s happening?"
        characterLimit={eventTitleMaxLength}
        enterKeyHint="done"
      />
      <ListCard>
        <DateTimeRow label="Start" value={startField.value} onChange={moveEvent} />
        <DateTimeRow label="End" value={endField.value} onChange={endField.onChange} />
      </ListCard>
      <InlineError message={errors.endsAt?.message} />
      {hasPastStart && !errors.endsAt && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`That start was ${formatDistanceStrict(startField.value, nowMs)} ago. Check the date and time.`}
        />
      )}
      <Text variant="caption" color="onSurfaceVariant" style={styles.note}>
        Everyone sees the time in their own time zone. People who answer Going or Maybe get a
        reminder, and are told if the start changes.
      </Text>
      <EncryptionNote subject="Events" />
      <DiscardGuard hasChanges={isDirty && !isSubmitting} />
    </ScrollBody>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ note: { paddingHorizontal: spacing.xs } }));
