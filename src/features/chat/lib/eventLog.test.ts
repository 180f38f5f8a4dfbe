import fc from 'fast-check';

import {
  createMessageEvent,
  createTestMessage,
  createTestSnapshot,
} from '../../../../test/chatFixtures';
import { receiveAcknowledgement, receiveEvents, receiveSync } from './eventLog';
import { getShownRange, receiveAdjacentPage, receiveSurroundingPages } from './historyPages';
import { EMPTY_ROOM_CHAT, removeExpiredMessages, trimHistory } from './roomChat';

const createMessages = (...sequences) => sequences.map(sequence => createTestMessage(sequence));
const loadChat = (messages, fields) =>
  receiveSync(EMPTY_ROOM_CHAT, createTestSnapshot(messages, fields), 0);
const createChanges = messages => createTestSnapshot(messages, { snapshotStartSequence: null });
const listSequences = chat => chat.messages.map(message => message.sequence);

function createRemovalEvent(eventId, sequence) {
  return {
    type: 'chat.removed',
    eventId,
    removals: [{ messageId: `message-${sequence}`, reason: 'deleted' }],
  };
}

describe('events', () => {
  it('reaches the same state for any order and repetition', () => {
    const events = [
      createMessageEvent(1),
      createMessageEvent(2),
      { type: 'chat.updated', eventId: 3, messages: [createTestMessage(1, { body: 'Edited' })] },
      createRemovalEvent(4, 2),
    ];
    const deliveries = fc.shuffledSubarray([...events, ...events], { minLength: 8 });

    fc.assert(
      fc.property(deliveries, deliveredEvents => {
        const chat = deliveredEvents.reduce(
          (state, event) => receiveEvents(state, [event]),
          loadChat([]),
        );
        expect(chat).toMatchObject({ messages: [{ body: 'Edited' }], pendingEvents: [] });
      }),
    );
  });

  it('applies an event that followed a gap once a resume fills the gap', () => {
    const chat = receiveEvents(loadChat(createMessages(1)), [createMessageEvent(3)]);

    expect(listSequences(receiveSync(chat, createChanges(createMessages(2)), 1))).toEqual([
      1, 2, 3,
    ]);
  });

  it.each([
    ['resume', chat => receiveSync(chat, createChanges(createMessages(1)), 0)],
    ['acknowledgement', chat => receiveAcknowledgement(chat, createTestMessage(1))],
  ])('does not let a late %s restore a deleted message', (_name, receiveResponse) => {
    const chat = receiveEvents(loadChat([]), [createMessageEvent(1), createRemovalEvent(2, 1)]);

    expect(receiveResponse(chat).messages).toEqual([]);
  });

  it("keeps the viewer's reaction through an update that the whole room receives", () => {
    const chat = loadChat([createTestMessage(1, { ownReaction: '👍' })]);
    const event = { type: 'chat.updated', eventId: 2, messages: createMessages(1) };

    expect(receiveEvents(chat, [event]).messages[0].ownReaction).toBe('👍');
  });

  it('shows an edit in the quotes of that message', () => {
    const chat = loadChat([createTestMessage(2, { quote: createTestMessage(1) })]);
    const event = {
      type: 'chat.updated',
      eventId: 3,
      messages: [createTestMessage(1, { body: 'Edited' })],
    };

    expect(receiveEvents(chat, [event]).messages[1].quote.body).toBe('Edited');
  });

  it('clears an expired quote whose original is not loaded', () => {
    const quote = createTestMessage(1, { expiresAt: new Date(1000).toISOString() });

    const chat = removeExpiredMessages(loadChat([createTestMessage(2, { quote })]), 1000);

    expect(chat.messages).toMatchObject([{ quote: null, quoteRemovalReason: 'expired' }]);
  });
});

describe('history', () => {
  const recentChat = loadChat(createMessages(50, 51), { snapshotStartSequence: 50 });
  const createPage = (...sequences) => ({
    items: createMessages(...sequences),
    nextCursor: 'cursor',
    eventId: 51,
  });
  const detachedChat = receiveSurroundingPages(recentChat, createPage(20, 19), createPage(21));

  it('shows only the surroundings of a message far back', () => {
    expect(getShownRange(detachedChat)).toEqual({ start: 19, end: 21 });
  });

  it('joins the recent messages when paging reaches them', () => {
    const chat = receiveAdjacentPage(detachedChat, {
      direction: 'newer',
      fromSequence: 21,
      page: createPage(30, 50),
    });

    expect(getShownRange(chat)).toEqual({ start: 19, end: Infinity });
  });

  it('ignores a page that was requested before a jump', () => {
    const chat = receiveAdjacentPage(detachedChat, {
      direction: 'older',
      fromSequence: 50,
      page: createPage(49),
    });

    expect(chat).toBe(detachedChat);
  });

  it('resumes again when a page predates a deletion', () => {
    const advancedChat = receiveEvents(recentChat, [createRemovalEvent(52, 49)]);

    const chat = receiveAdjacentPage(advancedChat, {
      direction: 'older',
      fromSequence: 50,
      page: createPage(49),
    });

    expect(chat).toMatchObject({ lastEventId: 51, isStale: true });
  });

  it('trims to the pins and the newest 100 messages', () => {
    const messages = Array.from({ length: 150 }, (_, index) =>
      createTestMessage(index + 1, { pinned: index === 0 }),
    );

    expect(listSequences(trimHistory(loadChat(messages))).slice(0, 2)).toEqual([1, 51]);
  });
});
