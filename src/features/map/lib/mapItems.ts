import type { Member, Profile } from '../../../api/generated';
import type { DevicePosition } from '../../../platform/geolocation';
import type { Circle } from './camera';
import {
  formatDisplacement,
  formatRoughDistance,
  getCompassPoint,
  getDistanceM,
  type UnitSystem,
} from './distance';
import type { ReadableMap } from './encryptedMap';
import { type Coordinates, getMetersPerUnit, projectCoordinates } from './projection';
import type { ReadablePoint } from './readableSite';
import { CELL_RADIUS_M } from './snapToCell';

const STALE_AGE_MS = 10 * 60_000;
const SAME_POSITION_DISTANCE_M = 10;

interface BaseItem extends Coordinates, Circle {
  id: string;
  name: string;
}

export interface MemberItem extends BaseItem {
  type: 'member';
  profile: Profile;
  isSelf: boolean;
  isApproximate: boolean;
  isStale: boolean;
  ageMs: number;
}

export interface MeetPinItem extends BaseItem {
  type: 'pin';
  creatorId: string;
  creatorName: string;
  hasFormerKey?: boolean;
}

export interface SitePointItem extends BaseItem {
  type: 'point';
  hasFormerKey?: boolean;
}

/** Something that has a marker. */
export type MapItem = MemberItem | MeetPinItem | SitePointItem;

export function projectCircle({ lat, lng }: Coordinates, radiusM = 0): Coordinates & Circle {
  const point = projectCoordinates({ lat, lng });
  return { lat, lng, ...point, radius: radiusM / getMetersPerUnit(point) };
}

function getName({ id, displayName }: Profile, viewerId: string): string {
  return id === viewerId ? 'You' : displayName;
}

/** Returns what the room shares: the pins, newest first, and the members' positions. */
export function listSharedItems(
  { locations, pins }: ReadableMap,
  members: Member[],
  viewerId: string,
  nowMs: number,
): MapItem[] {
  const profiles = new Map(members.map(({ user }) => [user.id, user]));
  const pinItems = pins.map((pin): MeetPinItem => {
    const creator = profiles.get(pin.creatorId);
    return {
      type: 'pin',
      id: pin.id,
      name: pin.label,
      ...projectCircle(pin),
      creatorId: pin.creatorId,
      creatorName: pin.creatorId === viewerId ? 'you' : (creator?.displayName ?? 'someone else'),
      hasFormerKey: pin.hasFormerKey,
    };
  });
  const memberItems = locations.flatMap((position): MemberItem[] => {
    const profile = profiles.get(position.userId);
    if (!profile) {
      return [];
    }
    const isApproximate = position.mode === 'approx';
    const ageMs = nowMs - Date.parse(position.updatedAt);
    return [
      {
        type: 'member',
        id: profile.id,
        name: getName(profile, viewerId),
        ...projectCircle(position, isApproximate ? CELL_RADIUS_M : 0),
        profile,
        isSelf: profile.id === viewerId,
        isApproximate,
        isStale: ageMs > STALE_AGE_MS,
        ageMs,
      },
    ];
  });
  // A fixed order keeps each cluster at the same member from one update to the next.
  return [...pinItems, ...memberItems.sort((first, second) => (first.id < second.id ? -1 : 1))];
}

export function createSitePointItem(point: ReadablePoint): SitePointItem {
  const { id, label, hasFormerKey } = point;
  return { type: 'point', id, name: label, ...projectCircle(point), hasFormerKey };
}

/** The viewer's own dot, which comes from the phone and is exact in every sharing mode. */
export function createOwnItem(
  profile: Profile,
  position: DevicePosition,
  isStale: boolean,
): MemberItem {
  return {
    type: 'member',
    id: profile.id,
    name: getName(profile, profile.id),
    ...projectCircle(position),
    profile,
    isSelf: true,
    isApproximate: false,
    isStale,
    ageMs: 0,
  };
}

export function isOwnItem(item: MapItem): boolean {
  return item.type === 'member' && item.isSelf;
}

export function isApproximateItem(item: MapItem): item is MemberItem & { isApproximate: true } {
  return item.type === 'member' && item.isApproximate;
}

/** Claims no more precision than the item has. */
export function describeDistance(
  origin: Coordinates,
  item: MapItem,
  unitSystem: UnitSystem,
): string {
  const distanceM = getDistanceM(origin, item);
  if (!isApproximateItem(item)) {
    return distanceM < SAME_POSITION_DISTANCE_M
      ? 'Right here'
      : formatDisplacement(origin, item, unitSystem);
  }
  return distanceM <= CELL_RADIUS_M
    ? 'In your area'
    : `About ${formatRoughDistance(distanceM, unitSystem)} ${getCompassPoint(origin, item)}`;
}
