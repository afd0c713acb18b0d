import { RUN_MODES } from "../../constants/runs";
import { RUN_TAGS } from "../../constants/runTags";
import { formatSeconds, formatTimeOfDay } from "../../utils/formatting";
import { getDialResult } from "../dialIn/dialResult";
import { getMainEventLabel } from "../events/eventTexts";
import { formatShortResult } from "../headToHead/raceResult";
import { formatRunResult, getRunWarning, isSpeedRun } from "../runs/runResults";

/**
 * @typedef {object} RunMark A short remark on a row of the run sheet.
 * @property {string} text
 * @property {string} [spokenText] Replaces `text` for a screen reader.
 * @property {string} [color] A theme color, for a warning.
 */

const RED_LIGHT_MARK = { text: "RED", spokenText: "Red light", color: "red" };
const BREAKOUT_MARK = { text: "BREAKOUT", spokenText: "Breakout", color: "red" };

const getReactionMark = ({ redLight, reactionMs }) => {
  if (redLight) return RED_LIGHT_MARK;
  if (reactionMs === null) return null;
  const seconds = formatSeconds(reactionMs);
  return { text: `RT\u00A0${seconds}`, spokenText: `Reaction ${seconds}` };
};

/** Returns the RunMarks of a HistoryRun. A tag that repeats the finding appears once. */
export const listRunMarks = (run) => {
  const warning = getRunWarning(run);
  const observations = new Set([
    getMainEventLabel(run),
    ...run.tags.map((tag) => RUN_TAGS[tag].label),
  ]);
  return [
    warning && { text: warning.label, color: warning.color },
    run.isExcluded && { text: "Not counted" },
    getReactionMark(run),
    getDialResult(run)?.isBreakout && BREAKOUT_MARK,
    run.session && { text: formatShortResult(run.session) },
    ...[...observations].map((text) => text && { text }),
  ].filter(Boolean);
};

/** Returns "71.8 mph", or null for a Speed Run or a pass that did not finish. */
export const formatTrapSpeed = (run, units) =>
  isSpeedRun(run) || run.resultSpeedKmh === null
    ? null
    : units.formatSpeedWithUnit(run.resultSpeedKmh);

/** Returns the accessible name of a HistoryRun's row, which includes any dropped column. */
export const describeRunRow = (run, units) =>
  [
    `Pass ${run.passNumber}`,
    run.driverName,
    run.vehicleName,
    RUN_MODES[run.mode].label,
    formatTimeOfDay(run.startedAt),
    formatRunResult(run, units),
    formatTrapSpeed(run, units),
    run.sixFootElapsedMs !== null && `6 ft in ${formatSeconds(run.sixFootElapsedMs)}`,
    run.isPersonalBest && "Personal best",
    ...listRunMarks(run).map((mark) => mark.spokenText ?? mark.text),
    run.notes && "Has a note",
  ]
    .filter(Boolean)
    .join(", ");
