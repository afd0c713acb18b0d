import { extent } from "d3-array";
import { formatDial } from "../../services/dialIn/dialResult";
import {
  computeBreakoutProbability,
  floorToDialStep,
  MIN_DIAL_PASS_COUNT,
} from "../../services/dialIn/dialStatistics";
import { formatDuration, formatMissingPassCount, formatSeconds } from "../../utils/formatting";

const MAX_STATED_ODDS = 100;

const describeProbability = (probability) => {
  if (probability > 0.9) return "Nearly every pass would break out.";
  if (probability > 0.6) return "Most passes would break out.";
  if (probability < 1 / MAX_STATED_ODDS)
    return `Fewer than 1 pass in ${MAX_STATED_ODDS} would break out.`;
  return `About 1 pass in ${Math.round(1 / probability)} would break out.`;
};

/** `dialMs` is null while the typed dial is empty or invalid. */
export const describeEvidence = (timesMs, dialMs) => {
  if (timesMs.length < MIN_DIAL_PASS_COUNT) {
    const missingCount = MIN_DIAL_PASS_COUNT - timesMs.length;
    return `Too few passes to suggest a dial. Make ${formatMissingPassCount(missingCount)} on this setup.`;
  }
  const [quickestMs, slowestMs] = extent(timesMs);
  const range = `Last ${timesMs.length} counted passes: ${formatSeconds(quickestMs)} to ${formatDuration(slowestMs)}.`;
  if (dialMs === null) return range;
  return `${range}\n${describeProbability(computeBreakoutProbability(timesMs, dialMs))}`;
};

/** Returns the { title, message } of the same dial on the track's clocks, or null when they are unknown. */
export const describeBeamDial = (
  { track, clockOffset: { meanMs, spreadMs, passCount } },
  dialMs,
) => {
  if (meanMs === null || dialMs === null) return null;
  const offset = `${formatSeconds(Math.abs(meanMs))}\u00A0±\u00A0${formatDuration(spreadMs)}`;
  return {
    title: `On ${track.name ?? "this track"}’s beams, dial ${formatDial(floorToDialStep(dialMs + meanMs))}`,
    message: `Its clocks read ${offset} ${meanMs < 0 ? "shorter" : "longer"}, over ${passCount} track slips that you entered.`,
  };
};
