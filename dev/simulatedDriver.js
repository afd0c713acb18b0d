import { RUN_MODES } from "../src/constants/runs";
import { simulateDrive } from "../test/fakes/raceBox/simulatedCar";
import {
  buildDriveToLineLeg,
  buildRollingBurnoutLeg,
  buildRoundTripLegs,
  reverseLeg,
} from "../test/fixtures/driving";
import {
  buildCreepLeg,
  buildPassLeg,
  buildPassLegs,
  buildRestLeg,
  buildSpeedRunSamples,
} from "../test/fixtures/samples";

const LAUNCH_DELAY_MS = 2000;
/** Within Bluetooth range, but too far from the line for hands-free to arm. */
const PARKING_DISTANCE_M = 15;
const PARKING_DURATION_MS = 25_000;

const pickBetween = (minimum, maximum) => minimum + Math.random() * (maximum - minimum);

/** `options` are buildPassLegs'. The car stands for standMs where it stops. */
const simulateCarPass = (launchAt, { standMs = 0, ...options }) =>
  simulateDrive(
    [...buildPassLegs({ peakG: pickBetween(2.6, 2.8), ...options }), buildRestLeg(standMs)],
    { launchAt, seed: Math.random(), slopePercent: options.slopePercent },
  );

const simulateEventPass = (launchAt, options) =>
  simulateCarPass(launchAt, { hasDriveBack: true, ...options });

const simulateLegs = (launchAt, legs) =>
  simulateDrive([buildRestLeg(1000), ...legs, buildRestLeg(1000)], {
    launchAt,
    seed: Math.random(),
  });

/** The leg is driven out and back, so that the pass starts from the line. */
const simulatePassAfter = (launchAt, leg) =>
  simulateLegs(launchAt, [
    leg,
    buildRestLeg(600),
    reverseLeg(leg),
    ...buildPassLegs({ restMs: 3000, hasDriveBack: true }),
  ]);

/** Each returns the car's samples, given the time at which a normal pass would launch. */
const BEHAVIORS = {
  normal: (launchAt) => simulateCarPass(launchAt, { hasDriveBack: true }),
  driveLoss: (launchAt) =>
    simulateEventPass(launchAt, { driveLoss: { startMs: 560, durationMs: 330, fraction: 0.7 } }),
  lift: (launchAt) => simulateEventPass(launchAt, { liftAtM: 27, brakeAtM: 41 }),
  noseUp: (launchAt) =>
    simulateEventPass(launchAt, { noseUp: { startMs: 150, durationMs: 650, peakDeg: 23 } }),
  offLine: (launchAt) => simulateEventPass(launchAt, { driftM: 3 }),
  short: (launchAt) => simulateCarPass(launchAt, { brakeAtM: 11 }),
  turning: (launchAt) => simulateCarPass(launchAt, { topSpeedMps: 10, driftM: 70 }),
  degraded: (launchAt) =>
    BEHAVIORS.normal(launchAt).filter(({ tMs }) => tMs < launchAt + 900 || tMs > launchAt + 1150),
  stranded: (launchAt) => simulateCarPass(launchAt, { standMs: 70_000 }),
  parksAway: (launchAt) => {
    const passLeg = buildPassLeg();
    const isPastParking = ({ distanceM }) => distanceM > PARKING_DISTANCE_M;
    const driveBackLeg = reverseLeg(passLeg.filter(isPastParking));
    const driveToLineLeg = reverseLeg(passLeg.filter((step) => !isPastParking(step)));
    return simulateLegs(launchAt, [
      passLeg,
      buildRestLeg(400),
      driveBackLeg,
      buildRestLeg(PARKING_DURATION_MS),
      driveToLineLeg,
    ]);
  },
  stationary: () => [],
  burnoutFirst: (launchAt) => simulatePassAfter(launchAt, buildRollingBurnoutLeg()),
  driveToLine: (launchAt) => simulatePassAfter(launchAt, buildDriveToLineLeg()),
  twoPassesOutOfRange: (launchAt) =>
    simulateLegs(launchAt, [...buildRoundTripLegs(), ...buildRoundTripLegs({ peakG: 2.8 })]).map(
      (sample) => ({ ...sample, phoneDistanceM: Infinity }),
    ),
  creep: (launchAt) => simulateLegs(launchAt, [buildCreepLeg()]),
};

/** Drives the simulated car whenever a run is armed, as a racer with a transmitter would. */
export const createSimulatedDriver = ({ car, clock }) => {
  /** { behavior } with a key of BEHAVIORS, or { logSamples }. `startStateName` launches early, in that recording state. */
  let nextPass = {};
  let plannedLaunchAt = -Infinity;

  const drivePass = (mode, launchDelayMs) => {
    const { behavior = "normal", logSamples } = nextPass;
    nextPass = {};
    plannedLaunchAt = clock.getEpochMs() + Math.round(launchDelayMs);
    if (logSamples) car.driveSamples(logSamples);
    else if (!RUN_MODES[mode].hasSplits && behavior === "normal")
      car.driveSamples(
        buildSpeedRunSamples({
          durationMs: 20_000,
          topSpeedMps: pickBetween(55, 60),
          noiseMps: 0.04,
        }),
      );
    else car.planSamples(BEHAVIORS[behavior](plannedLaunchAt));
  };

  const followRecording = (recordingService) => {
    let drivenRunId = null;
    recordingService.subscribe(({ stateName, run, lamps }) => {
      // A racer who cancels, or opens the tune sheet, does not launch.
      if (stateName === "downloading" && clock.getEpochMs() < plannedLaunchAt) car.planSamples([]);
      const isDue =
        stateName === "armed" || stateName === "recording" || stateName === nextPass.startStateName;
      if (!isDue || run.id === drivenRunId) return;
      drivenRunId = run.id;
      clock.scheduleFrame(() =>
        drivePass(run.mode, lamps.stage ? pickBetween(110, 280) : LAUNCH_DELAY_MS),
      );
    });
  };

  return {
    followRecording,
    setNextPass: (pass) => {
      nextPass = pass;
    },
  };
};
