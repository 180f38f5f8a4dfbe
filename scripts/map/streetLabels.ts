import { MAX_ZOOM } from '../../src/features/map/lib/camera';
import type { LabelKind, MapLabel } from '../../src/features/map/lib/labels';
import { TILE_SIZE, toDegrees } from '../../src/features/map/lib/projection';
import { MIN_STREET_ZOOM } from '../../src/features/map/lib/tiles';
import { getLength, interpolatePoint, listSegments, simplifyLine } from './geometry';
import { estimateLabelWidth, resolveLabelCollisions } from './resolveLabelCollisions';
import type { StreetFeature } from './StreetArchive';

const MAX_NAME_LENGTH = 32;
/** In projected units: about 8 m. A street that bends less counts as straight. */
const BEND_TOLERANCE = 2e-7;
/** In projected units: about 200 m. */
const CANDIDATE_INTERVAL = 5e-6;

const MIN_ZOOM_BY_ROAD_KIND: Partial<Record<string, number>> = {
  highway: 13,
  major_road: 13,
  medium_road: 13.5,
  minor_road: 14.5,
  path: 15,
};

const PARK_KINDS = ['park', 'garden', 'nature_reserve', 'beach', 'golf_course', 'cemetery'];
const LANDMARK_KINDS = [
  'station',
  'stadium',
  'hospital',
  'university',
  'school',
  'attraction',
  'museum',
  'theatre',
  'townhall',
  'mall',
];

function getPointLabelKind({ layer, kind, detail }: StreetFeature): LabelKind | undefined {
  if (layer === 'places') {
    return detail === 'city' ? 'city' : 'district';
  }
  if (layer === 'pois' && PARK_KINDS.includes(kind)) {
    return 'park';
  }
  return layer === 'pois' && LANDMARK_KINDS.includes(kind) ? 'landmark' : undefined;
}

/** A name lies along a straight part of its street, from the zoom at which that part is long enough. */
function listStreetCandidates({ name: text, lines }: StreetFeature, kindMinZoom: number) {
  const width = estimateLabelWidth({ text, kind: 'street' });
  return lines
    .flatMap(line => listSegments(simplifyLine(line, BEND_TOLERANCE)))
    .flatMap(([start, end]) => {
      const length = getLength(start, end);
      const count = Math.ceil(length / CANDIDATE_INTERVAL);
      return Array.from({ length: count }, (_value, index): MapLabel => {
        const fraction = (index + 0.5) / count;
        const usableLength = 2 * Math.min(fraction, 1 - fraction) * length;
        return {
          ...interpolatePoint(start, end, fraction),
          text,
          kind: 'street',
          minZoom: Math.max(kindMinZoom, Math.log2((width * 0.8) / (usableLength * TILE_SIZE))),
          angle: Math.round(toDegrees(Math.atan((end.y - start.y) / (end.x - start.x)))),
        };
      });
    });
}

export function listLabelCandidates(feature: StreetFeature): MapLabel[] {
  if (!feature.name || feature.name.length > MAX_NAME_LENGTH) {
    return [];
  }
  const roadMinZoom = feature.layer === 'roads' && MIN_ZOOM_BY_ROAD_KIND[feature.kind];
  if (roadMinZoom) {
    return listStreetCandidates(feature, roadMinZoom);
  }
  const kind = getPointLabelKind(feature);
  const point = feature.lines[0]?.[0];
  // Landmarks wait for the street names, which matter more for finding each other.
  const minZoom = feature.layer === 'pois' ? Math.max(feature.minZoom + 1, 14) : feature.minZoom;
  return kind && point ? [{ ...point, text: feature.name, kind, minZoom, angle: 0 }] : [];
}

export function selectStreetLabels(candidates: MapLabel[]): MapLabel[] {
  return resolveLabelCollisions(
    candidates.toSorted((first, second) => first.minZoom - second.minZoom),
    { minZoom: MIN_STREET_ZOOM, maxZoom: MAX_ZOOM, spacing: 26 },
  );
}
