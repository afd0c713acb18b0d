import { expect } from "@playwright/test";
import { loadDemoSeason, test } from "./captureTest";

test("the Race tab's chips", async ({ app, capture }) => {
  await loadDemoSeason(app);
  const driverChip = app.findButton(/^Driver: /);
  await driverChip.waitFor();

  await capture("race-chips", { maxPageCount: 1 });

  // The icons and padding take 71 pt, so this leaves room for several letters.
  expect((await driverChip.boundingBox()).width).toBeGreaterThan(110);
});
