// The result rules under which version 1 slips were shown. They stay fixed when raceResult.js
// changes. A backup's session is not validated yet, so no field is assumed to exist.

const MIN_MARGIN_MS = 10;

const isRedLight = ({ reactionMs }) => reactionMs < 0;
const isFinisher = ({ greenToFinishMs }) => greenToFinishMs !== null;
const getElapsedMs = ({ splits }) => splits?.[2]?.elapsedMs;

const decideLanes = (left, right) => {
  const selectLane = (isLeft) => (isLeft ? "left" : "right");

  if (left.status === "failed" || right.status === "failed") return { reason: "failedRun" };
  if (isRedLight(left) !== isRedLight(right))
    return { reason: "redLight", winnerLane: selectLane(isRedLight(right)) };
  if (isRedLight(left)) {
    if (left.reactionMs === right.reactionMs) return { reason: "equalRedLights" };
    return {
      reason: "earlierRedLight",
      winnerLane: selectLane(left.reactionMs > right.reactionMs),
    };
  }
  if (isFinisher(left) !== isFinisher(right))
    return { reason: "onlyFinisher", winnerLane: selectLane(isFinisher(left)) };
  if (!isFinisher(left)) return { reason: "noFinisher" };

  const marginMs = Math.abs(left.greenToFinishMs - right.greenToFinishMs);
  if (marginMs < MIN_MARGIN_MS) return { reason: "tooClose", marginMs };

  const isLeftFirst = left.greenToFinishMs < right.greenToFinishMs;
  const [winner, loser] = isLeftFirst ? [left, right] : [right, left];
  const reason = getElapsedMs(winner) > getElapsedMs(loser) ? "holeshot" : "firstToFinish";
  return { reason, winnerLane: selectLane(isLeftFirst), marginMs };
};

/** Returns the RaceResult of a version 1 session, or null unless it is complete. */
export const decideVersion1Race = ({
  state,
  isHost,
  laneHost,
  localRunSummary,
  peerRunSummary,
}) => {
  if (state !== "complete" || !localRunSummary || !peerRunSummary) return null;

  const isLocalLeft = Boolean(isHost) === (laneHost === "left");
  const {
    reason,
    winnerLane = null,
    marginMs = null,
  } = isLocalLeft
    ? decideLanes(localRunSummary, peerRunSummary)
    : decideLanes(peerRunSummary, localRunSummary);
  return { reason, winnerLane, marginMs };
};
