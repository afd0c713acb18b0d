import { CONDITION_KEYS } from "../../constants/tracks";
import { listLaterRunsAtTrack } from "../storage/correctionRepository";
import { getRecord, updateRecord } from "../storage/records";
import { RUNS } from "../storage/tables";
import { renameTrack } from "../storage/trackRepository";

/** Sets the condition on the run and the day's later ones, up to the first with a value of its own. */
const carryConditionForward = async (transaction, { run, key, value }) => {
  const runs = [run, ...(await listLaterRunsAtTrack(transaction, run))];
  for (const { id, [key]: storedValue } of runs) {
    if (storedValue !== run[key]) return;
    await updateRecord(transaction, RUNS, id, { [key]: value });
  }
};

/** Saves the `name` of the run's track, and the run's CONDITION_KEYS. An omitted value stays. */
export const saveTrackDetails = async (transaction, { runId, name, ...conditions }) => {
  const run = await getRecord(transaction, RUNS, runId);
  await renameTrack(transaction, { trackId: run.trackId, name });
  for (const key of CONDITION_KEYS)
    await carryConditionForward(transaction, { run, key, value: conditions[key] });
};
