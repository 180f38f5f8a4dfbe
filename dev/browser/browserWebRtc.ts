import type { WebRtc } from '../../src/platform/webRtc';
import { BrowserVideoView } from './BrowserVideoView';

function playIncomingAudio({ track }: RTCTrackEvent): void {
  if (track.kind === 'audio') {
    const element = document.body.appendChild(new Audio());
    element.autoplay = true;
    element.srcObject = new MediaStream([track]);
    track.addEventListener('ended', () => element.remove());
  }
}

export const browserWebRtc: WebRtc = {
  VideoView: BrowserVideoView,

  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', playIncomingAudio);
    return connection;
  },

  getUserMedia: constraints => navigator.mediaDevices.getUserMedia(constraints),

  releaseStream: stream => stream.getTracks().forEach(track => track.stop()),

  listVideoDecoders: () => RTCRtpReceiver.getCapabilities('video')?.codecs ?? [],

  // `sessionStorage.willPromptOnPlayback = true` imitates an iPhone.
  willPromptOnPlayback: () =>
    Promise.resolve(sessionStorage.getItem('willPromptOnPlayback') === 'true'),

  hasPermission: async name => (await navigator.permissions.query({ name })).state === 'granted',

  // A browser prompts only when a capture starts.
  async requestPermission(device) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        device === 'camera' ? { video: true } : { audio: true },
      );
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch {
      return false;
    }
  },
};
