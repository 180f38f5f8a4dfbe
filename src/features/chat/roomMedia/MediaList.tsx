import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import LinkIcon from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListCardItem } from '../../../components/ListCard';
import { ListSkeleton } from '../../../components/Skeleton';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles, useTheme } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { PhotoViewer } from '../components/viewer/PhotoViewer';
import { getContent } from '../lib/messageContent';
import { COLUMN_COUNT, MediaCell, MediaGridSkeleton } from './MediaCell';
import type { MediaItem } from './mediaItems';
import { MediaRow } from './MediaRow';
import type { MediaCategory } from './roomMediaSlice';
import { useRoomMedia } from './useRoomMedia';

const EMPTY_STATES = {
  photos: {
    icon: Images,
    title: 'No photos yet',
    message: 'Photos and videos from the chat appear here.',
  },
  files: {
    icon: FileText,
    title: 'No files yet',
    message: 'Documents and audio files from the chat appear here.',
  },
  links: { icon: LinkIcon, title: 'No links yet', message: 'Links from the chat appear here.' },
};

export function MediaList({ category }: { category: MediaCategory }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useMainNavigation();
  const room = useRoom();
  const { items, isLoading, errorCode, loadMore, retryLoading } = useRoomMedia(room, category);
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const openPhoto = items.find(({ id }) => id === openPhotoId);

  function renderItem({ item, index }: { item: MediaItem; index: number }) {
    const params = { messageId: item.message.id };
    const showInChat = () => navigation.popTo('Room', { roomId: room.id, screen: 'Chat', params });
    return category === 'photos' && 'file' in item ? (
      <MediaCell
        file={item.file}
        message={item.message}
        onOpenPhoto={() => setOpenPhotoId(item.id)}
        onShowInChat={showInChat}
      />
    ) : (
      <ListCardItem index={index} count={items.length}>
        <MediaRow item={item} onShowInChat={showInChat} />
      </ListCardItem>
    );
  }

  function renderPlaceholder() {
    if (errorCode) {
      return <ErrorState error={{ code: errorCode }} onRetry={retryLoading} />;
    }
    if (isLoading) {
      return category === 'photos' ? <MediaGridSkeleton /> : <ListSkeleton />;
    }
    return <EmptyState {...EMPTY_STATES[category]} />;
  }

  function renderFooter() {
    if (errorCode) {
      return (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message="Older ones couldn’t be loaded."
          action={{ label: 'Try again', onPress: () => void retryLoading() }}
        />
      );
    }
    return isLoading ? (
      <ActivityIndicator aria-label="Loading more" color={colors.primary} />
    ) : null;
  }

  return (
    <>
      <FlatList
        data={items}
        renderItem={renderItem}
        numColumns={category === 'photos' ? COLUMN_COUNT : 1}
        // Each mounted photo of an encrypted room is downloaded in full.
        windowSize={3}
        onEndReached={loadMore}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={items.length > 0 ? renderFooter() : null}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
      />
      {openPhoto && 'file' in openPhoto && (
        <PhotoViewer
          message={openPhoto.message}
          initialIndex={getContent(openPhoto.message).photos.indexOf(openPhoto.file)}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingTop: spacing.md },
}));
