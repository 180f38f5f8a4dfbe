import { StyleSheet, View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { selectWalkieRoomIds } from '../../../features/base/mediaSession/mediaSessionSlice';
import { selectMissedTurns } from '../../../features/walkie/receiptsSlice';
import { useCurrentSpeaker } from '../../../features/walkie/useCurrentSpeaker';

const MAX_FONT_SCALE = 1.5;

interface Props {
  room: Room;
  /** Shown while nobody talks. */
  summary: string;
  /** A switch leaves no space for badges, so this line counts the missed turns. */
  hasSwitch: boolean;
  hasLiveDot: boolean;
  /** Set only for a room whose audio the user is in. */
  isRecorded: boolean;
}

/** The second line of a room's row. Its height never changes. */
export function RoomRowStatus({ room, summary, hasSwitch, hasLiveDot, isRecorded }: Props) {
  const speaker = useCurrentSpeaker(room.id);
  const missedCount = useAppSelector(state =>
    hasSwitch && selectWalkieRoomIds(state).includes(room.id)
      ? selectMissedTurns(state, room.id).length
      : 0,
  );

  return (
    <View style={styles.line}>
      {hasLiveDot && <StatusDot color="receive" />}
      <Text
        variant={speaker ? 'label' : 'caption'}
        color={speaker?.tone ?? 'onSurfaceVariant'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {missedCount > 0 && (
          <>
            <Text variant="label" color="warning" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {missedCount} missed
            </Text>
            {' · '}
          </>
        )}
        {isRecorded && (
          <>
            <Text variant="label" color="error" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              Being recorded
            </Text>
            {' · '}
          </>
        )}
        {speaker?.title ?? summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
