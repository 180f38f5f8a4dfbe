import { z } from 'zod';

import { idSchema, roomParamsSchema } from './common.js';
import { profileSchema } from './users.js';

/** The type that an upload declares for ciphertext. */
export const ENCRYPTED_FILE_MIME = 'application/vnd.squelch.encrypted';
/** Room for the nonces and tags that encryption adds to a file of the largest size. */
export const ENCRYPTED_FILE_OVERHEAD_BYTES = 1024;

function createBytesSchema(byteCount: number) {
  return z
    .base64()
    .refine(text => Buffer.byteLength(text, 'base64') === byteCount, `Expected ${byteCount} bytes`);
}

const identityKeySchema = createBytesSchema(64).describe('The Ed25519 key, then the X25519 key.');
const wrappedKeySchema = createBytesSchema(72);
const epochSchema = z.int32().min(1);

const envelopeSchema = z.string().regex(/^[!-~]{1,8192}$/);
export const keyEpochSchema = epochSchema.describe(
  'The epoch of the envelope. Refused with `stale_room_key` unless its key is the current one.',
);
export const encryptedContentSchema = z
  .object({ envelope: envelopeSchema, keyEpoch: keyEpochSchema })
  .meta({ id: 'EncryptedContent' });

export const identityKeyUpdateSchema = z
  .object({ identityKey: identityKeySchema })
  .meta({ id: 'IdentityKeyUpdate' });

const hasMapKeySchema = z.boolean().describe('Whether the key also opens positions and meet pins.');

const rosterEntrySchema = z.object({
  userId: idSchema,
  identityKey: identityKeySchema,
  hasMapKey: hasMapKeySchema,
});

const keyRecipientSchema = z
  .object({
    user: profileSchema.nullable().describe('null for a deleted account.'),
    userHash: z.string().describe('Stands for the user id in the signed roster.'),
    identityKey: identityKeySchema,
    hasMapKey: hasMapKeySchema,
    epochs: z.array(epochSchema).describe('The epochs whose roster has this entry, ascending.'),
  })
  .meta({ id: 'KeyRecipient' });

const replacedKeySchema = z
  .object({ userId: idSchema, identityKey: identityKeySchema, lastReadSequence: z.int() })
  .describe("A member's earlier key, and how far they had read when it was replaced.")
  .meta({ id: 'ReplacedKey' });

const headerShape = {
  epoch: epochSchema,
  distributorKey: identityKeySchema,
  rosterHash: createBytesSchema(32),
  commitment: createBytesSchema(32),
  signature: createBytesSchema(64),
};

export const keyDistributionSchema = z
  .object({
    ...headerShape,
    version: z.literal(2),
    recipients: z.array(z.object({ ...rosterEntrySchema.shape, wrappedKey: wrappedKeySchema })),
  })
  .meta({ id: 'KeyDistribution' });

const keyShareSchema = z
  .object({
    ...headerShape,
    version: z.int().describe('1 if release 1.0 made the key.'),
    wrappedKey: wrappedKeySchema,
  })
  .meta({ id: 'KeyShare' });

const grantableItemSchema = z
  .object({ id: idSchema, envelope: z.string(), grant: z.string().nullable() })
  .describe(
    "A meet pin, a site plan or point, an emergency's position or the open document, which later members may also read.",
  )
  .meta({ id: 'GrantableItem' });

export const roomKeysSchema = z
  .object({
    members: z
      .array(
        z.object({
          user: profileSchema,
          identityKey: identityKeySchema,
          hasMapKey: hasMapKeySchema,
        }),
      )
      .describe('The active members who have published an identity key.'),
    latestEpoch: z.int().describe('0 before the first distribution.'),
    needsRotation: z.boolean().describe('The latest key was not wrapped to exactly `members`.'),
    shares: z.array(keyShareSchema).describe("The caller's, after `afterEpoch`, oldest first."),
    recipients: z.array(keyRecipientSchema).describe('The rosters of `shares`.'),
    replacedKeys: z.array(replacedKeySchema),
    grantableItems: z.array(grantableItemSchema),
    version: z.string().describe('The cursor of these keys in a synchronization.'),
  })
  .meta({ id: 'RoomKeys' });

export const roomKeysQuerySchema = z.object({
  afterEpoch: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .default(0),
});

export const keyGrantParamsSchema = roomParamsSchema.extend({ itemId: idSchema });

export const encryptionServerEvents = [
  z
    .object({ type: z.literal('keys.changed'), roomId: idSchema })
    .describe('The room has a new key or grant, or a member has a new identity key.'),
] as const;

export type EncryptedContent = z.infer<typeof encryptedContentSchema>;
export type GrantableItem = z.infer<typeof grantableItemSchema>;
export type KeyDistribution = z.infer<typeof keyDistributionSchema>;
export type KeyShare = z.infer<typeof keyShareSchema>;
export type KeyRecipient = z.infer<typeof keyRecipientSchema>;
export type ReplacedKey = z.infer<typeof replacedKeySchema>;
export type RosterEntry = z.infer<typeof rosterEntrySchema>;
export type RoomKeys = z.infer<typeof roomKeysSchema>;
