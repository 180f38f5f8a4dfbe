import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';

import type { LocationMode } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';
import { selectSharing, selectSharingWarning, selectShouldWatchPosition } from '../mapSelectors';
import { changeLocationMode } from '../mapThunks';
import { DurationButton } from './DurationButton';

const MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'approx', label: 'Approximate' },
  { value: 'exact', label: 'Exact' },
] as const;

const STATUSES = {
  off: { text: 'Hidden', color: 'onSurfaceVariant' },
  approx: { text: 'Live, to about 1 km', color: 'receive' },
  exact: { text: 'Live', color: 'receive' },
  locating: { text: 'Finding you…', color: 'onSurfaceVariant' },
  queued: { text: 'Not sent yet', color: 'warning' },
  paused: { text: 'Paused', color: 'warning' },
} as const;

const FAILURE_MESSAGES = {
  denied: 'Location access is off. You see only others.',
  unavailable: 'We can’t find you. Check that location is turned on.',
};

export function SharingControl() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const room = useRoom();
  const failure = useAppSelector(({ map }) => (map.position ? undefined : map.failure));
  const sharing = useAppSelector(state => selectSharing(state, room.id));
  const { mode } = sharing;
  const status = useAppSelector(state => {
    const warning = selectSharingWarning(state, room.id);
    if (warning) {
      return STATUSES[warning === 'stopQueued' || warning === 'changeQueued' ? 'queued' : 'paused'];
    }
    const isLocating = !state.map.position && (mode !== 'off' || selectShouldWatchPosition(state));
    return STATUSES[isLocating ? 'locating' : mode];
  });

  function selectMode(newMode: LocationMode) {
    if (newMode !== mode) {
      dispatch(changeLocationMode(room.id, newMode)).catch(toast.showError);
    }
  }

  return (
    <View style={styles.container}>
      {failure ? (
        <PermissionBanner icon={LocateOff} message={FAILURE_MESSAGES[failure]} />
      ) : (
        <View style={styles.titleRow}>
          <View style={styles.title}>
            {mode === 'off' ? (
              <Text variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
                Share my location
              </Text>
            ) : (
              <DurationButton roomId={room.id} sharing={sharing} />
            )}
          </View>
          <StatusDot color={status.color} />
          <Text role="status" variant="caption" color={status.color} maxFontSizeMultiplier={1.4}>
            {status.text}
          </Text>
        </View>
      )}
      <SegmentedControl
        label="Share my location"
        optionRole="radio"
        options={MODE_OPTIONS}
        value={mode}
        onChange={selectMode}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
}));
