import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';

import { useAppSelector } from '../../app/redux';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { PublicPageRow } from '../../features/account/about/PublicPageRow';
import { AiConsentRow } from '../../features/assistant/AiConsentRow';
import { selectBlockedUsers } from '../../features/base/blocks/blocksSlice';
import { ViewingRoomList } from '../../features/map/components/ViewingRoomList';
import type { MainScreenProps } from '../../navigation/types';

export function PrivacyScreen({ navigation }: MainScreenProps<'Privacy'>) {
  const blockedCount = useAppSelector(selectBlockedUsers).length;

  return (
    <Screen>
      <Header title="Privacy" />
      <ScrollBody>
        <ListCard>
          <ListRow
            title="Blocked people"
            icon={Ban}
            value={blockedCount > 0 ? String(blockedCount) : 'None'}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <AiConsentRow />
          <PublicPageRow title="Privacy policy" icon={FileText} page="privacy" />
        </ListCard>
        <ViewingRoomList />
        <SectionHeader title="What others see" />
        <ListCard>
          <ListRow title="Name and photo" subtitle="Shown to people in your rooms." icon={User} />
          <ListRow title="Email" subtitle="Never shown to other people." icon={Mail} />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
