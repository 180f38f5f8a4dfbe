import { EventEmitter, once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * - `online` forwards.
 * - `offline` closes every connection, old and new.
 * - `blackhole` keeps connections open and forwards nothing on them, ever again.
 */
type ProxyMode = 'online' | 'offline' | 'blackhole';

/** A faulty network between one client and the server. Give the client `url` as its server address. */
export async function startTcpProxy(serverUrl: string, getOneWayDelayMs?: () => number) {
  const sockets = new Set<Socket>();
  const stalledSockets = new WeakSet<Socket>();
  const events = new EventEmitter<{ data: [Buffer] }>();
  let mode: ProxyMode = 'online';

  function forwardData(source: Socket, destination: Socket): void {
    let previousDelivery = Promise.resolve();
    function deliverInOrder(deliver: () => void): void {
      if (stalledSockets.has(source)) {
        return;
      }
      const delay = getOneWayDelayMs && sleep(getOneWayDelayMs());
      previousDelivery = Promise.all([previousDelivery, delay]).then(deliver);
    }

    sockets.add(source);
    source.on('data', chunk => deliverInOrder(() => destination.write(chunk)));
    source.on('data', (chunk: Buffer) => events.emit('data', chunk));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      deliverInOrder(() => destination.end());
    });
  }

  function applyMode(socket: Socket): void {
    if (mode === 'offline') {
      socket.destroy();
    } else if (mode === 'blackhole') {
      stalledSockets.add(socket);
    }
  }

  const proxy = createServer({ noDelay: true }, client => {
    const { hostname, port } = new URL(serverUrl);
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
    [client, upstream].forEach(applyMode);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** `data` reports each chunk, in either direction. */
    events,

    setMode(nextMode: ProxyMode): void {
      mode = nextMode;
      sockets.forEach(applyMode);
    },

    stop(): void {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
