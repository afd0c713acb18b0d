import { getLastRun } from "../storage/historyRepository";
import { getRecord } from "../storage/records";
import { listSetupRuns } from "../storage/setupResultsRepository";
import { TRACKS } from "../storage/tables";
import { getVehicle } from "../storage/vehicleRepository";
import { getTrackClockOffset } from "../tracks/clockOffset";
import { suggestDialMs } from "./dialStatistics";

const RECENT_PASS_COUNT = 5;
/** Enough runs to hold RECENT_PASS_COUNT counted passes among those that do not count. */
const SEARCHED_RUN_COUNT = 50;

/**
 * @typedef {object} DialAdvice
 * @property {object} vehicle
 * @property {number[]} timesMs The ETs of the latest counted passes on the current setup.
 * @property {number | null} suggestedDialMs Null with too few passes.
 * @property {number | null} lastElapsedMs The ET of the vehicle's last run, on any setup.
 * @property {object | null} track Where that run was.
 * @property {import("../tracks/clockOffset").ClockOffset} clockOffset Of that track.
 */

/** Resolves to the vehicle's DialAdvice. */
export const getDialAdvice = async (reader, vehicleId) => {
  const vehicle = await getVehicle(reader, vehicleId);
  const runs = await listSetupRuns(reader, vehicle.setup, { limit: SEARCHED_RUN_COUNT });
  const timesMs = runs
    .map((run) => run.finishElapsedMs)
    .filter((elapsedMs) => elapsedMs !== null)
    .slice(0, RECENT_PASS_COUNT);
  const lastRun = await getLastRun(reader, vehicleId);
  const trackId = lastRun?.trackId ?? null;

  return {
    vehicle,
    timesMs,
    suggestedDialMs: suggestDialMs(timesMs),
    lastElapsedMs: lastRun?.finishElapsedMs ?? null,
    track: await getRecord(reader, TRACKS, trackId),
    clockOffset: await getTrackClockOffset(reader, trackId),
  };
};
