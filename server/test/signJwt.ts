import { sign } from 'node:crypto';

/** Signs with ES256 or RS256, according to the type of `privateKey`. */
export function signJwt(header: object, payload: object, privateKey: string): string {
  const signingInput = [header, payload]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signingInput), {
    key: privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${signingInput}.${signature.toString('base64url')}`;
}
