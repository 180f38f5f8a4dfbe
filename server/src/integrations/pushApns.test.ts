import { verify } from 'node:crypto';

import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { startApnsServer } from '../../test/startApnsServer.js';
import { createApnsSender, createPushSender } from './pushApns.js';

const apns = await startApnsServer();
const turnPush = { deviceToken: 'a1b2', roomId: 'room-1', roomName: 'Stage', speakerName: 'Zoë' };

afterAll(() => apns.stop());
beforeEach(() => {
  apns.requests.length = 0;
  apns.errorsByToken.clear();
});

test('a turn push has the PushToTalk headers and payload', async () => {
  expect(await apns.pushSender.sendTurnPush(turnPush)).toBe('sent');

  expect(apns.requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/a1b2',
    'apns-push-type': 'pushtotalk',
    'apns-topic': 'app.squelch.voip-ptt',
    'apns-priority': '10',
    'apns-expiration': '0',
  });
  expect(apns.requests[0].payload).toEqual({
    roomId: 'room-1',
    roomName: 'Stage',
    speakerName: 'Zoë',
  });
});

test('an alert carries its text, thread, collapse id and expiry', async () => {
  await apns.pushSender.sendAlert({
    deviceToken: 'a1b2',
    id: 'notification-1',
    threadId: 'room-1',
    title: 'Gate Crew',
    body: 'Zoë: hi',
    expiresAt: new Date(1_800_000_000_500),
    data: { roomId: 'room-1' },
  });

  expect(apns.requests[0].headers).toMatchObject({
    'apns-push-type': 'alert',
    'apns-topic': 'app.squelch',
    'apns-collapse-id': 'notification-1',
    'apns-expiration': '1800000000',
  });
  expect(apns.requests[0].payload).toEqual({
    aps: {
      alert: { title: 'Gate Crew', body: 'Zoë: hi' },
      sound: 'default',
      'thread-id': 'room-1',
    },
    roomId: 'room-1',
  });
});

test("a ringing alert is time-sensitive and names the app's sound", async () => {
  await apns.pushSender.sendAlert({
    deviceToken: 'a1b2',
    expiresAt: new Date(),
    isRinging: true,
    data: {},
  });

  expect(apns.requests[0].payload.aps).toMatchObject({
    sound: 'alert.wav',
    'interruption-level': 'time-sensitive',
  });
});

test('an alert has the category that selects its buttons', async () => {
  await apns.pushSender.sendAlert({
    deviceToken: 'a1b2',
    category: 'call_started',
    expiresAt: new Date(),
    data: {},
  });

  expect(apns.requests[0].payload.aps.category).toBe('call_started');
});

test('a request has a provider token signed with the key', async () => {
  await apns.pushSender.sendTurnPush(turnPush);

  const [header, claims, signature] = apns.requests[0].headers.authorization
    .replace('bearer ', '')
    .split('.');
  const decodePart = part => JSON.parse(Buffer.from(part, 'base64url').toString());
  expect(decodePart(header)).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
  expect(decodePart(claims)).toMatchObject({ iss: 'TEAM123456' });
  const key = { key: apns.publicKey, dsaEncoding: 'ieee-p1363' };
  expect(
    verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')),
  ).toBe(true);
});

test.each([
  [410, 'Unregistered', 'token_invalid'],
  [410, 'ExpiredToken', 'token_invalid'],
  [400, 'BadDeviceToken', 'token_invalid'],
  [403, 'InvalidProviderToken', 'failed'],
  [429, 'TooManyRequests', 'failed'],
  [503, 'ServiceUnavailable', 'failed'],
])('status %i %s gives %s after one request', async (status, reason, expectedResult) => {
  apns.errorsByToken.set('a1b2', { status, reason });

  expect(await apns.pushSender.sendTurnPush(turnPush)).toBe(expectedResult);
  expect(apns.requests).toHaveLength(1);
});

function createSender(environments, logger = { warn: vi.fn() }) {
  const sender = createApnsSender('app.squelch', environments, logger);
  onTestFinished(() => sender.close());
  return sender;
}

test('a token of the second environment is delivered there', async () => {
  const sandbox = await startApnsServer();
  onTestFinished(() => sandbox.stop());
  const sender = createSender([apns.providerOptions, sandbox.providerOptions]);
  apns.errorsByToken.set('a1b2', { status: 400, reason: 'BadDeviceToken' });

  expect(await sender.sendTurnPush(turnPush)).toBe('sent');
  expect(sandbox.requests).toHaveLength(1);
});

test('the log has the reason for an invalid token', async () => {
  const logger = { warn: vi.fn() };
  apns.errorsByToken.set('a1b2', { status: 400, reason: 'BadDeviceToken' });

  await createSender([apns.providerOptions], logger).sendTurnPush(turnPush);

  expect(logger.warn.mock.lastCall[0]).toMatchObject({ reason: 'BadDeviceToken' });
});

test('the push after a timeout uses a new connection', async () => {
  const server = await startApnsServer();
  onTestFinished(() => server.stop());
  const sender = createSender([{ ...server.providerOptions, requestTimeout: 1000 }]);
  await sender.sendTurnPush(turnPush);
  server.stallConnections();

  expect(await sender.sendTurnPush(turnPush)).toBe('failed');
  expect(await sender.sendTurnPush(turnPush)).toBe('sent');
});

test('without a key the sender is unconfigured and the log names the variables', () => {
  const logger = { warn: vi.fn() };

  expect(createPushSender({}, logger).isConfigured).toBe(false);
  expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('APNS_KEY_FILE'));
});
