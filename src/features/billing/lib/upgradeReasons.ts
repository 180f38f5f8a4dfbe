import type { Plan, Tier, TierLimits } from '../../../api/generated';

/** The limit that sent the user to the Plans screen. */
export type UpgradeReason =
  | 'conference'
  | 'podium'
  | 'members'
  | 'listeners'
  | 'participants'
  | 'airtime'
  | 'replay'
  | 'storage'
  | 'recordings'
  | 'ai';

interface UpgradePrompt {
  headline: string;
  explanation: string;
}

const DEFAULT_PROMPT: UpgradePrompt = {
  headline: 'Choose your plan',
  explanation: 'Joining and listening are always free.',
};

const PROMPTS: Record<UpgradeReason, UpgradePrompt> = {
  conference: {
    headline: 'Bring everyone on camera',
    explanation: 'Conference rooms come with Pro. To record their sound, choose Premium.',
  },
  podium: {
    headline: 'Speak to a crowd',
    explanation: 'Broadcast rooms come with Pro. To record their sound, choose Premium.',
  },
  members: {
    headline: 'Make room for more people',
    explanation: 'The host’s plan sets how many members a room holds.',
  },
  listeners: {
    headline: 'Reach more listeners',
    explanation: 'The host’s plan sets how many people can listen.',
  },
  participants: {
    headline: 'Fit more people in the call',
    explanation: 'The host’s plan sets how many people a call holds.',
  },
  airtime: {
    headline: 'Talk as much as you like',
    explanation:
      'Pro and Premium lift your own daily airtime limit. Others in your rooms keep theirs.',
  },
  replay: {
    headline: 'Catch up on a whole shift',
    explanation: '12 hours of Replay come with Pro and Premium.',
  },
  storage: {
    headline: 'Keep more photos and files',
    explanation: 'Your plan sets how much you can upload.',
  },
  recordings: {
    headline: 'Keep every word',
    explanation: 'Recordings come with Premium.',
  },
  ai: {
    headline: 'Catch up in seconds',
    explanation: 'Transcripts, summaries and the assistant come with Premium.',
  },
};

export function getUpgradePrompt(reason: UpgradeReason | undefined): UpgradePrompt {
  return reason ? PROMPTS[reason] : DEFAULT_PROMPT;
}

/** How much of the limited thing a tier allows. */
const ALLOWANCE_GETTERS: Record<UpgradeReason, (limits: TierLimits) => number> = {
  conference: limits => limits.maxConferenceParticipants,
  podium: limits => limits.maxListeners,
  members: limits => limits.maxMembers,
  listeners: limits => limits.maxListeners,
  participants: limits => limits.maxConferenceParticipants,
  airtime: limits => limits.dailyAirtimeSec ?? Infinity,
  replay: limits => limits.maxReplayMinutes,
  storage: limits => limits.maxStorageBytes,
  recordings: limits => Number(limits.recordings),
  ai: limits => Number(limits.ai),
};

/** Returns the lowest tier above `current` that raises the limit, or the current tier if none does. */
export function getSuggestedTier(plans: Plan[], current: Plan, reason?: UpgradeReason): Tier {
  const higherPlans = plans.slice(plans.findIndex(plan => plan.tier === current.tier) + 1);
  const getAllowance = reason && ALLOWANCE_GETTERS[reason];
  const suggestedPlan = higherPlans.find(
    plan => !getAllowance || getAllowance(plan.limits) > getAllowance(current.limits),
  );
  return (suggestedPlan ?? current).tier;
}
