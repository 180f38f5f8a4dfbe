import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { IconTile } from '../../../../components/IconTile';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { formatFileSize } from '../../../../utils/format';
import type { QueuedFile } from '../../../base/files/toStoredFile';
import { findPoster, isPhoto, isVideo, omitPosters } from '../../lib/attachments';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { VideoThumbnail } from '../VideoThumbnail';

const TILE_SIZE = 68;

interface Props {
  files: QueuedFile[];
  onRemove: (file: QueuedFile) => void;
}

export function DraftFiles({ files, onRemove }: Props) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {omitPosters(files).map(file => (
        <View key={file.key} style={styles.tile}>
          {isPhoto(file) && <PhotoThumbnail photo={file} style={StyleSheet.absoluteFill} />}
          {isVideo(file) && (
            <VideoThumbnail video={file} poster={findPoster(files, file)} isCompact />
          )}
          {!isPhoto(file) && !isVideo(file) && (
            <View style={styles.document}>
              <IconTile icon={FileText} />
              <View style={styles.texts}>
                <Text variant="label" numberOfLines={1}>
                  {file.name}
                </Text>
                <Text variant="caption" color="onSurfaceVariant">
                  {formatFileSize(file.sizeBytes)}
                </Text>
              </View>
            </View>
          )}
          <Touchable
            aria-label={`Remove ${file.name}`}
            onPress={() => onRemove(file)}
            style={styles.removeButton}
          >
            <View style={styles.removeIcon}>
              <Icon icon={X} size={14} color="onMedia" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  strip: { flexGrow: 0 },
  content: { gap: 6 },
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxl,
  },
  texts: { maxWidth: 140 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.mediaOverlay },
}));
