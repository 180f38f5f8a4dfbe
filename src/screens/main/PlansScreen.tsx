import { View } from 'react-native';

import { type Tier, useGetBillingOverviewQuery } from '../../api/generated';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useToast } from '../../features/base/toast/useToast';
import { PlanComparison } from '../../features/billing/components/PlanComparison';
import { TIER_NAMES } from '../../features/billing/lib/planLabels';
import { getUpgradePrompt } from '../../features/billing/lib/upgradeReasons';
import type { MainScreenProps } from '../../navigation/types';
import { radius } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';

const SKELETON_CARD_HEIGHTS = [108, 156, 156];

export function PlansScreen({ navigation, route }: MainScreenProps<'Plans'>) {
  const styles = useStyles();
  const toast = useToast();
  const {
    data: overview,
    error,
    refetch,
  } = useGetBillingOverviewQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const reason = route.params?.reason;
  const prompt = getUpgradePrompt(reason);

  function handleActivation(tier: Tier) {
    toast.showMessage(`You’re on ${TIER_NAMES[tier]} now.`);
    // Returns to the task that the limit interrupted, unless the user has already left.
    if (reason && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const introduction = (
    <View style={styles.introduction}>
      <Text role="heading" variant="display">
        {prompt.headline}
      </Text>
      <Text color="onSurfaceVariant">{prompt.explanation}</Text>
    </View>
  );

  return (
    <Screen>
      <Header title="Plans" />
      {overview ? (
        <PlanComparison overview={overview} reason={reason} onActivated={handleActivation}>
          {introduction}
        </PlanComparison>
      ) : (
        <ScrollBody>
          {introduction}
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
              {SKELETON_CARD_HEIGHTS.map((height, index) => (
                <Skeleton key={index} height={height} borderRadius={radius.card} />
              ))}
            </View>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  introduction: { gap: spacing.xs },
  skeleton: { gap: spacing.md },
}));
