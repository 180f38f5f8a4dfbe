import { assignSlots } from './videoSlots';

const createRequests = senderIds =>
  [...senderIds].map(senderId => ({ senderId, kind: 'camera', maxLayer: 0 }));

function reassignSlots(previousIds, nextIds) {
  const previous = assignSlots(createRequests(previousIds), []);
  return assignSlots(createRequests(nextIds), previous).map(({ slotIndex }) => slotIndex);
}

it('keeps the slots of sources whose priority changes', () => {
  expect(reassignSlots('abc', 'cab')).toEqual([2, 0, 1]);
});

it('gives new sources the slots that were freed', () => {
  expect(reassignSlots('abc', 'xby')).toEqual([0, 1, 2]);
});
