import { getRunDetails, IS_FINISHED_RUN, listSamples } from "../storage/runRepository";
import { formatCsvHeader, formatCsvRows } from "./csv";
import { buildFileName, writeOutputFile } from "./outputFile";
import { listRunColumns } from "./runsCsv";
import { formatSamplesCsv } from "./samplesCsv";

/** Selects the finished runs among runIds, or all finished runs without runIds. */
const buildRunFilter = (runIds) =>
  runIds
    ? {
        condition: `${IS_FINISHED_RUN} AND id IN (SELECT value FROM json_each(?))`,
        parameters: [JSON.stringify(runIds)],
      }
    : { condition: IS_FINISHED_RUN, parameters: [] };

/** Returns { runCount, firstStartedAt, lastStartedAt } of the runs that createRunsCsv would write. */
export const getExportSummary = (reader, runIds) => {
  const { condition, parameters } = buildRunFilter(runIds);
  return reader.getFirst(
    `SELECT COUNT(*) AS runCount, MIN(startedAt) AS firstStartedAt, MAX(startedAt) AS lastStartedAt
     FROM runs WHERE ${condition}`,
    parameters,
  );
};

/** Writes one row a run, oldest first, and resolves to the output file. */
export const createRunsCsv = ({ database, files, clock }, { runIds, units, reportProgress }) =>
  writeOutputFile(files, buildFileName("runs", clock.getEpochMs(), "csv"), (appendText) =>
    database.read(async (reader) => {
      const columns = listRunColumns(units);
      const { condition, parameters } = buildRunFilter(runIds);
      const runs = await reader.getAll(
        `SELECT id FROM runs WHERE ${condition} ORDER BY startedAt, id`,
        parameters,
      );

      await appendText(formatCsvHeader(columns));
      for (const [index, { id }] of runs.entries()) {
        await appendText(formatCsvRows(columns, [await getRunDetails(reader, id)]));
        await reportProgress((index + 1) / runs.length);
      }
    }),
  );

/** Writes one row for each of the run's samples, and resolves to the output file. */
export const createSamplesCsv = ({ database, files }, run) =>
  writeOutputFile(files, buildFileName("samples", run.startedAt, "csv"), async (appendText) => {
    const samples = await database.read((reader) => listSamples(reader, run.id));
    await appendText(formatSamplesCsv(samples));
  });
