import { randomUUID } from "node:crypto";
import { buildRunSummary } from "../../../src/services/headToHead/runSummary";
import { getHistoryPage } from "../../../src/services/history/historyQueries";
import { openDatabase } from "../../../src/services/storage/database";
import { listTracks } from "../../../src/services/storage/trackRepository";
import { openSqlJsConnection } from "../../fakes/sqlJsConnection";
import { createVirtualClock } from "../../fakes/virtualClock";
import { readVersion1Fixture } from "../../fixtures/backupHarness";
import { buildPassSamples } from "../../fixtures/samples";
import { createTrackHarness } from "../../fixtures/trackRuns";

let phone;

beforeEach(async () => {
  phone = await createTrackHarness();
});

test.each([
  [[0, 195], 1],
  [[0, 205], 2],
  [[0, 195, 205], 1],
  [[0, 5000, 20], 2],
])("runs that start %j m north form %i tracks", async (distancesM, trackCount) => {
  for (const [offsetHours, northM] of distancesM.entries())
    await phone.insertPass({ northM, offsetHours });

  expect(await phone.loadTracks()).toHaveLength(trackCount);
});

test("a run without a position has no track", async () => {
  const runId = await phone.insertPass({ samples: [] });

  expect((await phone.loadRun(runId)).track).toBeNull();
});

test("a run with latitudes but no longitudes has no track", async () => {
  const samples = buildPassSamples().map((sample) => ({ ...sample, lon: null }));

  const runId = await phone.insertPass({ samples });

  expect((await phone.loadRun(runId)).track).toBeNull();
});

test("a later run at a named track takes its name", async () => {
  await phone.saveDetails(await phone.insertPass(), { name: "Mill Road" });

  const runId = await phone.insertPass({ northM: 40, offsetHours: 48 });

  expect((await phone.loadRun(runId)).track.name).toBe("Mill Road");
});

test("History filters by track", async () => {
  const runId = await phone.insertPass();
  await phone.insertPass({ northM: 5000, offsetHours: 1 });
  const filters = { trackId: (await phone.loadRun(runId)).trackId };

  const page = await phone.database.read((reader) => getHistoryPage(reader, { filters }));

  expect(page).toMatchObject({ runs: [{ id: runId }], days: [{ runCount: 1 }] });
});

test("the summary for an opponent holds no track", async () => {
  const runId = await phone.insertPass();
  await phone.saveDetails(runId, { name: "Mill Road" });

  const summaryText = JSON.stringify(buildRunSummary(await phone.loadRun(runId)));

  expect(summaryText).not.toMatch(/Mill Road|track|"lat"|"lon"/i);
});

describe("the migration of version 1 runs", () => {
  const listMigratedTracks = async (sampleAssignment) => {
    const connection = await openSqlJsConnection(readVersion1Fixture("database.sqlite"));
    await connection.execAsync(
      `UPDATE samples SET ${sampleAssignment} WHERE runId IN (SELECT id FROM runs WHERE mode = 'speedRun')`,
    );
    const clock = createVirtualClock();
    const database = await openDatabase({ connection, clock, createId: randomUUID });
    return database.read(listTracks);
  };

  test("groups them by where they started", async () => {
    expect(await listMigratedTracks("lat = lat + 1")).toHaveLength(2);
  });

  test("skips a run without longitudes", async () => {
    expect(await listMigratedTracks("lon = NULL")).toHaveLength(1);
  });
});

test("a restore groups the runs of a version 1 backup", async () => {
  await phone.restoreContent(readVersion1Fixture("backup.json"));

  expect(await phone.loadTracks()).toHaveLength(1);
});

test("a restore on a new phone keeps the name and the conditions", async () => {
  const runId = await phone.insertPass();
  await phone.saveDetails(runId, {
    name: "Mill Road",
    surface: "prepped",
    trackTemperatureC: -2.5,
  });
  const newPhone = await createTrackHarness();

  await newPhone.restoreContent(await phone.createBackupText());

  expect(await newPhone.loadRun(runId)).toMatchObject({
    track: { name: "Mill Road" },
    surface: "prepped",
    trackTemperatureC: -2.5,
  });
});

describe.each([
  ["before", -24],
  ["after", 24],
])("when another phone first raced the same track %s this one", (_, offsetHours) => {
  let otherPhone;
  let runId;
  let otherRunId;

  const restoreOtherPhone = async () => phone.restoreContent(await otherPhone.createBackupText());

  beforeEach(async () => {
    otherPhone = await createTrackHarness();
    runId = await phone.insertPass();
    otherRunId = await otherPhone.insertPass({ northM: 60, offsetHours });
  });

  test("a restore leaves one track, with the name that it was given", async () => {
    await phone.saveDetails(runId, { name: "Mill Road" });

    await restoreOtherPhone();

    expect(await phone.loadTracks()).toMatchObject([{ name: "Mill Road" }]);
  });

  test("a later rename on the other phone wins the next restore", async () => {
    await phone.saveDetails(runId, { name: "Mill Road" });
    await restoreOtherPhone();
    await otherPhone.saveDetails(otherRunId, { name: "The Mill" });
    await otherPhone.saveDetails(otherRunId, { name: "Old Mill" });

    await restoreOtherPhone();

    expect(await phone.loadTracks()).toMatchObject([{ name: "Old Mill" }]);
  });

  test("a second restore finds nothing to change", async () => {
    await otherPhone.saveDetails(otherRunId, { name: "Mill Road" });
    await restoreOtherPhone();

    const preview = await phone.previewContent(await otherPhone.createBackupText());

    expect(preview.changeCount).toBe(0);
  });

  test("a new run joins the merged track", async () => {
    await restoreOtherPhone();

    await phone.insertPass({ northM: 0, offsetHours: 48 });
    await phone.insertPass({ northM: 60, offsetHours: 49 });

    expect(await phone.loadTracks()).toHaveLength(1);
  });
});
