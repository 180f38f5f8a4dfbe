import { encodeGreeting } from '../../server/dev/echoBot/startEchoBot.js';
import { storeRecording } from '../../server/dev/storeRecording.js';
import { insertRecording, updateRecording } from '../../server/src/repositories/recordings.js';
import { upsertTranslation } from '../../server/src/repositories/transcripts.js';
import { updateUser } from '../../server/src/repositories/users.js';
import { publishRecordingChange } from '../../server/src/services/recordings/recordingViews.js';
import {
  createPremiumRoom,
  createRecording,
  startRecording,
  toRecordingPath,
  waitForRecording,
} from '../../server/test/recordings.js';
import { sendCompletion } from '../../server/test/startAiServer.js';
import { captureLandscape } from '../support/captureLandscape.js';
import { captureLoadingAndError, captureScreen, captureState } from '../support/captureScreen.js';
import { dismissSheet } from '../support/dismissSheet.js';
import { expect } from '../support/fixtures.js';
import { askAssistant, holdRequests, openRecordings, test } from '../support/recordings.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';

const LINES = [
  'Morning, everyone. This is the safety briefing for tonight.',
  'All stewards are here.',
  'Most people arrive between seven and eight.',
  'So we open gates C and D at half past six, with two people on each.',
  'I’ll take gate D.',
  'First aid moves to the tent behind the sound desk.',
  'If the wind picks up, we lower the side screens first.',
  'Understood. Radios stay on channel one.',
];

const SUMMARY = {
  summary:
    'Gates C and D open at 6:30 with two people on each, and SPEAKER_1 takes gate D. First aid moves behind the sound desk. In strong wind the side screens come down first.',
  chapters: [
    { title: 'Roll call', lineIndex: 0 },
    { title: 'Gates and arrivals', lineIndex: 2 },
    { title: 'First aid', lineIndex: 5 },
    { title: 'What to do if the wind picks up during the show', lineIndex: 6 },
  ],
};

const ARABIC_TRANSLATION = {
  language: 'ar',
  state: 'ready',
  summary: 'تُفتح البوابتان في السادسة والنصف، وتنتقل الإسعافات الأولية إلى خلف مكتب الصوت.',
  chapterTitles: ['تفقد الحضور', 'البوابات والوصول', 'الإسعافات الأولية', 'إذا اشتدت الرياح'],
  transcriptTexts: [
    'صباح الخير جميعًا. هذه إحاطة السلامة لهذه الليلة.',
    'جميع المنظمين حاضرون.',
    'يصل معظم الناس بين السابعة والثامنة.',
    'لذلك نفتح البوابتين في السادسة والنصف، مع شخصين عند كل بوابة.',
    'سأتولى البوابة الثانية.',
    'تنتقل الإسعافات الأولية إلى الخيمة خلف مكتب الصوت.',
    'إذا اشتدت الرياح، نخفض الشاشات الجانبية أولًا.',
    'مفهوم. تبقى الأجهزة على القناة الأولى.',
  ],
};

async function createBriefing(server, aiServer, { host, member, roomId }) {
  const remainingLines = [...LINES];
  aiServer.interceptors = {
    transcription: response => response.json({ text: remainingLines.shift() }),
    chat: response => sendCompletion(response, JSON.stringify(SUMMARY)),
  };
  const frames = await encodeGreeting();
  const turnSec = frames.length / 50;
  const utterances = LINES.map((_line, index) => ({
    speakerId: [host, member][index % 2].id,
    startSec: index * turnSec,
    frames,
  }));
  const key = await storeRecording(server.context, {
    roomId,
    utterances,
    durationSec: LINES.length * turnSec,
  });
  await waitForRecording(host, toRecordingPath(key));
  return key;
}

test('recordings', async ({ aiServer, openPhone, page, server }) => {
  const premiumRoom = await createPremiumRoom(server, { name: 'Safety Briefing' });
  const phone = await openPhone(premiumRoom.host);
  const captureWithText = (text, name) => captureState(phone, text, `recording-${name}`);
  await openRecordings(phone, premiumRoom.room);
  await captureWithText('No recordings yet', 'list-empty');

  const key = await createBriefing(server, aiServer, premiumRoom);
  await phone.getText(/^Today/).click();
  await captureWithText(/^Gates C and D/, 'summary');
  await phone.getButton('Delete recording').click();
  await captureWithText(/^Delete this recording/, 'delete');
  await dismissSheet(phone);
  await phone.openTab('Transcript');
  await phone.getText(LINES[3]).click();
  await phone.getButton('Pause').click();
  await captureWithText('Chapter 2 of 4', 'transcript');
  await phone.openTab('Chapters');
  await phone.getButton('Translate').click();
  await captureWithText('Spanish · Español', 'languages');
  await phone.getText('Spanish · Español').click();
  await captureWithText('The translation failed.', 'chapters');
  await upsertTranslation(server.db, { recordingId: key.recordingId, ...ARABIC_TRANSLATION });
  publishRecordingChange(server.context, key);
  await phone.getButton('Language, Spanish').click();
  await phone.getText(/^Arabic/).click();
  await phone.openTab('Transcript');
  await captureWithText(ARABIC_TRANSLATION.transcriptTexts[3], 'translated');
  await captureLandscape(phone, 'recording-translated');

  await phone.getButton('Share recording').click();
  await phone.getButton('Create link').click();
  await captureWithText('Turn off link', 'share');
  const shareUrl = new URL(await phone.getText(/\/listen\//).innerText());
  await page.goto(`${server.url}${shareUrl.pathname}`);
  await captureScreen({ page }, 'recording-public-page');
  await page.getByRole('link', { name: 'العربية' }).click();
  await captureScreen({ page }, 'recording-public-page-translated');
  await phone.getButton('Turn off link').click();
  await captureWithText('Create link', 'share-off');
  await page.reload();
  await captureScreen({ page }, 'recording-public-page-expired');
  await dismissSheet(phone);
  await phone.getButton('Export recording').click();
  await captureWithText('Verification hash', 'export');
  await dismissSheet(phone);

  await phone.openTab('Chapters');
  for (const [name, text, changes] of [
    ['ai-pending', /^Writing the/, { aiState: 'pending', chapters: [] }],
    ['ai-failed', 'No chapters', { aiState: 'failed' }],
    ['failed', /^Couldn’t process/, { state: 'failed', audioSha256: null }],
    ['processing', 'Processing', { state: 'processing' }],
  ]) {
    await updateRecording(server.db, key.recordingId, changes);
    publishRecordingChange(server.context, key);
    await captureWithText(text, name);
  }

  for (const [ageDays, state, durationSec] of [
    [1, 'ready', 1448],
    [3, 'failed', 310],
    [20, 'ready', 3900],
  ]) {
    const createdAt = new Date(Date.now() - ageDays * 86_400_000);
    await insertRecording(server.db, { roomId: premiumRoom.roomId, state, durationSec, createdAt });
  }
  await phone.getButton('Back').click();
  await phone.getButton('Start recording').click();
  await captureWithText('Recording now', 'list');
  await phone.getButton('Back').click();
  await captureWithText('Recording', 'indicator-host');
});

test('recordings that do not load', async ({ aiServer, openPhone, server }) => {
  const premiumRoom = await createPremiumRoom(server, { name: 'Safety Briefing' });
  const { host, member, room } = premiumRoom;
  const path = toRecordingPath(await createBriefing(server, aiServer, premiumRoom));
  const phone = await openPhone(member);
  await captureLoadingAndError(phone, '**/recordings', 'recording-list', () =>
    openRecordings(phone, room),
  );

  await phone.page.route('**/audio.m4a', route => route.abort());
  await captureLoadingAndError(phone, `**${path}`, 'recording', () =>
    phone.getText(/^Today/).click(),
  );
  await expect(phone.getText(/^The audio didn’t load/)).toBeVisible();
  await phone.page.context().setOffline(true);
  await expect(phone.getText('You’re offline. Reconnecting…')).toBeVisible();
  await captureScreen(phone, 'recording-offline');

  await host.delete(path).expect(204);
  await phone.page.context().setOffline(false);
  await expect(phone.getText('This recording was deleted')).toBeVisible();
  await captureScreen(phone, 'recording-deleted');
});

test('recording indicator and assistant', async ({ aiServer, openPhone, server }) => {
  const { host, roomId } = await createPremiumRoom(server);
  await startRecording(host, roomId);
  const { code } = await host.createInvite(roomId);
  const phone = await openPhone(await server.createUser(), { path: `/join/${code}` });
  await expect(phone.getText('Being recorded')).toBeVisible();
  await captureScreen(phone, 'recording-join');
  await phone.getButton('Join room').click();

  await phone.openTab('Chat');
  aiServer.interceptors.chat = response => sendCompletion(response, 'Gates C and D open at 6:30.');
  await askAssistant(phone, 'When do the gates open?');
  await expect(phone.getText(/^Gates C and D/)).toBeVisible();
  aiServer.interceptors.chat = response => response.sendStatus(400);
  await askAssistant(phone, 'Who has gate D?');
  await expect(phone.getButton('Try again')).toBeVisible();
  const releaseAnswer = holdRequests(aiServer, 'chat');
  await askAssistant(phone, 'Where is first aid?');
  await expect(phone.getText('The assistant is answering…')).toBeVisible();
  await captureScreen(phone, 'recording-assistant');
  releaseAnswer();

  await phone.getButton('Back').click();
  await captureScreen(phone, 'recording-rooms');
});

test('an earlier export', async ({ openPhone, server }) => {
  const { host, member, room, roomId } = await createPremiumRoom(server);
  const { path } = await createRecording(server, roomId, [host, member]);
  await host.get((await host.get(`${path}/export`)).body.url).responseType('blob');
  await member.patch('/me', { displayName: 'Maya' });
  const phone = await openPhone(host);
  await openRecordings(phone, room);
  await phone.getText(/^Today/).click();
  await phone.openTab('Transcript');
  await captureState(phone, 'Maya (speaker 2)', 'recording-numbered-speakers');

  await member.delete('/me').expect(204);
  await phone.getButton('Export recording').click();
  await captureState(phone, 'Earlier exports', 'recording-earlier-export');
});

test('AI consent and delays', async ({ aiServer, openPhone, server }) => {
  const { host, member, room, roomId } = await createPremiumRoom(server, { name: 'Stage Crew' });
  await updateUser(server.db, member.id, { aiConsent: null });
  const { recording } = await createRecording(server, roomId, [host, member]);
  const phone = await openPhone(member);
  await phone.openRoom(room.name);
  await captureState(phone, 'Choose', 'ai-consent-bar');
  await phone.getText('Choose').click();
  await captureState(phone, 'What you say', 'ai-consent-sheet');
  await phone.getButton('Don’t allow').click();

  await phone.openTab('Chat');
  await askAssistant(phone, 'When do the gates open?');
  await captureState(phone, 'Review', 'ai-consent-assistant');
  aiServer.interceptors.chat = response => response.sendStatus(503);
  await phone.getButton('Review').click();
  await phone.getButton('Allow').click();
  await captureState(phone, /^The AI service is busy/, 'ai-delayed-assistant');

  await selectRoomMenuItem(phone, 'Recordings');
  await phone.getButton(/Today/).click();
  await captureState(phone, /^Some parts are left out/, 'ai-consent-recording');
  await updateRecording(server.db, recording.id, { aiState: 'delayed', summary: null });
  publishRecordingChange(server.context, { roomId, recordingId: recording.id });
  await captureState(phone, /will come later/, 'ai-delayed-recording');

  for (let index = 0; index < 3; index++) {
    await phone.getButton('Back').click();
  }
  await phone.openTab('Settings');
  await phone.getButton('Privacy').click();
  await captureState(phone, 'Allowed', 'ai-consent-setting');
});
