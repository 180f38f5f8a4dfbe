import { getCapacityWarning } from './getCapacityWarning';

const podium = { mode: 'podium', maxMembers: 100, limits: { maxListeners: 500 } };

it('does not warn while a broadcast has capacity for a listener', () => {
  expect(getCapacityWarning({ ...podium, memberCount: 500 })).toBeNull();
});

it.each([
  ['a full broadcast', { memberCount: 501 }, '500 listeners'],
  ['a full encrypted broadcast', { encrypted: true, memberCount: 100 }, 'full at 100'],
  ['a full walkie room', { mode: 'walkie', memberCount: 100 }, 'full at 100'],
  ['a broadcast whose plan has lapsed', { limits: { maxListeners: 0 } }, 'Free plan'],
])('warns of %s', (_title, fields, expectedText) => {
  expect(getCapacityWarning({ ...podium, ...fields })).toContain(expectedText);
});

it('warns when more people are invited than fit', () => {
  expect(getCapacityWarning({ ...podium, mode: 'walkie', memberCount: 98 }, 3)).toContain(
    'only 2 more',
  );
});
