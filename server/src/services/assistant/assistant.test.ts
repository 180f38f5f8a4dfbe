import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createPremiumRoom } from '../../../test/recordings.js';
import { startAiServer } from '../../../test/startAiServer.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';
import { TestChatMember } from '../../../test/TestChatMember.js';
import { updateUser } from '../../repositories/users.js';
import { isAssistantQuestion, QUESTION_RATE_LIMIT } from '../chat/assistantQuestions.js';
import { convertNamesToMentions } from './convertNamesToMentions.js';

const QUESTION = '@assistant Which gate is open?';

const aiServer = await startAiServer();
const server = await startTestServer({ integrations: aiServer.clients });
beforeEach(aiServer.reset);
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop().then(aiServer.stop));

async function openChat(settings) {
  const { host, member, roomId } = await createPremiumRoom(server, settings);
  const socket = await member.connect();

  async function sendMessage(body, fields) {
    const clientMessageId = randomUUID();
    socket.send({ type: 'chat.send', roomId, clientMessageId, body, ...fields });
    const ack = await socket.waitForEvent(
      'chat.ack',
      event => event.clientMessageId === clientMessageId,
    );
    return ack.message;
  }

  async function waitForAnswer(question) {
    const event = await socket.waitForEvent(
      'chat.message',
      ({ message }) => message.replyToId === question.id,
    );
    return event.message;
  }

  return {
    host,
    member,
    roomId,
    socket,
    sendMessage,
    waitForAnswer,
    askQuestion: async () => waitForAnswer(await sendMessage(QUESTION)),
    waitForState: async () =>
      (await socket.waitForEvent('chat.updated')).messages[0].assistantState,
    deleteMessage: ({ id }) => socket.request({ type: 'chat.delete', roomId, messageId: id }),
  };
}

describe('blocks', () => {
  it('names the asker on an answer, also after the question was deleted', async () => {
    const chat = await openChat();
    const answer = await chat.askQuestion();

    await chat.deleteMessage({ id: answer.replyToId });

    const { body } = await chat.host.get(`/rooms/${chat.roomId}/messages/${answer.id}`);
    expect(body).toMatchObject({ askerId: chat.member.id, quote: null });
  });

  it('notifies nobody who has blocked the asker', async () => {
    const chat = await openChat();
    const answer = await chat.askQuestion();
    const listSubjectIds = async () =>
      (await chat.host.get('/notifications')).body.items.map(item => item.subjectId);
    await expect.poll(listSubjectIds).toContain(answer.id);

    await chat.host.put(`/me/blocks/${chat.member.id}`);

    expect(await listSubjectIds()).toEqual([]);
  });

  it('omits the messages of someone whom the asker has blocked', async () => {
    const chat = await openChat();
    await (await TestChatMember.connect(chat.host, chat.roomId)).sendMessage('Gate C is open');
    await chat.member.put(`/me/blocks/${chat.host.id}`);

    await chat.askQuestion();

    expect(JSON.parse(aiServer.chatInputs[0]).messages).toEqual([]);
  });

  it('names the asker on an answer of release 1.0', async () => {
    const upgrade = await startUpgradedServer(async database => {
      const userId = await database.insertUser();
      const roomId = await database.insertRoom(userId);
      const insertMessage = columns =>
        database.insertRow('messages', {
          room_id: roomId,
          client_message_id: randomUUID(),
          created_at: new Date(),
          ...columns,
        });
      const questionId = await insertMessage({ sequence: 1, author_id: userId, body: QUESTION });
      const answerId = await insertMessage({
        sequence: 2,
        is_from_assistant: true,
        reply_to_id: questionId,
        body: 'Gate C',
      });
      return { userId, path: `/rooms/${roomId}/messages/${answerId}` };
    });
    const user = await upgrade.server.signInUser(upgrade.userId);

    expect((await user.get(upgrade.path)).body.askerId).toBe(user.id);
  });
});

describe('answers', () => {
  it('acknowledges a question as pending, then replies to it', async () => {
    const chat = await openChat();

    const question = await chat.sendMessage(QUESTION);

    expect(question.assistantState).toBe('pending');
    expect(await chat.waitForState()).toBe('ready');
    expect((await chat.waitForAnswer(question)).authorId).toBe('assistant');
  });

  it('sends the recent messages with their authors', async () => {
    const chat = await openChat();
    await chat.sendMessage('Gate C is open');

    await chat.askQuestion();

    expect(JSON.parse(aiServer.chatInputs[0])).toEqual({
      messages: [{ author: 'Jonas', text: 'Gate C is open' }],
      hasOmittedMessages: false,
      question: { author: 'Jonas', text: QUESTION },
    });
  });

  it.each([
    ['deleted', (chat, message) => chat.deleteMessage(message)],
    ['expired', () => server.clock.advance(3_600_000)],
  ])('omits %s messages, and the earlier answers that read them', async (_title, removeMessage) => {
    const chat = await openChat({ messageTtlSec: 3600 });
    const message = await chat.sendMessage('door 4821');
    await chat.askQuestion();

    await removeMessage(chat, message);
    await chat.askQuestion();

    expect(aiServer.chatInputs[1]).not.toMatch(/4821|Stand-in answer/);
  });

  it('expires with a disappearing message that it read', async () => {
    const chat = await openChat({ messageTtlSec: 3600 });
    const { expiresAt } = await chat.sendMessage('door 4821');
    await chat.host.patch(`/rooms/${chat.roomId}`, { messageTtlSec: null }).expect(200);

    expect((await chat.askQuestion()).expiresAt).toBe(expiresAt);
  });

  it('discards an answer whose source was deleted during the request', async () => {
    const chat = await openChat();
    const message = await chat.sendMessage('door 4821');
    aiServer.interceptors.chat = (_response, next) => chat.deleteMessage(message).then(next);

    await chat.sendMessage(QUESTION);

    expect(await chat.waitForState()).toBe('failed');
  });

  it('answers once when its job runs again', async () => {
    const { askQuestion, member, roomId } = await openChat();
    const answer = await askQuestion();

    await server.runJob('answerAssistantQuestion', { roomId, messageId: answer.replyToId });

    expect((await member.get(`/rooms/${roomId}/messages`)).body.items).toHaveLength(2);
  });

  it('drops older messages that exceed the token limit', async () => {
    const chat = await openChat();
    await chat.sendMessage('older');
    await chat.sendMessage('newer');
    aiServer.interceptors.chat = vi
      .fn((_response, next) => next())
      .mockImplementationOnce(response => response.status(400).send('context_length_exceeded'));

    await chat.askQuestion();

    expect(JSON.parse(aiServer.chatInputs[0]).messages).toMatchObject([{ text: 'newer' }]);
  });

  it('answers a question that a rate limit has delayed', async () => {
    const chat = await openChat();
    aiServer.interceptors.chat = response => response.set('Retry-After', '300').sendStatus(429);
    const question = await chat.sendMessage(QUESTION);
    expect(await chat.waitForState()).toBe('delayed');
    aiServer.reset();

    await server.runJob('answerAssistantQuestion', { roomId: chat.roomId, messageId: question.id });

    expect((await chat.waitForAnswer(question)).body).toContain('Stand-in answer');
  });

  it('answers on a retry after a failure', async () => {
    const chat = await openChat();
    aiServer.interceptors.chat = response => response.sendStatus(400);
    const question = await chat.sendMessage(QUESTION);
    expect(await chat.waitForState()).toBe('failed');
    aiServer.reset();

    await chat.member.post(`/rooms/${chat.roomId}/messages/${question.id}/assistant-retry`);

    expect((await chat.waitForAnswer(question)).body).toContain('Stand-in answer');
  });
});

describe('consent', () => {
  async function openChatWithHostMessage() {
    const chat = await openChat();
    await (await TestChatMember.connect(chat.host, chat.roomId)).sendMessage('door 4821');
    return chat;
  }

  it('is explained on the privacy page, with the name of the provider', async () => {
    expect((await supertest(server.url).get('/privacy')).text).toContain('Example AI');
  });

  it('omits the messages and the name of a member without consent', async () => {
    const chat = await openChatWithHostMessage();
    await chat.sendMessage('Thanks @Maya', { mentions: [chat.host.id] });
    await chat.host.patch('/me', { aiConsent: false }).expect(200);

    await chat.askQuestion();

    expect(JSON.parse(aiServer.chatInputs[0])).toMatchObject({
      messages: [{ author: 'Jonas', text: 'Thanks @someone' }],
      hasOmittedMessages: true,
    });
  });

  it.each([true, false])(
    'sends an earlier answer only while its sources consent: %s',
    async aiConsent => {
      const chat = await openChatWithHostMessage();
      const answer = await chat.askQuestion();
      await chat.host.patch('/me', { aiConsent }).expect(200);

      await chat.waitForAnswer(await chat.sendMessage(QUESTION, { replyToId: answer.id }));

      expect(aiServer.chatInputs[1].includes('Stand-in answer')).toBe(aiConsent);
    },
  );
});

describe('denials', () => {
  it.each([
    ['turned_off', ({ host, roomId }) => host.patch(`/rooms/${roomId}`, { aiEnabled: false })],
    ['consent_required', ({ member }) => updateUser(server.db, member.id, { aiConsent: null })],
    ['plan_required', ({ host }) => updateUser(server.db, host.id, { tier: 'pro' })],
    [
      'not_configured',
      () => vi.spyOn(server.context, 'languageModel', 'get').mockReturnValue(undefined),
    ],
  ])('posts the question with the state %s', async (expectedState, prepareDenial) => {
    const chat = await openChat();
    await prepareDenial(chat);

    expect((await chat.sendMessage(QUESTION)).assistantState).toBe(expectedState);
  });

  it('rejects a question in an encrypted room', async () => {
    const { socket, roomId } = await openChat({ encrypted: true });

    const reply = await socket.request({
      type: 'chat.send',
      roomId,
      clientMessageId: '1',
      body: QUESTION,
    });

    expect(reply.error.code).toBe('assistant_unavailable');
  });

  it("limits the rate of one user's questions", async () => {
    const chat = await openChat();
    for (let index = 0; index < QUESTION_RATE_LIMIT.maxCount; index++) {
      await chat.askQuestion();
    }

    expect((await chat.sendMessage(QUESTION)).assistantState).toBe('rate_limited');
  });
});

it.each([
  [' @Assistant, when?', true],
  ['＠assistant何時?', true],
  ['@assistants meet here', false],
  ['Ask @assistant later', false],
])('isAssistantQuestion(%j) is %s', (body, expectedResult) => {
  expect(isAssistantQuestion(body)).toBe(expectedResult);
});

it('converts whole names in an answer to mentions', () => {
  const people = ['Ann', 'Ann Lee', '李明', 'A. (Sound)'].map(displayName => ({
    id: displayName,
    displayName,
  }));

  expect(convertNamesToMentions('Anna asked @Ann Lee. 请问李明吧', people)).toEqual({
    body: 'Anna asked @Ann Lee. 请问@李明吧',
    mentions: ['Ann Lee', '李明'],
  });
});
