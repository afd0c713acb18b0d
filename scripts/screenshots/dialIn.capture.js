import { expect } from "@playwright/test";
import { completeFirstRunPrerequisites } from "../../test/e2e/racerSteps";
import { test } from "./captureTest";
import { SIMULATION_SPEED } from "./simulation";

test("a dial-in from the racer's first passes", async ({ app, capture, names, page }) => {
  const openDialIn = async () => {
    await app.pressButton("Back");
    await app.pressButton("Race");
    await app.pressButton(/^Dial-in, /);
    await app.findButton("No dial").waitFor();
  };
  const waitForSlip = () => app.findButton("Run again").waitFor();

  await completeFirstRunPrerequisites(app, names);
  await openDialIn();
  await capture("dial-in-no-passes");
  await app.pressButton("No dial");

  await app.setClockSpeed(SIMULATION_SPEED);
  await app.pressButton("Start");
  for (let passNumber = 1; passNumber <= 3; passNumber += 1) {
    if (passNumber > 1) await app.pressButton("Run again");
    await app.pressButton("Track slip, Add ET");
    const elapsedText = await page
      .getByLabel(/^132 ft\. Time/)
      .last()
      .getAttribute("aria-label");
    const beamSeconds = Number(elapsedText.match(/\d\.\d{3}/)[0]) + 0.05 + 0.004 * passNumber;
    await app.fillField("ET on the track’s slip, s", beamSeconds.toFixed(3));
    await app.pressButton("Save ET");
    await app.findButton(/^Track slip, \d/).waitFor();
  }

  await openDialIn();
  await expect(app.findText(/’s beams, dial/)).toBeVisible();
  await capture("dial-in");
  await app.pressButton(/^Use \d/);
  await app.pressButton("Start");
  await waitForSlip();
  await capture("slip-dial", { maxPageCount: 2 });

  await openDialIn();
  await app.pressButton(/^Your dial/);
  await app.fillField("Your dial, s", "2,6");
  await capture("dial-in-typing");
  await app.pressButton("Back");
  await capture("dial-in-discard", { maxPageCount: 1 });
  await app.pressButton("Keep editing");
  await app.pressButton("Use 2.60");
  await app.pressButton("Start");
  await app.waitForText("BREAKOUT");
  await capture("slip-breakout", { maxPageCount: 2 });
});
