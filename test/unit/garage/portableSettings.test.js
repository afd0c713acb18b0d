import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import {
  describeSetupCoverage,
  listSetupDifferences,
} from "../../../src/services/comparison/setupDifferences";
import { createRunsCsv } from "../../../src/services/export/exportService";
import { getVehiclePage } from "../../../src/services/garage/garageQueries";
import { updateCustomSetting } from "../../../src/services/storage/customSettingRepository";
import { openDatabase } from "../../../src/services/storage/database";
import { getVehicle } from "../../../src/services/storage/vehicleRepository";
import { UNIT_SYSTEMS } from "../../../src/utils/units";
import { openSqlJsConnection } from "../../fakes/sqlJsConnection";
import { createVirtualClock } from "../../fakes/virtualClock";
import {
  createBackupHarness,
  ignoreProgress,
  readVersion1Fixture,
} from "../../fixtures/backupHarness";
import { addStarterSettings, setSetupValue } from "../../fixtures/garageHarness";
import { dumpRecords } from "../../fixtures/racingHistory";
import { insertGarage, insertRun, listAllRuns } from "../../fixtures/records";

let phone;
let garage;

beforeEach(async () => {
  phone = await createBackupHarness();
  garage = await insertGarage(phone.database);
});

const addSetting = async ({ database }, label, value, vehicleId = garage.vehicleId) => {
  const [field] = await addStarterSettings(database, vehicleId, [label]);
  await setSetupValue(database, { vehicleId, field, value });
  return field;
};

const renameSetting = ({ database }, { id }, label) =>
  database.write((transaction) => updateCustomSetting(transaction, { id, label }));

const restoreOnNewPhone = async (text) => {
  const newPhone = await createBackupHarness();
  await newPhone.restoreContent(text);
  return newPhone;
};

describe("a backup", () => {
  beforeEach(async () => {
    await addSetting(phone, "Launch power", 32);
    await addSetting(phone, "Tire prep", "Two coats");
  });

  test("restores every setting and value", async () => {
    const newPhone = await restoreOnNewPhone(await phone.createBackupText());

    expect(await dumpRecords(newPhone.database)).toEqual(await dumpRecords(phone.database));
  });

  test("with reordered keys still pools the runs of its setups", async () => {
    await insertRun(phone.database, garage);
    const backup = JSON.parse(await phone.createBackupText());
    const setup = backup.setupSnapshots.at(-1);
    setup.customValues = Object.fromEntries(Object.entries(setup.customValues).reverse());

    const { database } = await restoreOnNewPhone(JSON.stringify(backup));

    const { setupHistory } = await database.read((reader) => getVehiclePage(reader, garage));
    expect(setupHistory[0].runCount).toBe(1);
  });

  test.each([
    [{ "number:%:launch power": "32" }, "backupInvalidValue"],
    [{ "number:%:missing": 32 }, "backupDanglingReference"],
  ])("with customValues=%j is rejected as %s", async (customValues, code) => {
    const backup = JSON.parse(await phone.createBackupText());
    backup.setupSnapshots.at(-1).customValues = customValues;

    await expect(phone.previewContent(JSON.stringify(backup))).rejects.toMatchObject({ code });
  });
});

describe("a restore between two phones that share a vehicle", () => {
  let otherPhone;

  const mergeLabels = async () => {
    await phone.restoreContent(await otherPhone.createBackupText());
    const { setup } = await phone.database.read((reader) => getVehicle(reader, garage.vehicleId));
    return setup.settings.map(({ label }) => label);
  };

  beforeEach(async () => {
    otherPhone = await restoreOnNewPhone(await phone.createBackupText());
  });

  test("keeps the settings of both", async () => {
    await addSetting(phone, "Launch power", 32);
    await addSetting(otherPhone, "Slipper", 4);

    expect(await mergeLabels()).toEqual(["Launch power", "Slipper"]);
  });

  test("joins a setting that both added, under its newest name", async () => {
    await addSetting(phone, "Launch power", 32);
    await renameSetting(otherPhone, await addSetting(otherPhone, "Launch power", 36), "Punch");

    expect(await mergeLabels()).toEqual(["Punch"]);
  });

  test("numbers two different settings with one name", async () => {
    await addSetting(phone, "Launch power", 32);
    await renameSetting(
      otherPhone,
      await addSetting(otherPhone, "Current limit", 200),
      "Launch power",
    );

    expect(await mergeLabels()).toEqual(["Launch power", "Launch power (2)"]);
  });
});

describe("the runs CSV", () => {
  const exportRows = async () => {
    const file = await createRunsCsv(phone, {
      units: UNIT_SYSTEMS.imperial,
      reportProgress: ignoreProgress,
    });
    await file.share();
    return Papa.parse(phone.files.sharedFiles.at(-1).text, { header: true, skipEmptyLines: true })
      .data;
  };

  test("has one column for a setting of two vehicles, empty before it existed", async () => {
    const otherGarage = await insertGarage(phone.database, { vehicleName: "Red Arrow" });
    await insertRun(phone.database, { ...garage, startedAt: 1 });
    await addSetting(phone, "Launch power", 32);
    await addSetting(phone, "Launch power", 40, otherGarage.vehicleId);
    await insertRun(phone.database, { ...garage, startedAt: 2 });
    await insertRun(phone.database, { ...otherGarage, startedAt: 3 });

    expect((await exportRows()).map((row) => row["Launch power (%)"])).toEqual(["", "32", "40"]);
  });

  test.each([
    ['=SUM(A1), "x"', '\'=SUM(A1), "x"'],
    ["Driver", "Driver (2)"],
  ])("writes the name %j as the header %j", async (label, header) => {
    await renameSetting(phone, await addSetting(phone, "Tire prep", "+2 coats"), label);
    await insertRun(phone.database, garage);

    expect((await exportRows())[0][header]).toBe("'+2 coats");
  });
});

describe("Compare", () => {
  const buildRun = (setup) => ({ vehicleId: "nova", vehicle: { name: "Blue Nova" }, setup });
  const UNKNOWN_RUN = buildRun({ isUnknown: true });
  const KNOWN_RUN = buildRun({ pinion: 23 });

  test("lists a custom setting that differs", async () => {
    const field = await addSetting(phone, "Launch power", 32);
    await insertRun(phone.database, garage);
    await setSetupValue(phone.database, { vehicleId: garage.vehicleId, field, value: 36 });
    await insertRun(phone.database, garage);

    expect(listSetupDifferences(await listAllRuns(phone.database))).toMatchObject([
      { label: "Launch power", values: [{ text: "32%" }, { text: "36%" }] },
    ]);
  });

  test.each([
    ["The setups of these imported runs are unknown.", [UNKNOWN_RUN, UNKNOWN_RUN]],
    ["The setup of imported run B is unknown.", [KNOWN_RUN, UNKNOWN_RUN]],
    ["None. Every run used the same setup.", [KNOWN_RUN, KNOWN_RUN]],
  ])("says %j", (expectedText, runs) => {
    expect(describeSetupCoverage(runs, ["A", "B"])).toBe(expectedText);
  });

  test("shows no difference from an unknown setup", () => {
    expect(listSetupDifferences([KNOWN_RUN, UNKNOWN_RUN])).toEqual([]);
  });
});

describe("version 1 notes", () => {
  const NOTES = ["Launch 32%", "Launch 36%\nTrès collant"];

  const migrateDatabase = async () => {
    const connection = await openSqlJsConnection(readVersion1Fixture("database.sqlite"));
    await connection.runAsync("UPDATE setupSnapshots SET notes = IIF(pinion = 23, ?, ?)", NOTES);
    await connection.runAsync("UPDATE vehicles SET notes = ?", [NOTES[1]]);
    return openDatabase({ connection, clock: createVirtualClock(), createId: randomUUID });
  };

  const restoreBackup = async () => {
    const backup = JSON.parse(readVersion1Fixture("backup.json"));
    for (const [index, notes] of NOTES.entries()) backup.setupSnapshots[index].notes = notes;
    backup.vehicles[0].notes = NOTES[1];
    return (await restoreOnNewPhone(JSON.stringify(backup))).database;
  };

  test.each([
    ["database", migrateDatabase],
    ["backup", restoreBackup],
  ])("of a %s stay on the vehicle and on each setup", async (_, loadDatabase) => {
    const database = await loadDatabase();
    const [{ vehicleId }] = await listAllRuns(database);

    expect(await database.read((reader) => getVehiclePage(reader, { vehicleId }))).toMatchObject({
      vehicle: { notes: NOTES[1] },
      setupHistory: [{ setup: { notes: NOTES[1] } }, { setup: { notes: NOTES[0] } }],
    });
  });
});
