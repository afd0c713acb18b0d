import { deleteRuns, updateRunNotes } from "../services/storage/runRepository";
import { getTimeslip } from "../services/timeslip/timeslipQueries";
import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

/** Not cached after unmounting, because a long Speed Run's trace takes megabytes. */
export const useTimeslip = (runId) =>
  useDatabaseQuery(["timeslip", runId], (reader) => getTimeslip(reader, runId), { gcTime: 0 });

export const useUpdateRunNotes = () => useDatabaseMutation(updateRunNotes);

export const useDeleteRuns = () => useDatabaseMutation(deleteRuns);
