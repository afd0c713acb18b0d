import { createBackupHarness } from "../../fixtures/backupHarness";
import { buildSessionSamples, formatRaceBoxCsv } from "../../fixtures/logFiles";
import { importLogText } from "../../fixtures/logImports";
import { createRaceHarness } from "../../fixtures/raceHarness";
import { dumpRecords } from "../../fixtures/racingHistory";
import { insertGarage, openTestDatabase } from "../../fixtures/records";

// These tests fail when a feature starts to store a value that the backup's schemas reject.

const restoreOnNewPhone = async (database) => {
  const source = await createBackupHarness({ database });
  const target = await createBackupHarness();
  await target.restoreContent(await source.createBackupText());
  return dumpRecords(target.database);
};

test("a recorded Head-to-Head race is restored unchanged", async () => {
  const race = await createRaceHarness();
  await race.startRace();
  await race.waitUntilClosed();
  const { database } = race.guest.services;

  const records = await restoreOnNewPhone(database);

  expect(records.h2hSessions).toMatchObject([{ state: "complete" }]);
  expect(records).toEqual(await dumpRecords(database));
});

test("an imported log is restored unchanged", async () => {
  const { database } = await openTestDatabase();
  const text = formatRaceBoxCsv(buildSessionSamples([2.6, 2.2]));
  await importLogText(database, text, await insertGarage(database));

  const records = await restoreOnNewPhone(database);

  expect(records.runs).toHaveLength(2);
  expect(records).toEqual(await dumpRecords(database));
});
