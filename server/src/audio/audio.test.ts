import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { encodeSamples, encodeTone } from '../../dev/opusFrames.js';
import { writePacketFiles } from '../../dev/storeRecording.js';
import { mixPackets } from './mixPackets.js';
import { splitRecording } from './splitRecording.js';
import { WAV_HEADER_BYTES } from './wav.js';

describe('mixPackets', () => {
  const QUARTER_SCALE = 8192;

  function createPacket(startIndex, length, value = QUARTER_SCALE) {
    return { speakerId: 'speaker', startIndex, samples: new Int16Array(length).fill(value) };
  }

  async function mixSamples(packets, sampleCount) {
    const samples = [];
    for await (const block of mixPackets(packets, sampleCount, 3)) {
      samples.push(...block.samples);
    }
    return samples;
  }

  it('fills the time without packets with silence', async () => {
    expect(await mixSamples([createPacket(5, 2)], 8)).toEqual([0, 0, 0, 0, 0, 0.25, 0.25, 0]);
  });

  it('adds simultaneous speakers', async () => {
    expect(await mixSamples([createPacket(1, 3), createPacket(3, 2)], 5)).toEqual([
      0, 0.25, 0.25, 0.5, 0.25,
    ]);
  });

  it('limits the sum of loud speakers to full scale', async () => {
    const packet = createPacket(0, 1, -32_768);

    expect(await mixSamples([packet, packet, packet], 1)).toEqual([-1]);
  });
});

describe('splitRecording', () => {
  const tone = encodeTone(400, 1000);

  /** Each utterance is `[speakerId, startSec, frames]`, and each result has a duration instead. */
  async function splitUtterances(utterances, durationSec = 60) {
    const directory = await mkdtemp(path.join(tmpdir(), 'squelch-audio-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writePacketFiles(
      directory,
      utterances.map(([speakerId, startSec, frames]) => ({ speakerId, startSec, frames })),
    );
    const segments = await splitRecording({
      packetDirectory: directory,
      outputDirectory: directory,
      durationSec,
    });
    return Promise.all(
      segments.map(async ({ speakerId, startSec, wavPath }) => [
        speakerId,
        startSec,
        ((await stat(wavPath)).size - WAV_HEADER_BYTES) / 32_000,
      ]),
    );
  }

  it('keeps overlapping speakers apart', async () => {
    expect(
      await splitUtterances([
        ['a', 1, tone],
        ['b', 1.5, tone],
      ]),
    ).toEqual([
      ['a', 1, 1],
      ['b', 1.5, 1],
    ]);
  });

  it('splits at a long pause but not at a short one', async () => {
    expect(
      await splitUtterances([
        ['a', 0, tone],
        ['a', 2, tone],
        ['a', 6, tone],
      ]),
    ).toEqual([
      ['a', 0, 3],
      ['a', 6, 1],
    ]);
  });

  it('splits continuous speech at 30 s', async () => {
    expect(await splitUtterances([['a', 0, Array(35).fill(tone).flat()]])).toEqual([
      ['a', 0, 30],
      ['a', 30, 5],
    ]);
  });

  it('omits silence', async () => {
    expect(await splitUtterances([['a', 0, encodeSamples(new Int16Array(48_000))]])).toEqual([]);
  });

  it('omits audio after the end of the recording', async () => {
    expect(await splitUtterances([['a', 1, tone]], 1.5)).toEqual([['a', 1, 0.5]]);
  });

  it('skips a payload that does not decode', async () => {
    expect(
      await splitUtterances([
        ['a', 0, [Buffer.from([0xff, 0xff])]],
        ['a', 1, tone],
      ]),
    ).toEqual([['a', 1, 1]]);
  });
});
