import { Controller, useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import type { Room } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { ScrollBody } from '../../../components/ScrollBody';
import { createTextValidator } from '../../../utils/text';
import { useCurrentUser } from '../../account/useCurrentUser';
import { TurnLimitCard } from './TurnLimitCard';

export type RoomFormValues = Pick<Room, 'name' | 'mode' | 'turnLimitSec'>;

interface Props {
  /** The room to edit. Absent for a new room. */
  room?: Room;
  submitLabel: string;
  /** A rejection is shown in the form, with the values kept. */
  onSubmit: (values: RoomFormValues) => Promise<void>;
}

export function RoomForm({ room, submitLabel, onSubmit }: Props) {
  const { roomNameMaxLength, turnLimitDefaultSec } = useCurrentUser().inputLimits;
  const { control, formState, handleSubmit, setError } = useForm<RoomFormValues>({
    defaultValues: {
      name: room?.name ?? '',
      mode: room?.mode ?? 'walkie',
      turnLimitSec: room?.turnLimitSec ?? turnLimitDefaultSec,
    },
  });
  const { errors, isDirty, isSubmitting } = formState;

  const submitForm = handleSubmit(values =>
    onSubmit(values).catch((error: unknown) =>
      setError('root', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <ScrollBody
      footer={
        <>
          <InlineError message={errors.root?.message} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: createTextValidator('Give the room a name.', roomNameMaxLength) }}
        label="Room name"
        placeholder="Road Trip"
        characterLimit={roomNameMaxLength}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="turnLimitSec"
        render={({ field }) => <TurnLimitCard value={field.value} onChange={field.onChange} />}
      />
      <DiscardGuard hasChanges={isDirty && !isSubmitting} />
    </ScrollBody>
  );
}
