import DoorOpen from 'lucide-react-native/icons/door-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { type Control, Controller, useController, useForm, useWatch } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { getErrorCode } from '../../../api/errors';
import type { NewRoom, Room, RoomUpdate } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { ListCard } from '../../../components/ListCard';
import type { ListRowProps } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { createTextValidator } from '../../../utils/text';
import { CoverageRows } from '../../base/encryption/components/CoverageRows';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { getMessageExpiryOption } from '../lib/messageExpiry';
import { AppearanceRow } from './AppearanceRow';
import { MessageExpiryRow } from './MessageExpiryRow';
import { ModeCards } from './ModeCards';
import { PasswordRow } from './PasswordRow';
import { ReplayRow } from './ReplayRow';
import { TurnLimitCard } from './TurnLimitCard';

const MODE_DESCRIPTIONS = {
  walkie: 'Everyone can hold to talk, one at a time.',
  podium: 'Hosts and presenters speak to an audience.',
  conference: 'A video call where everyone can talk.',
};

interface SettingSwitchProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  control: Control<NewRoom>;
  name: 'encrypted' | 'hidden' | 'waitingRoom' | 'emergencyEnabled' | 'aiEnabled';
}

function SettingSwitch({ control, name, ...props }: SettingSwitchProps) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value === true} onChange={field.onChange} />;
}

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
  const [mode, isEncrypted, isHidden, hasWaitingRoom] = useWatch({
    control,
    name: ['mode', 'encrypted', 'hidden', 'waitingRoom'],
  });
  const [isConfirmingDisconnection, setIsConfirmingDisconnection] = useState(false);

  function handleSaveError(error: unknown) {
    if (getErrorCode(error) === 'room_in_use') {
      setIsConfirmingDisconnection(true);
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
      {mode === 'walkie' && (
        <Controller
          control={control}
          name="turnLimitSec"
          render={({ field }) => (
            <TurnLimitCard value={field.value ?? turnLimitDefaultSec} onChange={field.onChange} />
          )}
        />
      )}
      <ListCard>
        <AppearanceRow control={control} />
        {!room && (
          <SettingSwitch
            control={control}
            name="encrypted"
            icon={Lock}
            title="End-to-end encryption"
            subtitle="Can’t be changed later"
          />
        )}
        {!room && isEncrypted && <CoverageRows />}
        <SettingSwitch
          control={control}
          name="hidden"
          icon={EyeOff}
          title="Hidden"
          subtitle={isHidden ? 'Join by invite only' : 'Anyone can find it in Discover'}
        />
        <SettingSwitch
          control={control}
          name="waitingRoom"
          icon={DoorOpen}
          title="Waiting room"
          subtitle={
            room?.waitingRoom && !hasWaitingRoom
              ? 'Saving lets in anyone who is waiting'
              : 'A host admits each person'
          }
        />
        <PasswordRow control={control} hasSavedPassword={room?.hasPassword ?? false} />
        <MessageExpiryRow control={control} />
        {mode === 'walkie' && !isEncrypted && <ReplayRow control={control} room={room} />}
        {mode === 'walkie' && isHidden && (
          <SettingSwitch
            control={control}
            name="emergencyEnabled"
            icon={Siren}
            title="SOS button"
            subtitle="Members can sound an alarm"
          />
        )}
        {(room ?? user).limits.ai && !isEncrypted && (
          <SettingSwitch
            control={control}
            name="aiEnabled"
            icon={Sparkles}
            title="AI features"
            subtitle="Transcripts, summaries and @assistant"
          />
        )}
      </ListCard>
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
