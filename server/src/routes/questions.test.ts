import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';

let server, host, listener, socket, path;

beforeAll(async () => {
  server = await startTestServer();
  host = await server.createUser({ tier: 'premium' });
  listener = await server.createUser();
  socket = await listener.connect();
});

beforeEach(async () => {
  const room = await host.createRoom({ mode: 'podium', members: [listener] });
  path = `/rooms/${room.id}/questions`;
});

afterAll(() => server.stop());

async function askQuestion(author, text = 'Is there parking?') {
  return (await author.post(path, { text }).expect(201)).body;
}

function sendUpvote({ id, roomId }, upvoted?) {
  return socket.request({ type: 'qa.upvote', roomId, questionId: id, upvoted });
}

/** Reads one question per page, so that every order is also a test of its cursor. */
async function listQuestions(sort = 'votes', cursor?) {
  const { body } = await listener.get(path).query({ sort, cursor, limit: 1 }).expect(200);
  return body.nextCursor
    ? [...body.items, ...(await listQuestions(sort, body.nextCursor))]
    : body.items;
}

it("lists the viewer's upvote of a question on a later page", async () => {
  const question = await askQuestion(host);
  await sendUpvote(question);
  server.clock.advance(1000);
  await askQuestion(host);

  const { body } = await listener.get(path).query({ sort: 'newest', limit: 1 });

  expect(body).toMatchObject({ items: [{ upvoted: false }], upvotedIds: [question.id] });
});

it('counts a repeated upvote once', async () => {
  const question = await askQuestion(host);

  await Promise.all([sendUpvote(question), sendUpvote(question)]);

  expect(await listQuestions()).toMatchObject([{ upvoteCount: 1, upvoted: true }]);
});

it('subtracts a repeated withdrawal once', async () => {
  const question = await askQuestion(host);
  await sendUpvote(question);

  await Promise.all([sendUpvote(question, false), sendUpvote(question, false)]);

  expect(await listQuestions()).toMatchObject([{ upvoteCount: 0, upvoted: false }]);
});

it('sends every question of a burst to the room', async () => {
  const texts = ['Water?', 'Power?', 'Exits?'];

  await Promise.all(texts.map(text => askQuestion(host, text)));

  const listReceivedTexts = async () =>
    (await socket.listEvents('qa.updated')).flatMap(event =>
      event.questions.map(({ text }) => text),
    );
  await expect.poll(listReceivedTexts, { timeout: 10_000 }).toEqual(expect.arrayContaining(texts));
});

it.each([
  ['votes', ['Upvoted', 'Oldest', 'Newest', 'Answered']],
  ['newest', ['Newest', 'Upvoted', 'Answered', 'Oldest']],
])('sorts by %s', async (sort, expectedTexts) => {
  await askQuestion(listener, 'Oldest');
  const answeredQuestion = await askQuestion(listener, 'Answered');
  await sendUpvote(answeredQuestion);
  await host.patch(`${path}/${answeredQuestion.id}`, { answered: true }).expect(204);
  await sendUpvote(await askQuestion(listener, 'Upvoted'));
  await askQuestion(listener, 'Newest');

  expect((await listQuestions(sort)).map(question => question.text)).toEqual(expectedTexts);
});

it('lets only a host mark a question as answered', async () => {
  const { id } = await askQuestion(listener);

  expect((await listener.patch(`${path}/${id}`, { answered: true })).status).toBe(403);
});

it("lets a host delete a listener's question", async () => {
  const { id } = await askQuestion(listener);

  await host.delete(`${path}/${id}`).expect(204);

  expect(await listQuestions()).toEqual([]);
});

it("refuses a listener who deletes another person's question", async () => {
  const { id } = await askQuestion(host);

  expect((await listener.delete(`${path}/${id}`)).status).toBe(403);
});

it('names the limit of an oversized question', async () => {
  const response = await listener.post(path, { text: 'a'.repeat(301) }).expect(400);

  expect(response.body.error.message).toContain('300 characters');
});
