import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createApnsSender } from '../src/integrations/pushApns.js';
import { createLogger } from '../src/lib/logger.js';

const HOST = '127.0.0.1';

interface ApnsRequest {
  deviceToken: string;
  headers: IncomingHttpHeaders;
  payload: unknown;
}

/** Returns a private key and its self-signed certificate in one PEM text. */
function createCertificate(): string {
  const keyOptions = '-newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -keyout -';
  const nameOptions = `-subj /CN=${HOST} -addext subjectAltName=IP:${HOST}`;
  return execFileSync('openssl', `req -x509 -days 1 ${keyOptions} ${nameOptions}`.split(' '), {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Starts a local HTTP/2 server that answers like APNs, and connects the real sender to it. */
export async function startApnsServer() {
  const sessions = new Set<Http2Session>();
  const stalledSessions = new Set<Http2Session | undefined>();
  const requests: ApnsRequest[] = [];
  const errorsByToken = new Map<string, { status: number; reason: string }>();
  const pem = createCertificate();
  const server = createSecureServer({ key: pem, cert: pem }, (request, response) => {
    if (stalledSessions.has(request.stream.session)) {
      return;
    }
    void json(request).then(payload => {
      const deviceToken = request.url.replace('/3/device/', '');
      requests.push({ deviceToken, headers: request.headers, payload });
      const error = errorsByToken.get(deviceToken);
      response.writeHead(error?.status ?? 200);
      response.end(error ? JSON.stringify({ reason: error.reason }) : '');
    });
  });
  server.on('session', session => sessions.add(session));
  await once(server.listen(0, HOST), 'listening');

  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const providerOptions = {
    token: { key, keyId: 'KEY1234567', teamId: 'TEAM123456' },
    address: HOST,
    port: (server.address() as AddressInfo).port,
    ca: [pem],
  };
  const pushSender = createApnsSender('app.squelch', [providerOptions], createLogger('silent'));

  return {
    /** Pass it to `startTestServer` in `integrations`. */
    pushSender,
    providerOptions,
    requests,
    errorsByToken,
    /** Stops answering on the open connections. */
    stallConnections: () => sessions.forEach(session => stalledSessions.add(session)),
    /** Verifies the provider token in a request's `authorization` header. */
    publicKey,
    async stop(): Promise<void> {
      await pushSender.close();
      sessions.forEach(session => session.destroy());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
