import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import { GRAVITY_MPS2 } from "../../fixtures/passModel";
import { buildCarryLeg, buildPassLeg, buildRestLeg, sampleLegs } from "../../fixtures/samples";
import { removeAcceleration, simulateLog } from "../../fixtures/simulation/simulateLog";

const REST_MS = 1600;
const PASS_LEG = buildPassLeg({ brakeAtM: 42, brakeG: 4 });

/** The legs at several sample phases, with realistic and with lag-free sensors. */
const buildLogs = (...legs) => {
  const allLegs = [buildRestLeg(REST_MS), ...legs, buildRestLeg(400)];
  return [0, 10, 20, 30].flatMap((phaseMs) => [
    simulateLog(allLegs, { seed: phaseMs + 1, hardware: { phaseMs } }),
    sampleLegs(allLegs, { phaseMs, noiseMps: 0.03 }),
  ]);
};

/** Changes speed evenly. turnRadians is the whole leg's change of course. */
const buildRampLeg = ({ fromMps, toMps = fromMps, durationMs, direction, turnRadians = 0 }) =>
  Array.from({ length: durationMs }, (_, timeMs) => ({
    speedMs: fromMps + ((toMps - fromMps) * timeMs) / durationMs,
    accelG: (toMps - fromMps) / (durationMs / 1000) / GRAVITY_MPS2,
    direction,
    turnRadians: turnRadians / durationMs,
  }));

const slicePassTo = (distanceM) =>
  PASS_LEG.slice(
    0,
    PASS_LEG.findIndex((step) => step.distanceM >= distanceM),
  );

const slicePassFrom = (speedMps) =>
  PASS_LEG.slice(PASS_LEG.findIndex((step) => step.speedMs >= speedMps));

const expectGrade = (logs, quality, reason, mode = "drag") => {
  for (const samples of logs) {
    expect(analyzeRun({ mode, samples })).toMatchObject({
      quality,
      qualityReasons: expect.arrayContaining([reason]),
    });
  }
};

describe("a car that does not run straight", () => {
  const uTurnLogs = buildLogs(
    slicePassTo(8),
    buildRampLeg({ fromMps: slicePassTo(8).at(-1).speedMs, toMps: 4, durationMs: 1200 }),
    buildRampLeg({ fromMps: 4, durationMs: 1500, turnRadians: Math.PI }),
    buildRampLeg({ fromMps: 4, toMps: 8, durationMs: 3500 }),
  );
  const reverseLogs = buildLogs(
    slicePassTo(10),
    buildRampLeg({ fromMps: slicePassTo(10).at(-1).speedMs, toMps: 0, durationMs: 1100 }),
    buildRampLeg({ fromMps: 0, toMps: 8, durationMs: 500, direction: -1 }),
    buildRampLeg({ fromMps: 8, durationMs: 3000, direction: -1 }),
  );
  const removePositions = (samples) =>
    samples.map((sample) => ({ ...sample, lat: null, lon: null }));

  test("is incomplete after a U-turn", () => {
    expectGrade(uTurnLogs, "incomplete", "notStraight");
  });

  test("is incomplete after braking straight into reverse", () => {
    expectGrade(reverseLogs, "incomplete", "notStraight");
  });

  test("is degraded after either when the log has no positions", () => {
    expectGrade([...uTurnLogs, ...reverseLogs].map(removePositions), "degraded", "slowedDown");
  });

  test("is degraded after a crash at 35 m and a slide sideways", () => {
    const fromMps = slicePassTo(35).at(-1).speedMs;

    const logs = buildLogs(
      slicePassTo(35),
      buildRampLeg({ fromMps, toMps: 20, durationMs: 60, turnRadians: 1.3 }),
      buildRampLeg({ fromMps: 20, toMps: 0, durationMs: 1500 }),
    );

    expectGrade(logs, "degraded", "notStraight");
  });
});

describe("a rolling start is degraded", () => {
  test.each([
    [0.6, 1000],
    [0.6, 300],
    [0.4, 1000],
    [2, 500],
    [5, 1000],
  ])("at %f m/s for %i ms", (rollMps, durationMs) => {
    const logs = buildLogs(
      buildRampLeg({ fromMps: 0, toMps: rollMps, durationMs: 200 * rollMps }),
      buildRampLeg({ fromMps: rollMps, durationMs }),
      slicePassFrom(rollMps),
    );

    expectGrade(logs, "degraded", "rollingStart");
  });

  test.each([0.7, 1.5])("in reverse at %f m/s", (rollMps) => {
    const logs = buildLogs(
      buildRampLeg({ fromMps: 0, toMps: rollMps, durationMs: 300, direction: -1 }),
      buildRampLeg({ fromMps: rollMps, durationMs: 1000, direction: -1 }),
      buildRampLeg({ fromMps: rollMps, toMps: 0, durationMs: 60, direction: -1 }),
      slicePassFrom(0.3),
    );

    expectGrade(logs, "degraded", "rollingStart");
  });
});

test.each([
  ["a slow throttle ramp", [buildPassLeg({ peakG: 4, riseMs: 1200 })]],
  ["a slow car", [buildPassLeg({ peakG: 0.5, topSpeedMps: 8 })]],
  ["an early lift", [buildPassLeg({ liftAtM: 8 })]],
  ["a stop of 0.3 s after rolling to the line", [buildCarryLeg(), buildRestLeg(300), PASS_LEG]],
])("a pass with %s is good", (_, legs) => {
  for (const samples of buildLogs(...legs))
    expect(analyzeRun({ mode: "drag", samples }).qualityReasons).toEqual([]);
});

describe("a wrong speed", () => {
  const logs = buildLogs(PASS_LEG).flatMap((samples) => [samples, removeAcceleration(samples)]);
  const changeSpeeds = ([startMs, endMs], getSpeedMps) =>
    logs.map((samples) =>
      samples.map((sample) =>
        sample.tMs >= REST_MS + startMs && sample.tMs < REST_MS + endMs
          ? { ...sample, speedMs: getSpeedMps(sample.speedMs) }
          : sample,
      ),
    );

  test.each([
    ["20 m/s too high", (speedMps) => speedMps + 20],
    ["0", () => 0],
  ])("of %s for three samples is dropped", (_, getSpeedMps) => {
    changeSpeeds([1200, 1320], getSpeedMps).forEach((samples, index) => {
      const cleanResult = analyzeRun({ mode: "drag", samples: logs[index] });

      const { splits, qualityReasons } = analyzeRun({ mode: "drag", samples });

      expect(qualityReasons).toEqual(["sampleGap"]);
      expect(Math.abs(splits[2].elapsedMs - cleanResult.splits[2].elapsedMs)).toBeLessThan(4);
    });
  });

  test.each([
    ["4 m/s too high for three samples", [1200, 1320], (speedMps) => speedMps + 4],
    ["3 m/s too high until the finish", [1200, 4000], (speedMps) => speedMps + 3],
    ["20 m/s too high for over a second", [600, 1900], (speedMps) => speedMps + 20],
    ["0 for the first 0.2 s", [0, 270], () => 0],
  ])("of %s degrades the run", (_, windowMs, getSpeedMps) => {
    expectGrade(changeSpeeds(windowMs, getSpeedMps), "degraded", "implausibleSpeed");
  });

  test("that sets a Speed Run's top speed degrades it", () => {
    const runs = changeSpeeds([2000, 2120], (speedMps) => speedMps + 4.5);

    expectGrade(runs, "degraded", "implausibleSpeed", "speedRun");
  });
});

test.each(["speedRun", "drag"])("a car carried at 3 mph is incomplete in mode %s", (mode) => {
  const carryLeg = buildPassLeg({ peakG: 0.3, topSpeedMps: 1.34, brakeAtM: 41 });
  const logs = [0, 13, 26].map((phaseMs) =>
    sampleLegs([buildRestLeg(1000), carryLeg], { phaseMs }),
  );

  expectGrade(logs, "incomplete", "noPass", mode);
});
