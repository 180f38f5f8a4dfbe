import { describeDistance, listSharedItems } from './mapItems';

const MEMBERS = [{ user: { id: 'user-2', displayName: 'Priya', avatarUrl: null } }];

function createItem({ mode = 'exact', ageMs = 0, userId = 'user-2' }) {
  const locations = [{ userId, lat: 0, lng: 0, mode, updatedAt: new Date(0).toISOString() }];
  return listSharedItems({ locations, pins: [] }, MEMBERS, 'user-1', ageMs)[0];
}

it.each([
  [600_000, false],
  [600_001, true],
])('marks a position of age %d ms with isStale %s', (ageMs, isStale) => {
  expect(createItem({ ageMs })).toMatchObject({ isStale });
});

it('omits the position of a user who is no longer a member', () => {
  expect(createItem({ userId: 'user-3' })).toBeUndefined();
});

it.each([
  ['exact', 0.004, '440 m south'],
  ['approx', 0.004, 'In your area'],
  ['approx', 0.021, 'About 2 km south'],
])('describes an %s position from latitude %d as "%s"', (mode, lat, expected) => {
  expect(describeDistance({ lat, lng: 0 }, createItem({ mode }))).toBe(expected);
});
