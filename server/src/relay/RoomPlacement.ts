import type { PeerAddress, PeerOffer, RoomSettings } from './MediaRelay.js';
import { parseOffer } from './transport/sdp.js';
import type { WorkerProcess } from './WorkerProcess.js';

/**
 * Records which workers hold a room's peers. Everyone is on `origin`, except that a podium's
 * receive-only peers are spread over `edges`, where they cannot delay another room's speakers.
 */
export class RoomPlacement {
  readonly #userIdsByWorker = new Map<WorkerProcess, Set<string>>();
  readonly #linksByEdge = new Map<WorkerProcess, Promise<void>>();
  readonly #pendingChanges = new Map<string, Promise<unknown>>();

  constructor(
    private readonly settings: RoomSettings,
    readonly origin: WorkerProcess,
    private readonly edges: WorkerProcess[],
  ) {
    this.#userIdsByWorker.set(origin, new Set());
  }

  findWorker(userId: string): WorkerProcess | undefined {
    return [this.origin, ...this.edges].find(worker =>
      this.#userIdsByWorker.get(worker)?.has(userId),
    );
  }

  /** False for an event about a connection that a later call has replaced or disconnected. */
  isCurrentPeer(userId: string, worker: WorkerProcess): boolean {
    return this.findWorker(userId) === worker && !this.#pendingChanges.has(userId);
  }

  async connectPeer(offer: PeerOffer): Promise<string> {
    const { roomId, userId, offerSdp } = offer;
    const previousWorker = this.findWorker(userId);
    const worker = this.#isListener(offerSdp) ? this.#findLeastUsedEdge() : this.origin;
    if (previousWorker && previousWorker !== worker) {
      this.disconnectPeer({ roomId, userId });
    }
    (this.#userIdsByWorker.get(worker) ?? this.#openEdge(worker)).add(userId);

    const answer = worker.request('connectPeer', offer);
    this.#pendingChanges.set(userId, answer);
    try {
      const link = worker === this.origin ? undefined : this.#ensureLink(worker);
      const [answerSdp] = await Promise.all([answer, link]);
      return answerSdp;
    } finally {
      if (this.#pendingChanges.get(userId) === answer) {
        this.#pendingChanges.delete(userId);
      }
    }
  }

  disconnectPeer(peer: PeerAddress): void {
    // The origin holds the user's video uplinks, wherever the main connection is.
    for (const [worker, userIds] of this.#userIdsByWorker) {
      if (userIds.delete(peer.userId) || worker === this.origin) {
        worker.send('disconnectPeer', peer);
      }
    }
  }

  /** Forgets a crashed edge, and returns the users who were connected to it. */
  removeEdge(worker: WorkerProcess): string[] {
    const userIds = [...(this.#userIdsByWorker.get(worker) ?? [])];
    this.#userIdsByWorker.delete(worker);
    this.#linksByEdge.delete(worker);
    return userIds;
  }

  close(): void {
    for (const worker of this.#userIdsByWorker.keys()) {
      if (worker.isRunning) {
        worker.send('closeRoom', { roomId: this.settings.roomId });
      }
    }
    this.#userIdsByWorker.clear();
  }

  #isListener(offerSdp: string): boolean {
    return this.settings.mode === 'podium' && !parseOffer(offerSdp).audio[0]?.sends;
  }

  #findLeastUsedEdge(): WorkerProcess {
    const countPeers = (worker: WorkerProcess) => this.#userIdsByWorker.get(worker)?.size ?? 0;
    return this.edges.reduce((best, edge) => (countPeers(edge) < countPeers(best) ? edge : best));
  }

  #openEdge(edge: WorkerProcess): Set<string> {
    const userIds = new Set<string>();
    this.#userIdsByWorker.set(edge, userIds);
    edge.send('configureRoom', this.settings);
    return userIds;
  }

  /** Resolves when `edge` receives the origin's media. After a failure, the next call tries again. */
  #ensureLink(edge: WorkerProcess): Promise<void> {
    const link =
      this.#linksByEdge.get(edge) ??
      this.#createLink(edge).catch((error: unknown) => {
        this.#linksByEdge.delete(edge);
        throw error;
      });
    this.#linksByEdge.set(edge, link);
    return link;
  }

  async #createLink(edge: WorkerProcess): Promise<void> {
    const { roomId } = this.settings;
    const userIds = this.#userIdsByWorker.get(edge);
    const socketPath = await this.origin.request('listenForEdges', { roomId });
    // The room can have closed meanwhile, or the edge crashed.
    if (this.#userIdsByWorker.get(edge) === userIds) {
      await edge.request('connectToOrigin', { roomId, socketPath });
    }
  }
}
