import type { StoreName, Subscription, Tier, TierLimits } from '../../../api/generated';
import { formatCount, formatFileSize } from '../../../utils/format';

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', pro: 'Pro', premium: 'Premium' };

export const STORE_NAMES: Record<StoreName, string> = {
  app_store: 'the App Store',
  play_store: 'Google Play',
};

function listFeatures(limits: TierLimits): string[] {
  const { dailyAirtimeSec, maxMembers, maxListeners, maxConferenceParticipants } = limits;
  return [
    `Walkie rooms for ${maxMembers} people`,
    dailyAirtimeSec === null
      ? 'Unlimited airtime for you alone'
      : `${formatCount(dailyAirtimeSec / 60, 'minute')} of airtime a day`,
    `${formatFileSize(limits.maxStorageBytes)} for photos and files`,
    limits.maxReplayMinutes >= 60 &&
      `${formatCount(limits.maxReplayMinutes / 60, 'hour')} of Replay`,
    maxListeners > 0 && `Broadcasts to ${formatCount(maxListeners, 'listener')}`,
    maxConferenceParticipants > 0 && `Video conferences for ${maxConferenceParticipants}`,
    limits.recordings && 'Recordings you can share and export',
    limits.ai && 'Transcripts, summaries and the assistant',
  ].filter(feature => feature !== false);
}

/** Describes what `limits` adds to the tier below it. */
export function listAddedFeatures(limits: TierLimits, lowerLimits?: TierLimits): string[] {
  const inheritedFeatures = lowerLimits ? listFeatures(lowerLimits) : [];
  return listFeatures(limits).filter(feature => !inheritedFeatures.includes(feature));
}

export function describeRenewal({ willRenew, expiresAt }: Subscription): string {
  const date = new Date(expiresAt).toLocaleDateString(undefined, { day: 'numeric', month: 'long' });
  return `${willRenew ? 'Renews' : 'Ends'} on ${date}`;
}
