import { View } from 'react-native';

import type { Message } from '../../../../api/generated';
import { useAppDispatch } from '../../../../app/redux';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { makeStyles } from '../../../../theme/theme';
import { formatCount } from '../../../../utils/format';
import { useToast } from '../../../base/toast/useToast';
import { useMessageCommands } from '../../MessageCommandsContext';
import { toggleReaction } from '../../messageThunks';

/** A tap adds or removes that reaction. Touch and hold lists who reacted. */
export function ReactionPills({ message }: { message: Message }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { openReactions } = useMessageCommands();

  return (
    <View style={styles.pills}>
      {message.reactions.map(({ emoji, count }) => {
        const isChosen = emoji === message.ownReaction;
        return (
          <Touchable
            key={emoji}
            aria-label={`${emoji} ${formatCount(count, 'reaction')}${isChosen ? ', including yours' : ''}`}
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={() => dispatch(toggleReaction(message, emoji)).catch(showError)}
            onLongPress={() => openReactions(message)}
            style={[styles.pill, isChosen && styles.chosenPill]}
          >
            <Text variant="caption">{emoji}</Text>
            <Text variant="label" color={isChosen ? 'primary' : 'onSurfaceVariant'} isTabular>
              {count}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  pills: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 28,
    paddingHorizontal: 9,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  chosenPill: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
