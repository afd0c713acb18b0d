export const interpolateLinear = (start, end, fraction) => start + (end - start) * fraction;

/** Returns the fraction of the way from start to end at which value lies. */
export const computeFraction = (start, end, value) => (value - start) / (end - start);

export const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);
