import { useEffect, useEffectEvent } from "react";
import { listImportCandidates } from "../services/logImport/importCandidates";
import { importRuns } from "../services/logImport/importRuns";
import { readLoggerLog } from "../services/logImport/loggerLog";
import { readLogFile } from "../services/logImport/readLogFile";
import { useFilePicker, useFileTask } from "./useFileTask";

/** `reading` is the file task whose result is { id, name, log }. A cancelled picker changes nothing. */
export const useLogFile = () => {
  const reading = useFileTask(async ({ services, input: file, reportProgress }) => ({
    id: services.createId(),
    name: file.name,
    log: await readLogFile(file, reportProgress),
  }));

  const { isPickerOpen, error, pickFile } = useFilePicker(reading.startTask);

  return { reading, isPickerOpen, error: error ?? reading.error, pickLogFile: pickFile };
};

/** A file task that downloads the logger's recordings on mount. Its result is a log. */
export const useLoggerLog = () => {
  const download = useFileTask(({ services }) => readLoggerLog(services));
  const { startTask } = download;
  useEffect(() => startTask(), [startTask]);
  return download;
};

/** A file task that lists the log's candidates again whenever speedUnit or mode changes. */
export const useImportCandidates = ({ log, speedUnit, mode }) => {
  const search = useFileTask(({ services, input, reportProgress }) =>
    listImportCandidates(services, input, reportProgress),
  );
  const restartSearch = useEffectEvent((input) => {
    search.cancelTask();
    search.startTask(input);
  });

  useEffect(() => {
    if (speedUnit !== null) restartSearch({ log: { ...log, speedUnit }, mode });
  }, [log, mode, speedUnit]);

  return search;
};

export const useImportRuns = () =>
  useFileTask(({ services, input, reportProgress }) => importRuns(services, input, reportProgress));
