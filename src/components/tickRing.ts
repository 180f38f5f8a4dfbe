export const TICK_COUNT = 60;

/** The side of the square view box in which the ring is drawn. */
export const RING_VIEW_SIZE = 200;

/** Returns an SVG path of the first `tickCount` ticks, clockwise from the top. A fraction shortens the last. */
export function buildTickPath(tickCount: number): string {
  'worklet';
  const center = RING_VIEW_SIZE / 2;
  const innerRadius = 89;
  const tickLength = 9;
  let path = '';
  for (let index = 0; index < tickCount; index += 1) {
    const angle = (index / TICK_COUNT) * 2 * Math.PI;
    const length = tickLength * Math.min(1, tickCount - index);
    const x = Math.sin(angle);
    const y = -Math.cos(angle);
    path += `M${(center + x * innerRadius).toFixed(2)} ${(center + y * innerRadius).toFixed(2)}`;
    path += `l${(x * length).toFixed(2)} ${(y * length).toFixed(2)}`;
  }
  return path || 'M0 0';
}
