import { loadDemoSeason, test } from "./captureTest";

const FIRST_PAGE = { maxPageCount: 1 };

test("the tune sheet from a slip", async ({ app, capture }) => {
  await loadDemoSeason(app);
  await app.pressButton(/Last pass/);
  await app.findButton("Run again").waitFor();
  await capture("slip-action-bar", FIRST_PAGE);
  await app.pressButton("Change setup");
  await app.pressButton("Increase launch power");
  await capture("tune-sheet");
  await app.pressButton(/^Slipper: /);
  await app.fillField("Slipper", "4 mm");
  await app.pressButton("Save and run");
  await capture("tune-sheet-error", FIRST_PAGE);
  await app.pressButton(/^Slipper: /);
  await app.fillField("Slipper", "4 1/4");
  await capture("tune-sheet-typing", FIRST_PAGE);
  await app.pressButton("Close");
  await capture("tune-sheet-unsaved", FIRST_PAGE);
  await app.pressButton("Rename or hide settings");
  await app.pressButton("Edit Turbo timing");
  await capture("tune-setting-editor", FIRST_PAGE);
  await app.pressButton("Hide from the tune sheet");
  await app.waitForText("Hidden");
  await capture("tune-setting-list", { maxPageCount: 2 });
});

test("a vehicle's first settings", async ({ app, capture, page }) => {
  await loadDemoSeason(app);
  await app.openTab("Garage");
  await page
    .getByRole("button", { name: /Best ET/ })
    .last()
    .click();
  await app.pressButton("Change setup");
  await capture("tune-sheet-no-settings", FIRST_PAGE);
  await app.pressButton("Add setting");
  await page.getByRole("checkbox", { name: "Launch power" }).click();
  await capture("tune-add-settings", { maxPageCount: 2 });
  await app.pressButton("Add 1 setting");
  await app.pressButton("Add setting");
  await app.pressButton("New setting");
  await app.fillField("Name", "launch power");
  await app.fillField("Step", "0");
  await app.pressButton("Save setting");
  await capture("tune-setting-errors", FIRST_PAGE);
  await app.fillField("Name", "Rear shock oil weight, left and right ok");
  await app.fillField("Unit", "cSt");
  await app.fillField("Step", "50");
  await app.pressButton("Save setting");
  await app.waitForText("Just added");
  await capture("tune-sheet-just-added", FIRST_PAGE);
});
