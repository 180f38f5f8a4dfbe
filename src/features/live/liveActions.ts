import { createAction } from '@reduxjs/toolkit';

/** Plays the sound and vibration for going on air, or for being kept off it. */
export const cueRequested = createAction<'granted' | 'refused'>('live/cueRequested');
