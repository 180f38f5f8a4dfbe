import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import jsrsasign from 'jsrsasign';

import { signJwt } from './signJwt.js';

/** Apple's library requires these marker extensions on the two lower certificates. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const CERTIFICATE_AUTHORITY = { extname: 'basicConstraints', cA: true };

interface Identity {
  name: string;
  privateKey: string;
  certificate: X509Certificate;
}

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createIdentity(
  name: string,
  extensions: { extname: string }[],
  issuer?: Identity,
): Identity {
  const { publicKey, privateKey } = generateEcKeyPair();
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, certificate: new X509Certificate(certificate.getPEM()) };
}

/** Signs data as the App Store does, under a certificate chain of its own. */
export class AppleSigner {
  readonly #root = createIdentity('Root', [CERTIFICATE_AUTHORITY]);
  readonly #intermediate = createIdentity(
    'Intermediate',
    [CERTIFICATE_AUTHORITY, INTERMEDIATE_MARKER],
    this.#root,
  );
  readonly #leaf = createIdentity('Leaf', [LEAF_MARKER], this.#intermediate);

  readonly rootCertificate = this.#root.certificate.raw;

  signPayload(payload: object): string {
    const chain = [this.#leaf, this.#intermediate, this.#root];
    const x5c = chain.map(({ certificate }) => certificate.raw.toString('base64'));
    return signJwt({ alg: 'ES256', x5c }, payload, this.#leaf.privateKey);
  }
}
