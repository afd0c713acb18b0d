import { screen } from "@testing-library/react-native";
import { createDriver, getActiveDriver } from "../../src/services/storage/driverRepository";
import { insertRun } from "../fixtures/records";
import { buildPassSamples } from "../fixtures/samples";
import { advanceTime, findText, pressButton, renderAppReadyToRace, runTask } from "./renderApp";

/** Taps Run again on a Test & Tune slip of a driver who is not the active one. */
const repeatOtherDriversRun = async () => {
  const { services, garage, raceBox } = await renderAppReadyToRace();
  const { database } = services;
  const driver = await runTask(() =>
    database.write((transaction) => createDriver(transaction, { name: "Sam" })),
  );
  const run = { ...garage, driverId: driver.id, mode: "testTune", samples: buildPassSamples() };
  await runTask(() => insertRun(database, run));
  raceBox.faults.satelliteCount = 5;
  await pressButton(/Last pass/);
  await pressButton("Run again");
  await findText(/^Test & Tune · Sam/);
  return {
    services,
    raceBox,
    getActiveDriverName: async () => (await runTask(() => database.read(getActiveDriver))).name,
  };
};

test("Run again arms, and changes the active driver, only once no sheet is open", async () => {
  const { services, raceBox, getActiveDriverName } = await repeatOtherDriversRun();
  await pressButton("Change setup");
  raceBox.faults.satelliteCount = null;
  await advanceTime(4000);
  expect(services.recordingService.getState().stateName).toBe("idle");
  expect(await getActiveDriverName()).not.toBe("Sam");

  await pressButton("Close");
  await findText("Armed — launch when ready");

  expect(await getActiveDriverName()).toBe("Sam");
});

test("Start with a lapsed subscription opens the Paywall", async () => {
  const { services } = await renderAppReadyToRace();
  await pressButton("Drag");
  await findText("Ready to run");
  await runTask(services.subscriptionService.expireSubscription);

  await pressButton("Start");

  expect(await findText(/^Restore/)).toBeOnTheScreen();
  expect(screen.queryByText(/the logger is starting/)).toBeNull();
});
