import { expect } from "@playwright/test";
import { loadDemoSeason, test as captureTest } from "./captureTest";

/** Adds `slip`, which opens the timeslip of the demo season's newest run. */
const test = captureTest.extend({
  slip: async ({ app, capture, page }, provideFixture) => {
    await loadDemoSeason(app);
    await app.pressButton(/Last pass/);

    await provideFixture({
      captureDetails: async (name) => {
        await app.findText("What did you see?").evaluate((heading) => heading.scrollIntoView());
        await page.mouse.move(160, 300);
        await page.mouse.wheel(0, -20);
        await capture(name, { maxPageCount: 2 });
      },
    });
  },
});

test("tags and the count switch", async ({ app, page, slip }) => {
  await slip.captureDetails("pass-details");
  await page.getByRole("checkbox", { name: "Spun" }).click();
  await page.getByRole("checkbox", { name: "Crossed" }).click();
  await page.getByRole("switch", { name: "Count this pass" }).first().click();
  await app.waitForText("Out of bests, averages and verdicts");
  await slip.captureDetails("pass-details-not-counted");
});

test("the track and its slip", async ({ app, capture, slip }) => {
  await app.pressButton(/^Mill Road, Prepped/);
  await capture("track");
  await app.fillField("Track name", "Northamptonshire Industrial Estate South");
  await app.fillField("Track temperature, °F", "hot");
  await app.pressButton("Save");
  await app.pressButton("Close");
  await capture("track-invalid");
  await app.fillField("Track temperature, °F", "29,5 c");
  await app.pressButton("Save");

  await app.pressButton("Track slip, Add ET");
  await capture("track-slip");
  await app.fillField("ET on the track’s slip, s", "2,41");
  await app.pressButton("Save ET");
  await capture("track-slip-questioned");
  await app.pressButton("Yes, keep it");
  await expect(app.findButton(/^Track slip, 2\.410/)).toBeVisible();
  await slip.captureDetails("pass-details-track-slip");
});

test("correcting the setup, the driver and the vehicle", async ({
  app,
  capture,
  names,
  page,
  slip,
}) => {
  await app.pressButton(/^Setup, /);
  await capture("pass-setup");
  await app.pressButton("Correct this setup");
  await app.pressButton("Increase pinion");
  await capture("pass-setup-correction");
  await app.pressButton("Save correction");
  await expect(app.findButton(/^Setup, 24\/84/)).toBeVisible();

  await app.pressButton(new RegExp(`#42, ${names.vehicleName}`));
  await page.getByRole("radio", { name: /#11$/ }).click();
  await capture("pass-entry");
  await app.pressButton("Save");
  await expect(app.findButton(new RegExp(`#11, ${names.vehicleName}`))).toBeVisible();
  await slip.captureDetails("pass-details-corrected");
});
