import { getPassNumbers } from "../../../src/services/storage/historyRepository";
import { insertGarage, insertRun, openTestDatabase } from "../../fixtures/records";

let database;
let garage;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
  garage = await insertGarage(database);
});

const addRun = async (localTime, fields) => {
  const startedAt = new Date(localTime).getTime();
  return { id: await insertRun(database, { ...garage, startedAt, ...fields }), startedAt };
};

const readPassNumbers = async (runs) => {
  const passNumbers = await database.read((reader) => getPassNumbers(reader, runs));
  return runs.map((run) => passNumbers.get(run.id));
};

test("pass numbers restart at local midnight", async () => {
  const runs = [
    await addRun("2026-11-01T00:00"),
    await addRun("2026-11-01T23:59"),
    await addRun("2026-11-02T00:00"),
  ];

  expect(await readPassNumbers(runs)).toEqual([1, 2, 1]);
});

test("a pass number counts the runs of other vehicles and drivers", async () => {
  const otherGarage = await insertGarage(database, { driverName: "Jo", vehicleName: "Red Arrow" });
  await addRun("2026-11-01T18:00", otherGarage);
  const run = await addRun("2026-11-01T19:00");

  expect(await readPassNumbers([run])).toEqual([2]);
});
