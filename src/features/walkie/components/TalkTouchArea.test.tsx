import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createRadioRuntime } from '../../../../test/createRadioRuntime';
import { TURN_LIMIT_MS, createWalkieRuntime } from '../../../../test/createWalkieRuntime';
import { testRoom } from '../../../../test/fixtures';
import { AppProviders } from '../../../app/AppProviders';
import { beginTouch } from '../talkThunks';
import { TalkButton } from './TalkButton';

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function resizeScreen(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
  fireEvent(screen.getByTestId('talk-button-area'), 'layout', { nativeEvent: { layout: size } });
}

async function renderTalkButton(createRuntime = createWalkieRuntime) {
  const walkie = await createRuntime();
  render(
    <AppProviders {...walkie}>
      <TalkButton roomId={testRoom.id} />
    </AppProviders>,
  );
  resizeScreen({ width: 390, height: 844 });
  await advanceTime(10);
  const { handlerTag } = getByGestureTestId('talk');
  const changeGestureState = (oldState, state) =>
    act(() =>
      DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }),
    );
  return { ...walkie, changeGestureState };
}

it.each([
  [
    'the gesture is cancelled',
    changeGestureState => changeGestureState(State.ACTIVE, State.CANCELLED),
  ],
  ['the button is unmounted', () => screen.unmount()],
  [
    'the finger lifts after a rotation',
    changeGestureState => {
      resizeScreen({ width: 844, height: 200 });
      changeGestureState(State.ACTIVE, State.END);
    },
  ],
])('ends the turn within 500 ms when %s', async (_description, interruptTouch) => {
  const { changeGestureState, floor, isSending } = await renderTalkButton();
  changeGestureState(State.UNDETERMINED, State.BEGAN);
  await advanceTime(300);
  expect(isSending()).toBe(true);

  interruptTouch(changeGestureState);
  await advanceTime(500);

  expect(isSending()).toBe(false);
  expect(floor.openTurnId).toBeUndefined();
});

it.each([
  ['TalkBack', 'accessibilityAction'],
  ['VoiceOver', 'accessibilityTap'],
])('starts a hands-free turn when %s activates it', async (_screenReader, eventName) => {
  await renderTalkButton();

  fireEvent(screen.getByRole('button', { name: 'Hold to talk' }), eventName);
  await advanceTime(300);

  expect(screen.getByRole('button', { name: 'Tap to end' })).toBeVisible();
});

it('asks for a new press while the finger outlasts the turn', async () => {
  const { changeGestureState } = await renderTalkButton();

  changeGestureState(State.UNDETERMINED, State.BEGAN);
  await advanceTime(TURN_LIMIT_MS + 1000);

  expect(screen.getByRole('button', { name: 'Let go, then hold' })).toBeDisabled();
});

it('does not ask for a release while the user talks in another room', async () => {
  const { store } = await renderTalkButton(createRadioRuntime);

  act(() => void store.dispatch(beginTouch('medics')));
  await advanceTime(500);

  expect(screen.getByRole('button', { name: 'On air elsewhere' })).toBeDisabled();
});
