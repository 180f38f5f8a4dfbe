import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  FilePathTarget,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import { readRecording } from '../relay/recording/readRecording.js';
import { decodePackets } from './decodePackets.js';
import { mixPackets } from './mixPackets.js';

/** Keeps speech up to 12 kHz, and encodes twice as fast as 48 kHz. */
const SAMPLE_RATE = 24_000;
const BITRATE = 48_000;
const AAC_FRAME_LENGTH = 1024;
/** The encoder adds frames of priming and padding. */
const EXTRA_FRAME_COUNT = 8;
const WAVEFORM_LENGTH = 120;

interface MixInput {
  packetDirectory: string;
  durationSec: number;
  audioPath: string;
}

registerAacEncoder();

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Converts sums of squares to RMS levels, as a percentage of the highest. */
function toWaveform(energies: number[]): number[] {
  const maxEnergy = Math.max(...energies, Number.EPSILON);
  return energies.map(energy => Math.round(100 * Math.sqrt(energy / maxEnergy)));
}

async function writeMix({ packetDirectory, durationSec, audioPath }: MixInput) {
  const sampleCount = Math.ceil(durationSec * SAMPLE_RATE);
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(audioPath, { chunkSize: 2 ** 20 }),
  });
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: BITRATE }),
  });
  output.addAudioTrack(source, {
    maximumPacketCount: Math.ceil(sampleCount / AAC_FRAME_LENGTH) + EXTRA_FRAME_COUNT,
  });
  await output.start();

  const energies = new Array<number>(WAVEFORM_LENGTH).fill(0);
  const packets = decodePackets(readRecording(packetDirectory), durationSec, SAMPLE_RATE);
  for await (const { startIndex, samples } of mixPackets(packets, sampleCount, SAMPLE_RATE)) {
    samples.forEach((sample, index) => {
      const intervalIndex = Math.floor(((startIndex + index) * WAVEFORM_LENGTH) / sampleCount);
      energies[intervalIndex] = (energies[intervalIndex] ?? 0) + sample * sample;
    });
    const block = new AudioSample({
      data: samples,
      format: 'f32',
      numberOfChannels: 1,
      sampleRate: SAMPLE_RATE,
      timestamp: startIndex / SAMPLE_RATE,
    });
    await source.add(block);
    block.close();
  }
  await output.finalize();
  return { audioSha256: await hashFile(audioPath), waveform: toWaveform(energies) };
}

/** Writes the mix as fast-start M4A. `audioPath` appears only when it is complete. */
export async function mixRecording(input: MixInput) {
  const temporaryPath = path.join(input.packetDirectory, `${randomUUID()}.m4a`);
  try {
    const mix = await writeMix({ ...input, audioPath: temporaryPath });
    await rename(temporaryPath, input.audioPath);
    return mix;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
