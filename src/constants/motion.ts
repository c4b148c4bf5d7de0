/** Reanimated's timing functions jump to their end value when Reduce Motion is on. */
export const DURATION_MS = { short: 150, medium: 250, long: 400 };
