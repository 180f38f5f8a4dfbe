import { skipToken } from '@reduxjs/toolkit/query';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { api } from '../../api/generated';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { JoinForm } from '../../features/invites/components/JoinForm';
import { ReportRoomSheet } from '../../features/members/components/ReportRoomSheet';
import type { MainScreenProps } from '../../navigation/types';

export function RoomPreviewScreen({
  navigation,
  route: { params },
}: MainScreenProps<'RoomPreview'>) {
  const [isReporting, setIsReporting] = useState(false);
  const { currentData: invitedRoom } = api.endpoints.previewInvite.useQueryState(
    'code' in params ? params : skipToken,
  );
  const room = 'code' in params ? invitedRoom : { id: params.roomId, hidden: false };
  const isPublic = room?.hidden === false;

  function openRoom(roomId: string) {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Room', params: { roomId } }],
    });
  }

  return (
    <Screen>
      <Header title="Join a room">
        {isPublic && (
          <IconButton icon={Flag} label="Report room" onPress={() => setIsReporting(true)} />
        )}
      </Header>
      <JoinForm
        key={'code' in params ? params.code : params.roomId}
        target={params}
        onJoined={openRoom}
      />
      {isPublic && (
        <ReportRoomSheet
          key={`report:${room.id}`}
          roomId={room.id}
          isOpen={isReporting}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Screen>
  );
}
