import { MAX_SETUP_RUN_COUNT } from "../../services/garage/setupHistory";
import { MIN_VERDICT_PASS_COUNT } from "../../services/garage/setupStatistics";
import { formatFieldValue } from "../../services/setups/setupValues";
import {
  formatDuration,
  formatMissingPassCount,
  formatPassCount,
  formatSeconds,
  formatSignedSeconds,
  joinDetails,
  joinSentences,
} from "../../utils/formatting";

const describeConfounder = (confounder) =>
  confounder && `The ${confounder} differ, so the surface may be the cause.`;

/** Returns a line such as "5 passes (4 counted) · best 2.131 s · avg 2.150 s". */
export const describeSetupResults = (entry, units) => {
  const {
    runCount,
    countedRunCount,
    countedPassCount,
    bestElapsedMs,
    meanElapsedMs,
    bestSpeedRunKmh,
  } = entry;
  if (runCount === 0) return "No passes";

  const countText = [
    runCount === MAX_SETUP_RUN_COUNT && "Last",
    formatPassCount(runCount),
    entry.isPooled && "in all on this setup",
    countedRunCount < runCount && `(${countedRunCount} counted)`,
  ];
  return joinDetails(
    countText.filter(Boolean).join(" "),
    countedPassCount > 0 && `best\u00A0${formatDuration(bestElapsedMs)}`,
    countedPassCount > 1 && `avg\u00A0${formatDuration(meanElapsedMs)}`,
    bestSpeedRunKmh && `top\u00A0${units.formatSpeedWithUnit(bestSpeedRunKmh)}`,
  );
};

const describeDifference = (differenceMs) =>
  Math.round(differenceMs) === 0
    ? "Level"
    : `${formatSeconds(Math.abs(differenceMs))} s ${differenceMs < 0 ? "quicker" : "slower"}`;

const describeScatter = (differenceMs, consistencyMs) => {
  if (consistencyMs === null) return "The car's usual scatter isn't known yet.";
  const relation =
    Math.abs(Math.round(differenceMs)) > Math.round(consistencyMs) ? "more than" : "within";
  return `That is ${relation} the car's usual scatter of ±${formatDuration(consistencyMs)}.`;
};

const describeMissingPasses = ({ countedPassCount, baselinePassCount }, isCurrent) => {
  if (baselinePassCount < MIN_VERDICT_PASS_COUNT)
    return `A verdict needs ${MIN_VERDICT_PASS_COUNT} counted passes on the setup before, which has ${baselinePassCount}.`;
  if (!isCurrent) return `A verdict needs ${MIN_VERDICT_PASS_COUNT} counted passes on this setup.`;
  const missingCount = MIN_VERDICT_PASS_COUNT - countedPassCount;
  return `${formatMissingPassCount(missingCount)} for a verdict.`;
};

const describePendingVerdict = (entry, { isCurrent, consistencyMs }) => {
  const { differenceMs, confounder } = entry.comparison;
  const hasDifference = differenceMs !== null;
  return {
    icon: "timer-sand",
    color: "secondaryText",
    label: hasDifference ? `${describeDifference(differenceMs)} so far` : "Needs more passes",
    explanation: joinSentences(
      hasDifference && describeScatter(differenceMs, consistencyMs),
      describeConfounder(confounder),
      describeMissingPasses(entry, isCurrent),
    ),
  };
};

const SIGNIFICANT_STYLES = {
  quicker: { icon: "trending-down", color: "green" },
  slower: { icon: "trending-up", color: "red" },
};

/** Returns the Pill props of a SetupHistoryEntry's comparison, with an `explanation`. */
export const describeVerdict = (entry, { isCurrent, consistencyMs }) => {
  const { verdict, differenceMs, confounder, previousPassCount, currentPassCount } =
    entry.comparison;
  if (verdict === "needsMorePasses")
    return describePendingVerdict(entry, { isCurrent, consistencyMs });

  const basisText = `From ${formatPassCount(currentPassCount)} against ${previousPassCount}, compared within the same day.`;

  if (verdict === "withinVariation") {
    return {
      icon: "approximately-equal",
      color: "secondaryText",
      label: "Within normal variation",
      explanation: joinSentences(
        `${formatSignedSeconds(differenceMs)} s on average could be chance.`,
        confounder ? `The ${confounder} differ, which can hide a change.` : basisText,
      ),
    };
  }
  return {
    ...(confounder ? { icon: "calendar-question", color: "orange" } : SIGNIFICANT_STYLES[verdict]),
    label: describeDifference(differenceMs) + (confounder ? `, but the ${confounder} differ` : ""),
    explanation: confounder
      ? `The surface may be the cause. Run each setup ${MIN_VERDICT_PASS_COUNT} times on one race day to be sure.`
      : basisText,
  };
};

const describeLead = ({ runnerUp, lead }, field) => {
  const runnerUpText = formatFieldValue(field, runnerUp.value);
  if (lead.differenceMs > 0) return `Within the same day, ${runnerUpText} was quicker.`;
  return lead.verdict === "quicker" ? null : `Its lead over ${runnerUpText} could be chance.`;
};

/** Returns { headline, detail } for a SettingSweep that has at least one pass. */
export const describeSweep = (sweep, field) => {
  const { passes, quickest, confounder } = sweep;
  if (quickest === null) {
    const hasOneValue = passes.every((pass) => pass.value === passes[0].value);
    return {
      headline: "No quickest value yet.",
      detail: hasOneValue
        ? `Every pass here ran at ${formatFieldValue(field, passes[0].value)}. Try another value, and change nothing else.`
        : "Other settings changed along with it. Change only this one between passes.",
    };
  }
  return {
    headline: `${formatFieldValue(field, quickest.value)} averaged quickest:`,
    detail: joinSentences(
      `${formatDuration(quickest.meanElapsedMs)} over ${formatPassCount(quickest.passes.length)} with every other setting the same.`,
      describeLead(sweep, field),
      describeConfounder(confounder),
    ),
  };
};
