import { startTcpProxy } from './startTcpProxy.js';

const POSTGRES_PORT = '5432';

/** A faulty network before PostgreSQL or NATS. `url` is `serviceUrl` with the proxy's address. */
export async function startServiceProxy(serviceUrl: string, getOneWayDelayMs?: () => number) {
  const url = new URL(serviceUrl);
  url.port ||= POSTGRES_PORT;
  const proxy = await startTcpProxy(url.href, getOneWayDelayMs);
  url.host = new URL(proxy.url).host;
  return { ...proxy, url: url.href };
}
