import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import type { RequestErrorCode } from '../../../api/errors';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { selectAudibleRoom } from '../../base/mediaSession/mediaSessionSlice';
import { preferencesChanged } from '../../base/preferences/preferencesSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { joinConference } from '../../call/callThunks';
import { CallToggle } from '../../call/components/CallToggle';
import { OpenPollCard } from '../../engage/polls/components/OpenPollCard';
import { Attendees } from './Attendees';
import { BackgroundButton } from './BackgroundButton';
import { CameraPreview } from './CameraPreview';
import { CameraToggle } from './CameraToggle';
import { DenialBanner } from './DenialBanner';
import { MicrophoneTestButton } from './MicrophoneTestButton';
import { SendingNotice } from './SendingNotice';

/** The camera and microphone check before joining. Nothing is sent from here. */
export function DeviceCheck({ denialCode }: { denialCode: RequestErrorCode | undefined }) {
  const styles = useStyles();
  const room = useRoom();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const { joinsWithCamera, joinsWithMicrophone } = useAppSelector(state => state.preferences);
  const otherRoom = useAppSelector(selectAudibleRoom);
  const isOffline = useAppSelector(selectIsOffline);
  const isCameraDenied = useAppSelector(state => state.call.cameraFailure === 'denied');
  const canSend = room.permissions.includes('speak');
  const isLandscape = width > height;
  const joinLabel = room.state === 'live' ? 'Join call' : 'Start call';

  return (
    <ScrollBody
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.body, isLandscape && styles.landscapeBody]}
    >
      <CameraPreview isEnabled={isFocused && canSend && joinsWithCamera} style={styles.preview}>
        {/* Another room's audio holds the microphone and the audio session. */}
        {isFocused && canSend && !otherRoom && <MicrophoneTestButton />}
      </CameraPreview>
      <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
        <View style={styles.toggles}>
          <CallToggle
            source="microphone"
            isOn={canSend && joinsWithMicrophone}
            disabled={!canSend}
            onChange={isOn => dispatch(preferencesChanged({ joinsWithMicrophone: isOn }))}
          />
          <CameraToggle
            isOn={canSend && joinsWithCamera && !isCameraDenied}
            onChange={isOn => dispatch(preferencesChanged({ joinsWithCamera: isOn }))}
          />
          <BackgroundButton />
        </View>
        <OfflineBanner message="You’re offline. You can join once you reconnect." />
        {!isOffline && (denialCode ? <DenialBanner code={denialCode} /> : <Attendees />)}
        <SendingNotice />
        <Button
          label={joinLabel}
          disabled={isOffline}
          onPress={() => dispatch(joinConference(room.id))}
        />
        {otherRoom && (
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {otherRoom.mode === 'walkie'
              ? 'Your radio pauses until you leave the call.'
              : `You’ll stop hearing ${otherRoom.name}.`}
          </Text>
        )}
        <OpenPollCard />
      </View>
    </ScrollBody>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  body: { paddingTop: 0, paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  landscapeBody: { flexDirection: 'row', gap: spacing.xl },
  preview: { flex: 1, minHeight: 170 },
  panel: { gap: spacing.md },
  landscapePanel: { flex: 1, justifyContent: 'center' },
  toggles: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
}));
