import type { Tier } from '../../src/schemas/users.js';

interface TestLogin {
  email: string;
  displayName: string;
  tier: Tier;
}

export const TEST_LOGINS: TestLogin[] = [
  { email: 'free@squelch.test', displayName: 'Alex', tier: 'free' },
  { email: 'pro@squelch.test', displayName: 'Maya', tier: 'pro' },
  { email: 'premium@squelch.test', displayName: 'Jonas', tier: 'premium' },
];
