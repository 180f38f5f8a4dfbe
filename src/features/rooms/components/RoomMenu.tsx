import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../RoomContext';

export function RoomMenu() {
  const { id: roomId, name, permissions } = useRoom();
  const navigation = useMainNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Ellipsis} label="Room menu" onPress={() => setIsOpen(true)} />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        items={[
          permissions.includes('editRoom') && {
            title: 'Edit room',
            icon: Pencil,
            onPress: () => navigation.navigate('EditRoom', { roomId }),
          },
        ]}
      />
    </>
  );
}
