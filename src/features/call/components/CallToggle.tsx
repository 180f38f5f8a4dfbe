import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import {
  type Device,
  selectCanSend,
  selectIsMicrophoneOn,
  selectIsSharingScreen,
} from '../callSelectors';
import { microphoneSwitched, screenShareStopped } from '../callSlice';
import { startScreenShare } from '../callThunks';

export const CALL_BUTTON_SIZE = 52;

const APPEARANCES: Record<Device, Record<'on' | 'off', { icon: LucideIcon; label: string }>> = {
  microphone: { on: { icon: Mic, label: 'Mute' }, off: { icon: MicOff, label: 'Unmute' } },
  camera: {
    on: { icon: Video, label: 'Turn camera off' },
    off: { icon: VideoOff, label: 'Turn camera on' },
  },
  screen: {
    on: { icon: ScreenShareOff, label: 'Stop sharing your screen' },
    off: { icon: ScreenShare, label: 'Share your screen' },
  },
};

interface Props {
  source: Device;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
  size?: number;
}

/** A round switch that is filled while its source is on. */
export function CallToggle({ source, isOn, onChange, disabled, size = CALL_BUTTON_SIZE }: Props) {
  return (
    <IconButton
      {...APPEARANCES[source][isOn ? 'on' : 'off']}
      variant={isOn ? 'inverse' : 'secondary'}
      size={size}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function MicrophoneToggle({ size }: Pick<Props, 'size'>) {
  const dispatch = useAppDispatch();
  return (
    <CallToggle
      source="microphone"
      size={size}
      isOn={useAppSelector(selectIsMicrophoneOn)}
      disabled={!useAppSelector(selectCanSend)}
      onChange={isOn => dispatch(microphoneSwitched(isOn))}
    />
  );
}

export function ScreenShareToggle({ size }: Pick<Props, 'size'>) {
  const dispatch = useAppDispatch();
  return (
    <CallToggle
      source="screen"
      size={size}
      isOn={useAppSelector(selectIsSharingScreen)}
      disabled={!useAppSelector(selectCanSend)}
      onChange={isOn => void (isOn ? dispatch(startScreenShare()) : dispatch(screenShareStopped()))}
    />
  );
}
