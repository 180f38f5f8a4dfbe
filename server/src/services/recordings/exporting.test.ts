import { generateKeyPairSync } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { fakeAiClients } from '../../../dev/fakeAi.js';
import { createPremiumRoom, createRecording, toRecordingPath } from '../../../test/recordings.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';
import { getAudioPath } from '../files/recordingFiles.js';
import { assignSpeakerNames } from './speakerLabels.js';

const exportSigningKey = generateKeyPairSync('ed25519').privateKey;
const server = await startTestServer({ integrations: { ...fakeAiClients, exportSigningKey } });
afterAll(() => server.stop());

async function createExportedRecording() {
  const { host, member, roomId } = await createPremiumRoom(server);
  const { path } = await createRecording(server, roomId, [host, member]);
  const getExport = async () => (await host.get(`${path}/export`).expect(200)).body;
  const issuedExport = await getExport();
  await host.get(issuedExport.url).responseType('blob').expect(200);
  return { host, member, roomId, path, issuedExport, getExport };
}

describe('the verification hash', () => {
  it('stays when a speaker and the room are renamed', async () => {
    const { host, member, roomId, issuedExport, getExport } = await createExportedRecording();

    await member.patch('/me', { displayName: 'Maya' }).expect(200);
    await host.patch(`/rooms/${roomId}`, { name: 'Road Trip' }).expect(200);

    expect(await getExport()).toEqual(issuedExport);
  });

  it('is listed as an earlier one after a speaker deletes the account', async () => {
    const { member, issuedExport, getExport } = await createExportedRecording();

    await member.delete('/me').expect(204);

    expect((await getExport()).earlierExports).toMatchObject([
      { verificationHash: issuedExport.verificationHash },
    ]);
  });

  it('is the one that release 1.0 issued, also after a rename', async () => {
    const recordingId = '5d1f0c1e-7a52-4c0b-9d55-3f6f4b1a2c10';
    const upgrade = await startUpgradedServer(async database => {
      const speakerId = await database.insertUser({ display_name: 'Jonas' });
      const roomId = await database.insertRoom(speakerId);
      await database.insertRow('recordings', {
        id: recordingId,
        room_id: roomId,
        state: 'ready',
        ai_state: 'ready',
        duration_sec: 2,
        audio_sha256: 'a'.repeat(64),
        summary: 'SPEAKER_1 opens the gate.',
        created_at: '2027-01-01T10:00:00Z',
      });
      await database.insertRow('transcript_segments', {
        recording_id: recordingId,
        segment_index: 0,
        start_sec: 0,
        speaker_id: speakerId,
        speaker_number: 1,
        text: 'Gate C',
      });
      return { speakerId, key: { roomId, recordingId } };
    });
    upgrade.server.context.exportSigningKey = exportSigningKey;
    const audioPath = getAudioPath(upgrade.server.context.storage, upgrade.key);
    await mkdir(dirname(audioPath), { recursive: true });
    await writeFile(audioPath, 'audio');
    const speaker = await upgrade.server.signInUser(upgrade.speakerId);

    await speaker.patch('/me', { displayName: 'Maya' }).expect(200);

    const response = await speaker.get(`${toRecordingPath(upgrade.key)}/export`).expect(200);
    expect(response.body.verificationHash).toBe(
      '94cbb145e2a598c107c0b9071bfe8f687b44169645a1cb1eae6aadee3bf303eb',
    );
  });
});

describe('speaker names', () => {
  it('tells apart two speakers of one name in the transcript and the summary', async () => {
    const { member, path } = await createExportedRecording();

    await member.patch('/me', { displayName: 'Maya' }).expect(200);

    expect((await member.get(path)).body).toMatchObject({
      summary: expect.stringContaining('Maya (speaker 1) and Maya (speaker 2)'),
      transcript: [{ speakerName: 'Maya (speaker 1)' }, { speakerName: 'Maya (speaker 2)' }],
    });
  });

  it.each([
    [
      'names that differ in case and accents',
      ['Zoë', 'zoe'],
      ['Zoë (speaker 1)', 'zoe (speaker 2)'],
    ],
    [
      'two deleted accounts',
      [null, null],
      ['Deleted user (speaker 1)', 'Deleted user (speaker 2)'],
    ],
    [
      'a name that imitates a numbered one',
      ['Al', 'Al', 'Al (speaker 1)'],
      ['Al (speaker 1)', 'Al (speaker 2)', 'Al (speaker 1) (speaker 3)'],
    ],
  ])('numbers %s', (_title, names, expectedNames) => {
    const segments = names.map((name, index) => ({
      speakerNumber: index + 1,
      speakerId: name && `user-${index}`,
    }));
    const speakers = names.map((displayName, index) => ({ id: `user-${index}`, displayName }));

    expect([...assignSpeakerNames(segments, speakers).values()]).toEqual(expectedNames);
  });
});
