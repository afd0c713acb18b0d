import { getLastRun } from "../storage/historyRepository";
import { getBestRun, getBestTrapSpeedKmh } from "../storage/personalBests";
import {
  listPassTracks,
  listRecentPasses,
  listTrackPasses,
} from "../storage/setupResultsRepository";
import { getVehicle, listVehicles } from "../storage/vehicleRepository";
import { getSetupHistory } from "./setupHistory";
import { computeConsistencyMs } from "./setupStatistics";

export const SETUP_PAGE_SIZE = 5;
const CONSISTENCY_PASS_COUNT = 20;
const PLOTTED_PASS_COUNT = 80;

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

/** Returns { tracks, track, trackPasses }. Without a pass at trackId, it takes the most recent track. */
const getPlottedPasses = async (reader, { vehicle, trackId }) => {
  const tracks = await listPassTracks(reader, vehicle.id);
  const track = tracks.find(({ id }) => id === trackId) ?? tracks[0] ?? null;
  const trackPasses = track
    ? await listTrackPasses(reader, { vehicle, trackId: track.id, limit: PLOTTED_PASS_COUNT })
    : [];
  return { tracks, track, trackPasses };
};

/** Returns everything that the vehicle page shows, or null when the vehicle is deleted. */
export const getVehiclePage = async (
  reader,
  { vehicleId, trackId, setupLimit = SETUP_PAGE_SIZE },
) => {
  const vehicle = await getVehicle(reader, vehicleId);
  if (vehicle === null || vehicle.deletedAt !== null) return null;

  return {
    vehicle,
    ...(await getPersonalBests(reader, vehicleId)),
    consistencyMs: computeConsistencyMs(
      await listRecentPasses(reader, vehicle, CONSISTENCY_PASS_COUNT),
    ),
    ...(await getPlottedPasses(reader, { vehicle, trackId })),
    ...(await getSetupHistory(reader, { vehicle, setupLimit })),
  };
};
