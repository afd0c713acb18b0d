import { readFileSync } from "node:fs";
import { loadDemoSeason, scrollToRow, test } from "./captureTest";
import { runWithBlockedDatabase } from "./simulation";

const VERSION_1_BACKUP = readFileSync("test/fixtures/version1/backup.json", "utf8");

const REFUSED_FILES = [
  ["not-backup", "Time,Speed", "This isn't a Slipline backup"],
  ["truncated", VERSION_1_BACKUP.slice(0, 9000), "This backup is cut short"],
  [
    "newer",
    VERSION_1_BACKUP.replace('"schemaVersion":1', '"schemaVersion":99'),
    "This backup needs a newer Slipline",
  ],
  [
    "invalid",
    VERSION_1_BACKUP.replace('"mode":"race"', '"mode":"drift"'),
    "This backup is damaged",
  ],
];

const chooseFile = (app, buttonName, text) =>
  app.chooseFile(buttonName, {
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });

/** A task waits on the clock at each progress report, so a paused clock holds its screen. */
const captureProgress = async ({ app, capture }, buttonName, name) => {
  await app.setClockSpeed(0);
  await app.pressButton(buttonName);
  await app.waitForText("Keep Slipline open until this finishes.");
  await capture(name);
  await app.setClockSpeed(1);
};

const simulateFullStorage = (page) =>
  page.evaluate(() => {
    const rejectWrite = () => Promise.reject(new Error("No space left on device"));
    Object.assign(globalThis.slipline.services.files, {
      createOutputFile: rejectWrite,
      shareViewImage: rejectWrite,
    });
  });

test("restoring on a fresh install", async ({ app, page, capture }) => {
  await app.openTab("Driver");
  await app.pressButton("Export runs");
  await app.waitForText("No runs to export");
  await capture("export-empty");
  await app.pressButton("Back");
  await app.pressButton(/^Backup & Restore/);
  await app.waitForText("Nothing to back up yet");
  await capture("backup-empty");

  for (const [name, text, title] of REFUSED_FILES) {
    await chooseFile(app, /^Choose (backup|another) file$/, text);
    await app.waitForText(title);
    await capture(`restore-${name}`);
  }

  await chooseFile(app, "Choose another file", VERSION_1_BACKUP);
  await app.waitForText("Ready to merge");
  await capture("restore-preview");
  await captureProgress({ app, capture }, "Restore backup", "restore-progress");
  await app.waitForText("Backup restored");
  await capture("restore-done");
  await app.pressButton("Back");
  await chooseFile(app, "Choose backup file", VERSION_1_BACKUP);
  await app.waitForText("Nothing to restore");
  await capture("restore-unchanged");

  await app.pressButton("Done");
  await page.evaluate(() =>
    globalThis.slipline.services.database.write((transaction) =>
      transaction.run("DELETE FROM runs WHERE mode = 'race'"),
    ),
  );
  await chooseFile(app, "Choose backup file", VERSION_1_BACKUP);
  await app.waitForText("Deleted runs will return");
  await capture("restore-returning");
});

test("backing up and exporting a season", async ({ app, page, capture }) => {
  await loadDemoSeason(app);
  await app.openTab("Driver");
  await app.pressButton("Export runs");
  await app.waitForText("In each row");
  await capture("export");
  await captureProgress({ app, capture }, "Export CSV", "export-progress");
  await app.waitForText("In each row");
  await app.pressButton("Back");

  await app.pressButton(/^Backup & Restore/);
  await app.waitForText("No backup yet");
  await capture("backup-none");
  await captureProgress({ app, capture }, "Create backup", "backup-progress");
  await app.waitForText("Backup created");
  await capture("backup-created");

  await simulateFullStorage(page);
  await app.pressButton("Create backup");
  await app.waitForText("This phone's storage is full");
  await capture("backup-storage-full");
});

test("sharing each kind of image", async ({ app, page, capture }) => {
  const openShare = async (rowName, runCount = 1) => {
    await app.pressButton("Select");
    const row = page.getByRole("checkbox", { name: rowName, checked: false }).first();
    for (let index = 0; index < runCount; index += 1) {
      await scrollToRow(page, row);
      await row.click();
    }
    await app.pressButton("Share");
    await app.waitForText("Share image");
  };
  const captureShare = async (name, rowName, runCount) => {
    await openShare(rowName, runCount);
    await capture(`share-${name}`);
    await app.pressButton("Back");
    await app.pressButton(/^(Cancel|Done)$/);
  };

  await loadDemoSeason(app);
  await app.openTab("History");
  await captureShare("comparison", /Race|Drag|Head|Won/, 4);
  await captureShare("pass", /\ss, .*Personal best/);
  await captureShare("dual-slip", /Won vs Sam/);
  await captureShare("red-light", /Red light/);
  await captureShare("incomplete", /Incomplete/);
  await openShare(/Speed Run/);
  await capture("share-speed-run");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    app.pressButton("Share image"),
  ]);
  await download.saveAs(`screenshots/${test.info().project.name}/share-file.png`);
  await simulateFullStorage(page);
  await app.pressButton("Share image");
  await app.waitForText("This phone's storage is full");
  await capture("share-storage-full", { maxPageCount: 1 });
});

test("a share image that loads slowly", async ({ app, page, capture }) => {
  await loadDemoSeason(app);
  await app.openTab("History");
  await app.pressButton("Select");
  await page
    .getByRole("checkbox", { name: /, Race, / })
    .first()
    .click();
  await runWithBlockedDatabase(page, async () => {
    await app.pressButton("Share");
    await page.getByRole("heading", { name: "Share", exact: true }).waitFor();
    await capture("share-loading");
  });
  await app.waitForText("Share image");
});
