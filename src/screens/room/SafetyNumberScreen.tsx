import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SafetyNumberView } from '../../features/base/encryption/components/SafetyNumberView';
import type { MainScreenProps } from '../../navigation/types';

export function SafetyNumberScreen({ route }: MainScreenProps<'SafetyNumber'>) {
  return (
    <Screen>
      <Header title="Safety number" />
      <SafetyNumberView user={route.params.user} />
    </Screen>
  );
}
