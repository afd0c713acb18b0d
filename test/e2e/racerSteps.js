/** From a fresh install's Race tab to Preflight for a Drag pass. */
export const completeFirstRunPrerequisites = async (
  app,
  { driverName = "Alex", vehicleName = "Blue Nova" } = {},
) => {
  await app.pressButton("Drag");
  await app.pressButton("Subscribe");
  await app.fillField("Name", driverName);
  await app.pressButton("Save driver");
  await app.waitForText("New vehicle");
  await app.fillField("Name", vehicleName);
  await app.pressButton("Save vehicle");
  await app.pressButton(/^Connect RaceBox Micro/);
  await app.pressButton("Apply these settings for me");
  await app.pressButton("Continue to calibration");
};
