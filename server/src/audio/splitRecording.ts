import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readRecording } from '../relay/recording/readRecording.js';
import { splitSpeech } from './splitSpeech.js';

interface SplitInput {
  packetDirectory: string;
  durationSec: number;
  outputDirectory: string;
}

interface SegmentFile {
  speakerId: string;
  startSec: number;
  wavPath: string;
}

/** Writes each stretch of one speaker's speech as a WAV file. Returns them in time order. */
export async function splitRecording({
  packetDirectory,
  durationSec,
  outputDirectory,
}: SplitInput): Promise<SegmentFile[]> {
  const segments: SegmentFile[] = [];
  for await (const { wav, ...segment } of splitSpeech(
    readRecording(packetDirectory),
    durationSec,
  )) {
    const wavPath = path.join(outputDirectory, `${segments.length}.wav`);
    await writeFile(wavPath, wav);
    segments.push({ ...segment, wavPath });
  }
  return segments.sort((first, second) => first.startSec - second.startSec);
}
