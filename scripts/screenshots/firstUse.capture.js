import { test } from "./captureTest";

test("the tutorial and About", async ({ app, capture }) => {
  await capture("race-fresh");
  await app.openTab("Driver");
  await app.pressButton(/^Tutorial/);
  for (const pageNumber of [1, 2, 3, 4, 5]) {
    await capture(`tutorial-page${pageNumber}`);
    await app.pressButton(pageNumber < 5 ? "Skip page" : "Done");
  }
  await app.pressButton(/^About/);
  await capture("about");
});

test("Logger Setup", async ({ app, capture }) => {
  await app.runScenario("Fast-forward");
  await app.pressButton(/^Logger:/);
  const problems = [
    ["bluetooth-off", "Bluetooth off", "Bluetooth is off"],
    ["denied", "Bluetooth denied", "Slipline needs Bluetooth"],
    ["nothing-found", "Switched off", "No logger found yet"],
  ];
  for (const [name, scenario, expectedText] of problems) {
    await app.runScenario(scenario);
    await app.waitForText(expectedText);
    await capture(`logger-${name}`);
    await app.runScenario("Clear logger faults");
  }

  await app.runScenario("Refuses to connect");
  await app.pressButton(/^Connect RaceBox Micro/);
  await app.waitForText("The logger didn't connect");
  await capture("logger-refused");

  await app.runScenario("Clear logger faults");
  await app.runScenario("Locked with 123456");
  await app.pressButton(/^Connect RaceBox Micro/);
  await app.fillField("Security code", "1111");
  await app.pressButton("Unlock");
  await capture("logger-locked");
  await app.fillField("Security code", "123456");
  await app.pressButton("Unlock");
  await capture("logger-checklist");
  await app.pressButton("Apply these settings for me");
  await app.waitForText("Logger reports: Airborne");
  await capture("logger-ready");
  await app.pressButton("Continue to calibration");
  await capture("logger-calibration");
});

test("a database from a newer release", async ({ app, capture, page }) => {
  await page.evaluate(() =>
    globalThis.slipline.services.database.write((transaction) =>
      transaction.run("PRAGMA user_version = 99"),
    ),
  );
  await page.reload();
  await app.waitForText("Slipline couldn't open your runs");
  await capture("startup-error");
});
