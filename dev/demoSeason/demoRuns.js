import { randomInt, randomNormal } from "d3-random";
import { RUN_MODES } from "../../src/constants/runs";
import { analyzeRun } from "../../src/services/timing/analyzeRun";
import { simulateDrive } from "../../test/fakes/raceBox/simulatedCar";
import { buildPassLeg, buildRestLeg, buildSpeedRunSamples } from "../../test/fixtures/samples";

const LAUNCH_DELAY_MS = 8000;
const TREE_DURATION_MS = 2000;
const PEAK_G_DEVIATION_RATIO = 0.013;
const SLOPE_PERCENT = 0.3;
const REST_MS = 1000;
/** A run stores nothing later than this, and every simulated millisecond delays the season's loading. */
const MAX_PASS_MS = 5000;

/** Each fault keeps the samples for which its predicate of the time since launch holds. */
const SAMPLE_PREDICATES = {
  sampleGap: (elapsedMs) => elapsedMs < 900 || elapsedMs > 1200,
  recordingMissing: (elapsedMs) => elapsedMs < 1700,
};

const buildSamples = ({ mode, fault, model, launchAt, getRandom }) => {
  const options = {
    ...model,
    peakG: model.peakG * randomNormal.source(getRandom)(1, PEAK_G_DEVIATION_RATIO)(),
    ...(fault === "endsShort" && { brakeAtM: 9 }),
    phaseMs: randomInt.source(getRandom)(40)(),
    noiseMps: 0.04,
    seed: getRandom(),
  };
  if (!RUN_MODES[mode].hasSplits)
    return buildSpeedRunSamples({ ...options, startAt: launchAt, durationMs: 20_000 });

  const isKept = SAMPLE_PREDICATES[fault] ?? (() => true);
  const passLeg = buildPassLeg({ ...options, slopePercent: SLOPE_PERCENT }).slice(0, MAX_PASS_MS);
  const samples = simulateDrive(
    [buildRestLeg(REST_MS), passLeg, buildRestLeg(passLeg.length < MAX_PASS_MS ? REST_MS : 0)],
    { launchAt, seed: options.seed, slopePercent: SLOPE_PERCENT },
  );
  return samples.filter(({ tMs }) => isKept(tMs - launchAt));
};

/** Simulates one run and times it. Returns its `fields`, which are run columns, and its `analysis`. */
export const simulateRun = ({
  mode,
  fault,
  treeType = "sportsman",
  reactionMs,
  model,
  startedAt,
  getRandom,
}) => {
  const greenAt = startedAt + LAUNCH_DELAY_MS;
  const launchAt = greenAt + (reactionMs ?? randomInt.source(getRandom)(60, 260)());
  const fields = {
    mode,
    startedAt,
    ...(RUN_MODES[mode].hasTree && {
      treeType,
      treeStartAt: greenAt - TREE_DURATION_MS,
      greenAt,
    }),
  };
  const samples = buildSamples({ mode, fault, model, launchAt, getRandom });
  return { fields, analysis: analyzeRun({ ...fields, samples }) };
};
