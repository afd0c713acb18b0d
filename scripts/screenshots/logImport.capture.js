import { completeFirstRunPrerequisites } from "../../test/e2e/racerSteps";
import {
  buildSessionSamples,
  formatDragSessionCsv,
  formatRaceBoxCsv,
  LOG_START_AT,
  TIME_FORMATTERS,
} from "../../test/fixtures/logFiles";
import { buildPassSamples } from "../../test/fixtures/samples";
import { test } from "./captureTest";
import { runWithBlockedDatabase } from "./simulation";

const PASS_INTERVAL_MS = 240_000;
const SESSION_CSV = formatRaceBoxCsv(
  [{ peakG: 2.5, hasDriveBack: true }, { brakeAtM: 8 }, { peakG: 2.7 }].flatMap((options, index) =>
    buildPassSamples({ ...options, launchAt: LOG_START_AT + index * PASS_INTERVAL_MS }),
  ),
);

const chooseFile = (app, buttonName, text) =>
  app.chooseFile(buttonName, {
    name: "RaceBox Track Session on 15-08-2026.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });

const openImport = async (app) => {
  await app.openTab("Driver");
  await app.pressButton("Import a log");
};

const subscribeFromImport = async (app) => {
  await app.pressButton("See the plans");
  await app.pressButton("Subscribe");
};

test("import a file", async ({ app, page, capture, names }) => {
  await openImport(app);
  await capture("import-locked");
  await subscribeFromImport(app);
  await app.waitForText("Bring your old passes");
  await capture("import-start");

  await runWithBlockedDatabase(page, async () => {
    await chooseFile(app, "Choose a file", SESSION_CSV);
    await app.waitForText("Timing the log");
    await capture("import-timing");
  });
  await app.pressButton("Driver, Add driver");
  await app.fillField("Name", names.driverName);
  await app.pressButton("Save driver");
  await app.pressButton("Vehicle, Add vehicle");
  await app.fillField("Name", names.vehicleName);
  await app.pressButton("Save vehicle");
  await app.chooseOption("Meters");
  await capture("import-preview");

  await runWithBlockedDatabase(page, async () => {
    await app.pressButton("Import 2 passes");
    await capture("import-saving");
  });
  await app.waitForText("2 passes imported");
  await capture("import-done");

  await chooseFile(app, "Import another log", SESSION_CSV);
  await app.waitForText("4 passes found");
  await capture("import-already-saved");
  await app.chooseOption("Speed Run");
  await app.waitForText("3 Speed Runs found");
  await capture("import-speed-run");

  await app.pressButton("Back");
  await app.openTab("Garage");
  await app.pressButton(/Best ET/);
  await app.waitForText("Imported, setup unknown");
  await capture("vehicle-imported");
});

test("import an incomplete or invalid file", async ({ app, page, capture }) => {
  const samples = buildSessionSamples();
  await openImport(app);
  await subscribeFromImport(app);

  await chooseFile(
    app,
    "Choose a file",
    formatRaceBoxCsv(samples, { formatTime: () => "8/15/2026 14:52" }),
  );
  await app.waitForText("The times have lost their fractions of a second");
  await capture("import-refused");

  await chooseFile(
    app,
    "Choose another file",
    formatRaceBoxCsv(samples.slice(0, 100)).replace("Speed", "KPH"),
  );
  await app.waitForText("No passes in this log");
  await capture("import-no-passes");

  const dragRuns = [0, 400, 0].map((skippedMs, index) => {
    const launchAt = LOG_START_AT + index * PASS_INTERVAL_MS;
    const brakeOptions = index === 2 ? { brakeAtM: 8 } : {};
    return buildPassSamples({ launchAt, ...brakeOptions }).filter(
      ({ tMs }) => tMs >= launchAt + skippedMs,
    );
  });
  await chooseFile(app, "Choose another file", formatDragSessionCsv(dragRuns));
  await app.waitForText("2 passes found");
  await capture("import-untimed");

  const undatedCsv = formatRaceBoxCsv(samples, {
    formatTime: TIME_FORMATTERS.elapsed,
    formatCoordinate: () => "",
  });
  await chooseFile(app, "Choose another file", undatedCsv);
  await app.chooseOption("km/h");
  await app.fillField("Date", "1/2/2026");
  await app.findText("When was this recorded?").click();
  await capture("import-questions");

  await page.evaluate(() => {
    globalThis.slipline.services.files.pickFile = async () => ({
      size: 1,
      readBytes: () => new Promise(() => {}),
    });
  });
  await app.pressButton("Choose another file");
  await app.waitForText("Reading the log");
  await capture("import-reading");
});

test("import from the logger", async ({ app, page, capture, names }) => {
  await app.runScenario("Holds other recordings");
  await app.runScenario("Drops mid-download");
  await completeFirstRunPrerequisites(app, names);
  await app.pressButton("Start");
  await app.waitForText("Import them");

  await app.setClockSpeed(0);
  await app.pressButton("Import them");
  await capture("import-logger-reading");
  await app.setClockSpeed(1);
  await app.waitForText("The download stopped");
  await capture("import-logger-failed");

  await page.waitForFunction(() => globalThis.slipline.services.loggerService.getUsableLoggerId());
  await app.pressButton("Try again");
  await app.waitForText("2 passes found");
  await capture("import-logger-preview");
  await app.pressButton("Import 2 passes");
  await app.waitForText("Preflight");
});
