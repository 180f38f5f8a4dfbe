import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../app/redux';
import { Button } from '../../components/Button';
import { HeaderAccessoryContext, LargeHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ReceivedInviteList } from '../../features/invites/components/ReceivedInviteList';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { selectAudibleWalkieRoomId } from '../../features/walkie/talkSelectors';
import { useMainNavigation } from '../../navigation/types';
import { RoomList } from './components/RoomList';

const MIN_WIDTH_FOR_ICONS = 360;

/** Keeps the buttons on the title's line. */
const MAX_BUTTON_FONT_SCALE = 1.3;

export function RoomsScreen() {
  const navigation = useMainNavigation();
  const cardRoomId = useAppSelector(selectAudibleWalkieRoomId);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  return (
    <Screen>
      <HeaderAccessoryContext value={null}>
        <LargeHeader title="Rooms">
          <Button
            label="Join"
            icon={hasIcons ? Link : undefined}
            variant="secondary"
            size="compact"
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            onPress={() => navigation.navigate('JoinRoom')}
          />
          <Button
            label="Create"
            icon={hasIcons ? Plus : undefined}
            size="compact"
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            onPress={() => navigation.navigate('CreateRoom')}
          />
        </LargeHeader>
      </HeaderAccessoryContext>
      <RoomList />
      <ReceivedInviteList />
      {/* Below the list, so that switching a second room on moves no row. */}
      <TalkBar excludedRoomId={cardRoomId} />
    </Screen>
  );
}
