import { deleteDriver, listDrivers } from "../../../src/services/storage/driverRepository";
import { deleteRuns } from "../../../src/services/storage/runRepository";
import { deleteVehicle, listVehicles } from "../../../src/services/storage/vehicleRepository";
import { createBackupHarness } from "../../fixtures/backupHarness";
import { insertGarage, insertRun } from "../../fixtures/records";

let phone, spareGarage, runId, backupText;

const listNames = async (listRecords) =>
  (await phone.database.read(listRecords)).map(({ name }) => name);

beforeEach(async () => {
  phone = await createBackupHarness();
  runId = await insertRun(phone.database, await insertGarage(phone.database));
  spareGarage = await insertGarage(phone.database, { driverName: "Jo", vehicleName: "Spare" });
  backupText = await phone.createBackupText();
});

test("a deleted driver without runs does not return", async () => {
  await phone.database.write((transaction) => deleteDriver(transaction, spareGarage.driverId));

  await phone.restoreContent(backupText);

  expect(await listNames(listDrivers)).toEqual(["Alex"]);
});

test("a deleted vehicle without runs does not return", async () => {
  await phone.database.write((transaction) => deleteVehicle(transaction, spareGarage.vehicleId));

  await phone.restoreContent(backupText);

  expect(await listNames(listVehicles)).toEqual(["Blue Nova"]);
});

test("a deletion also wins over a later edit on another phone", async () => {
  await phone.database.write((transaction) => deleteVehicle(transaction, spareGarage.vehicleId));
  const backup = JSON.parse(backupText);
  backup.vehicles[1].updatedAt += 60_000;

  await phone.restoreContent(JSON.stringify(backup));

  expect(await listNames(listVehicles)).toEqual(["Blue Nova"]);
});

test("the preview counts a deleted run that will return", async () => {
  await phone.database.write((transaction) => deleteRuns(transaction, [runId]));

  expect(await phone.previewContent(backupText)).toMatchObject({ returningRunCount: 1 });
});

test("the preview on a new phone counts no run as returning", async () => {
  const newPhone = await createBackupHarness();

  expect(await newPhone.previewContent(backupText)).toMatchObject({ returningRunCount: 0 });
});
