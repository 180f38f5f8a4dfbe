import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { IconTile } from '../../../../components/IconTile';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { formatFileSize, formatPercent } from '../../../../utils/format';
import type { Attachment } from '../../../base/files/toStoredFile';
import { useAttachmentDownload } from '../../../base/files/useAttachmentDownload';
import { useToast } from '../../../base/toast/useToast';
import { getBubbleColors } from './bubbleTheme';

interface Props {
  file: Attachment;
  isOwn: boolean;
  onLongPress?: () => void;
}

export function FileTile({ file, isOwn, onLongPress }: Props) {
  const styles = useStyles();
  const { showMessage } = useToast();
  const { progress, cancelDownload, openAttachment, shareAttachment } =
    useAttachmentDownload(showMessage);
  const colors = getBubbleColors(isOwn);
  const isDownloading = progress !== null;
  const uploadedFile = 'url' in file ? file : undefined;
  const size = formatFileSize(file.sizeBytes);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={isDownloading ? `Cancel downloading ${file.name}` : `${file.name}, ${size}`}
        onPress={
          isDownloading ? cancelDownload : uploadedFile && (() => openAttachment(uploadedFile))
        }
        onLongPress={onLongPress}
        style={styles.file}
      >
        <IconTile icon={isDownloading ? X : FileText} size={MIN_TOUCH_SIZE} />
        <View style={styles.texts}>
          <Text variant="label" color={colors.text} numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" color={colors.secondary} isTabular>
            {isDownloading ? `${formatPercent(progress)} of ${size}` : size}
          </Text>
        </View>
      </Touchable>
      {uploadedFile && (
        <Touchable
          aria-label={`Share ${file.name}`}
          disabled={isDownloading}
          onPress={() => shareAttachment(uploadedFile)}
          style={styles.share}
        >
          <Icon icon={Share2} size={18} color={colors.secondary} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row' },
  file: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flexShrink: 1 },
  share: {
    width: MIN_TOUCH_SIZE,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
