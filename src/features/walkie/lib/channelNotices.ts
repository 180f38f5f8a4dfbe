import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Headphones from 'lucide-react-native/icons/headphones';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import VolumeX from 'lucide-react-native/icons/volume-x';

import type { RootState } from '../../../app/redux';
import type { Tone } from '../../../theme/colors';
import { selectIsSignalWeak } from '../linkSlice';
import { selectTalkAvailability, type TalkAvailability } from '../talkSelectors';

interface ChannelNotice {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export const FREE_CHANNEL: ChannelNotice = {
  icon: Radio,
  tone: 'primary',
  title: 'Channel is free',
  message: 'Speak after the click',
};

const WEAK_SIGNAL: ChannelNotice = {
  icon: TriangleAlert,
  tone: 'warning',
  title: 'Weak signal',
  message: 'Your voice may arrive late.',
};

const CHANNEL_NOTICES: Record<TalkAvailability, ChannelNotice> = {
  ready: FREE_CHANNEL,
  busy: FREE_CHANNEL,
  connecting: {
    icon: RadioTower,
    tone: 'neutral',
    title: 'Joining the channel',
    message: 'This takes a moment.',
  },
  audioBlocked: {
    icon: VolumeX,
    tone: 'warning',
    title: 'No audio',
    message: 'Try another network.',
  },
  notListening: {
    icon: VolumeOff,
    tone: 'neutral',
    title: 'You’re not listening',
    message: 'Start listening to hear this room.',
  },
  offline: {
    icon: CloudOff,
    tone: 'warning',
    title: 'You’re offline',
    message: 'You’ll rejoin when there’s signal.',
  },
  interrupted: {
    icon: PhoneCall,
    tone: 'neutral',
    title: 'Paused for your call',
    message: 'Listening resumes when it ends.',
  },
  muted: {
    icon: MicOff,
    tone: 'warning',
    title: 'A host muted you',
    message: 'You can still listen and chat.',
  },
  takenOver: {
    icon: Hourglass,
    tone: 'warning',
    title: 'A host took over',
    message: 'You can talk again in a moment.',
  },
  listener: {
    icon: Headphones,
    tone: 'primary',
    title: 'You’re a listener',
    message: 'A host can let you talk.',
  },
  notAccepted: {
    icon: Hourglass,
    tone: 'primary',
    title: 'They need to accept',
    message: 'Nothing plays on their phone until then.',
  },
  airtime: {
    icon: Hourglass,
    tone: 'warning',
    title: 'Daily limit reached',
    message: 'You can talk again at midnight.',
  },
  microphoneDenied: {
    icon: MicOff,
    tone: 'warning',
    title: 'Microphone is off',
    message: 'To talk, allow it in Settings.',
  },
};

/** Returns what is shown in place of the speaker while nobody talks. */
export function selectChannelNotice(state: RootState, roomId: string): ChannelNotice {
  const availability = selectTalkAvailability(state, roomId);
  return availability === 'ready' && selectIsSignalWeak(state)
    ? WEAK_SIGNAL
    : CHANNEL_NOTICES[availability];
}
