import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch } from '../../app/redux';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { trackClosed } from '../../features/chat/playback/attachmentPlaybackSlice';
import { PlaybackOutlet } from '../../features/chat/playback/PlaybackOutlet';
import { MediaList } from '../../features/chat/roomMedia/MediaList';
import { type MediaCategory, roomMediaClosed } from '../../features/chat/roomMedia/roomMediaSlice';
import { spacing } from '../../theme/layout';

const CATEGORIES = [
  { value: 'photos', label: 'Photos' },
  { value: 'files', label: 'Files' },
  { value: 'links', label: 'Links' },
] as const;

export function RoomMediaScreen() {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const [category, setCategory] = useState<MediaCategory>('photos');

  useEffect(() => () => void dispatch(roomMediaClosed()), [dispatch, room.id]);

  function selectCategory(nextCategory: MediaCategory) {
    dispatch(trackClosed());
    setCategory(nextCategory);
  }

  return (
    <Screen>
      <Header title="Room media" subtitle={room.name} />
      <SegmentedControl
        label="Kind of media"
        optionRole="tab"
        options={CATEGORIES}
        value={category}
        onChange={selectCategory}
        style={styles.categories}
      />
      <MediaList key={category} category={category} />
      <PlaybackOutlet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
