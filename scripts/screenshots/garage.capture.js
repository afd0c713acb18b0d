import { loadDemoSeason, test } from "./captureTest";
import { runWithBlockedDatabase } from "./simulation";

test("a first vehicle", async ({ app, capture, names }) => {
  await app.openTab("Garage");
  await app.waitForText("Your garage is empty");
  await capture("garage-empty");
  await app.pressButton("Add vehicle");
  await capture("vehicle-editor-new", { maxPageCount: 1 });
  await app.fillField("Pinion", "23,5");
  await app.fillField("Spur", "84T");
  await app.fillField("Weight, g", "2.14");
  await app.pressButton("Save vehicle");
  await capture("vehicle-editor-errors");
  await app.pressButton("Back");
  await capture("vehicle-editor-discard", { maxPageCount: 1 });
  await app.pressButton("Keep editing");
  await app.fillField("Name", names.vehicleName);
  await app.fillField("Pinion", "23T");
  await app.fillField("Weight, g", "2.14 kg");
  await app.fillField("Notes", "Wheelie bar 4 mm off the ground, 35 wt oil in the rear shocks.");
  await app.pressButton("Save vehicle");
  await app.waitForText("No runs yet");
  await capture("garage-first-vehicle");
  await app.pressButton(/No runs yet/);
  await app.waitForText("No counted passes yet");
  await capture("vehicle-no-passes");
  await app.pressButton("Delete vehicle");
  await capture("vehicle-delete", { maxPageCount: 1 });
});

test("a season's vehicles", async ({ app, capture, page }) => {
  const vehicleCards = page.getByRole("button", { name: /Best ET/ });
  await loadDemoSeason(app);
  await app.openTab("Garage");
  await app.waitForText("Selected");
  await capture("garage");
  await vehicleCards.nth(1).click();
  await app.waitForText("Fastest Speed Run");
  await capture("vehicle-speed-runs");
  await app.pressButton("Edit vehicle");
  await app.waitForText("Save vehicle");
  await capture("vehicle-editor");
  await app.pressButton("Back");
  await app.pressButton("Back");
  await vehicleCards.first().click();
  await app.waitForText("Setup history");
  await capture("vehicle", { maxPageCount: 6 });
  await page.getByRole("img", { name: /^Chart of ET by/ }).click();
  await capture("vehicle-sweep-cursor", { maxPageCount: 1 });
  await app.pressButton("ET by Launch power");
  await capture("vehicle-plot-options", { maxPageCount: 1 });
  await app.chooseOption("Slipper");
  await capture("vehicle-sweep-one-value", { maxPageCount: 1 });
  await app.pressButton("ET by Slipper");
  await app.chooseOption("Pass");
  await page.getByRole("img", { name: /^Chart of the last/ }).click();
  await capture("vehicle-trend-cursor", { maxPageCount: 1 });
  await app.pressButton(/^Track: /);
  await app.chooseOption("Old Airfield");
  await capture("vehicle-other-track", { maxPageCount: 1 });
  await app.pressButton(/^Use again/);
  await capture("setup-use-again", { maxPageCount: 1 });
});

test("slow queries", async ({ app, capture, page }) => {
  await runWithBlockedDatabase(page, async () => {
    for (const tabName of ["History", "Garage", "Driver"]) {
      await app.openTab(tabName);
      await app.waitForText("Loading…");
      await capture(`${tabName.toLowerCase()}-loading`, { maxPageCount: 1 });
    }
  });
});

test("a failed query", async ({ app, capture, page }) => {
  await page.evaluate(() => {
    globalThis.slipline.services.database.read = () => Promise.reject(new Error("disk I/O error"));
  });
  await app.openTab("Garage");
  await app.waitForText("Try again");
  await capture("garage-error");
  await app.openTab("Driver");
  await capture("driver-tab-error", { maxPageCount: 1 });
});

test("a first driver and the settings", async ({ app, capture, names }) => {
  await app.openTab("Driver");
  await app.waitForText("No drivers yet");
  await capture("driver-tab-empty", { maxPageCount: 1 });
  await app.pressButton("Add driver");
  await app.pressButton("Save driver");
  await capture("driver-editor-errors");
  await app.fillField("Name", names.driverName);
  await app.fillField("Racing number", "#707X");
  await app.pressButton("Save driver");
  await app.pressButton(/0 passes/);
  await capture("driver-profile-no-passes");
  await app.pressButton("Back");

  const sheetLabels = { units: /^Units/, "text-size": /^Text size/, sound: /^Sound and voice/ };
  for (const [sheetName, label] of Object.entries(sheetLabels)) {
    await app.pressButton(label);
    await capture(`settings-${sheetName}`, { maxPageCount: 1 });
    await app.pressButton("Close");
  }
});
