import { useAppearance } from "../contexts/AppearanceContext";
import { createRunsCsv } from "../services/export/exportService";
import { getExportSummary } from "../services/storage/exportRepository";
import { useDatabaseQuery } from "./useDatabase";
import { useSharedFileTask } from "./useFileTask";

/** Without runIds, covers every finished run. */
export const useExportSummary = (runIds) =>
  useDatabaseQuery(["exportSummary", runIds], (reader) => getExportSummary(reader, runIds));

export const useExportRuns = (runIds) => {
  const { units } = useAppearance();
  return useSharedFileTask(({ services, reportProgress }) =>
    createRunsCsv(services, { runIds, units, reportProgress }),
  );
};
