import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import type { Sound } from '../../../platform/soundPlayer';
import { SerialQueue } from '../../../utils/SerialQueue';
import { selectIsMediaConnected } from '../../base/mediaSession/mediaSessionSlice';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { selectIsMicrophoneOn } from '../../call/callSelectors';
import { selectPodiumRoom } from '../podiumSlice';
import { fetchImage, fetchMusic } from './splashDownloads';
import { imageDownloaded, selectSplashPlayback, splashTimedOut } from './splashSlice';

/** Low enough for a host to speak over. */
const MAX_VOLUME = 0.6;
const FADE_DURATION_MS = 1500;
const VOLUME_INTERVAL_MS = 100;

/** An open microphone would send the music to the audience a second time. */
function selectVolume(state: RootState): number {
  return state.splash.isMuted || selectIsMicrophoneOn(state) ? 0 : MAX_VOLUME;
}

function selectClosingImageUrl(state: RootState) {
  return selectIsMediaConnected(state) ? selectPodiumRoom(state)?.splashEndUrl : null;
}

async function playUntil(listenerApi: ListenerApi, sound: Sound | void, endsAtMs: number) {
  sound?.setVolume(selectVolume(listenerApi.getState()));
  sound?.play();
  while (Date.now() < endsAtMs) {
    const fadeRatio = Math.min(1, (endsAtMs - Date.now()) / FADE_DURATION_MS);
    sound?.setVolume(selectVolume(listenerApi.getState()) * Math.max(0, fadeRatio));
    await listenerApi.delay(VOLUME_INTERVAL_MS);
  }
}

export function addSplashListeners(startListening: StartListening): void {
  const musicQueue = new SerialQueue();
  const imageQueue = new SerialQueue();

  // Listeners download the music as they arrive, instead of all at once when the broadcast starts.
  startListening({
    predicate: matchChange(
      state => selectIsMediaConnected(state) && selectPodiumRoom(state)?.splashMusicUrl,
    ),
    async effect(_action, listenerApi) {
      const state = listenerApi.getState();
      if (selectIsMediaConnected(state)) {
        await musicQueue.run(() => fetchMusic(listenerApi.extra, selectPodiumRoom(state)));
      }
    },
  });

  // The same applies to the closing image and the end of the broadcast.
  startListening({
    predicate: matchChange(selectClosingImageUrl),
    async effect(_action, { dispatch, extra, getState }) {
      const url = selectClosingImageUrl(getState());
      const uri = url && (await imageQueue.run(() => fetchImage(extra, url)));
      if (url && uri) {
        dispatch(imageDownloaded({ url, uri }));
      }
    },
  });

  startListening({
    predicate: matchChange(selectSplashPlayback),
    async effect(_action, listenerApi) {
      const { cancelActiveListeners, dispatch, extra, throwIfCancelled } = listenerApi;
      cancelActiveListeners();
      const playback = selectSplashPlayback(listenerApi.getState());
      if (!playback) {
        return;
      }
      const endsAtMs = Date.now() + playback.remainingMs;
      const sound = await musicQueue
        .run(() => fetchMusic(extra, selectRoom(listenerApi.getState(), playback.roomId)))
        .then(source => extra.services.soundPlayer.loadSound(source))
        .catch(extra.services.crashReporter.reportError);
      try {
        throwIfCancelled();
        await playUntil(listenerApi, sound, endsAtMs);
        dispatch(splashTimedOut());
      } finally {
        sound?.release();
      }
    },
  });
}
