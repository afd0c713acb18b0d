/** Splits samples wherever isBoundary(previousSample, sample) holds. */
export const splitSamples = (samples, isBoundary) => {
  const parts = [];
  samples.forEach((sample, index) => {
    if (index === 0 || isBoundary(samples[index - 1], sample)) parts.push([]);
    parts.at(-1).push(sample);
  });
  return parts;
};
