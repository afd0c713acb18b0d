import { randomUUID } from "node:crypto";
import { setRunExcluded } from "../../../src/services/corrections/runCorrections";
import { correctRunSetup } from "../../../src/services/corrections/setupCorrection";
import { getVehiclePage } from "../../../src/services/garage/garageQueries";
import { buildSettingSweep } from "../../../src/services/garage/settingSweep";
import { applySetupChanges } from "../../../src/services/setups/setupValues";
import { openDatabase } from "../../../src/services/storage/database";
import { openSqlJsConnection } from "../../fakes/sqlJsConnection";
import { createBackupHarness } from "../../fixtures/backupHarness";
import { addStarterSettings, setSetupValue } from "../../fixtures/garageHarness";
import { insertGarage, insertRun, listAllRuns, openTestDatabase } from "../../fixtures/records";
import { buildPassSamples } from "../../fixtures/samples";

let phone;
let vehicleId;
let launchPower;

// Four passes each at 30, 32 and 34%. The change to 32% is not entered, and one pass on it spins.
beforeAll(async () => {
  let epochMs = Date.UTC(2027, 0, 9, 18);
  phone = await createBackupHarness(
    await openTestDatabase({ getEpochMs: () => (epochMs += 60_000) }),
  );
  const { database } = phone;
  const garage = await insertGarage(database);
  ({ vehicleId } = garage);
  [launchPower] = await addStarterSettings(database, vehicleId, ["Launch power"]);
  const insertPasses = async (peakGs) => {
    for (const peakG of peakGs)
      await insertRun(database, {
        ...garage,
        samples: buildPassSamples({ launchAt: epochMs, peakG }),
      });
  };

  await setSetupValue(database, { vehicleId, field: launchPower, value: 30 });
  await insertPasses([2.4, 2.41, 2.42, 2.43, 2.7, 2.71, 1.2, 2.72]);
  await setSetupValue(database, { vehicleId, field: launchPower, value: 34 });
  await insertPasses([2.55, 2.56, 2.57, 2.58]);

  const runs = await listAllRuns(database);
  const values = applySetupChanges(runs[4].setup, [{ field: launchPower, value: 32 }]);
  await database.write(async (transaction) => {
    await setRunExcluded(transaction, { runId: runs[6].id, isExcluded: true });
    await correctRunSetup(transaction, { runId: runs[4].id, values, isLastingChange: true });
  });
});

const reopenDatabase = async () => {
  const connection = await openSqlJsConnection(phone.connection.exportFile());
  return openDatabase({ connection, clock: phone.clock, createId: randomUUID });
};

const restoreOnNewPhone = async () => {
  const newPhone = await createBackupHarness();
  await newPhone.restoreContent(await phone.createBackupText());
  return newPhone.database;
};

test.each([
  ["a restore on a new phone", restoreOnNewPhone],
  ["a restart", reopenDatabase],
])("a corrected sweep names the quickest value after %s", async (_, loadDatabase) => {
  const database = await loadDatabase();

  const { trackPasses } = await database.read((reader) => getVehiclePage(reader, { vehicleId }));

  expect(buildSettingSweep(trackPasses, launchPower)).toMatchObject({
    points: [
      { value: 30, passes: expect.objectContaining({ length: 4 }) },
      { value: 32, passes: expect.objectContaining({ length: 3 }) },
      { value: 34, passes: expect.objectContaining({ length: 4 }) },
    ],
    quickest: { value: 32 },
  });
});
