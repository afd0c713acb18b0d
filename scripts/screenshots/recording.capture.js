import { completeFirstRunGates } from "../../test/e2e/racerSteps";
import { test } from "./captureTest";

test("a Drag pass", async ({ app, capture, names }) => {
  await capture("race-fresh");
  await completeFirstRunGates(app, names);
  await app.waitForText("Ready to run");
  await capture("preflight-ready");
  await app.pressButton("Start");
  await app.waitForText("Armed — launch when ready");
  await capture("recording-armed");
  await app.waitForText("Elapsed");
  await capture("recording-live");
  await app.waitForText("Out of range. Bring the car back.");
  await capture("recording-out-of-range");
  await app.waitForText("Peak G");
  await capture("slip-drag");
  await app.pressButton("Back");
  await capture("race");
  await app.pressButton(/^Logger:/);
  await app.waitForText("RaceBox Mini");
  await capture("logger-connected");
});
