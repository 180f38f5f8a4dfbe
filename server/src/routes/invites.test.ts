import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startTestServer({
  variables: { APPLE_TEAM_ID: 'A1B2C3D4E5', ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT },
});
afterAll(() => server.stop());

function acceptInvite(user, { code }, password) {
  return user.post(`/invites/${code}/accept`, { password });
}

async function createRoomWithInvite(settings = {}, limits = {}) {
  const host = await server.createUser();
  const room = await host.createRoom(settings);
  return { host, room, invite: await host.createInvite(room.id, limits) };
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

  expect((await acceptInvite(host, invite)).body.role).toBe('host');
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

  const responses = await Promise.all(joiners.map(joiner => acceptInvite(joiner, invite)));

  expect(responses.filter(response => response.ok)).toHaveLength(14);
  expect(responses.filter(response => response.body.error?.code === 'room_full')).toHaveLength(6);
});

it('admits 3 of 10 simultaneous joiners to an invite with 3 uses', async () => {
  const { invite } = await createRoomWithInvite({}, { maxUses: 3 });
  const joiners = await Promise.all(Array.from({ length: 10 }, () => server.createUser()));

  const responses = await Promise.all(joiners.map(joiner => acceptInvite(joiner, invite)));

  expect(responses.filter(response => response.ok)).toHaveLength(3);
});

it('counts one use when a user accepts several times at once', async () => {
  const { host, room, invite } = await createRoomWithInvite();
  const joiner = await server.createUser();

  await Promise.all(Array.from({ length: 5 }, () => acceptInvite(joiner, invite).expect(200)));

  expect((await host.get(`/rooms/${room.id}/invites`)).body.items).toMatchObject([{ uses: 1 }]);
});

it('refuses an invite after its expiry', async () => {
  const expiresAt = new Date(server.clock.now().getTime() + 60_000);
  const { invite } = await createRoomWithInvite({}, { expiresAt });

  server.clock.advance(60_000);

  expect((await acceptInvite(await server.createUser(), invite)).body.error.code).toBe(
    'invite_expired',
  );
});

it('refuses a revoked invite', async () => {
  const { host, room, invite } = await createRoomWithInvite();

  await host.delete(`/rooms/${room.id}/invites/${invite.id}`).expect(204);

  expect((await acceptInvite(await server.createUser(), invite)).body.error.code).toBe(
    'invite_expired',
  );
});

it("does not let a host revoke another room's invite", async () => {
  const [{ host, room }, { invite }] = await Promise.all([
    createRoomWithInvite(),
    createRoomWithInvite(),
  ]);

  const response = await host.delete(`/rooms/${room.id}/invites/${invite.id}`);

  expect(response.body.error.code).toBe('invite_not_found');
});

it('returns the same personal invite until it is revoked', async () => {
  const { host, room, invite } = await createRoomWithInvite();
  const path = `/rooms/${room.id}/invites`;

  expect((await host.put(`${path}/personal`)).body.code).toBe(invite.code);
  await host.delete(`${path}/${invite.id}`);
  expect((await host.put(`${path}/personal`).expect(200)).body.code).not.toBe(invite.code);
});

describe('with a password', () => {
  const createProtectedRoom = () => createRoomWithInvite({ password: 'café gate' }, { maxUses: 1 });

  async function submitWrongPasswords(joiner, invite) {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await acceptInvite(joiner, invite, 'wrong');
    }
  }

  it('asks for the password', async () => {
    const { invite } = await createProtectedRoom();

    expect((await acceptInvite(await server.createUser(), invite)).body.error.code).toBe(
      'password_required',
    );
  });

  it('accepts it with a trailing space and a decomposed accent', async () => {
    const { invite } = await createProtectedRoom();

    const response = await acceptInvite(await server.createUser(), invite, 'cafe\u0301 gate ');

    expect(response.body.status).toBe('active');
  });

  it('refuses the right password for 10 minutes after five wrong ones', async () => {
    const { invite } = await createProtectedRoom();
    const joiner = await server.createUser();
    await submitWrongPasswords(joiner, invite);

    server.clock.advance(9 * 60_000);
    expect((await acceptInvite(joiner, invite, 'café gate')).body.error.code).toBe('locked');
    server.clock.advance(60_000);
    expect((await acceptInvite(joiner, invite, 'café gate')).body.status).toBe('active');
  });

  it("neither locks others out nor spends the invite on one user's failures", async () => {
    const { invite } = await createProtectedRoom();
    await submitWrongPasswords(await server.createUser(), invite);

    const response = await acceptInvite(await server.createUser(), invite, 'café gate');

    expect(response.body.status).toBe('active');
  });

  it('locks at the fifth of 12 simultaneous wrong passwords', async () => {
    const { invite } = await createProtectedRoom();
    const joiner = await server.createUser();

    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) => acceptInvite(joiner, invite, `wrong ${index}`)),
    );

    expect(responses.map(response => response.body.error.code).sort()).toEqual([
      ...Array(8).fill('locked'),
      ...Array(4).fill('wrong_password'),
    ]);
  });
});

describe('the landing page', () => {
  it('links to the app', async () => {
    const { invite } = await createRoomWithInvite();

    const { text } = await supertest(server.url).get(new URL(invite.url).pathname).expect(200);

    expect(text).toContain(`href="squelch://join/${invite.code}"`);
  });

  it('shows the room name as text', async () => {
    const { invite } = await createRoomWithInvite({ name: '<b>Tom & "Jerry"</b>' });

    const { text } = await supertest(server.url).get(new URL(invite.url).pathname).expect(200);

    expect(text).toContain('&lt;b&gt;Tom &amp; &quot;Jerry&quot;&lt;/b&gt;');
    expect(text).not.toContain('<b>');
  });

  it('does not name the room of a revoked invite', async () => {
    const { host, room, invite } = await createRoomWithInvite();
    await host.delete(`/rooms/${room.id}/invites/${invite.id}`);

    const { text } = await supertest(server.url).get(`/join/${invite.code}`).expect(404);

    expect(text).not.toContain(room.name);
  });
});

describe('link verification', () => {
  it('gives iOS the app id and the invite path', async () => {
    const { body } = await supertest(server.url).get('/.well-known/apple-app-site-association');

    expect(body.applinks.details).toEqual([
      { appIDs: ['A1B2C3D4E5.app.squelch'], components: [{ '/': '/join/*' }] },
    ]);
  });

  it('gives Android the certificate fingerprint', async () => {
    const { body } = await supertest(server.url).get('/.well-known/assetlinks.json');

    expect(body[0].target.sha256_cert_fingerprints).toEqual([FINGERPRINT]);
  });
});
