import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import type { RoomPreview } from '../../api/generated';
import { LargeHeader } from '../../components/Header';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { ReportRoomSheet } from '../../features/members/components/ReportRoomSheet';
import { PublicRoomList } from '../../features/rooms/discover/components/PublicRoomList';

export function DiscoverScreen() {
  const [selectedRoom, setSelectedRoom] = useState<RoomPreview>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report'>();
  const closeSheet = () => setOpenSheet(undefined);

  function openMenu(room: RoomPreview) {
    setSelectedRoom(room);
    setOpenSheet('menu');
  }

  return (
    <Screen>
      <LargeHeader title="Discover" />
      <PublicRoomList onOpenMenu={openMenu} />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={selectedRoom?.name}
        items={[{ title: 'Report room', icon: Flag, onPress: () => setOpenSheet('report') }]}
      />
      {selectedRoom && (
        <ReportRoomSheet
          key={selectedRoom.id}
          roomId={selectedRoom.id}
          isOpen={openSheet === 'report'}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
