import { randomUUID } from 'node:crypto';

import { encodeTone } from '../../server/dev/opusFrames.js';
import { createSlideDeck } from '../../server/dev/samplePdf.js';
import { openSlideDeck, SPEAKER_OFFER } from '../../server/test/createPodiumRoom.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { captureScreen } from '../support/captureScreen.js';
import {
  createEllipse,
  drawOnPage,
  getDocumentPage,
  pickPdf,
  startBroadcast,
  test,
} from '../support/stage.js';
import { addVideoProbe } from '../support/videoProbe.js';

const PEAK_CIRCLE = createEllipse({ x: 0.575, y: 0.42 }, 0.105, 0.1);

async function captureLandscape({ page }, name) {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `screenshots/${name}-landscape.png` });
  await page.setViewportSize({ width: 390, height: 844 });
}

test('broadcast as a listener', async ({ podium, server }) => {
  const { roomId } = podium;
  const proxy = await startTcpProxy(server.url);
  const phone = await podium.enterRoom(podium.otherListener, { serverUrl: proxy.url });
  await captureScreen(phone, 'stage-not-started');

  await podium.host.moderateMember(roomId, 'role', podium.listener, 'presenter');
  const [host, presenter] = await Promise.all(
    [podium.host, podium.listener].map(user => TestParticipant.join(user, roomId, SPEAKER_OFFER)),
  );
  await host.socket.request({ type: 'stage.start', roomId });
  host.socket.send({ type: 'call.microphone', roomId, isOn: true });
  void host.media.playFrames(new Array(120).fill(encodeTone(400, 1000)).flat());
  await captureScreen(phone, 'stage-opening');
  await host.socket.request({ type: 'stage.skipSplash', roomId });
  await phone.getButton('Raise hand').click();
  await captureScreen(phone, 'stage-hand-raised');
  await phone.getButton('Lower hand').click();

  const page = await openSlideDeck(podium.host, host.socket, roomId);
  const segment = { strokeId: randomUUID(), color: 'orange', offset: 0, points: PEAK_CIRCLE };
  await podium.host.post(`/rooms/${roomId}/polls`, {
    question: 'Which gate opens first?',
    options: ['Gate A', 'Gate C'],
    isQuiz: true,
    correctIndex: 1,
  });
  await getDocumentPage(phone, 1).waitFor();
  host.socket.send({ type: 'doc.ink', ...page, segment });
  host.socket.send({ type: 'doc.pointer', ...page, point: { x: 0.75, y: 0.44 } });
  await captureScreen(phone, 'stage-document');
  await captureLandscape(phone, 'stage-document');
  await phone.getButton('Full screen').click();
  await getDocumentPage(phone, 1).waitFor();
  await captureLandscape(phone, 'stage-full-screen');
  await phone.getButton('Exit full screen').click();

  host.close();
  await phone.getText(/^The host is reconnecting/).waitFor();
  await captureScreen(phone, 'stage-host-reconnecting');
  await (await podium.host.connect()).request({ type: 'stage.end', roomId });
  await captureScreen(phone, 'stage-ended');
  proxy.setMode('offline');
  await phone.getText(/^You’re offline/).waitFor();
  await captureScreen(phone, 'stage-offline');
  presenter.close();
  proxy.stop();
});

test('broadcast as the host', async ({ podium, server }) => {
  const { roomId } = podium;
  const phone = await podium.enterRoom(podium.host);
  await captureScreen(phone, 'stage-host-ready');
  await phone.getButton('Splash screens').click();
  await captureScreen(phone, 'stage-splash-editor');
  await phone.getButton('Back').click();

  await pickPdf(phone, Buffer.from('not a PDF'));
  await phone.getButton('Close').waitFor();
  await captureScreen(phone, 'stage-document-damaged');
  await phone.getButton('Close').click();
  await pickPdf(phone, createSlideDeck());
  await getDocumentPage(phone, 1).waitFor();
  await captureScreen(phone, 'stage-document-preview');
  await phone.getButton('Present').click();

  await phone.getButton('Go live').click();
  await phone.getButton('Skip for everyone').click();
  const { code } = await podium.host.createInvite(roomId);
  for (const displayName of ['Priya', 'Maximiliane von Hohenzollern-Sigmaringen', 'Theo', 'Omar']) {
    const user = await server.createUser({ displayName });
    await user.post(`/invites/${code}/accept`, {});
    await (await user.connect()).request({ type: 'hand.raise', roomId });
  }
  await phone.getByRole('switch', 'Pen').click();
  await drawOnPage(phone, 1, PEAK_CIRCLE);
  await captureScreen(phone, 'stage-host-live');
  await phone.getButton('Full screen').click();
  await getDocumentPage(phone, 1).waitFor();
  await captureLandscape(phone, 'stage-host-full-screen');
});

test('broadcast restrictions', async ({ podium }) => {
  const { name } = await podium.host.createRoom({
    name: 'Volunteer Induction for the West Field Campsite and Car Park',
    mode: 'podium',
  });
  const phone = await podium.enterRoom(podium.host, { permissions: [] });
  await phone.getButton('Go live').click();
  await phone.getButton('Skip for everyone').click();
  await captureScreen(phone, 'stage-no-microphone');
  await phone.getButton('Back').click();
  await phone.openRoom(name);
  await captureScreen(phone, 'stage-not-listening');
});

test('broadcast with a shared screen', async ({ podium }) => {
  await startBroadcast(await podium.host.connect(), podium.roomId);
  await podium.host.moderateMember(podium.roomId, 'role', podium.listener, 'presenter');
  const host = await podium.enterRoom(podium.host, {
    prepare: page => addVideoProbe(page, 'white'),
  });
  const presenter = await podium.enterRoom(podium.listener);
  await host.getButton('Share your screen').click();
  await presenter.getButton('Full screen').waitFor();
  await captureScreen(host, 'stage-sharing-screen');
  await captureScreen(presenter, 'stage-shared-screen');
});
