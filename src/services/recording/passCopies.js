import { mergeEnteredFields } from "../runs/enteredFields";
import { buildAnalysisSignature, listRunsWithPass } from "../runs/samePass";
import { getRecord, updateRecord } from "../storage/records";
import { deleteRuns } from "../storage/runRepository";
import { RUNS } from "../storage/tables";

// While a run awaits its download, its passes can reach the phone through an import or a restore.

const listCopies = async (reader, mode, analysis) => {
  const signature = buildAnalysisSignature({ mode, importKey: null, analysis });
  if (signature === null) return [];
  return (await listRunsWithPass(reader, signature)).filter(({ isSameKind }) => isSameKind);
};

export const isPassStored = async (reader, analysis) =>
  (await listCopies(reader, "drag", analysis)).length > 0;

/** As in a restore, an import gives way to the complete recorded run, which takes what the racer entered. */
export const replaceImportedCopy = async (transaction, run, analysis) => {
  if (analysis.quality === "incomplete") return;
  const copy = (await listCopies(transaction, run.mode, analysis)).find(
    ({ importKey }) => importKey !== null,
  );
  if (!copy) return;

  const importedRun = await getRecord(transaction, RUNS, copy.runId);
  await updateRecord(transaction, RUNS, run.id, mergeEnteredFields(run, importedRun));
  await deleteRuns(transaction, [copy.runId]);
};
