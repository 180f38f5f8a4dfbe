import DoorOpen from 'lucide-react-native/icons/door-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type Control, useController, useWatch } from 'react-hook-form';

import type { NewRoom, Room } from '../../../api/generated';
import { ListCard } from '../../../components/ListCard';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { CoverageRows } from '../../base/encryption/components/CoverageRows';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { MessageExpiryRow } from './MessageExpiryRow';
import { PasswordRow } from './PasswordRow';
import { ReplayRow } from './ReplayRow';
import { TurnLimitCard } from './TurnLimitCard';

interface SettingSwitchProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle' | 'disabled'
> {
  control: Control<NewRoom>;
  name: 'encrypted' | 'hidden' | 'waitingRoom' | 'emergencyEnabled' | 'aiEnabled';
}

function SettingSwitch({ control, name, ...props }: SettingSwitchProps) {
  const { field } = useController({ control, name });
  const isOn = field.value === true && !props.disabled;
  return <SwitchRow {...props} value={isOn} onChange={field.onChange} />;
}

/** A setting that another one rules out is disabled, not removed, so that no switch moves. */
export function RoomOptions({ control, room }: { control: Control<NewRoom>; room?: Room }) {
  const user = useCurrentUser();
  const [mode, isEncrypted, isHidden, hasWaitingRoom] = useWatch({
    control,
    name: ['mode', 'encrypted', 'hidden', 'waitingRoom'],
  });

  return (
    <>
      <SectionHeader title="Joining" />
      <ListCard>
        <SettingSwitch
          control={control}
          name="hidden"
          icon={EyeOff}
          title="Hidden"
          subtitle={isHidden ? 'Join by invite only' : 'Off, so anyone can find it in Discover'}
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
      </ListCard>
      {mode === 'walkie' && (
        <>
          <SectionHeader title="Talking" />
          <TurnLimitCard control={control} />
          <ListCard>
            <ReplayRow control={control} room={room} disabled={isEncrypted} />
            <SettingSwitch
              control={control}
              name="emergencyEnabled"
              icon={Siren}
              title="SOS button"
              subtitle={isHidden ? 'Members can sound an alarm' : 'Always off in public rooms'}
              disabled={!isHidden}
            />
          </ListCard>
        </>
      )}
      <SectionHeader title="Privacy" />
      <ListCard>
        <MessageExpiryRow control={control} />
        {(room ?? user).limits.ai && (
          <SettingSwitch
            control={control}
            name="aiEnabled"
            icon={Sparkles}
            title="AI features"
            subtitle="Transcripts, summaries and @assistant"
            disabled={isEncrypted}
          />
        )}
        {room?.encrypted && <ListRow icon={Lock} title="End-to-end encryption" value="On" />}
        {!room && (
          <SettingSwitch
            control={control}
            name="encrypted"
            icon={Lock}
            title="End-to-end encryption"
            subtitle="Can’t be changed later"
          />
        )}
        {isEncrypted && <CoverageRows />}
      </ListCard>
    </>
  );
}
