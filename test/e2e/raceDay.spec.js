import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { test } from "./appPage";
import { completeFirstRunPrerequisites } from "./racerSteps";

const CLOCK_SPEED = 30;
/** The opponent waits 15 simulated seconds for a commit that takes real time. */
const HEAD_TO_HEAD_CLOCK_SPEED = 3;

const waitForSlip = (app) => app.findButton("Run again").waitFor();

const startRun = async (app, modeLabel) => {
  await app.pressButton("Back");
  await app.pressButton(modeLabel);
  await app.pressButton("Start");
};

const repeatRun = async (app, repeatCount) => {
  for (let index = 0; index < repeatCount; index += 1) {
    const button = await app.findButton("Run again").elementHandle();
    await button.click();
    await button.waitForElementState("hidden");
    await waitForSlip(app);
  }
};

const tuneAndRun = async (app, pinion) => {
  await app.pressButton("Back");
  await app.pressButton("Test & Tune");
  await app.pressButton("Change setup");
  await app.pressButton(/^Pinion: /);
  await app.fillField("Pinion", pinion);
  await app.pressButton("Save");
  await app.pressButton("Start");
  await waitForSlip(app);
};

const exportRuns = async (app) => {
  await app.openTab("Driver");
  await app.pressButton("Export runs");
  const text = readFileSync(await app.downloadFile("Export CSV"), "utf8");
  await app.pressButton("Back");
  return text;
};

test("a race day of twenty passes survives a reload, a reset and a restore", async ({
  app,
  page,
}) => {
  await app.setClockSpeed(CLOCK_SPEED);

  await test.step("four Drag passes from a fresh install", async () => {
    await completeFirstRunPrerequisites(app);
    await app.pressButton("Start");
    await repeatRun(app, 3);
  });

  await test.step("three Test & Tune passes on each of two pinions", async () => {
    await tuneAndRun(app, "23T");
    await repeatRun(app, 2);
    await tuneAndRun(app, "24");
    await expect(app.findText("23 → 24T")).toBeVisible();
    await repeatRun(app, 2);
  });

  await test.step("Run again during a battery swap", async () => {
    await app.runScenario("Switched off");
    await app.pressButton("Run again");
    await app.waitForText("Logger not connected");
    await app.runScenario("Clear logger faults");
    await waitForSlip(app);
  });

  await test.step("a failed download that recovers", async () => {
    await app.runScenario("Refuses to connect");
    await repeatRun(app, 1);
    await expect(app.findText("The download didn't finish")).toBeVisible();
    await app.runScenario("Clear logger faults");
    await expect(app.findText("Good data")).toBeVisible();
  });

  await test.step("five Races by a second driver", async () => {
    await app.pressButton("Back");
    await app.pressButton("Driver: Alex");
    await app.pressButton("Add driver");
    await app.fillField("Name", "Jo");
    await app.pressButton("Save driver");
    await expect(app.findButton("Driver: Jo")).toBeVisible();
    await app.pressButton("Race");
    await app.pressButton("Start");
    await repeatRun(app, 4);
  });

  await test.step("a Head-to-Head race and its rematch", async () => {
    await app.setClockSpeed(HEAD_TO_HEAD_CLOCK_SPEED);
    for (const name of ["Back", "Head-to-Head", "Join", "Race Sam #7", "Start"])
      await app.pressButton(name);
    await repeatRun(app, 1);
    await expect(app.findText("Saved on both phones")).toBeVisible();
    await app.setClockSpeed(CLOCK_SPEED);
  });

  await test.step("a Speed Run, shared as an image", async () => {
    await startRun(app, "Speed Run");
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
    for (const index of [3, 4]) await page.getByRole("checkbox").nth(index).click();
    await app.pressButton("Compare");
    await expect(page.getByRole("radio", { name: "Time gap" })).toBeVisible();
    await app.pressButton("Back");
    await app.pressButton("Done");
  });

  await test.step("a backup, a reset and a restore", async () => {
    const expectedCsv = await exportRuns(app);
    expect(expectedCsv.match(/,good,/g)).toHaveLength(20);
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
    expect(await exportRuns(app)).toBe(expectedCsv);
  });
});
