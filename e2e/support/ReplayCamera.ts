import { VideoUplinkClient } from '../../server/dev/VideoUplinkClient.js';
import videoBitrates from '../../src/media/videoBitrates.json' with { type: 'json' };
import { addVideoProbe } from './videoProbe.js';

const FRAME_RATE = 15;
const LAYERS = [
  { width: 240, height: 136, bitrate: videoBitrates.camera[0] },
  { width: 480, height: 270, bitrate: videoBitrates.camera[1] },
  { width: 960, height: 540, bitrate: videoBitrates.camera[2] },
];

/** Runs in the page. Returns the frames of each layer in base64. Only the first is a key frame. */
async function encodeCamera({ layers, frameRate, frameCount }) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { ...layers.at(-1), frameRate },
  });
  const clip = layers.map(() => []);
  const encoders = layers.map((layer, index) => {
    const encoder = new VideoEncoder({
      error: reportError,
      output(chunk) {
        const bytes = new Uint8Array(chunk.byteLength);
        chunk.copyTo(bytes);
        clip[index].push(btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join('')));
      },
    });
    encoder.configure({ ...layer, codec: 'vp8', framerate: frameRate, bitrateMode: 'constant' });
    return encoder;
  });
  const [track] = stream.getVideoTracks();
  const reader = new MediaStreamTrackProcessor({ track }).readable.getReader();
  for (let index = 0; index < frameCount; index += 1) {
    const { value: frame } = await reader.read();
    encoders.forEach(encoder => encoder.encode(frame));
    frame.close();
  }
  await Promise.all(encoders.map(encoder => encoder.flush()));
  return clip;
}

/** Encodes the video probe's camera as three layers of real VP8, for `ReplayCamera`. */
export async function recordClip(browser, previewUrl, { colorName, durationSec, grain }) {
  const page = await browser.newPage();
  await addVideoProbe(page, colorName, { grain, frameRate: FRAME_RATE });
  // WebCodecs needs a secure origin, which the loopback address is.
  await page.route(previewUrl, route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(previewUrl);
  const clip = await page.evaluate(encodeCamera, {
    layers: LAYERS,
    frameRate: FRAME_RATE,
    frameCount: durationSec * FRAME_RATE,
  });
  await page.close();
  return clip.map(frames => frames.map(frame => Buffer.from(frame, 'base64')));
}

/** A Node participant's camera. It loops a clip, and restarts a layer to supply a key frame. */
export class ReplayCamera extends VideoUplinkClient {
  #positions = LAYERS.map(() => 0);
  #layerCount = LAYERS.length;
  #timer = setInterval(() => this.#sendFrames(), 1000 / FRAME_RATE);
  #clip;

  /** Pauses layers as `socket`, the participant's `TestSocket`, is told to. */
  constructor(clip, socket) {
    super({ layerCount: LAYERS.length });
    this.#clip = clip;
    this.on('keyFrameRequested', layer => (this.#positions[layer] = 0));
    socket.socket.on('message', () => {
      const event = socket.events.at(-1);
      if (event.type === 'video.demand') {
        this.#layerCount = event.layerCount;
        this.#positions.fill(0, event.layerCount);
      }
    });
  }

  close() {
    clearInterval(this.#timer);
    super.close();
  }

  #sendFrames() {
    if (this.isConnected) {
      this.#clip.slice(0, this.#layerCount).forEach((frames, layer) => {
        this.sendFrame(layer, frames[this.#positions[layer]++ % frames.length]);
      });
    }
  }
}
