import { listExportedRunIds, listExportedSettings } from "../storage/exportRepository";
import { getRunDetails, listSamples } from "../storage/runRepository";
import { formatCsvHeader, formatCsvRows } from "./csv";
import { listCustomSettingColumns } from "./customSettingColumns";
import { buildFileName, writeOutputFile } from "./outputFile";
import { listRunColumns } from "./runsCsv";
import { formatSamplesCsv } from "./samplesCsv";

/** Writes one row a run, oldest first, and resolves to the output file. */
export const createRunsCsv = ({ database, files, clock }, { runIds, units, reportProgress }) =>
  writeOutputFile(files, buildFileName("runs", clock.getEpochMs(), "csv"), (appendText) =>
    database.read(async (reader) => {
      const runColumns = listRunColumns(units);
      const settings = await listExportedSettings(reader, runIds);
      const columns = [...runColumns, ...listCustomSettingColumns(settings, runColumns)];
      const exportedRunIds = await listExportedRunIds(reader, runIds);
      await appendText(formatCsvHeader(columns));
      for (const [index, id] of exportedRunIds.entries()) {
        await appendText(formatCsvRows(columns, [await getRunDetails(reader, id)]));
        await reportProgress((index + 1) / exportedRunIds.length);
      }
    }),
  );

/** Writes one row for each of the run's samples, and resolves to the output file. */
export const createSamplesCsv = ({ database, files }, run) =>
  writeOutputFile(files, buildFileName("samples", run.startedAt, "csv"), async (appendText) => {
    const samples = await database.read((reader) => listSamples(reader, run.id));
    await appendText(formatSamplesCsv(samples));
  });
