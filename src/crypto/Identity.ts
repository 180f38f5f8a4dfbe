import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '../platform/cryptography';
import { decodeBase64, encodeBase64 } from './encoding';
import { KEY_LENGTH } from './symmetric';

// The first signature builds a table in one step. A small window keeps that step short on Hermes.
ed25519.Point.BASE.precompute(4);

/** The keychain entry, in Base64. It includes the public key, so a start needs no curve arithmetic. */
export interface IdentityRecord {
  signingSecret: string;
  agreementSecret: string;
  /** The Ed25519 public key followed by the X25519 public key. */
  publicKey: string;
}

export function generateIdentityRecord(getRandomBytes: RandomSource): IdentityRecord {
  const signingSecret = getRandomBytes(KEY_LENGTH);
  const agreementSecret = getRandomBytes(KEY_LENGTH);
  return {
    signingSecret: encodeBase64(signingSecret),
    agreementSecret: encodeBase64(agreementSecret),
    publicKey: encodeBase64(
      concatBytes(ed25519.getPublicKey(signingSecret), x25519.getPublicKey(agreementSecret)),
    ),
  };
}

export function requireValidSignature(
  identityKey: string,
  data: Uint8Array,
  signature: string,
): void {
  const signingKey = decodeBase64(identityKey).slice(0, KEY_LENGTH);
  if (!ed25519.verify(decodeBase64(signature), data, signingKey, { zip215: false })) {
    throw new Error('signature does not match identityKey');
  }
}

/** One account's private keys on this phone. */
export class Identity {
  readonly publicKey: string;
  private readonly pairwiseSecrets = new Map<string, Uint8Array>();

  constructor(
    private readonly record: IdentityRecord,
    readonly getRandomBytes: RandomSource,
  ) {
    this.publicKey = record.publicKey;
  }

  signData(data: Uint8Array): string {
    return encodeBase64(ed25519.sign(data, decodeBase64(this.record.signingSecret)));
  }

  getPairwiseSecret(identityKey: string): Uint8Array {
    const secret =
      this.pairwiseSecrets.get(identityKey) ??
      x25519.getSharedSecret(
        decodeBase64(this.record.agreementSecret),
        decodeBase64(identityKey).slice(KEY_LENGTH),
      );
    this.pairwiseSecrets.set(identityKey, secret);
    return secret;
  }
}
