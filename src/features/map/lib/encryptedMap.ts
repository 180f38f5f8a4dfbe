import type {
  EncryptedLocation,
  EncryptedMeetPin,
  MeetPin,
  MemberLocation,
  NewMeetPin,
  RoomMap,
  Site,
} from '../../../api/generated';
import {
  findKeySource,
  hasFields,
  isSignedWithFormerKey,
  readEnvelope,
  type DecryptionContext,
} from '../../base/encryption/lib/envelopeVerification';

const COORDINATE_TYPES = { lat: 'number', lng: 'number' } as const;

type SiteItem = NonNullable<Site['plan']> | Site['points'][number];

interface LocationPlaintext extends Pick<MemberLocation, 'lat' | 'lng' | 'accuracyM'> {
  measuredAt: string;
}

interface ReadableMeetPin extends MeetPin {
  /** The creator's current safety number does not cover the pin. */
  hasFormerKey?: boolean;
}

export interface ReadableMap {
  locations: MemberLocation[];
  pins: ReadableMeetPin[];
}

export function isInRange({ lat, lng }: { lat: number; lng: number }): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** For an item that has no label for an earlier key, which the server could have supplied. */
export function readUnlabelledContent(
  context: DecryptionContext,
  envelope: string,
  { kind, authorId }: { kind: 'location' | 'pin'; authorId: string },
): unknown {
  const result = readEnvelope(context, envelope, { kind, authorId });
  const isOutsideVerification =
    context.contacts[authorId]?.status === 'verified' && isSignedWithFormerKey(context, result);
  return typeof result === 'string' || isOutsideVerification ? null : result.content;
}

function decryptLocation(
  context: DecryptionContext,
  { envelope, ...fields }: EncryptedLocation,
): MemberLocation[] {
  const content = readUnlabelledContent(context, envelope, {
    kind: 'location',
    authorId: fields.userId,
  });
  const types = { ...COORDINATE_TYPES, accuracyM: 'number', measuredAt: 'string' } as const;
  if (!hasFields<LocationPlaintext>(content, types) || !isInRange(content)) {
    return [];
  }
  const { lat, lng, accuracyM, measuredAt } = content;
  // The signed time keeps a replayed position from looking fresh.
  const isOlder = Date.parse(measuredAt) < Date.parse(fields.updatedAt);
  return [{ ...fields, lat, lng, accuracyM, updatedAt: isOlder ? measuredAt : fields.updatedAt }];
}

function decryptMeetPin(
  context: DecryptionContext,
  { envelope, ...fields }: EncryptedMeetPin,
): ReadableMeetPin[] {
  const result = readEnvelope(context, envelope, { kind: 'pin', authorId: fields.creatorId });
  const content = typeof result === 'string' ? null : result.content;
  const types = { ...COORDINATE_TYPES, label: 'string' } as const;
  if (!hasFields<NewMeetPin>(content, types) || !isInRange(content)) {
    return [];
  }
  const { lat, lng, label } = content;
  return [{ ...fields, lat, lng, label, hasFormerKey: isSignedWithFormerKey(context, result) }];
}

/** Returns whether `item` was sealed before this phone had a key, and has not been granted since. */
export function isLockedItem(
  context: DecryptionContext | null,
  item: RoomMap['locations' | 'pins'][number] | SiteItem,
): boolean {
  const keys = context?.keys;
  return keys !== undefined && 'envelope' in item && !findKeySource(keys, item.envelope);
}

/** `context` is null in an unencrypted room. An encrypted room shows no unsigned item. */
export function toReadableMap(
  { locations, pins }: Pick<RoomMap, 'locations' | 'pins'>,
  context: DecryptionContext | null,
): ReadableMap {
  if (!context) {
    return {
      locations: locations.filter(item => 'lat' in item),
      pins: pins.filter(item => 'lat' in item),
    };
  }
  return {
    locations: locations.flatMap(item =>
      'envelope' in item ? decryptLocation(context, item) : [],
    ),
    pins: pins.flatMap(item => ('envelope' in item ? decryptMeetPin(context, item) : [])),
  };
}
