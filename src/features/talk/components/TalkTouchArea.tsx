import { type PropsWithChildren, useEffect, useMemo, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppDispatch } from '../../../app/redux';
import { useTheme } from '../../../theme/theme';
import { listeningStarted } from '../../live/liveSlice';
import { beginTouch, endTouch, toggleTalk } from '../talkThunks';
import type { TalkDisplay } from '../useTalkDisplay';

/** A thumb that drifts, or slides off the control, keeps the turn. */
const MAX_FINGER_TRAVEL = 10_000;

interface Props {
  roomId: string;
  display: TalkDisplay;
  style: StyleProp<ViewStyle>;
}

/** The behaviour of every talk control. An unavailable one still takes a press, to sound the refusal. */
export function TalkTouchArea({ roomId, display, style, children }: PropsWithChildren<Props>) {
  const dispatch = useAppDispatch();
  const { colors, radius } = useTheme();
  const isTouched = useRef(false);
  const isListening = display.availability !== 'notListening';
  const isDown = display.phase === 'pressed' || display.phase === 'onAir';

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('talk')
        .runOnJS(true)
        .minDuration(0)
        .maxDistance(MAX_FINGER_TRAVEL)
        .shouldCancelWhenOutside(false)
        .onBegin(() => {
          isTouched.current = true;
          if (isListening) {
            dispatch(beginTouch());
          } else {
            dispatch(listeningStarted(roomId));
          }
        })
        .onFinalize(() => {
          isTouched.current = false;
          dispatch(endTouch());
        }),
    [dispatch, isListening, roomId],
  );

  // An unmounted control receives no release.
  useEffect(
    () => () => {
      if (isTouched.current) {
        dispatch(endTouch());
      }
    },
    [dispatch],
  );

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isDown ? 0.97 : 1, { duration: 90 }) }],
  }));

  function handleScreenReaderTap() {
    if (isListening) {
      dispatch(toggleTalk());
    } else {
      dispatch(listeningStarted(roomId));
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
