import { describeLogEntry } from './describeLogEntry';

const viewer = { id: 'viewer', displayName: 'Alex' };
const maya = { id: 'maya', displayName: 'Maya' };

it.each([
  ['You admitted Maya', { action: 'admit', actor: viewer, target: maya }],
  ['Maya made you a co-host', { action: 'role', role: 'cohost', actor: maya, target: viewer }],
  ['You made Maya the host', { action: 'role', role: 'host', actor: viewer, target: maya }],
  ['A deleted user didn’t let Maya in', { action: 'deny', actor: null, target: maya }],
])('writes "%s"', (expectedSentence, entry) => {
  expect(describeLogEntry(entry, viewer.id)).toBe(expectedSentence);
});
