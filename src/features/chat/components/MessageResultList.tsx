import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { ListCardItem } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { formatTimeOrDay } from '../../../utils/format';
import { getSearchableText, matchesQuery } from '../../../utils/textMatching.generated';
import { useServerTime } from '../../base/connection/useServerTime';
import { FormerKeyLabel } from '../../base/encryption/components/FormerKeyLabel';
import type { DecryptedMessage } from '../lib/encryptedMessages';
import { getAuthor, summarizeContent } from '../lib/messageContent';
import { buildExcerpt } from '../lib/searchExcerpt';

interface Props {
  messages: DecryptedMessage[];
  /** The words to emphasize. */
  query?: string;
  placeholder: ReactElement;
  footer?: ReactElement;
  renderAction?: (message: DecryptedMessage) => ReactElement | false;
}

/** Search results or pins. A tap opens the message in the chat. */
export function MessageResultList({
  messages,
  query = '',
  placeholder,
  footer,
  renderAction,
}: Props) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const nowMs = useServerTime(60_000);

  function renderMessage({ item: message, index }: { item: DecryptedMessage; index: number }) {
    const author = getAuthor(message);
    const isFileNameMatch = query !== '' && !matchesQuery(message.body, query);
    const content = isFileNameMatch ? getSearchableText(message) : summarizeContent(message);
    const openMessage = () =>
      navigation.popTo('Room', {
        roomId: message.roomId,
        screen: 'Chat',
        params: { messageId: message.id },
      });
    return (
      <ListCardItem index={index} count={messages.length}>
        <View style={styles.row}>
          <Touchable onPress={openMessage} style={styles.result}>
            <Avatar profile={author} size={40} />
            <View style={styles.fill}>
              <View style={styles.row}>
                <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
                  {author.displayName}
                </Text>
                <Text variant="micro" color="onSurfaceVariant">
                  {formatTimeOrDay(message.createdAt, nowMs)}
                </Text>
              </View>
              <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
                {buildExcerpt(content, query).map(({ text, isMatch }, key) =>
                  isMatch ? (
                    <Text key={key} variant="label" color="primary">
                      {text}
                    </Text>
                  ) : (
                    text
                  ),
                )}
              </Text>
              {message.hasFormerKey && <FormerKeyLabel />}
            </View>
          </Touchable>
          {renderAction?.(message)}
        </View>
      </ListCardItem>
    );
  }

  return (
    <FlatList
      data={messages}
      renderItem={renderMessage}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  result: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  fill: { flex: 1 },
  footer: { paddingTop: spacing.md },
}));
