import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { findTablesContaining } from '../../../test/findTablesContaining.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { createTestChat } from '../../../test/TestChatMember.js';
import { insertRecording } from '../../repositories/recordings.js';
import { updateRoom } from '../../repositories/rooms.js';

const server = await startTestServer();
afterAll(() => server.stop());

/** Leaves the room as it is between the request and its job. */
const markDeleted = roomId => updateRoom(server.db, roomId, { deletedAt: server.clock.now() });

describe('a deleted room that has not been erased yet', () => {
  it.each(['/rooms', '/rooms/search', '/notifications', '/notification-levels'])(
    'is absent from %s',
    async path => {
      const { roomId, host, member } = await createTestChat(server, { hidden: false });
      await host.sendMessage('Gate C is open');
      expect((await member.user.get(path)).text).toContain(roomId);

      await markDeleted(roomId);

      expect((await member.user.get(path).expect(200)).text).not.toContain(roomId);
    },
  );

  it('refuses its members', async () => {
    const { roomId, member } = await createTestChat(server);

    await markDeleted(roomId);

    expect(await member.tryEvent('chat.typing')).toBe('room_not_found');
  });

  it('refuses its invites', async () => {
    const { roomId, host } = await createTestChat(server);
    const { code } = await host.user.createInvite(roomId);
    const joiner = await server.createUser();

    await markDeleted(roomId);

    expect((await joiner.post(`/invites/${code}/accept`)).body.error.code).toBe('invite_not_found');
  });

  it('serves no attachment to a member', async () => {
    const { roomId, host, member } = await createTestChat(server);
    const { body: file } = await host.user.uploadFile(Buffer.from('16:15'), 'times.txt');
    await host.sendMessage('', { attachments: [file] });

    await markDeleted(roomId);

    expect((await member.user.get(file.url)).status).toBe(404);
  });

  it('serves no shared recording', async () => {
    const { roomId } = await createTestChat(server);
    await insertRecording(server.db, {
      roomId,
      state: 'ready',
      shareToken: 'a1b2',
      shareExpiresAt: new Date('2100-01-01'),
      createdAt: server.clock.now(),
    });
    await supertest(server.url).get('/listen/a1b2').expect(200);

    await markDeleted(roomId);

    expect((await supertest(server.url).get('/listen/a1b2')).status).toBe(404);
  });

  it("is erased with its owner's account instead of passing to a member", async () => {
    const { roomId, host } = await createTestChat(server, { name: 'Night Shift' });
    await markDeleted(roomId);

    await host.user.delete('/me').expect(204);

    expect(await findTablesContaining(server.db, 'Night Shift')).toEqual([]);
  });
});

it('erases every row of a deleted room', async () => {
  const { roomId, host } = await createTestChat(server);
  const { body: file } = await host.user.uploadFile(Buffer.from('16:15'), 'times.txt');
  await host.sendMessage('Running order', { attachments: [file] });

  await host.user.delete(`/rooms/${roomId}`).expect(204);

  await expect.poll(() => findTablesContaining(server.db, roomId)).toEqual([]);
});
