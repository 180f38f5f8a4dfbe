import type { LocationMode } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { getServerTimeMs } from '../../base/connection/serverTime';
import {
  DEFAULT_SHARING_HOURS,
  describeExpiry,
  type Sharing,
} from '../../base/rooms/locationSharing';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';
import { formatDistance } from '../lib/distance';
import { selectSharing } from '../mapSelectors';
import { changeLocationMode, changeSharingDuration } from '../mapThunks';
import { useUnitSystem } from '../useUnitSystem';

const CELL_SIZE_M = 1000;
/** One hour, and a minute for a correction of the clock. */
const MAX_SHORT_DURATION_MS = 61 * 60_000;

const MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'approx', label: 'Approximate' },
  { value: 'exact', label: 'Exact' },
] as const;

const DURATION_OPTIONS = [
  { value: 1, label: '1 hour' },
  { value: DEFAULT_SHARING_HOURS, label: `${DEFAULT_SHARING_HOURS} hours` },
  { value: null, label: 'No end' },
];

/** Returns the shortest of `DURATION_OPTIONS` that covers the remaining time. */
function getDurationHours({ expiresAt }: Sharing, nowMs: number): number | null {
  if (!expiresAt) {
    return null;
  }
  return Date.parse(expiresAt) - nowMs <= MAX_SHORT_DURATION_MS ? 1 : DEFAULT_SHARING_HOURS;
}

/** Each choice applies at once. */
export function SharingSheet(props: SheetProps) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const roomId = useRoom().id;
  const unitSystem = useUnitSystem();
  const sharing = useAppSelector(state => selectSharing(state, roomId));
  const hours = useAppSelector(state => getDurationHours(sharing, getServerTimeMs(state)));
  const { selectAction, sheetProps } = useSheetSelection(props);
  const descriptions = {
    off: 'Nobody in this room sees where you are.',
    approx: `This room sees your area, to about ${formatDistance(CELL_SIZE_M, unitSystem)}.`,
    exact: 'This room sees exactly where you are.',
  };

  function selectMode(mode: LocationMode) {
    if (mode !== sharing.mode) {
      dispatch(changeLocationMode(roomId, mode)).catch(toast.showError);
    }
  }

  return (
    <Sheet {...sheetProps} title="Share my location">
      <Text role="status" color="onSurfaceVariant">
        {descriptions[sharing.mode]}
      </Text>
      <SegmentedControl
        label="Share my location"
        optionRole="radio"
        options={MODE_OPTIONS}
        value={sharing.mode}
        onChange={selectMode}
      />
      {sharing.mode !== 'off' && (
        <>
          <SectionHeader title={`Sharing until ${describeExpiry(sharing)}`} />
          <SegmentedControl
            label="For how long"
            optionRole="radio"
            options={DURATION_OPTIONS}
            value={hours}
            onChange={newHours => dispatch(changeSharingDuration(roomId, newHours))}
          />
        </>
      )}
      <Button label="Done" onPress={() => selectAction()} />
    </Sheet>
  );
}
