import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SavedAreaList } from '../../features/map/streets/SavedAreaList';

export function SavedAreasScreen() {
  return (
    <Screen>
      <Header title="Saved areas" />
      <ScrollBody>
        <SavedAreaList />
      </ScrollBody>
    </Screen>
  );
}
