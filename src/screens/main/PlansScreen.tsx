import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { getUpgradePrompt } from '../../features/billing/lib/upgradeReasons';
import type { MainScreenProps } from '../../navigation/types';

export function PlansScreen({ route }: MainScreenProps<'Plans'>) {
  const prompt = getUpgradePrompt(route.params?.reason);

  return (
    <Screen>
      <Header title="Plans" />
      <ScrollBody>
        <Text role="heading" variant="display">
          {prompt.headline}
        </Text>
        <Text color="onSurfaceVariant">{prompt.explanation}</Text>
      </ScrollBody>
    </Screen>
  );
}
