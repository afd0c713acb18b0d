import { mean, min } from "d3-array";
import { isUnknownSetup } from "../../utils/setups";
import { compareSetupTimes, computeConsistencyMs } from "../comparison/setupStatistics";
import { getBestRun, IS_GOOD_PASS, IS_GOOD_SPEED_RUN } from "./personalBests";
import { buildPlaceholders, selectRecords } from "./records";
import { IS_FINISHED_RUN } from "./runRepository";
import { SETUP_SNAPSHOTS } from "./tables";
import { getVehicle, listVehicles } from "./vehicleRepository";

export const SETUP_PAGE_SIZE = 10;
const RECENT_PASS_COUNT = 20;

const getBestTrapSpeedKmh = async (reader, vehicleId) => {
  const { speedKmh } = await reader.getFirst(
    `SELECT MAX(resultSpeedKmh) AS speedKmh FROM runs INDEXED BY bestTrapSpeeds
     WHERE ${IS_GOOD_PASS} AND vehicleId = ?`,
    [vehicleId],
  );
  return speedKmh;
};

const getPersonalBests = async (reader, vehicleId) => ({
  bestPass: await getBestRun(reader, { vehicleId, mode: "drag" }),
  bestSpeedRun: await getBestRun(reader, { vehicleId, mode: "speedRun" }),
  bestTrapSpeedKmh: await getBestTrapSpeedKmh(reader, vehicleId),
});

const getLastRunAt = async (reader, vehicleId) => {
  const run = await reader.getFirst(
    `SELECT startedAt FROM runs WHERE vehicleId = ? AND ${IS_FINISHED_RUN}
     ORDER BY startedAt DESC LIMIT 1`,
    [vehicleId],
  );
  return run?.startedAt ?? null;
};

/** Returns each vehicle with its personal bests and lastRunAt, any of which may be null. */
export const listGarageVehicles = async (reader) => {
  const vehicles = await listVehicles(reader);
  return Promise.all(
    vehicles.map(async (vehicle) => ({
      ...vehicle,
      ...(await getPersonalBests(reader, vehicle.id)),
      lastRunAt: await getLastRunAt(reader, vehicle.id),
    })),
  );
};

/** Returns the newest good passes, oldest first, each with its `setup`. */
const listRecentPasses = async (reader, vehicleId) => {
  const passes = await reader.getAll(
    `SELECT id, startedAt, finishElapsedMs, setupSnapshotId FROM runs INDEXED BY recentPasses
     WHERE ${IS_GOOD_PASS} AND vehicleId = ? ORDER BY startedAt DESC LIMIT ?`,
    [vehicleId, RECENT_PASS_COUNT],
  );
  const setupIds = passes.map((pass) => pass.setupSnapshotId);
  const setups = await selectRecords(
    reader,
    SETUP_SNAPSHOTS,
    `WHERE id IN ${buildPlaceholders(setupIds)}`,
    setupIds,
  );
  return passes
    .map((pass) => ({ ...pass, setup: setups.find(({ id }) => id === pass.setupSnapshotId) }))
    .reverse();
};

const getSetupResults = async (reader, setup) => {
  const { goodTimesJson, ...totals } = await reader.getFirst(
    `SELECT COUNT(*) AS passCount,
       json_group_array(finishElapsedMs) FILTER (WHERE ${IS_GOOD_PASS}) AS goodTimesJson,
       MAX(resultSpeedKmh) FILTER (WHERE ${IS_GOOD_SPEED_RUN}) AS bestSpeedRunKmh
     FROM runs INDEXED BY runsBySetup WHERE setupSnapshotId = ? AND status = 'saved'`,
    [setup.id],
  );
  return { ...totals, goodTimesMs: JSON.parse(goodTimesJson) };
};

/** Lists the newest setups first. previousSetup is null unless a known setup precedes the entry. */
const getSetupHistory = async (reader, { vehicle, setupLimit }) => {
  // The extra setup is the baseline of the last entry.
  const setups = await selectRecords(
    reader,
    SETUP_SNAPSHOTS,
    "WHERE vehicleId = ? ORDER BY createdAt DESC LIMIT ?",
    [vehicle.id, setupLimit + 1],
  );
  const results = await Promise.all(setups.map((setup) => getSetupResults(reader, setup)));

  const setupHistory = results.slice(0, setupLimit).map(({ goodTimesMs, ...totals }, index) => {
    const hasBaseline = index + 1 < setups.length && !isUnknownSetup(setups[index + 1], vehicle);
    const previousTimesMs = hasBaseline ? results[index + 1].goodTimesMs : [];
    return {
      ...totals,
      setup: setups[index],
      isUnknown: isUnknownSetup(setups[index], vehicle),
      previousSetup: hasBaseline ? setups[index + 1] : null,
      goodPassCount: goodTimesMs.length,
      previousGoodPassCount: previousTimesMs.length,
      bestElapsedMs: min(goodTimesMs) ?? null,
      meanElapsedMs: mean(goodTimesMs) ?? null,
      comparison: compareSetupTimes(previousTimesMs, goodTimesMs),
    };
  });
  return { setupHistory, hasEarlierSetups: setups.length > setupLimit };
};

/** Returns everything that the vehicle page shows, or null when the vehicle is deleted. */
export const getVehiclePage = async (reader, { vehicleId, setupLimit = SETUP_PAGE_SIZE }) => {
  const vehicle = await getVehicle(reader, vehicleId);
  if (vehicle === null || vehicle.deletedAt !== null) return null;

  const recentPasses = await listRecentPasses(reader, vehicleId);
  return {
    vehicle,
    ...(await getPersonalBests(reader, vehicleId)),
    consistencyMs: computeConsistencyMs(
      recentPasses.filter(({ setup }) => !isUnknownSetup(setup, vehicle)),
    ),
    recentPasses,
    ...(await getSetupHistory(reader, { vehicle, setupLimit })),
  };
};
