import type { ReplayMinutes } from '../../../api/generated';

export const REPLAY_MINUTE_OPTIONS: ReplayMinutes[] = [0, 15, 720];

export const REPLAY_TEXTS: Record<ReplayMinutes, { label: string; description: string }> = {
  0: { label: 'Off', description: 'Members can’t play back earlier turns.' },
  15: {
    label: '15 minutes',
    description: 'Audio stays in the server’s memory for 15 minutes, never on disk.',
  },
  720: {
    label: '12 hours',
    description: 'Audio is stored on the server’s disk for 12 hours, then deleted.',
  },
};
