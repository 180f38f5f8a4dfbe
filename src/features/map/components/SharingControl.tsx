import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';

import type { LocationMode } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { selectIsOffline } from '../../connection/connectionSlice';
import { selectNeedsApproval } from '../../encryption/encryptionSelectors';
import { useRoom } from '../../rooms/RoomContext';
import { useToast } from '../../toast/useToast';
import { selectShouldWatchPosition } from '../mapSelectors';
import { changeLocationMode } from '../mapThunks';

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
  const queuedMode = useAppSelector(state => state.map.queuedModes[room.id]);
  const isSending = useAppSelector(state => state.map.sendingRoomIds.includes(room.id));
  const failure = useAppSelector(({ map }) => (map.position ? undefined : map.failure));
  const mode = queuedMode ?? room.membership.locationMode;
  const status = useAppSelector(state => {
    if (queuedMode && !isSending) {
      return STATUSES.queued;
    }
    if (mode !== 'off' && (selectIsOffline(state) || selectNeedsApproval(state, room.id))) {
      return STATUSES.paused;
    }
    const isLocating = !state.map.position && (mode !== 'off' || selectShouldWatchPosition(state));
    return STATUSES[isLocating ? 'locating' : mode];
  });

  function selectMode(newMode: LocationMode) {
    // Two requests at once could reach the server in either order.
    if (newMode !== mode && !isSending) {
      dispatch(changeLocationMode(room.id, newMode)).catch(toast.showError);
    }
  }

  return (
    <View style={styles.container}>
      {failure ? (
        <PermissionBanner icon={LocateOff} message={FAILURE_MESSAGES[failure]} />
      ) : (
        <View style={styles.titleRow}>
          <Text
            variant="label"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            Share my location
          </Text>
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
