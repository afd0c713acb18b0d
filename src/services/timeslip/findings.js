import { greatest } from "d3-array";
import { RUN_MODES } from "../../constants/runs";
import { formatDuration, joinSentences } from "../../utils/formatting";
import { describeSegment, getSegmentDurationMs, listSegments } from "../comparison/segments";
import { describeEvent, EVENT_TYPES, findMainEvent } from "../events/eventTexts";
import { isCountedRun } from "../runs/runResults";
import { listSetupChanges, summarizeSetupChanges } from "../setups/setupValues";
import { measureEventCost } from "./eventCost";
import { getBestName } from "./references";

/**
 * @typedef {object} Finding The one thing to know about a pass, in the racer's words.
 * @property {string} icon
 * @property {string} color
 * @property {string} title
 * @property {string} message
 * @property {boolean} [isLevel] The pass matched its reference all the way.
 */

/** Two timings of one pass can differ by this much. */
const MIN_DIFFERENCE_MS = 10;

const formatCost = (costMs) => `${(costMs / 1000).toFixed(2)}\u00A0s`;

const describeCost = (event, { run, bestRun, isPersonalBest }) => {
  const { costMs, lossMs, isAgainstBest } = measureEventCost(event, run, bestRun);
  const bestName = getBestName(isPersonalBest);
  if (costMs === null) {
    if (lossMs === null) return null;
    return lossMs < MIN_DIFFERENCE_MS
      ? `It lost no time to ${bestName} from there.`
      : `From there it lost ${formatCost(lossMs)} to ${bestName}.`;
  }

  if (costMs < MIN_DIFFERENCE_MS) return "It cost almost no time.";
  const cost = `It cost about ${formatCost(costMs)}`;
  if (isAgainstBest) return `${cost} against ${bestName}.`;
  return lossMs > costMs
    ? `${cost} of the ${formatCost(lossMs)} lost to ${bestName} from there.`
    : `${cost}.`;
};

const describeOtherEvents = (events, units) => {
  const texts = events.map((event) => describeEvent(event, units).toLowerCase());
  return texts.length > 0 && `Also: ${texts.slice(0, 2).join(", ")}.`;
};

const describeSetupChanges = ({ run, lastPass }) => {
  if (lastPass === null || run.setup.isUnknown || lastPass.setup.isUnknown) return null;
  const changes = listSetupChanges(lastPass.setup, run.setup);
  if (changes.length > 0) return `Since the last pass: ${summarizeSetupChanges(changes)}.`;
  return RUN_MODES[run.mode].isTuning ? "Same setup as the last pass." : null;
};

/** Returns the segment that did most to put the pass ahead or behind, with its lossMs. */
const findDecidingSegment = (run, referenceRun) => {
  const totalLossMs = run.finishElapsedMs - referenceRun.finishElapsedMs;
  const segments = listSegments([run, referenceRun]).map((segment) => ({
    ...segment,
    lossMs: getSegmentDurationMs(run, segment) - getSegmentDurationMs(referenceRun, segment),
  }));
  return greatest(segments, ({ lossMs }) =>
    Math.abs(totalLossMs) < MIN_DIFFERENCE_MS ? Math.abs(lossMs) : Math.sign(totalLossMs) * lossMs,
  );
};

/** Returns the Finding of a pass with an ET: where it gained or lost against the Reference. */
export const describeSegmentFinding = (run, reference) => {
  const segment = findDecidingSegment(run, reference.run);
  const totalLossMs = run.finishElapsedMs - reference.run.finishElapsedMs;
  if (Math.max(Math.abs(segment.lossMs), Math.abs(totalLossMs)) < MIN_DIFFERENCE_MS) {
    return {
      isLevel: true,
      icon: "equal",
      color: "blue",
      title: `Level with ${reference.name}`,
      message: `Each part of the track is within ${formatCost(MIN_DIFFERENCE_MS)} of it.`,
    };
  }

  const { name, range } = describeSegment(segment);
  const isGain = segment.lossMs < 0;
  return {
    icon: isGain ? "trending-up" : "trending-down",
    color: isGain ? "green" : "orange",
    title: `${isGain ? "Gained" : "Lost"} ${formatDuration(Math.abs(segment.lossMs))} ${name}`,
    message: `Against ${reference.name}, ${range}.`,
  };
};

const describeBaseline = ({ mode }) => ({
  icon: "flag-checkered",
  color: "blue",
  title: "This is your baseline",
  message: RUN_MODES[mode].isTuning
    ? "Change one thing, run again, and the next slip shows what it gained."
    : "Run again, and the next slip shows where you gained or lost.",
});

/**
 * Returns a pass's Finding: the event that cost most, else the deciding segment against `reference`,
 * which may be undefined. Returns null when there is nothing to say.
 */
export const describeFinding = (timeslip, reference, units) => {
  const { run } = timeslip;
  const event = findMainEvent(run);
  if (event) {
    const otherEvents = run.events.filter((other) => other !== event);
    return {
      icon: EVENT_TYPES[event.type].icon,
      color: "orange",
      title: describeEvent(event, units),
      message: joinSentences(
        describeCost(event, timeslip),
        describeOtherEvents(otherEvents, units),
        describeSetupChanges(timeslip),
      ),
    };
  }

  if (run.finishElapsedMs === null) return null;
  if (!reference) return isCountedRun(run) ? describeBaseline(run) : null;
  const finding = describeSegmentFinding(run, reference);
  const referenceEvent = findMainEvent(reference.run);
  return {
    ...finding,
    // A gain on a pass that went wrong is no progress.
    color: referenceEvent && finding.color === "green" ? "blue" : finding.color,
    message: joinSentences(
      finding.message,
      referenceEvent && `That pass: ${describeEvent(referenceEvent, units).toLowerCase()}.`,
      describeSetupChanges(timeslip),
    ),
  };
};
