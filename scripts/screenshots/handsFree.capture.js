import { expect } from "@playwright/test";
import { completeFirstRunPrerequisites } from "../../test/e2e/racerSteps";
import { test } from "./captureTest";
import { pauseWhen, SIMULATION_SPEED } from "./simulation";

const SESSION = "slipline.services.handsFreeService.getState()";
const ONE_PAGE = { maxPageCount: 1 };

const waitForReason = (page, waitReason) =>
  pauseWhen(page, `${SESSION}.waitReason === "${waitReason}"`);

const waitForSavedPass = (page, passNumber) => pauseWhen(page, `savedRunCount >= ${passNumber}`);

/** Starts with the clock paused, so that a slow page misses no pass. */
const startSession = async (app, page) => {
  await page.evaluate(() => {
    globalThis.savedRunCount = 0;
    globalThis.slipline.services.loggerMemoryService.onRunSaved(() => {
      globalThis.savedRunCount += 1;
    });
  });
  await app.setClockSpeed(0);
  await page.getByRole("switch", { name: "Hands-free" }).first().click();
  await app.pressButton("Start");
};

test.beforeEach(async ({ app, names, capture: _ }) => {
  await app.runScenario("Fast-forward");
  await completeFirstRunPrerequisites(app, names);
  await app.waitForText("Ready to run");
  await app.runScenario("Real time");
});

test("ten hands-free passes", async ({ app, page, capture }) => {
  const scenariosByPassNumber = { 3: "Battery swap", 5: "Rolling burnout first" };
  await capture("hands-free-preflight", ONE_PAGE);
  await startSession(app, page);
  await pauseWhen(page, 'state.stateName === "armed"');
  await app.waitForText("Armed");
  await capture("hands-free-first-pass", ONE_PAGE);
  await pauseWhen(page, "!state.isLinkUp");
  await capture("hands-free-out-of-range", ONE_PAGE);
  await waitForSavedPass(page, 1);

  for (let passNumber = 2; passNumber <= 10; passNumber += 1) {
    if (scenariosByPassNumber[passNumber]) await app.runScenario(scenariosByPassNumber[passNumber]);
    if (passNumber === 3) {
      await waitForReason(page, "loggerStatus");
      await capture("hands-free-battery-swap", ONE_PAGE);
    }
    await waitForSavedPass(page, passNumber);
  }
  await expect(app.findText("Pass 10")).toBeVisible({ timeout: 20_000 });
  await capture("hands-free-waiting", { maxPageCount: 2 });

  await app.pressButton("Finish");
  await app.waitForText("Speed Run");
  const runs = await page.evaluate(() =>
    globalThis.slipline.services.database.read((reader) =>
      reader.getAll("SELECT status, quality, launchAt FROM runs"),
    ),
  );
  expect(runs).toMatchObject(Array(10).fill({ status: "saved", quality: "good" }));
  expect(new Set(runs.map(({ launchAt }) => launchAt)).size).toBe(10);
});

test("what hands-free waits for", async ({ app, page, capture }) => {
  await app.runScenario("Parks 15 m from the line");
  await startSession(app, page);
  await waitForReason(page, "awayFromStart");
  await app.waitForText("Pass 1");
  await capture("hands-free-away", { maxPageCount: 2 });
  await app.runScenario("5 satellites");
  await app.setClockSpeed(SIMULATION_SPEED);
  await app.waitForText("Waiting for satellites");
  await capture("hands-free-satellites", ONE_PAGE);
  await app.runScenario("Holds other recordings");
  await app.runScenario("Stays on the line");
  await app.runScenario("Clear logger faults");
  await waitForReason(page, "armingFailed");
  await capture("hands-free-other-recordings", ONE_PAGE);
  await app.pressButton("Choose");
  await app.pressButton("Keep them");
  await pauseWhen(page, 'state.stateName === "armed"');
  await capture("hands-free-armed", ONE_PAGE);
  await app.pressButton("Change");
  await waitForReason(page, "paused");
  await capture("hands-free-paused", ONE_PAGE);
});

test("a hands-free Race", async ({ app, page, capture }) => {
  await app.pressButton("Back");
  await app.pressButton("Race");
  await app.runScenario("Red light");
  await page.evaluate(async () => {
    const { database, store } = globalThis.slipline.services;
    const { id } = await database.read((reader) => reader.getFirst("SELECT id FROM vehicles"));
    store.dispatch({ type: "preferences/updatePreferences", payload: { dialsMs: { [id]: 2300 } } });
  });
  await startSession(app, page);
  await waitForSavedPass(page, 1);
  await app.waitForText("Pass 1");
  await capture("hands-free-red-light", ONE_PAGE);
  await waitForSavedPass(page, 2);
  await app.runScenario("Stays on the line");
  await waitForReason(page, "movementRequired");
  await capture("hands-free-tree-waiting", { maxPageCount: 2 });
});
