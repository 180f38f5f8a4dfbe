import { buildTickPath, TICK_COUNT } from './tickRing';

/** The paths of the Squelch mark. `npm run icons` draws the app's icons from them too. */
export const LOGO_PARTS = {
  track: { path: buildTickPath(TICK_COUNT), strokeWidth: 2.6 },
  ticks: { path: buildTickPath(TICK_COUNT * 0.75), strokeWidth: 2.6 },
  disc: { path: 'M21 100a79 79 0 1 0 158 0a79 79 0 1 0 -158 0z' },
  waveform: { path: 'M72 95v10M86 83v34M100 73v54M114 86v28M128 94v12', strokeWidth: 7 },
};
