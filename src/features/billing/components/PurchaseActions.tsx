import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';

import type { Subscription, Tier } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { includesTier } from '../lib/planGrants';
import { STORE_NAMES, TIER_NAMES } from '../lib/planLabels';
import { usePurchase } from '../usePurchase';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

interface Props {
  selectedTier: Tier;
  price: string | undefined;
  subscription: Subscription | null;
  onActivated: (tier: Tier) => void;
}

export function PurchaseActions({ selectedTier, price, subscription, onActivated }: Props) {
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
        <>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            Renews monthly{price ? ` at ${price}` : ''}. Cancel in {STORE_NAMES[billing.store]}.
          </Text>
          <Button
            label={`Continue with ${TIER_NAMES[selectedTier]}`}
            disabled={isBlocked || !price}
            isLoading={pendingAction === 'purchase'}
            onPress={() => startPurchase(selectedTier)}
          />
        </>
      );
    }
    return subscription ? (
      <ManageSubscriptionButton />
    ) : (
      <Banner icon={Check} message={`You’re on ${TIER_NAMES[user.tier]}.`} />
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
