import List from 'lucide-react-native/icons/list';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { FormerKeyLabel } from '../../base/encryption/components/FormerKeyLabel';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectPinnedMessages } from '../chatSelectors';
import { summarizeContent } from '../lib/messageContent';
import { useMessageCommands } from '../MessageCommandsContext';

/** In points above the keyboard. A shorter screen needs the bar's space for the composer. */
const MIN_SCREEN_HEIGHT = 450;

/** A tap scrolls to the shown pin, and moves the bar on to the next older one. */
export function PinnedBar() {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const roomId = useRoom().id;
  const { scrollToMessage } = useMessageCommands();
  const pins = useAppSelector(state => selectPinnedMessages(state, roomId));
  const [tapCount, setTapCount] = useState(0);
  const index = tapCount % pins.length;
  const message = pins[index];
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const screenHeight = useWindowDimensions().height - keyboardHeight;

  if (!message || screenHeight < MIN_SCREEN_HEIGHT) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Touchable
        style={styles.pin}
        onPress={() => {
          scrollToMessage(message.id);
          setTapCount(index + 1);
        }}
      >
        <Icon icon={Pin} size={18} color="primary" />
        <View style={styles.texts}>
          <Text variant="micro" color="primary" maxFontSizeMultiplier={1.4}>
            {pins.length === 1 ? 'Pinned' : `Pinned · ${index + 1} of ${pins.length}`}
          </Text>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {summarizeContent(message)}
          </Text>
          {message.hasFormerKey && <FormerKeyLabel />}
        </View>
      </Touchable>
      <IconButton
        icon={List}
        label="All pinned messages"
        variant="plain"
        onPress={() => navigation.navigate('PinnedMessages', { roomId })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ raisedSurface, spacing }) => ({
  bar: {
    ...raisedSurface,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: 22,
  },
  pin: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));
