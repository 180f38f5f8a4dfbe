import { clusterItems } from './clusterPoints';
import { describeDistance, listSharedItems, projectCircle } from './mapItems';
import { isUnderPlan, toPlacement, toPlanFrame } from './planFrame';
import { unprojectPoint } from './projection';
import { toReadableSite } from './readableSite';
import { getTimeZoneCamera, listStartCircles } from './startView';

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
  expect(describeDistance({ lat, lng: 0 }, createItem({ mode }), 'metric')).toBe(expected);
});

const FLORENCE = { lat: 43.77, lng: 11.25 };
const PERTH = { lat: -31.95, lng: 115.86 };
const PLAN = { placement: { ...PERTH, sizeM: 800, rotationDeg: 0 } };

const createItemAt = (id, type, coordinates) => ({
  id,
  type,
  isSelf: id === 'self',
  ...projectCircle(coordinates),
});

describe('markers', () => {
  it('keep a person apart from a pin on the same spot', () => {
    const items = [createItemAt('a', 'pin', PERTH), createItemAt('b', 'member', PERTH)];

    expect(clusterItems(items, 15)).toHaveLength(2);
  });

  it('show the selected person of a cluster', () => {
    const items = [createItemAt('a', 'member', PERTH), createItemAt('b', 'member', PERTH)];

    expect(clusterItems(items, 15, 'b')).toMatchObject([[{ id: 'b' }, { id: 'a' }]]);
  });
});

describe('the first view', () => {
  const items = [createItemAt('a', 'member', PERTH), createItemAt('self', 'member', FLORENCE)];

  it('shows the site and those on it', () => {
    expect(listStartCircles(items, PLAN)).toMatchObject([PERTH, { id: 'a' }]);
  });

  it('omits a member on another continent', () => {
    expect(listStartCircles(items)).toMatchObject([{ id: 'self' }]);
  });

  it.each(['Asia/Kolkata', 'Asia/Calcutta'])('is the city of time zone %s', timeZone => {
    expect(unprojectPoint(getTimeZoneCamera(timeZone))).toEqual({
      lat: expect.closeTo(22.5),
      lng: expect.closeTo(88.4),
    });
  });
});

describe('a site plan', () => {
  it('gets a placement that the server accepts after any gesture', () => {
    const frame = { ...toPlanFrame(PLAN.placement), size: 1, rotationDeg: 270 };

    expect(toPlacement(frame)).toMatchObject({ sizeM: 50_000, rotationDeg: -90 });
  });

  it.each([
    [0, false],
    [90, true],
  ])('that is wide and turned by %d° covers a point 330 m north: %s', (rotationDeg, expected) => {
    const plan = {
      image: { width: 400, height: 100 },
      placement: { ...PLAN.placement, rotationDeg },
    };

    expect(isUnderPlan(plan, projectCircle({ ...PERTH, lat: PERTH.lat + 0.003 }))).toBe(expected);
  });

  it('is not shown in an encrypted room if it is plaintext', () => {
    const site = { plan: PLAN, points: [{ id: 'point-1', label: 'Gate A', ...PERTH }] };

    expect(toReadableSite(site, { openedEnvelopes: {}, contacts: {} })).toEqual({ points: [] });
  });
});
