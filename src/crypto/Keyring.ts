import { concatBytes } from '@noble/hashes/utils.js';

import type { KeyShare } from '../api/generated';
import { SerialQueue } from '../utils/SerialQueue';
import { decodeBase64, encodeFields } from './encoding';
import { deriveContentKey, type OpenedEnvelope, openEnvelope, type RoomKey } from './envelope';
import type { Identity } from './Identity';
import { type EpochSecrets, unwrapSecrets } from './keyDistribution';
import { deriveKey } from './symmetric';

/** How this phone gets the content key of an envelope. */
export interface KeySource {
  share: KeyShare;
  isMapKey?: boolean;
  /** The share of the epoch in which a message of `share` was edited. */
  editShare?: KeyShare;
  /** An envelope of the share's epoch that holds the content key of an older envelope. */
  grant?: string;
}

interface ContentKey extends Pick<OpenedEnvelope, 'grantor'> {
  secret: Uint8Array;
}

/** Holds the secret keys in memory, so that they never enter the Redux store. */
export class Keyring {
  private identity: Identity | null = null;
  private secrets = new WeakMap<KeyShare, EpochSecrets>();
  private readonly queues = new Map<string, SerialQueue>();

  setIdentity(identity: Identity | null): void {
    this.identity = identity;
    this.secrets = new WeakMap();
  }

  getIdentity(): Identity {
    if (!this.identity) {
      throw new Error('The keyring has no identity');
    }
    return this.identity;
  }

  private getSecrets(roomId: string, share: KeyShare): EpochSecrets {
    const secrets = this.secrets.get(share) ?? unwrapSecrets(this.getIdentity(), roomId, share);
    this.secrets.set(share, secrets);
    return secrets;
  }

  /** Throws if a share is invalid, or lacks the requested map key. */
  getRoomKey(roomId: string, { share, isMapKey, editShare }: KeySource): RoomKey {
    const { epoch } = share;
    const { roomKey, mapKey } = this.getSecrets(roomId, share);
    if (isMapKey) {
      if (!mapKey) {
        throw new Error(`The share of epoch ${epoch} has no map key`);
      }
      return { roomId, epoch, isMapKey, secret: mapKey };
    }
    if (editShare) {
      // Requires both keys, which excludes everyone who joined or left in between.
      const bothKeys = concatBytes(roomKey, this.getSecrets(roomId, editShare).roomKey);
      const secret = deriveKey(bothKeys, encodeFields('edit'));
      return { roomId, epoch, editEpoch: editShare.epoch, secret };
    }
    return { roomId, epoch, secret: roomKey };
  }

  getContentKey(roomId: string, source: KeySource, envelope: string): ContentKey {
    const { grant } = source;
    const roomKey = this.getRoomKey(roomId, source);
    if (!grant) {
      return { secret: deriveContentKey(roomKey, envelope) };
    }
    const grantKey = deriveContentKey(roomKey, grant);
    const { content, authorId, authorKey } = openEnvelope(roomId, grantKey, grant);
    const grantor = { authorId, authorKey, epoch: roomKey.epoch };
    return { secret: decodeBase64(content as string), grantor };
  }

  /** Runs the tasks that share `lockName` one at a time. */
  runExclusively<Result>(lockName: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(lockName) ?? new SerialQueue();
    this.queues.set(lockName, queue);
    return queue.run(task);
  }
}
