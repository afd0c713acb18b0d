/** How each compared run is told apart: by letter, shape and dashes as well as by color. */
export const COMPARISON_MARKERS = [
  { letter: "A", color: "blue", icon: "circle" },
  { letter: "B", color: "orange", icon: "square", dashPattern: [8, 6] },
  { letter: "C", color: "purple", icon: "triangle", dashPattern: [1, 5] },
  { letter: "D", color: "text", icon: "rhombus", dashPattern: [10, 5, 1, 5] },
];

export const MIN_COMPARED_RUN_COUNT = 2;
export const MAX_COMPARED_RUN_COUNT = COMPARISON_MARKERS.length;
