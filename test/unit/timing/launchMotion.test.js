import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import { measureLaunchMotion } from "../../../src/services/timing/launchMotion";
import { buildPassSamples } from "../../fixtures/samples";

/** `mountLogger` maps the car's forward G to the logger's three axes, gravity included. */
const measureMountedLaunch = (mountLogger) => {
  const passSamples = buildPassSamples({ peakG: 3, riseMs: 120, topSpeedMps: 30 }).map((sample) => {
    const [accelXG, accelYG, accelZG] = mountLogger(sample.accelXG);
    return { ...sample, accelXG, accelYG, accelZG };
  });
  const { samples, timingStartAt } = analyzeRun({ mode: "drag", samples: passSamples });
  return measureLaunchMotion(samples, timingStartAt);
};

test.each([
  ["facing forward", (forwardG) => [forwardG, 0, 1]],
  ["facing backward", (forwardG) => [-forwardG, 0, 1]],
  ["sideways and upside down", (forwardG) => [0, forwardG, -1]],
  ["tilted by 37°", (forwardG) => [0.8 * forwardG + 0.6, 0, 0.8 - 0.6 * forwardG]],
  ["without a Y axis", (forwardG) => [forwardG, null, 1]],
])("a logger %s measures the same peak", (_, mountLogger) => {
  // After 120 ms the car has 1.7 m/s of its 30 m/s, which leaves 94% of 3 G.
  expect(measureMountedLaunch(mountLogger).peak).toEqual({
    elapsedMs: 120,
    forwardG: expect.closeTo(2.82, 1),
  });
});

test.each([null, 0])(
  "a log whose accelerometer values are all %s has no launch motion",
  (value) => {
    expect(measureMountedLaunch(() => [value, value, value])).toBeNull();
  },
);
