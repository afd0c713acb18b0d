import { listCustomSettings } from "./customSettingRepository";
import { IS_FINISHED_RUN } from "./runConditions";

/** Selects the finished runs among runIds, or all finished runs without runIds. */
const buildRunFilter = (runIds) =>
  runIds
    ? {
        condition: `${IS_FINISHED_RUN} AND id IN (SELECT value FROM json_each(?))`,
        parameters: [JSON.stringify(runIds)],
      }
    : { condition: IS_FINISHED_RUN, parameters: [] };

/** Returns { runCount, firstStartedAt, lastStartedAt } of the runs that listExportedRunIds lists. */
export const getExportSummary = (reader, runIds) => {
  const { condition, parameters } = buildRunFilter(runIds);
  return reader.getFirst(
    `SELECT COUNT(*) AS runCount, MIN(startedAt) AS firstStartedAt, MAX(startedAt) AS lastStartedAt
     FROM runs WHERE ${condition}`,
    parameters,
  );
};

/** Lists the custom settings of the exported runs' vehicles, oldest vehicle first. */
export const listExportedSettings = async (reader, runIds) => {
  const { condition, parameters } = buildRunFilter(runIds);
  const vehicles = await reader.getAll(
    `SELECT id FROM vehicles WHERE id IN (SELECT vehicleId FROM runs WHERE ${condition})
     ORDER BY createdAt, rowid`,
    parameters,
  );
  return (await Promise.all(vehicles.map(({ id }) => listCustomSettings(reader, id)))).flat();
};

/** Lists the ids, oldest run first. */
export const listExportedRunIds = async (reader, runIds) => {
  const { condition, parameters } = buildRunFilter(runIds);
  const rows = await reader.getAll(
    `SELECT id FROM runs WHERE ${condition} ORDER BY startedAt, id`,
    parameters,
  );
  return rows.map((row) => row.id);
};
