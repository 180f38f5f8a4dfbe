import crypto, { randomUUID } from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { createWalkieRoom } from '../../test/createWalkieRoom.js';
import { startTestServer } from '../../test/startTestServer.js';
import { startUpgradedServer } from '../../test/startUpgradedServer.js';
import { TestSocket } from '../../test/TestSocket.js';
import { SESSION_CHECK_INTERVAL_MS } from '../cluster/timeouts.js';
import { sessions, signInCodes } from '../db/tables/auth.js';
import { createSmtpMailer } from '../integrations/mailer.js';
import { hashSha256 } from '../lib/hash.js';
import * as sessionRepository from '../repositories/sessions.js';
import { findUser } from '../repositories/users.js';
import { codeRequestSchema } from '../schemas/auth.js';
import { signOut } from '../services/accounts/sessions.js';
import { TERMS_VERSION } from '../services/accounts/terms.js';

const randomInt = vi.spyOn(crypto, 'randomInt');
syncBuiltinESMExports();

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const server = await startTestServer();
const client = supertest(server.url);
afterAll(() => server.stop());

const createEmail = () => `${randomUUID()}@squelch.test`;
const getWrongCode = code => (code === '000000' ? '111111' : '000000');
const verifyCode = (email, code) => client.post('/auth/verify').send({ email, code });

async function requestCode(email) {
  await client.post('/auth/code').send({ email }).expect(204);
  return server.smtpServer.getSignInCode(email);
}

async function submitWrongCodes(email, code, count) {
  const responses = await Promise.all(
    Array.from({ length: count }, () => verifyCode(email, getWrongCode(code))),
  );
  return responses.map(response => response.body.error.code);
}

describe('email addresses', () => {
  it.each([
    ['Crew@BÜCHER.example', 'crew@xn--bcher-kva.example'],
    ['crew@bu\u0308cher.example', 'crew@xn--bcher-kva.example'],
    ['crew@xn—bcher-kva.example', 'crew@xn--bcher-kva.example'],
    ['o’brien@example.com', "o'brien@example.com"],
    ['ann. lee @example. Com. ', 'ann.lee@example.com'],
    ['ａｎｎーｌｅｅ＠example。com', 'ann-lee@example.com'],
    ['İnfo١٢@example.com', 'info12@example.com'],
    ['Ann Lee <ann@example.com>', 'ann@example.com'],
    ['mailto:ann@example.com', 'ann@example.com'],
    ['José@example.com', 'josé@example.com'],
  ])('reads "%s" as %s', (email, expectedEmail) => {
    expect(codeRequestSchema.parse({ email }).email).toBe(expectedEmail);
  });

  it('signs in to an account of release 1.0 with the Unicode form of its domain', async () => {
    const email = 'crew@bücher.example';
    const { server: upgradedServer, userId } = await startUpgradedServer(async database => ({
      userId: await database.insertUser({ email: 'crew@xn--bcher-kva.example' }),
    }));
    const upgradedClient = supertest(upgradedServer.url);
    await upgradedClient.post('/auth/code').send({ email }).expect(204);
    const code = upgradedServer.smtpServer.getSignInCode(email);

    const response = await upgradedClient.post('/auth/verify').send({ email, code });

    expect(response.body.user).toMatchObject({ id: userId, email });
  });
});

describe('mail', () => {
  async function requestUndeliverableCode(email) {
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('421 Try later'));
    await client.post('/auth/code').send({ email }).expect(503);
  }

  it('does not count failed mails against the limit of sign-in codes', async () => {
    const email = createEmail();
    for (let index = 0; index < 10; index++) {
      await requestUndeliverableCode(email);
    }

    expect((await client.post('/auth/code').send({ email })).status).toBe(204);
  });

  it('keeps the previous code valid after a failed mail', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    await requestUndeliverableCode(email);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('sends nothing without TLS to a host that is not loopback', async () => {
    // 0.0.0.0 is not a loopback address, but it reaches the test's own SMTP server.
    const smtpUrl = server.smtpServer.url.replace('127.0.0.1', '0.0.0.0');
    const mailer = createSmtpMailer(smtpUrl, 'no-reply@squelch.test');

    const sending = mailer.sendMail({ to: createEmail(), subject: 'Code', text: '012345' });

    await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
  });
});

describe('sign-in codes', () => {
  it('exchanges the mailed code for a working token', async () => {
    const email = createEmail();
    const { body } = await verifyCode(email, await requestCode(email)).expect(200);

    const response = await client.get('/me').auth(body.token, { type: 'bearer' });

    expect(response.body).toMatchObject({ email, tier: 'free', displayName: '' });
  });

  it('treats an email with other case and surrounding spaces as the same account', async () => {
    const user = await server.createUser();
    const code = await requestCode(user.email);

    const response = await verifyCode(` ${user.email.toUpperCase()}\u200B\n`, code);

    expect(response.body.user.id).toBe(user.id);
  });

  it.each([' 012345 ', '012 345', '012-345', '０１２３４５', '٠١٢٣٤٥', '०१२३४५'])(
    'accepts code 012345 pasted as "%s" without counting a failed attempt',
    async pastedCode => {
      const email = createEmail();
      randomInt.mockReturnValueOnce(12_345);
      const code = await requestCode(email);
      await submitWrongCodes(email, code, 4);

      expect(code).toBe('012345');
      await verifyCode(email, pastedCode).expect(200);
    },
  );

  it('accepts a code once', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('rejects a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    server.clock.advance(10 * MINUTE_MS);

    const response = await verifyCode(email, code);

    expect(response.body.error.code).toBe('code_expired');
  });

  it('stores neither the code nor the token', async () => {
    const email = createEmail();
    const { body } = await verifyCode(email, await requestCode(email));
    const code = await requestCode(email);

    const rows = [
      ...(await server.db.select().from(signInCodes)),
      ...(await server.db.select().from(sessions)),
    ];

    expect(rows.flatMap(Object.values)).not.toContain(code);
    expect(rows.flatMap(Object.values)).not.toContain(body.token);
  });

  it('limits the codes mailed to one address', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));

    const response = await client.post('/auth/code').send({ email });

    expect(response.body.error.code).toBe('rate_limited');
  });
});

describe('lockout', () => {
  it('locks the email on the fifth of many simultaneous wrong codes', async () => {
    const email = createEmail();

    const errorCodes = await submitWrongCodes(email, await requestCode(email), 30);

    expect(errorCodes.filter(code => code === 'invalid_code')).toHaveLength(4);
    expect(errorCodes.filter(code => code === 'locked')).toHaveLength(26);
  });

  it('keeps the failure count when a new code is requested', async () => {
    const email = createEmail();
    await submitWrongCodes(email, await requestCode(email), 4);

    expect(await submitWrongCodes(email, await requestCode(email), 1)).toEqual(['locked']);
  });

  it('rejects the correct code until 10 minutes have passed', async () => {
    const email = createEmail();
    await submitWrongCodes(email, await requestCode(email), 5);
    server.clock.advance(9 * MINUTE_MS);
    const code = await requestCode(email);

    expect((await verifyCode(email, code)).body.error.code).toBe('locked');
    server.clock.advance(MINUTE_MS);
    expect((await verifyCode(email, code)).status).toBe(200);
  });
});

describe('sessions', () => {
  it('tells the earlier phone that a new sign-in replaced it', async () => {
    const user = await server.createUser();
    const socket = await user.connect();

    await verifyCode(user.email, await requestCode(user.email));

    expect(await socket.waitForEvent('connection.closing')).toMatchObject({
      reason: 'session_replaced',
    });
    expect((await user.get('/me')).body.error.code).toBe('session_replaced');
  });

  it("clears the earlier phone's push tokens on sign-in", async () => {
    const user = await server.createUser({ pushToken: 'aa11', pttToken: 'bb22' });

    const response = await verifyCode(user.email, await requestCode(user.email));

    expect(response.body.user).toMatchObject({ pushToken: null, pttToken: null });
  });

  it('revokes the token on sign-out', async () => {
    const user = await server.createUser();

    await user.delete('/auth/session').expect(204);

    expect((await user.get('/me')).body.error.code).toBe('unauthenticated');
  });

  it('closes the socket and frees the floor of a session that was deleted in the database', async () => {
    const { host, member } = await createWalkieRoom(server);
    await member.startTalking();
    // A paused client does not answer the close frame.
    member.socket.socket.pause();

    await server.db.delete(sessions).where(eq(sessions.userId, member.user.id));
    server.clock.advance(SESSION_CHECK_INTERVAL_MS);

    expect((await host.socket.waitForEvent('turn.end')).reason).toBe('disconnected');
    member.socket.socket.resume();
    expect((await member.socket.waitForEvent('connection.closing')).reason).toBe('unauthenticated');
  });

  it('refuses a socket whose session ends during its authentication', async () => {
    const user = await server.createUser();
    const { findSession } = sessionRepository;
    vi.spyOn(sessionRepository, 'findSession').mockImplementationOnce(async (...args) => {
      const session = await findSession(...args);
      await signOut(server.context, user.id);
      return session;
    });

    const socket = new TestSocket(server.url, user.token);

    await socket.waitForEvent('connection.closing');
    expect(socket.events).toEqual([{ type: 'connection.closing', reason: 'unauthenticated' }]);
  });
});

describe('session expiry', () => {
  const getLastUseMs = async user =>
    (await sessionRepository.findSession(server.db, hashSha256(user.token))).lastUsedAt.getTime();

  it('refuses a session after more than 180 days without use', async () => {
    const user = await server.createUser();

    server.clock.advance(182 * DAY_MS);

    expect((await user.get('/me')).body.error.code).toBe('unauthenticated');
  });

  it('counts the 180 days from the last request', async () => {
    const user = await server.createUser();
    server.clock.advance(180 * DAY_MS);
    await user.get('/me').expect(200);

    server.clock.advance(180 * DAY_MS);
    await server.runJob('endExpiredSessions');

    await user.get('/me').expect(200);
  });

  it('counts an open socket as use', async () => {
    const user = await server.createUser();
    const socket = await user.connect();
    const connectedAtMs = await getLastUseMs(user);
    server.clock.advance(100 * DAY_MS);
    await expect.poll(() => getLastUseMs(user)).toBeGreaterThan(connectedAtMs);
    socket.close();

    server.clock.advance(100 * DAY_MS);

    await user.get('/me').expect(200);
  });

  it('writes nothing for a request within a day of the last one', async () => {
    const user = await server.createUser();
    const lastUseMs = await getLastUseMs(user);
    server.clock.advance(DAY_MS / 2);

    await user.get('/me').expect(200);

    expect(await getLastUseMs(user)).toBe(lastUseMs);
  });

  it('deletes an expired session with its push tokens', async () => {
    const user = await server.createUser({ pushToken: 'cc33', pttToken: 'dd44' });
    server.clock.advance(182 * DAY_MS);

    await server.runJob('endExpiredSessions');

    expect(await server.db.$count(sessions, eq(sessions.userId, user.id))).toBe(0);
    expect(await findUser(server.db, user.id)).toMatchObject({ pushToken: null, pttToken: null });
  });

  it('counts the upgrade from release 1.0 as a use of each session', async () => {
    const { server: upgradedServer } = await startUpgradedServer(async database => {
      await database.insertRow('sessions', {
        token_hash: hashSha256('old-token'),
        user_id: await database.insertUser(),
        created_at: new Date(Date.now() - 400 * DAY_MS),
      });
    });

    await supertest(upgradedServer.url)
      .get('/me')
      .auth('old-token', { type: 'bearer' })
      .expect(200);
  });
});

it('records the accepted terms at sign-up', async () => {
  const email = createEmail();

  const { body } = await verifyCode(email, await requestCode(email));

  expect(await findUser(server.db, body.user.id)).toMatchObject({
    termsVersion: TERMS_VERSION,
    termsAcceptedAt: new Date(body.user.createdAt),
  });
});
