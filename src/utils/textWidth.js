import { max, sum } from "d3-array";

// Advance widths of Inter Bold, in em, rounded up.
const NARROW_WIDTH_EM = 0.32;
const TABULAR_DIGIT_WIDTH_EM = 0.68;
/** The first matching pattern applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[ijlI.,:']/, widthEm: NARROW_WIDTH_EM },
  { pattern: /[frt-]/, widthEm: 0.47 },
  { pattern: /[mwMW]/, widthEm: 1.04 },
  { pattern: /[a-z]/, widthEm: 0.64 },
];
const DEFAULT_WIDTH_EM = 0.78;

const getCharacterWidthEm = (character) =>
  CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM;

/** Returns the width of the widest part of `text` that has no space or hyphen to wrap at, in em. */
export const estimateLongestWordEm = (text) =>
  max(text.match(/[^ -]+-?/g) ?? [""], (word) => sum([...word], getCharacterWidthEm));

/** Returns the width of a number in tabular figures, in em. */
export const estimateFigureWidthEm = (text) =>
  sum([...text], (character) =>
    /[.,: ]/.test(character) ? NARROW_WIDTH_EM : TABULAR_DIGIT_WIDTH_EM,
  );
