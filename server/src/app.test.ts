import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../test/startTestServer.js';

const server = await startTestServer();
const user = await server.createUser();
afterAll(() => server.stop());

it.each([
  [
    'truncated JSON',
    'invalid_request',
    () => user.request('post', '/rooms').type('json').send('{"name":'),
  ],
  ['an array body', 'invalid_request', () => user.post('/rooms', [])],
  ['no body', 'invalid_request', () => user.post('/rooms')],
  [
    'an oversized body',
    'payload_too_large',
    () => user.post('/rooms', { name: 'x'.repeat(300_000) }),
  ],
  ['a malformed id', 'invalid_request', () => user.get('/rooms/42')],
  ['a malformed URL escape', 'invalid_request', () => user.get('/rooms/%E0%A4%A')],
  ['a malformed cursor', 'invalid_request', () => user.get('/rooms?cursor=abc')],
  ['an upload without a file', 'invalid_request', () => user.post('/media', {})],
  ['an unknown path', 'not_found', () => user.get('/unknown')],
])('answers %s with the typed error %s', async (_description, code, sendRequest) => {
  expect((await sendRequest()).body).toEqual({ error: { code, message: expect.any(String) } });
});

it('reports health when the database answers', async () => {
  expect((await user.get('/health')).status).toBe(200);
});

it("keeps an idle connection open for longer than a proxy's 60 s", async () => {
  const response = await user.get('/health').set('Connection', 'keep-alive');

  expect(response.headers['keep-alive']).toBe('timeout=75');
});
