import { completeFirstRunPrerequisites } from "../../test/e2e/racerSteps";
import { loadDemoSeason, scrollToRow, test } from "./captureTest";
import { pauseWhen } from "./simulation";

const waitForChart = (page) => page.getByRole("img", { name: /^Chart of G against/ }).waitFor();

/** Opens the slip of the newest demo run that has an ET and an event of the type. */
const openEventSlip = async ({ app, page }, type) => {
  const elapsedMs = await page.evaluate(async (eventType) => {
    const row = await globalThis.slipline.services.database.read((reader) =>
      reader.getFirst(
        "SELECT finishElapsedMs FROM runs WHERE events LIKE ? AND finishElapsedMs IS NOT NULL",
        [`%${eventType}%`],
      ),
    );
    return row.finishElapsedMs;
  }, type);
  const row = app.findButton(new RegExp((elapsedMs / 1000).toFixed(3))).first();
  await scrollToRow(page, row);
  await row.click();
  await waitForChart(page);
};

test("each event of the demo season", async ({ app, page, capture }) => {
  await loadDemoSeason(app);
  await app.pressButton(/Last pass/);
  await waitForChart(page);
  await capture("slip-no-event", { maxPageCount: 2 });
  await app.pressButton("Back");
  await app.openTab("History");
  for (const type of ["lift", "noseUp", "offLine", "driveLoss"]) {
    await openEventSlip({ app, page }, type);
    await capture(`slip-${type}`, { maxPageCount: test.info().project.name === "small" ? 3 : 2 });
    if (type !== "driveLoss") await app.pressButton("Back");
  }

  await app.chooseOption("vs last");
  await app.chooseOption("Gap");
  await app.chooseOption("Distance");
  await page.getByRole("img", { name: /^Chart of Time gap/ }).click();
  await capture("slip-gap", { maxPageCount: 1 });
  await app.chooseOption("Speed");
  await capture("slip-speed", { maxPageCount: 1 });

  await app.pressButton("Back");
  await app
    .findButton(/Incomplete/)
    .first()
    .click();
  await waitForChart(page);
  await capture("slip-no-et", { maxPageCount: 2 });
});

test("a clean pass after a lifted one", async ({ app, page, capture, names }) => {
  await app.runScenario("Fast-forward");
  await completeFirstRunPrerequisites(app, names);
  await app.waitForText("Ready to run");
  await app.runScenario("Lifts early");
  await app.pressButton("Start");
  await pauseWhen(page, "state.outcome");
  await app.waitForText(/^Lifted at/);
  await capture("slip-first-pass-lifted", { maxPageCount: 1 });

  await app.setClockSpeed(8);
  await app.pressButton("Run again");
  await app.waitForText(/^Gained/);
  await app.chooseOption("vs last");
  await capture("slip-after-lift", { maxPageCount: 2 });
});
