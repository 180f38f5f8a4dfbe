import { act, renderHook } from '@testing-library/react-native';

import { useRoomOrder } from './useRoomOrder';

const createRoom = id => ({ id, membership: { joinedAt: '2027-01-01T00:00:00.000Z' } });

async function renderOrder() {
  const { result, rerender } = await renderHook(
    ({ ids, pinnedIds = [], isVisible = true }) =>
      useRoomOrder(ids.map(createRoom), pinnedIds, isVisible),
    { initialProps: { ids: ['crew', 'medics', 'gate'] } },
  );
  return { result, rerender, listIds: () => result.current.rooms.map(room => room.id) };
}

async function renderFrozenOrder() {
  const order = await renderOrder();
  await act(() => jest.advanceTimersByTime(1000));
  return order;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('activity moves no row of a visible list', async () => {
  const { rerender, listIds } = await renderFrozenOrder();

  await rerender({ ids: ['gate', 'crew', 'medics'] });

  expect(listIds()).toEqual(['crew', 'medics', 'gate']);
});

test('a touch freezes the order before the delay has passed', async () => {
  const { result, rerender, listIds } = await renderOrder();

  await act(() => result.current.freezeOrder());
  await rerender({ ids: ['gate', 'crew', 'medics'] });

  expect(listIds()).toEqual(['crew', 'medics', 'gate']);
});

test('a new room is appended to a visible list', async () => {
  const { rerender, listIds } = await renderFrozenOrder();

  await rerender({ ids: ['bar', 'crew', 'medics', 'gate'] });

  expect(listIds()).toEqual(['crew', 'medics', 'gate', 'bar']);
});

test('a hidden list follows the activity', async () => {
  const { rerender, listIds } = await renderFrozenOrder();

  await rerender({ ids: ['gate', 'crew', 'medics'], isVisible: false });

  expect(listIds()).toEqual(['gate', 'crew', 'medics']);
});

test('pinned rooms come first, in the order of pinning', async () => {
  const { rerender, listIds } = await renderFrozenOrder();

  await rerender({ ids: ['crew', 'medics', 'gate'], pinnedIds: ['gate', 'medics'] });

  expect(listIds()).toEqual(['gate', 'medics', 'crew']);
});
