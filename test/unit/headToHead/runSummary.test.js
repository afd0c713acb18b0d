import {
  buildRunSummary,
  computeGreenToStartMs,
  findLaneChange,
  RUN_SUMMARY_SCHEMA,
} from "../../../src/services/headToHead/runSummary";
import { buildSummary } from "../../fixtures/headToHeadRecords";

const buildRun = (fields) => ({
  driver: { name: "Alex", racingNumber: "42" },
  vehicle: { name: "Blue Nova" },
  status: "saved",
  quality: "good",
  qualityReasons: [],
  greenAt: 10_000,
  timingStartAt: 10_150.6,
  reactionMs: 170,
  stats: { peakAccelG: 2.2 },
  splits: buildSummary({ elapsedMs: 2105 }).splits,
  ...fields,
});

test("green to start plus the ET is exactly green to finish", () => {
  const summary = buildRunSummary(buildRun());

  expect([computeGreenToStartMs(summary), summary.greenToFinishMs]).toEqual([151, 2256]);
});

test("a version 1 summary is valid, and has the same exact sum", () => {
  const summary = buildSummary({ reactionMs: 170, elapsedMs: 2105, greenToFinishMs: 2256 });

  expect(RUN_SUMMARY_SCHEMA.isValidSync(summary)).toBe(true);
  expect(computeGreenToStartMs(summary)).toBe(151);
});

test("a run without an ET has no green to start", () => {
  expect(computeGreenToStartMs(buildSummary({ elapsedMs: null }))).toBeNull();
});

test.each([
  [["sampleGap", "notStraight"], "notStraight"],
  [["noLaunch"], "noLaunch"],
  [["sampleGap"], null],
])("the quality reasons %j give the disqualification %s", (qualityReasons, expectedValue) => {
  expect(buildRunSummary(buildRun({ qualityReasons })).disqualification).toBe(expectedValue);
});

test.each([
  ["saved", { status: "failed", elapsedMs: null }, "recovered"],
  ["saved", { elapsedMs: 2120 }, "retimed"],
  ["saved", { elapsedMs: 2105 }, null],
  ["failed", { status: "failed", elapsedMs: null }, null],
])("a %s run whose lane holds %j has the change %s", (status, summaryFields, expectedChange) => {
  const run = buildRun({ status, session: { localRunSummary: buildSummary(summaryFields) } });

  expect(findLaneChange(run)).toBe(expectedChange);
});
