import { RUN_MODES } from "../../constants/runs";
import { MAX_SAMPLE_AGE_MS } from "../../constants/timing";
import { createTimer } from "../../utils/timer";
import { hasTreeRun, UNLIT_LAMPS } from "./recordingStates";
import { computeAmberStep, getCountdownDurationMs } from "./treeSchedule";

const PRE_STAGE_REST_MS = 500;
/** The first staging is shorter, because preflight has just seen the car at rest. */
const FIRST_STAGE_REST_MS = 1500;
const RESTAGE_REST_MS = 2000;
const MIN_RANDOM_DELAY_MS = 800;
const RANDOM_DELAY_RANGE_MS = 800;

/** Fewer live samples than this estimate the logger's clock too coarsely, so staging waits for them. */
const MIN_CLOCK_SAMPLE_COUNT = 350;
const MAX_CLOCK_WAIT_MS = 11_000;

const STAGED_LAMPS = { ...UNLIT_LAMPS, preStage: true, stage: true };

/**
 * Times the staging and the lamps of one run. A Race schedules its own green;
 * in Head-to-Head the session calls scheduleGreen.
 */
export const createStartingTree = ({
  run,
  liveFeed,
  clock,
  getRandom,
  getRecordingState,
  saveRunFields,
  listeners: { onLampsChange, onStaged, onCountdownStart, onCountdownEnd, onTreeStop },
}) => {
  let stagingSince = null;
  let treeStartAt = null;
  /** The first launch after the countdown began, if a live sample showed it. */
  let firstLaunchAt = null;
  /** { greenMonotonicMs, greenAt } while a green is scheduled or has been shown. */
  let schedule = null;
  const stepTimer = createTimer(clock);

  const { hasOpponent } = RUN_MODES[run.mode];

  const isInState = (...stateNames) => stateNames.includes(getRecordingState().stateName);

  const scheduleStep = (step, leadMs) => {
    stepTimer.startTimeout(
      step,
      Math.ceil(schedule.greenMonotonicMs - leadMs - clock.getMonotonicMs()),
    );
  };

  const stopTree = (treeStopReason) => {
    if (!isInState("staged", "countdown")) return;
    stepTimer.cancelTimeout();
    schedule = null;
    firstLaunchAt = null;
    onTreeStop(treeStopReason);
  };

  /** Only a tree that reaches green or red is stored, so an interrupted one gives no reaction. */
  const endCountdown = (lamps) => {
    saveRunFields({ treeStartAt, greenAt: schedule.greenAt });
    onCountdownEnd(lamps);
  };

  /** Derives the lamps from the deadline, so a late timer delays no later lamp. */
  const updateLamps = () => {
    const remainingMs = schedule.greenMonotonicMs - clock.getMonotonicMs();
    if (remainingMs <= 0) {
      endCountdown({ ...STAGED_LAMPS, green: true });
      return;
    }
    const { ambers, nextRemainingMs } = computeAmberStep(run.treeType, remainingMs);
    onLampsChange({ ...STAGED_LAMPS, ambers });
    scheduleStep(updateLamps, nextRemainingMs);
  };

  const startCountdown = () => {
    if (!liveFeed.getLatestSample(MAX_SAMPLE_AGE_MS)) {
      stopTree("linkLost");
      return;
    }
    schedule.greenAt ??= liveFeed.convertToLoggerTime(schedule.greenMonotonicMs);
    onCountdownStart();
    updateLamps();
  };

  /** Returns false unless the car is staged. `greenAt` defaults to greenMonotonicMs in logger time. */
  const scheduleGreen = ({ greenMonotonicMs, greenAt = null }) => {
    if (!isInState("staged")) return false;
    schedule = { greenMonotonicMs, greenAt };
    scheduleStep(startCountdown, getCountdownDurationMs(run.treeType));
    return true;
  };

  const stageCar = (sample) => {
    treeStartAt = sample.tMs;
    onStaged(STAGED_LAMPS);
    if (hasOpponent) return;
    const delayMs = MIN_RANDOM_DELAY_MS + Math.round(getRandom() * RANDOM_DELAY_RANGE_MS);
    scheduleGreen({
      greenMonotonicMs: clock.getMonotonicMs() + delayMs + getCountdownDurationMs(run.treeType),
    });
  };

  /** Counts rest only since staging began, so that a stopped tree never restarts at once. */
  const updateStaging = (sample, restDurationMs) => {
    stagingSince ??= sample.tMs;
    const stagingRestMs = Math.min(restDurationMs, sample.tMs - stagingSince);
    const preStage = stagingRestMs >= PRE_STAGE_REST_MS;
    const isClockKnown = liveFeed.getClockSampleCount() >= MIN_CLOCK_SAMPLE_COUNT;
    const stageRestMs = treeStartAt === null ? FIRST_STAGE_REST_MS : RESTAGE_REST_MS;
    if (stagingRestMs >= (isClockKnown ? stageRestMs : MAX_CLOCK_WAIT_MS)) stageCar(sample);
    else if (preStage !== getRecordingState().lamps.preStage)
      onLampsChange({ ...UNLIT_LAMPS, preStage });
  };

  const showRedLight = () => {
    stepTimer.cancelTimeout();
    const lamps = { ...STAGED_LAMPS, red: true };
    if (isInState("countdown")) endCountdown(lamps);
    else if (!getRecordingState().lamps.red) onLampsChange(lamps);
  };

  const handleProgress = (sample, { launchAt, isLaunchRecorded, restDurationMs }, canStage) => {
    if (isInState("staging") && canStage) updateStaging(sample, restDurationMs);
    else stagingSince = null;

    if (launchAt === null) return;
    if (isInState("staged")) stopTree("carMoved");
    if (!schedule) return;
    if (isLaunchRecorded) firstLaunchAt ??= launchAt;
    if (launchAt < schedule.greenAt) showRedLight();
  };

  /** Replaces a Race's scheduled greenAt with the time of the frame that drew the green lamp. */
  const confirmGreenFrame = () => {
    if (hasOpponent || !getRecordingState().lamps.green || schedule.isFrameConfirmed) return;
    schedule = {
      ...schedule,
      greenAt: liveFeed.convertToLoggerTime(clock.getMonotonicMs()),
      isFrameConfirmed: true,
    };
    saveRunFields({ greenAt: schedule.greenAt });
  };

  return {
    handleProgress,
    scheduleGreen,
    stopTree,
    confirmGreenFrame,
    /** Returns null until the tree has shown green or red. */
    getTreeStartAt: () => (hasTreeRun(getRecordingState()) ? treeStartAt : null),
    getReactionMs: () => (firstLaunchAt === null ? null : firstLaunchAt - schedule.greenAt),
    cancelNextStep: stepTimer.cancelTimeout,
  };
};
