import { getLastRun, getTotalsSince } from "../storage/historyRepository";
import { isPersonalBest } from "../storage/personalBests";

/** Returns the vehicle's newest run with its totals since dayStartAt, or null when it has no run. */
export const getLastPass = async (reader, { vehicleId, dayStartAt }) => {
  const run = await getLastRun(reader, vehicleId);
  if (run === null) return null;

  const today = await getTotalsSince(reader, { vehicleId, startAt: dayStartAt });
  return { run, today, isPersonalBest: await isPersonalBest(reader, run) };
};
