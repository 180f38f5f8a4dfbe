import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { makeStyles } from '../../../../theme/theme';

const COLUMN_COUNT = 6;
const BUTTON_SIZE = 46;

const EMOJIS = [
  ['👍', '❤️', '😂', '😮', '🙏', '😢'],
  ['👎', '👏', '🙌', '👌', '💪', '🫡'],
  ['😀', '😊', '😍', '😎', '🥳', '😅'],
  ['🤔', '😬', '😱', '😡', '😴', '🤷'],
  ['🔥', '🎉', '💯', '⭐', '👀', '🚀'],
  ['✅', '❌', '❓', '⚠️', '📍', '☕'],
].flat();

interface Props {
  selectedEmoji?: string | null;
  onSelect: (emoji: string) => void;
}

export function EmojiPicker({ selectedEmoji, onSelect }: Props) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.grid}>
      {(isExpanded ? EMOJIS : EMOJIS.slice(0, COLUMN_COUNT - 1)).map(emoji => (
        <View key={emoji} style={styles.cell}>
          <Touchable
            aria-label={emoji === selectedEmoji ? `Remove ${emoji}` : `React with ${emoji}`}
            onPress={() => onSelect(emoji)}
            style={[styles.button, emoji === selectedEmoji && styles.selected]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Touchable>
        </View>
      ))}
      {!isExpanded && (
        <View style={styles.cell}>
          <IconButton
            icon={Plus}
            label="More reactions"
            variant="secondary"
            size={BUTTON_SIZE}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  cell: { width: `${Math.floor(100 / COLUMN_COUNT)}%`, alignItems: 'center' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: {
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  emoji: { fontSize: 26, lineHeight: 34 },
}));
