import { useIsFocused } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import { useContext } from 'react';
import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { LevelMeter } from '../../base/mediaSession/LevelMeter';
import { addRecordingPrefix } from '../../base/rooms/addRecordingPrefix';
import { RoomContext } from '../../base/rooms/RoomContext';
import { RoomIcon } from '../../base/rooms/RoomIcon';
import { FREE_CHANNEL, selectChannelNotice } from '../lib/channelNotices';
import { selectListenedRooms, selectTalkRoomId } from '../talkSelectors';
import { useCurrentSpeaker } from '../useCurrentSpeaker';
import { RemainingSeconds } from './RemainingSeconds';

const ICON_SIZE = 32;
/** Both lines fit the bar's fixed height. */
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.25 };

/** The speaker and the room have a line each, so that neither name displaces the other. */
export function RoomStatus({ room, isNarrow }: { room: Room; isNarrow: boolean }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isOtherRoom = useContext(RoomContext)?.id !== room.id;
  const hasSeveralRooms = useAppSelector(state => selectListenedRooms(state).length > 1);
  const speaker = useCurrentSpeaker(room.id);
  const ownTurn = speaker?.direction === 'outgoing' ? speaker.openTurn : undefined;
  const notice = useAppSelector(state => selectChannelNotice(state, room.id));
  // On another room's Talk tab, "Channel is free" would be read as the state of that room.
  const noticeTitle = hasSeveralRooms && notice === FREE_CHANNEL ? 'Talk room' : notice.title;

  return (
    <View style={[styles.status, isNarrow && styles.narrowStatus]}>
      {!isNarrow && <RoomIcon room={room} size={ICON_SIZE} />}
      <View style={styles.texts}>
        <Text
          variant="label"
          color={speaker?.tone ?? (notice.tone === 'warning' ? 'warning' : 'onSurfaceVariant')}
          isTabular
          {...LINE_PROPS}
        >
          {speaker?.title ?? noticeTitle}
          {ownTurn && !isNarrow && (
            <>
              {' · '}
              <RemainingSeconds endsAtMs={ownTurn.endsAtMs} /> s
            </>
          )}
        </Text>
        {(isOtherRoom || hasSeveralRooms) && (
          <Text variant="micro" {...LINE_PROPS}>
            {addRecordingPrefix(room, room.name)}
          </Text>
        )}
      </View>
      {speaker && isFocused && !isNarrow && (
        <LevelMeter direction={speaker.direction} roomId={room.id} height={18} />
      )}
    </View>
  );
}

export function QuietRoomsStatus({ rooms, isNarrow }: { rooms: Room[]; isNarrow: boolean }) {
  const styles = useStyles();
  const hasTalkRoom = useAppSelector(selectTalkRoomId) !== undefined;

  return (
    <View style={[styles.status, isNarrow && styles.narrowStatus]}>
      {!isNarrow && <IconTile icon={Headphones} tone="neutral" shape="circle" size={ICON_SIZE} />}
      <View style={styles.texts}>
        <Text variant="label" color={hasTalkRoom ? 'onSurfaceVariant' : 'warning'} {...LINE_PROPS}>
          {hasTalkRoom ? 'Also listening' : 'Choose a talk room'}
        </Text>
        <Text variant="micro" {...LINE_PROPS}>
          {rooms.map(room => room.name).join(', ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  narrowStatus: { paddingLeft: spacing.md, paddingRight: 0 },
  texts: { flex: 1 },
}));
