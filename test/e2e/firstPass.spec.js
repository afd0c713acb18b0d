import { expect } from "@playwright/test";
import { test } from "./appPage";
import { completeFirstRunGates } from "./racerSteps";

test("a new racer's first pass is in History after a reload", async ({ app, page }) => {
  await app.runScenario("Fast-forward");
  await completeFirstRunGates(app);

  await app.pressButton("Start");
  const finishRow = await page.getByLabel(/^132 ft\. Time/).getAttribute("aria-label");
  await app.openApp();
  await app.openTab("History");

  const [elapsedTime] = finishRow.match(/\d\.\d{3}/);
  await expect(page.getByRole("button", { name: elapsedTime })).toBeVisible();
});
