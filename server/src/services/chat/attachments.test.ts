import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { insertMessageHistory } from '../../../test/insertMessageHistory.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { createTestChat } from '../../../test/TestChatMember.js';
import { createCategoryConditions, messages } from '../../db/tables/messages.js';

const VOICE_ROLE = { type: 'voice', durationMs: 4000, waveform: [0, 50, 100] };
const POSTER_ROLE = { type: 'poster', durationMs: 4000 };

const server = await startTestServer();
afterAll(() => server.stop());

const CONTENTS = {
  'photo.png': await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer(),
  'video.avi': Buffer.from('RIFF0000AVI LIST'),
  'voice.wav': Buffer.from('RIFF0000WAVEfmt '),
  'notes.txt': Buffer.from('Notes'),
};

async function uploadAttachment({ user }, fileName, role) {
  const { url } = (await user.uploadFile(CONTENTS[fileName], fileName)).body;
  return { url, role };
}

describe('roles', () => {
  it('keeps the waveform and duration of a voice message', async () => {
    const { host } = await createTestChat(server);
    const attachments = [await uploadAttachment(host, 'voice.wav', VOICE_ROLE)];

    await host.sendMessage('', { attachments });

    expect((await host.listMessages()).items[0].attachments).toMatchObject(attachments);
  });

  it.each([
    ['a voice message over 5 minutes', { ...VOICE_ROLE, durationMs: 300_001 }],
    ['a poster without a video', POSTER_ROLE],
  ])('rejects %s', async (_name, role) => {
    const { host } = await createTestChat(server);
    const attachments = [await uploadAttachment(host, 'voice.wav', role)];

    await expect(host.sendMessage('', { attachments })).rejects.toThrow('invalid_request');
  });
});

describe('categories', async () => {
  const { roomId, host } = await createTestChat(server);
  await insertMessageHistory(server.db, roomId, host.user.id, 2000);
  const attachmentsByBody = {
    Photo: [await uploadAttachment(host, 'photo.png')],
    Video: [
      await uploadAttachment(host, 'video.avi'),
      await uploadAttachment(host, 'photo.png', POSTER_ROLE),
    ],
    Voice: [await uploadAttachment(host, 'voice.wav', VOICE_ROLE)],
    Notes: [await uploadAttachment(host, 'notes.txt')],
    'See example.com': [],
    'пример.рф': [],
    'Done. At 10.30 then.': [],
  };
  for (const [body, attachments] of Object.entries(attachmentsByBody)) {
    await host.sendMessage(body, { attachments });
  }
  await server.db.execute(sql`analyze messages`);

  it.each([
    ['photos', ['Video', 'Photo']],
    ['files', ['Notes']],
    ['links', ['пример.рф', 'See example.com']],
  ])('lists only the messages with %s', async (category, expectedBodies) => {
    expect(await host.listBodies({ category })).toEqual(expectedBodies);
  });

  it('continues from the cursor', async () => {
    const { nextCursor: cursor } = await host.listMessages({ category: 'photos', limit: 1 });

    expect(await host.listBodies({ category: 'photos', cursor })).toEqual(['Photo']);
  });

  it.each(['photos', 'files', 'links'])('has an index for %s', async category => {
    const plan = await server.db.execute(sql`
      explain select id from messages
      where room_id = ${roomId} and ${createCategoryConditions(messages)[category]}
      order by sequence desc limit 100`);

    expect(JSON.stringify(plan)).toContain(`messages_${category}_index`);
  });

  it('omits an expired message', async () => {
    const chat = await createTestChat(server, { messageTtlSec: 3600 });
    await chat.host.sendMessage('See example.com');

    server.clock.advance(3_600_000);

    expect(await chat.host.listBodies({ category: 'links' })).toEqual([]);
  });
});
