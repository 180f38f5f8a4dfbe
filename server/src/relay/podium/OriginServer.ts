import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SpeakerPacket } from '../conference/SpeakerTracks.js';
import type { VideoRouter } from '../video/VideoRouter.js';
import type { VideoSink, VideoSource } from '../video/VideoSource.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { getMonotonicTimeMs } from './getMonotonicTimeMs.js';
import { type EdgeMessage, type OriginMessage, WorkerLink } from './WorkerLink.js';

interface Edge {
  link: WorkerLink<OriginMessage, EdgeMessage>;
  sinks: Map<VideoSource, VideoSink>;
}

/** Runs in the worker that holds a podium's speakers, and sends their media once to each edge. */
export class OriginServer {
  readonly #server = createServer(socket => this.#addEdge(socket));
  readonly #edges = new Set<Edge>();

  private constructor(
    private readonly context: WorkerContext,
    private readonly router: VideoRouter,
    readonly socketPath: string,
  ) {
    router.on('sourceAdded', source => this.#edges.forEach(edge => this.#addSource(edge, source)));
    router.on('sourceRemoved', source => {
      for (const { link, sinks } of this.#edges) {
        sinks.delete(source);
        link.send({ type: 'sourceRemoved', id: source.id });
      }
    });
  }

  /** Listens on a Unix socket, in a directory that only this operating system user can open. */
  static async start(context: WorkerContext, router: VideoRouter): Promise<OriginServer> {
    const directory = await mkdtemp(path.join(tmpdir(), 'squelch-relay-'));
    const origin = new OriginServer(context, router, path.join(directory, 'origin.sock'));
    await once(origin.#server.listen(origin.socketPath), 'listening');
    return origin;
  }

  sendAudio(speakerPacket: SpeakerPacket): void {
    const sentAtMs = getMonotonicTimeMs();
    this.#edges.forEach(edge => edge.link.send({ type: 'audio', speakerPacket, sentAtMs }));
  }

  async close(): Promise<void> {
    this.#edges.forEach(edge => edge.link.close());
    this.#server.close();
    await rm(path.dirname(this.socketPath), { recursive: true, force: true });
  }

  #addEdge(socket: Socket): void {
    const edge: Edge = {
      link: new WorkerLink(
        socket,
        message => this.#handleMessage(edge, message),
        this.context.logError,
      ),
      sinks: new Map(),
    };
    this.#edges.add(edge);
    this.router.listSources().forEach(source => this.#addSource(edge, source));
    socket.once('close', () => {
      this.#edges.delete(edge);
      edge.sinks.forEach((sink, source) => source.removeSink(sink));
    });
  }

  #addSource({ link, sinks }: Edge, source: VideoSource): void {
    const { id } = source;
    sinks.set(source, {
      handlePacket: packet =>
        link.send({ type: 'video', id, packet, sentAtMs: getMonotonicTimeMs() }),
    });
    link.send({ type: 'sourceAdded', id, layerCount: source.bitrates.length });
  }

  #handleMessage(edge: Edge, message: EdgeMessage): void {
    const source = this.router.findSource(message.id);
    const sink = source && edge.sinks.get(source);
    if (!sink) {
      return;
    }
    if (message.type === 'demand') {
      source.setSink(sink, message.layerCount);
    } else {
      source.requestKeyFrame(message.layer);
    }
  }
}
