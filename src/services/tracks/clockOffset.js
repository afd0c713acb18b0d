import { deviation, mean } from "d3-array";
import { MIN_BEAM_PASS_COUNT } from "../../constants/tracks";
import { listBeamPasses } from "../storage/trackRepository";

/** Only the newest passes count, because a track can move or replace its beams. */
const MAX_BEAM_PASS_COUNT = 30;

/** Rollout and the height of the beams explain up to about a tenth of a second. */
const UNKNOWN_OFFSET_TOLERANCE_MS = 150;
const MIN_TOLERANCE_MS = 50;
const TOLERANCE_SPREAD_FACTOR = 4;

/**
 * @typedef {object} ClockOffset How a track's beams differ from Slipline: beam ET − Slipline's ET.
 * @property {number} passCount Counted passes with a beam ET.
 * @property {number | null} meanMs Null below MIN_BEAM_PASS_COUNT passes.
 * @property {number | null} spreadMs The sample standard deviation; null with meanMs.
 */

/** Resolves to the track's ClockOffset, without the pass omittedRunId. trackId may be null. */
export const getTrackClockOffset = async (reader, trackId, { omittedRunId } = {}) => {
  const passes = await listBeamPasses(reader, { trackId, limit: MAX_BEAM_PASS_COUNT });
  const offsetsMs = passes
    .filter((pass) => pass.id !== omittedRunId)
    .map((pass) => pass.beamElapsedMs - pass.finishElapsedMs);
  const passCount = offsetsMs.length;
  if (passCount < MIN_BEAM_PASS_COUNT) return { passCount, meanMs: null, spreadMs: null };
  return { passCount, meanMs: mean(offsetsMs), spreadMs: deviation(offsetsMs) };
};

/**
 * plausible = |beam ET − Slipline's ET − mean| ≤ max(50 ms, 4 × spread), with the ClockOffset of the
 * track's other passes. While that is unknown: |beam ET − Slipline's ET| ≤ 150 ms.
 */
export const isBeamTimePlausible = ({ beamElapsedMs, finishElapsedMs }, { meanMs, spreadMs }) => {
  const offsetMs = beamElapsedMs - finishElapsedMs;
  if (meanMs === null) return Math.abs(offsetMs) <= UNKNOWN_OFFSET_TOLERANCE_MS;
  return (
    Math.abs(offsetMs - meanMs) <= Math.max(MIN_TOLERANCE_MS, TOLERANCE_SPREAD_FACTOR * spreadMs)
  );
};
