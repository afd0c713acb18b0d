// Vectors are [x, y, z].

export const computeDotProduct = (first, second) =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2];

export const computeCrossProduct = (first, second) => [
  first[1] * second[2] - first[2] * second[1],
  first[2] * second[0] - first[0] * second[2],
  first[0] * second[1] - first[1] * second[0],
];

/** Returns vector + factor · addend. */
export const addScaledVector = (vector, addend, factor) =>
  vector.map((value, axis) => value + factor * addend[axis]);

export const normalizeVector = (vector) => {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
};
