import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';

import type { LocationMode } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { MenuSheet } from '../../../components/MenuSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { SheetProps } from '../../../components/Sheet';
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

/** Choosing a mode closes the sheet. While the user shares, a duration applies at once. */
export function SharingSheet(props: SheetProps) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const roomId = useRoom().id;
  const cellSize = formatDistance(CELL_SIZE_M, useUnitSystem());
  const sharing = useAppSelector(state => selectSharing(state, roomId));
  const remainingHours = useAppSelector(state => getDurationHours(sharing, getServerTimeMs(state)));
  const [initialHours, setInitialHours] = useState<number | null>(DEFAULT_SHARING_HOURS);
  const isOff = sharing.mode === 'off';

  function selectMode(mode: LocationMode) {
    if (mode !== sharing.mode) {
      dispatch(changeLocationMode(roomId, mode, initialHours)).catch(toast.showError);
      setInitialHours(DEFAULT_SHARING_HOURS);
    }
  }

  function selectDuration(hours: number | null) {
    if (isOff) {
      setInitialHours(hours);
    } else {
      dispatch(changeSharingDuration(roomId, hours));
    }
  }

  const modeOptions = [
    { mode: 'exact', icon: MapPin, title: 'Exact', subtitle: 'This room sees where you are' },
    {
      mode: 'approx',
      icon: CircleDashed,
      title: 'Approximate',
      subtitle: `This room sees your area, to about ${cellSize}`,
    },
    { mode: 'off', icon: MapPinOff, title: 'Off', subtitle: 'Nobody in this room sees you' },
  ] as const;

  return (
    <MenuSheet
      {...props}
      title="Share my location"
      message={
        isOff
          ? 'Choose for how long, and what this room sees.'
          : `You’re sharing until ${describeExpiry(sharing)}.`
      }
      items={modeOptions.map(({ mode, ...option }) => ({
        ...option,
        isSelected: mode === sharing.mode,
        onPress: () => selectMode(mode),
      }))}
    >
      <SegmentedControl
        label="For how long"
        optionRole="radio"
        options={DURATION_OPTIONS}
        value={isOff ? initialHours : remainingHours}
        onChange={selectDuration}
      />
    </MenuSheet>
  );
}
