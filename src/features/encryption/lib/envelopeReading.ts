import { type OpenedEnvelope, type Payload, readEpoch } from '../../../crypto/envelope';
import type { KeySource } from '../../../crypto/Keyring';
import { type Contacts, isKnownKey } from './contacts';
import type { StoredRoomKeys } from './storedRoomKeys';

/** By the text of each envelope. null marks one that failed to open. */
export type OpenedEnvelopes = Partial<Record<string, OpenedEnvelope | null>>;

/** `unavailable`: this phone was not given the key. `rejected`: a check failed. */
export type UnreadableStatus = 'pending' | 'unavailable' | 'rejected';

export interface ReadingContext {
  keys: StoredRoomKeys | undefined;
  openedEnvelopes: OpenedEnvelopes;
  contacts: Contacts;
}

interface ExpectedOrigin {
  kind: Payload['kind'];
  /** null for a deleted account. Absent where the app names no author. */
  authorId?: string | null;
}

function findShare(keys: StoredRoomKeys, envelope: string) {
  const epoch = readEpoch(envelope);
  return keys.shares.findLast(share => share.epoch === epoch);
}

export function findKeySource(keys: StoredRoomKeys, envelope: string): KeySource | undefined {
  const share = findShare(keys, envelope);
  if (share) {
    return { share };
  }
  const grant = keys.grantableItems.find(item => item.envelope === envelope)?.grant;
  const grantShare = grant && findShare(keys, grant);
  return grantShare ? { share: grantShare, grant } : undefined;
}

export function needsOmittedShare(keys: StoredRoomKeys, envelope: string): boolean {
  return (readEpoch(envelope) ?? Infinity) <= keys.lastOmittedEpoch;
}

/** Returns whether `envelope` is older than every key that this phone has or will get. */
export function precedesOwnKeys(keys: StoredRoomKeys, envelope: string): boolean {
  const firstEpoch = keys.shares[0]?.epoch ?? keys.latestEpoch + 1;
  return (readEpoch(envelope) ?? Infinity) < firstEpoch && !needsOmittedShare(keys, envelope);
}

export function isGrantableKind(kind: Payload['kind']): boolean {
  return kind === 'pin' || kind === 'document';
}

/** A member grants only what they have verified, which covers a key that this phone never saw. */
function hasKnownGrantor(contacts: Contacts, { kind, grantor }: OpenedEnvelope): boolean {
  return (
    grantor !== undefined &&
    isGrantableKind(kind) &&
    Object.hasOwn(contacts, grantor.authorId) &&
    isKnownKey(contacts[grantor.authorId], grantor.authorKey)
  );
}

/** Returns the payload if `envelope` is what the server says it is. */
export function readEnvelope(
  { keys, openedEnvelopes, contacts }: ReadingContext,
  envelope: string,
  { kind, authorId }: ExpectedOrigin,
): OpenedEnvelope | UnreadableStatus {
  const epoch = readEpoch(envelope);
  const payload = openedEnvelopes[envelope];
  if (epoch === null || payload === null) {
    return 'rejected';
  }
  if (!payload) {
    const isPending =
      !keys ||
      epoch > keys.latestEpoch ||
      needsOmittedShare(keys, envelope) ||
      findKeySource(keys, envelope);
    return isPending ? 'pending' : 'unavailable';
  }
  const isAttributed =
    authorId === null
      ? !keys?.members.some(({ user }) => user.id === payload.authorId)
      : (authorId ?? payload.authorId) === payload.authorId;
  if (payload.kind !== kind || !isAttributed) {
    return 'rejected';
  }
  if (hasKnownGrantor(contacts, payload)) {
    return payload;
  }
  if (!Object.hasOwn(contacts, payload.authorId)) {
    // The author left or deleted the account before this phone learned the key.
    return 'unavailable';
  }
  return isKnownKey(contacts[payload.authorId], payload.authorKey) ? payload : 'rejected';
}

/** Returns whether the author's current safety number does not cover `reading`. */
export function isSignedWithFormerKey(
  { contacts }: ReadingContext,
  reading: OpenedEnvelope | UnreadableStatus,
): boolean {
  return (
    typeof reading !== 'string' && contacts[reading.authorId]?.identityKey !== reading.authorKey
  );
}

type FieldTypes<Content> = Partial<Record<keyof Content, 'string' | 'number'>>;

/** The server cannot validate encrypted content, so each reader checks the fields that it uses. */
export function hasFields<Content>(value: unknown, types: FieldTypes<Content>): value is Content {
  const fields = Object(value) as Record<string, unknown>;
  return Object.entries(types).every(([name, type]) => typeof fields[name] === type);
}
