import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/MenuSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RoomIcon } from '../../../features/base/rooms/RoomIcon';
import { describeAttendance, describeRoomType } from '../../../features/base/rooms/roomLabels';
import { selectIsRoomPinned } from '../../../features/base/rooms/roomsSlice';
import { useCurrentUser } from '../../../features/base/session/useCurrentUser';
import { selectLatestEntry } from '../../../features/chat/chatSelectors';
import { RoomActivity } from '../../../features/chat/components/RoomActivity';
import { describeEntry } from '../../../features/chat/lib/chatLabels';
import { EncryptedMark } from '../../../features/rooms/components/EncryptedMark';
import { usePinMenuItem } from '../../../features/rooms/usePinMenuItem';
import type { CurrentSpeaker } from '../../../features/walkie/useCurrentSpeaker';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { RoomRowNotice } from './RoomRowNotice';

/** `speaker` replaces the second line. */
export function RoomRow({ room, speaker }: { room: Room; speaker?: CurrentSpeaker }) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const isPinned = useAppSelector(state => selectIsRoomPinned(state, room.id));
  const pinMenuItem = usePinMenuItem(room.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isWaiting = room.membership.status === 'waiting';
  const isLive = !isWaiting && room.state === 'live';
  const userId = useCurrentUser().id;
  const previewEntry = useAppSelector(state =>
    isLive ? undefined : selectLatestEntry(state, room.id),
  );
  const summary = previewEntry ? describeEntry(previewEntry, userId) : describeAttendance(room);

  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('Room', { roomId: room.id })}
        onLongPress={() => setIsMenuOpen(true)}
        style={styles.row}
      >
        <RoomIcon room={room} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.7}
              style={styles.name}
            >
              {room.name}
            </Text>
            {room.encrypted && <EncryptedMark />}
            {isPinned && (
              <View accessible role="img" aria-label="Pinned">
                <Icon icon={Pin} size={14} color="onSurfaceVariant" />
              </View>
            )}
          </View>
          <Text
            variant={speaker ? 'label' : 'caption'}
            color={speaker?.tone ?? 'onSurfaceVariant'}
            numberOfLines={1}
          >
            {speaker?.title ?? `${describeRoomType(room)} · ${summary}`}
          </Text>
          <RoomRowNotice roomId={room.id} />
        </View>
        <View style={styles.status}>
          {isWaiting && <Badge label="Waiting" tone="warning" />}
          {isLive && <Badge label="Live" tone="receive" hasDot />}
          <RoomActivity roomId={room.id} timestamp={previewEntry?.createdAt} />
        </View>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          isOpen
          onClose={() => setIsMenuOpen(false)}
          title={room.name}
          items={[pinMenuItem]}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  status: { alignItems: 'flex-end', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
