import { promoteSpeaker } from './tileOrder';

// With the user, these make a first page of a, b and c.
const OTHER_IDS = [...'abcdef'];

it('moves nobody for a speaker who is on the first page', () => {
  expect(promoteSpeaker(OTHER_IDS, 'c', [])).toEqual(OTHER_IDS);
});

it('swaps a speaker with the person who spoke least recently', () => {
  expect(promoteSpeaker(OTHER_IDS, 'e', ['c', 'a', 'b'])).toEqual([...'aecdbf']);
});
