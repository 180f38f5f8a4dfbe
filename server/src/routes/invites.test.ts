import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function createRoomWithInvite() {
  const host = await server.createUser();
  const room = await host.createRoom();
  return { host, room, invite: await host.createInvite(room.id) };
}

it('accepts a code typed in lower case with a hyphen and a space', async () => {
  const { room, invite } = await createRoomWithInvite();
  const joiner = await server.createUser();
  const typedCode = `${invite.code.slice(0, 5)}- ${invite.code.slice(5)}`.toLowerCase();

  const response = await joiner.post(`/invites/${encodeURIComponent(typedCode)}/accept`, {});

  expect(response.body).toMatchObject({ roomId: room.id, role: 'member', status: 'active' });
});

it('keeps the role of a member who accepts again', async () => {
  const { host, invite } = await createRoomWithInvite();

  expect((await host.post(`/invites/${invite.code}/accept`, {})).body.role).toBe('host');
});

it('rejects an unknown code', async () => {
  const joiner = await server.createUser();

  expect((await joiner.post('/invites/2222222222/accept', {})).body.error.code).toBe(
    'invite_not_found',
  );
});

it('admits 14 of 20 simultaneous joiners to a free room', async () => {
  const { invite } = await createRoomWithInvite();
  const joiners = await Promise.all(Array.from({ length: 20 }, () => server.createUser()));

  const responses = await Promise.all(
    joiners.map(joiner => joiner.post(`/invites/${invite.code}/accept`, {})),
  );

  expect(responses.filter(response => response.ok)).toHaveLength(14);
  expect(responses.filter(response => response.body.error?.code === 'room_full')).toHaveLength(6);
});
