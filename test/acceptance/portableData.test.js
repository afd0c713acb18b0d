import { act, screen, within } from "@testing-library/react-native";
import Papa from "papaparse";
import { updateRecord } from "../../src/services/storage/records";
import { RUNS } from "../../src/services/storage/tables";
import { saveTrackDetails } from "../../src/services/tracks/trackDetails";
import { readVersion1Fixture } from "../fixtures/backupHarness";
import { dumpRecords, insertRacingHistory } from "../fixtures/racingHistory";
import { insertGarage, insertRun, listAllRuns } from "../fixtures/records";
import { buildPassSamples, buildSpeedRunSamples } from "../fixtures/samples";
import {
  advanceTime,
  findLabel,
  findText,
  firePress,
  openTab,
  pressButton,
  renderApp,
  renderFreshInstall,
  runTask,
  waitUntil,
} from "./renderApp";

const openBackupScreen = async () => {
  await openTab("Driver");
  await pressButton(/^Backup & Restore/);
};

const previewBackup = async ({ files }, content) => {
  files.setPickedFile("backup.json", content);
  await openBackupScreen();
  await pressButton("Choose backup file");
};

const waitForSharedFile = ({ files }) => waitUntil(() => files.sharedFiles.pop());

test("check 8: with an expired subscription, 10 runs export, compare and share", async () => {
  const { services } = await renderApp();
  await runTask(async () => {
    const run = { ...(await insertGarage(services.database)), samples: buildPassSamples() };
    for (let index = 0; index < 10; index += 1) await insertRun(services.database, run);
    await services.entitlementService.purchasePlan("monthly");
    await services.subscriptionService.expireSubscription();
  });
  const getEntitlement = jest.spyOn(services.subscriptionService, "getEntitlement");

  await openTab("Driver");
  await findText(/expired/i);
  await pressButton("Export runs");
  await pressButton("Export CSV");
  const csvFile = await waitForSharedFile(services);
  expect(Papa.parse(csvFile.text, { header: true, skipEmptyLines: true }).data).toHaveLength(10);

  await pressButton("Back");
  await openTab("History");
  await pressButton("Select");
  for (const index of [0, 1]) firePress(screen.getAllByRole("checkbox")[index]);
  await pressButton("Compare");
  expect(await findLabel(/^132 ft\. A: 2\.15\d\. B: 2\.15\d/)).toBeOnTheScreen();

  await pressButton("Share");
  await pressButton("Share image");
  expect((await waitForSharedFile(services)).name).toBe("slipline-comparison-2027-01-09-1200.png");
  expect(getEntitlement).not.toHaveBeenCalled();
});

test("check 9: a backup restores every record on a fresh install", async () => {
  const { services: oldServices } = await renderApp();
  await runTask(() => insertRacingHistory(oldServices.database));
  await openBackupScreen();
  await pressButton("Create backup");
  const backupFile = await waitForSharedFile(oldServices);
  screen.unmount();

  const { services } = await renderFreshInstall();
  await previewBackup(services, backupFile.text);
  await findLabel(/^Runs: 4\snew, 0\supdated, 0\sunchanged$/);
  await pressButton("Restore backup");
  await pressButton("Open History");

  expect(await findText(/Won vs Sam/)).toBeOnTheScreen();
  expect(await dumpRecords(services.database)).toEqual(await dumpRecords(oldServices.database));
});

test("the Driver tab dates a backup only once it was created", async () => {
  const { services } = await renderApp();
  await runTask(() => insertGarage(services.database));
  await openBackupScreen();

  services.files.setWriteError(new Error("No space left on device"));
  await pressButton("Create backup");
  await findText("This phone's storage is full");
  expect(screen.getByText("No backup yet")).toBeOnTheScreen();

  services.files.setWriteError(null);
  await pressButton("Create backup");
  await findText("Backup created");
  await pressButton("Back");
  expect(await findLabel("Backup & Restore, Jan 9")).toBeOnTheScreen();
});

test("Cancel returns a restore to its preview and saves nothing", async () => {
  const { services } = await renderApp();
  await previewBackup(services, readVersion1Fixture("backup.json"));
  await findText("Ready to merge");
  let releaseDatabase;
  services.database.read(() => new Promise((resolve) => (releaseDatabase = resolve)));

  await pressButton("Restore backup");
  await pressButton("Cancel");
  await act(async () => releaseDatabase());

  expect(await findText("Ready to merge")).toBeOnTheScreen();
  expect(await listAllRuns(services.database)).toEqual([]);
});

test("the second tap of a double tap neither cancels a restore nor hides its result", async () => {
  const { services } = await renderApp();
  await previewBackup(services, readVersion1Fixture("backup.json"));

  const position = { pageX: 195, pageY: 790 };

  await pressButton("Restore backup", position);
  await pressButton(/^(Cancel|Open History)$/, position);

  expect(await findText("Backup restored")).toBeOnTheScreen();
});

test("a double tap on Export CSV shares one file", async () => {
  const { services } = await renderApp();
  await runTask(async () => insertRun(services.database, await insertGarage(services.database)));
  await openTab("Driver");
  await pressButton("Export runs");
  const position = { pageX: 195, pageY: 790 };

  await pressButton("Export CSV", position);
  await pressButton(/^(Cancel|Export CSV)$/, position);
  await advanceTime(1000);

  expect(services.files.sharedFiles).toHaveLength(1);
});

test("a Speed Run's coordinates are in its samples CSV, and its image has neither them nor its track", async () => {
  const { services } = await renderApp();
  await runTask(async () => {
    const garage = await insertGarage(services.database);
    const samples = buildSpeedRunSamples({ intervalMs: 200 });
    const runId = await insertRun(services.database, { ...garage, mode: "speedRun", samples });
    await services.database.write((transaction) =>
      saveTrackDetails(transaction, { runId, name: "Mill Road" }),
    );
  });
  await openTab("History");
  await pressButton("Select");
  firePress(screen.getByRole("checkbox"));

  await pressButton("Share");
  await pressButton("Export samples");

  const image = within(screen.getByTestId("sharedImage"));
  expect(image.getByText("Slipline")).toBeOnTheScreen();
  expect(image.queryByText(/35\.2|97\.4|Mill Road/)).toBeNull();
  expect(image.queryByLabelText(/route/i)).toBeNull();
  expect((await waitForSharedFile(services)).text).toContain(",35.2,-97.4,");
});

test("a run whose analysis failed still exports its samples", async () => {
  const { services } = await renderApp();
  await runTask(async () => {
    const runId = await insertRun(services.database, await insertGarage(services.database));
    await services.database.write((transaction) =>
      updateRecord(transaction, RUNS, runId, { status: "failed", failureReason: "analysisFailed" }),
    );
  });
  await openTab("History");
  await pressButton(/^Pass 1,/);
  await pressButton("Share");

  await pressButton("Export samples");

  expect((await waitForSharedFile(services)).text).toContain(",35.2,-97.4,");
});
