import { encodeTone } from '../../server/dev/opusFrames.js';
import { updateUser } from '../../server/src/repositories/users.js';
import { switchMicrophone } from '../../server/test/callActions.js';
import { startRecording } from '../../server/test/recordings.js';
import { captureLandscape } from '../support/captureLandscape.js';
import { captureScreen, captureState, TABLET_VARIANTS } from '../support/captureScreen.js';
import { expectVideo, getTile, pressJoin, test } from '../support/conference.js';
import { dismissSheet } from '../support/dismissSheet.js';
import { recordClip } from '../support/ReplayCamera.js';

const PEOPLE = { Maya: 'rose', Jonas: 'blue', Priya: null, Theo: 'olive', Ines: 'green' };
const LATE_NAMES = ['Omar', 'Maximiliane Hohenzollern-Sigmaringen III', 'ليلى', 'Sam', 'Noor'];

test('conference room', async ({ browser, conference, previewUrl, proxyNetwork }) => {
  const participants = [];
  for (const [name, colorName] of Object.entries(PEOPLE)) {
    const clip =
      colorName && (await recordClip(browser, previewUrl, { colorName, durationSec: 1 }));
    participants.push(await conference.addParticipant(name, clip));
    await switchMicrophone(participants.at(-1), participants.length % 2 === 1);
  }
  const tone = encodeTone(400, 1000);
  void participants[0].media.playFrames(Array(300).fill(tone).flat());

  const network = await proxyNetwork(conference.host);
  const phone = await conference.openDeviceCheck(conference.host, { serverUrl: network.serverUrl });
  await expectVideo(phone.page.getByTestId('camera-preview'), 'violet');
  await captureScreen(phone, 'conference-check');
  await captureLandscape(phone, 'conference-check');

  await pressJoin(phone);
  await expectVideo(getTile(phone, 'Ines'), 'green');
  await captureScreen(phone, 'conference-grid', TABLET_VARIANTS);
  await captureLandscape(phone, 'conference-grid');

  await phone.getButton('Speaker view').click();
  await expectVideo(phone.page.getByTestId('main-tile'), 'rose');
  await captureScreen(phone, 'conference-speaker');
  await phone.getButton('Grid view').click();

  await phone.getButton('Change background').click();
  await phone.getByRole('radio', 'Ridge').click();
  await captureScreen(phone, 'conference-background');
  await phone.getButton('Done').click();

  await getTile(phone, 'Jonas').click();
  await captureScreen(phone, 'conference-tile-menu');
  await phone.getButton(/^Pin/).click();
  await expectVideo(phone.page.getByTestId('main-tile'), 'blue');
  await captureScreen(phone, 'conference-pinned');
  await captureLandscape(phone, 'conference-pinned');

  for (const name of LATE_NAMES) {
    await conference.addParticipant(name);
  }
  await phone.getButton('Grid view').click();
  await phone.getButton('Next page').click();
  await phone.getByRole('img', 'Page 2 of 2').waitFor();
  await captureScreen(phone, 'conference-second-page');

  await phone.openTab('Chat');
  await captureScreen(phone, 'conference-call-bar');
  await phone.openTab('Call');

  network.setMode('offline');
  await captureScreen(phone, 'conference-offline');
  network.setMode('online');
  await phone.getButton('Leave call').click();
  await captureScreen(phone, 'conference-left');
});

test('conference of two with a shared screen', async ({ conference }) => {
  const sharer = await conference.joinConference(conference.host, { colorName: 'blue' });
  await captureScreen(sharer, 'conference-alone');

  const member = await conference.addMember('Maya');
  const viewer = await conference.openDeviceCheck(member, { permissions: [] });
  await viewer.getText('Camera access is off.').waitFor();
  await captureScreen(viewer, 'conference-camera-denied');
  await pressJoin(viewer);
  await expectVideo(getTile(viewer, 'Alex'), 'blue');
  await captureScreen(viewer, 'conference-two-people');
  await viewer.getButton('Turn camera on').click();
  await captureScreen(viewer, 'conference-camera-settings');
  await dismissSheet(viewer);

  await conference.host.moderateMember(conference.room.id, 'mute', member);
  await sharer.getButton('Share your screen').click();
  await expectVideo(viewer.getByRole('img', 'Alex’s screen'), 'white');
  await captureScreen(sharer, 'conference-sharing');
  await captureScreen(viewer, 'conference-shared-screen');
  await viewer.getButton('Enlarge screen').click();
  await captureLandscape(viewer, 'conference-shared-screen');

  await startRecording(conference.host, conference.room.id);
  await conference.host
    .post(`/rooms/${conference.room.id}/polls`, {
      question: 'Move the soundcheck to four?',
      options: ['Yes', 'No'],
      isQuiz: false,
    })
    .expect(201);
  await sharer.getButton('Grid view').click();
  await sharer.getText('Poll is open').waitFor();
  await captureScreen(sharer, 'conference-notices');
  await captureLandscape(sharer, 'conference-notices', { width: 740, height: 336 });
});

test('conference that ends during an outage', async ({ conference, proxyNetwork, server }) => {
  const network = await proxyNetwork(conference.host);
  const phone = await conference.joinConference(conference.host, { serverUrl: network.serverUrl });
  network.setMode('offline');
  await phone.getText('Reconnecting…').first().waitFor();
  server.clock.advance(70_000);
  network.setMode('online');
  await captureState(phone, 'The call has ended', 'conference-ended');

  await conference.addParticipant('Maya');
  await captureState(phone, 'A new call has started', 'conference-restarted');
});

test('conference whose plan has lapsed', async ({ conference, server }) => {
  await updateUser(server.db, conference.host.id, { tier: 'free' });
  const phone = await conference.openDeviceCheck(conference.host, { toneHz: 400 });
  await phone.getButton('Test microphone').click();
  await captureScreen(phone, 'conference-microphone-test');

  await phone.getButton('Start call').click();
  await phone.getButton('See plans').waitFor();
  await captureScreen(phone, 'conference-denied');

  await phone.page.context().setOffline(true);
  await captureState(phone, /^You’re offline/, 'conference-check-offline');
});
