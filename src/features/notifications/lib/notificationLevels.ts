import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import type { NotificationLevel } from '../../../api/generated';

interface LevelLabels {
  icon: LucideIcon;
  shortTitle: string;
  title: string;
  description: string;
}

export const NOTIFICATION_LEVELS: NotificationLevel[] = ['all', 'mentions', 'off'];

export const LEVEL_LABELS: Record<NotificationLevel, LevelLabels> = {
  all: {
    icon: Bell,
    shortTitle: 'All',
    title: 'All messages',
    description: 'Every message and all room activity',
  },
  mentions: {
    icon: AtSign,
    shortTitle: 'Mentions',
    title: 'Mentions and activity',
    description: 'Mentions of you, meeting points, events, calls and broadcasts',
  },
  off: {
    icon: BellOff,
    shortTitle: 'Off',
    title: 'Off',
    description: 'No notifications. Live audio still plays.',
  },
};
