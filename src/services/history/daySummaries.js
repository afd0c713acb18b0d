import { greatest, group, groups, max, min } from "d3-array";
import { isSpeedRun } from "../runs/runResults";
import { listDayRuns } from "../storage/historyRepository";
import { listTracks } from "../storage/trackRepository";

/**
 * @typedef {object} DaySummary Covers all matching runs of a local day, also those on other pages.
 * @property {number} dayStartAt Local midnight, in epoch ms.
 * @property {string[]} runIds Newest first.
 * @property {number} runCount
 * @property {boolean} hasPasses False when the day has only Speed Runs.
 * @property {number | null} bestElapsedMs Of the counted passes.
 * @property {number | null} bestSpeedKmh Of the counted Speed Runs.
 * @property {number[]} trendElapsedMs The counted ETs of the vehicle with most of them, oldest first.
 * @property {import("../storage/trackRepository").Track[]} tracks
 */

/** One vehicle only: a line through several would show the cars' differences, not a trend. */
const listTrendElapsedMs = (runs) => {
  const passes = runs.filter((run) => run.countedElapsedMs !== null);
  const passesByVehicle = group(passes, (run) => run.vehicleId);
  const trendPasses = greatest(passesByVehicle.values(), (entries) => entries.length) ?? [];
  return trendPasses.map((run) => run.countedElapsedMs).reverse();
};

/** Returns the DaySummary of each given day, newest first. dayStartTimes may repeat. */
export const listDaySummaries = async (reader, filters, dayStartTimes) => {
  const allRuns = await listDayRuns(reader, filters, dayStartTimes);
  const tracks = await listTracks(reader);
  return groups(allRuns, (run) => run.dayStartAt).map(([dayStartAt, runs]) => ({
    dayStartAt,
    runIds: runs.map((run) => run.id),
    runCount: runs.length,
    hasPasses: !runs.every(isSpeedRun),
    bestElapsedMs: min(runs, (run) => run.countedElapsedMs) ?? null,
    bestSpeedKmh: max(runs, (run) => run.countedSpeedKmh) ?? null,
    trendElapsedMs: listTrendElapsedMs(runs),
    tracks: tracks.filter((track) => runs.some((run) => run.trackId === track.id)),
  }));
};
