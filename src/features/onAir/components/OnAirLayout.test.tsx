import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createWalkieRuntime } from '../../../../test/createWalkieRuntime';
import { testRoom } from '../../../../test/fixtures';
import { startCall } from '../../../../test/startCall';
import { App } from '../../../app/App';
import { AppProviders } from '../../../app/AppProviders';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { Sheet } from '../../../components/Sheet';
import { routeRequested } from '../../../navigation/navigationSlice';
import { microphoneSwitched } from '../../call/callSlice';
import { startScreenShare } from '../../call/callThunks';
import { beginCapturedPress } from '../../walkie/listeners/capturedTurn';
import { toggleTalk } from '../../walkie/talkThunks';
import { OnAirLayout } from './OnAirLayout';

const roomId = testRoom.id;
const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(300));
const getStopButton = container => container.getByRole('button', { name: 'Stop sending' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startHandsFreeTurn() {
  const walkie = await createWalkieRuntime();
  walkie.store.dispatch(toggleTalk());
  await advanceTime();
  return walkie;
}

async function renderLayout({ store, dependencies }, children) {
  render(
    <AppProviders store={store} dependencies={dependencies}>
      <OnAirLayout>{children}</OnAirLayout>
    </AppProviders>,
  );
  await advanceTime();
}

it.each([
  ['Rooms', { name: 'Home' }],
  ['Appearance', { name: 'Appearance' }],
  ['Talk', { name: 'Room', params: { roomId, screen: 'Live' } }],
  ['Chat', { name: 'Room', params: { roomId, screen: 'Chat' } }],
])('shows a turn over the %s screen', async (_name, route) => {
  const walkie = await startHandsFreeTurn();
  walkie.store.dispatch(routeRequested(route));

  render(<App {...walkie} />);
  await advanceTime();

  expect(screen.getByRole('link', { name: /^You’re on air\. Mic/ })).toBeVisible();
});

it.each([
  ['sheet', <Sheet key="sheet" isOpen />],
  ['full-screen modal', <FullScreenModal key="modal" />],
])('ends a turn from inside a %s', async (_name, overlay) => {
  const walkie = await startHandsFreeTurn();
  await renderLayout(walkie, overlay);

  fireEvent.press(getStopButton(within(screen.UNSAFE_getByType(Modal))));
  await advanceTime();

  expect(walkie.isSending()).toBe(false);
});

it('shows a headset press whose speech is captured while there is no connection', async () => {
  const walkie = await createWalkieRuntime();
  walkie.closeSocket();
  walkie.store.dispatch(beginCapturedPress(Date.now()));

  await renderLayout(walkie);

  expect(screen.getByRole('link', { name: /^You’re on air\. Mic/ })).toBeVisible();
});

it('shows a camera and a screen that are sent while the microphone is off', async () => {
  const call = await startCall();
  await call.runActions(microphoneSwitched(false), startScreenShare());

  await renderLayout(call);

  expect(screen.getByRole('link', { name: /^You’re on air\. Camera \+ Screen/ })).toBeVisible();
});

it('switches off every device of a call', async () => {
  const call = await startCall();
  await call.runActions(startScreenShare());
  await renderLayout(call);

  fireEvent.press(getStopButton(screen));
  await advanceTime();

  expect(call.listOpenDevices()).toEqual([]);
});
