import { selectRecords } from "../services/storage/records";
import { IS_FINISHED_RUN } from "../services/storage/runRepository";
import { RUNS } from "../services/storage/tables";
import { useDatabaseQuery } from "./useDatabase";

export const useHistory = () =>
  useDatabaseQuery(["history"], (reader) =>
    selectRecords(reader, RUNS, `WHERE ${IS_FINISHED_RUN} ORDER BY startedAt DESC`),
  );
