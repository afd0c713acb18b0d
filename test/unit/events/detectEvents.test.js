import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import { retimeRun } from "../../../src/services/timing/retimeRun";
import { buildPassSamples, buildSpeedRunSamples } from "../../fixtures/samples";
import { removeAcceleration, simulatePass } from "../../fixtures/simulation/simulateLog";

const DRIVE_LOSS = { startMs: 600, durationMs: 300, fraction: 0.6 };
const NOSE_UP = { startMs: 150, durationMs: 600, peakDeg: 24 };
const ROTATION_KEYS = ["rotationXDps", "rotationYDps", "rotationZDps"];

const simulateSamples = (options) => simulatePass({ restMs: 1000, ...options }).samples;
const findEvents = (samples) => analyzeRun({ mode: "drag", samples }).events;
const mapFields = (samples, keys, getValue) =>
  samples.map((sample) => ({
    ...sample,
    ...Object.fromEntries(keys.map((key) => [key, getValue(sample[key])])),
  }));
const expectNear = (value, tolerance) => ({
  asymmetricMatch: (actual) => Math.abs(actual - value) <= tolerance,
  toAsymmetricMatcher: () => `${value} ± ${tolerance}`,
});

describe("no event", () => {
  test.each([
    ["a gentle pass", { peakG: 1.5 }],
    ["a hard launch whose G falls to nothing", { peakG: 6, riseMs: 40, topSpeedMps: 24 }],
    ["a pass that brakes at the finish", { brakeAtM: 40.3 }],
    ["a pass up a slope", { slopePercent: 4 }],
    ["a lift in the last metre", { liftAtM: 39.3 }],
    ["6° of pitch", { noseUp: { ...NOSE_UP, peakDeg: 6 } }],
    ["a drift of 1 m", { driftM: 1 }],
  ])("in %s", (_, options) => {
    expect(findEvents(simulateSamples(options))).toEqual([]);
  });

  test("in the ringing of a receiver without an accelerometer", () => {
    const hardware = { naturalFrequency: 20, dampingRatio: 0.15 };
    const samples = simulateSamples({ peakG: 6, riseMs: 40, hardware });

    expect(findEvents(removeAcceleration(samples))).toEqual([]);
  });

  test("in a knock that lasts one sample", () => {
    const samples = buildPassSamples({ launchAt: 0 }).map((sample) =>
      sample.tMs === 800 ? { ...sample, accelXG: -4 } : sample,
    );

    expect(findEvents(samples)).toEqual([]);
  });

  test("in a gap between samples", () => {
    const samples = simulateSamples().filter(({ tMs }) => tMs < 1700 || tMs > 2100);

    expect(findEvents(samples)).toEqual([]);
  });

  test("in a Speed Run", () => {
    const samples = buildSpeedRunSamples({ durationMs: 1, driveLoss: DRIVE_LOSS });

    expect(analyzeRun({ mode: "speedRun", samples }).events).toEqual([]);
  });
});

describe("driveLoss", () => {
  // The model's ET is 2.153 s without the loss and 2.255 s with it, and its origin is at 0.069 s.
  const expectedEvent = {
    type: "driveLoss",
    startMs: expectNear(546, 50),
    endMs: expectNear(846, 50),
    costMs: expectNear(103, 30),
  };

  test.each([1, 2, 3])("is found with the mounting and receiver of seed %i", (seed) => {
    expect(findEvents(simulateSamples({ seed, driveLoss: DRIVE_LOSS }))).toMatchObject([
      expectedEvent,
    ]);
  });

  test("is found without an accelerometer", () => {
    const samples = removeAcceleration(simulateSamples({ driveLoss: DRIVE_LOSS }));

    expect(findEvents(samples)).toMatchObject([expectedEvent]);
  });

  test("is found when the G columns are filtered", () => {
    const samples = simulateSamples({ driveLoss: DRIVE_LOSS, hardware: { lagMs: 300 } });

    expect(findEvents(samples)).toMatchObject([expectedEvent]);
  });

  test("leaves the grade good", () => {
    const samples = simulateSamples({ driveLoss: DRIVE_LOSS });

    expect(analyzeRun({ mode: "drag", samples }).quality).toBe("good");
  });

  test("is added to a stored run by re-timing", () => {
    const { samples, launchAt } = analyzeRun({
      mode: "drag",
      samples: simulateSamples({ driveLoss: DRIVE_LOSS }),
    });

    expect(retimeRun({ mode: "drag", launchAt, events: [] }, samples).events).toMatchObject([
      expectedEvent,
    ]);
  });
});

describe("lift", () => {
  test("gives the distance at which drive ended", () => {
    expect(findEvents(simulateSamples({ liftAtM: 27 }))).toMatchObject([
      { type: "lift", startM: expectNear(27, 1) },
    ]);
  });

  test("has no cost when the car stops short", () => {
    expect(findEvents(simulateSamples({ brakeAtM: 12 }))).toMatchObject([
      { type: "lift", costMs: null },
    ]);
  });
});

describe("noseUp", () => {
  // The suspension's squat adds 1° to the model's peak, which comes 0.38 s after the origin.
  const expectedEvent = { type: "noseUp", peakDeg: expectNear(25, 3), peakMs: expectNear(380, 80) };

  test.each([
    ["level", { yawDeg: 0, pitchDeg: 0, rollDeg: 0 }],
    ["backwards", { yawDeg: 180, pitchDeg: 0, rollDeg: 0 }],
    ["sideways and upside down", { yawDeg: 90, pitchDeg: 0, rollDeg: 180 }],
    ["on its end", { yawDeg: 30, pitchDeg: 90, rollDeg: 0 }],
  ])("is found with the logger mounted %s", (_, mounting) => {
    expect(findEvents(simulateSamples({ noseUp: NOSE_UP, hardware: { mounting } }))).toMatchObject([
      expectedEvent,
    ]);
  });

  test("is found when the gyro's axes are mirrored", () => {
    const samples = mapFields(
      simulateSamples({ noseUp: NOSE_UP }),
      ROTATION_KEYS,
      (value) => -value,
    );

    expect(findEvents(samples)).toMatchObject([expectedEvent]);
  });

  test("needs a gyro", () => {
    const samples = mapFields(simulateSamples({ noseUp: NOSE_UP }), ROTATION_KEYS, () => null);

    expect(findEvents(samples)).toEqual([]);
  });

  test("is not read from a turn", () => {
    const events = findEvents(simulateSamples({ topSpeedMps: 10, driftM: 70 }));

    expect(events.map(({ type }) => type)).toEqual(["offLine"]);
  });
});

describe("offLine", () => {
  test.each([3.5, -3.5])("gives the side and size of a drift of %d m", (driftM) => {
    expect(findEvents(simulateSamples({ driftM }))).toMatchObject([
      { type: "offLine", offsetM: expectNear(driftM, 0.6) },
    ]);
  });

  test("needs positions", () => {
    const samples = mapFields(simulateSamples({ driftM: 3.5 }), ["lat", "lon"], () => null);

    expect(findEvents(samples)).toEqual([]);
  });
});

test("several events are listed in time order", () => {
  const events = findEvents(
    simulateSamples({ noseUp: NOSE_UP, driveLoss: DRIVE_LOSS, liftAtM: 28 }),
  );

  expect(events.map(({ type }) => type)).toEqual(["noseUp", "driveLoss", "lift"]);
});

test("a recording that is cut at any sample gives events with finite times", () => {
  const samples = simulateSamples({
    noseUp: NOSE_UP,
    driveLoss: DRIVE_LOSS,
    liftAtM: 20,
    driftM: 9,
  }).slice(0, 100);

  const events = samples.flatMap((_, index) => [
    ...findEvents(samples.slice(0, index)),
    ...findEvents(samples.slice(index)),
  ]);

  expect(events.length).toBeGreaterThan(0);
  expect(
    events.filter(
      ({ startMs, endMs, startM, costMs }) =>
        !(startMs >= 0 && endMs >= startMs && startM >= 0 && costMs >= 0),
    ),
  ).toEqual([]);
});
