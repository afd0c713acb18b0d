import { correctRunEntry } from "../../../src/services/corrections/runCorrections";
import { correctRunSetup } from "../../../src/services/corrections/setupCorrection";
import { resolveSetupId } from "../../../src/services/setups/historicalSetup";
import { selectRecords } from "../../../src/services/storage/records";
import { SETUP_SNAPSHOTS } from "../../../src/services/storage/tables";
import { createVehicle, updateVehicle } from "../../../src/services/storage/vehicleRepository";
import { dumpRecords } from "../../fixtures/racingHistory";
import { insertGarage, insertRun, listAllRuns, openTestDatabase } from "../../fixtures/records";

let database;
let garage;

const insertPasses = async (passCount, fields) => {
  for (let index = 0; index < passCount; index += 1)
    await insertRun(database, { ...garage, samples: [], ...fields });
};

const savePinion = (pinion, id = garage.vehicleId) =>
  database.write((transaction) => updateVehicle(transaction, { id, pinion }));

const correctPinion = async (runIndex, pinion, { isLastingChange }) => {
  const run = (await listAllRuns(database))[runIndex];
  const values = { ...run.setup, pinion };
  await database.write((transaction) =>
    correctRunSetup(transaction, { runId: run.id, values, isLastingChange }),
  );
};

/** Returns the pinion of each run and of each known snapshot, oldest first. */
const listPinions = async () => {
  const snapshots = await database.read((reader) =>
    selectRecords(reader, SETUP_SNAPSHOTS, "WHERE isUnknown = 0 ORDER BY createdAt"),
  );
  return {
    runs: (await listAllRuns(database)).map((run) => run.setup.pinion),
    snapshots: snapshots.map((snapshot) => snapshot.pinion),
  };
};

// The vehicle starts on pinion 23, and each write is one minute after the previous one.
beforeEach(async () => {
  let epochMs = Date.UTC(2027, 0, 9);
  ({ database } = await openTestDatabase({ getEpochMs: () => (epochMs += 60_000) }));
  garage = await insertGarage(database);
});

test("a forgotten change moves the later passes and the vehicle's tune", async () => {
  await insertPasses(3);

  await correctPinion(1, 25, { isLastingChange: true });

  expect(await listPinions()).toEqual({ runs: [23, 25, 25], snapshots: [23, 25] });
});

test("a forgotten change ends at the next change that was entered", async () => {
  await insertPasses(3);
  await savePinion(27);
  await insertPasses(1);

  await correctPinion(1, 25, { isLastingChange: true });

  expect(await listPinions()).toEqual({ runs: [23, 25, 25, 27], snapshots: [23, 25, 27] });
});

test("a change that was entered a pass late takes that pass, without a new snapshot", async () => {
  await insertPasses(2);
  await savePinion(25);

  await correctPinion(1, 25, { isLastingChange: true });

  expect(await listPinions()).toEqual({ runs: [23, 25], snapshots: [23, 25] });
});

test("correcting one pass leaves the later passes and the vehicle's tune", async () => {
  await insertPasses(3);

  await correctPinion(1, 25, { isLastingChange: false });

  expect(await listPinions()).toEqual({ runs: [23, 25, 23], snapshots: [23, 25, 23] });
});

test("correcting only the newest pass leaves the vehicle's tune", async () => {
  await insertPasses(1);

  await correctPinion(0, 25, { isLastingChange: false });

  expect(await listPinions()).toEqual({ runs: [25], snapshots: [23, 25, 23] });
});

test("a second correction of a pass replaces the first as the vehicle's tune", async () => {
  await insertPasses(2);
  await correctPinion(0, 52, { isLastingChange: true });

  await correctPinion(0, 25, { isLastingChange: true });

  expect(await listPinions()).toEqual({ runs: [25, 25], snapshots: [23, 52, 25] });
});

test("imported passes of an unknown setup can be given one", async () => {
  const setupSnapshotId = await database.write((transaction) =>
    resolveSetupId(transaction, garage.vehicleId, 1000),
  );
  for (const startedAt of [1000, 2000]) await insertPasses(1, { setupSnapshotId, startedAt });

  await correctPinion(0, 20, { isLastingChange: true });

  expect(await listPinions()).toEqual({ runs: [20, 20], snapshots: [20, 23] });
});

test("a correction to the same values writes nothing", async () => {
  await insertPasses(2);
  const records = await dumpRecords(database);

  await correctPinion(0, 23, { isLastingChange: false });

  expect(await dumpRecords(database)).toEqual(records);
});

test("a pass that moves to another vehicle takes that vehicle's setup of the time", async () => {
  const vehicle = await database.write((transaction) =>
    createVehicle(transaction, { name: "Red Arrow", pinion: 30 }),
  );
  const runId = await insertRun(database, { ...garage, samples: [] });
  await savePinion(31, vehicle.id);

  await database.write((transaction) =>
    correctRunEntry(transaction, { runId, driverId: garage.driverId, vehicleId: vehicle.id }),
  );

  expect(await listAllRuns(database)).toMatchObject([
    { vehicle: { name: "Red Arrow" }, setup: { pinion: 30 } },
  ]);
});
