import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import {
  createPodiumRoom,
  LISTENER_OFFER,
  openSlideDeck,
} from '../../../../test/createPodiumRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { TestParticipant } from '../../../../test/TestParticipant.js';

const POINTS = [
  { x: 0.1, y: 0.2 },
  { x: 0.3, y: 0.4 },
];

const server = await startTestServer();
afterAll(() => server.stop());

async function createPresentation() {
  const podium = await createPodiumRoom(server);
  const socket = await podium.host.connect();
  const page = await openSlideDeck(podium.host, socket, podium.roomId);

  function drawInk(segment = {}, sender = socket) {
    const defaults = { strokeId: randomUUID(), color: 'blue', offset: 0, points: POINTS };
    return sender.request({ type: 'doc.ink', ...page, segment: { ...defaults, ...segment } });
  }

  /** Returns what a listener who connects now receives. */
  async function fetchDocument() {
    const lateSocket = await podium.otherListener.connect();
    lateSocket.send({ type: 'doc.sync', roomId: podium.roomId });
    return (await lateSocket.waitForEvent('doc.state')).document;
  }

  async function connectPresenter() {
    await podium.host.moderateMember(podium.roomId, 'role', podium.listener, 'presenter');
    return podium.listener.connect();
  }

  return { ...podium, socket, page, drawInk, fetchDocument, connectPresenter };
}

describe('documents', () => {
  it('sends a page turn to listeners', async () => {
    const { listener, page, socket } = await createPresentation();
    const listenerSocket = await listener.connect();

    socket.send({ type: 'doc.page', ...page, pageIndex: 6 });

    expect((await listenerSocket.waitForEvent('doc.state')).document.pageIndex).toBe(6);
  });

  it('refuses a page past the last one', async () => {
    const { page, socket } = await createPresentation();

    const reply = await socket.request({ type: 'doc.page', ...page, pageIndex: 12 });

    expect(reply.error.code).toBe('not_found');
  });

  it('keeps the open document when the next file is not a PDF', async () => {
    const { fetchDocument, host, page, roomId, socket } = await createPresentation();
    const { url } = (await host.uploadFile(Buffer.from('plain text'), 'Notes.pdf')).body;

    const reply = await socket.request({ type: 'doc.open', roomId, fileUrl: url, pageCount: 1 });

    expect(reply.error.code).toBe('invalid_document');
    expect((await fetchDocument()).id).toBe(page.documentId);
  });

  it('refuses a document of more than 500 pages', async () => {
    const { fetchDocument, roomId, socket } = await createPresentation();
    const fileUrl = (await fetchDocument()).file.url;

    const reply = await socket.request({ type: 'doc.open', roomId, fileUrl, pageCount: 501 });

    expect(reply.error.message).toContain('pageCount');
  });

  it('deletes the file of a document that is replaced', async () => {
    const { host, listener, page, roomId, socket } = await createPresentation();

    const nextPage = await openSlideDeck(host, socket, roomId);

    expect((await listener.get(`/media/${page.documentId}`)).status).toBe(404);
    expect((await listener.get(`/media/${nextPage.documentId}`)).status).toBe(200);
  });

  it('has no document after it is closed', async () => {
    const { fetchDocument, page, socket } = await createPresentation();

    await socket.request({ type: 'doc.close', ...page });

    expect(await fetchDocument()).toBeNull();
  });

  it("does not close another room's document", async () => {
    const [own, other] = await Promise.all([createPresentation(), createPresentation()]);

    await own.socket.request({ type: 'doc.close', ...other.page, roomId: own.roomId });

    expect((await other.fetchDocument()).id).toBe(other.page.documentId);
  });
});

describe('ink', () => {
  it('joins the segments of a stroke for a late joiner', async () => {
    const { drawInk, fetchDocument } = await createPresentation();
    const strokeId = randomUUID();

    await drawInk({ strokeId });
    await drawInk({ strokeId, offset: 2, points: [{ x: 1, y: 1 }] });

    expect((await fetchDocument()).strokes).toMatchObject([
      { points: [...POINTS, { x: 1, y: 1 }] },
    ]);
  });

  it('acknowledges a repeated segment without storing it twice', async () => {
    const { drawInk, fetchDocument } = await createPresentation();
    const strokeId = randomUUID();
    await drawInk({ strokeId });

    const reply = await drawInk({ strokeId });

    expect(reply.type).toBe('ack');
    expect((await fetchDocument()).strokes).toMatchObject([{ points: POINTS }]);
  });

  it('stays on its own page', async () => {
    const { drawInk, fetchDocument, page, socket } = await createPresentation();
    await drawInk();

    await socket.request({ type: 'doc.page', ...page, pageIndex: 1 });
    expect((await fetchDocument()).strokes).toEqual([]);

    await socket.request({ type: 'doc.page', ...page });
    expect((await fetchDocument()).strokes).toHaveLength(1);
  });

  it("undoes only the sender's newest stroke", async () => {
    const { connectPresenter, drawInk, fetchDocument, page, socket } = await createPresentation();
    await drawInk({ color: 'orange' });
    await drawInk({ color: 'blue' });
    await drawInk({ color: 'green' }, await connectPresenter());

    await socket.request({ type: 'doc.undo', ...page });

    expect((await fetchDocument()).strokes.map(({ color }) => color)).toEqual(['orange', 'green']);
  });

  it("clears every presenter's strokes", async () => {
    const { connectPresenter, drawInk, fetchDocument, page, socket } = await createPresentation();
    await drawInk();
    await drawInk({}, await connectPresenter());

    await socket.request({ type: 'doc.clear', ...page });

    expect((await fetchDocument()).strokes).toEqual([]);
  });

  it("does not extend another presenter's stroke", async () => {
    const { connectPresenter, drawInk } = await createPresentation();
    const strokeId = randomUUID();
    await drawInk({ strokeId });

    const reply = await drawInk({ strokeId, offset: 2 }, await connectPresenter());

    expect(reply.error.code).toBe('not_found');
  });

  it('refuses more than 5,000 points on a page', async () => {
    const { drawInk } = await createPresentation();
    for (let index = 0; index < 10; index++) {
      await drawInk({ points: new Array(500).fill(POINTS[0]) });
    }

    expect((await drawInk()).error.code).toBe('page_full');
  });
});

it('coalesces pointer moves and delivers the last', async () => {
  const { listener, page, roomId, socket } = await createPresentation();
  const participant = await TestParticipant.join(listener, roomId, LISTENER_OFFER);
  onTestFinished(() => participant.close());

  for (let index = 1; index <= 100; index++) {
    socket.send({ type: 'doc.pointer', ...page, point: { x: index / 100, y: 0 } });
  }

  await participant.socket.waitForEvent('doc.pointer', ({ point }) => point.x === 1);
  expect((await participant.socket.listEvents('doc.pointer')).length).toBeLessThan(100);
});
