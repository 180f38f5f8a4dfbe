import fc from 'fast-check';

import { snapToCell as snapOnServer } from '../../../../server/src/lib/snapToCell';
import { fitCamera, getPointAtOffset, getScreenOffset, MAX_ZOOM, zoomCamera } from './camera';
import { clusterPoints } from './clusterPoints';
import { formatDisplacement, formatDistance, getDistanceM, getRoundDistanceM } from './distance';
import { projectCircle } from './mapItems';
import { MAX_LATITUDE, projectCoordinates, unprojectPoint } from './projection';
import { CELL_RADIUS_M, snapToCell } from './snapToCell';

fc.configureGlobal({ seed: 20270109, numRuns: 1000 });

/** Uniform, plus the limits. `fc.double` would yield mostly values near zero. */
function generateNumber(min, max) {
  return fc.integer({ min: 0, max: 1e9 }).map(step => min + ((max - min) * step) / 1e9);
}

function generateCoordinates(minLat, maxLat) {
  return fc.record({ lat: generateNumber(minLat, maxLat), lng: generateNumber(-180, 180) });
}

const anyCoordinates = fc.oneof(
  generateCoordinates(-90, 90),
  generateCoordinates(89.9, 90),
  generateCoordinates(-90, -89.9),
);
const mapCoordinates = generateCoordinates(-MAX_LATITUDE, MAX_LATITUDE);
const anyZoom = generateNumber(0, MAX_ZOOM);

describe('projection', () => {
  it('returns to the same coordinates', () => {
    fc.assert(
      fc.property(mapCoordinates, point => {
        expect(getDistanceM(point, unprojectPoint(projectCoordinates(point)))).toBeLessThan(0.001);
      }),
    );
  });

  it('keeps the poles on the map', () => {
    fc.assert(
      fc.property(anyCoordinates, point => {
        expect(Math.abs(projectCoordinates(point).y - 0.5)).toBeLessThanOrEqual(0.5);
      }),
    );
  });

  it('gives valid coordinates for a point beyond the edges of the map', () => {
    fc.assert(
      fc.property(generateNumber(-5, 5), generateNumber(-5, 5), (x, y) => {
        const { lat, lng } = unprojectPoint({ x, y });
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lng)).toBeLessThanOrEqual(180);
      }),
    );
  });
});

describe('snapToCell', () => {
  it('keeps the true position inside the circle', () => {
    fc.assert(
      fc.property(anyCoordinates, point => {
        expect(getDistanceM(point, snapToCell(point))).toBeLessThanOrEqual(CELL_RADIUS_M);
      }),
    );
  });

  it('gives a position that the server does not move again', () => {
    fc.assert(
      fc.property(anyCoordinates, point => {
        expect(snapOnServer(snapToCell(point))).toEqual(snapToCell(point));
      }),
    );
  });

  it('hides a move of 450 m from the centre of a cell at any latitude', () => {
    const offsetDegrees = generateNumber(-0.00405, 0.00405);
    fc.assert(
      fc.property(
        generateCoordinates(-89.9, 89.9),
        offsetDegrees,
        offsetDegrees,
        (point, north, east) => {
          const cell = snapToCell(point);
          const lng = cell.lng + east / Math.cos((cell.lat * Math.PI) / 180);
          expect(snapToCell({ lat: cell.lat + north, lng })).toEqual(cell);
        },
      ),
    );
  });
});

describe('camera', () => {
  const size = { width: 390, height: 700 };
  const insets = { top: 70, right: 70, bottom: 280, left: 30 };

  it('fits any group inside the insets', () => {
    fc.assert(
      fc.property(fc.array(anyCoordinates, { minLength: 1 }), points => {
        const circles = points.map(point => projectCircle(point));
        const camera = fitCamera(circles, size, insets);
        const margins = circles
          .map(circle => getScreenOffset(camera, circle))
          .flatMap(({ x, y }) => [
            size.width / 2 + x - insets.left,
            size.width / 2 - x - insets.right,
            size.height / 2 + y - insets.top,
            size.height / 2 - y - insets.bottom,
          ]);
        expect(Math.min(...margins)).toBeGreaterThan(-0.01);
      }),
    );
  });

  it('fits a group across the antimeridian as closely as one across the prime meridian', () => {
    const fitLongitudes = longitudes =>
      fitCamera(
        longitudes.map(lng => projectCircle({ lat: -17, lng })),
        size,
        insets,
      );

    expect(fitLongitudes([179.9, -179.9]).zoom).toBeCloseTo(fitLongitudes([-0.1, 0.1]).zoom);
  });

  it('zooms around the touched point', () => {
    fc.assert(
      fc.property(mapCoordinates, anyZoom, generateNumber(-3, 3), (center, zoom, zoomChange) => {
        const camera = { ...projectCoordinates(center), zoom };
        const offset = { x: 100, y: -200 };
        const { x, y } = getScreenOffset(
          zoomCamera(camera, zoomChange, offset),
          getPointAtOffset(camera, offset),
        );
        expect(Math.hypot(x - offset.x, y - offset.y)).toBeLessThan(0.01);
      }),
    );
  });
});

describe('clusterPoints', () => {
  const anyPoints = fc.array(mapCoordinates.map(projectCircle), { maxLength: 30 });

  it('puts each point in one cluster', () => {
    fc.assert(
      fc.property(anyPoints, anyZoom, (points, zoom) => {
        expect(clusterPoints(points, zoom).flat()).toHaveLength(points.length);
      }),
    );
  });

  it('leaves each marker a touch target of 44 points', () => {
    fc.assert(
      fc.property(anyPoints, anyZoom, (points, zoom) => {
        const markers = clusterPoints(points, zoom).map(([point]) => point);
        const gaps = markers
          .flatMap((marker, index) =>
            markers.slice(0, index).map(other => getScreenOffset({ ...marker, zoom }, other)),
          )
          .map(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)));
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
      }),
    );
  });
});

describe('distances', () => {
  it.each([
    [33, '35 m'],
    [348, '350 m'],
    [996, '1 km'],
    [1240, '1.2 km'],
    [1_234_000, '1,234 km'],
  ])('formats %d m as %s', (distanceM, expected) => {
    expect(formatDistance(distanceM, 'metric')).toBe(expected);
  });

  it.each([
    [33, '110 ft'],
    [305, '0.2 mi'],
    [9_300_000, '5,779 mi'],
  ])('formats %d m in imperial units as "%s"', (distanceM, expected) => {
    expect(formatDistance(distanceM, 'imperial')).toBe(expected);
  });

  it.each([
    [200, '500 ft'],
    [1000, '0.5 mi'],
  ])('rounds a scale of %d m down to "%s"', (maxDistanceM, expected) => {
    expect(formatDistance(getRoundDistanceM(maxDistanceM, 'imperial'), 'imperial')).toBe(expected);
  });

  it('measures from London to Paris', () => {
    expect(
      formatDisplacement({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 'metric'),
    ).toBe('344 km southeast');
  });
});
