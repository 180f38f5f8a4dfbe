import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { EchoTest } from '../../features/radioCheck/components/EchoTest';
import { FindingList } from '../../features/radioCheck/components/FindingList';

export function RadioCheckScreen() {
  return (
    <Screen>
      <Header title="Radio check" />
      <ScrollBody>
        <OfflineBanner />
        <EchoTest />
        <SectionHeader title="For talking with the screen off" />
        <FindingList />
      </ScrollBody>
    </Screen>
  );
}
