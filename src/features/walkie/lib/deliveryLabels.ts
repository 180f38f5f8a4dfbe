import type { Delivery, TurnLoss } from '../receiptsSlice';

export const LOSS_MESSAGES: Record<TurnLoss, string> = {
  certain: 'Part of that didn’t get through',
  possible: 'That may not have got through',
};

export function countListeners({ heardUserIds, unheardUserIds }: Delivery): number {
  return heardUserIds.length + unheardUserIds.length;
}

export function describeDelivery(delivery: Delivery): string {
  const listenerCount = countListeners(delivery);
  return listenerCount > 0
    ? `Heard by ${delivery.heardUserIds.length} of ${listenerCount}`
    : 'Nobody else was listening';
}
