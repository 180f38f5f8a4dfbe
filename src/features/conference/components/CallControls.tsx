import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState } from 'react';
import { View } from 'react-native';

import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { makeStyles } from '../../../theme/theme';
import { selectCanSend, selectIsCameraOn } from '../../call/callSelectors';
import { cameraSwitched } from '../../call/callSlice';
import { requestCameraPermission } from '../../call/cameraThunks';
import {
  CALL_BUTTON_SIZE,
  CallToggle,
  MicrophoneToggle,
  ScreenShareToggle,
} from '../../call/components/CallToggle';
import { listeningStopped } from '../../live/liveSlice';
import { BackgroundButton } from './BackgroundButton';

function CameraToggle() {
  const dispatch = useAppDispatch();
  const { systemUi } = useDependencies().services;
  const [isDenialShown, setIsDenialShown] = useState(false);

  async function switchCamera(isOn: boolean) {
    if (isOn && !(await dispatch(requestCameraPermission()))) {
      setIsDenialShown(true);
    } else {
      dispatch(cameraSwitched(isOn));
    }
  }

  function openSettings() {
    setIsDenialShown(false);
    void systemUi.openSettings();
  }

  return (
    <>
      <CallToggle
        source="camera"
        isOn={useAppSelector(selectIsCameraOn)}
        disabled={!useAppSelector(selectCanSend)}
        onChange={isOn => void switchCamera(isOn)}
      />
      <Sheet
        isOpen={isDenialShown}
        onClose={() => setIsDenialShown(false)}
        title="Camera access is off"
        message="Allow the camera in Settings so that others can see you."
      >
        <Button label="Open Settings" onPress={openSettings} />
      </Sheet>
    </>
  );
}

export function CallControls({ isVertical }: { isVertical: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={[styles.controls, isVertical ? styles.column : styles.row]}>
      <MicrophoneToggle />
      <CameraToggle />
      <ScreenShareToggle />
      <BackgroundButton />
      <IconButton
        icon={PhoneOff}
        label="Leave call"
        variant="hangUp"
        size={CALL_BUTTON_SIZE}
        onPress={() => dispatch(listeningStopped())}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  controls: { justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', paddingTop: spacing.md, paddingBottom: spacing.sm },
  column: { paddingRight: spacing.md },
}));
