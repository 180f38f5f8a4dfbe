import { View } from 'react-native';

import type { RemovalReason } from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { makeStyles, useTheme } from '../../../../theme/theme';
import { selectBlockedUserIds } from '../../../base/blocks/blocksSlice';
import { FormerKeyLabel } from '../../../base/encryption/components/FormerKeyLabel';
import { selectMessage } from '../../chatSelectors';
import { isBlockedMessage } from '../../lib/isBlockedMessage';
import { type ChatEntry, getAuthor, isSent, summarizeContent } from '../../lib/messageContent';
import { useMessageCommands } from '../../MessageCommandsContext';
import { getBubbleColors } from './bubbleTheme';

const REMOVAL_LABELS: Record<RemovalReason, string> = {
  deleted: 'This message was deleted',
  expired: 'This message has expired',
};

function describeMissingQuote(entry: ChatEntry, isBlocked: boolean): string {
  if (isSent(entry) && entry.quoteRemovalReason) {
    return REMOVAL_LABELS[entry.quoteRemovalReason];
  }
  return isBlocked ? 'A message from someone you blocked' : 'An earlier message';
}

interface Props {
  entry: ChatEntry;
  isOwn: boolean;
  onLongPress: () => void;
}

export function MessageQuote({ entry, isOwn, onLongPress }: Props) {
  const styles = useStyles();
  const { scrollToMessage } = useMessageCommands();
  const quote = useAppSelector(state =>
    isSent(entry) ? entry.quote : selectMessage(state, entry.roomId, entry.replyToId),
  );
  const blockedUserIds = useAppSelector(selectBlockedUserIds);
  const isBlocked = quote ? isBlockedMessage(quote, blockedUserIds) : false;
  const colors = getBubbleColors(isOwn);
  const fill = { backgroundColor: useTheme().colors[colors.accent] };
  const background = (
    <>
      <View style={[styles.tint, fill]} />
      <View style={[styles.stripe, fill]} />
    </>
  );

  if (!quote || isBlocked) {
    return (
      <View style={styles.quote}>
        {background}
        <Text variant="caption" color={colors.secondary}>
          {describeMissingQuote(entry, isBlocked)}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint="Shows the quoted message"
      onPress={() => scrollToMessage(quote.id)}
      onLongPress={onLongPress}
      style={styles.quote}
    >
      {background}
      <Text variant="label" color={colors.accent} numberOfLines={1}>
        {getAuthor(quote).displayName}
      </Text>
      <Text variant="caption" color={colors.text} numberOfLines={1}>
        {summarizeContent(quote)}
      </Text>
      {quote.hasFormerKey && <FormerKeyLabel color={colors.secondary} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  quote: {
    marginTop: 3,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  tint: { position: 'absolute', inset: 0, opacity: 0.13 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
}));
