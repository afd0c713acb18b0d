import * as yup from "yup";
import { MAX_NAME_LENGTH } from "../../constants/runs";
import { createNumberSchema, createTextSchema } from "../../utils/formFields";
import { TEMPERATURE_SCALES } from "../../utils/units";
import { DECIMAL, normalizeText, parseDecimal } from "../setups/numberParsing";
import { formatTemperature } from "./trackTexts";

const MIN_TEMPERATURE_C = -30;
const MAX_TEMPERATURE_C = 80;
const MIN_ELAPSED_MS = 500;
const MAX_ELAPSED_MS = 30_000;

/** NFKC turns "℉" into "°F", and the ordinal sign "º" of some keyboards into "o". */
const TEMPERATURE_PATTERN = new RegExp(`^([-−–])? ?${DECIMAL} ?(?:°|o|deg(?:rees)?)? ?([cf])?$`);
const SCALES_BY_LETTER = { c: TEMPERATURE_SCALES.celsius, f: TEMPERATURE_SCALES.fahrenheit };
const SECONDS_PATTERN = new RegExp(`^${DECIMAL} ?(?:s|secs?|seconds?)?$`);

/** Parses "84", "84 °F" or "-2,5c" to °C. A number without a unit is in defaultScale. */
const parseTemperatureC = (text, defaultScale) => {
  const match = normalizeText(text).match(TEMPERATURE_PATTERN);
  if (!match) return NaN;
  const [, minusSign, digits, letter] = match;
  const scale = SCALES_BY_LETTER[letter] ?? defaultScale;
  return scale.convertToCelsius(parseDecimal(digits) * (minusSign ? -1 : 1));
};

/** Parses "2.104" or "2,104 s" to whole milliseconds. */
const parseDurationMs = (text) => {
  const match = normalizeText(text).match(SECONDS_PATTERN);
  return match ? Math.round(parseDecimal(match[1]) * 1000) : NaN;
};

/** `units` is a value of UNIT_SYSTEMS. */
export const createTrackSchema = (units) => {
  const rangeMessage = `Use ${formatTemperature(MIN_TEMPERATURE_C, units)} to ${formatTemperature(MAX_TEMPERATURE_C, units)}.`;
  return yup.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    surface: createTextSchema(MAX_NAME_LENGTH),
    trackTemperatureC: createNumberSchema(
      (text) => parseTemperatureC(text, units.temperatureScale),
      "Enter a temperature, like 84 °F or 29 °C.",
    )
      .min(MIN_TEMPERATURE_C, rangeMessage)
      .max(MAX_TEMPERATURE_C, rangeMessage),
  });
};

const ELAPSED_TIME_MESSAGE = "Enter the ET in seconds, like 2.104.";

/** An ET as a racer types it, in ms. */
export const ELAPSED_TIME_SCHEMA = createNumberSchema(parseDurationMs, ELAPSED_TIME_MESSAGE)
  .min(MIN_ELAPSED_MS, ELAPSED_TIME_MESSAGE)
  .max(MAX_ELAPSED_MS, ELAPSED_TIME_MESSAGE);

export const BEAM_TIME_SCHEMA = yup.object({ beamElapsedMs: ELAPSED_TIME_SCHEMA });
