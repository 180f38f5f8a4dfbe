import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';

const OPERATOR_EMAIL = 'operator@squelch.test';

const server = await startTestServer({ variables: { OPERATOR_EMAIL } });
afterAll(() => server.stop());

async function createRoom() {
  const [host, reporter, author] = await Promise.all(
    ['Alex', 'Maya', 'Theo'].map(displayName => server.createUser({ displayName })),
  );
  const { id: roomId } = await host.createRoom({ members: [reporter, author] });
  return { host, reporter, author, roomId, path: `/rooms/${roomId}/reports` };
}

async function postMessage({ author, roomId }) {
  const socket = await author.connect();
  socket.send({ type: 'chat.send', roomId, clientMessageId: 'first', body: 'Cheap tickets' });
  return (await socket.waitForEvent('chat.ack')).message.id;
}

async function askQuestion({ author, roomId }) {
  return (await author.post(`/rooms/${roomId}/questions`, { text: 'Want tickets?' })).body.id;
}

async function createReportedRoom() {
  const room = await createRoom();
  await room.reporter
    .post(room.path, { messageId: await postMessage(room), reason: 'spam' })
    .expect(204);
  return room;
}

describe('a report of a room', () => {
  async function reportRoom(hidden) {
    const [host, cohost, stranger] = await Promise.all([1, 2, 3].map(() => server.createUser()));
    const { id: roomId } = await host.createRoom({ hidden, members: [cohost] });
    await host.moderateMember(roomId, 'role', cohost, 'cohost');
    const path = `/rooms/${roomId}/reports`;
    return { cohost, roomId, path, response: await stranger.post(path, { reason: 'spam' }) };
  }

  it('reaches the operator from a non-member', async () => {
    const { roomId } = await reportRoom(false);

    await expect
      .poll(() => server.smtpServer.mails.find(mail => mail.source.includes(roomId))?.source)
      .toContain('the room "Main Stage Crew"');
  });

  it("is not shown to the room's hosts", async () => {
    const { cohost, path } = await reportRoom(false);

    expect((await cohost.get(path)).body.items).toEqual([]);
  });

  it('does not confirm that a hidden room exists', async () => {
    const { response } = await reportRoom(true);

    expect(response.body.error.code).toBe('room_not_found');
  });
});

describe('reports', () => {
  it('shows the host a reported message and its author', async () => {
    const { host, author, path } = await createReportedRoom();

    expect((await host.get(path)).body.items).toMatchObject([
      { reason: 'spam', messageText: 'Cheap tickets', target: { userId: author.id } },
    ]);
  });

  it('mails the report to the operator', async () => {
    const { roomId } = await createReportedRoom();

    await expect
      .poll(() => server.smtpServer.mails.find(mail => mail.source.includes(roomId)))
      .toEqual({ recipients: [OPERATOR_EMAIL], source: expect.stringContaining('Cheap tickets') });
  });

  it('refuses a message of another room', async () => {
    const { reporter, path } = await createRoom();
    const messageId = await postMessage(await createRoom());

    expect((await reporter.post(path, { messageId, reason: 'spam' })).body.error.code).toBe(
      'not_found',
    );
  });

  it('shows the host a reported question and its author', async () => {
    const room = await createRoom();

    await room.reporter.post(room.path, { questionId: await askQuestion(room), reason: 'spam' });

    expect((await room.host.get(room.path)).body.items).toMatchObject([
      { questionText: 'Want tickets?', target: { userId: room.author.id } },
    ]);
  });

  it('keeps the text of a question that its author deletes', async () => {
    const room = await createRoom();
    const questionId = await askQuestion(room);
    await room.reporter.post(room.path, { questionId, reason: 'spam' });

    await room.author.delete(`/rooms/${room.roomId}/questions/${questionId}`).expect(204);

    expect((await room.host.get(room.path)).body.items).toMatchObject([
      { questionText: 'Want tickets?' },
    ]);
  });

  it('refuses a question of another room', async () => {
    const { reporter, path } = await createRoom();
    const questionId = await askQuestion(await createRoom());

    const response = await reporter.post(path, { questionId, reason: 'spam' });

    expect(response.body.error.code).toBe('not_found');
  });

  it('hides a report from the host whom it is about', async () => {
    const { host, reporter, path } = await createRoom();

    await reporter.post(path, { targetId: host.id, reason: 'harassment' }).expect(204);

    expect((await host.get(path)).body.items).toEqual([]);
  });

  it('stops listing a resolved report', async () => {
    const { host, path } = await createReportedRoom();
    const [report] = (await host.get(path)).body.items;

    await host.post(`${path}/${report.id}/resolve`);

    expect((await host.get(path)).body.items).toEqual([]);
  });
});

describe('blocks', () => {
  it('lists a person who was blocked twice once', async () => {
    const [user, blockedUser] = await Promise.all([server.createUser(), server.createUser()]);

    await user.put(`/me/blocks/${blockedUser.id}`).expect(204);
    await user.put(`/me/blocks/${blockedUser.id}`).expect(204);

    expect((await user.get('/me/blocks')).body.items).toMatchObject([{ id: blockedUser.id }]);
  });

  it("removes only the user's own block", async () => {
    const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    await user.put(`/me/blocks/${otherUser.id}`);
    await otherUser.put(`/me/blocks/${user.id}`);

    await user.delete(`/me/blocks/${otherUser.id}`);

    expect((await user.get('/me/blocks')).body.items).toEqual([]);
    expect((await otherUser.get('/me/blocks')).body.items).toHaveLength(1);
  });
});
