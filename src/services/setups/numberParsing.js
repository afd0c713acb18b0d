import { sum } from "d3-array";
import { COMMON_UNITS } from "../../constants/starterSettings";

const GRAMS_PER_POUND = 453.59237;
const GRAMS_PER_OUNCE = GRAMS_PER_POUND / 16;

/** "2", "2.14", "2,14" or ".5". */
export const DECIMAL = "(\\d+(?:[.,]\\d*)?|[.,]\\d+)";
const GRAMS = "(?:g|gr|grams?)?";
const KILOGRAMS = "(?:kgs?|kilos?|kilograms?)";
const POUNDS = "(?:lbs?|pounds?)";
const OUNCES = "(?:oz|ounces?)";

/** `gramsPerUnit` has one factor for each capture group of `pattern`. */
const WEIGHT_FORMATS = [
  { pattern: new RegExp(`^${DECIMAL} ?${GRAMS}$`), gramsPerUnit: [1] },
  { pattern: new RegExp(`^${DECIMAL} ?${KILOGRAMS}$`), gramsPerUnit: [1000] },
  { pattern: new RegExp(`^${DECIMAL} ?${POUNDS}$`), gramsPerUnit: [GRAMS_PER_POUND] },
  { pattern: new RegExp(`^${DECIMAL} ?${OUNCES}$`), gramsPerUnit: [GRAMS_PER_OUNCE] },
  {
    pattern: new RegExp(`^(\\d+) ?${POUNDS},? ?${DECIMAL} ?${OUNCES}$`),
    gramsPerUnit: [GRAMS_PER_POUND, GRAMS_PER_OUNCE],
  },
];

/** Only a weight in grams reaches the thousands, so the separator in "2,140 kg" is a decimal mark. */
const GROUPED_GRAMS_PATTERN = new RegExp(`^(\\d{1,2})[.,'’ ](\\d{3}(?:[.,]\\d{1,2})? ?${GRAMS})$`);

const TOOTH_COUNT_PATTERN = new RegExp(`^${DECIMAL}[ -]?(?:t|tooth|teeth)?$`);

export const normalizeText = (text) =>
  text.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();

const SETTING_DECIMAL_COUNT = 4;
const SIGNED_NUMBER_PATTERN = /^([-−–+]?) ?([\d.,/ ]*[\d.,]) ?(.*)$/;
const DECIMAL_PATTERN = new RegExp(`^${DECIMAL}$`);
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+)\/(\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}[, ]\d{3}$/;

export const parseDecimal = (text) => Number(text.replace(",", "."));

/** Parses "23", "23T" or "23,0 teeth". Returns NaN for other text. */
export const parseToothCount = (text) => {
  const match = normalizeText(text).match(TOOTH_COUNT_PATTERN);
  return match ? parseDecimal(match[1]) : NaN;
};

/** Parses "2140", "2 140 g", "2,14 kg" or "4 lb 11 oz" to whole grams. Returns NaN for other text. */
export const parseWeightGrams = (text) => {
  const ungroupedText = normalizeText(text).replace(GROUPED_GRAMS_PATTERN, "$1$2");
  const format = WEIGHT_FORMATS.find(({ pattern }) => pattern.test(ungroupedText));
  if (!format) return NaN;

  const amounts = ungroupedText.match(format.pattern).slice(1).map(parseDecimal);
  return Math.round(sum(amounts, (amount, index) => amount * format.gramsPerUnit[index]));
};

/** Removes floating-point error, and turns -0 into 0. */
export const roundSettingNumber = (value) => Number(value.toFixed(SETTING_DECIMAL_COUNT)) + 0;

/** "12,500" is 12500 for a setting with whole steps, and 12.5 for a finer one. */
const parseMagnitude = (text, step) => {
  if (step >= 1 && GROUPED_INTEGER_PATTERN.test(text)) return Number(text.replace(/\D/, ""));
  if (DECIMAL_PATTERN.test(text)) return parseDecimal(text);

  const [, whole = 0, numerator, denominator] = text.match(FRACTION_PATTERN) ?? [];
  return denominator > 0 ? Number(whole) + numerator / denominator : NaN;
};

/**
 * Parses "4,5", "32 %", "-1.5°", "4 1/2 turns" or "4½". Returns NaN for other text, and for a unit
 * other than the setting's.
 */
export const parseSettingNumber = (text, { unit, step }) => {
  // NFKC turns "4½" into "41⁄2", so the fraction is set apart first.
  const spacedText = normalizeText(text.replace(/[¼-¾⅐-⅞]/, " $&")).replace("⁄", "/");
  const match = spacedText.match(SIGNED_NUMBER_PATTERN);
  if (!match) return NaN;

  const [, sign, magnitudeText, unitText] = match;
  const unitTexts = ["", normalizeText(unit ?? ""), ...(COMMON_UNITS.get(unit)?.aliases ?? [])];
  if (!unitTexts.includes(unitText)) return NaN;
  const magnitude = parseMagnitude(magnitudeText, step);
  return roundSettingNumber(sign === "" || sign === "+" ? magnitude : -magnitude);
};
