import { once } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';

import { FrameWriter } from './FrameWriter.js';

const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
await once(server, 'listening');
afterAll(() => server.close());

async function connectRecipients(count) {
  const recipients = [];
  while (recipients.length < count) {
    const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
    const [[socket, request]] = await Promise.all([
      once(server, 'connection'),
      once(client, 'open'),
    ]);
    const messages = [];
    client.on('message', frame => messages.push(String(frame)));
    onTestFinished(() => client.terminate());
    recipients.push({ socket, transport: request.socket, client, messages });
  }
  return recipients;
}

it('delivers a frame to every member of a large audience', async () => {
  const recipients = await connectRecipients(120);

  new FrameWriter().sendFrame(recipients, Buffer.from('hello'));

  await expect.poll(() => recipients.flatMap(({ messages }) => messages).length).toBe(120);
});

it('does not let a direct frame overtake one that waits for its batch', async () => {
  const recipients = await connectRecipients(120);
  const writer = new FrameWriter();

  writer.sendFrame(recipients, Buffer.from('first'));
  writer.sendFrame(recipients.slice(-1), Buffer.from('second'));

  await expect.poll(() => recipients.at(-1).messages).toEqual(['first', 'second']);
});

it('drops a client that stops reading before 2 MB wait for it', async () => {
  const [recipient] = await connectRecipients(1);
  const writer = new FrameWriter();
  recipient.client.pause();

  while (recipient.socket.readyState === WebSocket.OPEN) {
    expect(recipient.socket.bufferedAmount).toBeLessThan(2_000_000);
    writer.sendFrame([recipient], Buffer.alloc(100_000));
    await yieldToEventLoop();
  }
});

it('writes deferred frames that closely follow another in one write', async () => {
  const [recipient] = await connectRecipients(1);
  const countedRecipient = { ...recipient, transport: { cork: vi.fn(), uncork: vi.fn() } };
  const writer = new FrameWriter();

  ['first', 'second', 'third'].forEach(text =>
    writer.deferFrame([countedRecipient], Buffer.from(text)),
  );

  await expect.poll(() => recipient.messages).toEqual(['first', 'second', 'third']);
  expect(countedRecipient.transport.uncork).toHaveBeenCalledOnce();
});

it('delivers a frame that is deferred just after a write', async () => {
  const recipients = await connectRecipients(1);
  const writer = new FrameWriter();
  writer.deferFrame(recipients, Buffer.from('first'));
  await yieldToEventLoop();

  writer.deferFrame(recipients, Buffer.from('second'));

  await expect.poll(() => recipients[0].messages).toEqual(['first', 'second']);
});
