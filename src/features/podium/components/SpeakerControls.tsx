import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState } from 'react';
import { View } from 'react-native';

import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { makeStyles } from '../../../theme/theme';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { useRoom } from '../../base/rooms/RoomContext';
import { usePlanErrorHandler } from '../../billing/usePlanErrorHandler';
import {
  CALL_BUTTON_SIZE,
  MicrophoneToggle,
  ScreenShareToggle,
} from '../../call/components/CallToggle';
import { DocumentButton } from '../documents/components/DocumentButton';
import { startPodium } from '../podiumThunks';

function GoLiveButton() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const handlePlanError = usePlanErrorHandler(
    'podium',
    'The room’s owner needs Pro or Premium for broadcasts.',
  );
  const { id: roomId } = useRoom();
  const [isStarting, setIsStarting] = useState(false);

  async function handlePress() {
    setIsStarting(true);
    try {
      await dispatch(startPodium(roomId));
    } catch (error) {
      setIsStarting(false);
      handlePlanError(error);
    }
  }

  return (
    <Button
      label="Go live"
      icon={RadioTower}
      isLoading={isStarting}
      style={styles.mainButton}
      onPress={handlePress}
    />
  );
}

function EndButton() {
  const styles = useStyles();
  const sendRequest = useRealtimeRequest();
  const { id: roomId, name, recordingStartedAt } = useRoom();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="End"
        variant="danger"
        style={styles.mainButton}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`End “${name}”?`}
        message={`Everyone sees the closing screen${recordingStartedAt ? ', and the recording is saved' : ''}. You can go live again later.`}
        confirmLabel="End broadcast"
        onConfirm={() => sendRequest({ type: 'stage.end', roomId })}
      />
    </>
  );
}

function JoinAudienceButton() {
  const styles = useStyles();
  const sendRequest = useRealtimeRequest();
  const { id: roomId } = useRoom();
  return (
    <Button
      label="Leave stage"
      variant="secondary"
      style={styles.mainButton}
      onPress={() => sendRequest({ type: 'stage.leave', roomId })}
    />
  );
}

/** The controls of hosts and presenters. */
export function SpeakerControls() {
  const styles = useStyles();
  const { state, permissions } = useRoom();
  const isLive = state === 'live';
  const isHost = permissions.includes('controlBroadcast');
  const HostButton = isLive ? EndButton : GoLiveButton;

  return (
    <View style={styles.row}>
      {isLive && <MicrophoneToggle />}
      {isLive && <ScreenShareToggle />}
      <DocumentButton size={CALL_BUTTON_SIZE} />
      {isHost ? <HostButton /> : <JoinAudienceButton />}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  mainButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
