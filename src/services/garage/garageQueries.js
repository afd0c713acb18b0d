import { mean, min } from "d3-array";
import { getLastRun } from "../storage/historyRepository";
import { getBestRun, getBestTrapSpeedKmh } from "../storage/personalBests";
import { getSetupResults, listRecentPasses } from "../storage/setupResultsRepository";
import { getVehicle, listNewestSetups, listVehicles } from "../storage/vehicleRepository";
import { compareSetupTimes, computeConsistencyMs } from "./setupStatistics";

export const SETUP_PAGE_SIZE = 10;
const RECENT_PASS_COUNT = 20;

const getPersonalBests = async (reader, vehicleId) => ({
  bestPass: await getBestRun(reader, { vehicleId, mode: "drag" }),
  bestSpeedRun: await getBestRun(reader, { vehicleId, mode: "speedRun" }),
  bestTrapSpeedKmh: await getBestTrapSpeedKmh(reader, vehicleId),
});

/** Returns each vehicle with its personal bests and lastRunAt, any of which may be null. */
export const listGarageVehicles = async (reader) => {
  const vehicles = await listVehicles(reader);
  return Promise.all(
    vehicles.map(async (vehicle) => ({
      ...vehicle,
      ...(await getPersonalBests(reader, vehicle.id)),
      lastRunAt: (await getLastRun(reader, vehicle.id))?.startedAt ?? null,
    })),
  );
};

/** Lists the newest setups first. previousSetup is null unless a known setup precedes the entry. */
const getSetupHistory = async (reader, { vehicle, setupLimit }) => {
  // The extra setup is the baseline of the last entry.
  const setups = await listNewestSetups(reader, vehicle.id, setupLimit + 1);
  const results = await Promise.all(setups.map((setup) => getSetupResults(reader, setup)));

  const setupHistory = results.slice(0, setupLimit).map(({ goodTimesMs, ...totals }, index) => {
    const hasBaseline = index + 1 < setups.length && !setups[index + 1].isUnknown;
    const previousTimesMs = hasBaseline ? results[index + 1].goodTimesMs : [];
    return {
      ...totals,
      setup: setups[index],
      isUnknown: setups[index].isUnknown,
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

  const recentPasses = await listRecentPasses(reader, vehicleId, RECENT_PASS_COUNT);
  return {
    vehicle,
    ...(await getPersonalBests(reader, vehicleId)),
    consistencyMs: computeConsistencyMs(recentPasses.filter(({ setup }) => !setup.isUnknown)),
    recentPasses,
    ...(await getSetupHistory(reader, { vehicle, setupLimit })),
  };
};
