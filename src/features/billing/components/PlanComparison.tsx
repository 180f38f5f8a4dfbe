import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import type { BillingOverview, Tier } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { LegalLinks } from '../../account/about/LegalLinks';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { useGetStorePlansQuery } from '../billingApi';
import { describeGrant } from '../lib/planGrants';
import { describeRenewal, listAddedFeatures, TIER_NAMES } from '../lib/planLabels';
import { getSuggestedTier, type UpgradeReason } from '../lib/upgradeReasons';
import { PlanCard } from './PlanCard';
import { PurchaseActions } from './PurchaseActions';

interface Props {
  overview: BillingOverview;
  reason?: UpgradeReason;
  onActivated: (tier: Tier) => void;
}

/** `children` are shown above the plans. */
export function PlanComparison({
  overview: { plans, subscription },
  reason,
  onActivated,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const user = useCurrentUser();
  const storePlans = useGetStorePlansQuery();
  const suggestedTier = getSuggestedTier(plans, user, reason);
  const [selectedTier, setSelectedTier] = useState(suggestedTier);
  // Kept from the first render, so that a purchase does not make the banner appear.
  const [hasHighestLimit] = useState(reason !== undefined && suggestedTier === user.tier);
  const getPrice = (tier: Tier) => storePlans.data?.find(plan => plan.id === tier)?.displayPrice;

  function getFootnote(tier: Tier): string | undefined {
    const lines = [
      user.planGrant?.tier === tier && describeGrant(user.planGrant),
      subscription?.tier === tier && describeRenewal(subscription),
    ];
    return lines.filter(Boolean).join('\n') || undefined;
  }

  return (
    <ScrollBody
      hasFooterDivider
      footer={
        <PurchaseActions
          selectedTier={selectedTier}
          price={getPrice(selectedTier)}
          subscription={subscription}
          onActivated={onActivated}
        />
      }
    >
      {children}
      {hasHighestLimit && (
        <Banner
          icon={Info}
          message="No plan offers more of this than yours. A room follows its host’s plan."
        />
      )}
      {!storePlans.data && !storePlans.isFetching && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="We couldn’t get prices from the store."
          action={{ label: 'Try again', onPress: () => void storePlans.refetch() }}
        />
      )}
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map(({ tier, limits }, index) => (
          <PlanCard
            key={tier}
            name={TIER_NAMES[tier]}
            features={listAddedFeatures(limits, plans[index - 1]?.limits)}
            price={getPrice(tier)}
            isPriceLoading={tier !== 'free' && !storePlans.data && storePlans.isFetching}
            footnote={getFootnote(tier)}
            isCurrent={tier === user.tier}
            isSelected={tier === selectedTier}
            onPress={() => setSelectedTier(tier)}
          />
        ))}
      </View>
      <View>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          Each plan includes the one before it.
        </Text>
        <LegalLinks />
      </View>
    </ScrollBody>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  plans: { gap: spacing.md },
}));
