import { expect } from "@playwright/test";
import { loadDemoSeason, scrollToRow, test as captureTest } from "./captureTest";
import { runWithBlockedDatabase } from "./simulation";

const LONG_PRESS_MS = 900;

/** Adds `history`, which opens History on the demo season. */
const test = captureTest.extend({
  history: async ({ app, page }, provideFixture) => {
    await loadDemoSeason(app);
    await app.openTab("History");
    await app.waitForText("Today");

    await provideFixture({
      findRow: (name) => page.getByRole("button", { name }).first(),
      toggleRows: async (...rowIndexes) => {
        for (const rowIndex of rowIndexes) await page.getByRole("checkbox").nth(rowIndex).click();
      },
      applyFilter: async (chipLabel, optionName) => {
        await app.pressButton(chipLabel);
        await app.chooseOption(optionName);
      },
    });
  },
});

test("empty History", async ({ app, capture }) => {
  await app.openTab("History");
  await app.waitForText("No runs yet — record your first pass.");
  await capture("history-empty");
});

test("History and its filters", async ({ app, capture, history, names, page }) => {
  await capture("history");
  await scrollToRow(page, page.getByText(/^Old Airfield · /));
  await capture("history-second-page", { maxPageCount: 1 });
  await history.applyFilter("All modes", "Speed Run");
  await capture("history-filtered");
  await app.pressButton("Vehicles");
  await capture("history-filter-sheet");
  await app.chooseOption(names.vehicleName);
  await app.waitForText("No runs match these filters");
  await capture("history-no-matches");
});

test("History of one vehicle, track and date", async ({ app, capture, history, names, page }) => {
  await history.applyFilter("Vehicles", names.vehicleName);
  await capture("history-vehicle", { maxPageCount: 1 });
  await app.pressButton("Tracks");
  await capture("history-track-sheet", { maxPageCount: 1 });
  await app.chooseOption("Old Airfield");
  await app.waitForText(/^Old Airfield · /);
  await capture("history-track", { maxPageCount: 1 });
  await app.pressButton("Clear filter: Old Airfield");
  await app.pressButton("Jump to a date");
  await app.pressButton("Previous year");
  await expect(app.findButton("Previous month")).toBeDisabled();
  await capture("history-calendar", { maxPageCount: 1 });
  await page
    .getByRole("button", { name: /day, \w+ \d+, \d{4}$/ })
    .first()
    .click();
  await app.findButton(/^Clear filter: Up to/).waitFor();
  await capture("history-jump", { maxPageCount: 1 });
  await page
    .getByRole("button", { name: /select the whole day$/ })
    .first()
    .click();
  await capture("history-day-selected", { maxPageCount: 1 });
});

test("History when the database fails", async ({ app, capture, history, page }) => {
  await page.evaluate(() => {
    globalThis.slipline.services.database.read = () =>
      Promise.reject(new Error("Injected failure"));
  });
  await history.applyFilter("All modes", "Drag");
  await app.waitForText("This didn't load");
  await capture("history-error");
});

test("a slip that loads slowly and is then deleted", async ({ app, capture, history, page }) => {
  await runWithBlockedDatabase(page, async () => {
    await history.findRow(/, Race, /).click();
    await capture("slip-loading");
  });
  await page.evaluate(() =>
    globalThis.slipline.services.database.write((transaction) =>
      transaction.run("DELETE FROM runs"),
    ),
  );
  await app.waitForText("Run deleted");
  await capture("slip-deleted");
});

test("selecting runs", async ({ app, capture, history, page }) => {
  await history.findRow(/, Race, /).click({ delay: LONG_PRESS_MS });
  await expect(page.getByRole("checkbox").first()).toBeChecked();
  await history.toggleRows(2);
  await capture("history-selection", { maxPageCount: 1 });
  await history.toggleRows(1, 3, 4);
  await capture("history-selection-fifth", { maxPageCount: 1 });
  await app.pressButton("Delete");
  await capture("history-delete", { maxPageCount: 1 });
});
