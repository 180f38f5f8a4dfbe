import Mic from 'lucide-react-native/icons/mic';
import Pin from 'lucide-react-native/icons/pin';
import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/MenuSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { selectWalkieRoomIds } from '../../../features/base/mediaSession/mediaSessionSlice';
import { isAwaitingPeer } from '../../../features/base/rooms/isAwaitingPeer';
import { RoomIcon } from '../../../features/base/rooms/RoomIcon';
import { describeAttendance, describeRoomType } from '../../../features/base/rooms/roomLabels';
import { selectIsRoomPinned } from '../../../features/base/rooms/roomsSlice';
import { useCurrentUser } from '../../../features/base/session/useCurrentUser';
import { selectLatestEntry } from '../../../features/chat/chatSelectors';
import { RoomActivity } from '../../../features/chat/components/RoomActivity';
import { describeEntry } from '../../../features/chat/lib/chatLabels';
import { EncryptedMark } from '../../../features/rooms/components/EncryptedMark';
import { usePinMenuItem } from '../../../features/rooms/usePinMenuItem';
import { ListeningSwitch } from '../../../features/walkie/components/ListeningSwitch';
import { chooseTalkRoom } from '../../../features/walkie/listeningThunks';
import { selectTalkRoomId } from '../../../features/walkie/talkSelectors';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { RoomRowNotice } from './RoomRowNotice';
import { RoomRowStatus } from './RoomRowStatus';

/** At normal text size. In a narrower window, a row with a switch leaves the space to the name. */
const MIN_WIDTH_FOR_TIME = 360;

interface Props {
  room: Room;
  /** The audible room's card has the controls, so the row has no switch. */
  isInCard?: boolean;
}

export const RoomRow = memo(function RoomRow({ room, isInCard = false }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const isPinned = useAppSelector(state => selectIsRoomPinned(state, room.id));
  const pinMenuItem = usePinMenuItem(room.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isWaiting = room.membership.status === 'waiting';
  const isLive = !isWaiting && room.state === 'live';
  const canListen = room.mode === 'walkie' && !isWaiting && !isAwaitingPeer(room);
  const isOn = useAppSelector(state => selectWalkieRoomIds(state).includes(room.id));
  const hasSwitch = (canListen || isOn) && !isInCard;
  const { width, fontScale } = useWindowDimensions();
  const fitsTime = width / fontScale >= MIN_WIDTH_FOR_TIME || !hasSwitch;
  const hasLiveDot = isLive && (hasSwitch || isInCard);
  const isTalkRoom = useAppSelector(state => selectTalkRoomId(state) === room.id);
  const userId = useCurrentUser().id;
  const previewEntry = useAppSelector(state =>
    isLive ? undefined : selectLatestEntry(state, room.id),
  );
  const summary = previewEntry ? describeEntry(previewEntry, userId) : describeAttendance(room);

  return (
    <View style={styles.container}>
      <View style={styles.controls}>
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
            <RoomRowStatus
              room={room}
              summary={`${describeRoomType(room)} · ${summary}`}
              hasSwitch={hasSwitch}
              hasLiveDot={hasLiveDot}
              isRecorded={(isInCard || isOn) && Boolean(room.recordingStartedAt)}
            />
          </View>
          <View style={styles.status}>
            {isWaiting && <Badge label="Waiting" tone="warning" />}
            {isLive && !hasLiveDot && <Badge label="Live" tone="receive" hasDot />}
            <RoomActivity
              roomId={room.id}
              timestamp={fitsTime ? previewEntry?.createdAt : undefined}
            />
          </View>
        </Touchable>
        {hasSwitch && <ListeningSwitch room={room} />}
      </View>
      <RoomRowNotice roomId={room.id} />
      {isMenuOpen && (
        <MenuSheet
          isOpen
          onClose={() => setIsMenuOpen(false)}
          title={room.name}
          items={[
            canListen &&
              !isTalkRoom && {
                title: 'Make this my talk room',
                icon: Mic,
                onPress: () => dispatch(chooseTalkRoom(room.id)),
              },
            pinMenuItem,
          ]}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ spacing }) => ({
  // The height has space for a line of `RoomRowNotice`, so that the rows below stay in place.
  container: { minHeight: 70 },
  controls: { flexGrow: 1, flexDirection: 'row' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  status: { alignItems: 'flex-end', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
