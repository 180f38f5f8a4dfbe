import { createPublicKey, type KeyObject, sign } from 'node:crypto';
import { open, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import type { ServerContext } from '../../context.js';
import type { RecordingRow } from '../../db/tables/recordings.js';
import { ApiError } from '../../errors.js';
import { hashSha256 } from '../../lib/hash.js';
import { insertExport, listExports } from '../../repositories/recordingExports.js';
import type { ExportKey, RecordingExport, RecordingKey } from '../../schemas/recordings.js';
import { getAudioPath } from '../files/recordingFiles.js';
import {
  getRecordingUrl,
  loadRecordingTexts,
  requireAudio,
  requireRecording,
} from './recordingViews.js';
import { toReadableTexts } from './textViews.js';

export const PUBLIC_KEY_PATH = '/.well-known/squelch-export-key.pem';

const AUDIO_FILE_NAME = 'audio.m4a';
const EXPORT_RATE_LIMIT = { name: 'exports', maxCount: 30, windowSec: 600 };

function requireSigningKey({ exportSigningKey }: ServerContext): KeyObject {
  if (!exportSigningKey) {
    throw new ApiError('export_not_configured', 'EXPORT_SIGNING_KEY_FILE is not set');
  }
  return exportSigningKey;
}

export function getPublicKeyPem(context: ServerContext): string {
  return createPublicKey(requireSigningKey(context))
    .export({ type: 'spki', format: 'pem' })
    .toString();
}

function encodeLines(lines: string[]): Buffer {
  return Buffer.from(lines.map(line => `${line}\n`).join(''));
}

/** Any change to these bytes changes the verification hash of every recording. */
async function createTextFiles(
  { config, db }: ServerContext,
  recording: RecordingRow,
): Promise<Record<string, Buffer>> {
  const { id, roomName, createdAt, durationSec } = recording;
  const { summary, chapters, transcript, omissionNotes } = toReadableTexts(
    await loadRecordingTexts(db, recording, 'recorded'),
  );
  return {
    'recording.json': encodeLines([
      JSON.stringify({ id, roomName, createdAt, durationSec }, null, 2),
    ]),
    'summary.txt': encodeLines(summary ? [summary, ...omissionNotes] : []),
    'chapters.txt': encodeLines(chapters.map(({ time, title }) => `[${time}] ${title}`)),
    'transcript.txt': encodeLines([
      ...omissionNotes,
      ...transcript.map(({ time, speakerName, text }) => `[${time}] ${speakerName}: ${text}`),
    ]),
    'README.txt': encodeLines([
      'To check that nothing in this export has changed, download the public key of the server',
      `that you trust, such as ${config.PUBLIC_URL}${PUBLIC_KEY_PATH}, and run:`,
      '',
      'openssl pkeyutl -verify -pubin -inkey squelch-export-key.pem -rawin -in manifest.sha256 -sigfile manifest.sig',
      'shasum -a 256 -c manifest.sha256',
      '',
      'The verification hash that Squelch shows is the output of: shasum -a 256 manifest.sha256',
    ]),
  };
}

/** The result depends only on the stored recording, so the hash is known before the download. */
async function prepareExport(context: ServerContext, userId: string, key: RecordingKey) {
  const { recording } = await requireRecording(context.db, userId, key, 'view');
  const signingKey = requireSigningKey(context);
  const textFiles = await createTextFiles(context, recording);
  const manifest = encodeLines([
    `${requireAudio(recording)}  ${AUDIO_FILE_NAME}`,
    ...Object.entries(textFiles).map(([name, content]) => `${hashSha256(content)}  ${name}`),
  ]);
  return {
    recording,
    name: `squelch-recording-${recording.createdAt.toISOString().slice(0, 10)}.zip`,
    verificationHash: hashSha256(manifest),
    files: {
      ...textFiles,
      'manifest.sha256': manifest,
      'manifest.sig': sign(null, manifest, signingKey),
    },
  };
}

export async function describeExport(
  context: ServerContext,
  userId: string,
  key: RecordingKey,
): Promise<RecordingExport> {
  const { recording, name, verificationHash, files } = await prepareExport(context, userId, key);
  const audioStats = await stat(getAudioPath(context.storage, key));
  const issuedExports = await listExports(context.db, recording.id);
  return {
    url: `${getRecordingUrl(recording)}/export/${verificationHash}`,
    name,
    sizeBytes: Object.values(files).reduce((sum, file) => sum + file.length, audioStats.size),
    verificationHash,
    earlierExports: issuedExports
      .filter(row => row.verificationHash !== verificationHash)
      .map(row => ({
        verificationHash: row.verificationHash,
        issuedAt: row.issuedAt.toISOString(),
      })),
  };
}

export async function createExportArchive(
  context: ServerContext,
  userId: string,
  key: ExportKey,
): Promise<{ name: string; stream: Readable }> {
  await context.rateLimiter.consume(EXPORT_RATE_LIMIT, userId);
  const { name, verificationHash, files } = await prepareExport(context, userId, key);
  if (verificationHash !== key.verificationHash) {
    throw new ApiError('not_found', 'The recording has changed since verificationHash was issued');
  }
  const issuedAt = context.clock.now();
  await insertExport(context.db, { recordingId: key.recordingId, verificationHash, issuedAt });
  const audioFile = await open(getAudioPath(context.storage, key));
  const audioStream = audioFile.createReadStream();
  const archive = new ZipFile();
  const stream = archive.outputStream as Readable;
  // yazl propagates neither a read error nor a cancelled download.
  audioStream.once('error', error => stream.destroy(error));
  stream.once('close', () => audioStream.destroy());

  archive.addReadStream(audioStream, AUDIO_FILE_NAME, { compress: false });
  Object.entries(files).forEach(([fileName, content]) => archive.addBuffer(content, fileName));
  archive.end();
  return { name, stream };
}
