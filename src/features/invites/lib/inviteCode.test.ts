import { parseInviteCode } from './inviteCode';

it.each([
  'K7M2PQ9XRT',
  ' k7m2p-q9xrt\n',
  'K7M 2PQ 9XRT',
  'K7M2P–Q9XRT',
  'https://squelch.app/join/K7M2PQ9XRT?utm_source=mail',
  'squelch://join/k7m2pq9xrt',
  'Join PRODUCTION on Squelch: https://squelch.app/join/K7M2PQ9XRT.',
  'Conference starts soon, the code is K7M2P-Q9XRT, see you!',
  'PRODUCTION crew: K7M2P-Q9XRT',
  'Call 5552345678 or use K7M2P-Q9XRT',
])('finds the code in %j', text => {
  expect(parseInviteCode(text)).toBe('K7M2PQ9XRT');
});

it.each(['', 'K7M2P', 'https://squelch.app/', 'see you at the conference'])(
  'finds no code in %j',
  text => {
    expect(parseInviteCode(text)).toBeUndefined();
  },
);
