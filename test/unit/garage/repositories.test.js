import {
  activateDriver,
  createDriver,
  deleteDriver,
  listDrivers,
} from "../../../src/services/storage/driverRepository";
import { selectRecords } from "../../../src/services/storage/records";
import { SETUP_SNAPSHOTS } from "../../../src/services/storage/tables";
import {
  deleteVehicle,
  listVehicles,
  reuseSetup,
} from "../../../src/services/storage/vehicleRepository";
import { createGarageHarness } from "../../fixtures/garageHarness";
import { listAllRuns } from "../../fixtures/records";

let garage;

beforeEach(async () => {
  garage = await createGarageHarness();
});

const runMutation = (mutate, input) =>
  garage.database.write((transaction) => mutate(transaction, input));

const listRecords = (table) =>
  garage.database.read((reader) => selectRecords(reader, table, "ORDER BY rowid"));

describe("vehicles", () => {
  test("saving without a setup change creates no snapshot", async () => {
    await garage.editVehicle({ name: "Renamed", pinion: 23, tire: null });

    expect(await listRecords(SETUP_SNAPSHOTS)).toHaveLength(1);
  });

  test("reusing a setup appends a copy, including its blank fields", async () => {
    const [firstSetup] = await listRecords(SETUP_SNAPSHOTS);
    await garage.editVehicle({ pinion: 24, tire: "Soft", weightGrams: 2200 });

    await runMutation(reuseSetup, firstSetup);

    expect(await listRecords(SETUP_SNAPSHOTS)).toMatchObject([
      { pinion: 23, tire: null, weightGrams: 2140 },
      { pinion: 24, tire: "Soft", weightGrams: 2200 },
      { pinion: 23, tire: null, weightGrams: 2140 },
    ]);
  });

  test.each(["saved", "failed", "recording"])(
    "deleting a vehicle with a %s run is soft",
    async (status) => {
      await garage.insertResult({ status });

      await runMutation(deleteVehicle, garage.vehicleId);

      expect(await garage.database.read(listVehicles)).toEqual([]);
      expect(await listAllRuns(garage.database)).toMatchObject([
        { vehicle: { name: "Blue Nova" }, setup: { pinion: 23 } },
      ]);
    },
  );
});

describe("drivers", () => {
  test("deleting the active driver is rejected", async () => {
    await expect(runMutation(deleteDriver, garage.driverId)).rejects.toMatchObject({
      code: "driverIsActive",
    });
  });

  test("deleting a driver with a run is soft", async () => {
    await garage.insertResult();
    await runMutation(activateDriver, (await runMutation(createDriver, { name: "Jo" })).id);

    await runMutation(deleteDriver, garage.driverId);

    expect(await garage.database.read(listDrivers)).toMatchObject([{ name: "Jo" }]);
    expect(await listAllRuns(garage.database)).toMatchObject([{ driver: { name: "Alex" } }]);
  });
});
