import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import sharp from 'sharp';

import { encodeTone } from '../../server/dev/opusFrames.js';
import { createPdf, createSlideDeck, drawText } from '../../server/dev/samplePdf.js';
import { drawSamplePhoto } from '../../server/dev/seed/drawSamplePhoto.js';
import { updateUser } from '../../server/src/repositories/users.js';
import {
  LISTENER_OFFER,
  openSlideDeck,
  simulateListeners,
  SPEAKER_OFFER,
} from '../../server/test/createPodiumRoom.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { captureLandscape } from '../support/captureLandscape.js';
import { captureScreen, captureState, TABLET_VARIANTS } from '../support/captureScreen.js';
import { dismissSheet } from '../support/dismissSheet.js';
import {
  createEllipse,
  drawOnPage,
  getDocumentPage,
  pickFile,
  pickPdf,
  presentPdf,
  startPodium,
  test,
} from '../support/podium.js';
import { addVideoProbe } from '../support/videoProbe.js';

const PEAK_CIRCLE = createEllipse({ x: 0.575, y: 0.42 }, 0.105, 0.1);

const COMPACT_SIZE = { width: 360, height: 640 };
const COMPACT_VARIANTS = [
  { suffix: 'compact', ...COMPACT_SIZE },
  { suffix: 'compact-dark', colorScheme: 'dark', ...COMPACT_SIZE },
  { suffix: 'compact-large-text', fontScale: 2, ...COMPACT_SIZE },
];

test('broadcast as a listener', async ({ podium, server }) => {
  const { roomId } = podium;
  const startsAt = addHours(startOfHour(new Date()), 2);
  await podium.host.post(`/rooms/${roomId}/events`, {
    title: 'Stewards’ briefing',
    startsAt,
    endsAt: addHours(startsAt, 1),
  });
  const proxy = await startTcpProxy(server.url);
  const phone = await podium.enterRoom(podium.otherListener, { serverUrl: proxy.url });
  await phone.getText('Stewards’ briefing').waitFor();
  await captureScreen(phone, 'podium-not-started');

  await podium.host.moderateMember(roomId, 'role', podium.listener, 'presenter');
  const [host, presenter] = await Promise.all(
    [podium.host, podium.listener].map(user => TestParticipant.join(user, roomId, SPEAKER_OFFER)),
  );
  await host.socket.request({ type: 'stage.start', roomId });
  host.socket.send({ type: 'call.microphone', roomId, isOn: true });
  void host.media.playFrames(new Array(120).fill(encodeTone(400, 1000)).flat());
  await captureScreen(phone, 'podium-opening');
  await host.socket.request({ type: 'stage.skipSplash', roomId });
  await captureState(phone, 'Presenter', 'podium-listener');
  await phone.getButton('Raise hand').click();
  await captureScreen(phone, 'podium-hand-raised');
  await phone.getButton('Lower hand').click();

  const downloadRoute = new Promise(resolve => phone.page.route('**/media/*', resolve));
  const page = await openSlideDeck(podium.host, host.socket, roomId);
  await phone.getText(/^Loading the PDF/).waitFor();
  await captureScreen(phone, 'podium-document-loading');
  await (await downloadRoute).abort();
  await phone.page.unroute('**/media/*');
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'podium-document-error');
  await phone.getButton('Try again').click();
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
  await captureScreen(phone, 'podium-document');
  await captureLandscape(phone, 'podium-document');
  await phone.getButton('Full screen').click();
  await getDocumentPage(phone, 1).waitFor();
  await captureLandscape(phone, 'podium-full-screen');
  await phone.getButton('Exit full screen').click();

  host.close();
  await phone.getText(/^The host is away/).waitFor();
  await captureScreen(phone, 'podium-host-away');
  proxy.setMode('offline');
  await phone.getText(/^You’re offline/).waitFor();
  await captureScreen(phone, 'podium-offline');
  proxy.setMode('online');
  await (await podium.host.connect()).request({ type: 'stage.end', roomId });
  await phone.getText('The broadcast has ended').waitFor();
  await captureScreen(phone, 'podium-ended');
  presenter.close();
  proxy.stop();
});

test('broadcast as the host', async ({ podium, server }) => {
  const { roomId } = podium;
  await updateUser(server.db, podium.host.id, { tier: 'premium' });
  const phone = await podium.enterRoom(podium.host);
  await phone.getByRole('switch', 'Record when live').click();
  await captureScreen(phone, 'podium-host-ready');
  await phone.getButton('Opening and closing').click();
  await captureScreen(phone, 'podium-splash-editor');
  await phone.openTab('Closing');
  await pickFile(phone, 'Choose image', {
    name: 'Poster.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawSamplePhoto(),
  });
  await phone.getButton('Use default image').waitFor();
  await pickFile(phone, 'Change music', {
    name: 'Festival fanfare.wav',
    mimeType: 'audio/wav',
    buffer: await readFile('assets/sounds/splash.wav'),
  });
  await phone.getText('Festival fanfare.wav').waitFor();
  await captureScreen(phone, 'podium-splash-editor-custom');
  await phone.getButton('Back').click();

  await pickPdf(phone, Buffer.from('not a PDF'));
  await captureState(phone, 'Choose another PDF', 'podium-document-damaged');
  await pickFile(phone, 'Choose another PDF', {
    name: 'Crowd plan.pdf',
    mimeType: 'application/pdf',
    buffer: createSlideDeck(),
  });
  await getDocumentPage(phone, 1).waitFor();
  await captureScreen(phone, 'podium-document-preview');
  await phone.getButton('Present').click();
  await phone.getButton('Close sheet').waitFor({ state: 'hidden' });
  await getDocumentPage(phone, 1).waitFor();
  await captureScreen(phone, 'podium-host-document-ready');
  await phone.getButton('PDF options').click();
  await captureScreen(phone, 'podium-document-menu');
  await phone.getButton(/^Stop presenting/).click();
  await captureState(phone, 'Stop presenting?', 'podium-stop-presenting');
  await dismissSheet(phone);

  await phone.getButton('Go live').click();
  await phone.getButton('Skip for everyone').click();
  const { code } = await podium.host.createInvite(roomId);
  const listeners = [];
  for (const displayName of ['Priya', 'Maximiliane von Hohenzollern-Sigmaringen', 'Theo', 'Omar']) {
    const user = await server.createUser({ displayName });
    await user.post(`/invites/${code}/accept`, {});
    listeners.push(await TestParticipant.join(user, roomId, LISTENER_OFFER));
  }
  await podium.listener.post(`/rooms/${roomId}/questions`, { text: 'Who covers gate D at eight?' });
  await phone.getText('1 question').waitFor();
  await captureScreen(phone, 'podium-host-question');
  for (const { socket } of listeners) {
    await socket.request({ type: 'hand.raise', roomId });
  }
  await phone.getButton('4 raised hands').waitFor();
  await phone.getText('Priya raised a hand').waitFor({ state: 'hidden' });
  await phone.getByRole('switch', 'Pen').click();
  await drawOnPage(phone, 1, PEAK_CIRCLE);
  await captureScreen(phone, 'podium-host-live', TABLET_VARIANTS);
  await phone.getButton('Full screen').click();
  await getDocumentPage(phone, 1).waitFor();
  await captureLandscape(phone, 'podium-host-full-screen');
  await phone.getButton('Exit full screen').click();
  await captureLandscape(phone, 'podium-host-live');

  await phone.getButton('End').click();
  await captureScreen(phone, 'podium-end-confirmation');
  await phone.getButton('End broadcast').click();
  await phone.getText('Latest recording').waitFor();
  await captureScreen(phone, 'podium-host-ended');
  listeners.forEach(listener => listener.close());
});

test('broadcast with a portrait page', async ({ podium, server }) => {
  const { roomId } = podium;
  const lines = [
    'Keep gates C and D clear',
    'Radios on channel two',
    'First aid is at the west tent',
  ];
  const content =
    drawText('Stewards handbook', { x: 60, y: 740, size: 44, font: 'Bold' }) +
    lines.map((line, index) => drawText(line, { x: 60, y: 660 - 50 * index, size: 28 })).join('');
  await updateUser(server.db, podium.listener.id, { displayName: 'Jonas Lindqvist-Okafor' });
  await startPodium(await podium.host.connect(), roomId);
  const host = await podium.enterRoom(podium.host);
  const guest = await podium.enterRoom(podium.listener);
  const listener = await TestParticipant.join(podium.otherListener, roomId, LISTENER_OFFER);
  await guest.getButton('Raise hand').click();
  await presentPdf(host, createPdf(new Array(18).fill({ width: 595, height: 842, content })));
  await listener.socket.request({ type: 'hand.raise', roomId });
  await host.getButton('Unmute').click();
  await host.getButton('2 raised hands').click();
  await captureScreen(host, 'podium-hands');
  await host.getButton(/^Invite Jonas/).click();
  await host.getButton(/^Jonas.*Guest/).waitFor();
  await captureScreen(host, 'podium-portrait-host', COMPACT_VARIANTS);
  await captureScreen(guest, 'podium-portrait-guest');
  await guest.getButton('Leave stage').click();
  await captureState(guest, 'Leave the stage?', 'podium-leave-stage');
  await guest.getButton('Cancel').click();
  await host.getButton(/Go to page$/).click();
  await captureScreen(host, 'podium-page-picker');
  await host.getByRole('radio', 'Page 12').click();

  await host.getButton('End').click();
  await host.getByRole('switch', /^Post the PDF/).click();
  await captureScreen(host, 'podium-leave-pdf');
  await host.getButton('End broadcast').click();
  await guest.openTab('Chat');
  await guest.getText('The PDF from the broadcast').waitFor();
  await guest.getText('You’re back in the audience.').waitFor({ state: 'hidden' });
  await captureScreen(guest, 'podium-pdf-in-chat');
  listener.close();
});

test('broadcast that its host leaves', async ({ podium }) => {
  const logo =
    '<svg width="600" height="400"><path d="M150 300 300 80 450 300 300 230z" fill="#111"/></svg>';
  const { url } = (
    await podium.host.uploadFile(await sharp(Buffer.from(logo)).png().toBuffer(), 'Logo.png')
  ).body;
  await podium.host.patch(`/rooms/${podium.roomId}`, { splashStartUrl: url });
  const phone = await podium.enterRoom(podium.host);
  await captureScreen(phone, 'podium-transparent-logo');
  await phone.getButton('Go live').click();
  await phone.getButton('Skip for everyone').click();
  await captureScreen(phone, 'podium-host-speaking');
  await phone.getButton('Back').click();
  await phone.getButton('Stop listening').click();
  await captureState(phone, /is still live$/, 'podium-still-live');
  await phone.getButton('Keep it live').click();
});

test('broadcast restrictions', async ({ podium }) => {
  const { name } = await podium.host.createRoom({
    name: 'Volunteer Induction for the West Field Campsite and Car Park',
    mode: 'podium',
  });
  const phone = await podium.enterRoom(podium.host, { permissions: [] });
  await phone.getButton('Go live').click();
  await phone.getButton('Skip for everyone').click();
  await captureScreen(phone, 'podium-no-microphone');
  await phone.getButton('Back').click();
  await phone.openRoom(name);
  await captureScreen(phone, 'podium-not-listening');
});

test('broadcast with a shared screen', async ({ podium }) => {
  await startPodium(await podium.host.connect(), podium.roomId);
  await podium.host.moderateMember(podium.roomId, 'role', podium.listener, 'presenter');
  const host = await podium.enterRoom(podium.host, {
    prepare: page => addVideoProbe(page, 'white'),
  });
  const presenter = await podium.enterRoom(podium.listener);
  await host.getButton('Share your screen').click();
  await presenter.getButton('Full screen').waitFor();
  await captureScreen(host, 'podium-sharing-screen');
  await captureScreen(presenter, 'podium-shared-screen');
  await presenter.getButton('Full screen').click();
  await captureScreen(presenter, 'podium-shared-full-screen');
  await host.getButton(/^Jonas, Presenter/).click();
  await captureState(host, 'Return to audience', 'podium-presenter-menu');
});

test('broadcast with a large audience', async ({ podium, server }) => {
  const { roomId } = podium;
  const host = await podium.enterRoom(podium.host, {
    prepare: page => addVideoProbe(page, 'white'),
  });
  await host.getButton('Invite people').click();
  await host.getText('Share link').waitFor();
  server.context.hub.sendToRoom(roomId, { type: 'members.changed', roomId, memberCount: 501 });
  await captureState(host, /limit of 500 listeners/, 'podium-invite-full');
  await dismissSheet(host);

  await host.getButton('Go live').click();
  await host.getButton('Skip for everyone').click();
  simulateListeners(server, roomId, 4810);

  let unblockJoins;
  void server.context.liveRooms.queue.run(
    roomId,
    () => new Promise(resolve => (unblockJoins = resolve)),
  );
  const socket = await podium.otherListener.connect();
  socket.send({ type: 'media.join', roomId, offerId: 'offer-1', offerSdp: '' });
  await socket.request({ type: 'connection.ping' });
  server.clock.advance(3000);
  const listener = await podium.enterRoom(podium.listener);
  await captureState(listener, /^Lots of people are joining/, 'podium-join-deferred');
  unblockJoins();
});

test.describe('beyond the viewer limit', () => {
  test.use({ serverOptions: { variables: { RELAY_MAX_VIEWERS_PER_EDGE: '0' } } });

  test('shared screen as stills', async ({ podium, server }) => {
    await startPodium(await podium.host.connect(), podium.roomId);
    const host = await podium.enterRoom(podium.host, {
      prepare: page => addVideoProbe(page, 'white'),
    });
    const listener = await podium.enterRoom(podium.listener);
    await host.getButton('Share your screen').click();
    simulateListeners(server, podium.roomId, 4810);

    await captureState(listener, /^Still picture/, 'podium-screen-still');
    await captureState(host, /^Some listeners get still pictures/, 'podium-sharing-stills');
    await listener.getButton('Full screen').click();
    await captureScreen(listener, 'podium-still-full-screen');
  });
});

test('microphone explanation on an iPhone', async ({ openPhone, podium }) => {
  const phone = await openPhone(podium.listener);
  await phone.page.evaluate(() => sessionStorage.setItem('willPromptOnPlayback', 'true'));
  await phone.getText(podium.roomName).click();
  await captureState(phone, 'You’re only listening', 'podium-microphone-explanation');
});
