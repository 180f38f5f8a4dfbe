import { hoursToSeconds } from 'date-fns/hoursToSeconds';
import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { type Invite, useCreateInviteMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { useRoom } from '../../base/rooms/RoomContext';

const LIFETIME_HOUR_OPTIONS = [
  { value: 1, label: '1 hour' },
  { value: 24, label: '1 day' },
  { value: 168, label: '7 days' },
  { value: null, label: 'Never' },
];

const MAX_USE_OPTIONS = [
  { value: 1, label: '1' },
  { value: 5, label: '5' },
  { value: 25, label: '25' },
  { value: 100, label: '100' },
  { value: null, label: 'Any' },
];

interface Props extends SheetProps {
  /** Runs after the sheet has closed. */
  onCreated: (invite: Invite) => void;
}

export function NewInviteSheet({ onCreated, ...props }: Props) {
  const room = useRoom();
  const { selectAction, sheetProps } = useSheetSelection(props);
  const [createInvite, { error, isLoading }] = useCreateInviteMutation();
  const [lifetimeHours, setLifetimeHours] = useState<number | null>(24);
  const [maxUses, setMaxUses] = useState<number | null>(null);

  async function submitInvite() {
    const durationSec = lifetimeHours === null ? undefined : hoursToSeconds(lifetimeHours);
    const { data: invite } = await createInvite({
      roomId: room.id,
      newInvite: { durationSec, maxUses },
    });
    if (invite) {
      selectAction(() => onCreated(invite));
    }
  }

  return (
    <Sheet {...sheetProps} title="New invite">
      <SectionHeader title="Expires after" />
      <SegmentedControl
        label="Expires after"
        optionRole="radio"
        options={LIFETIME_HOUR_OPTIONS}
        value={lifetimeHours}
        onChange={setLifetimeHours}
      />
      <SectionHeader title="Number of people" />
      <SegmentedControl
        label="Number of people"
        optionRole="radio"
        options={MAX_USE_OPTIONS}
        value={maxUses}
        onChange={setMaxUses}
      />
      <InlineError message={error && getErrorMessage(error)} />
      <Button label="Create invite" isLoading={isLoading} onPress={submitInvite} />
    </Sheet>
  );
}
