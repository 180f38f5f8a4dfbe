import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { receiveEvent, room, startCall } from '../../../../test/startCall';
import { DependenciesContext } from '../../../app/dependencies';
import { videoRequested } from '../callSlice';
import { SharedScreen } from './SharedScreen';

const sharer = { id: 'host-1', displayName: 'Maya', isSharingScreen: true };
const source = { senderId: sharer.id, kind: 'screen' };
const stillEvent = { type: 'video.still', senderId: sharer.id, imageBase64: 'UklGRg==' };
const createLimitEvent = isFull => ({ type: 'video.full', isFull });
const createSlotEvent = slotSource => ({ type: 'video.slot', slotIndex: 0, source: slotSource });

const receiveEvents = (...events) => act(async () => events.forEach(receiveEvent));
const queryLoadingNotice = () => screen.queryByText(/^Loading/);
const queryStillLabel = () => screen.queryByText(/^Still picture/);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function renderSharedScreen() {
  const call = await startCall();
  await call.runActions(videoRequested([{ ...source, maxLayer: 0 }]));
  await render(
    <Provider store={call.store}>
      <DependenciesContext value={{ ...call, services: { webRtc: { VideoView: () => null } } }}>
        <SharedScreen sharer={sharer} />
      </DependenciesContext>
    </Provider>,
  );
  return call;
}

async function renderStill() {
  const call = await renderSharedScreen();
  await receiveEvents(createLimitEvent(true), stillEvent);
  const loadEvent = { source: { width: 720, height: 1280 } };
  await fireEvent(screen.getByTestId('screen-still'), 'load', { nativeEvent: loadEvent });
  return call;
}

it('keeps the last frame of video in view until the first still', async () => {
  await renderSharedScreen();
  expect(queryLoadingNotice()).not.toBeNull();
  await receiveEvents(createSlotEvent(source));

  await receiveEvents(createLimitEvent(true), createSlotEvent(null));

  expect(queryLoadingNotice()).toBeNull();
});

it('keeps the still in view until video plays', async () => {
  await renderStill();

  await receiveEvents(createLimitEvent(false));
  expect(queryStillLabel()).not.toBeNull();
  expect(queryLoadingNotice()).toBeNull();

  await receiveEvents(createSlotEvent(source));
  expect(queryStillLabel()).toBeNull();
});

it('acknowledges a still', async () => {
  const { sentEvents } = await renderStill();

  expect(sentEvents).toContainEqual({ type: 'video.stillAck', roomId: room.id });
});

it('discards the still when the share ends', async () => {
  await renderStill();

  await receiveEvents({ type: 'call.participants', participants: [] });

  expect(queryStillLabel()).toBeNull();
});
