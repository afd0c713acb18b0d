import { getCheckTexts } from "../../../src/components/recording/preflightTexts";
import { createLiveFeed } from "../../../src/services/logger/liveFeed";
import { evaluatePreflight } from "../../../src/services/logger/preflight";
import { buildRestLeg, sampleLegs } from "../../fixtures/samples";

const listFailingChecks = ({
  hasBattery = true,
  intervalMs = 40,
  durationMs = 4000,
  ...fields
}) => {
  const fixedSamples = sampleLegs([buildRestLeg(durationMs)], { intervalMs }).map((sample) => ({
    ...sample,
    hasFix: true,
    powerByte: 80,
    ...fields,
  }));
  const { checks } = evaluatePreflight({
    logger: { hasBattery },
    latestSample: fixedSamples.at(-1),
    fixedSamples,
  });
  return checks.filter((check) => !check.isPassing).map((check) => check.id);
};

test.each([
  { sats: 8 },
  { hAccM: 1.5 },
  { intervalMs: 100 },
  { powerByte: 20 },
  { hasBattery: false, powerByte: 37 },
  { speedMs: 0.46 },
])("every check passes with %j", (options) => {
  expect(listFailingChecks(options)).toEqual([]);
});

test.each([
  ["satellites", { sats: 7 }],
  ["accuracy", { hAccM: 1.51 }],
  ["sampleRate", { intervalMs: 200 }],
  ["power", { powerByte: 19 }],
  ["power", { hasBattery: false, powerByte: 36 }],
  ["zero", { speedMs: 0.6 }],
  ["zero", { durationMs: 2900 }],
])("only the %s check fails with %j", (checkId, options) => {
  expect(listFailingChecks(options)).toEqual([checkId]);
});

test.each([
  ["accuracy", 1.5, "1.5 m"],
  ["accuracy", 1.51, "1.6 m"],
  ["zero", 2960, "2.9 s"],
])("the %s check shows %d as %s", (id, value, expectedText) => {
  expect(getCheckTexts({ id, value }).formatValue(value)).toBe(expectedText);
});

test("samples that share an arrival time set the clock by the newest of them", () => {
  const liveFeed = createLiveFeed({ getMonotonicMs: () => 500, getEpochMs: () => 0 });

  [9000, 9040, 9080].forEach((tMs) => liveFeed.addSample({ tMs, hasFix: true }));

  expect(liveFeed.convertToLoggerTime(600)).toBe(9180);
});

test("logger time includes a sleep that paused the phone's monotonic clock", () => {
  let epochMs = 0;
  const liveFeed = createLiveFeed({ getMonotonicMs: () => 500, getEpochMs: () => epochMs });
  liveFeed.addSample({ tMs: 9000, hasFix: true });

  epochMs = 60_000;

  expect(liveFeed.getLoggerTime()).toBe(69_000);
});
