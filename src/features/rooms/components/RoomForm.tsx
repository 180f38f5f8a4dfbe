import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { getErrorCode } from '../../../api/errors';
import type { NewRoom, Room, RoomUpdate } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { Icon } from '../../../components/Icon';
import { InlineError } from '../../../components/InlineError';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { createTextValidator } from '../../../utils/text';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { getMessageExpiryOption } from '../lib/messageExpiry';
import { AppearanceRow } from './AppearanceRow';
import { ModeCards } from './ModeCards';
import { RoomOptions } from './RoomOptions';

const MODE_DESCRIPTIONS = {
  walkie: 'Everyone can hold to talk, one at a time.',
  podium: 'Hosts and presenters speak to an audience.',
  conference: 'A video call where everyone can talk.',
};

function describeSaveError(error: unknown): string {
  return getErrorCode(error) === 'room_full'
    ? 'This room has too many people for that mode. Remove some in Host tools first.'
    : getErrorMessage(error);
}

export type RoomSubmission = NewRoom & Pick<RoomUpdate, 'disconnectListeners'>;

interface Props {
  /** The room to edit. Absent for a new room. */
  room?: Room;
  submitLabel: string;
  /** A rejection is shown in the form, with the values kept. */
  onSubmit: (submission: RoomSubmission) => Promise<void>;
}

export function RoomForm({ room, submitLabel, onSubmit }: Props) {
  const user = useCurrentUser();
  const { roomNameMaxLength, turnLimitDefaultSec } = user.inputLimits;
  const { control, formState, handleSubmit, setError } = useForm<NewRoom>({
    defaultValues: {
      name: room?.name ?? '',
      mode: room?.mode ?? 'walkie',
      color: room?.color,
      icon: room?.icon ?? null,
      turnLimitSec: room?.turnLimitSec ?? turnLimitDefaultSec,
      encrypted: room?.encrypted ?? false,
      hidden: room?.hidden ?? true,
      waitingRoom: room?.waitingRoom ?? false,
      password: undefined,
      messageTtlSec: getMessageExpiryOption(room?.messageTtlSec).value,
      replayMinutes: room?.replayMinutes ?? 15,
      emergencyEnabled: room?.emergencyEnabled ?? true,
      aiEnabled: room?.aiEnabled ?? true,
    },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const mode = useWatch({ control, name: 'mode' });
  const [hasOptions, setHasOptions] = useState(room !== undefined);
  const [isConfirmingDisconnection, setIsConfirmingDisconnection] = useState(false);

  function showOptions() {
    Keyboard.dismiss();
    setHasOptions(true);
  }

  function handleSaveError(error: unknown) {
    if (getErrorCode(error) === 'room_in_use') {
      setIsConfirmingDisconnection(true);
    } else if (getErrorCode(error) === 'name_not_allowed') {
      setError('name', { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      setError('root', { message: describeSaveError(error) });
    }
  }

  const submitForm = handleSubmit(settings => onSubmit(settings).catch(handleSaveError));
  const submitAndDisconnect = handleSubmit(settings =>
    onSubmit({ ...settings, disconnectListeners: true }).catch(handleSaveError),
  );

  return (
    <ScrollBody
      hasFooterDivider={errors.root !== undefined}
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
        placeholder="Name your room"
        characterLimit={roomNameMaxLength}
        autoFocus={!room}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="mode"
        render={({ field }) => (
          <ModeCards room={room} value={field.value} onChange={field.onChange} />
        )}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {MODE_DESCRIPTIONS[mode]}
      </Text>
      <ListCard>
        <AppearanceRow control={control} />
        {!hasOptions && (
          <ListRow
            icon={SlidersHorizontal}
            title="More options"
            subtitle="It starts invite-only. Add a password, encryption and more."
            trailing={<Icon icon={ChevronDown} size={18} color="onSurfaceVariant" />}
            onPress={showOptions}
          />
        )}
      </ListCard>
      {hasOptions && <RoomOptions control={control} room={room} />}
      <ConfirmSheet
        isOpen={isConfirmingDisconnection}
        onClose={() => setIsConfirmingDisconnection(false)}
        title="Disconnect listeners?"
        message="Others still have this room’s audio on, maybe on a locked phone. Changing the mode turns it off. They stay members."
        confirmLabel="Disconnect and save"
        onConfirm={submitAndDisconnect}
      />
      <DiscardGuard hasChanges={isDirty && !isSubmitting} />
    </ScrollBody>
  );
}
