import { IS_FINISHED_RUN } from "./runConditions";

const MERGE_COLUMNS = ["id", "updatedAt", "deletedAt", "status"];

const FILTER_CLAUSES = {
  runs: `WHERE ${IS_FINISHED_RUN}`,
  h2hSessions: `WHERE id IN (SELECT h2hSessionId FROM runs WHERE ${IS_FINISHED_RUN})`,
};

/** Returns { runCount, vehicleCount, driverCount } of the records that the racer can see. */
export const getBackupSummary = (reader) =>
  reader.getFirst(
    `SELECT (SELECT COUNT(*) FROM runs WHERE ${IS_FINISHED_RUN}) AS runCount,
            (SELECT COUNT(*) FROM vehicles WHERE deletedAt IS NULL) AS vehicleCount,
            (SELECT COUNT(*) FROM drivers WHERE deletedAt IS NULL) AS driverCount`,
  );

/** Lists the ids of the table's records that a backup holds, in insertion order. */
export const listBackupIds = async (reader, table) => {
  const rows = await reader.getAll(
    `SELECT id FROM ${table.name} ${FILTER_CLAUSES[table.name] ?? ""} ORDER BY rowid`,
  );
  return rows.map((row) => row.id);
};

/** Lists those of the MERGE_COLUMNS that the table has, for every record. */
export const listMergeFields = (reader, table) => {
  const columns = MERGE_COLUMNS.filter((column) => table.columns.includes(column));
  return reader.getAll(`SELECT ${columns.join(", ")} FROM ${table.name}`);
};

/** Checks foreign keys at the commit only. SQLite resets this when the transaction ends. */
export const deferForeignKeys = (transaction) => transaction.run("PRAGMA defer_foreign_keys = ON");
