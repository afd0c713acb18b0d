import { sum } from "d3-array";
import { buildFileName, writeOutputFile } from "../export/outputFile";
import { getStoppedAt } from "../storage/appRecordingRepository";
import { listBackupIds } from "../storage/backupRepository";
import { getRecord } from "../storage/records";
import { getRunStats, listSamples, listSplits } from "../storage/runRepository";
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  COLLECTION_NAMES,
  COLLECTIONS,
  mapCollections,
} from "./backupFormat";
import { convertSamplesToColumns } from "./sampleColumns";

const listIdsByCollection = async (reader) => {
  const idsByCollection = {};
  for (const [name, { table }] of Object.entries(COLLECTIONS))
    idsByCollection[name] = await listBackupIds(reader, table);
  return idsByCollection;
};

const loadBackupRecord = async (reader, collectionName, id) => {
  const record = await getRecord(reader, COLLECTIONS[collectionName].table, id);
  // A restored session has no peer, so an unfinished one can never complete.
  if (collectionName === "h2hSessions" && record.state !== "complete")
    return { ...record, state: "aborted", result: null };
  if (collectionName !== "runs") return record;

  const { finishElapsedMs, resultSpeedKmh, ...run } = record;
  const [splits, stats, samples] = await Promise.all([
    listSplits(reader, id),
    getRunStats(reader, id),
    listSamples(reader, id),
  ]);
  if (run.failureReason === "downloadFailed") run.stoppedAt = await getStoppedAt(reader, id);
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
    schemaVersion: BACKUP_SCHEMA_VERSION,
    appVersion: config.appVersion,
    createdAt: clock.getEpochMs(),
  };
  return writeOutputFile(files, buildFileName("backup", header.createdAt, "json"), (appendText) =>
    database.read((reader) => writeBackup({ reader, header, appendText, reportProgress })),
  );
};
