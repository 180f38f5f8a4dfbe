import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Message } from '../../../../api/generated';
import { Banner } from '../../../../components/Banner';
import { FullScreenModal } from '../../../../components/FullScreenModal';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable, type TouchableProps } from '../../../../components/Touchable';
import { type SwipeDirection, ZoomableView } from '../../../../components/ZoomableView';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { formatDay, formatTime } from '../../../../utils/format';
import { useServerTime } from '../../../base/connection/useServerTime';
import { useAttachmentDownload } from '../../../base/files/useAttachmentDownload';
import { getAuthor, getContent } from '../../lib/messageContent';
import { PhotoThumbnail } from '../PhotoThumbnail';

const MAX_DECODED_PIXEL_COUNT = 16_000_000;

function ViewerButton({ icon, ...props }: TouchableProps & { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...props}>
      <Icon icon={icon} size={22} color="onMedia" />
    </Touchable>
  );
}

interface Props {
  message: Message;
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ message, initialIndex, onClose }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const nowMs = useServerTime(60_000);
  const [index, setIndex] = useState(initialIndex);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { progress, shareAttachment } = useAttachmentDownload(setErrorMessage);
  const content = getContent(message);
  const photos = content.photos.filter(attachment => 'url' in attachment);
  const photo = photos[index];
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };

  function showPhoto(nextIndex: number) {
    if (photos[nextIndex]) {
      setIndex(nextIndex);
      setErrorMessage(undefined);
    }
  }

  function handleSwipe(direction: SwipeDirection) {
    if (direction === 'vertical') {
      onClose();
    } else {
      showPhoto(direction === 'left' ? index + 1 : index - 1);
    }
  }

  if (!photo) {
    return null;
  }
  return (
    <FullScreenModal onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView style={styles.viewer}>
        <ZoomableView
          key={photo.url}
          aspectRatio={(photo.width ?? 1) / (photo.height ?? 1)}
          onSwipe={handleSwipe}
        >
          <PhotoThumbnail photo={photo} contentFit="contain" style={StyleSheet.absoluteFill} />
          <PhotoThumbnail
            photo={{ ...photo, thumbnailUrl: null }}
            accessibilityLabel={photo.name}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
            // Zooming needs the full resolution, but a very large photo would exhaust memory.
            allowDownscaling={(photo.width ?? 0) * (photo.height ?? 0) > MAX_DECODED_PIXEL_COUNT}
            onError={() => setErrorMessage('The full photo couldn’t be loaded.')}
          />
        </ZoomableView>
        <View style={[styles.panel, { top: 0, paddingTop: insets.top }]}>
          <View style={[styles.row, sideInsets]}>
            <ViewerButton icon={X} aria-label="Close photo" onPress={onClose} />
            <View style={styles.titles}>
              <Text variant="heading" color="onMedia" numberOfLines={1}>
                {getAuthor(message).displayName}
              </Text>
              <Text variant="caption" color="onMedia">
                {formatDay(message.createdAt, nowMs)}, {formatTime(message.createdAt)}
              </Text>
            </View>
            <ViewerButton
              icon={Share2}
              aria-label="Share photo"
              disabled={progress !== null}
              onPress={() => shareAttachment(photo)}
            />
          </View>
          {errorMessage && (
            <Banner
              icon={TriangleAlert}
              tone="warning"
              message={errorMessage}
              style={styles.error}
            />
          )}
        </View>
        <View style={[styles.panel, { bottom: 0, paddingBottom: insets.bottom }]}>
          {content.text !== '' && (
            <Text
              color="onMedia"
              numberOfLines={3}
              maxFontSizeMultiplier={1.4}
              style={[styles.caption, sideInsets]}
            >
              {content.text}
            </Text>
          )}
          {photos.length > 1 && (
            <View style={[styles.row, sideInsets]}>
              <ViewerButton
                icon={ChevronLeft}
                aria-label="Previous photo"
                disabled={index === 0}
                onPress={() => showPhoto(index - 1)}
              />
              <Text variant="label" color="onMedia" align="center" style={styles.titles}>
                {index + 1} of {photos.length}
              </Text>
              <ViewerButton
                icon={ChevronRight}
                aria-label="Next photo"
                disabled={index === photos.length - 1}
                onPress={() => showPhoto(index + 1)}
              />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  panel: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.mediaOverlay },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flex: 1 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  error: { margin: spacing.md, marginTop: 0 },
}));
