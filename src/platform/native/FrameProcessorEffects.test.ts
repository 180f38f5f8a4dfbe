import { Image } from 'react-native';

import { createNativeEvent } from '../../../test/createNativeEvent';
import { FIRST_FRAME_TIMEOUT_MS, FrameProcessorEffects } from './FrameProcessorEffects';

const SCENE_URI = 'file:///scene.jpg';
const SCENE_LOAD_MS = 50;

let settings;
let nativeModule;
let effects;
let track;
let camera;

jest.useFakeTimers();

async function loadScene(uri) {
  if (uri) {
    await new Promise(resolve => setTimeout(resolve, SCENE_LOAD_MS));
  }
  settings.sceneUri = uri;
}

beforeEach(() => {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: SCENE_URI });
  settings = { isEnabled: false, sceneUri: null };
  nativeModule = {
    registerProcessor: jest.fn(),
    setEnabled: async isEnabled => void (settings.isEnabled = isEnabled),
    setScene: jest.fn(loadScene),
    onFirstFrame: createNativeEvent(),
  };
  effects = new FrameProcessorEffects(nativeModule);
  track = { id: 'track-1', _setVideoEffects: jest.fn() };
  camera = { getVideoTracks: () => [track] };
});

test('the stream is withheld until a frame of its own track has been processed', async () => {
  const onStream = jest.fn();
  effects.start(camera, 'blur').then(onStream);
  await jest.advanceTimersByTimeAsync(0);

  nativeModule.onFirstFrame.emit({ trackId: 'previous-track' });
  await jest.advanceTimersByTimeAsync(0);
  expect(onStream).not.toHaveBeenCalled();

  nativeModule.onFirstFrame.emit({ trackId: track.id });
  await jest.advanceTimersByTimeAsync(0);
  expect(onStream).toHaveBeenCalledWith(camera);
});

test('the first frame already has the scene', async () => {
  let firstFrameSettings;
  track._setVideoEffects.mockImplementation(() => {
    firstFrameSettings = { ...settings };
    nativeModule.onFirstFrame.emit({ trackId: track.id });
  });

  await Promise.all([effects.start(camera, 'ridge'), jest.advanceTimersByTimeAsync(SCENE_LOAD_MS)]);

  expect(firstFrameSettings).toEqual({ isEnabled: true, sceneUri: SCENE_URI });
});

test('start rejects when the processor never runs', async () => {
  await Promise.all([
    expect(effects.start(camera, 'blur')).rejects.toThrow('delivered no frame'),
    jest.advanceTimersByTimeAsync(FIRST_FRAME_TIMEOUT_MS),
  ]);
});

test('a scene that fails to load leaves the background blurred', async () => {
  nativeModule.setScene.mockRejectedValueOnce(new Error('unreadable'));

  await expect(effects.setBackground('coast')).rejects.toThrow('unreadable');

  expect(settings).toEqual({ isEnabled: true, sceneUri: null });
});

test.each([
  ['blur', true],
  ['none', false],
])('choosing %s while a scene loads overrides the scene', async (background, isEnabled) => {
  await Promise.all([
    effects.setBackground('coast'),
    effects.setBackground(background),
    jest.advanceTimersByTimeAsync(SCENE_LOAD_MS),
  ]);

  expect(settings).toEqual({ isEnabled, sceneUri: null });
});

test('stop does not reveal the room', async () => {
  await effects.setBackground('blur');

  await effects.stop();

  expect(settings.isEnabled).toBe(true);
});
