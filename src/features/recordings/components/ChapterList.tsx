import { View } from 'react-native';

import type { Chapter } from '../../../api/generated';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatDuration } from '../../../utils/format';
import { findActiveIndex } from '../lib/timeline';
import type { Playback } from '../usePlayback';

export function ChapterList({ chapters, playback }: { chapters: Chapter[]; playback: Playback }) {
  const styles = useStyles();
  const activeIndex = findActiveIndex(chapters, playback.positionSec);

  return (
    <ListCard>
      {chapters.map(({ title, startSec }, index) => (
        <ListRow
          key={index}
          title={title}
          aria-selected={index === activeIndex}
          accessibilityHint="Plays this chapter"
          leading={
            <View style={[styles.number, index === activeIndex && styles.activeNumber]}>
              <Text
                variant="label"
                color={index === activeIndex ? 'onPrimary' : 'primary'}
                maxFontSizeMultiplier={1.3}
              >
                {index + 1}
              </Text>
            </View>
          }
          trailing={
            <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
              {formatDuration(startSec)}
            </Text>
          }
          onPress={() => playback.playFrom(startSec)}
        />
      ))}
    </ListCard>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  activeNumber: { backgroundColor: colors.primary },
}));
