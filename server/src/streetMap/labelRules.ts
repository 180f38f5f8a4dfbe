import type { StreetLabel } from '../schemas/streetMap.js';

export interface LabelRule {
  label: StreetLabel['kind'];
  /** Values of `kind` or `kind_detail`, separated by spaces. */
  kinds: string;
  /** The lowest tile zoom. The archive can ask for a higher one, as it does for a small park. */
  minZoom: number;
  /** For places that people navigate by, which the archive shows late if they are small. */
  ignoresArchiveZoom?: boolean;
  rank: number;
}

/** By layer. The rule of a feature's `kind_detail` takes precedence over that of its `kind`. */
export const LABEL_RULES: Record<string, LabelRule[]> = {
  places: [
    { label: 'city', kinds: 'city', minZoom: 10, rank: 0 },
    { label: 'town', kinds: 'town', minZoom: 10, rank: 1 },
    { label: 'town', kinds: 'village', minZoom: 10, rank: 2 },
    { label: 'district', kinds: 'suburb macrohood quarter', minZoom: 11, rank: 2 },
    { label: 'district', kinds: 'neighbourhood', minZoom: 13, rank: 4 },
    { label: 'town', kinds: 'hamlet', minZoom: 13, rank: 6 },
  ],
  roads: [
    { label: 'street', kinds: 'highway trunk primary', minZoom: 12, rank: 5 },
    { label: 'street', kinds: 'major_road medium_road', minZoom: 13, rank: 6 },
    { label: 'street', kinds: 'service alley', minZoom: 15, rank: 10 },
    { label: 'street', kinds: 'minor_road pedestrian living_street', minZoom: 14, rank: 8 },
    { label: 'street', kinds: 'aerialway', minZoom: 13, rank: 8 },
    { label: 'street', kinds: 'path', minZoom: 15, rank: 10 },
  ],
  water: [
    { label: 'water', kinds: 'river lake bay strait', minZoom: 11, rank: 4 },
    { label: 'water', kinds: 'water canal stream', minZoom: 14, rank: 9 },
    // Schema 3 has peaks in a layer that is otherwise water.
    { label: 'peak', kinds: 'peak', minZoom: 12, rank: 4 },
  ],
  pois: [
    { label: 'airport', kinds: 'aerodrome', minZoom: 10, rank: 3 },
    { label: 'station', kinds: 'station', minZoom: 13, rank: 3, ignoresArchiveZoom: true },
    { label: 'peak', kinds: 'peak volcano', minZoom: 12, rank: 4 },
    { label: 'park', kinds: 'park national_park nature_reserve zoo', minZoom: 10, rank: 7 },
    { label: 'park', kinds: 'garden cemetery', minZoom: 13, rank: 7 },
    { label: 'beach', kinds: 'beach', minZoom: 12, rank: 7 },
    { label: 'camp', kinds: 'camp_site alpine_hut wilderness_hut', minZoom: 13, rank: 7 },
    { label: 'medical', kinds: 'hospital', minZoom: 13, rank: 4 },
    { label: 'sport', kinds: 'stadium golf_course', minZoom: 13, rank: 7 },
    { label: 'landmark', kinds: 'attraction castle theme_park', minZoom: 13, rank: 4 },
    { label: 'civic', kinds: 'museum exhibition_centre townhall theatre', minZoom: 14, rank: 9 },
    { label: 'school', kinds: 'university college', minZoom: 13, rank: 9 },
    { label: 'shop', kinds: 'mall marketplace', minZoom: 14, rank: 9 },
    { label: 'school', kinds: 'school', minZoom: 14, rank: 10 },
    { label: 'sport', kinds: 'sports_centre', minZoom: 14, rank: 10 },
    { label: 'civic', kinds: 'place_of_worship library police', minZoom: 16, rank: 10 },
    { label: 'shop', kinds: 'supermarket', minZoom: 15, rank: 11 },
    { label: 'medical', kinds: 'pharmacy clinic', minZoom: 16, rank: 11 },
    { label: 'parking', kinds: 'parking', minZoom: 16, rank: 11 },
    { label: 'toilets', kinds: 'toilets', minZoom: 16, rank: 11 },
    { label: 'lodging', kinds: 'hotel hostel', minZoom: 16, rank: 12 },
    { label: 'restaurant', kinds: 'restaurant pub', minZoom: 16, rank: 12 },
    { label: 'cafe', kinds: 'cafe', minZoom: 16, rank: 12 },
  ],
};

/** These show a road's number. */
export const ROUTE_RULES: LabelRule[] = [
  { label: 'route', kinds: 'motorway', minZoom: 10, rank: 2 },
  { label: 'route', kinds: 'trunk', minZoom: 12, rank: 7 },
];

/** Above these tile zooms, the view is smaller than the thing that the label names. */
export const MAX_ZOOM_BY_LABEL_KIND: Partial<Record<StreetLabel['kind'], number>> = {
  city: 13,
  route: 13,
  town: 14,
  district: 14,
};
