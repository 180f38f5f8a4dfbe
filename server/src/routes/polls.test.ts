import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';

const DINNER_POLL = { question: 'Dinner?', options: ['Early', 'Late', 'Shifts'] };
const GATE_QUIZ = { question: 'Which gate?', options: ['A', 'B'], isQuiz: true, correctIndex: 1 };

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

async function createRoom({ memberCount = 1, mode = 'walkie' } = {}) {
  const host = await server.createUser({ tier: 'premium' });
  const members = await Promise.all(Array.from({ length: memberCount }, () => server.createUser()));
  const room = await host.createRoom({ mode, members });
  const sockets = await Promise.all(members.map(member => member.connect()));
  const path = `/rooms/${room.id}`;
  return {
    host,
    members,
    sockets,
    path,
    member: members[0],
    socket: sockets[0],
    createPoll: async poll => (await host.post(`${path}/polls`, poll).expect(201)).body,
    closePoll: poll => host.post(`${path}/polls/${poll.id}/close`).expect(204),
    getPoll: async () => (await members[0].get(`${path}/polls`).expect(200)).body.items[0],
    getLeaderboard: async (viewer = host) =>
      (await viewer.get(`${path}/leaderboard`).expect(200)).body,
  };
}

function sendVote(socket, poll, optionIndex) {
  return socket.request({ type: 'poll.vote', roomId: poll.roomId, pollId: poll.id, optionIndex });
}

function getTimestampIn(durationMs) {
  return new Date(server.clock.now().getTime() + durationMs).toISOString();
}

// This test is first because the job queue follows real time, and later tests advance the clock.
it('reveals the answer of a timed quiz at its closing time', async () => {
  const { socket, createPoll } = await createRoom();

  await createPoll({ ...GATE_QUIZ, closesAt: getTimestampIn(2000) });

  const event = await socket.waitForEvent('poll.updated', ({ polls }) => polls[0].isClosed);
  expect(event.polls[0].correctIndex).toBe(1);
});

describe('creating a poll', () => {
  it.each([
    ['one option', { options: ['Yes'] }, 'invalid_request'],
    ['11 options', { options: [...'abcdefghijk'] }, 'invalid_request'],
    ['options that differ only in spaces', { options: ['Yes', ' Yes '] }, 'invalid_request'],
    ['a blank question', { question: ' \n' }, 'invalid_request'],
    ['a closing time in the past', { closesAt: '2020-01-01T00:00:00Z' }, 'invalid_request'],
    ['a quiz without correctIndex', { isQuiz: true }, 'invalid_request'],
    ['a correctIndex out of range', { isQuiz: true, correctIndex: 3 }, 'invalid_option'],
  ])('refuses %s', async (_name, fields, expectedCode) => {
    const { host, path } = await createRoom({ memberCount: 0 });

    const response = await host.post(`${path}/polls`, { ...DINNER_POLL, ...fields }).expect(400);

    expect(response.body.error.code).toBe(expectedCode);
  });

  it.each([
    ['walkie', 201],
    ['podium', 403],
  ])('by a guest of a %s room has status %i', async (mode, expectedStatus) => {
    const { member, path } = await createRoom({ mode });

    expect((await member.post(`${path}/polls`, DINNER_POLL)).status).toBe(expectedStatus);
  });
});

describe('voting', () => {
  it('counts simultaneous votes once per member', async () => {
    const { sockets, createPoll, getPoll } = await createRoom({ memberCount: 3 });
    const poll = await createPoll(DINNER_POLL);

    await Promise.all([...sockets, ...sockets].map(socket => sendVote(socket, poll, 1)));

    expect((await getPoll()).tallies).toEqual([0, 3, 0]);
  });

  it('moves a changed vote', async () => {
    const { socket, createPoll, getPoll } = await createRoom();
    const poll = await createPoll(DINNER_POLL);

    await sendVote(socket, poll, 0);
    await sendVote(socket, poll, 2);

    expect(await getPoll()).toMatchObject({ tallies: [0, 0, 1], ownOptionIndex: 2 });
  });

  it.each([-1, 3])('refuses option %i of three', async optionIndex => {
    const { socket, createPoll } = await createRoom();

    const reply = await sendVote(socket, await createPoll(DINNER_POLL), optionIndex);

    expect(reply.error.code).toBe('invalid_option');
  });

  it('refuses a vote after the host closed the poll', async () => {
    const { socket, createPoll, closePoll } = await createRoom();
    const poll = await createPoll(DINNER_POLL);

    await closePoll(poll);

    expect((await sendVote(socket, poll, 0)).error.code).toBe('poll_closed');
  });

  it('refuses a vote after closesAt, before the closing job has run', async () => {
    const { socket, createPoll } = await createRoom();
    const poll = await createPoll({ ...DINNER_POLL, closesAt: getTimestampIn(30_000) });

    server.clock.advance(30_000);

    expect((await sendVote(socket, poll, 0)).error.code).toBe('poll_closed');
  });

  it("refuses a vote on another room's poll", async () => {
    const [ownRoom, otherRoom] = await Promise.all([createRoom(), createRoom()]);
    const { roomId } = await ownRoom.createPoll(DINNER_POLL);
    const { id } = await otherRoom.createPoll(DINNER_POLL);

    expect((await sendVote(ownRoom.socket, { roomId, id }, 0)).error.code).toBe('not_found');
  });
});

describe('managing polls', () => {
  it("refuses a member who closes another person's poll", async () => {
    const { member, path, createPoll } = await createRoom();
    const poll = await createPoll(GATE_QUIZ);

    expect((await member.post(`${path}/polls/${poll.id}/close`)).status).toBe(403);
  });

  it('tells the room about a deleted poll', async () => {
    const { host, socket, path, createPoll } = await createRoom();
    const poll = await createPoll(DINNER_POLL);

    await host.delete(`${path}/polls/${poll.id}`).expect(204);

    const event = await socket.waitForEvent('poll.updated', ({ polls }) => polls.length === 0);
    expect(event.deletedIds).toEqual([poll.id]);
  });

  it('continues the list with older polls', async () => {
    const { host, path, createPoll } = await createRoom();
    const olderPoll = await createPoll(DINNER_POLL);
    await createPoll(GATE_QUIZ);

    const { nextCursor } = (await host.get(`${path}/polls?limit=1`)).body;

    expect((await host.get(`${path}/polls?cursor=${nextCursor}`)).body.items).toEqual([olderPoll]);
  });
});

describe('a quiz', () => {
  it('keeps its answer and tallies out of every response and event while open', async () => {
    const { member, socket, createPoll, getPoll, getLeaderboard } = await createRoom();
    const quiz = await createPoll(GATE_QUIZ);

    await sendVote(socket, quiz, 1);
    await socket.waitForEvent('poll.updated', ({ polls }) => polls[0].voteCount === 1);

    const payloads = [quiz, await getPoll(), await getLeaderboard(member), socket.events];
    expect(JSON.stringify(payloads)).not.toMatch(/correctIndex|tallies|score/);
  });

  it('refuses a different second answer', async () => {
    const { socket, createPoll, getPoll } = await createRoom();
    const quiz = await createPoll(GATE_QUIZ);
    await sendVote(socket, quiz, 0);

    expect((await sendVote(socket, quiz, 1)).error.code).toBe('already_answered');
    expect((await getPoll()).ownOptionIndex).toBe(0);
  });

  it('refuses an answer from its creator', async () => {
    const { host, createPoll } = await createRoom();
    const quiz = await createPoll(GATE_QUIZ);

    expect((await sendVote(await host.connect(), quiz, 1)).error.code).toBe('forbidden');
  });

  it('acknowledges a repeat of the same answer', async () => {
    const { socket, createPoll } = await createRoom();
    const quiz = await createPoll(GATE_QUIZ);
    await sendVote(socket, quiz, 0);

    expect((await sendVote(socket, quiz, 0)).type).toBe('ack');
  });
});

describe('the leaderboard', () => {
  /** `answers` holds `[memberIndex, optionIndex]` pairs, which are sent 5 s apart. */
  async function runQuiz({ sockets, createPoll, closePoll }, answers) {
    const quiz = await createPoll(GATE_QUIZ);
    for (const [memberIndex, optionIndex] of answers) {
      server.clock.advance(5000);
      await sendVote(sockets[memberIndex], quiz, optionIndex);
    }
    await closePoll(quiz);
    await sockets[0].waitForEvent('leaderboard.changed');
    return quiz;
  }

  it('orders by score, then by total time', async () => {
    const room = await createRoom({ memberCount: 3 });
    const [fastButWrong, slow, fast] = room.members;

    await runQuiz(room, [
      [0, 1],
      [2, 1],
      [1, 1],
    ]);
    await runQuiz(room, [
      [0, 0],
      [2, 1],
      [1, 1],
    ]);

    expect(await room.getLeaderboard()).toMatchObject({
      quizCount: 2,
      entries: [
        { rank: 1, score: 2, user: { id: fast.id } },
        { rank: 2, score: 2, user: { id: slow.id } },
        { rank: 3, score: 1, user: { id: fastButWrong.id } },
      ],
    });
  });

  it('lists the top 10 and the viewer', async () => {
    const room = await createRoom({ memberCount: 12 });
    await runQuiz(
      room,
      room.members.map((_, index) => [index, 1]),
    );

    const { entries } = await room.getLeaderboard(room.members[11]);

    expect(entries.map(entry => entry.rank)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12]);
  });

  it('counts only later quizzes after a reset', async () => {
    const room = await createRoom();
    await runQuiz(room, [[0, 1]]);

    await room.host.delete(`${room.path}/leaderboard`).expect(204);
    await room.socket.waitForEvent('leaderboard.changed');
    await runQuiz(room, [[0, 0]]);

    expect(await room.getLeaderboard()).toMatchObject({ quizCount: 1, entries: [{ score: 0 }] });
  });

  it('drops the points of a deleted quiz', async () => {
    const room = await createRoom();
    const quiz = await runQuiz(room, [[0, 1]]);

    await room.host.delete(`${room.path}/polls/${quiz.id}`).expect(204);
    await room.socket.waitForEvent('leaderboard.changed');

    expect(await room.getLeaderboard()).toEqual({ quizCount: 0, entries: [] });
  });

  it('cannot be reset by a member', async () => {
    const { member, path } = await createRoom();

    expect((await member.delete(`${path}/leaderboard`)).status).toBe(403);
  });
});
