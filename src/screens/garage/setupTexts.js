import { MIN_GOOD_PASS_COUNT } from "../../services/garage/setupStatistics";
import {
  formatCount,
  formatDuration,
  formatPassCount,
  formatSeconds,
  formatSignedSeconds,
  joinDetails,
} from "../../utils/formatting";

/** Returns a line such as "5 passes (4 good) · best 2.131 s · avg 2.150 s". */
export const describeSetupResults = (entry, units) => {
  const { passCount, goodPassCount, bestElapsedMs, meanElapsedMs, bestSpeedRunKmh } = entry;
  if (passCount === 0) return "No passes";

  // A good Speed Run is outside goodPassCount, so the count would mislead beside one.
  const hasExcludedPasses = bestSpeedRunKmh === null && goodPassCount < passCount;
  return joinDetails(
    formatPassCount(passCount) + (hasExcludedPasses ? ` (${goodPassCount} good)` : ""),
    goodPassCount > 0 && `best\u00A0${formatDuration(bestElapsedMs)}`,
    goodPassCount > 1 && `avg\u00A0${formatDuration(meanElapsedMs)}`,
    bestSpeedRunKmh && `top\u00A0${units.formatSpeedWithUnit(bestSpeedRunKmh)}`,
  );
};

const describeMissingPasses = ({ goodPassCount, previousGoodPassCount }, isCurrent) => {
  if (previousGoodPassCount < MIN_GOOD_PASS_COUNT)
    return `The setup before has fewer than ${MIN_GOOD_PASS_COUNT} good passes.`;
  if (!isCurrent) return `This setup has fewer than ${MIN_GOOD_PASS_COUNT} good passes.`;
  const missingCount = MIN_GOOD_PASS_COUNT - goodPassCount;
  return `${formatCount(missingCount, "more good pass", "more good passes")} for a verdict.`;
};

/** Returns the Pill props of an entry's verdict, with an `explanation` where it needs one. */
export const describeVerdict = (entry, isCurrent) => {
  const { verdict, differenceMs } = entry.comparison;
  switch (verdict) {
    case "quicker":
      return {
        icon: "trending-down",
        color: "green",
        label: `${formatSeconds(-differenceMs)} s quicker`,
      };
    case "slower":
      return {
        icon: "trending-up",
        color: "red",
        label: `${formatSeconds(differenceMs)} s slower`,
      };
    case "withinVariation":
      return {
        icon: "approximately-equal",
        color: "secondaryText",
        label: "Within normal variation",
        explanation: `${formatSignedSeconds(differenceMs)} s on average could be chance.`,
      };
    default:
      return {
        icon: "timer-sand",
        color: "secondaryText",
        label: "Needs more passes",
        explanation: describeMissingPasses(entry, isCurrent),
      };
  }
};
