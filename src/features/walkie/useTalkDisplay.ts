import type { LucideIcon } from 'lucide-react-native';
import Headphones from 'lucide-react-native/icons/headphones';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Square from 'lucide-react-native/icons/square';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useAppSelector } from '../../app/redux';
import type { ColorName } from '../../theme/colors';
import { INITIAL_TALK_STATE, isHeldPress } from './lib/talkMachine';
import { getActivePress } from './lib/talkMachine';
import { selectPressRoomId, selectTalkAvailability, type TalkAvailability } from './talkSelectors';
import { selectTalkState, selectTalkStatus } from './talkSlice';

/** What every talk control shows. */
export interface TalkDisplay {
  phase: 'ready' | 'pressed' | 'onAir' | 'unavailable';
  availability: TalkAvailability;
  label: string;
  icon: LucideIcon;
  foreground: ColorName;
  background: ColorName;
}

const PRIMARY_COLORS = { foreground: 'onPrimary', background: 'primary' } as const;

const UNAVAILABLE_COLORS = {
  foreground: 'onSurfaceVariant',
  background: 'surfaceVariant',
} as const;

const UNAVAILABLE_CONTENT = {
  connecting: { label: 'Connecting…', icon: RadioTower },
  audioBlocked: { label: 'Still trying…', icon: RadioTower },
  offline: { label: 'No connection', icon: WifiOff },
  interrupted: { label: 'On a call', icon: PhoneCall },
  muted: { label: 'Muted by host', icon: MicOff },
  listener: { label: 'Listen only', icon: Headphones },
  microphoneDenied: { label: 'Listen only', icon: MicOff },
  notAccepted: { label: 'Waiting for them', icon: Hourglass },
  airtime: { label: 'No airtime left', icon: Hourglass },
  takenOver: { label: 'Channel busy', icon: MicOff },
  busy: { label: 'Channel busy', icon: MicOff },
};

export function useTalkDisplay(roomId: string): TalkDisplay {
  const availability = useAppSelector(state => selectTalkAvailability(state, roomId));
  const isPressRoom = useAppSelector(selectPressRoomId) === roomId;
  const talkState = useAppSelector(state =>
    isPressRoom ? selectTalkState(state) : INITIAL_TALK_STATE,
  );
  const isOnAirElsewhere = useAppSelector(
    state => !isPressRoom && selectTalkStatus(state) === 'transmitting',
  );
  const isHandsFree = useAppSelector(state => state.preferences.isHandsFree);
  const isHeld = useAppSelector(state => state.talk.isHeld);
  const isRestartBlocked = useAppSelector(state => state.talk.isRestartBlocked);

  if (availability === 'notListening') {
    return {
      phase: 'ready',
      availability,
      label: 'Start listening',
      icon: Headphones,
      foreground: 'primary',
      background: 'primaryContainer',
    };
  }
  if (talkState.status === 'transmitting') {
    const content = isHeldPress(talkState.press)
      ? { label: 'Release to end', icon: Mic }
      : { label: 'Tap to end', icon: Square };
    return {
      phase: 'onAir',
      availability,
      ...content,
      foreground: 'onTransmit',
      background: 'transmit',
    };
  }
  if (availability !== 'ready') {
    return {
      phase: 'unavailable',
      availability,
      ...UNAVAILABLE_CONTENT[availability],
      ...UNAVAILABLE_COLORS,
    };
  }
  if (getActivePress(talkState)) {
    return {
      phase: 'pressed',
      availability,
      label: 'Wait for the click',
      icon: Mic,
      ...PRIMARY_COLORS,
    };
  }
  if (isHeld && isOnAirElsewhere) {
    return {
      phase: 'unavailable',
      availability,
      label: 'On air elsewhere',
      icon: MicOff,
      ...UNAVAILABLE_COLORS,
    };
  }
  // The press was denied or its turn is over. A lit button under the finger would look on air.
  if (isHeld || (isHandsFree && isRestartBlocked)) {
    return {
      phase: 'unavailable',
      availability,
      label: isHeld ? 'Let go, then hold' : 'Turn ended',
      icon: MicOff,
      ...UNAVAILABLE_COLORS,
    };
  }
  return {
    phase: 'ready',
    availability,
    label: isHandsFree ? 'Tap to talk' : 'Hold to talk',
    icon: Mic,
    ...PRIMARY_COLORS,
  };
}
