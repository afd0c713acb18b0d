import { openDatabase } from "../../../src/services/storage/database";
import { createDriver, listDrivers } from "../../../src/services/storage/driverRepository";
import { getBestRun } from "../../../src/services/storage/personalBests";
import { deleteRuns } from "../../../src/services/storage/runRepository";
import { openSqlJsConnection } from "../../fakes/sqlJsConnection";
import { readVersion1Fixture } from "../../fixtures/backupHarness";
import { insertGarage, insertRun, openTestDatabase } from "../../fixtures/records";
import { buildPassSamples } from "../../fixtures/samples";

test("a failed transaction changes nothing", async () => {
  const { database } = await openTestDatabase();

  const result = database.write(async (transaction) => {
    await createDriver(transaction, { name: "Alex" });
    throw new Error("Injected failure");
  });

  await expect(result).rejects.toThrow("Injected failure");
  expect(await database.read(listDrivers)).toEqual([]);
});

test("text that looks like SQL is stored as text", async () => {
  const { database } = await openTestDatabase();

  await insertGarage(database, { driverName: "'); DROP TABLE runs; --" });

  expect(await database.read(listDrivers)).toMatchObject([{ name: "'); DROP TABLE runs; --" }]);
});

test("foreign keys reject a run of an unknown driver", async () => {
  const { database } = await openTestDatabase();
  const garage = await insertGarage(database);

  await expect(insertRun(database, { ...garage, driverId: "unknown" })).rejects.toThrow(
    "FOREIGN KEY",
  );
});

test("deleting a run deletes its samples", async () => {
  const { database } = await openTestDatabase();
  const runId = await insertRun(database, await insertGarage(database));

  await database.write((transaction) => deleteRuns(transaction, [runId]));

  expect(await database.read((reader) => reader.getAll("SELECT * FROM samples"))).toEqual([]);
});

test("a degraded run never holds the personal best", async () => {
  const { database } = await openTestDatabase();
  const garage = await insertGarage(database);
  const goodRunId = await insertRun(database, garage);

  await insertRun(database, {
    ...garage,
    samples: buildPassSamples({ peakG: 4 }).toSpliced(80, 3),
  });

  expect(
    await database.read((reader) => getBestRun(reader, { ...garage, mode: "drag" })),
  ).toMatchObject({ id: goodRunId });
});

test("the earlier of two equal runs holds the personal best", async () => {
  const { database } = await openTestDatabase();
  const garage = await insertGarage(database);
  await insertRun(database, { ...garage, startedAt: 2000 });
  const earlierRunId = await insertRun(database, { ...garage, startedAt: 1000 });

  const bestRun = await database.read((reader) => getBestRun(reader, { ...garage, mode: "drag" }));

  expect(bestRun.id).toBe(earlierRunId);
});

test("a database from a newer release is refused", async () => {
  const { connection, clock } = await openTestDatabase();
  await connection.execAsync("PRAGMA user_version = 99");

  await expect(openDatabase({ connection, clock })).rejects.toMatchObject({
    code: "databaseTooNew",
  });
});

test("a version 1 database migrates to the schema of a fresh install", async () => {
  const readSchema = (connection) =>
    connection.getAllAsync("SELECT sql FROM sqlite_schema ORDER BY name", []);
  const { connection: freshConnection, clock } = await openTestDatabase();
  const connection = await openSqlJsConnection(readVersion1Fixture("database.sqlite"));

  await openDatabase({ connection, clock });

  expect(await readSchema(connection)).toEqual(await readSchema(freshConnection));
});
