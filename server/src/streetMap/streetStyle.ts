import type { StreetColor } from './streetColors.js';

export interface AreaStyle {
  color: StreetColor;
  /** Values of `kind` in the `landuse` layer, separated by spaces. */
  kinds: string;
}

export interface LineStyle {
  color: StreetColor;
  casingColor?: StreetColor;
  /** Values of `kind_detail`, or of `kind` for a feature that has none, separated by spaces. */
  kinds: string;
  /** In screen points, at each tile zoom from 10 to 16. A line of width 0 is not drawn. */
  widths: number[];
  /** In screen points. */
  dashes?: number[];
}

/** Every list is in drawing order. */
export const LANDUSE_STYLES: AreaStyle[] = [
  { color: 'farmland', kinds: 'farmland orchard vineyard allotments' },
  { color: 'industry', kinds: 'industrial railway military aerodrome airfield' },
  { color: 'campus', kinds: 'school university college kindergarten' },
  { color: 'hospital', kinds: 'hospital' },
  { color: 'park', kinds: 'park national_park nature_reserve garden cemetery golf_course zoo' },
  { color: 'park', kinds: 'recreation_ground village_green dog_park playground camp_site' },
  { color: 'park', kinds: 'grass grassland meadow scrub wetland' },
  { color: 'wood', kinds: 'wood forest' },
  { color: 'pitch', kinds: 'pitch stadium' },
  { color: 'sand', kinds: 'beach sand' },
  { color: 'glacier', kinds: 'glacier' },
  { color: 'runway', kinds: 'runway taxiway platform' },
];

/** These can lie over water. */
export const PAVEMENT_STYLE: AreaStyle = { color: 'plaza', kinds: 'pedestrian pier dam' };

export const WATERWAY_STYLES: LineStyle[] = [
  { color: 'water', kinds: 'stream', widths: [0, 0, 0.6, 0.9, 1.3, 2, 3] },
  { color: 'water', kinds: 'river canal', widths: [0.9, 1.2, 1.6, 2.2, 3.2, 5, 8] },
];

const RAIL_KINDS = 'rail light_rail narrow_gauge funicular monorail subway';
const LIFT_KINDS = 'aerialway cable_car gondola chair_lift mixed_lift drag_lift t-bar platter';

export const ROAD_STYLES: LineStyle[] = [
  { color: 'ferry', kinds: 'ferry', widths: [0, 0.7, 0.8, 1, 1, 1.2, 1.4], dashes: [5, 4] },
  { color: 'runway', kinds: 'taxiway', widths: [0, 0.6, 1.2, 2.5, 5, 10, 20] },
  { color: 'runway', kinds: 'runway', widths: [1.6, 2.5, 4, 7, 14, 28, 46] },
  { color: 'plaza', kinds: 'pier', widths: [0, 0, 0, 1, 1.5, 3, 5] },
  {
    color: 'trail',
    kinds: 'path track bridleway',
    widths: [0, 0, 0, 0.7, 0.9, 1.2, 1.5],
    dashes: [3.5, 2.5],
  },
  { color: 'cycleway', kinds: 'cycleway', widths: [0, 0, 0, 0, 0.6, 0.9, 1.2], dashes: [3.5, 2.5] },
  {
    color: 'road',
    casingColor: 'roadCasing',
    kinds: 'footway',
    widths: [0, 0, 0, 0, 0.8, 1.4, 2.2],
  },
  { color: 'trail', kinds: 'steps', widths: [0, 0, 0, 0, 0, 2.4, 3.6], dashes: [0.8, 1.4] },
  {
    color: 'road',
    casingColor: 'roadCasing',
    kinds: 'service alley raceway busway',
    widths: [0, 0, 0, 0, 1.2, 2.4, 4.5],
  },
  {
    color: 'plaza',
    casingColor: 'roadCasing',
    kinds: 'pedestrian',
    widths: [0, 0, 0.5, 1.2, 2.6, 5, 9],
  },
  {
    color: 'road',
    casingColor: 'roadCasing',
    kinds: 'minor_road residential unclassified living_street road',
    widths: [0, 0, 0.8, 1.7, 3.6, 7, 12],
  },
  {
    color: 'majorRoad',
    casingColor: 'majorRoadCasing',
    kinds: 'tertiary_link secondary_link primary_link',
    widths: [0, 0, 0.8, 1.6, 3, 5.5, 9],
  },
  {
    color: 'highway',
    casingColor: 'highwayCasing',
    kinds: 'motorway_link trunk_link',
    widths: [0, 0.7, 1.1, 1.8, 3.2, 5.5, 9],
  },
  {
    color: 'majorRoad',
    casingColor: 'majorRoadCasing',
    kinds: 'tertiary',
    widths: [0.5, 0.9, 1.6, 2.9, 5.2, 9, 15],
  },
  {
    color: 'majorRoad',
    casingColor: 'majorRoadCasing',
    kinds: 'major_road medium_road secondary',
    widths: [0.8, 1.3, 2.2, 3.6, 6, 10, 16],
  },
  {
    color: 'primaryRoad',
    casingColor: 'primaryRoadCasing',
    kinds: 'primary',
    widths: [1.3, 1.9, 2.8, 4.3, 7, 11, 18],
  },
  {
    color: 'highway',
    casingColor: 'highwayCasing',
    kinds: 'highway motorway trunk',
    widths: [1.9, 2.5, 3.4, 4.8, 7.5, 12, 19],
  },
  { color: 'rail', kinds: 'tram', widths: [0, 0, 0, 0, 0.5, 0.7, 1] },
  { color: 'rail', kinds: RAIL_KINDS, widths: [0, 0.6, 0.7, 0.7, 0.8, 1, 1.3] },
  { color: 'rail', kinds: RAIL_KINDS, widths: [0, 0, 0, 0, 0, 3.4, 4.6], dashes: [0.9, 11] },
  { color: 'trail', kinds: LIFT_KINDS, widths: [0, 0.6, 0.8, 1, 1, 1.2, 1.4] },
  { color: 'trail', kinds: LIFT_KINDS, widths: [0, 0, 0, 4, 4, 5, 6], dashes: [1.2, 16] },
];
