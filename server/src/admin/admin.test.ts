import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { createWalkieRoom } from '../../test/createWalkieRoom.js';
import { runAdmin } from '../../test/runAdmin.js';
import { startTestServer } from '../../test/startTestServer.js';
import { TestSocket } from '../../test/TestSocket.js';
import { createDatabase } from '../db/client.js';
import { migrateDatabase } from '../db/migrateDatabase.js';
import { createLogger } from '../lib/logger.js';
import { findUser, upsertUser } from '../repositories/users.js';
import { parseLastDay } from './arguments.js';

const DAY_MS = 86_400_000;

const server = await startTestServer();
const { hub, liveRooms } = server.context;
afterAll(() => server.stop());

const runCommand = (...args) => runAdmin(server.db, args, server.clock);
const getErrorCode = async request => (await request).body.error?.code;

async function requestCredentials({ email }) {
  await supertest(server.url).post('/auth/code').send({ email }).expect(204);
  return { email, code: server.smtpServer.getSignInCode(email) };
}

async function signIn(user) {
  const credentials = await requestCredentials(user);
  return supertest(server.url).post('/auth/verify').send(credentials);
}

describe('suspend', () => {
  // The first three tests poll for nothing after the command, so they fail if a step needs a timer.
  it('closes the socket and refuses requests at once', async () => {
    const user = await server.createUser();
    await user.connect();

    await runCommand('suspend', user.email);

    expect(hub.getSocket(user.id)).toBeUndefined();
    expect(await getErrorCode(user.get('/me'))).toBe('account_suspended');
  });

  it("ends a speaker's turn at once", async () => {
    const { host, member } = await createWalkieRoom(server);
    await member.startTalking();

    await runCommand('suspend', member.user.email);
    await liveRooms.floorQueue.waitUntilIdle();

    expect(await host.socket.listEvents('turn.end')).toMatchObject([{ reason: 'disconnected' }]);
  });

  it("ends a listener's audio at once", async () => {
    const { host, member } = await createWalkieRoom(server);

    await runCommand('suspend', member.user.email);
    await liveRooms.queue.waitUntilIdle();
    await host.sendTurn(createNumberedFrames(10));

    expect((await host.socket.waitForEvent('turn.completed')).receivedMs).toBeGreaterThan(0);
    expect(member.frameNumbers).toEqual([]);
  });

  it('tells a connected phone', async () => {
    const user = await server.createUser();
    const socket = await user.connect();

    await runCommand('suspend', user.id);

    expect((await socket.waitForEvent('connection.closing')).reason).toBe('account_suspended');
  });

  it('tells a phone that connects later', async () => {
    const user = await server.createUser();
    await runCommand('suspend', user.id);

    const socket = new TestSocket(server.url, user.token);

    expect((await socket.waitForEvent('connection.closing')).reason).toBe('account_suspended');
  });

  it('deletes the push tokens', async () => {
    const user = await server.createUser({ pushToken: 'aa11', pttToken: 'bb22' });

    await runCommand('suspend', user.email);

    expect(await findUser(server.db, user.id)).toMatchObject({ pushToken: null, pttToken: null });
  });

  it("withdraws the account's unanswered invites", async () => {
    const [user, invitee] = await Promise.all([server.createUser(), server.createUser()]);
    await user.createRoom({ members: [invitee] });
    await user.inviteContacts((await user.createRoom()).id, [invitee]).expect(204);

    await runCommand('suspend', user.email);

    expect(await invitee.listReceivedInvites()).toEqual([]);
  });

  it('refuses a sign-in until the account is restored', async () => {
    const user = await server.createUser();

    await runCommand('suspend', user.email);
    expect(await getErrorCode(signIn(user))).toBe('account_suspended');

    await runCommand('restore', user.email);
    expect((await signIn(user)).status).toBe(200);
  });

  it('outlasts the deletion of the account, until restore-email', async () => {
    const user = await server.createUser();
    await runCommand('suspend', user.email);
    const credentials = await requestCredentials(user);

    await supertest(server.url).post('/delete-account/confirmation').type('form').send(credentials);
    expect(await findUser(server.db, user.id)).toBeUndefined();
    expect(await getErrorCode(signIn(user))).toBe('account_suspended');

    await runCommand('restore-email', user.email);
    expect((await signIn(user)).status).toBe(200);
  });
});

it('closes the socket and refuses the token after revoke-sessions', async () => {
  const user = await server.createUser();
  const socket = await user.connect();

  await runCommand('revoke-sessions', user.email);

  expect((await socket.waitForEvent('connection.closing')).reason).toBe('unauthenticated');
  expect(await getErrorCode(user.get('/me'))).toBe('unauthenticated');
});

describe('rooms', () => {
  async function createPublicRoom() {
    const host = await server.createUser();
    const { id: roomId } = await host.createRoom({ name: 'Cheap Tickets', hidden: false });
    return { host, roomId, listRoom: () => host.patch(`/rooms/${roomId}`, { hidden: false }) };
  }

  it("finds a room by its name and by its owner's account", async () => {
    const { host, roomId } = await createPublicRoom();

    expect((await runCommand('rooms', 'cheap', 'TICKETS')).output).toContain(roomId);
    expect((await runCommand('account', host.email)).output).toContain(roomId);
  });

  it('removes a hidden room from Discover', async () => {
    const { host, roomId } = await createPublicRoom();

    await runCommand('hide-room', roomId);

    expect((await host.get('/rooms/search').expect(200)).text).not.toContain(roomId);
  });

  it('keeps the host from listing a hidden room until it is unlocked', async () => {
    const { roomId, listRoom } = await createPublicRoom();

    await runCommand('hide-room', roomId);
    expect(await getErrorCode(listRoom())).toBe('hidden_by_operator');

    await runCommand('unlock-room', roomId);
    await listRoom().expect(200);
  });

  it('deletes no room without --yes', async () => {
    const { host, roomId } = await createPublicRoom();

    expect((await runCommand('delete-room', roomId)).output).toContain('Add --yes');
    await host.get(`/rooms/${roomId}`).expect(200);
  });

  it('closes the audio of a deleted room and tells its members', async () => {
    const { roomId, member } = await createWalkieRoom(server);

    await runCommand('delete-room', roomId, '--yes');

    await member.socket.waitForEvent('room.deleted');
    await expect.poll(() => server.context.liveRooms.rooms.has(roomId)).toBe(false);
  });
});

describe('reports', () => {
  async function createReport(displayName) {
    const [host, target] = await Promise.all([
      server.createUser(),
      server.createUser({ displayName }),
    ]);
    const path = `/rooms/${(await host.createRoom({ members: [target] })).id}/reports`;
    await host.post(path, { targetId: target.id, reason: 'spam' }).expect(204);
    const listReports = async () => (await host.get(path)).body.items;
    return { reportId: (await listReports())[0].id, listReports };
  }

  it('lists a report until it is resolved', async () => {
    const { reportId, listReports } = await createReport('Theo');
    expect((await runCommand('reports')).output).toContain(reportId);

    await runCommand('resolve-report', reportId);

    expect((await runCommand('reports')).output).not.toContain(reportId);
    expect(await listReports()).toEqual([]);
  });

  it("prints the control characters of users' text as escapes", async () => {
    await createReport('\u001b[2J\u009b\u202eTheo\nReason');

    expect((await runCommand('reports')).output).toContain('\\u001b[2J\\u009b\\u202eTheo\\nReason');
  });
});

describe('grant-plan', () => {
  const getTimeMs = dayCount => server.clock.now().getTime() + dayCount * DAY_MS;
  const getDate = dayCount => new Date(getTimeMs(dayCount)).toISOString().slice(0, 10);
  const purchasePlan = (user, tier, dayCount) =>
    user.post('/billing/verify', {
      store: 'app_store',
      receipt: `fake:${user.id}:${tier}:${getTimeMs(dayCount)}`,
    });

  it('tells the phone of the plan and its end', async () => {
    const user = await server.createUser();
    const socket = await user.connect();

    await runCommand('grant-plan', user.email, 'Pro', '2099-03-31');

    expect((await socket.waitForEvent('user.updated')).user).toMatchObject({
      tier: 'pro',
      planGrant: { tier: 'pro', expiresAt: '2099-03-31T23:59:59.999Z' },
    });
  });

  it.each([
    ['premium', 'pro', 30, 'premium'],
    ['pro', 'premium', 30, 'premium'],
    ['pro', 'premium', -1, 'pro'],
  ])(
    'combines granted %s and %s that is paid for %i days to %s',
    async (grantedTier, paidTier, dayCount, expectedTier) => {
      const user = await server.createUser();
      await runCommand('grant-plan', user.email, grantedTier, getDate(5));

      expect((await purchasePlan(user, paidTier, dayCount)).body.tier).toBe(expectedTier);
    },
  );

  it('returns to the paid plan after the last day', async () => {
    const user = await server.createUser();
    await purchasePlan(user, 'pro', 30);
    await runCommand('grant-plan', user.email, 'premium', getDate(1));
    await server.runJob('expirePlanGrants');
    expect((await user.get('/me')).body.tier).toBe('premium');

    server.clock.advance(2 * DAY_MS);
    await server.runJob('expirePlanGrants');

    expect((await user.get('/me')).body).toMatchObject({ tier: 'pro', planGrant: null });
  });

  it('is ended by revoke-plan', async () => {
    const user = await server.createUser();
    await runCommand('grant-plan', user.email, 'pro', getDate(5));

    await runCommand('revoke-plan', user.email);

    expect((await user.get('/me')).body).toMatchObject({ tier: 'free', planGrant: null });
  });
});

describe('input', () => {
  it.each(['2030-03-31', '2030/3/31', '31 March 2030', 'until mar 31st, 2030'])(
    'reads "%s" as the end of that day in the time zone',
    input => {
      expect(parseLastDay(input, 'Asia/Tokyo', new Date(0))).toEqual(
        new Date('2030-03-31T14:59:59.999Z'),
      );
    },
  );

  it('accepts an email or id as it is pasted from a mail', async () => {
    const { id, email } = await server.createUser();

    expect((await runCommand('account', `Alex <${email.toUpperCase()}>`)).output).toContain(id);
    expect((await runCommand('account', ` (${id.toUpperCase()}).`)).output).toContain(email);
  });

  it.each([
    ['gold', '2099-01-01', 'Expected the plan "pro" or "premium"'],
    ['pro', '03/04/2099', 'Expected a date'],
    ['pro', '2099-02-30', 'Expected a date'],
    ['pro', '31 March 99', 'Expected a date'],
    ['pro', '2020-01-01', 'has passed'],
  ])('refuses to grant %s until %s', async (plan, date, expectedText) => {
    const { email } = await server.createUser();

    expect(await runCommand('grant-plan', email, plan, date)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(expectedText),
    });
  });

  it.each([
    [[], 'Usage:'],
    [['suspnd'], 'Did you mean suspend?'],
    [['suspend'], "missing required argument 'account'"],
    [['suspend', 'nobody@squelch.test'], 'No account has'],
    [['restore-email', 'nobody@squelch.test'], 'is not the email of'],
    [['hide-room', 'Cheap Tickets'], 'No room has the id'],
    [['resolve-report', '12'], 'No report has the id'],
    [['log', '--limit', 'ten'], 'Expected --limit'],
  ])('explains the error in %j', async (args, expectedText) => {
    expect(await runCommand(...args)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(expectedText),
    });
  });
});

it('logs a change with its account, note, operator and result', async () => {
  const { email } = await server.createUser();
  await runCommand('suspend', email, '--note', 'Ticket spam');

  const { output } = await runCommand('log', '--limit', '1');

  expect(output).toMatch(new RegExp(`suspend.+${email}.+Ticket spam.+operator.+done`, 's'));
});

it('queues commands while no server runs, and applies them in order at its start', async () => {
  const email = `${randomUUID()}@squelch.test`;
  const exitCodes = [];
  let timeMs = Date.now();
  const fastClock = { now: () => new Date((timeMs += 10_000)) };

  const laterServer = await startTestServer({
    async beforeMigration(pool) {
      await migrateDatabase(pool.options.connectionString, createLogger('silent'));
      const db = createDatabase(pool);
      await upsertUser(db, email, new Date());
      for (const name of ['restore', 'suspend']) {
        exitCodes.push((await runAdmin(db, [name, email], fastClock)).exitCode);
      }
    },
  });
  onTestFinished(() => laterServer.stop());

  const getOutput = async args => (await runAdmin(laterServer.db, args)).output;
  expect(exitCodes).toEqual([2, 2]);
  await expect.poll(() => getOutput(['log'])).not.toContain('pending');
  expect(await getOutput(['account', email])).toContain('suspended since');
});
