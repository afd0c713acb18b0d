import { group } from "d3-array";
import { listSetupChanges } from "../setups/setupValues";
import { listRunsAfterCursor } from "../storage/historyRepository";
import { getSetupsById } from "../storage/setupRepository";

/** Returns [run, previousRun] for each of a page's runs. A vehicle's first run is its own previous. */
const pairWithPreviousRuns = async (reader, filters, runs) => {
  const runPairs = [];
  for (const [vehicleId, vehicleRuns] of group(runs, (run) => run.vehicleId)) {
    const { startedAt, id } = vehicleRuns.at(-1);
    const [runOnLaterPage] = await listRunsAfterCursor(reader, {
      filters: { ...filters, vehicleId },
      cursor: [startedAt, id],
      limit: 1,
    });
    runPairs.push(
      ...vehicleRuns.map((run, index) => [run, vehicleRuns[index + 1] ?? runOnLaterPage ?? run]),
    );
  }
  return runPairs;
};

/**
 * Returns a Map from run id to the SetupChanges since the vehicle's previous run that matches
 * `filters`, so that a filter hides no change between two listed runs. `runs` is newest first.
 */
export const getSetupChangesByRunId = async (reader, filters, runs) => {
  const runPairs = await pairWithPreviousRuns(reader, filters, runs);
  const setupIds = runPairs.flat().map((run) => run.setupSnapshotId);
  const setups = await getSetupsById(reader, setupIds);
  const listChanges = ({ setupSnapshotId: previousId }, { setupSnapshotId: currentId }) =>
    previousId === currentId ? [] : listSetupChanges(setups.get(previousId), setups.get(currentId));
  return new Map(runPairs.map(([run, previousRun]) => [run.id, listChanges(previousRun, run)]));
};
