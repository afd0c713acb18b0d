// Vectors are [x, y, z].

export const computeDotProduct = (first, second) =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2];

export const computeCrossProduct = (first, second) => [
  first[1] * second[2] - first[2] * second[1],
  first[2] * second[0] - first[0] * second[2],
  first[0] * second[1] - first[1] * second[0],
];

/** Returns vector + factor · addend. */
export const addScaledVector = (vector, addend, factor) => [
  vector[0] + factor * addend[0],
  vector[1] + factor * addend[1],
  vector[2] + factor * addend[2],
];

export const scaleVector = (vector, factor) => [
  factor * vector[0],
  factor * vector[1],
  factor * vector[2],
];

export const normalizeVector = (vector) =>
  scaleVector(vector, 1 / Math.sqrt(computeDotProduct(vector, vector)));
