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
  await pauseWhen(page, "!state.isLinkUp");
  await capture("race-out-of-range");
  await openSlip(app);
  await app.runScenario("Red light");
  await app.pressButton("Run again");
  await pauseWhen(page, "state.lamps.red");
  await capture("tree-red");
  await openSlip(app);
  await capture("slip-red-light", { maxPageCount: 1 });
});

test("what stops an armed run", async ({ app, page, capture }) => {
  const captureWhen = async (condition, name) => {
    await pauseWhen(page, condition);
    await capture(`recording-${name}`);
  };
  await app.runScenario("Stays on the line");
  await app.pressButton("Start");
  await pauseWhen(page, 'state.stateName === "armed"');
  await app.runScenario("No fix");
  await captureWhen('state.loggerProblem === "noFix"', "no-fix");
  await app.runScenario("Clear logger faults");
  await app.runScenario("Refuses downloads while recording");
  await app.runScenario("No link for 8 s");
  await captureWhen("state.isCheckingLogger", "checking");
  await pauseWhen(page, "!state.isCheckingLogger");
  await app.runScenario("Bluetooth off");
  await captureWhen('state.loggerProblem === "bluetoothOff"', "bluetooth-off");
  await app.runScenario("Clear logger faults");
  await app.runScenario("Locked with 123456");
  await captureWhen('state.loggerProblem === "locked"', "locked");
  await page.getByLabel("Security code", { exact: true }).fill("123456");
  await app.pressButton("Unlock");
  await pauseWhen(page, "state.loggerProblem === null && !state.isCheckingLogger");
  await app.runScenario("Memory fills");
  await captureWhen("state.stopCause", "memory-full");
  await captureWhen("state.outcome", "memory-full-result");
});

test("a logger that cannot be used", async ({ app, page, capture }) => {
  await app.runScenario("Bluetooth off");
  await app.waitForText("Bluetooth is off");
  await capture("preflight-bluetooth-off", { maxPageCount: 1 });
  await app.runScenario("Clear logger faults");
  await app.runScenario("Stays on the line");
  await app.pressButton("Start");
  await pauseWhen(page, 'state.stateName === "armed"');
  await app.runScenario("No link for 8 s");
  await pauseWhen(page, "!state.isLinkUp");
  await app.pressButton("Cancel");
  await app.waitForText(/^Run cancelled/);
  await capture("race-cancelled-without-link", { maxPageCount: 1 });
  await app.runScenario("Locked with 123456");
  await app.setClockSpeed(SIMULATION_SPEED);
  await app.waitForText("Logger locked");
  await app.findText(/^Run cancelled/).waitFor({ state: "hidden" });
  await capture("race-logger-locked", { maxPageCount: 1 });
});

test("passes that are easy to lose", async ({ app, page, capture }) => {
  const recordPass = async (scenario, buttonName) => {
    await app.runScenario(scenario);
    await app.pressButton(buttonName);
    await pauseWhen(page, 'state.stateName === "armed"');
    await pauseWhen(page, "state.outcome");
    await app.waitForText("Good data");
  };
  await recordPass("Rolling burnout first", "Start");
  await recordPass("Drives to the line", "Run again");
  await recordPass("Two passes out of range", "Run again");
  await app.waitForText("The logger held 1 more pass, now in History.");
  await capture("slip-further-pass", { maxPageCount: 1 });

  await app.runScenario("Stranded for 70 s");
  await app.pressButton("Run again");
  await pauseWhen(
    page,
    "state.retryDeadlineMs - clock.getMonotonicMs() < 50_000 && state.outcome === null && !state.isLinkUp",
  );
  await capture("recording-stranded");
  await app.openApp();
  await app.waitForText("An earlier run was recovered from the logger.");
  await capture("race-recovered-after-restart", { maxPageCount: 1 });
});

test("early launches", async ({ app, page, capture }) => {
  await app.pressButton("Back");
  await app.pressButton("Race");
  await app.runScenario("Leaves before the ambers");
  await app.pressButton("Start");
  await openSlip(app);
  await capture("slip-no-reaction", { maxPageCount: 2 });
  await app.runScenario("Creeps on the ambers");
  await app.pressButton("Run again");
  await pauseWhen(page, 'state.stateName === "staging"');
  await app.runScenario("No link for 8 s");
  await pauseWhen(page, "state.isCheckingLogger");
  await capture("tree-checking");
  await openSlip(app);
  await capture("slip-creep", { maxPageCount: 1 });
});

test("Test & Tune", async ({ app, capture }) => {
  await app.pressButton("Start");
  await openSlip(app);
  await app.pressButton("Back");
  await app.pressButton("Test & Tune");
  await app.pressButton(/setup$/i);
  await app.pressButton("Tires: Not set");
  await app.fillField("Tires", "Soft belted");
  await app.pressButton("Save");
  await app.findButton("Save").waitFor({ state: "detached" });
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
