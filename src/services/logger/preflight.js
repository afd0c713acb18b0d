import {
  MIN_BATTERY_PERCENT,
  MIN_INPUT_VOLTS,
  MIN_SAMPLE_RATE_HZ,
  MIN_SATELLITE_COUNT,
  ZERO_DURATION_MS,
} from "../../constants/preflight";
import { MAX_HORIZONTAL_ACCURACY_M } from "../../constants/timing";
import { measureRestDurationMs } from "../timing/movements";
import { convertIntervalToRateHz, measureSampleIntervalMs } from "../timing/validSamples";
import { readPower } from "./loggerModels";

const CHECK_IDS = ["satellites", "accuracy", "sampleRate", "power", "zero"];
const RATE_SAMPLE_COUNT = 25;

/** The result while no live samples arrive. */
export const PREFLIGHT_WITHOUT_DATA = {
  checks: CHECK_IDS.map((id) => ({ id, value: null, isPassing: false })),
  hasData: false,
  isPassing: false,
};

/** `fixedSamples` are the recent samples with a fix; `latestSample` may lack one. */
export const evaluatePreflight = ({ logger, latestSample, fixedSamples }) => {
  const { sats, hAccM, hasFix, powerByte } = latestSample;
  const rateHz = convertIntervalToRateHz(
    measureSampleIntervalMs(fixedSamples.slice(-RATE_SAMPLE_COUNT)),
  );
  const power = readPower(logger, powerByte);
  const restDurationMs = hasFix
    ? Math.min(measureRestDurationMs(fixedSamples), ZERO_DURATION_MS)
    : 0;

  const checks = [
    { id: "satellites", value: sats, isPassing: sats >= MIN_SATELLITE_COUNT },
    {
      id: "accuracy",
      value: hasFix ? hAccM : null,
      isPassing: hasFix && hAccM <= MAX_HORIZONTAL_ACCURACY_M,
    },
    { id: "sampleRate", value: rateHz || null, isPassing: rateHz >= MIN_SAMPLE_RATE_HZ },
    {
      id: "power",
      value: power,
      isPassing: logger.hasBattery
        ? power.percent >= MIN_BATTERY_PERCENT
        : power.volts >= MIN_INPUT_VOLTS,
    },
    { id: "zero", value: restDurationMs, isPassing: restDurationMs >= ZERO_DURATION_MS },
  ];
  return { checks, hasData: true, isPassing: checks.every((check) => check.isPassing) };
};
