import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { mockService } from '../../../../test/createTestRuntime';
import { createWalkieRuntime } from '../../../../test/createWalkieRuntime';
import { testRoom } from '../../../../test/fixtures';
import { renderChatView } from '../../../../test/renderChatView';
import { AppProviders } from '../../../app/AppProviders';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { Sheet } from '../../../components/Sheet';
import { foregroundChanged } from '../../base/connection/connectionSlice';
import { signedOut } from '../../base/session/sessionSlice';
import { chatBlurred, chatFocused } from '../chatSlice';
import { selectDraft } from '../draftsSlice';
import { recordingEnded, recordingRequested } from './voiceRecordingSlice';

const roomId = testRoom.id;
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function startApp() {
  const microphone = { isOpen: false, skippedMs: 0 };
  async function startRecording() {
    const startTimeMs = Date.now();
    microphone.isOpen = true;
    return {
      getStatus: () => ({
        durationMs: Date.now() - startTimeMs + microphone.skippedMs,
        levelDb: -25,
      }),
      async stop() {
        microphone.isOpen = false;
        return { uri: 'file:///voice.m4a', name: 'voice.m4a', mime: 'audio/mp4', sizeBytes: 9 };
      },
    };
  }
  const Player = jest.fn(() => null);
  const app = await createWalkieRuntime({
    services: {
      audioPlayer: { Player, IdlePlayer: () => null },
      fileStore: mockService({ findFile: async file => ({ ...file, uri: 'file:///copy.m4a' }) }),
      voiceRecorder: { startRecording },
    },
  });
  app.store.dispatch(chatFocused({ roomId }));
  return {
    ...app,
    microphone,
    getPlayerProps: () => Player.mock.lastCall[0],
    listDraftFiles: () => selectDraft(app.store.getState(), roomId).files,
  };
}

async function startRecordingApp() {
  const app = await startApp();
  app.store.dispatch(recordingRequested({ roomId }));
  await advanceTime(2000);
  expect(app.microphone.isOpen).toBe(true);
  return app;
}

function renderInApp({ store, dependencies }, content) {
  render(
    <AppProviders store={store} dependencies={dependencies}>
      {content}
    </AppProviders>,
  );
}

async function renderChat(app) {
  renderChatView(app);
  await advanceTime(1000);
}

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(200);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['leaving the chat', app => app.store.dispatch(chatBlurred({ roomId }))],
  ['leaving the app', app => app.store.dispatch(foregroundChanged(false))],
  ['a sheet', app => renderInApp(app, <Sheet isOpen onClose={jest.fn()} />)],
  ['a modal', app => renderInApp(app, <FullScreenModal onClose={jest.fn()} />)],
  ['a phone call', app => app.emitAudioSessionEvent({ type: 'interruptionStarted' })],
  ['the user’s own turn', app => app.emitSystemEvent({ type: 'transmissionStarted' })],
  [
    'an incoming turn',
    app =>
      app.receiveEvent({
        type: 'turn.granted',
        turnId: 'turn-9',
        speakerId: 'user-2',
        speaker: { id: 'user-2', displayName: 'Maya', avatarUrl: null },
        priority: 'normal',
        limitMs: 10_000,
        remainingMs: 10_000,
      }),
  ],
])('%s closes the microphone and keeps the recording', async (_cause, interruptRecording) => {
  const app = await startRecordingApp();

  interruptRecording(app);
  await advanceTime(0);

  expect(app.microphone.isOpen).toBe(false);
  expect(app.listDraftFiles()).toMatchObject([
    { role: { type: 'voice', durationMs: 2000, waveform: Array(64).fill(50) } },
  ]);
});

test.each([
  ['discarding', recordingEnded('discard')],
  ['signing out', signedOut()],
])('%s closes the microphone and keeps nothing', async (_cause, action) => {
  const app = await startRecordingApp();

  app.store.dispatch(action);
  await advanceTime(0);

  expect(app.microphone.isOpen).toBe(false);
  expect(app.listDraftFiles()).toEqual([]);
});

test('a recording stops at 5 minutes, unsent', async () => {
  const app = await startRecordingApp();

  app.microphone.skippedMs = 298_000;
  await advanceTime(200);

  expect(app.listDraftFiles()).toMatchObject([{ role: { durationMs: 300_000 } }]);
});

test('a double tap on Send starts no recording', async () => {
  const app = await startApp();
  await renderChat(app);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  await advanceTime(1000);

  await pressButton('Send');
  await pressButton('Record a voice message');

  expect(app.microphone.isOpen).toBe(false);
});

describe('playback', () => {
  async function startPlayingApp() {
    const app = await startRecordingApp();
    await renderChat(app);
    await pressButton('Stop and review');
    await pressButton('Play Voice message');
    act(() => app.getPlayerProps().onLoad(3));
    await advanceTime(100);
    expect(app.getPlayerProps().isPlaying).toBe(true);
    return app;
  }

  test('pauses for the length of a turn', async () => {
    const app = await startPlayingApp();

    act(() => void app.emitSystemEvent({ type: 'transmissionStarted' }));
    await advanceTime(1000);
    expect(app.getPlayerProps().isPlaying).toBe(false);

    act(() => void app.emitSystemEvent({ type: 'transmissionEnded' }));
    await advanceTime(2000);
    expect(app.getPlayerProps().isPlaying).toBe(true);
  });

  test('ends when its file is removed', async () => {
    const app = await startPlayingApp();

    await pressButton('Discard voice message');

    expect(app.store.getState().attachmentPlayback.track).toBeNull();
  });
});
