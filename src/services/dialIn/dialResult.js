import { formatDecimal, formatSeconds } from "../../utils/formatting";

/**
 * @typedef {object} DialResult A pass against its dial-in.
 * @property {number} overMs ET − dial; negative when under.
 * @property {boolean} isBreakout Whether the ET is below the dial.
 * @property {number | null} packageMs Reaction + overMs. Null after a red light or a breakout.
 */

/** Formats 2100 as "2.10", and 2105 as "2.105". */
export const formatDial = (dialMs) => formatDecimal(dialMs / 1000, dialMs % 10 === 0 ? 2 : 3);

/** Returns the run's DialResult, or null without a dial or an ET. */
export const getDialResult = ({ dialMs = null, finishElapsedMs, reactionMs, redLight }) => {
  if (dialMs === null || finishElapsedMs === null) return null;

  const overMs = finishElapsedMs - dialMs;
  const isBreakout = overMs < 0;
  const hasPackage = !isBreakout && !redLight && reactionMs !== null;
  return { overMs, isBreakout, packageMs: hasPackage ? reactionMs + overMs : null };
};

/** Returns what the voice says about the dial, which is nothing without one. */
export const listDialSentences = (run) => {
  const result = getDialResult(run);
  if (result === null) return [];

  const { overMs, isBreakout, packageMs } = result;
  if (isBreakout) return ["Breakout", `${formatSeconds(-overMs)} under`];
  return [
    overMs === 0 ? "Dead on the dial" : `${formatSeconds(overMs)} over`,
    packageMs !== null && `Package ${formatSeconds(packageMs)}`,
  ].filter(Boolean);
};
