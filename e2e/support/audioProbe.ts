const FRAME_DURATION_MS = 10;

/**
 * Runs in the page. The microphone becomes a tone generator, and `window.audioProbe` records the
 * tone of each decoded 10 ms frame and each sound that the app plays. Use multiples of 400 Hz.
 */
function installAudioProbe({ toneHz, captureDelayMs }) {
  const audioContext = new AudioContext({ latencyHint: 'interactive' });
  const oscillator = new OscillatorNode(audioContext, { frequency: toneHz });
  const gain = oscillator.connect(new GainNode(audioContext, { gain: 0.3 }));
  oscillator.start();
  const probe = {
    audioContext,
    oscillator,
    gain,
    frames: [],
    sounds: [],
    connections: [],
    onSound: undefined,
    onSamples: undefined,
  };
  window.audioProbe = probe;

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async constraints => {
    const stream = await getUserMedia(constraints);
    for (const deviceTrack of stream.getAudioTracks()) {
      deviceTrack.stop();
      stream.removeTrack(deviceTrack);
      stream.addTrack(
        gain.connect(audioContext.createMediaStreamDestination()).stream.getAudioTracks()[0],
      );
      await new Promise(resolve => setTimeout(resolve, captureDelayMs));
    }
    return stream;
  };

  async function recordFrames(track) {
    let index = 0;
    for await (const frame of new MediaStreamTrackProcessor({ track, maxBufferSize: 1000 })
      .readable) {
      const samples = new Float32Array(frame.numberOfFrames);
      frame.copyTo(samples, { planeIndex: 0, format: 'f32-planar' });
      probe.onSamples?.(samples, frame.timestamp / 1000);
      if (samples.some(sample => Math.abs(sample) > 0.05)) {
        const crossingCount = samples.filter(
          (sample, index) => sample * samples[index - 1] < 0,
        ).length;
        const frequencyHz = (crossingCount * frame.sampleRate) / samples.length / 2;
        // A busy page reads a frame late, while its audio has already been played.
        const decodedAtMs = Math.round(Date.now() - performance.now() + frame.timestamp / 1000);
        probe.frames.push({
          index,
          decodedAtMs,
          timeMs: Date.now(),
          toneHz: Math.round(frequencyHz / 400) * 400,
        });
      }
      frame.close();
      index += 1;
    }
  }

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      probe.connections.push(this);
      this.addEventListener('track', ({ track }) => track.kind === 'audio' && recordFrames(track));
    }
  };

  const playElement = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    const name = /sounds\/(\w+)\./.exec(this.src)?.[1];
    if (name) {
      probe.sounds.push({ name, timeMs: Date.now() });
      probe.onSound?.(name);
    }
    return playElement.call(this);
  };
}

/** Returns the `openPhone` options that install the probe. */
export function withAudioProbe(toneHz: number, { captureDelayMs = 0 } = {}) {
  return { prepare: page => page.addInitScript(installAudioProbe, { toneHz, captureDelayMs }) };
}

/** Returns the times of the decoded frames that held `toneHz`. */
export function listToneTimes({ page }, toneHz: number): Promise<number[]> {
  return page.evaluate(
    expectedHz =>
      window.audioProbe.frames
        .filter(frame => frame.toneHz === expectedHz)
        .map(frame => frame.timeMs),
    toneHz,
  );
}

export async function getToneDurationMs(phone, toneHz: number): Promise<number> {
  return (await listToneTimes(phone, toneHz)).length * FRAME_DURATION_MS;
}

export function setMicrophoneTone({ page }, toneHz: number) {
  return page.evaluate(
    frequencyHz => void (window.audioProbe.oscillator.frequency.value = frequencyHz),
    toneHz,
  );
}

export function listSounds({ page }): Promise<string[]> {
  return page.evaluate(() => window.audioProbe.sounds.map(sound => sound.name));
}

/** Reads `field` from the first entry that has it, in the newest connection's statistics. */
function readStatistic({ page }, type: string, field: string): Promise<number | undefined> {
  return page.evaluate(
    async query => {
      const report = await window.audioProbe.connections.at(-1).getStats();
      const entries = [...report.values()].filter(entry => entry.type === query.type);
      return entries.find(entry => query.field in entry)?.[query.field];
    },
    { type, field },
  );
}

export async function getSentPacketCount(phone): Promise<number> {
  return (await readStatistic(phone, 'outbound-rtp', 'packetsSent')) ?? 0;
}

export function getEncoderBitrate(phone) {
  return readStatistic(phone, 'outbound-rtp', 'targetBitrate');
}

export function getSendEstimate(phone) {
  return readStatistic(phone, 'candidate-pair', 'availableOutgoingBitrate');
}
