import { sum } from "d3-array";
import { buildFileName, writeOutputFile } from "../export/outputFile";
import { getRecord } from "../storage/records";
import { getRunStats, IS_FINISHED_RUN, listSamples, listSplits } from "../storage/runRepository";
import { BACKUP_FORMAT, COLLECTION_NAMES, COLLECTIONS, mapCollections } from "./backupFormat";
import { convertSamplesToColumns } from "./sampleColumns";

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

const listIdsByCollection = async (reader) => {
  const idsByCollection = {};
  for (const [name, { table }] of Object.entries(COLLECTIONS)) {
    const rows = await reader.getAll(
      `SELECT id FROM ${table.name} ${FILTER_CLAUSES[name] ?? ""} ORDER BY rowid`,
    );
    idsByCollection[name] = rows.map((row) => row.id);
  }
  return idsByCollection;
};

const loadBackupRecord = async (reader, collectionName, id) => {
  const record = await getRecord(reader, COLLECTIONS[collectionName].table, id);
  // A restored session has no peer, so an unfinished one can never complete.
  if (collectionName === "h2hSessions" && record.state !== "complete")
    return { ...record, state: "aborted" };
  if (collectionName !== "runs") return record;

  const { finishElapsedMs, resultSpeedKmh, ...run } = record;
  const [splits, stats, samples] = await Promise.all([
    listSplits(reader, id),
    getRunStats(reader, id),
    listSamples(reader, id),
  ]);
  return { ...run, splits, stats, samples: convertSamplesToColumns(samples) };
};

const writeBackup = async ({ reader, header, appendText, reportProgress }) => {
  const idsByCollection = await listIdsByCollection(reader);
  const recordCounts = mapCollections((name) => idsByCollection[name].length);
  const totalCount = sum(Object.values(recordCounts));
  let writtenCount = 0;

  // Removing the closing brace leaves the root object open for the collections.
  await appendText(JSON.stringify({ ...header, recordCounts }).slice(0, -1));
  for (const name of COLLECTION_NAMES) {
    await appendText(`,\n"${name}":[`);
    for (const [index, id] of idsByCollection[name].entries()) {
      const record = await loadBackupRecord(reader, name, id);
      await appendText(`${index === 0 ? "" : ","}\n${JSON.stringify(record)}`);
      writtenCount += 1;
      await reportProgress(writtenCount / totalCount);
    }
    await appendText("]");
  }
  await appendText("}\n");
};

/** Resolves to the output file. One read task spans it, so that no write lands between two records. */
export const createBackup = ({ database, files, clock, config }, reportProgress) => {
  const header = {
    format: BACKUP_FORMAT,
    schemaVersion: config.backupSchemaVersion,
    appVersion: config.appVersion,
    createdAt: clock.getEpochMs(),
  };
  return writeOutputFile(files, buildFileName("backup", header.createdAt, "json"), (appendText) =>
    database.read((reader) => writeBackup({ reader, header, appendText, reportProgress })),
  );
};
