import { RUN_MODES } from "../../constants/runs";
import { MAX_LIVE_GAP_MS, MAX_START_OFFSET_M } from "../../constants/timing";
import { computeHaversineDistanceM } from "../../utils/haversine";
import { RADIANS_PER_DEGREE } from "../../utils/units";
import { analyzeMovement, analyzeRun } from "../timing/analyzeRun";
import { findMovements, isMoving, selectTimedMovement } from "../timing/movements";
import { buildPassTrace } from "../timing/trace";
import { measureSampleIntervalMs, selectValidSamples } from "../timing/validSamples";
import { MIN_ATTEMPT_DISTANCE_M } from "./attempts";
import { splitSamples } from "./sampleParts";

/** Two intervals at the lowest sample rate that preflight accepts. */
const MAX_LAUNCH_GAP_MS = 200;
const MAX_DIRECTION_DIFFERENCE_RADIANS = Math.PI / 4;

/** A logger may store nothing during a download. No launch or distance is timed across that gap. */
const isStorageGap = (previousSample, sample) => {
  const isLaunch = !isMoving(previousSample) && isMoving(sample);
  return sample.tMs - previousSample.tMs > (isLaunch ? MAX_LAUNCH_GAP_MS : MAX_LIVE_GAP_MS);
};

/** Removes each drive back to `lineSample`, which would be timed if a gap hid the pass before it. */
const removeDrivesBack = (samples, lineSample) => {
  const measureOffsetM = (index) => computeHaversineDistanceM(lineSample, samples[index]);
  const drivesBack = findMovements(samples).filter(
    ({ launchIndex, endIndex }) =>
      measureOffsetM(launchIndex) - measureOffsetM(endIndex) > MIN_ATTEMPT_DISTANCE_M,
  );
  return samples.filter(
    ({ tMs }) => !drivesBack.some(({ launchAt, endAt }) => tMs >= launchAt && tMs < endAt),
  );
};

/** Returns every Movement, with `samples`: the uninterrupted valid samples that its indexes refer to. */
const listMovements = (recordedSamples) =>
  splitSamples(recordedSamples, isStorageGap)
    .map((part) => selectValidSamples(part))
    .filter((part) => part.length > 0)
    .map((part, index, parts) =>
      index === 0 ? part : removeDrivesBack(part, parts[index - 1].at(-1)),
    )
    .flatMap((samples) => findMovements(samples).map((movement) => ({ ...movement, samples })));

/** atan2(Δlon·cos(lat), Δlat) from the start to 132 ft, in radians clockwise from north. */
const measureDirectionRadians = (pass) => {
  const trace = buildPassTrace(pass.samples, pass);
  const [start, finish] = [trace[0], trace.at(-1)];
  const longitudeScale = Math.cos(start.lat * RADIANS_PER_DEGREE);
  return Math.atan2((finish.lon - start.lon) * longitudeScale, finish.lat - start.lat);
};

/** Without its launch, firstPass has no known start, so the direction alone decides. */
const isOnSameTrack = (firstPass, pass) => {
  const startOffsetM = computeHaversineDistanceM(
    firstPass.samples[firstPass.launchIndex],
    pass.samples[pass.launchIndex],
  );
  const differenceRadians = measureDirectionRadians(pass) - measureDirectionRadians(firstPass);
  return (
    (startOffsetM <= MAX_START_OFFSET_M || !firstPass.isLaunchRecorded) &&
    Math.cos(differenceRadians) >= Math.cos(MAX_DIRECTION_DIFFERENCE_RADIANS)
  );
};

const analyzeFurtherPasses = (movements, timedMovement) => {
  const fullPasses = movements.filter(({ isFullPass }) => isFullPass);
  const firstPass = timedMovement?.isFullPass ? timedMovement : fullPasses[0];
  return fullPasses
    .filter((pass) => pass !== timedMovement && isOnSameTrack(firstPass, pass))
    .map((pass) =>
      analyzeMovement({
        mode: "drag",
        validSamples: pass.samples,
        intervalMs: measureSampleIntervalMs(pass.samples),
        movement: pass,
      }),
    );
};

/** Only a movement that was recorded from rest to rest is known to be this short. */
const isBurnout = ({ isLaunchRecorded, hasEnded, distanceM }) =>
  isLaunchRecorded && hasEnded && distanceM < MIN_ATTEMPT_DISTANCE_M;

/** Returns the samples of a downloaded recording that belong to its run. A Speed Run ends at stoppedAt. */
export const selectRunSamples = ({ run, samples, stoppedAt }) => {
  const endAt = RUN_MODES[run.mode].hasSplits ? Infinity : (stoppedAt ?? Infinity);
  return samples.filter(({ tMs }) => tMs !== null && tMs <= endAt);
};

/**
 * Times the result of selectRunSamples. Returns { analysis, furtherAnalyses, hasAttempt }: the run's
 * Analysis, one for each other full pass down the same track, and whether the recording holds a pass
 * other than a burnout.
 */
export const analyzeRecording = ({ run, samples }) => {
  if (!RUN_MODES[run.mode].hasSplits) {
    const analysis = analyzeRun({ ...run, samples });
    return { analysis, furtherAnalyses: [], hasAttempt: analysis.hasPass };
  }

  const movements = listMovements(samples);
  const timedMovement = selectTimedMovement(
    movements.filter(({ launchAt }) => launchAt >= (run.treeStartAt ?? -Infinity)),
  );
  // Without a movement to time, any that remains is a drive back.
  const restSamples = samples.filter((sample) => !isMoving(sample));
  const analysis = analyzeRun({ ...run, samples: timedMovement?.samples ?? restSamples });
  return {
    analysis,
    hasAttempt: analysis.hasPass && !movements.every(isBurnout),
    furtherAnalyses: analyzeFurtherPasses(movements, timedMovement),
  };
};
