import type {
  EncryptedLocation,
  EncryptedMeetPin,
  MeetPin,
  MemberLocation,
  NewMeetPin,
  RoomMap,
} from '../../../api/generated';
import {
  type ExpectedOrigin,
  hasFields,
  readEnvelope,
  type ReadingContext,
} from './envelopeReading';

const COORDINATE_TYPES = { lat: 'number', lng: 'number' } as const;

interface LocationPlaintext extends Pick<MemberLocation, 'lat' | 'lng' | 'accuracyM'> {
  measuredAt: string;
}

export interface ReadableMap {
  locations: MemberLocation[];
  pins: MeetPin[];
}

function isInRange({ lat, lng }: { lat: number; lng: number }): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/**
 * A verified safety number covers only the current key, and the map has no label for an earlier one,
 * which the server could have supplied.
 */
function readContent(context: ReadingContext, envelope: string, origin: ExpectedOrigin): unknown {
  const reading = readEnvelope(context, envelope, origin);
  if (typeof reading === 'string') {
    return null;
  }
  const author = context.contacts[reading.authorId];
  const isOutsideVerification =
    author?.status === 'verified' && author.identityKey !== reading.authorKey;
  return isOutsideVerification ? null : reading.content;
}

function decryptLocation(
  context: ReadingContext,
  { envelope, ...fields }: EncryptedLocation,
): MemberLocation[] {
  const content = readContent(context, envelope, { kind: 'location', authorId: fields.userId });
  const types = { ...COORDINATE_TYPES, accuracyM: 'number', measuredAt: 'string' } as const;
  if (!hasFields<LocationPlaintext>(content, types) || !isInRange(content)) {
    return [];
  }
  const { lat, lng, accuracyM, measuredAt } = content;
  // The signed time keeps a replayed position from looking fresh.
  const isOlder = Date.parse(measuredAt) < Date.parse(fields.updatedAt);
  return [{ ...fields, lat, lng, accuracyM, updatedAt: isOlder ? measuredAt : fields.updatedAt }];
}

function decryptPin(context: ReadingContext, { envelope, ...fields }: EncryptedMeetPin): MeetPin[] {
  const content = readContent(context, envelope, { kind: 'pin', authorId: fields.creatorId });
  const types = { ...COORDINATE_TYPES, label: 'string' } as const;
  return hasFields<NewMeetPin>(content, types) && isInRange(content)
    ? [{ ...fields, lat: content.lat, lng: content.lng, label: content.label }]
    : [];
}

/** `context` is null in an unencrypted room. An encrypted room shows no unsigned item. */
export function toReadableMap(
  { locations, pins }: RoomMap,
  context: ReadingContext | null,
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
    pins: pins.flatMap(item => ('envelope' in item ? decryptPin(context, item) : [])),
  };
}
