import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { loadDemoSeason, test } from "./captureTest";

test("the hardware check", async ({ app, page, capture }) => {
  await app.pressButton("Scenarios");
  await app.pressButton("Check the logger");
  await app.waitForText("Connect and unlock a logger first.");
  await capture("hardware-check-no-logger", { maxPageCount: 1 });

  await page.evaluate(() => {
    const { services, raceBox } = globalThis.slipline;
    raceBox.faults.isStoragePausedDuringDownload = true;
    return services.loggerService.connectLogger(raceBox.id);
  });
  await app.setClockSpeed(10);
  await app.pressButton("Check the logger");
  const reportPath = await app.downloadFile("Share the report");
  await capture("hardware-check", { maxPageCount: 1 });

  expect(readFileSync(reportPath, "utf8")).toContain("FAIL  Samples stored during a download");
});

test("the shared image is the same at every width", async ({ app, page }) => {
  await loadDemoSeason(app);
  await app.openTab("History");
  await app.pressButton("Select");
  await page.getByRole("checkbox").first().click();
  await app.pressButton("Share");

  const images = [];
  for (const width of [320, 375, 430]) {
    await page.setViewportSize({ width, height: 700 });
    images.push(readFileSync(await app.downloadFile("Share image"), "base64"));
  }

  expect(new Set(images).size).toBe(1);
});
