import type { RoomKeys } from '../../../api/generated';
import { type OpenedEnvelope, type Payload, readEpoch } from '../../../crypto/envelope';
import type { KeySource } from '../../../crypto/Keyring';
import { type Contacts, isKnownKey } from './contacts';

export type StoredRoomKeys = Omit<RoomKeys, 'recipients'>;

/** By the text of each envelope. null marks one that failed to open. */
export type OpenedEnvelopes = Partial<Record<string, OpenedEnvelope | null>>;

/** `unavailable`: this phone was not given the key. `rejected`: a check failed. */
export type UnreadableStatus = 'pending' | 'unavailable' | 'rejected';

export interface ReadingContext {
  keys: StoredRoomKeys | undefined;
  openedEnvelopes: OpenedEnvelopes;
  contacts: Contacts;
}

export interface ExpectedOrigin {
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

/** Returns whether `envelope` is older than every key that this phone has or will get. */
export function precedesOwnKeys(keys: StoredRoomKeys, envelope: string): boolean {
  return (readEpoch(envelope) ?? Infinity) < (keys.shares[0]?.epoch ?? keys.latestEpoch + 1);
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
    const isPending = !keys || epoch > keys.latestEpoch || findKeySource(keys, envelope);
    return isPending ? 'pending' : 'unavailable';
  }
  const isAttributed =
    authorId === null
      ? !keys?.members.some(({ user }) => user.id === payload.authorId)
      : (authorId ?? payload.authorId) === payload.authorId;
  if (payload.kind !== kind || !isAttributed) {
    return 'rejected';
  }
  if (!Object.hasOwn(contacts, payload.authorId)) {
    // The author left or deleted the account before this phone learned the key.
    return 'unavailable';
  }
  return isKnownKey(contacts[payload.authorId], payload.authorKey) ? payload : 'rejected';
}

type FieldTypes<Content> = Partial<Record<keyof Content, 'string' | 'number'>>;

/** The server cannot validate encrypted content, so each reader checks the fields that it uses. */
export function hasFields<Content>(value: unknown, types: FieldTypes<Content>): value is Content {
  const fields = Object(value) as Record<string, unknown>;
  return Object.entries(types).every(([name, type]) => typeof fields[name] === type);
}
