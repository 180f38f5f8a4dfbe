import type { Emergency, EmergencyPosition } from '../../../api/generated';
import { type DecryptionContext, hasFields } from '../../base/encryption/lib/envelopeVerification';
import { isInRange, readUnlabelledContent } from '../../map/lib/encryptedMap';

/** `emergencyId` keeps the server from presenting an earlier position as this one. */
export interface PositionPlaintext extends EmergencyPosition {
  emergencyId: string;
}

const FIELD_TYPES = { lat: 'number', lng: 'number', accuracyM: 'number' } as const;

/** `context` is null in an unencrypted room. An encrypted room shows no unsigned position. */
export function readPosition(
  { id, sender, position }: Emergency,
  context: DecryptionContext | null,
): EmergencyPosition | undefined {
  if (!position) {
    return undefined;
  }
  if ('lat' in position) {
    return context ? undefined : position;
  }
  const content =
    context &&
    readUnlabelledContent(context, position.envelope, { kind: 'pin', authorId: sender.id });
  return hasFields<PositionPlaintext>(content, FIELD_TYPES) &&
    isInRange(content) &&
    content.emergencyId === id
    ? content
    : undefined;
}
