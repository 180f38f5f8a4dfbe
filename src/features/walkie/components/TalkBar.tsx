import { useContext } from 'react';
import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Text } from '../../../components/Text';
import { TONES } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { LevelMeter } from '../../base/mediaSession/LevelMeter';
import { RoomContext } from '../../base/rooms/RoomContext';
import { RoomIcon } from '../../base/rooms/RoomIcon';
import { RoomTheme } from '../../base/rooms/RoomTheme';
import { selectChannelNotice } from '../lib/channelNotices';
import { selectAudibleWalkieRoom } from '../talkSelectors';
import { useCurrentSpeaker } from '../useCurrentSpeaker';
import { CompactTalkButton } from './CompactTalkButton';
import { MissedTurnsButton } from './MissedTurnsButton';
import { RemainingSeconds } from './RemainingSeconds';

function AudibleTalkBar({ room }: { room: Room }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOtherRoom = useContext(RoomContext)?.id !== room.id;
  const speaker = useCurrentSpeaker(room.id);
  const ownTurn = speaker?.direction === 'outgoing' ? speaker.openTurn : undefined;
  const notice = useAppSelector(state => selectChannelNotice(state, room.id));

  return (
    <View
      style={[styles.bar, speaker && { backgroundColor: colors[TONES[speaker.tone].background] }]}
    >
      <View style={styles.status}>
        <RoomIcon room={room} size={32} />
        <View style={styles.texts}>
          <Text
            variant="label"
            color={speaker?.tone ?? (notice.tone === 'warning' ? 'warning' : 'onSurfaceVariant')}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            isTabular
          >
            {speaker?.title ?? notice.title}
            {ownTurn && (
              <>
                {' · '}
                <RemainingSeconds endsAtMs={ownTurn.endsAtMs} /> s
              </>
            )}
          </Text>
          {isOtherRoom && (
            <Text variant="micro" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {room.name}
            </Text>
          )}
        </View>
        {speaker && <LevelMeter direction={speaker.direction} height={18} />}
      </View>
      <MissedTurnsButton room={room} />
      <CompactTalkButton roomId={room.id} />
    </View>
  );
}

/** The audible walkie room's speaker and talk button, for screens other than Talk. */
export function TalkBar() {
  const room = useAppSelector(selectAudibleWalkieRoom);
  return room ? (
    <RoomTheme color={room.color}>
      <AudibleTalkBar room={room} />
    </RoomTheme>
  ) : null;
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  texts: { flex: 1 },
}));
