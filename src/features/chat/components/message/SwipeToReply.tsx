import { selectionAsync } from 'expo-haptics';
import Reply from 'lucide-react-native/icons/reply';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Message } from '../../../../api/generated';
import { IconTile } from '../../../../components/IconTile';
import { makeStyles } from '../../../../theme/theme';
import { useMessageCommands } from '../../MessageCommandsContext';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;
const ICON_SIZE = 32;

/** Fades in at the edge that the row moves away from. */
function ReplyIcon({ offset }: { offset: SharedValue<number> }) {
  const styles = useStyles();
  const iconStyle = useAnimatedStyle(() => ({
    alignItems: offset.get() > 0 ? 'flex-start' : 'flex-end',
    opacity: Math.min(Math.abs(offset.get()) / REPLY_DISTANCE, 1),
  }));
  return (
    <Animated.View style={[styles.icon, iconStyle]}>
      <IconTile icon={Reply} size={ICON_SIZE} shape="circle" />
    </Animated.View>
  );
}

/** A swipe either way replies. A queued message, which has no id yet, does not move. */
export function SwipeToReply({ message, children }: PropsWithChildren<{ message?: Message }>) {
  const styles = useStyles();
  const { startReply } = useMessageCommands();
  const offset = useSharedValue(0);
  // A hidden icon in every row would slow scrolling.
  const [wasSwiped, setWasSwiped] = useState(false);

  function replyToMessage() {
    if (message) {
      void selectionAsync();
      startReply(message);
    }
  }

  const pan = Gesture.Pan()
    .enabled(message !== undefined)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setWasSwiped, true))
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, -MAX_DISTANCE, MAX_DISTANCE)))
    .onEnd((_event, isCompleted) => {
      if (isCompleted && Math.abs(offset.get()) >= REPLY_DISTANCE) {
        scheduleOnRN(replyToMessage);
      }
      offset.set(withTiming(0, { duration: 160 }));
    });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {wasSwiped && <ReplyIcon offset={offset} />}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { overflow: 'hidden' },
  icon: { position: 'absolute', inset: 0, justifyContent: 'center', paddingHorizontal: spacing.md },
}));
