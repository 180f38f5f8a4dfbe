import { describeSurroundings, readWorldTile, searchWorldLabels } from './baseMap';
import { getBoundsAround, projectCoordinates } from './projection';
import { listTiles } from './tiles';

function readLand(coordinates) {
  const [tile] = listTiles(getBoundsAround(projectCoordinates(coordinates), 1e-9), 12);
  return readWorldTile(tile).paths.land;
}

it.each([
  ['the Sahara', 23, 10],
  ['Chukotka, east of the antimeridian', 67, -176],
  ['Antarctica', -80, 30],
])('has land in %s', (_name, lat, lng) => {
  expect(readLand({ lat, lng })).not.toBe('');
});

it('has no land in the open sea', () => {
  expect(readLand({ lat: 67, lng: -3 })).toBe('');
});

it('names the countries and cities of a continent', () => {
  const labels = searchWorldLabels(
    getBoundsAround(projectCoordinates({ lat: 48, lng: 5 }), 0.05),
    5,
  );

  expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['France', 'London']));
});

it('gives the distance and direction from the nearest town', () => {
  expect(describeSurroundings({ lat: -23.25, lng: 133.88 }, 'metric')).toBe(
    '50 km north of Alice Springs',
  );
});

it('names no town in the middle of an ocean', () => {
  expect(describeSurroundings({ lat: -48.9, lng: -123.4 }, 'metric')).toBe('Far from any town');
});
