import type { KeyShare } from '../api/generated';
import { SerialQueue } from '../utils/SerialQueue';
import { decodeBase64 } from './encoding';
import { deriveContentKey, type OpenedEnvelope, openEnvelope, type RoomKey } from './envelope';
import type { Identity } from './Identity';
import { unwrapRoomKey } from './keyDistribution';

/** How this phone gets the content key of an envelope. */
export interface KeySource {
  share: KeyShare;
  /** An envelope of the share's epoch that holds the content key of an older envelope. */
  grant?: string;
}

interface ContentKey extends Pick<OpenedEnvelope, 'grantor'> {
  secret: Uint8Array;
}

/** Holds the secret keys in memory, so that they never enter the Redux store. */
export class Keyring {
  private identity: Identity | null = null;
  private roomKeys = new WeakMap<KeyShare, RoomKey>();
  private readonly queues = new Map<string, SerialQueue>();

  setIdentity(identity: Identity | null): void {
    this.identity = identity;
    this.roomKeys = new WeakMap();
  }

  getIdentity(): Identity {
    if (!this.identity) {
      throw new Error('The keyring has no identity');
    }
    return this.identity;
  }

  /** Throws if `share` is invalid. */
  getRoomKey(roomId: string, share: KeyShare): RoomKey {
    const roomKey = this.roomKeys.get(share) ?? {
      roomId,
      epoch: share.epoch,
      secret: unwrapRoomKey(this.getIdentity(), roomId, share),
    };
    this.roomKeys.set(share, roomKey);
    return roomKey;
  }

  getContentKey(roomId: string, { share, grant }: KeySource, envelope: string): ContentKey {
    const roomKey = this.getRoomKey(roomId, share);
    if (!grant) {
      return { secret: deriveContentKey(roomKey, envelope) };
    }
    const grantKey = deriveContentKey(roomKey, grant);
    const { content, authorId, authorKey } = openEnvelope(roomId, grantKey, grant);
    return { secret: decodeBase64(content as string), grantor: { authorId, authorKey } };
  }

  /** Runs the tasks that share `lockName` one at a time. */
  runExclusively<Result>(lockName: string, task: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(lockName) ?? new SerialQueue();
    this.queues.set(lockName, queue);
    return queue.run(task);
  }
}
