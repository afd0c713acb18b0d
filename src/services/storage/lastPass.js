import { selectFirstRecord } from "./records";
import { isPersonalBest } from "./personalBests";
import { IS_FINISHED_RUN } from "./runRepository";
import { RUNS } from "./tables";

/** Returns the vehicle's newest run with its totals since dayStartAt, or null when it has no run. */
export const getLastPass = async (reader, { vehicleId, dayStartAt }) => {
  const run = await selectFirstRecord(
    reader,
    RUNS,
    `WHERE vehicleId = ? AND ${IS_FINISHED_RUN} ORDER BY startedAt DESC`,
    [vehicleId],
  );
  if (run === null) return null;

  const today = await reader.getFirst(
    `SELECT COUNT(*) AS passCount, AVG(finishElapsedMs) FILTER (WHERE quality = 'good') AS meanElapsedMs
     FROM runs WHERE vehicleId = ? AND startedAt >= ? AND status = 'saved'`,
    [vehicleId, dayStartAt],
  );
  return { run, today, isPersonalBest: await isPersonalBest(reader, run) };
};
