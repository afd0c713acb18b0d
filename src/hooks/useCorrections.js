import {
  correctRunEntry,
  setBeamTime,
  setRunExcluded,
  setRunTag,
} from "../services/corrections/runCorrections";
import { correctRunSetup, getCorrectionScope } from "../services/corrections/setupCorrection";
import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

export const useSetRunTag = () => useDatabaseMutation(setRunTag);

export const useSetRunExcluded = () => useDatabaseMutation(setRunExcluded);

export const useSetBeamTime = () => useDatabaseMutation(setBeamTime);

export const useCorrectRunEntry = () => useDatabaseMutation(correctRunEntry);

export const useCorrectRunSetup = () => useDatabaseMutation(correctRunSetup);

export const useCorrectionScope = (run) =>
  useDatabaseQuery(["correctionScope", run.id, run.setupSnapshotId], (reader) =>
    getCorrectionScope(reader, run),
  );
