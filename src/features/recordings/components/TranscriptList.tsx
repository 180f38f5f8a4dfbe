import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Profile, Recording, TranscriptSegment } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';
import { formatDuration } from '../../../utils/format';
import { findActiveIndex } from '../lib/timeline';
import type { Playback } from '../usePlayback';

const ESTIMATED_ROW_HEIGHT = 84;
const DELETED_SPEAKER: Profile = { id: '', displayName: 'Deleted user', avatarUrl: null };

interface SegmentRowProps {
  segment: TranscriptSegment;
  speaker: Profile;
  isActive: boolean;
  onPress: () => void;
}

function SegmentRow({ segment, speaker, isActive, onPress }: SegmentRowProps) {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityHint="Plays from here"
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <Avatar profile={speaker} size={32} />
      <View style={styles.fill}>
        <View style={styles.byline}>
          <Text variant="label" style={styles.name}>
            {segment.speakerName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isTabular>
            {formatDuration(segment.startSec)}
          </Text>
        </View>
        <Text>{segment.text}</Text>
      </View>
    </Touchable>
  );
}

/** Keeps the segment that is playing in view, until the user scrolls. */
export function TranscriptList({
  recording: { transcript, speakers },
  playback,
}: {
  recording: Recording;
  playback: Playback;
}) {
  const styles = useStyles();
  const listRef = useRef<LegendListRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const activeIndex = findActiveIndex(transcript, playback.positionSec);
  const rowState = useMemo(() => [activeIndex, playback.status], [activeIndex, playback.status]);

  useEffect(() => {
    if (isLoaded && isFollowing) {
      void listRef.current?.scrollToIndex({ index: Math.max(0, activeIndex), viewPosition: 0.4 });
    }
  }, [activeIndex, isFollowing, isLoaded]);

  function renderSegment({ item, index }: { item: TranscriptSegment; index: number }) {
    const speaker = speakers.find(({ id }) => id === item.speakerId) ?? DELETED_SPEAKER;
    return (
      <SegmentRow
        segment={item}
        speaker={speaker}
        isActive={index === activeIndex}
        onPress={() => {
          playback.playFrom(item.startSec);
          setIsFollowing(true);
        }}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <LegendList
        ref={listRef}
        data={transcript}
        extraData={rowState}
        keyExtractor={(_segment, index) => String(index)}
        renderItem={renderSegment}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems={false}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
        style={styles.fill}
        contentContainerStyle={styles.content}
      />
      {!isFollowing && playback.isPlaying && (
        <Button
          label="Follow playback"
          icon={LocateFixed}
          size="compact"
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  fill: { flex: 1 },
  content: { paddingBottom: 64 },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  activeRow: { backgroundColor: colors.primaryContainer },
  byline: { flexDirection: 'row', gap: 6, marginBottom: 2 },
  name: { flexShrink: 1 },
  followButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
}));
