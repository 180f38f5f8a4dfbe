import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useWindowDimensions, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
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

const MIN_HEIGHT_FOR_REGULAR_COLUMN = 480;

export function CallControls({ isVertical }: { isVertical: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isCameraOn = useAppSelector(selectIsCameraOn);
  const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_REGULAR_COLUMN;
  const size = isVertical && isShort ? MIN_TOUCH_SIZE : CALL_BUTTON_SIZE;

  return (
    <View style={isVertical ? styles.column : styles.row}>
      <MicrophoneToggle size={size} />
      <CameraToggle
        size={size}
        isOn={isCameraOn}
        onChange={isOn => dispatch(cameraSwitched(isOn))}
      />
      <ScreenShareToggle size={size} />
      <BackgroundButton size={size} />
      <IconButton
        icon={PhoneOff}
        label="Leave call"
        variant="hangUp"
        size={size}
        onPress={() => dispatch(listeningStopped())}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  // A short phone in landscape needs a second column while the recording bar is shown.
  column: { flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm, paddingRight: spacing.md },
}));
