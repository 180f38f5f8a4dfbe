import type { Database } from '../../db/client.js';
import type { UserRow } from '../../db/tables/users.js';
import { updateUser } from '../../repositories/users.js';

/** The date of the last change to views/terms.eta or views/privacy.eta. */
export const TERMS_VERSION = '2027-01-09';

/** The sign-in screen says that continuing accepts the terms. */
export async function recordTermsAcceptance(db: Database, user: UserRow, now: Date): Promise<void> {
  if (user.termsVersion !== TERMS_VERSION) {
    await updateUser(db, user.id, { termsVersion: TERMS_VERSION, termsAcceptedAt: now });
  }
}
