import {
  type OpenedEnvelope,
  type Payload,
  readEpoch,
  readKeyId,
  type Signer,
} from '../../../../crypto/envelope';
import type { KeySource } from '../../../../crypto/Keyring';
import { type Contacts, isKnownKey } from './contacts';
import { findShare, getRoster, type StoredRoomKeys } from './storedRoomKeys';

/** By the text of each envelope. null marks one that failed to open. */
export type OpenedEnvelopes = Partial<Record<string, OpenedEnvelope | null>>;

/** `unavailable`: this phone was not given the key. `rejected`: a check failed. */
export type UnreadableStatus = 'pending' | 'unavailable' | 'rejected';

export interface DecryptionContext {
  keys: StoredRoomKeys | undefined;
  openedEnvelopes: OpenedEnvelopes;
  contacts: Contacts;
}

interface ExpectedOrigin {
  kind: Payload['kind'];
  /** null for a deleted account. Absent where the app names no author. */
  authorId?: string | null;
}

function findOwnKeySource(keys: StoredRoomKeys, envelope: string): KeySource | undefined {
  const { epoch = 0, isMapKey, editEpoch } = readKeyId(envelope) ?? {};
  const share = findShare(keys, epoch);
  if (!share || (isMapKey && !share.hasMapKey)) {
    return undefined;
  }
  if (!editEpoch) {
    return { share, isMapKey };
  }
  const editShare = findShare(keys, editEpoch);
  return editShare && { share, editShare };
}

export function findKeySource(keys: StoredRoomKeys, envelope: string): KeySource | undefined {
  const ownSource = findOwnKeySource(keys, envelope);
  if (ownSource) {
    return ownSource;
  }
  const grant = keys.grantableItems.find(item => item.envelope === envelope)?.grant;
  const keyGrantSource = grant && findOwnKeySource(keys, grant);
  return keyGrantSource ? { ...keyGrantSource, grant } : undefined;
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
  return kind === 'pin' || kind === 'site' || kind === 'document';
}

/** An epoch of release 1.0 whose roster is not available excludes nobody. */
function isInRoster(keys: StoredRoomKeys, epoch: number, { authorId, authorKey }: Signer): boolean {
  const status = findShare(keys, epoch)?.rosterStatus;
  return (
    status === 'incomplete' ||
    status === 'unchecked' ||
    getRoster(keys, epoch).some(
      ({ user, identityKey }) => identityKey === authorKey && (!user || user.id === authorId),
    )
  );
}

function isKnownSigner(contacts: Contacts, { authorId, authorKey }: Signer): boolean {
  return Object.hasOwn(contacts, authorId) && isKnownKey(contacts[authorId], authorKey);
}

/** Returns the payload if `envelope` is what the server says it is. */
export function readEnvelope(
  { keys, openedEnvelopes, contacts }: DecryptionContext,
  envelope: string,
  { kind, authorId }: ExpectedOrigin,
): OpenedEnvelope | UnreadableStatus {
  const keyId = readKeyId(envelope);
  const payload = openedEnvelopes[envelope];
  if (keyId === null || payload === null) {
    return 'rejected';
  }
  if (!keys) {
    return 'pending';
  }
  const { epoch, editEpoch = epoch } = keyId;
  if (!payload) {
    const isPending =
      editEpoch > keys.latestEpoch ||
      needsOmittedShare(keys, envelope) ||
      findKeySource(keys, envelope);
    return isPending ? 'pending' : 'unavailable';
  }
  const isAttributed =
    authorId === null
      ? !keys.members.some(({ user }) => user.id === payload.authorId)
      : (authorId ?? payload.authorId) === payload.authorId;
  const { grantor } = payload;
  // A member grants only what they have verified, which covers an epoch that this phone never saw.
  const isAuthorized = grantor
    ? isGrantableKind(kind) &&
      isInRoster(keys, grantor.epoch, grantor) &&
      isKnownSigner(contacts, grantor)
    : isInRoster(keys, epoch, payload) &&
      isInRoster(keys, editEpoch, payload) &&
      (authorId === null || isKnownSigner(contacts, payload));
  return payload.kind === kind && isAttributed && isAuthorized ? payload : 'rejected';
}

/** Returns whether the author has a safety number, and it does not cover `result`. */
export function isSignedWithFormerKey(
  { contacts }: DecryptionContext,
  result: OpenedEnvelope | UnreadableStatus,
): boolean {
  if (typeof result === 'string') {
    return false;
  }
  const contact = contacts[result.authorId];
  return contact !== undefined && contact.identityKey !== result.authorKey;
}

type FieldTypes<Content> = Partial<Record<keyof Content, 'string' | 'number'>>;

/** The server cannot validate encrypted content, so each reader checks the fields that it uses. */
export function hasFields<Content>(value: unknown, types: FieldTypes<Content>): value is Content {
  const fields = Object(value) as Record<string, unknown>;
  return Object.entries(types).every(([name, type]) => typeof fields[name] === type);
}
