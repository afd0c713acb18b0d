import { loadDemoSeason, test as captureTest } from "./captureTest";

/** Adds `history`, which opens History on the demo season. */
const test = captureTest.extend({
  history: async ({ app, page }, provideFixture) => {
    await loadDemoSeason(app);
    await app.openTab("History");
    await provideFixture({
      openRun: (name) => page.getByRole("button", { name }).first().click(),
      toggleRows: async (...rowIndexes) => {
        for (const rowIndex of rowIndexes) await page.getByRole("checkbox").nth(rowIndex).click();
      },
    });
  },
});

const setMetricUnits = (page) =>
  page.evaluate(() =>
    globalThis.slipline.services.store.dispatch({
      type: "preferences/updatePreferences",
      payload: { units: "metric" },
    }),
  );

const captureSharedImage = async ({ app, capture }, name) => {
  await app.pressButton("Share");
  await app.waitForText("Share image");
  await capture(name, { maxPageCount: 2 });
  await app.pressButton("Back");
};

test("comparing passes", async ({ app, capture, history, page }) => {
  await app.pressButton("Select");
  await history.toggleRows(0, 7);
  await app.pressButton("Compare");
  await app.waitForText("Setup differences");
  await capture("compare", { maxPageCount: 5 });
  await captureSharedImage({ app, capture }, "share-comparison-caveat");

  await app.pressButton("Choose from History");
  await history.toggleRows(4, 6);
  await capture("compare-picker", { maxPageCount: 1 });
  await history.toggleRows(2);
  await app.waitForText("Which run does it replace?");
  await capture("compare-fifth", { maxPageCount: 3 });
  await app.pressButton("Keep these four");
  await setMetricUnits(page);
  await app.waitForText("Setup differences");
  await capture("compare-four", { maxPageCount: 2 });
  await app.chooseOption("G");
  await app.chooseOption("Distance");
  await page.getByRole("img", { name: /^Chart of G/ }).click();
  await capture("compare-g-metric", { maxPageCount: 1 });
});

test("a Speed Run and its comparisons", async ({ app, capture, history }) => {
  await app.pressButton("All modes");
  await app.chooseOption("Speed Run");
  await history.openRun(/, Speed Run, /);
  await app.waitForText("Over the fastest stretch");
  await capture("slip-speed-run-best", { maxPageCount: 3 });
  await captureSharedImage({ app, capture }, "share-speed-run-best");

  await app.pressButton("Add to compare");
  await app.findButton(/Previous best/).waitFor();
  await capture("compare-one-run");
  await app.pressButton(/Previous best/);
  await app.waitForText("A was fastest");
  await capture("compare-speed-runs", { maxPageCount: 2 });
  await app.pressButton("Choose from History");
  await history.toggleRows(0);
  await app.pressButton("Compare 3 runs");
  await app.waitForText("2 vehicles · 3 runs");
  await capture("compare-mixed", { maxPageCount: 2 });
  await app.pressButton("Clear the comparison");
  await app.waitForText("Nothing to compare yet");
  await capture("compare-empty");
});
