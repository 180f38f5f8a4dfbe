import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { View } from 'react-native';

import type { Message } from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import { Avatar } from '../../../../components/Avatar';
import { IconTile } from '../../../../components/IconTile';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { AssistantStatus } from '../../../assistant/AssistantStatus';
import type { ChatRow } from '../../lib/chatRows';
import { ASSISTANT_AUTHOR_ID, getAuthor, isSent } from '../../lib/messageContent';
import { useMessageCommands } from '../../MessageCommandsContext';
import { ReaderNotice } from '../ReaderNotice';
import { MessageBubble } from './MessageBubble';
import { UnavailableHistoryNotice } from './MessageNotices';
import { ResendOffer } from './ResendOffer';
import { RoomNoticeRow } from './RoomNoticeRow';
import { DaySeparator, UnreadDivider } from './RowSeparators';
import { SendProgress } from './SendProgress';
import { SwipeToReply } from './SwipeToReply';

const AVATAR_SIZE = 30;

function AuthorAvatar({ message }: { message: Message }) {
  const { openPerson } = useMessageCommands();
  const author = getAuthor(message);
  return message.authorId === ASSISTANT_AUTHOR_ID ? (
    <IconTile icon={Sparkles} size={AVATAR_SIZE} shape="circle" />
  ) : (
    <Touchable
      aria-label={`Contact ${author.displayName}`}
      hitSlop={(MIN_TOUCH_SIZE - AVATAR_SIZE) / 2}
      isReadOnly={!message.author}
      onPress={() => openPerson(author)}
    >
      <Avatar profile={author} size={AVATAR_SIZE} />
    </Touchable>
  );
}

export const MessageRow = memo(function MessageRow(row: ChatRow) {
  const { entry, isOwn, startsDay, startsUnread, startsGroup, endsGroup, epoch, previousEpoch } =
    row;
  const styles = useStyles();
  const message = isSent(entry) ? entry : undefined;
  const isHighlighted = useAppSelector(state => state.chat.highlightedMessageId === message?.id);

  if (message?.unreadableStatus === 'unavailable') {
    return <UnavailableHistoryNotice />;
  }
  return (
    <View style={startsGroup && styles.groupStart}>
      {startsDay && <DaySeparator timestamp={entry.createdAt} />}
      {startsUnread && <UnreadDivider />}
      {epoch > previousEpoch && <ReaderNotice afterEpoch={previousEpoch} throughEpoch={epoch} />}
      {message?.notice ? (
        <RoomNoticeRow
          notice={message.notice}
          authorName={isOwn ? 'You' : getAuthor(message).displayName}
        />
      ) : (
        <SwipeToReply message={message}>
          {isHighlighted && <View style={styles.highlight} />}
          <View style={[styles.row, isOwn && styles.ownRow]}>
            {!isOwn && (
              <View style={styles.avatar}>
                {endsGroup && message && <AuthorAvatar message={message} />}
              </View>
            )}
            <MessageBubble entry={entry} isOwn={isOwn} startsGroup={startsGroup} />
          </View>
        </SwipeToReply>
      )}
      {message?.assistantState && (
        <AssistantStatus question={message} state={message.assistantState} isOwn={isOwn} />
      )}
      {isOwn && message?.keyEpoch !== undefined && <ResendOffer message={message} />}
      {!isSent(entry) && <SendProgress message={entry} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  groupStart: { paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    paddingBottom: 1,
  },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  highlight: { position: 'absolute', inset: 0, opacity: 0.2, backgroundColor: colors.primary },
}));
