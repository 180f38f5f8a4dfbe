import type { Tier } from '../../src/schemas/users.js';

interface TestLogin {
  email: string;
  displayName: string;
  tier: Tier;
  /** Absent for a user whom the app has yet to ask. */
  aiConsent?: boolean;
}

export const TEST_LOGINS: TestLogin[] = [
  { email: 'free@squelch.test', displayName: 'Alex', tier: 'free' },
  { email: 'pro@squelch.test', displayName: 'Maya', tier: 'pro', aiConsent: true },
  { email: 'premium@squelch.test', displayName: 'Jonas', tier: 'premium', aiConsent: true },
];
