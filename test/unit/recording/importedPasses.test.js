import { createArmedRun, failRun, finalizeRun } from "../../../src/services/recording/runLifecycle";
import { saveLogger } from "../../../src/services/storage/loggerRepository";
import { insertRunRecords, updateRunNotes } from "../../../src/services/storage/runRepository";
import { SAMPLES as SAMPLES_TABLE } from "../../../src/services/storage/tables";
import { buildRoundTripLegs } from "../../fixtures/driving";
import { formatRaceBoxCsv, LOG_START_AT } from "../../fixtures/logFiles";
import { importLogText, listTextCandidates } from "../../fixtures/logImports";
import { insertGarage, listAllRuns, openTestDatabase } from "../../fixtures/records";
import { buildRestLeg, sampleLegs } from "../../fixtures/samples";

const SAMPLES = sampleLegs([buildRestLeg(2400), ...buildRoundTripLegs(), ...buildRoundTripLegs()], {
  startAt: LOG_START_AT,
});

const insertFailedRun = (database, garage, liveSamples = []) =>
  database.write(async (transaction) => {
    const logger = await saveLogger(transaction, { id: "micro", name: "Micro", firmware: "3.3" });
    const fields = { ...garage, mode: "testTune", loggerId: logger.id, armedAt: LOG_START_AT };
    const { id: runId } = await createArmedRun(transaction, fields);
    await insertRunRecords(transaction, SAMPLES_TABLE, runId, liveSamples);
    await failRun(transaction, { runId, failureReason: "downloadFailed" });
    return runId;
  });

test("a pass is not already saved when only a failed run holds its top speed", async () => {
  const { database } = await openTestDatabase();
  await insertFailedRun(database, await insertGarage(database), SAMPLES.slice(0, 150));

  const [candidate] = await listTextCandidates(database, formatRaceBoxCsv(SAMPLES));

  expect(candidate.status).toBe("new");
});

describe("a failed run completes after its two passes and drives back were imported", () => {
  let failedRunId, runs;

  beforeAll(async () => {
    const { database } = await openTestDatabase();
    const garage = await insertGarage(database);
    failedRunId = await insertFailedRun(database, garage);
    const [runId] = await importLogText(database, formatRaceBoxCsv(SAMPLES), garage);
    await database.write(async (transaction) => {
      await updateRunNotes(transaction, { runId, notes: "Cold track" });
      const appRecording = { runId: failedRunId, state: "armed" };
      await finalizeRun(transaction, { appRecording, samples: SAMPLES });
    });
    runs = await listAllRuns(database);
  });

  test("no pass is doubled", () => {
    expect(runs).toHaveLength(4);
  });

  test("the recorded run replaces its import, and keeps that one's note", () => {
    expect(runs.filter(({ notes }) => notes === "Cold track")).toMatchObject([
      { id: failedRunId, mode: "testTune", status: "saved" },
    ]);
  });
});
