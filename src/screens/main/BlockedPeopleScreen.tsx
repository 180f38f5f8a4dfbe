import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { BlockedUserList } from '../../features/members/components/BlockedUserList';

export function BlockedPeopleScreen() {
  return (
    <Screen>
      <Header title="Blocked people" />
      <ScrollBody>
        <BlockedUserList />
      </ScrollBody>
    </Screen>
  );
}
