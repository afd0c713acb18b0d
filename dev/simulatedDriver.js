import { RUN_MODES } from "../src/constants/runs";
import {
  buildPassLeg,
  buildPassSamples,
  buildRestLeg,
  buildSpeedRunSamples,
  sampleLegs,
} from "../test/fixtures/samples";

const LAUNCH_DELAY_MS = 2000;

const pickBetween = (minimum, maximum) => minimum + Math.random() * (maximum - minimum);

const pickPassOptions = () => ({
  peakG: pickBetween(2.6, 2.8),
  noiseMps: 0.04,
  skipProbability: 0.05,
  seed: Math.random(),
});

/** Each returns the car's samples, given the time at which a normal pass would launch. */
const BEHAVIORS = {
  normal: (launchAt) => buildPassSamples({ ...pickPassOptions(), launchAt, hasDriveBack: true }),
  short: (launchAt) => buildPassSamples({ ...pickPassOptions(), launchAt, brakeAtM: 5 }),
  degraded: (launchAt) =>
    BEHAVIORS.normal(launchAt).filter(({ tMs }) => tMs < launchAt + 900 || tMs > launchAt + 1150),
  stranded: (launchAt) =>
    sampleLegs([buildPassLeg(pickPassOptions()), buildRestLeg(70_000)], { startAt: launchAt }),
  stationary: () => [],
};

/** Drives the simulated car whenever a run is armed, as a racer with a transmitter would. */
export const createSimulatedDriver = ({ car, clock }) => {
  /** { behavior } with a key of BEHAVIORS, { isRedLight }, or { logSamples }. */
  let nextPass = {};

  const drivePass = (mode, launchDelayMs) => {
    const { behavior = "normal", logSamples } = nextPass;
    nextPass = {};
    if (logSamples) car.driveSamples(logSamples);
    else if (!RUN_MODES[mode].hasSplits && behavior === "normal")
      car.driveSamples(
        buildSpeedRunSamples({
          durationMs: 20_000,
          topSpeedMps: pickBetween(55, 60),
          noiseMps: 0.04,
        }),
      );
    else car.planSamples(BEHAVIORS[behavior](clock.getEpochMs() + Math.round(launchDelayMs)));
  };

  const followRecording = (recordingService) => {
    let drivenRunId = null;
    recordingService.subscribe(({ stateName, run, lamps }) => {
      const isDue =
        stateName === "armed" ||
        stateName === "recording" ||
        (stateName === "countdown" && nextPass.isRedLight);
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
