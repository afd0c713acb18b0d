import { listAccelerationTimes } from "../../../src/services/speedRun/accelerationTimes";
import { buildRunTrace } from "../../../src/services/timing/trace";
import { UNIT_SYSTEMS } from "../../../src/utils/units";
import { GRAVITY_MPS2 } from "../../fixtures/passModel";
import { buildPassSamples, buildRestLeg, sampleLegs } from "../../fixtures/samples";
import { simulatePass } from "../../fixtures/simulation/simulateLog";

const { imperial, metric } = UNIT_SYSTEMS;

/** Changes speed at a constant rate. */
const buildRampLeg = (startMps, endMps, durationMs) =>
  Array.from({ length: durationMs }, (_, timeMs) => ({
    speedMs: startMps + ((endMps - startMps) * timeMs) / durationMs,
    accelG: (1000 * (endMps - startMps)) / durationMs / GRAVITY_MPS2,
  }));

const sampleFromRest = (...legs) => sampleLegs([buildRestLeg(2000), ...legs]);

const listTimes = (samples, units = imperial) =>
  listAccelerationTimes(buildRunTrace("speedRun", samples), units);

const listElapsedMs = (samples) => listTimes(samples).map(({ elapsedMs }) => elapsedMs);

const expectWithin50Ms = (elapsedMs) => expect.closeTo(elapsedMs, -2);

test.each([
  [imperial, { "0–30 mph": 1291, "0–60 mph": 2632, "0–100 mph": 4420 }],
  [metric, { "0–50 km/h": 1339, "0–100 km/h": 2728, "0–150 km/h": 4117 }],
])("at 10 m/s², each target is timed from 0.5 m/s (%#)", (units, expectedTimesMs) => {
  const times = listTimes(sampleFromRest(buildRampLeg(0, 50, 5000)), units);

  expect(times.map(({ label }) => label)).toEqual(Object.keys(expectedTimesMs));
  for (const { label, elapsedMs } of times)
    expect(Math.abs(elapsedMs - expectedTimesMs[label])).toBeLessThan(15);
});

test("a Speed Run has the origin and the speed curve of the same samples as a drag pass", () => {
  const { samples } = simulatePass({ seed: 3, peakG: 3.5 });

  const dragPoints = buildRunTrace("drag", samples).slice(0, -1);

  expect(buildRunTrace("speedRun", samples).slice(0, dragPoints.length)).toEqual(dragPoints);
});

test.each([1, 2, 3])("with realistic sensors, 0–60 mph is within 50 ms (seed %i)", (seed) => {
  const { samples, steps, originMs } = simulatePass({ seed, peakG: 2, brakeAtM: 60, brakeG: 3 });
  const expectedMs = steps.findIndex((step) => step.speedMs >= 26.8224) - originMs;

  expect(listElapsedMs(samples)[1]).toEqual(expectWithin50Ms(expectedMs));
});

test("a target above the top speed is not reached", () => {
  expect(listTimes(buildPassSamples())[2]).toMatchObject({ isReached: false, elapsedMs: null });
});

test("a car that rolls before it accelerates has no times", () => {
  const samples = sampleFromRest(
    buildRampLeg(0, 2, 500),
    buildRampLeg(2, 2, 3000),
    buildRampLeg(2, 50, 5000),
  );

  expect(listElapsedMs(samples)).toEqual([null, null, null]);
});

test("a car that cruises at 45 mph keeps only its 0–30 time", () => {
  const samples = sampleFromRest(
    buildRampLeg(0, 20, 2000),
    buildRampLeg(20, 20, 3000),
    buildRampLeg(20, 50, 3000),
  );

  expect(listElapsedMs(samples)).toEqual([expectWithin50Ms(1291), null, null]);
});

test("a log that begins with the car moving has no times", () => {
  expect(listElapsedMs(sampleLegs([buildRampLeg(5, 50, 4500)]))).toEqual([null, null, null]);
});

test("a target that is crossed during a long loss of the fix has no time", () => {
  const samples = sampleFromRest(buildRampLeg(0, 50, 5000)).filter(
    ({ speedMs }) => speedMs < 20 || speedMs > 35,
  );

  expect(listElapsedMs(samples)).toEqual([expectWithin50Ms(1291), null, expectWithin50Ms(4420)]);
});
