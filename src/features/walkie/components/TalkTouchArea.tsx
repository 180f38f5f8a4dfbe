import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppDispatch } from '../../../app/redux';
import { useTheme } from '../../../theme/theme';
import { enterWalkieRoom } from '../listeningThunks';
import { toggleTalk } from '../talkThunks';
import type { TalkDisplay } from '../useTalkDisplay';
import { useTalkGesture } from '../useTalkGesture';

interface Props {
  roomId: string;
  display: TalkDisplay;
  /** A swipe that starts on the control scrolls its list instead of starting a turn. */
  isInList?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The behaviour of every talk control. An unavailable one still takes a press, to sound the denial. */
export function TalkTouchArea({
  roomId,
  display,
  isInList = false,
  style,
  children,
}: PropsWithChildren<Props>) {
  const dispatch = useAppDispatch();
  const { colors, radius } = useTheme();
  const isListening = display.availability !== 'notListening';
  const isPressed = display.phase === 'pressed' || display.phase === 'onAir';

  const gesture = useTalkGesture({ roomId, isListening, isInList });

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isPressed ? 0.97 : 1, { duration: 90 }) }],
  }));

  function handleScreenReaderTap() {
    if (isListening) {
      dispatch(toggleTalk(roomId));
    } else {
      dispatch(enterWalkieRoom(roomId));
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={display.label}
        aria-disabled={display.phase === 'unavailable'}
        accessibilityHint={
          isListening ? 'Double-tap to start talking, and again to stop' : undefined
        }
        // A double tap arrives as the `activate` action from TalkBack, and as a tap from VoiceOver.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={handleScreenReaderTap}
        onAccessibilityTap={handleScreenReaderTap}
        style={[
          {
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.pill,
            backgroundColor: colors[display.background],
          },
          style,
          scaleStyle,
        ]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
