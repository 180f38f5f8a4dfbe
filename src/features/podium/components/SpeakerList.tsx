import MicOff from 'lucide-react-native/icons/mic-off';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import type { CallParticipant, Role } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectParticipants } from '../../call/callSelectors';
import { Speaker } from './Speaker';

const ROLE_ORDER: Role[] = ['host', 'cohost', 'presenter', 'guest'];

interface Props {
  /** A `grid` wraps and scrolls down. The others scroll sideways, and a `strip` is one line high. */
  layout: 'grid' | 'row' | 'strip';
  avatarSize: number;
  /** Centres a `strip`, which otherwise starts at the left edge. */
  isCentered?: boolean;
  onSelect: (speaker: CallParticipant) => void;
}

function EmptySpeakerList({ layout, avatarSize }: Pick<Props, 'layout' | 'avatarSize'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLoaded = useAppSelector(state => state.podium.isHostAbsent);

  return (
    <View
      role="status"
      style={[styles.placeholder, layout === 'strip' && styles.inlinePlaceholder]}
    >
      {isLoaded ? (
        <IconTile icon={MicOff} tone="neutral" shape="circle" size={avatarSize} />
      ) : (
        <View style={[styles.spinner, { width: avatarSize, height: avatarSize }]}>
          <ActivityIndicator color={colors.onSurface} />
        </View>
      )}
      <Text
        variant={layout === 'strip' ? 'caption' : 'body'}
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {isLoaded ? 'Nobody is on stage right now.' : 'Joining the broadcast…'}
      </Text>
    </View>
  );
}

/** The people on stage, hosts first. */
export function SpeakerList({ layout, avatarSize, isCentered, onSelect }: Props) {
  const styles = useStyles();
  const { membership } = useRoom();
  const speakers = [...useAppSelector(selectParticipants)].sort(
    (first, second) => ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role),
  );

  return (
    <ScrollView
      horizontal={layout !== 'grid'}
      alwaysBounceHorizontal={false}
      alwaysBounceVertical={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.content, styles[layout], isCentered && styles.centered]}
    >
      {speakers.length === 0 && <EmptySpeakerList layout={layout} avatarSize={avatarSize} />}
      {speakers.map(speaker => (
        <Speaker
          key={speaker.id}
          speaker={speaker}
          avatarSize={avatarSize}
          isInline={layout === 'strip'}
          onPress={speaker.id !== membership.userId ? () => onSelect(speaker) : undefined}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  content: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.md },
  grid: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-evenly',
    rowGap: spacing.lg,
    paddingTop: spacing.lg,
  },
  row: { alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.sm },
  strip: { alignItems: 'center', gap: spacing.lg },
  centered: { justifyContent: 'space-evenly' },
  spinner: {
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  placeholder: { flexShrink: 1, alignItems: 'center', gap: spacing.md },
  inlinePlaceholder: { flexDirection: 'row' },
}));
