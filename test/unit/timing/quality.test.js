import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import { buildPassSamples, buildRestLeg, sampleLegs } from "../../fixtures/samples";

const samples = buildPassSamples();
const changeSamples = (getFields) => samples.map((sample) => ({ ...sample, ...getFields(sample) }));

test.each([
  ["a gap of exactly two intervals", samples.toSpliced(80, 1)],
  ["a long gap outside the pass", samples.toSpliced(20, 10)],
  ["a mean accuracy of exactly 1.5 m", changeSamples(() => ({ hAccM: 1.5 }))],
  ["no positions and no accuracy", changeSamples(() => ({ lat: null, lon: null, hAccM: null }))],
])("a run with %s is good", (_, runSamples) => {
  expect(analyzeRun({ mode: "drag", samples: runSamples })).toMatchObject({
    quality: "good",
    qualityReasons: [],
    sampleRateHz: 25,
  });
});

test.each([
  ["sampleGap", samples.toSpliced(80, 2)],
  ["lowSampleRate", buildPassSamples({ intervalMs: 200 })],
  ["poorAccuracy", changeSamples(() => ({ hAccM: 1.6 }))],
  ["distanceMismatch", changeSamples(({ speedMs }) => ({ speedMs: speedMs * 1.15 }))],
])("%s makes a run degraded", (reason, runSamples) => {
  expect(analyzeRun({ mode: "drag", samples: runSamples })).toMatchObject({
    quality: "degraded",
    qualityReasons: [reason],
  });
});

test.each([
  ["finishNotReached", buildPassSamples({ brakeAtM: 8 })],
  ["launchNotRecorded", samples.slice(70)],
  ["launchNotRecorded", changeSamples(({ tMs }) => ({ hasFix: tMs < 1000 || tMs > 3000 }))],
  ["noLaunch", sampleLegs([buildRestLeg(3000)])],
  ["tooFewSamples", buildPassSamples({ intervalMs: 200, restMs: 400 }).slice(0, 19)],
])("%s makes a run incomplete, with blank splits", (reason, runSamples) => {
  expect(analyzeRun({ mode: "drag", samples: runSamples })).toMatchObject({
    quality: "incomplete",
    qualityReasons: [reason],
    splits: [],
  });
});

test("a pass that covers 132 ft within one gap is degraded", () => {
  const gapSamples = Array.from({ length: 30 }, (_, index) =>
    index < 20 ? { tMs: index * 40, speedMs: 0 } : { tMs: 1000 + index * 40, speedMs: 90 },
  );

  expect(analyzeRun({ mode: "drag", samples: gapSamples }).quality).toBe("degraded");
});

test.each(["drag", "speedRun"])("an empty recording is incomplete in mode %s", (mode) => {
  expect(analyzeRun({ mode, samples: [] }).quality).toBe("incomplete");
});
