import { completeFirstRunPrerequisites } from "../../test/e2e/racerSteps";
import { test } from "./captureTest";
import { pauseWhen, SIMULATION_SPEED } from "./simulation";

const openSlip = async (app) => {
  await app.setClockSpeed(SIMULATION_SPEED);
  await app.waitForText("Peak G");
};

test.beforeEach(async ({ app, names, capture: _ }) => {
  await app.runScenario("Fast-forward");
  await completeFirstRunPrerequisites(app, names);
  await app.waitForText("Ready to run");
  await app.runScenario("Real time");
});

test("a Drag pass", async ({ app, page, capture }) => {
  await capture("preflight-ready");
  await app.pressButton("Start");
  const conditions = {
    arming:
      'state.stateName === "arming" && slipline.raceBox.state.dataGapEndAt - clock.getEpochMs() < 500 && slipline.raceBox.state.isRecording',
    armed: 'state.stateName === "armed"',
    live: "readings.distanceM > 16",
    "out-of-range": "!state.isLinkUp",
    downloading: "memory.progress > 0.6",
  };
  for (const [name, condition] of Object.entries(conditions)) {
    await pauseWhen(page, condition);
    await capture(`recording-${name}`);
  }
  await openSlip(app);
  await capture("slip-drag");
  await app.pressButton("Notes");
  await app.fillField("Weather, how it felt, what to try", "Cool asphalt, light prep.");
  await capture("slip-notes");
  await app.pressButton("Save notes");
  await app.pressButton("Delete");
  await capture("slip-delete");
  await app.pressButton("Cancel");
  await app.pressButton("Back");
  await capture("race");
});

test("preflight problems", async ({ app, capture }) => {
  await app.runScenario("5 satellites");
  await capture("preflight-satellites");
  await app.runScenario("Switched off");
  await app.waitForText("Logger not connected");
  await capture("preflight-disconnected");
  await app.runScenario("Clear logger faults");
  await app.runScenario("Holds other recordings");
  await app.pressButton("Start");
  await app.waitForText("Keep them");
  await capture("preflight-other-recordings");
  await app.pressButton("Erase them");
  await capture("preflight-erase");
});

for (const [name, scenario] of Object.entries({
  incomplete: "Ends short",
  crooked: "Turns round",
  degraded: "Loses the satellites",
  failed: "Stranded for 70 s",
})) {
  test(`a pass that is ${name}`, async ({ app, page, capture }) => {
    await app.runScenario(scenario);
    await app.pressButton("Start");
    await pauseWhen(page, "state.outcome");
    await app.waitForText("Peak G");
    await capture(`slip-${name}`, { maxPageCount: 2 });
  });
}

test("a Race", async ({ app, page, capture }) => {
  await app.pressButton("Back");
  await app.pressButton("Race");
  await app.pressButton("Tree, Sportsman");
  await capture("preflight-tree-types");
  await app.pressButton("Close");
  await app.pressButton("Start");
  await pauseWhen(page, 'state.stateName === "staged"');
  await app.runScenario("Bluetooth off");
  await pauseWhen(page, "state.treeStopReason");
  await capture("tree-stopped");
  await app.runScenario("Clear logger faults");
  await pauseWhen(page, "state.lamps.ambers[1]");
  await capture("tree-amber");
  await pauseWhen(page, "state.lamps.green");
  await capture("tree-green");
  await openSlip(app);
  await app.runScenario("Red light");
  await app.pressButton("Run again");
  await pauseWhen(page, "state.lamps.red");
  await capture("tree-red");
  await openSlip(app);
  await capture("slip-red-light", { maxPageCount: 1 });
});

test("Test & Tune", async ({ app, capture }) => {
  await app.pressButton("Start");
  await openSlip(app);
  await app.pressButton("Back");
  await app.pressButton("Test & Tune");
  await app.pressButton(/setup$/i);
  await app.fillField("Tires", "Soft belted");
  await app.pressButton("Save setup");
  await app.findButton("Save setup").waitFor({ state: "detached" });
  await capture("preflight-test-tune");
  await app.pressButton("Start");
  await openSlip(app);
  await capture("slip-test-tune", { maxPageCount: 2 });
});

test("a Speed Run", async ({ app, page, capture }) => {
  await app.pressButton("Back");
  await app.pressButton("Speed Run");
  await app.pressButton("Start");
  await pauseWhen(page, "readings.speedMps > 16");
  await capture("speed-run-live");
  await pauseWhen(page, "!state.isLinkUp");
  await capture("speed-run-out-of-range");
  await app.pressButton("Stop");
  await openSlip(app);
  await capture("slip-speed-run");
});
