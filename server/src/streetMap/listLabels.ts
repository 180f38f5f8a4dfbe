import simplify from 'simplify-js';

import { MAX_TILE_ZOOM, type StreetLabel, type Tile } from '../schemas/streetMap.js';
import type { StreetFeature } from './decodeFeatures.js';
import { LABEL_RULES, type LabelRule, MAX_ZOOM_BY_LABEL_KIND, ROUTE_RULES } from './labelRules.js';
import type { StreetArchive } from './StreetArchive.js';
import { type Point, TILE_SIZE } from './tiles.js';

const MAX_NAME_LENGTH = 40;
const MAX_ROUTE_NUMBER_LENGTH = 6;
/** In degrees. */
const MAX_DOWNWARD_ANGLE = 82;
/** Each tile's budget. Landmarks have their own, so that they leave room for street names. */
const MAX_LABEL_COUNT = 100;
const MAX_LANDMARK_COUNT = 20;

// These lengths are in screen points.
/** A line that bends less counts as straight. */
const BEND_TOLERANCE = 3;
const CANDIDATE_INTERVAL = 150;
/** No font is narrower, so a shorter straight part could never hold the name. */
const MIN_CHARACTER_WIDTH = 3.2;
const MIN_REPEAT_DISTANCE = 70;
const MIN_LANDMARK_DISTANCE = 72;

/** A label whose position and span are still in screen points within its tile. */
type Candidate = StreetLabel;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function indexRules(rules: LabelRule[]): Map<string, LabelRule> {
  return new Map(rules.flatMap(rule => rule.kinds.split(' ').map(kind => [kind, rule] as const)));
}

const routeRules = indexRules(ROUTE_RULES);
const nameRulesByLayer = new Map(
  Object.entries(LABEL_RULES).map(([layer, rules]) => [layer, indexRules(rules)]),
);

function findRule(feature: StreetFeature, zoom: number, rulesByKind?: Map<string, LabelRule>) {
  const rule = rulesByKind?.get(feature.detail) ?? rulesByKind?.get(feature.kind);
  return rule && zoom >= rule.minZoom ? rule : undefined;
}

/** Keeps text upright. The names of nearly vertical lines all read upwards. */
function getTextAngle(start: Point, end: Point): number {
  const angle = Math.round((Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI);
  return angle > MAX_DOWNWARD_ANGLE ? angle - 180 : angle;
}

/** Returns evenly spaced positions on each straight part of `line`. */
function listLinePositions(line: Point[]) {
  const corners = simplify(line, BEND_TOLERANCE, true);
  return corners.slice(1).flatMap((end, cornerIndex) => {
    const start = corners[cornerIndex] as Point;
    const length = getDistance(start, end);
    const count = 1 + 2 * Math.floor(length / CANDIDATE_INTERVAL / 1.5);
    return Array.from({ length: count }, (_value, index) => {
      const fraction = (index + 1) / (count + 1);
      return {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
        angle: getTextAngle(start, end),
        span: 2 * Math.min(fraction, 1 - fraction) * length,
      };
    });
  });
}

function listRouteCandidates(feature: StreetFeature, zoom: number): Candidate[] {
  const [text = ''] = feature.routeNumber.split(';');
  const rule = text && findRule(feature, zoom, routeRules);
  if (!rule || text.length > MAX_ROUTE_NUMBER_LENGTH) {
    return [];
  }
  return feature.lines
    .flatMap(listLinePositions)
    .map(({ x, y }) => ({ text, kind: rule.label, x, y, angle: 0, rank: rule.rank }));
}

/** Within one rule, longer streets and the places that the archive shows sooner rank first. */
function listNameCandidates(feature: StreetFeature, zoom: number): Candidate[] {
  const { layer, type, lines, minZoom } = feature;
  // Toilets rarely have a name, and their icon is enough.
  const text = feature.kind === 'toilets' ? '' : feature.name;
  const hasText = feature.kind === 'toilets' || (text !== '' && text.length <= MAX_NAME_LENGTH);
  const rule = hasText && findRule(feature, zoom, nameRulesByLayer.get(layer));
  if (!rule || feature.level === 'tunnel') {
    return [];
  }
  const label = { text, kind: rule.label };
  if (type === 'line') {
    return lines
      .flatMap(listLinePositions)
      .filter(({ span }) => span >= text.length * MIN_CHARACTER_WIDTH)
      .map(position => ({
        ...label,
        ...position,
        rank: rule.rank + 1 / (1 + position.span / 100),
      }));
  }
  const point = type === 'point' && lines[0]?.[0];
  const isProminent =
    layer === 'places' || rule.ignoresArchiveZoom || zoom >= Math.min(minZoom, MAX_TILE_ZOOM);
  return point && isProminent
    ? [{ ...label, ...point, angle: 0, rank: rule.rank + minZoom / 20 }]
    : [];
}

/** Returns up to `maxCount` candidates inside the tile, by rank, of which no two are redundant. */
function selectCandidates(
  candidates: Candidate[],
  maxCount: number,
  areRedundant: (first: Candidate, second: Candidate) => boolean,
): Candidate[] {
  const selection: Candidate[] = [];
  const sortedCandidates = candidates
    .filter(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) < TILE_SIZE)
    .sort((first, second) => first.rank - second.rank);
  for (const candidate of sortedCandidates) {
    if (selection.length < maxCount && !selection.some(other => areRedundant(candidate, other))) {
      selection.push(candidate);
    }
  }
  return selection;
}

function projectCandidate({ x, y, span, rank, ...label }: Candidate, tile: Tile): StreetLabel {
  const toProjectedUnits = (length: number) =>
    Number((length / TILE_SIZE / 2 ** tile.zoom).toFixed(9));
  return {
    ...label,
    x: toProjectedUnits(tile.column * TILE_SIZE + x),
    y: toProjectedUnits(tile.row * TILE_SIZE + y),
    span: span && toProjectedUnits(span),
    rank: Number(rank.toFixed(2)),
  };
}

/**
 * Returns the labels whose centre lies in `tile`. They can overlap: the app selects among those of
 * all the tiles in view, and draws them whole over the images.
 */
export async function listLabels(archive: StreetArchive, tile: Tile): Promise<StreetLabel[]> {
  const features = (await archive.readFeatures(tile, Object.keys(LABEL_RULES))) ?? [];
  const listCandidates = (feature: StreetFeature) =>
    [...listNameCandidates(feature, tile.zoom), ...listRouteCandidates(feature, tile.zoom)].filter(
      ({ kind }) => tile.zoom <= (MAX_ZOOM_BY_LABEL_KIND[kind] ?? MAX_TILE_ZOOM),
    );

  const landmarks = selectCandidates(
    features.filter(({ layer }) => layer === 'pois').flatMap(listCandidates),
    MAX_LANDMARK_COUNT,
    (first, second) => getDistance(first, second) < MIN_LANDMARK_DISTANCE,
  );
  const otherLabels = selectCandidates(
    features.filter(({ layer }) => layer !== 'pois').flatMap(listCandidates),
    MAX_LABEL_COUNT,
    (first, second) =>
      first.text === second.text && getDistance(first, second) < MIN_REPEAT_DISTANCE,
  );
  return [...landmarks, ...otherLabels].map(candidate => projectCandidate(candidate, tile));
}
