import { expect } from "@playwright/test";
import { completeFirstRunPrerequisites } from "../../test/e2e/racerSteps";
import { test } from "./captureTest";

test("the Race tab's chips with a long vehicle name", async ({ app, capture }) => {
  await completeFirstRunPrerequisites(app, {
    driverName: "Alex",
    vehicleName: "Midnight Widowmaker Outlaw Pro Mod Mk II",
  });
  await app.openApp();
  const driverLabel = app.findButton("Driver: Alex").getByText("Alex");
  await driverLabel.waitFor();

  await capture("race-chips", { maxPageCount: 1 });

  expect(await driverLabel.evaluate((label) => label.scrollWidth - label.clientWidth)).toBe(0);
});
