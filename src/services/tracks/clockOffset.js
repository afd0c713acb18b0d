import { deviation, mean } from "d3-array";
import { MIN_BEAM_PASS_COUNT } from "../../constants/tracks";
import { listBeamPasses } from "../storage/trackRepository";

/** Only the newest passes count, because a track can move or replace its beams. */
const MAX_BEAM_PASS_COUNT = 30;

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
