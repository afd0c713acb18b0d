import { formatDuration, formatSeconds } from "../../utils/formatting";
import { findFinishSplit } from "../runs/splits";

/**
 * @typedef {object} RaceResult
 * @property {string} reason One of RESULT_REASONS.
 * @property {"left" | "right" | null} winnerLane
 * @property {number | null} marginMs At the finish line, when both cars reached it without a red light.
 */

export const LANES = ["left", "right"];

export const RESULT_REASONS = [
  "firstToFinish",
  "holeshot",
  "tooClose",
  "redLight",
  "earlierRedLight",
  "equalRedLights",
  "onlyFinisher",
  "noFinisher",
  "failedRun",
];

/** A smaller margin is within the measurement error of two loggers. */
const MIN_MARGIN_MS = 10;

export const getLocalLane = ({ isHost, laneHost }) =>
  isHost ? laneHost : LANES.find((lane) => lane !== laneHost);

export const hasRedLight = (summary) => summary.reactionMs !== null && summary.reactionMs < 0;

const isFinisher = ({ greenToFinishMs, disqualification }) =>
  greenToFinishMs !== null && !disqualification;

/** Returns the left and the right lane of an h2hSessions record: { lane, isLocal, racer, summary }. */
const listLanes = (session) => {
  const peerSummary = session.state === "complete" ? session.peerRunSummary : null;
  return LANES.map((lane) => {
    const isLocal = lane === getLocalLane(session);
    const summary = isLocal ? session.localRunSummary : peerSummary;
    return { lane, isLocal, racer: summary?.racer ?? (isLocal ? null : session.opponent), summary };
  });
};

const buildResult = (reason, winner = null, marginMs = null) => ({
  reason,
  winnerLane: winner?.lane ?? null,
  marginMs,
});

const decideByRedLight = ([left, right]) => {
  if (!hasRedLight(left.summary)) return buildResult("redLight", left);
  if (!hasRedLight(right.summary)) return buildResult("redLight", right);
  const differenceMs = left.summary.reactionMs - right.summary.reactionMs;
  if (differenceMs === 0) return buildResult("equalRedLights");
  return buildResult("earlierRedLight", differenceMs > 0 ? left : right);
};

const decideByFinish = ([left, right]) => {
  const differenceMs = left.summary.greenToFinishMs - right.summary.greenToFinishMs;
  const marginMs = Math.abs(differenceMs);
  if (marginMs < MIN_MARGIN_MS) return buildResult("tooClose", null, marginMs);

  const [winner, loser] = differenceMs < 0 ? [left, right] : [right, left];
  const getElapsedMs = ({ summary }) => findFinishSplit(summary)?.elapsedMs;
  const reason = getElapsedMs(winner) > getElapsedMs(loser) ? "holeshot" : "firstToFinish";
  return buildResult(reason, winner, marginMs);
};

/** Returns the RaceResult of a complete session. It is stored, so later rules do not change it. */
export const decideRace = (session) => {
  const lanes = listLanes(session);
  if (lanes.some(({ summary }) => summary.status === "failed")) return buildResult("failedRun");
  if (lanes.some(({ summary }) => hasRedLight(summary))) return decideByRedLight(lanes);

  const finishers = lanes.filter(({ summary }) => isFinisher(summary));
  if (finishers.length === 0) return buildResult("noFinisher");
  if (finishers.length === 1) return buildResult("onlyFinisher", finishers[0]);
  return decideByFinish(lanes);
};

/** Returns { lanes, reason, winner, marginMs }, where `winner` is one of `lanes`, or null. */
export const getRaceResult = (session) => {
  const lanes = listLanes(session);
  const { reason, winnerLane, marginMs } = session.result ?? buildResult("notReceived");
  return { lanes, reason, winner: lanes.find(({ lane }) => lane === winnerLane) ?? null, marginMs };
};

const isTooClose = ({ reason }) => reason === "tooClose" || reason === "equalRedLights";

const DISQUALIFICATION_TEXTS = { noLaunch: "never launched", notStraight: "did not run straight" };

const describeNonFinisher = ({ racer, summary }) =>
  `${racer?.name} ${DISQUALIFICATION_TEXTS[summary?.disqualification] ?? "did not finish"}`;

/** Returns the slip's { headline, detail }, which are the same on both phones. */
export const describeRaceResult = (result) => {
  const { lanes, reason, winner, marginMs } = result;
  const loser = lanes.find((lane) => lane !== winner);
  const loserName = loser.racer?.name;
  const hasDisqualification = lanes.some(({ summary }) => summary?.disqualification);
  const detailsByReason = {
    firstToFinish: `First by ${formatDuration(marginMs)}`,
    holeshot: `Holeshot · first by ${formatDuration(marginMs)}`,
    tooClose: `Less than ${formatDuration(MIN_MARGIN_MS)} apart at the line`,
    redLight: `${loserName} went red`,
    earlierRedLight: `Both went red · ${loserName} left first`,
    equalRedLights: "Both went red at the same moment",
    onlyFinisher: describeNonFinisher(loser),
    noFinisher: hasDisqualification
      ? lanes.map(describeNonFinisher).join(" · ")
      : "Neither car finished",
    failedRun: "A pass could not be downloaded in time",
    notReceived: "The race ended before both phones had saved it",
  };
  const headlineWithoutWinner = isTooClose(result) ? "Too close to call" : "No result";
  return {
    headline: winner ? `${winner.racer.name} wins` : headlineWithoutWinner,
    detail: detailsByReason[reason],
  };
};

/** Returns this phone's result for a list row, such as "Won vs Sam". */
export const formatShortResult = (session) => {
  const result = getRaceResult(session);
  let outcome = isTooClose(result) ? "Too close" : "No result";
  if (result.winner) outcome = result.winner.isLocal ? "Won" : "Lost";
  return `${outcome} vs ${session.opponent.name}`;
};

/** Repeats the racer's own ET, because this announcement can interrupt that of the run. */
export const buildResultAnnouncement = (session) => {
  const result = getRaceResult(session);
  const { reason, winner, marginMs } = result;
  const description = describeRaceResult(result);
  const headline = winner?.isLocal ? "You win" : description.headline;
  const margin = winner && marginMs !== null ? ` by ${formatSeconds(marginMs)}` : "";
  const cause = reason === "onlyFinisher" ? ` ${description.detail}.` : "";
  const elapsedMs = findFinishSplit(session.localRunSummary)?.elapsedMs;
  const localResult = elapsedMs ? ` You ran ${formatSeconds(elapsedMs)}.` : "";
  return {
    text: `${headline}${margin}.${cause}${localResult}`,
    haptic: winner?.isLocal ? "success" : "warning",
  };
};
