import { max, mean, min } from "d3-array";
import { endOfDay } from "date-fns/endOfDay";
import { getSetupsById } from "../storage/setupRepository";
import { getBaselineSetupId, listSetupRuns } from "../storage/setupResultsRepository";
import { listNewestSetups } from "../storage/vehicleRepository";
import { compareSetupPasses } from "./setupStatistics";

/** Bounds the work for a setup, whatever the size of the database. */
export const MAX_SETUP_RUN_COUNT = 40;

/**
 * @typedef {object} SetupHistoryEntry One snapshot. Its figures pool every snapshot with equal values.
 * @property {import("../setups/setupTypes").Setup} setup
 * @property {import("../setups/setupTypes").Setup | null} previousSetup The baseline, or without one
 *   the known snapshot before it.
 * @property {boolean} isPooled Some of its runs belong to other snapshots.
 * @property {number} runCount Saved and failed runs, at most MAX_SETUP_RUN_COUNT.
 * @property {number} countedRunCount
 * @property {number} countedPassCount Counted runs that have an ET.
 * @property {number | null} bestElapsedMs
 * @property {number | null} meanElapsedMs
 * @property {number | null} bestSpeedRunKmh
 * @property {number} baselinePassCount
 * @property {import("./setupStatistics").SetupComparison | null} comparison Null without a baseline.
 */

const filterCountedPasses = (runs) => runs.filter((run) => run.finishElapsedMs !== null);

const summarizeRuns = (setup, runs) => {
  const timesMs = filterCountedPasses(runs).map((pass) => pass.finishElapsedMs);
  const speedsKmh = runs.map((run) => run.maxSpeedKmh).filter((speedKmh) => speedKmh !== null);
  return {
    isPooled: runs.some((run) => run.setupSnapshotId !== setup.id),
    runCount: runs.length,
    countedRunCount: timesMs.length + speedsKmh.length,
    countedPassCount: timesMs.length,
    bestElapsedMs: min(timesMs) ?? null,
    meanElapsedMs: mean(timesMs) ?? null,
    bestSpeedRunKmh: max(speedsKmh) ?? null,
  };
};

/** The newest runs of a long-used setup may all follow its last race day with the baseline. */
const listComparedPasses = async (reader, { setup, runs, baselinePasses }) => {
  const startedUpTo = endOfDay(max(baselinePasses, (pass) => pass.startedAt) ?? 0).getTime();
  const isSharedDayOmitted =
    runs.length === MAX_SETUP_RUN_COUNT && runs.at(-1).startedAt > startedUpTo;
  const earlierRuns = isSharedDayOmitted
    ? await listSetupRuns(reader, setup, { limit: MAX_SETUP_RUN_COUNT, startedUpTo })
    : [];
  return filterCountedPasses([
    ...new Map([...runs, ...earlierRuns].map((run) => [run.id, run])).values(),
  ]);
};

/** Returns a Map from the id of each of `setups` to its baseline Setup, or to undefined. */
const getBaselines = async (reader, vehicle, setups) => {
  const baselineIds = await Promise.all(setups.map((setup) => getBaselineSetupId(reader, setup)));
  const baselinesById = await getSetupsById(reader, baselineIds, vehicle.setup.settings);
  return new Map(setups.map((setup, index) => [setup.id, baselinesById.get(baselineIds[index])]));
};

/** Resolves to { setupHistory, hasEarlierSetups }, with a SetupHistoryEntry for the newest snapshots. */
export const getSetupHistory = async (reader, { vehicle, setupLimit }) => {
  const setups = await listNewestSetups(reader, vehicle, setupLimit + 1);
  const listedSetups = setups.slice(0, setupLimit);
  const baselines = await getBaselines(reader, vehicle, listedSetups);

  const runsBySetupId = new Map();
  for (const setup of [...listedSetups, ...baselines.values()]) {
    if (setup && !runsBySetupId.has(setup.id))
      runsBySetupId.set(
        setup.id,
        await listSetupRuns(reader, setup, { limit: MAX_SETUP_RUN_COUNT }),
      );
  }

  const buildEntry = async (setup, setupIndex) => {
    const runs = runsBySetupId.get(setup.id);
    const baseline = baselines.get(setup.id);
    const baselinePasses = baseline ? filterCountedPasses(runsBySetupId.get(baseline.id)) : [];
    const previousSetup = baseline ?? setups[setupIndex + 1];
    return {
      setup,
      previousSetup: previousSetup && !previousSetup.isUnknown ? previousSetup : null,
      ...summarizeRuns(setup, runs),
      baselinePassCount: baselinePasses.length,
      comparison: baseline
        ? compareSetupPasses(
            baselinePasses,
            await listComparedPasses(reader, { setup, runs, baselinePasses }),
          )
        : null,
    };
  };

  return {
    setupHistory: await Promise.all(listedSetups.map(buildEntry)),
    hasEarlierSetups: setups.length > setupLimit,
  };
};
