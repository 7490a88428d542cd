/** How many times faster than life a demo or a replay can run. */
export const PLAYBACK_SPEEDS = [1, 4, 16, 64];
