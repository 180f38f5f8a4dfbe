import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState } from 'react';

import { useListNotificationLevelsQuery } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { useMainNavigation } from '../../../navigation/types';
import { RoomIcon } from '../../base/rooms/RoomIcon';
import { LEVEL_LABELS } from '../lib/notificationLevels';
import { NotificationLevelSheet } from './NotificationLevelSheet';

export function RoomLevelList() {
  const navigation = useMainNavigation();
  const roomsById = useAppSelector(state => state.rooms.entities);
  const { data, error, refetch } = useListNotificationLevelsQuery();
  const [selectedRoomId, setSelectedRoomId] = useState<string>();

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }

  const entries = data.items.flatMap(({ roomId, level }) => {
    const room = roomsById[roomId];
    return room ? [{ room, level }] : [];
  });
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={RadioTower}
        title="No rooms yet"
        message="Once you’re in a room, choose here what it notifies you about."
      >
        <Button
          label="Create a room"
          variant="secondary"
          onPress={() => navigation.navigate('CreateRoom')}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <ListCard>
        {entries.map(({ room, level }) => (
          <ListRow
            key={room.id}
            leading={<RoomIcon room={room} size={36} />}
            title={room.name}
            value={LEVEL_LABELS[level].shortTitle}
            onPress={() => setSelectedRoomId(room.id)}
          />
        ))}
      </ListCard>
      <NotificationLevelSheet
        roomId={selectedRoomId}
        isOpen={selectedRoomId !== undefined}
        onClose={() => setSelectedRoomId(undefined)}
      />
    </>
  );
}
