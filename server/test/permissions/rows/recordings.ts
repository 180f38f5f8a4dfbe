import { randomUUID } from 'node:crypto';

import { insertRecording } from '../../../src/repositories/recordings.js';
import { sendMessage } from '../../../src/services/chat/sending.js';
import { ALL_ROLES, MODERATORS, type PermissionRow, type RoomFixture } from '../permissionRow.js';

/** The recording has no audio, so operations that need it fail after the permission check. */
async function createRecording({ server, roomId }: RoomFixture) {
  const { id } = await insertRecording(server.db, {
    roomId,
    state: 'ready',
    aiState: 'ready',
    createdAt: server.clock.now(),
  });
  return { recordingId: id };
}

async function askAssistant({ server, roomId }: RoomFixture, authorId: string) {
  const question = { clientMessageId: randomUUID(), body: '@assistant Which gate?' };
  const message = await sendMessage(server.context, authorId, roomId, question);
  return { messageId: message?.id };
}

const memberRule = { allowed: ALL_ROLES, prepare: createRecording };
const moderatorRule = { allowed: MODERATORS, prepare: createRecording };

export const rows: PermissionRow[] = [
  { name: 'listRecordings', allowed: ALL_ROLES },
  { name: 'startRecording', allowed: MODERATORS },
  {
    name: 'startRecording',
    variant: 'in an encrypted room',
    room: { encrypted: true },
    allowed: [],
  },
  { name: 'stopRecording', allowed: MODERATORS },
  { name: 'getRecording', ...memberRule },
  { name: 'downloadRecordingAudio', ...memberRule, allowedCode: 'recording_not_ready' },
  { name: 'translateRecording', ...memberRule, input: { language: 'es' } },
  { name: 'getRecordingExport', ...memberRule, allowedCode: 'export_not_configured' },
  {
    name: 'downloadRecordingExport',
    ...memberRule,
    input: { verificationHash: '0'.repeat(64) },
    allowedCode: 'export_not_configured',
  },
  { name: 'deleteRecording', ...moderatorRule },
  { name: 'retryRecording', ...moderatorRule },
  { name: 'issueShareLink', ...moderatorRule, allowedCode: 'recording_not_ready' },
  { name: 'revokeShareLink', ...moderatorRule },
  {
    name: 'retryAssistantQuestion',
    allowed: ALL_ROLES,
    prepare: fixture => askAssistant(fixture, fixture.actor.id),
  },
  {
    name: 'retryAssistantQuestion',
    variant: 'of another author',
    allowed: [],
    prepare: fixture => askAssistant(fixture, fixture.otherMember.id),
  },
];
