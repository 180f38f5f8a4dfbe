import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../src/app/App';
import { routeRequested } from '../src/navigation/navigationSlice';
import { createTestRuntime, mockService } from './createTestRuntime';
import { FakePeerConnection } from './FakePeerConnection';
import { testRoom, testUser } from './fixtures';

export const roomId = testRoom.id;
export const createdAt = '2027-01-02T09:00:00.000Z';
export const otherUser = { id: 'user-2', displayName: 'Sam', avatarUrl: null };

export const message = {
  id: 'message-1',
  clientMessageId: 'client-1',
  roomId,
  sequence: 1,
  authorId: otherUser.id,
  author: otherUser,
  body: 'Doors open at six',
  attachments: [],
  mentions: [],
  mentionNames: [],
  reactions: [{ emoji: '👍', count: 2 }],
  createdAt,
};
export const poll = {
  id: 'poll-1',
  roomId,
  question: 'Break now?',
  options: ['Yes', 'No'],
  tallies: [0, 0],
  voteCount: 0,
  ownOptionIndex: null,
  createdAt,
};
export const question = {
  id: 'question-1',
  roomId,
  authorId: otherUser.id,
  author: otherUser,
  text: 'Parking?',
  upvoteCount: 0,
  createdAt,
};
const pin = { id: 'pin-1', creatorId: otherUser.id, label: 'Gate B', lat: 43.77, lng: 11.25 };

export const createPage = items => ({ items, nextCursor: null });
const dateTimePicker = {
  Input: ({ label, onChange }) => (
    <TextInput aria-label={label} onChangeText={text => onChange(new Date(text))} />
  ),
};

export function createResponses(mode, roomFields) {
  return {
    'GET /invites/ABCDE23456': { ...testRoom, recordingStartedAt: createdAt, usesAi: true },
    'GET /me/usage': {
      storageBytes: { used: 1024 ** 3, limit: 1024 ** 3 },
      ownedRooms: { used: 100, limit: 100 },
      joinedRooms: { used: 101, limit: 500 },
      largestMessages: [
        { ...message, sizeBytes: 9, attachments: [{ name: 'plan.pdf', mime: 'application/pdf' }] },
      ],
    },
    'GET /rooms': createPage([{ ...testRoom, mode, ...roomFields }]),
    [`GET /rooms/${roomId}/members`]: createPage(
      [testUser, otherUser].map(user => ({ ...testRoom.membership, userId: user.id, user })),
    ),
    [`GET /rooms/${roomId}/polls`]: createPage([poll]),
    [`GET /rooms/${roomId}/map`]: { locations: [], pins: [pin], site: { plan: null, points: [] } },
    [`GET /rooms/${roomId}/chat`]: {
      eventId: 1,
      snapshotStartSequence: 0,
      messages: [message],
      removals: [],
      lastReadSequence: 0,
      readPositions: [],
    },
  };
}

export const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(50));

/** Jest computes no layout, and lists, the map and the talk button render only once measured. */
function emitLayoutEvents() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  screen.root
    .findAll(node => typeof node.type === 'string' && node.props.onLayout)
    .forEach(node => fireEvent(node, 'layout', { nativeEvent }));
}

/** The browser preview draws a string outside <Text>, but a phone does not. */
export function findStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

export async function renderRoute(route, mode = 'walkie', roomFields = {}, extraResponses = {}) {
  const webRtc = mockService({ createPeerConnection: () => new FakePeerConnection() });
  const webView = { BundledPage: () => null };
  const responses = { ...createResponses(mode, roomFields), ...extraResponses };
  const runtime = await createTestRuntime({ dateTimePicker, webRtc, webView }, responses);
  await advanceTime();
  runtime.store.dispatch(routeRequested(route));
  render(<App {...runtime} />);
  await advanceTime();
  emitLayoutEvents();
  await advanceTime();
  return { ...runtime, responses };
}

/** Also waits for a sheet to close, and for the next one to open. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
}
