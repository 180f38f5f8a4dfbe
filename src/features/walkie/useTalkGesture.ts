import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { useAppDispatch, useAppSelector } from '../../app/redux';
import { enterWalkieRoom } from './listeningThunks';
import { beginTouch, endTouch } from './talkThunks';

/** A thumb that drifts, or slides off the control, keeps the turn. */
const MAX_TOUCH_DISTANCE = 10_000;
const MAX_TAP_DISTANCE = 12;
const LIST_HOLD_DELAY_MS = 150;
/** Longer, because a hands-free turn that a swipe starts would outlast the finger. */
const HANDS_FREE_HOLD_DELAY_MS = 450;

interface TouchCallbacks {
  onPress: () => void;
  onRelease: () => void;
}

function createImmediateGesture({ onPress, onRelease }: TouchCallbacks) {
  return Gesture.LongPress()
    .withTestId('talk')
    .runOnJS(true)
    .minDuration(0)
    .maxDistance(MAX_TOUCH_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(onPress)
    .onFinalize(onRelease);
}

/** Recognizes a completed tap, or a finger that is still for `holdDelayMs`, and never a swipe. */
function createDelayedGesture(holdDelayMs: number, { onPress, onRelease }: TouchCallbacks) {
  const hold = Gesture.Pan()
    .withTestId('talk-hold')
    .runOnJS(true)
    .activateAfterLongPress(holdDelayMs)
    .onStart(onPress)
    .onEnd(onRelease);
  const tap = Gesture.Tap()
    .withTestId('talk-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => {
      onPress();
      onRelease();
    });
  return Gesture.Race(hold, tap);
}

export function useTalkGesture({
  roomId,
  isListening,
  isInList,
}: {
  roomId: string;
  isListening: boolean;
  isInList: boolean;
}) {
  const dispatch = useAppDispatch();
  const isHandsFree = useAppSelector(state => state.preferences.isHandsFree);
  const isTouched = useRef(false);

  // A gesture that is unmounted or replaced receives no release.
  useEffect(
    () => () => {
      if (isTouched.current) {
        isTouched.current = false;
        dispatch(endTouch());
      }
    },
    [dispatch, isHandsFree],
  );

  return useMemo(() => {
    const callbacks: TouchCallbacks = {
      onPress() {
        isTouched.current = true;
        if (isListening) {
          dispatch(beginTouch(roomId));
        } else {
          dispatch(enterWalkieRoom(roomId));
        }
      },
      onRelease() {
        isTouched.current = false;
        dispatch(endTouch());
      },
    };
    if (isHandsFree) {
      return createDelayedGesture(HANDS_FREE_HOLD_DELAY_MS, callbacks);
    }
    return isInList
      ? createDelayedGesture(LIST_HOLD_DELAY_MS, callbacks)
      : createImmediateGesture(callbacks);
  }, [dispatch, isHandsFree, isInList, isListening, roomId]);
}
