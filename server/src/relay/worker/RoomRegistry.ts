import type { ConferenceRoom } from '../conference/ConferenceRoom.js';
import type { RoomSettings } from '../MediaRelay.js';
import { LoadControl } from '../podium/LoadControl.js';
import type { PodiumRoom } from '../podium/PodiumRoom.js';
import { createEchoRoom } from '../walkie/createEchoRoom.js';
import { ReplayStore } from '../walkie/ReplayStore.js';
import { WalkieRoom } from '../walkie/WalkieRoom.js';
import type { Room } from './Room.js';
import type { WorkerContext } from './WorkerContext.js';

/** These modules import werift-rtp, which would delay a new worker's first walkie connection. */
export async function importVideoRooms() {
  const { ConferenceRoom } = await import('../conference/ConferenceRoom.js');
  const { PodiumRoom } = await import('../podium/PodiumRoom.js');
  return { ConferenceRoom, PodiumRoom };
}

/** A worker's open rooms, indexed by what they can do. */
export class RoomRegistry {
  readonly all = new Map<string, Room>();
  readonly walkie = new Map<string, WalkieRoom>();
  /** Conference and podium rooms. */
  readonly video = new Map<string, ConferenceRoom>();
  readonly podium = new Map<string, PodiumRoom>();

  readonly #replayStore = new ReplayStore();
  /** Created with the worker's first podium. */
  #loadControl: LoadControl | undefined;

  constructor(private readonly context: WorkerContext) {}

  get viewerCount(): number {
    return this.#loadControl?.viewerQueue.admittedCount ?? 0;
  }

  async configure(settings: RoomSettings): Promise<void> {
    if (!this.all.has(settings.roomId)) {
      this.all.set(settings.roomId, await this.#createRoom(settings));
    }
    this.walkie.get(settings.roomId)?.setReplayEnabled(settings.replayEnabled);
  }

  async close(roomId: string): Promise<void> {
    const room = this.all.get(roomId);
    [this.all, this.walkie, this.video, this.podium].forEach(rooms => rooms.delete(roomId));
    await room?.close();
  }

  async #createRoom({ roomId, mode }: RoomSettings): Promise<Room> {
    if (mode === 'walkie' || mode === 'echo') {
      const room =
        mode === 'echo'
          ? createEchoRoom(this.context, roomId)
          : new WalkieRoom(this.context, roomId, this.#replayStore);
      this.walkie.set(roomId, room);
      return room;
    }
    const { ConferenceRoom, PodiumRoom } = await importVideoRooms();
    if (mode === 'conference') {
      const room = new ConferenceRoom(this.context, roomId);
      this.video.set(roomId, room);
      return room;
    }
    this.#loadControl ??= new LoadControl(this.context);
    const room = new PodiumRoom(this.context, roomId, this.#loadControl);
    this.video.set(roomId, room);
    this.podium.set(roomId, room);
    return room;
  }
}
