import type { AudioRoute, AudioSession, AudioSessionEvent } from '../../src/platform/audioSession';

declare global {
  interface WindowEventMap {
    audioSession: CustomEvent<AudioSessionEvent>;
  }
}

function reportRoute(currentRoute: AudioRoute): Promise<void> {
  const detail: AudioSessionEvent = {
    type: 'routesChanged',
    availableRoutes: ['speaker', 'earpiece'],
    currentRoute,
  };
  window.dispatchEvent(new CustomEvent('audioSession', { detail }));
  return Promise.resolve();
}

/**
 * Reports a phone's routes, and leaves the browser's output as it is. To act as a headset or a
 * phone call: `dispatchEvent(new CustomEvent('audioSession', { detail: event }))`.
 * `sessionStorage.volume = 0.1` imitates the volume keys.
 */
export const browserAudioSession: AudioSession = {
  start: () => reportRoute('speaker'),
  stop: () => Promise.resolve(),
  setRoute: reportRoute,
  getVolume: () => Promise.resolve(Number(sessionStorage.getItem('volume') ?? 1)),
  addListener: listener => window.addEventListener('audioSession', event => listener(event.detail)),
};
