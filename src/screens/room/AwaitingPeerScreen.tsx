import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { AwaitingPeerNotice } from '../../features/direct/components/AwaitingPeerNotice';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { RoomHeader } from './components/RoomHeader';

/** The Talk tab of a direct room that the other person has not accepted. */
export function AwaitingPeerScreen() {
  const { peer } = useRoom();
  return (
    <Screen>
      <RoomHeader />
      <TalkBar />
      <ScrollBody>{peer && <AwaitingPeerNotice peer={peer} />}</ScrollBody>
    </Screen>
  );
}
