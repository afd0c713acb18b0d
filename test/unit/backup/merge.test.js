import { RUN_TAGS } from "../../../src/constants/runTags";
import { SURFACES } from "../../../src/constants/tracks";
import { restoreBackup } from "../../../src/services/backup/restoreBackup";
import { listDrivers } from "../../../src/services/storage/driverRepository";
import { updateRecord } from "../../../src/services/storage/records";
import { getRunDetails, listSamples } from "../../../src/services/storage/runRepository";
import { RUNS } from "../../../src/services/storage/tables";
import { isStorageFullError } from "../../../src/utils/storageErrors";
import {
  createBackupHarness,
  ignoreProgress,
  readVersion1Fixture,
} from "../../fixtures/backupHarness";
import { dumpRecords } from "../../fixtures/racingHistory";
import { insertGarage } from "../../fixtures/records";

let phone;
let backup;

const restoreEditedBackup = () => phone.restoreContent(JSON.stringify(backup));
const getRun = (runId) => phone.database.read((reader) => getRunDetails(reader, runId));
const listActiveDriverNames = async ({ database }) =>
  (await database.read(listDrivers))
    .filter((driver) => driver.isActive)
    .map((driver) => driver.name);

/** Changes a backup record and moves its updatedAt by offsetMs. */
const editRecord = (record, offsetMs, fields) =>
  Object.assign(record, fields, { updatedAt: record.updatedAt + offsetMs });

const appendRecordCopy = (collectionName, fields) => {
  backup[collectionName].push({ ...backup[collectionName][0], ...fields });
  backup.recordCounts[collectionName] += 1;
};

beforeEach(async () => {
  phone = await createBackupHarness();
  backup = JSON.parse(readVersion1Fixture("backup.json"));
  await restoreEditedBackup();
});

test.each([
  ["a newer record replaces the local one", 1, "Renamed"],
  ["a record with the same updatedAt is ignored", 0, "Blue Nova"],
  ["an older record is ignored", -1, "Blue Nova"],
])("%s", async (_, offsetMs, expectedName) => {
  editRecord(backup.vehicles[0], offsetMs, { name: "Renamed" });

  await restoreEditedBackup();

  expect((await dumpRecords(phone.database)).vehicles).toMatchObject([{ name: expectedName }]);
});

test("the preview counts new, updated and unchanged records", async () => {
  editRecord(backup.runs[1], 1, { notes: "Edited" });
  appendRecordCopy("runs", { id: "new-1" });
  appendRecordCopy("runs", { id: "new-2" });

  const preview = await phone.previewContent(JSON.stringify(backup));

  expect(preview).toMatchObject({
    counts: { runs: { new: 2, updated: 1, unchanged: 3 } },
    changeCount: 3,
  });
});

test("an updated run replaces the local splits and samples", async () => {
  const run = editRecord(backup.runs[0], 1);
  Object.values(run.samples).forEach((values) => values.splice(5));

  await restoreEditedBackup();

  expect(await getRun(run.id)).toMatchObject({ finishElapsedMs: null, splits: [] });
  expect(await phone.database.read((reader) => listSamples(reader, run.id))).toHaveLength(5);
});

test("a newer failed copy never replaces a saved run", async () => {
  const run = editRecord(backup.runs[0], 1, {
    status: "failed",
    failureReason: "recordingMissing",
  });

  await restoreEditedBackup();

  expect(await getRun(run.id)).toMatchObject({ status: "saved" });
});

test("an older saved copy replaces a failed run", async () => {
  const run = editRecord(backup.runs[3], -1, { status: "saved", failureReason: null });

  await restoreEditedBackup();

  expect(await getRun(run.id)).toMatchObject({ status: "saved" });
});

describe("what the racer entered on a failed run", () => {
  const ENTRIES = {
    notes: "Spun off the line",
    tags: [Object.keys(RUN_TAGS)[0]],
    isExcluded: true,
    surface: Object.keys(SURFACES)[0],
    trackTemperatureC: 0,
    beamElapsedMs: 2170,
  };
  let failedRun;

  const updateRun = (fields) =>
    phone.database.write((transaction) => updateRecord(transaction, RUNS, failedRun.id, fields));
  const restoreCompleteCopy = (offsetMs, fields) => {
    const { id, updatedAt } = failedRun;
    backup.runs[3] = {
      ...backup.runs[0],
      id,
      updatedAt: updatedAt + offsetMs,
      notes: null,
      ...fields,
    };
    return restoreEditedBackup();
  };

  beforeEach(() => {
    failedRun = backup.runs[3];
  });

  test.each([
    ["an older", -1],
    ["a newer", 1e12],
  ])("stays when %s complete copy replaces it", async (_, offsetMs) => {
    await updateRun(ENTRIES);

    await restoreCompleteCopy(offsetMs);

    expect(await getRun(failedRun.id)).toMatchObject({ ...ENTRIES, status: "saved" });
  });

  test("includes a corrected driver", async () => {
    const { driverId } = await insertGarage(phone.database, { driverName: "Kim" });
    await updateRun({ driverId });

    await restoreCompleteCopy(-1);

    expect(await getRun(failedRun.id)).toMatchObject({ driver: { name: "Kim" }, status: "saved" });
  });

  test("reaches the phone's complete copy from a backup", async () => {
    const run = editRecord(backup.runs[1], 1, {
      status: "failed",
      failureReason: "recordingMissing",
      notes: "Bogged",
    });

    await restoreEditedBackup();

    expect(await getRun(run.id)).toMatchObject({ notes: "Bogged", status: "saved" });
  });
});

describe("exactly one driver is active", () => {
  test("when the phone and the backup each have their own", async () => {
    const otherPhone = await createBackupHarness();
    await insertGarage(otherPhone.database, { driverName: "Alex" });

    await otherPhone.restoreContent(JSON.stringify(backup));

    expect(await listActiveDriverNames(otherPhone)).toEqual(["Alex"]);
  });

  test("when the backup deletes the phone's active driver", async () => {
    appendRecordCopy("drivers", { id: "new-1", name: "Kim" });
    editRecord(backup.drivers[0], 1, { isActive: false, deletedAt: 1 });

    await restoreEditedBackup();

    expect(await listActiveDriverNames(phone)).toEqual(["Kim"]);
  });

  test("when each side deleted the other's active driver", async () => {
    editRecord(backup.drivers[0], 1, { isActive: false, deletedAt: 1 });
    editRecord(backup.drivers[1], -1, { isActive: true, deletedAt: null });

    await restoreEditedBackup();

    expect(await listActiveDriverNames(phone)).toEqual(["Zoë"]);
  });
});

describe("the database stays as it was", () => {
  let preview;
  let expectedRecords;

  beforeEach(async () => {
    editRecord(backup.drivers[0], 1, { name: "Renamed" });
    editRecord(backup.runs[0], 1, { notes: "Edited" });
    for (const id of ["new-1", "new-2", "new-3"]) appendRecordCopy("runs", { id });
    preview = await phone.previewContent(JSON.stringify(backup));
    expectedRecords = await dumpRecords(phone.database);
  });

  /** Restores after prepareAttempt(0), (1), ... until one succeeds. Returns the earlier errors. */
  const collectErrorsUntilSuccess = async (prepareAttempt) => {
    const errors = [];
    for (;;) {
      await prepareAttempt(errors.length);
      try {
        await restoreBackup(phone, preview, ignoreProgress);
        return errors;
      } catch (error) {
        errors.push(error);
        expect(await dumpRecords(phone.database)).toEqual(expectedRecords);
      }
    }
  };

  test("after a failure at any statement or file read", async () => {
    let remainingCallCount;
    const injectFailure = (target, methodName) => {
      const method = target[methodName];
      target[methodName] = (...parameters) =>
        remainingCallCount-- === 0
          ? Promise.reject(new Error(`Failed at ${parameters[0]}`))
          : method(...parameters);
    };
    injectFailure(phone.connection, "execAsync");
    injectFailure(phone.connection, "runAsync");
    injectFailure(preview.file, "readBytes");

    const errors = await collectErrorsUntilSuccess((callCount) => (remainingCallCount = callCount));

    expect(errors.length).toBeGreaterThan(30);
    expect(errors.at(-1).message).toBe("Failed at COMMIT");
  });

  test("after the disk fills at any page, and the error names the full disk", async () => {
    const { page_count: pageCount } = await phone.connection.getFirstAsync("PRAGMA page_count", []);

    const errors = await collectErrorsUntilSuccess((freePageCount) =>
      phone.connection.execAsync(`PRAGMA max_page_count = ${pageCount + freePageCount}`),
    );

    expect(errors.length).toBeGreaterThan(1);
    expect(errors.filter((error) => !isStorageFullError(error))).toEqual([]);
  });

  test("after SQLite rolls back by itself, and the original error is kept", async () => {
    phone.connection.runAsync = async () => {
      await phone.connection.execAsync("ROLLBACK");
      throw new Error("Error code 13: database or disk is full");
    };

    await expect(restoreBackup(phone, preview, ignoreProgress)).rejects.toThrow("disk is full");
    expect(await dumpRecords(phone.database)).toEqual(expectedRecords);
  });

  test("after a cancellation", async () => {
    const result = restoreBackup(phone, preview, () => Promise.reject(new Error("Cancelled")));

    await expect(result).rejects.toThrow("Cancelled");
    expect(await dumpRecords(phone.database)).toEqual(expectedRecords);
  });
});
