import { bisector } from "d3-array";

const timeBisector = bisector((sample) => sample.tMs);

/** Returns the index of the first sample at or after tMs, or samples.length. */
export const findIndexAt = (samples, tMs) => timeBisector.left(samples, tMs);

/** Returns the samples from startAt up to the first one at or after endAt. */
export const sliceByTime = (samples, startAt, endAt) =>
  samples.slice(findIndexAt(samples, startAt), findIndexAt(samples, endAt) + 1);
