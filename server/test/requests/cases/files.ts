import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createSlideDeck, SLIDE_COUNT } from '../../../dev/samplePdf.js';
import { transcriptSegments } from '../../../src/db/tables/recordings.js';
import { hashSha256 } from '../../../src/lib/hash.js';
import { findDocument } from '../../../src/repositories/documents.js';
import { findSentMessage } from '../../../src/repositories/messages.js';
import { insertRecording } from '../../../src/repositories/recordings.js';
import { getFileId, type MediaFile } from '../../../src/schemas/files.js';
import type { RecordingExport } from '../../../src/schemas/recordings.js';
import { getAudioPath } from '../../../src/services/files/recordingFiles.js';
import { toRecordingPath } from '../../recordings.js';
import type { CaseFixture, RequestCase } from '../requestCase.js';

const SLIDE_DECK = { content: createSlideDeck(), fileName: 'slides.pdf' };
const POINT = { x: 0.5, y: 0.5 };
const AUDIO = Buffer.alloc(100_000);
const SEGMENT_COUNT = 100;

async function uploadDocument({ actor }: CaseFixture) {
  const response = await actor.uploadFile(SLIDE_DECK.content, SLIDE_DECK.fileName).expect(201);
  return { fileUrl: (response.body as MediaFile).url, pageCount: SLIDE_COUNT };
}

async function buildAttachment(fixture: CaseFixture) {
  const { fileUrl } = await uploadDocument(fixture);
  return { clientMessageId: randomUUID(), body: '', attachments: [{ url: fileUrl }] };
}

async function postAttachment(fixture: CaseFixture) {
  const { actor, roomId, server } = fixture;
  const content = await buildAttachment(fixture);
  const socket = await fixture.getSocket();
  await socket.request({ type: 'chat.send', roomId, ...content });
  return { messageId: (await findSentMessage(server.db, actor.id, content.clientMessageId))?.id };
}

async function ensureDocument(fixture: CaseFixture) {
  const document = await findDocument(fixture.server.db, fixture.roomId);
  if (document) {
    return { documentId: document.id, pageIndex: 0 };
  }
  const upload = await uploadDocument(fixture);
  const socket = await fixture.getSocket();
  await socket.request({ type: 'doc.open', roomId: fixture.roomId, ...upload });
  return { documentId: getFileId(upload.fileUrl), pageIndex: 0 };
}

async function buildStroke(fixture: CaseFixture) {
  const segment = { strokeId: randomUUID(), color: 'blue', offset: 0, points: [POINT] };
  return { ...(await ensureDocument(fixture)), segment };
}

async function drawStroke(fixture: CaseFixture) {
  const { segment, ...page } = await buildStroke(fixture);
  const socket = await fixture.getSocket();
  await socket.request({ type: 'doc.ink', roomId: fixture.roomId, ...page, segment });
  return page;
}

/** Stores what processing would, because mixing audio takes seconds. */
async function createRecording({ server, roomId, host }: CaseFixture) {
  const { id: recordingId } = await insertRecording(server.db, {
    roomId,
    state: 'ready',
    aiState: 'ready',
    audioSha256: hashSha256(AUDIO),
    createdAt: server.clock.now(),
  });
  const segment = { recordingId, speakerId: host.id, speakerNumber: 1, text: 'Doors open at six.' };
  await server.db.insert(transcriptSegments).values(
    Array.from({ length: SEGMENT_COUNT }, (_, index) => ({
      ...segment,
      segmentIndex: index,
      startSec: index,
    })),
  );
  const audioPath = getAudioPath(server.context.storage, { roomId, recordingId });
  await mkdir(path.dirname(audioPath), { recursive: true });
  await writeFile(audioPath, AUDIO);
  return { roomId, recordingId };
}

async function describeExport(fixture: CaseFixture) {
  const key = await createRecording(fixture);
  const response = await fixture.actor.get(`${toRecordingPath(key)}/export`).expect(200);
  return { ...key, verificationHash: (response.body as RecordingExport).verificationHash };
}

export const fileCases: RequestCase[] = [
  { name: 'uploadFile', input: SLIDE_DECK },
  { name: 'chat.send', variant: 'with an attachment', prepare: buildAttachment },
  { name: 'checkUpload', input: { sizeBytes: 1_000_000 } },
  { name: 'getUsage' },
  { name: 'deleteLargeMessage', prepare: postAttachment },

  { name: 'doc.open', prepare: uploadDocument },
  { name: 'doc.close', prepare: ensureDocument },
  { name: 'doc.page', prepare: ensureDocument },
  { name: 'doc.pointer', input: { point: POINT }, prepare: ensureDocument },
  { name: 'doc.ink', prepare: buildStroke },
  { name: 'doc.undo', prepare: drawStroke },
  { name: 'doc.clear', prepare: drawStroke },

  { name: 'getRecording', prepare: createRecording },
  { name: 'downloadRecordingAudio', prepare: createRecording },
  { name: 'issueShareLink', prepare: createRecording },
  { name: 'getRecordingExport', prepare: createRecording },
  { name: 'downloadRecordingExport', prepare: describeExport },
];
