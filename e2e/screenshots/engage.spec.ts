import { seedEngagement } from '../../server/dev/seed/seedEngagement.js';
import { captureScreen, captureState } from '../support/captureScreen.js';
import { dismissSheet } from '../support/dismissSheet.js';
import { expect, test } from '../support/fixtures.js';
import { openEngageTab } from '../support/openEngageTab.js';

const DISPLAY_NAMES = ['Alex', 'Omar', 'Ines', 'Maximiliane Featherstonehaugh-Okonkwo'];

async function createBriefingRoom(server, roomSettings = {}) {
  const [host, ...members] = await Promise.all(
    DISPLAY_NAMES.map(displayName => server.createUser({ displayName, tier: 'premium' })),
  );
  const room = await host.createRoom({ name: 'Safety Briefing', members, ...roomSettings });
  return { host, members, room };
}

test('engage content', async ({ server, openPhone }) => {
  const { host, members, room } = await createBriefingRoom(server);
  const memberIds = members.map(member => member.id);
  await seedEngagement(server.context, { roomId: room.id, hostId: host.id, memberIds });
  const phone = await openEngageTab(await openPhone(host), room);
  await expect(phone.getText('Quiz leaderboard')).toBeVisible();
  await captureScreen(phone, 'engage-polls');
  await phone.getButton('Reset').click();
  await captureScreen(phone, 'engage-reset-leaderboard');
  await dismissSheet(phone);

  await phone.openTab('Q&A');
  await expect(phone.getText('Answered')).toBeVisible();
  await captureScreen(phone, 'engage-questions');
  await phone.getButton(/^Options for Where/).click();
  await captureScreen(phone, 'engage-question-menu');
  await dismissSheet(phone);

  await phone.openTab('Events');
  await expect(phone.getText('Soundcheck')).toBeVisible();
  await captureScreen(phone, 'engage-events');

  await phone.getButton('3 going · 1 maybe').first().click();
  await expect(phone.getText('Going · 3')).toBeVisible();
  await captureScreen(phone, 'engage-rsvps');

  await dismissSheet(phone);
  await phone.getButton('Options for Soundcheck').click();
  await phone.getButton('Cancel event').click();
  await expect(phone.getText('Cancel event?')).toBeVisible();
  await captureScreen(phone, 'engage-cancel-event');
  await phone.getButton('Keep it').click();
  await phone.getByRole('radio', 'Past').click();
  await captureScreen(phone, 'engage-past-events');

  await phone.openTab('Polls');
  await phone.page.context().setOffline(true);
  await expect(phone.getText(/^You’re offline. Results/)).toBeVisible();
  await phone.getByRole('radio', /^In two shifts/).click();
  await expect(phone.getText('No connection')).toBeVisible();
  await captureScreen(phone, 'engage-offline');
});

test('engage quiz', async ({ server, openPhone }) => {
  const { host, members, room } = await createBriefingRoom(server);
  const phone = await openPhone(members[0]);
  await phone.openRoom(room.name);
  const { body: quiz } = await host.post(`/rooms/${room.id}/polls`, {
    question: 'Who do you call first when a barrier fails?',
    options: ['The stage manager', 'Event control, on the emergency channel', 'Security'],
    isQuiz: true,
    correctIndex: 1,
    closesAt: new Date(Date.now() + 59_000).toISOString(),
  });
  await expect(phone.getText('Answer')).toBeVisible();
  await expect(phone.getText('Hold to talk')).toBeVisible();
  await captureScreen(phone, 'engage-open-poll-card');

  await phone.getText('Answer').click();
  await phone.getByRole('radio', 'Security').click();
  await captureScreen(phone, 'engage-quiz-answered');

  await host.post(`/rooms/${room.id}/polls/${quiz.id}/close`);
  await expect(phone.getText('Not this time.')).toBeVisible();
  await captureScreen(phone, 'engage-quiz-revealed');
});

test('engage forms', async ({ server, openPhone }) => {
  const { host, room } = await createBriefingRoom(server, { encrypted: true });
  const phone = await openEngageTab(await openPhone(host), room);
  await expect(phone.getText('No polls yet')).toBeVisible();
  await captureScreen(phone, 'engage-polls-empty');

  await phone.getButton('Create a poll or quiz').click();
  await phone.getButton('Start poll').click();
  await expect(phone.getText('Write a question.')).toBeVisible();
  await captureScreen(phone, 'engage-new-poll-errors');
  await phone.getByRole('radio', 'Quiz').click();
  await phone.getField('Question').fill('Which gate is the emergency exit?');
  await phone.getField('Option 1').fill('Gate A');
  await phone.getField('Option 2').fill('Gate C');
  await phone.getByRole('radio', 'Option 2 is correct').click();
  await phone.getButton('Add option').click();
  await captureScreen(phone, 'engage-new-quiz');
  await phone.getButton('Start quiz').click();
  await expect(phone.getButton('Close sheet')).toBeHidden();
  await captureScreen(phone, 'engage-own-quiz');

  await phone.openTab('Q&A');
  await expect(phone.getText('No questions yet')).toBeVisible();
  await captureScreen(phone, 'engage-questions-empty');
  await phone.getButton('Ask a question').click();
  await phone.getField('Your question').fill('Where do we pick up spare batteries?');
  await captureScreen(phone, 'engage-ask');
  await phone.getButton('Send question').click();

  await phone.openTab('Events');
  await expect(phone.getText('Question sent')).toBeHidden();
  await captureScreen(phone, 'engage-events-empty');
  await phone.getButton('Plan an event').click();
  await phone.getField('Title').fill('Soundcheck');
  await phone.getField('End date').fill('2020-01-01');
  await expect(phone.getText('The event must end after it starts.')).toBeVisible();
  await captureScreen(phone, 'engage-new-event');
});

test('engage loading and error', async ({ server, openPhone }) => {
  const { host, room } = await createBriefingRoom(server);
  const phone = await openPhone(host);
  await phone.page.route('**/rooms/*/polls*', () => {});
  await phone.page.route('**/rooms/*/questions*', route => route.abort());
  await phone.page.route('**/rooms/*/events*', () => {});
  await openEngageTab(phone, room);
  await captureScreen(phone, 'engage-loading');
  await phone.openTab('Events');
  await captureScreen(phone, 'engage-events-loading');

  await phone.openTab('Q&A');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'engage-error');
});

test('engage people and a past start', async ({ server, openPhone }) => {
  const { host, members, room } = await createBriefingRoom(server);
  const memberIds = members.map(member => member.id);
  await seedEngagement(server.context, { roomId: room.id, hostId: host.id, memberIds });
  const phone = await openEngageTab(await openPhone(host), room);
  await phone.getButton(/^Rank \d, Omar/).click();
  await captureState(phone, 'Show on map', 'engage-person');
  await dismissSheet(phone);

  await phone.openTab('Events');
  await phone.getButton('New event').click();
  await phone.getField('Start date').fill('2026-01-01');
  await phone.getField('End date').fill('2090-01-01');
  await captureState(phone, /^That start was/, 'engage-past-start');
});
