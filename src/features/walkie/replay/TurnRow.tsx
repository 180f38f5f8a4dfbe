import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';

import type { ReplayTurn } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';
import { formatTime } from '../../../utils/format';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import type { TimelineItem } from './listTimelineItems';
import { TurnProgress } from './TurnProgress';

const AVATAR_SIZE = 36;

const TRANSCRIPT_PLACEHOLDERS = {
  pending: 'Transcribing…',
  delayed: 'The AI service is busy. The text will follow.',
  consent_required: 'No text: the speaker hadn’t allowed AI features',
  failed: 'Couldn’t transcribe this turn',
  ready: 'No speech detected',
};

function Transcript({ turn: { transcript, transcriptState } }: { turn: ReplayTurn }) {
  if (transcript) {
    return <Text>{transcript}</Text>;
  }
  return (
    transcriptState && (
      <Text variant="caption" color="onSurfaceVariant">
        {TRANSCRIPT_PLACEHOLDERS[transcriptState]}
      </Text>
    )
  );
}

function describeTiming({ isMissed, startedAt, turn }: TimelineItem): string {
  const length = turn ? `${Math.max(1, Math.round(turn.durationMs / 1000))} s` : 'No replay';
  return `${isMissed ? 'Missed at ' : ''}${formatTime(startedAt)} · ${length}`;
}

interface Props {
  item: TimelineItem;
  isPlaying: boolean;
  isOldest: boolean;
  /** Absent while the turn cannot be played. */
  onPress?: () => void;
}

export function TurnRow({ item, isPlaying, isOldest, onPress }: Props) {
  const styles = useStyles();
  const user = useCurrentUser();
  const { speaker, isMissed, turn } = item;

  return (
    <View style={styles.row}>
      <View style={styles.gutter}>
        {!isOldest && <View style={styles.connector} />}
        <Avatar profile={speaker} size={AVATAR_SIZE} />
      </View>
      <Touchable
        accessibilityHint={onPress && (isPlaying ? 'Stops the replay' : 'Plays from this turn on')}
        isReadOnly={!onPress}
        onPress={onPress}
        style={[styles.card, isPlaying && styles.playingCard]}
      >
        <View style={styles.heading}>
          <View style={styles.texts}>
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.7}>
              {speaker.id === user.id ? 'You' : speaker.displayName}
            </Text>
            <Text variant="caption" color={isMissed ? 'warning' : 'onSurfaceVariant'} isTabular>
              {describeTiming(item)}
            </Text>
          </View>
          {onPress && (
            <IconTile
              icon={isPlaying ? Square : Play}
              tone={isMissed ? 'warning' : 'primary'}
              isFilled={isPlaying}
              shape="circle"
            />
          )}
          {!turn && <Icon icon={VolumeX} color="onSurfaceVariant" />}
        </View>
        {turn && <Transcript turn={turn} />}
        {turn && isPlaying && <TurnProgress durationMs={turn.durationMs} />}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  gutter: { paddingTop: spacing.md },
  // Reaches across the list's gap and the next row's padding, to its avatar.
  connector: {
    position: 'absolute',
    top: AVATAR_SIZE,
    bottom: -2 * spacing.md,
    left: AVATAR_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.outline,
  },
  card: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  playingCard: { borderColor: colors.primary },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
