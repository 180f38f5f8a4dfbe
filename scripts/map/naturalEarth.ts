import { readFileSync } from 'node:fs';

import type { Geometry, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { projectCoordinates } from '../../src/features/map/lib/projection';
import type { Line } from './geometry';

function readCollection(moduleName: string, objectName: string) {
  const topology = JSON.parse(readFileSync(require.resolve(moduleName), 'utf8')) as Topology;
  const collection = topology.objects[objectName] as GeometryCollection<{ name?: string }>;
  return { topology, collection };
}

function listPositionLists(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

/** A line that crosses the antimeridian continues beyond it, instead of jumping across the map. */
function projectLine(positions: Position[]): Line {
  const line: Line = [];
  for (const [lng = 0, lat = 0] of positions) {
    const { x, y } = projectCoordinates({ lat, lng });
    line.push({ x: x + Math.round((line.at(-1)?.x ?? x) - x), y });
  }
  return line;
}

export function readFeatures(moduleName: string, objectName: string) {
  const { topology, collection } = readCollection(moduleName, objectName);
  return feature(topology, collection)
    .features.filter(({ geometry }) => geometry)
    .map(({ geometry, properties }) => ({
      name: properties.name ?? '',
      lines: listPositionLists(geometry).map(projectLine),
    }));
}

export function readLines(moduleName: string, objectName: string): Line[] {
  return readFeatures(moduleName, objectName).flatMap(({ lines }) => lines);
}

/** Returns the edges that two features share. */
export function readBorders(moduleName: string, objectName: string): Line[] {
  const { topology, collection } = readCollection(moduleName, objectName);
  return mesh(topology, collection, (first, second) => first !== second).coordinates.map(
    projectLine,
  );
}
