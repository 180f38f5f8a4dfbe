import PhoneOff from 'lucide-react-native/icons/phone-off';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme/theme';
import { listeningStopped } from '../../base/mediaSession/mediaSessionSlice';
import { selectIsCameraOn } from '../../call/callSelectors';
import { cameraSwitched } from '../../call/callSlice';
import {
  CALL_BUTTON_SIZE,
  MicrophoneToggle,
  ScreenShareToggle,
} from '../../call/components/CallToggle';
import { BackgroundButton } from './BackgroundButton';
import { CameraToggle } from './CameraToggle';

export function CallControls({ isVertical }: { isVertical: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isCameraOn = useAppSelector(selectIsCameraOn);
  return (
    <View style={[styles.controls, isVertical ? styles.column : styles.row]}>
      <MicrophoneToggle />
      <CameraToggle isOn={isCameraOn} onChange={isOn => dispatch(cameraSwitched(isOn))} />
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
  // A short phone in landscape needs a second column while the recording bar is shown.
  column: { flexWrap: 'wrap', columnGap: spacing.sm, paddingRight: spacing.md },
}));
