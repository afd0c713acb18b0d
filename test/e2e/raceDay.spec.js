import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import Papa from "papaparse";
import { test } from "./appPage";
import { completeFirstRunPrerequisites } from "./racerSteps";

const CLOCK_SPEED = 30;
/** The opponent waits 15 simulated seconds for a commit that takes real time. */
const HEAD_TO_HEAD_CLOCK_SPEED = 3;
const HANDS_FREE_PASS_COUNT = 10;
const BEAM_OFFSET_SECONDS = 0.05;

/** Returns the time zone in which it is noon now. Etc/GMT+5 is 5 hours behind UTC. */
const getNoonTimeZone = () => {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? "" : "+"}${offsetHours}`;
};

const waitForSlip = (app) => app.findButton("Run again").waitFor();

const openPreflight = async (app, modeLabel) => {
  await app.pressButton("Back");
  await app.pressButton(modeLabel);
};

/** Presses a button that replaces the current slip, and waits for the next one. */
const recordNextRun = async (app, buttonName) => {
  const previousSlipButton = await app.findButton("Run again").elementHandle();
  await app.pressButton(buttonName);
  await previousSlipButton.waitForElementState("hidden");
  await waitForSlip(app);
};

/**
 * Resolves, with the clock paused, once runCount runs are saved. It pauses inside the page, so that
 * the number of hands-free passes does not depend on the test's latency.
 */
const pauseAfterSavedRuns = (page, runCount) =>
  page.evaluate((expectedRunCount) => {
    const { clock, services } = globalThis.slipline;
    const savedRunIds = new Set();
    return new Promise((resolve) => {
      const unsubscribe = services.recordingService.subscribe(({ outcome, run }) => {
        if (outcome === "saved") savedRunIds.add(run.id);
        if (savedRunIds.size < expectedRunCount) return;
        unsubscribe();
        clock.setSpeed(0);
        resolve();
      });
    });
  }, runCount);

const enterTrackSlip = async (app) => {
  await app.pressButton("Track slip, Add ET");
  const timedText = await app.findText(/^Slipline timed /).textContent();
  const beamSeconds = Number(timedText.match(/\d\.\d{3}/)[0]) + BEAM_OFFSET_SECONDS;
  await app.fillField("ET on the track’s slip, s", beamSeconds.toFixed(3));
  await app.pressButton("Save ET");
  await app.findButton(/^Track slip, \d/).waitFor();
};

/** Resolves to the CSV's rows, oldest first, as objects keyed by column header. */
const exportRuns = async (app) => {
  await app.openTab("Driver");
  await app.pressButton("Export runs");
  const text = readFileSync(await app.downloadFile("Export CSV"), "utf8");
  await app.pressButton("Back");
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
};

/** Returns the non-empty cells of a column. */
const listCells = (rows, header) => rows.map((row) => row[header]).filter(Boolean);

// Pass numbers restart at local midnight.
test.use({ timezoneId: getNoonTimeZone() });

test("a race day of twenty passes survives a reload, a reset and a restore", async ({
  app,
  page,
}) => {
  await app.setClockSpeed(CLOCK_SPEED);

  await test.step("ten hands-free Drag passes from a fresh install", async () => {
    await completeFirstRunPrerequisites(app);
    await app.toggleSwitch("Hands-free");
    await Promise.all([pauseAfterSavedRuns(page, HANDS_FREE_PASS_COUNT), app.pressButton("Start")]);
    await expect(app.findText(`Pass ${HANDS_FREE_PASS_COUNT}`)).toBeVisible();
    await app.pressButton("Finish");
    await app.setClockSpeed(CLOCK_SPEED);
  });

  await test.step("a Test & Tune pass with a custom setting, on a named track", async () => {
    for (const name of ["Test & Tune", "Change setup", "Add setting"]) await app.pressButton(name);
    await page.getByRole("checkbox", { name: "Launch power" }).click();
    await app.pressButton("Add 1 setting");
    await app.pressButton(/^Launch power: /);
    await app.fillField("Launch power", "32 %");
    await app.pressButton("Save");
    await app.toggleSwitch("Hands-free");
    await app.pressButton("Start");
    await app.pressButton(/^Name this track/);
    await app.fillField("Track name", "Mill Road");
    await app.pressButton("Save");
    await enterTrackSlip(app);
  });

  await test.step("Change, + and Save and run", async () => {
    await app.pressButton("Change setup");
    await app.pressButton("Increase launch power");
    await recordNextRun(app, "Save and run");
    await expect(app.findText(/Launch power 32 → 34%/)).toBeVisible();
    await enterTrackSlip(app);
  });

  await test.step("Run again during a battery swap", async () => {
    await app.runScenario("Switched off");
    await app.pressButton("Run again");
    await app.waitForText("Logger not connected");
    await app.runScenario("Clear logger faults");
    await enterTrackSlip(app);
  });

  await test.step("a failed download that recovers", async () => {
    await app.runScenario("Refuses to connect");
    await recordNextRun(app, "Run again");
    await expect(app.findText("The download didn't finish")).toBeVisible();
    await app.runScenario("Clear logger faults");
    await expect(app.findText("Good data")).toBeVisible();
  });

  await test.step("a pass with a finding, which is then excluded", async () => {
    await app.runScenario("Raises its nose");
    await recordNextRun(app, "Run again");
    await expect(app.findText(/^Nose up \d+° at/)).toBeVisible();
    await app.toggleSwitch("Count this pass");
    await expect(app.findText("Not counted")).toBeVisible();
  });

  await test.step("two Races on a dial, by a second driver", async () => {
    await app.pressButton("Back");
    await app.pressButton("Driver: Alex");
    await app.pressButton("Add driver");
    await app.fillField("Name", "Jo");
    await app.pressButton("Save driver");
    await expect(app.findButton("Driver: Jo")).toBeVisible();
    await app.pressButton("Race");
    await app.pressButton("Dial-in, No dial");
    await expect(app.findText(/Mill Road’s beams, dial/)).toBeVisible();
    await app.pressButton(/^Your dial/);
    await app.fillField("Your dial, s", "2,9");
    await app.pressButton("Use 2.90");
    await app.pressButton("Start");
    await recordNextRun(app, "Run again");
    await expect(app.findText("BREAKOUT")).toBeVisible();
  });

  await test.step("a Head-to-Head race and its rematch", async () => {
    await app.setClockSpeed(HEAD_TO_HEAD_CLOCK_SPEED);
    for (const name of ["Back", "Head-to-Head", "Join", "Race Sam #7", "Start"])
      await app.pressButton(name);
    await recordNextRun(app, "Run again");
    await expect(app.findText("Saved on both phones")).toBeVisible();
    await app.setClockSpeed(CLOCK_SPEED);
  });

  await test.step("a Speed Run, shared as an image", async () => {
    await openPreflight(app, "Speed Run");
    await app.pressButton("Start");
    await app.waitForText(/^Max while in range · ([3-9]\d|\d{3}) s$/);
    await app.pressButton("Stop");
    await app.pressButton("Share");
    await app.setClockSpeed(1);
    expect(readFileSync(await app.downloadFile("Share image")).toString("ascii", 1, 4)).toBe("PNG");
  });

  await test.step("a comparison from History after a reload", async () => {
    await app.openApp();
    await app.openTab("History");
    await app.pressButton("Select");
    for (const name of [/^Pass 11, /, /^Pass 12, /])
      await page.getByRole("checkbox", { name }).click();
    await app.pressButton("Compare");
    await expect(app.findText("Setup differences")).toBeVisible();
    await app.pressButton("Back");
    await app.pressButton("Done");
  });

  const exportedRows = await test.step("an export of everything that was entered", async () => {
    const rows = await exportRuns(app);
    expect(listCells(rows, "Data quality")).toEqual(Array(20).fill("good"));
    expect(listCells(rows, "Track")).toEqual(Array(20).fill("Mill Road"));
    expect(listCells(rows, "Launch power (%)")).toEqual(["32", ...Array(9).fill("34")]);
    expect(listCells(rows, "Track slip ET (s)")).toHaveLength(3);
    expect(listCells(rows, "Dial (s)")).toEqual(["2.9", "2.9"]);
    expect(rows.filter((row) => row.Counted === "false")).toEqual([rows[14]]);
    return rows;
  });

  await test.step("a backup, a reset and a restore", async () => {
    await app.pressButton(/^Backup & Restore/);
    const backupPath = await app.downloadFile("Create backup");

    for (const name of ["Scenarios", "Reset the install", "Finish later"])
      await app.pressButton(name);
    await expect(app.findButton("Add your first driver")).toBeVisible();
    await app.openTab("Driver");
    await app.pressButton(/^Backup & Restore/);
    await app.chooseFile("Choose backup file", backupPath);
    await app.pressButton("Restore backup");
    await app.waitForText("Backup restored");

    await app.openApp();
    expect(await exportRuns(app)).toEqual(exportedRows);
    await app.openTab("History");
    await expect(app.findButton(/^Pass 15, .*, Not counted, Nose up/)).toBeVisible();
  });
});
