import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { LargeHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ReceivedInviteList } from '../../features/invites/components/ReceivedInviteList';
import { useMainNavigation } from '../../navigation/types';
import { RoomList } from './components/RoomList';

const MIN_WIDTH_FOR_ICONS = 360;

export function RoomsScreen() {
  const navigation = useMainNavigation();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  return (
    <Screen>
      <LargeHeader title="Rooms">
        <Button
          label="Join"
          icon={hasIcons ? Link : undefined}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('JoinRoom')}
        />
        <Button
          label="Create"
          icon={hasIcons ? Plus : undefined}
          size="compact"
          onPress={() => navigation.navigate('CreateRoom')}
        />
      </LargeHeader>
      <RoomList />
      <ReceivedInviteList />
    </Screen>
  );
}
