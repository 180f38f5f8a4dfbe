import { dismissSheet } from '../support/dismissSheet.js';
import { expect, setUpSuite, test } from '../support/fixtures.js';
import { openEngageTab } from '../support/openEngageTab.js';

async function createRoomWithMembers(server, roomSettings = {}) {
  const [host, ...members] = await Promise.all(
    ['Maya', 'Jonas', 'Ines'].map(displayName => server.createUser({ displayName, tier: 'pro' })),
  );
  return { host, members, room: await host.createRoom({ members, ...roomSettings }) };
}

async function fillPollForm(phone, type, question, options) {
  await phone.getButton('New poll or quiz').click();
  await phone.getByRole('radio', type).click();
  await phone.getField('Question').fill(question);
  for (const [index, option] of options.entries()) {
    await phone.getField(`Option ${index + 1}`).fill(option);
  }
}

test(
  'three users see live results and a leaderboard ordered by score, then time',
  { tag: '@acceptance-11' },
  async ({ server, openPhone }) => {
    const { host, members, room } = await createRoomWithMembers(server);
    const phones = await Promise.all(
      [host, ...members].map(async user => openEngageTab(await openPhone(user), room)),
    );
    const [maya, jonas, ines] = phones;

    await test.step('poll results update on every phone', async () => {
      await fillPollForm(maya, 'Poll', 'Dinner?', ['Early', 'Late']);
      await maya.getButton('Start poll').click();
      await jonas.getByRole('radio', /^Early/).click();
      await expect(ines.getByRole('radio', 'Early, 100%')).toBeVisible();
      await ines.getByRole('radio', /^Late/).click();
      await maya.getByRole('radio', /^Late/).click();

      for (const phone of phones) {
        await expect(phone.getByRole('radio', 'Late, 67%')).toBeVisible();
      }
    });

    await test.step('the fastest correct answer ranks first', async () => {
      // The quiz's creator cannot answer it, so a fourth member gives the wrong answer.
      const theo = await server.createUser({ displayName: 'Theo' });
      await theo.post(`/invites/${(await host.createInvite(room.id)).code}/accept`, {});
      const socket = await theo.connect();
      await fillPollForm(maya, 'Quiz', 'Which exit?', ['Gate A', 'Gate C']);
      await maya.getByRole('radio', 'Option 2 is correct').click();
      await maya.getButton('Start quiz').click();
      await expect(maya.getByRole('radio', 'Gate A')).toBeDisabled();
      const [quiz] = (await theo.get(`/rooms/${room.id}/polls`)).body.items;
      await socket.request({ type: 'poll.vote', roomId: room.id, pollId: quiz.id, optionIndex: 0 });
      await ines.getByRole('radio', 'Gate C').click();
      await expect(jonas.getText('2 answers')).toBeVisible();
      await jonas.getByRole('radio', 'Gate C').click();
      await expect(maya.getText('3 answers')).toBeVisible();
      await maya.getButton('Options for Which exit?').click();
      await maya.getButton(/^Close now/).click();

      await expect(jonas.getByRole('radio', 'Gate C, 67%, correct answer')).toBeChecked();
      await expect(jonas.getButton(/^Rank /)).toHaveText([
        /Ines.*1 of 1/,
        /You.*1 of 1/,
        /Theo.*0 of 1/,
      ]);
    });
  },
);

test.describe('a late joiner', () => {
  let room, pollsPath, lateJoiner, phone;

  setUpSuite(async ({ server, openPhone }) => {
    const host = await server.createUser({ tier: 'pro' });
    room = await host.createRoom({ mode: 'podium' });
    pollsPath = `/rooms/${room.id}/polls`;
    const newQuiz = {
      question: 'Which exit?',
      options: ['Gate A', 'Gate C'],
      isQuiz: true,
      correctIndex: 1,
    };
    await host.post(pollsPath, newQuiz).expect(201);
    lateJoiner = await server.createUser();
    await lateJoiner.post(`/invites/${(await host.createInvite(room.id)).code}/accept`, {});
    phone = await openPhone(lateJoiner);
    await phone.openRoom(room.name);
  });

  test('sees the open quiz on the main tab', async () => {
    await expect(phone.getButton(/Which exit.*Answer/)).toBeVisible();
  });

  test('has one quiz answer across a restart', async () => {
    await phone.getButton(/Which exit.*Answer/).click();
    await phone.getByRole('radio', 'Gate A').click();
    await expect(phone.getText('1 answer')).toBeVisible();

    await phone.page.reload();
    await phone.openRoom(room.name);
    await phone.getButton(/Which exit.*View/).click();

    await expect(phone.getByRole('radio', 'Gate A')).toBeChecked();
    await expect(phone.getByRole('radio', 'Gate C')).toBeDisabled();
    expect((await lateJoiner.get(pollsPath)).body.items[0].voteCount).toBe(1);
  });
});

test.describe("a listener's question", () => {
  let hostPhone, listenerPhone;

  setUpSuite(async ({ server, openPhone }) => {
    const { host, members, room } = await createRoomWithMembers(server, { mode: 'podium' });
    hostPhone = await openEngageTab(await openPhone(host), room, 'Q&A');
    listenerPhone = await openEngageTab(await openPhone(members[0]), room, 'Q&A');
    await listenerPhone.getButton('Ask a question').click();
    await listenerPhone.getField('Your question').fill('Parking?');
    await listenerPhone.getButton('Send question').click();
  });

  test('is upvoted', async () => {
    await hostPhone.getByRole('checkbox', 'Upvote Parking?, 0 votes').click();

    await expect(hostPhone.getByRole('checkbox', 'Upvote Parking?, 1 vote')).toBeChecked();
    await expect(listenerPhone.getByRole('checkbox', 'Upvote Parking?, 1 vote')).not.toBeChecked();
  });

  test('is marked as answered', async () => {
    await hostPhone.getButton('Options for Parking?').click();
    await hostPhone.getButton('Mark as answered').click();

    await expect(listenerPhone.getText('Answered')).toBeVisible();
  });
});

test.describe('an event', () => {
  let berlinPhone, newYorkPhone;

  setUpSuite(async ({ server, openPhone }) => {
    const { host, members, room } = await createRoomWithMembers(server);
    berlinPhone = await openPhone(host, { timezoneId: 'Europe/Berlin' });
    newYorkPhone = await openPhone(members[0], { timezoneId: 'America/New_York' });
    await openEngageTab(berlinPhone, room, 'Events');
    await openEngageTab(newYorkPhone, room, 'Events');

    await berlinPhone.getButton('New event').click();
    await berlinPhone.getField('Title').fill('Soundcheck');
    await berlinPhone.getField('Start date').fill('2090-07-01');
    await berlinPhone.getField('Start time').fill('20:00');
    await berlinPhone.getButton('Create event').click();
  });

  test("shows in the viewer's time zone", async () => {
    await expect(newYorkPhone.getText(/Jul 1, 2090\s2:00\sPM – 3:00\sPM/)).toBeVisible();
  });

  test('collects RSVPs', async () => {
    await newYorkPhone.getByRole('radio', 'Maybe').click();

    await berlinPhone.getButton('1 going · 1 maybe').click();
    await expect(berlinPhone.getText('Jonas')).toBeVisible();
    await dismissSheet(berlinPhone);
  });

  test('is listed under its edited title', async () => {
    await berlinPhone.getButton('Options for Soundcheck').click();
    await berlinPhone.getButton('Edit event').click();
    await berlinPhone.getField('Title').fill('Load-in');
    await berlinPhone.getButton('Save changes').click();

    await expect(berlinPhone.getButton('Options for Load-in')).toBeVisible();
  });

  test('leaves the list when it is cancelled', async () => {
    await berlinPhone.getButton(/^Options for/).click();
    await berlinPhone.getButton('Cancel event').click();
    await expect(berlinPhone.getText('Cancel event?')).toBeVisible();
    await berlinPhone.getButton('Cancel event').click();

    await expect(berlinPhone.getText('Nothing planned')).toBeVisible();
  });
});
