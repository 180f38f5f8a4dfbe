import { STREET_COLORS } from '../../../../server/src/streetMap/streetColors';
import { MAP_COLORS } from '../../../theme/mapColors';
import { placeLabels } from './placeLabels';
import { getWorldSize } from './projection';
import { getMountKey, isTileCovered, listMountedTiles } from './streetTiles';

it.each(['light', 'dark'])('draws the world in the %s land and water of the tiles', scheme => {
  const { land, water } = STREET_COLORS[scheme];

  expect(MAP_COLORS[scheme]).toMatchObject({ land, water });
});

it('covers a tile in another copy of the world', () => {
  const coverage = { minZoom: 10, bounds: { west: 11.2, south: 43.7, east: 11.3, north: 43.8 } };

  expect(isTileCovered(coverage, { zoom: 15, column: 17_408 - 2 ** 15, row: 11_944 })).toBe(true);
});

describe('the mounted tiles', () => {
  const parent = { zoom: 14, column: 50, row: 50 };
  const child = { zoom: 15, column: 100, row: 100 };

  function createResults(...entries) {
    return new Map(entries.map(([tile, status]) => [getMountKey(tile), { tile, status }]));
  }

  it('keep a coarser tile while the user zooms in', () => {
    expect(listMountedTiles([child], createResults([parent, 'shown']))).toEqual([parent, child]);
  });

  it('keep a finer tile while the user zooms out', () => {
    expect(listMountedTiles([parent], createResults([child, 'shown']))).toEqual([parent, child]);
  });

  it('drop the former zoom once the new one shows', () => {
    const results = createResults([parent, 'shown'], [child, 'shown']);

    expect(listMountedTiles([child], results)).toEqual([child]);
  });

  it('drop a neighbour that has left the view', () => {
    const results = createResults([{ ...child, column: 101 }, 'shown']);

    expect(listMountedTiles([child], results)).toEqual([child]);
  });

  it('add the parent of a tile that failed', () => {
    expect(listMountedTiles([child], createResults([child, 'failed']))).toEqual([parent, child]);
  });
});

describe('placed labels', () => {
  const ZOOM = 16;

  /** Lengths are in screen points at `ZOOM`. */
  function createLabel(text, { x = 0, y = 0, span = 500, ...fields } = {}) {
    const unit = 1 / getWorldSize(ZOOM);
    const position = { x: 0.5 + x * unit, y: 0.5 + y * unit, span: span * unit };
    return { text, kind: 'street', angle: 0, rank: 5, ...position, ...fields };
  }

  const majorStreet = createLabel('Hay Street', { rank: 1 });
  const crossingStreet = createLabel('Rokeby Road', { y: 20, angle: 90 });

  it('give a crossing to the lower rank', () => {
    expect(placeLabels([crossingStreet, majorStreet], ZOOM)).toEqual([majorStreet]);
  });

  it('keep a label that already shows', () => {
    const labels = placeLabels([crossingStreet, majorStreet], ZOOM, [crossingStreet]);

    expect(labels).toEqual([crossingStreet]);
  });

  it('fit two parallel diagonal streets', () => {
    const labels = [
      createLabel('Hay Street', { angle: 45 }),
      createLabel('Rokeby Road', { x: 40, angle: 45 }),
    ];

    expect(placeLabels(labels, ZOOM)).toEqual(labels);
  });

  it('name a street once where two tiles both offer it', () => {
    expect(placeLabels([majorStreet, createLabel('Hay Street', { x: 150 })], ZOOM)).toHaveLength(1);
  });

  it('wait for the zoom at which a street is long enough', () => {
    const labels = [createLabel('Hay Street', { span: 30 })];

    expect([ZOOM, ZOOM + 1].map(zoom => placeLabels(labels, zoom).length)).toEqual([0, 1]);
  });
});
