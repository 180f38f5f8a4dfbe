import type { ReplayMinutes } from '../../../api/generated';

export const REPLAY_MINUTE_OPTIONS: ReplayMinutes[] = [0, 15, 720];

export const REPLAY_TEXTS: Record<ReplayMinutes, { label: string; description: string }> = {
  0: { label: 'Off', description: 'Members can’t play back earlier turns.' },
  15: {
    label: '15 minutes',
    description: 'Members can hear a turn again for 15 minutes. Then it’s gone.',
  },
  720: {
    label: '12 hours',
    description: 'Turns are saved for members for 12 hours, then deleted.',
  },
};
