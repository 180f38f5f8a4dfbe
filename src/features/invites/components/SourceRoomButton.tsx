import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { MenuSheet } from '../../../components/MenuSheet';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectRooms } from '../../base/rooms/roomsSlice';

const ALL_ROOMS_LABEL = 'All my rooms';

interface Props {
  value: Room | undefined;
  onChange: (room: Room | undefined) => void;
}

/** Restricts the contacts to those of one room. */
export function SourceRoomButton({ value, onChange }: Props) {
  const targetRoomId = useRoom().id;
  const [isOpen, setIsOpen] = useState(false);
  const rooms = useAppSelector(selectRooms)
    .filter(room => room.id !== targetRoomId && !room.peer && room.membership.status === 'active')
    .sort((first, second) => first.name.localeCompare(second.name));

  return (
    <>
      <Button
        label={value?.name ?? ALL_ROOMS_LABEL}
        icon={ListFilter}
        variant="secondary"
        size="compact"
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Show people from"
        items={[undefined, ...rooms].map(room => ({
          title: room?.name ?? ALL_ROOMS_LABEL,
          isSelected: room?.id === value?.id,
          onPress: () => onChange(room),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
