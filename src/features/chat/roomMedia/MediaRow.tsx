import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LinkIcon from 'lucide-react-native/icons/link';
import { Linking, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/layout';
import { formatTimeOrDay } from '../../../utils/format';
import { useServerTime } from '../../base/connection/useServerTime';
import { useToast } from '../../base/toast/useToast';
import { AttachmentTile } from '../components/message/AttachmentTile';
import { describeAuthor } from '../lib/chatLabels';
import { summarizeContent } from '../lib/messageContent';
import type { MediaItem } from './mediaItems';

const TILE_GAP = 10;

function LinkTile({ url, summary }: { url: string; summary: string }) {
  const { showMessage } = useToast();
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(url).catch(() => showMessage('That link can’t be opened.'))}
      style={styles.link}
    >
      <IconTile icon={LinkIcon} size={MIN_TOUCH_SIZE} />
      <View style={styles.text}>
        <Text variant="label" color="primary" numberOfLines={2}>
          {url.replace(/^https:\/\//, '')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}

/** A file or a link, above who sent it and when. */
export function MediaRow({ item, onShowInChat }: { item: MediaItem; onShowInChat: () => void }) {
  const { message } = item;
  const nowMs = useServerTime(60_000);
  const origin = `${describeAuthor(message)} · ${formatTimeOrDay(message.createdAt, nowMs)}`;

  return (
    <View style={styles.row}>
      {'file' in item ? (
        <AttachmentTile file={item.file} isOwn={false} />
      ) : (
        <LinkTile url={item.linkUrl} summary={summarizeContent(message)} />
      )}
      <Touchable
        aria-label={`Show in chat, ${origin}`}
        hitSlop={{ bottom: spacing.md }}
        onPress={onShowInChat}
        style={styles.origin}
      >
        <Text variant="micro" color="onSurfaceVariant" numberOfLines={1} style={styles.text}>
          {origin}
        </Text>
        <Icon icon={ChevronRight} size={14} color="onSurfaceVariant" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: TILE_GAP, minHeight: MIN_TOUCH_SIZE },
  text: { flexShrink: 1 },
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 32,
    paddingVertical: spacing.xs,
    paddingLeft: MIN_TOUCH_SIZE + TILE_GAP,
  },
});
