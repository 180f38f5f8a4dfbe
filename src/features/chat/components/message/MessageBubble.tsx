import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { getAccentTextColor } from '../../../../theme/colors';
import { makeStyles, useTheme } from '../../../../theme/theme';
import { FormerKeyLabel } from '../../../base/encryption/components/FormerKeyLabel';
import { toStoredFile } from '../../../base/files/toStoredFile';
import { findPoster, getAttachmentKind, isVideo } from '../../lib/attachments';
import type { ChatRow } from '../../lib/chatRows';
import { getAttachments, getAuthor, getContent, isSent } from '../../lib/messageContent';
import { useMessageCommands } from '../../MessageCommandsContext';
import { AttachmentTile } from './AttachmentTile';
import { BUBBLE_PADDING, BUBBLE_RADIUS, getBubbleColors } from './bubbleTheme';
import { UnreadableText } from './MessageNotices';
import { MessageQuote } from './MessageQuote';
import { MessageStatus } from './MessageStatus';
import { MessageText } from './MessageText';
import { PhotoGrid } from './PhotoGrid';
import { ReactionPills } from './ReactionPills';

const TAIL_RADIUS = 7;
const LONG_PRESS_DELAY_MS = 350;

export function MessageBubble({
  entry,
  isOwn,
  startsGroup,
}: Pick<ChatRow, 'entry' | 'isOwn' | 'startsGroup'>) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const commands = useMessageCommands();
  const { text, photos, files } = getContent(entry);
  const attachments = getAttachments(entry);
  const message = isSent(entry) ? entry : undefined;
  const author = message && startsGroup && !isOwn ? getAuthor(message) : undefined;
  const noticeColor = getBubbleColors(isOwn).secondary;
  const hasHeader = author !== undefined || Boolean(entry.replyToId);
  const startsWithPhoto = !hasHeader && photos.length > 0;
  const startsWithVideo = !hasHeader && !startsWithPhoto && files.slice(0, 1).some(isVideo);
  const mentionNames = isSent(entry)
    ? entry.mentionNames
    : entry.mentionedUsers.map(user => user.displayName);

  function openMenu() {
    void selectionAsync();
    commands.openMenu(entry);
  }

  return (
    <Pressable
      // Screen readers reach each part on its own, and the menu through `MessageStatus`.
      accessible={false}
      testID="message-bubble"
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={openMenu}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.other,
        !startsGroup &&
          !startsWithPhoto &&
          !startsWithVideo &&
          (isOwn ? styles.groupedOwn : styles.groupedOther),
        attachments.some(file => getAttachmentKind(file) !== 'document') && styles.withMedia,
        pressed && styles.pressed,
      ]}
    >
      {author && (
        <Text
          variant="label"
          numberOfLines={1}
          style={{ color: getAccentTextColor(author.id, isDark) }}
        >
          {author.displayName}
        </Text>
      )}
      {entry.replyToId && <MessageQuote entry={entry} isOwn={isOwn} onLongPress={openMenu} />}
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          isFirstChild={startsWithPhoto}
          onPress={message && (index => commands.openPhoto(message, index))}
          onLongPress={openMenu}
        />
      )}
      {files.map((file, index) => (
        <AttachmentTile
          key={toStoredFile(file).key}
          file={file}
          poster={findPoster(attachments, file)}
          isOwn={isOwn}
          isFirstChild={startsWithVideo && index === 0}
          onLongPress={openMenu}
        />
      ))}
      {message?.hasFormerKey && <FormerKeyLabel color={noticeColor} />}
      <View style={styles.footer}>
        {message?.unreadableStatus && <UnreadableText message={message} color={noticeColor} />}
        {text !== '' && !message?.unreadableStatus && (
          <MessageText
            text={text}
            mentionNames={mentionNames}
            isOwn={isOwn}
            onLongPress={openMenu}
          />
        )}
        {!message?.reactions.length && <MessageStatus entry={entry} isOwn={isOwn} />}
      </View>
      {message && message.reactions.length > 0 && (
        <View style={styles.footer}>
          <ReactionPills message={message} />
          <MessageStatus entry={entry} isOwn={isOwn} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    gap: 3,
    paddingHorizontal: BUBBLE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
  },
  own: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  other: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  groupedOwn: { borderTopRightRadius: TAIL_RADIUS },
  groupedOther: { borderTopLeftRadius: TAIL_RADIUS },
  withMedia: { width: 260 },
  pressed: { opacity: 0.85 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
}));
