import type { MemberIdentity } from '../../../../crypto/roster';

/** `needsApproval` is `changed` for a contact who had been verified. It stops sending. */
type TrustStatus = 'unverified' | 'verified' | 'changed' | 'needsApproval';

/** What this phone knows about one person's identity keys, across all rooms. */
export interface Contact {
  identityKey: string;
  formerKeys: string[];
  status: TrustStatus;
}

export type Contacts = Partial<Record<string, Contact>>;

export function hasWarning(contact: Contact | undefined): boolean {
  return contact?.status === 'changed' || contact?.status === 'needsApproval';
}

export function isKnownKey(contact: Contact | undefined, identityKey: string): boolean {
  return contact?.identityKey === identityKey || contact?.formerKeys.includes(identityKey) === true;
}

/** The first key is trusted. Every other one raises a warning. */
function applyKey(contact: Contact | undefined, identityKey: string): Contact {
  if (!contact) {
    return { identityKey, formerKeys: [], status: 'unverified' };
  }
  if (contact.identityKey === identityKey) {
    return contact;
  }
  const wasVerified = contact.status === 'verified' || contact.status === 'needsApproval';
  return {
    identityKey,
    formerKeys: [...contact.formerKeys.filter(key => key !== identityKey), contact.identityKey],
    status: wasVerified ? 'needsApproval' : 'changed',
  };
}

/** `pastIdentities` are oldest first. They include keys that were replaced while the app was offline. */
export function recordIdentities(
  contacts: Contacts,
  pastIdentities: MemberIdentity[],
  currentIdentities: MemberIdentity[],
): void {
  for (const { userId, identityKey } of pastIdentities) {
    if (!isKnownKey(contacts[userId], identityKey)) {
      contacts[userId] = applyKey(contacts[userId], identityKey);
    }
  }
  for (const { userId, identityKey } of currentIdentities) {
    contacts[userId] = applyKey(contacts[userId], identityKey);
  }
}
