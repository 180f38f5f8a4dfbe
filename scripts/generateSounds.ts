import { mkdirSync, writeFileSync } from 'node:fs';

const SAMPLE_RATE = 24_000;
const OUTPUT_DIRECTORY = 'assets/sounds';
/** Without a fade, the edges of a tone are heard as pops. */
const FADE_SEC = 0.004;

function renderSamples(durationMs: number, getSample: (timeSec: number) => number): number[] {
  return Array.from({ length: (durationMs * SAMPLE_RATE) / 1000 }, (_, index) =>
    getSample(index / SAMPLE_RATE),
  );
}

function createSilence(durationMs: number): number[] {
  return renderSamples(durationMs, () => 0);
}

/** The third harmonic makes a tone audible on a small speaker outdoors. */
function createTone(frequencyHz: number, durationMs: number): number[] {
  return renderSamples(durationMs, timeSec => {
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const envelope = Math.min(1, timeSec / FADE_SEC, (durationMs / 1000 - timeSec) / FADE_SEC);
    return envelope * (0.4 * Math.sin(phase) + 0.08 * Math.sin(3 * phase));
  });
}

/** A switch contact: a resonance that decays within milliseconds. */
function createClick(): number[] {
  return renderSamples(
    14,
    timeSec => 0.8 * Math.exp(-timeSec * 450) * Math.sin(2 * Math.PI * 2200 * timeSec),
  );
}

/** The hiss of a radio before its squelch closes, as a sum of partials across the voice band. */
function createHiss(durationMs: number): number[] {
  const partials = Array.from({ length: 400 }, (_, index) => ({
    frequencyHz: 500 + index * 7,
    phase: index ** 3,
  }));
  return renderSamples(durationMs, timeSec => {
    const sum = partials.reduce(
      (total, { frequencyHz, phase }) =>
        total + Math.sin(2 * Math.PI * frequencyHz * timeSec + phase),
      0,
    );
    return 0.011 * sum * Math.exp(-timeSec * 7);
  });
}

/** Two bursts of a two-tone warble and a pause, 2 s in all. */
function createRing(): number[] {
  const burst = Array.from({ length: 8 }, (_, index) =>
    createTone(index % 2 ? 1480 : 1175, 50),
  ).flat();
  return [...burst, ...createSilence(200), ...burst, ...createSilence(1000)];
}

/** A rising sweep. It stays above the first formant of speech, and so masks little of a voice. */
function createSweep(durationMs: number): number[] {
  const [startHz, endHz, durationSec] = [1500, 3200, durationMs / 1000];
  return renderSamples(durationMs, timeSec => {
    const meanHz = startHz + ((endHz - startHz) * timeSec) / durationSec / 2;
    const envelope = Math.min(1, timeSec / FADE_SEC, (durationSec - timeSec) / FADE_SEC);
    return 0.7 * envelope * Math.sin(2 * Math.PI * meanHz * timeSec);
  });
}

/** A struck bar with a soft octave. `noteNumber` is a MIDI note. */
function getChimeSample(noteNumber: number, timeSec: number, decayRate: number): number {
  const phase = 2 * Math.PI * 440 * 2 ** ((noteNumber - 69) / 12) * timeSec;
  const envelope =
    timeSec < 0 ? 0 : Math.min(1, timeSec / FADE_SEC) * Math.exp(-timeSec * decayRate);
  return envelope * (Math.sin(phase) + 0.35 * envelope * Math.sin(2 * phase));
}

/** Arpeggios of D, B minor, G and A over their roots, then a D major chord that rings out. */
function createSplashTune(): number[] {
  const stepSec = 0.22;
  const bars = [
    { root: 50, melody: [62, 69, 74, 76, 78, 76, 74, 69] },
    { root: 47, melody: [62, 66, 71, 74, 78, 74, 71, 66] },
    { root: 43, melody: [62, 67, 71, 74, 79, 78, 74, 71] },
    { root: 45, melody: [64, 69, 73, 76, 81, 79, 78, 76] },
  ];
  const notes = [
    ...bars.flatMap(({ root, melody }, barIndex) => [
      { noteNumber: root, step: barIndex * 8, decayRate: 1.2 },
      ...melody.map((noteNumber, index) => ({
        noteNumber,
        step: barIndex * 8 + index,
        decayRate: 4,
      })),
    ]),
    ...[50, 66, 69, 74].map((noteNumber, index) => ({
      noteNumber,
      step: 32 + index / 5,
      decayRate: 1.8,
    })),
  ];
  return renderSamples(10_000, timeSec =>
    notes.reduce(
      (sum, { noteNumber, step, decayRate }) =>
        sum + 0.19 * getChimeSample(noteNumber, timeSec - step * stepSec, decayRate),
      0,
    ),
  );
}

function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples, sample => sample * 32_767).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const SOUNDS = {
  granted: [createClick(), createTone(1320, 30), createTone(1760, 45)],
  denied: [createTone(330, 110), createSilence(50), createTone(330, 160)],
  warning: [createTone(1040, 45), createSilence(70), createTone(1040, 45)],
  ended: [createHiss(110), createClick()],
  disconnected: [createTone(880, 100), createTone(660, 100), createTone(440, 180)],
  interrupted: [
    createTone(1320, 60),
    createTone(520, 60),
    createTone(1320, 60),
    createTone(520, 90),
  ],
  emergency: [createSweep(90), createSweep(90), createSweep(90)],
  alarm: Array.from({ length: 10 }, () => createSweep(300)),
  alert: [createRing(), createRing(), createRing()],
  splash: [createSplashTune()],
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, segments] of Object.entries(SOUNDS)) {
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${name}.wav`,
    encodeWav([...segments.flat(), ...createSilence(30)]),
  );
}
