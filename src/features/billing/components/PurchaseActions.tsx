import Info from 'lucide-react-native/icons/info';

import type { Subscription, Tier } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { includesTier } from '../lib/planGrants';
import { STORE_NAMES, TIER_NAMES } from '../lib/planLabels';
import { usePurchase } from '../usePurchase';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

interface Props {
  selectedTier: Tier;
  hasPrice: boolean;
  subscription: Subscription | null;
  onActivated: (tier: Tier) => void;
}

export function PurchaseActions({ selectedTier, hasPrice, subscription, onActivated }: Props) {
  const { billing } = useDependencies().services;
  const user = useCurrentUser();
  const isOffline = useAppSelector(selectIsOffline);
  const { pendingAction, notice, startPurchase, startRestore } = usePurchase(onActivated);
  const isBlocked = isOffline || pendingAction !== undefined;

  // A purchase here would not replace that subscription, so the user would pay twice.
  if (subscription && subscription.store !== billing.store) {
    const message = `Your plan is billed by ${STORE_NAMES[subscription.store]}. Change or cancel it there.`;
    return <Banner icon={Info} message={message} />;
  }

  function renderMainButton() {
    const isGranted = includesTier(user.planGrant?.tier, selectedTier);
    if (selectedTier !== 'free' && selectedTier !== user.tier && !isGranted) {
      return (
        <Button
          label={`Continue with ${TIER_NAMES[selectedTier]}`}
          disabled={isBlocked || !hasPrice}
          isLoading={pendingAction === 'purchase'}
          onPress={() => startPurchase(selectedTier)}
        />
      );
    }
    return subscription ? (
      <ManageSubscriptionButton />
    ) : (
      <Button label={`You’re on ${TIER_NAMES[user.tier]}`} variant="secondary" disabled />
    );
  }

  return (
    <>
      <OfflineBanner message="You’re offline. Reconnect to change your plan." />
      {notice && <Banner icon={Info} {...notice} />}
      {renderMainButton()}
      <Button
        label="Restore purchases"
        variant="text"
        size="compact"
        disabled={isBlocked}
        isLoading={pendingAction === 'restore'}
        onPress={startRestore}
      />
    </>
  );
}
