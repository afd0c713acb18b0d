import { failRun } from "../../../src/services/recording/runLifecycle";
import { createRecord } from "../../../src/services/storage/records";
import { insertRunRecords } from "../../../src/services/storage/runRepository";
import { RUNS, SAMPLES } from "../../../src/services/storage/tables";
import { getCurrentSetup } from "../../../src/services/storage/vehicleRepository";
import { insertGarage, listAllRuns, openTestDatabase } from "../../fixtures/records";
import { buildPassSamples } from "../../fixtures/samples";

test("a failed run is not timed across a gap in its live samples", async () => {
  const { database } = await openTestDatabase();
  const garage = await insertGarage(database);
  const liveSamples = buildPassSamples({ launchAt: 10_000 }).filter(
    ({ tMs }) => tMs < 10_600 || tMs > 12_000,
  );

  await database.write(async (transaction) => {
    const setup = await getCurrentSetup(transaction, garage.vehicleId);
    const fields = { mode: "drag", status: "recording", startedAt: 0, setupSnapshotId: setup.id };
    const run = await createRecord(transaction, RUNS, { ...garage, ...fields });
    await insertRunRecords(transaction, SAMPLES, run.id, liveSamples);
    await failRun(transaction, { runId: run.id, failureReason: "downloadFailed" });
  });

  expect(await listAllRuns(database)).toMatchObject([{ quality: "incomplete", splits: [] }]);
});
