import { listComparedRuns } from "../services/comparison/comparisonQueries";
import { createSamplesCsv } from "../services/export/exportService";
import { buildFileName } from "../services/export/outputFile";
import { hasStoredSamples } from "../services/storage/runRepository";
import { getTimeslip } from "../services/timeslip/timeslipQueries";
import { useDatabaseQuery } from "./useDatabase";
import { useFileTask, useSharedFileTask } from "./useFileTask";

const loadShareContent = async (reader, runIds) => {
  if (runIds.length > 1) {
    const runs = await listComparedRuns(reader, runIds);
    return runs.length > 1 ? { runs, timeslip: null, canExportSamples: false } : null;
  }
  const timeslip = await getTimeslip(reader, runIds[0]);
  if (timeslip === null) return null;
  const canExportSamples = await hasStoredSamples(reader, timeslip.run.id);
  return { runs: [timeslip.run], timeslip, canExportSamples };
};

/** Loads { runs, timeslip, canExportSamples }, or null for deleted runs. A comparison has no `timeslip`. */
export const useShareContent = (runIds) =>
  useDatabaseQuery(["shareContent", runIds], (reader) => loadShareContent(reader, runIds), {
    gcTime: 0,
  });

/** Shares the view as a PNG. startTask takes the share content, which names the file. */
export const useShareImage = (viewRef) =>
  useFileTask(({ services, input: { runs, timeslip } }) => {
    const name = buildFileName(timeslip ? "timeslip" : "comparison", runs[0].startedAt, "png");
    return services.files.shareViewImage(viewRef, name);
  });

/** startTask takes the run. */
export const useExportSamples = () =>
  useSharedFileTask(({ services, input: run }) => createSamplesCsv(services, run));
