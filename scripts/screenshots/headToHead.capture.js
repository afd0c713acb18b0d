import { completeFirstRunPrerequisites } from "../../test/e2e/racerSteps";
import { test } from "./captureTest";
import { pauseWhen } from "./simulation";

/** At a higher speed, the phones time out on work that takes real time. */
const TREE_CLOCK_SPEED = 2;

test.beforeEach(async ({ app, names }) => {
  await app.setClockSpeed(4);
  await completeFirstRunPrerequisites(app, names);
  await app.waitForText("Ready to run");
  await app.pressButton("Back");
  await app.pressButton("Head-to-Head");
});

test("the Head-to-Head lobby's problems", async ({ app, capture }) => {
  const captureAtText = async (text, name) => {
    await app.setClockSpeed(12);
    await app.waitForText(text);
    await app.setClockSpeed(2);
    await capture(name);
  };
  const inviteHost = async (scenario) => {
    await app.runScenario(scenario);
    await app.pressButton("Try again");
    await app.pressButton("Race Sam #7");
  };

  await app.runScenario("Nobody nearby");
  await app.pressButton("Join");
  await capture("h2h-searching");
  await captureAtText("Nobody nearby yet", "h2h-nobody-nearby");
  await app.pressButton("Cancel");
  await app.pressButton("Host");
  await capture("h2h-hosting");
  await app.pressButton("Stop hosting");
  await app.runScenario("Nearby devices denied");
  await app.pressButton("Join");
  await captureAtText("Open Settings", "h2h-denied");
  await inviteHost("Host never answers");
  await capture("h2h-inviting");
  await captureAtText("The invitation timed out", "h2h-timed-out");
  await inviteHost("Host declines");
  await captureAtText("The host declined", "h2h-declined");
  await inviteHost("Different app version");
  await captureAtText("Different versions of Slipline", "h2h-version-mismatch");
  await inviteHost("Disconnects while staging");
  await captureAtText("Lost the link to Sam", "h2h-link-lost");
});

test("a hosted Head-to-Head race and its rematch", async ({ app, page, capture }) => {
  await capture("h2h-lobby");
  await app.pressButton("Host");
  await app.waitForText("Sam #7 wants to race");
  await app.setClockSpeed(1);
  await capture("h2h-invitation");
  await app.pressButton("Accept");
  await capture("h2h-paired");
  await app.pressButton("Start");
  await pauseWhen(page, "state.lamps.green", TREE_CLOCK_SPEED);
  await capture("h2h-tree-green");
  await app.setClockSpeed(6);
  await app.waitForText("Saved on both phones");
  await capture("h2h-slip");

  await app.runScenario("Opponent goes red");
  await app.setClockSpeed(0);
  await app.pressButton("Run again");
  await app.findButton("Stop hosting").waitFor();
  await capture("h2h-rematch");
  await pauseWhen(page, "state.lamps.ambers[2]", TREE_CLOCK_SPEED);
  await capture("h2h-tree-opponent-red");
  await app.setClockSpeed(6);
  await app.waitForText("Sam went red");
  await capture("h2h-slip-red-light");
});

test("a joined Head-to-Head race that is never acknowledged", async ({ app, capture }) => {
  const captureWhilePaused = async (text, name) => {
    await app.setClockSpeed(5);
    await app.waitForText(text);
    await app.setClockSpeed(0);
    await capture(name);
  };

  await app.runScenario("Opponent never stages");
  await app.pressButton("Join");
  await app.waitForText("Hosting a race");
  await capture("h2h-nearby-phones");
  await app.pressButton("Race Sam #7");
  await app.pressButton("Start");
  await app.waitForText("Waiting for opponent");
  await capture("h2h-tree-waiting");
  await app.pressButton("Cancel");

  await app.pressButton("Head-to-Head");
  await app.runScenario("Slow and never acknowledges");
  await app.pressButton("Join");
  await app.pressButton("Race Sam #7");
  await app.pressButton("Start");
  await captureWhilePaused("Waiting for Sam's car", "h2h-waiting-for-car");
  await app.pressButton("Stop waiting");
  await capture("h2h-stop-waiting");
  await app.pressButton("Keep waiting");
  await captureWhilePaused("Saving on both phones…", "h2h-saving");
  await captureWhilePaused("not received", "h2h-slip-not-received");
});

test.describe("a race with a fault", () => {
  const startRace = async (app, scenarios) => {
    for (const scenario of scenarios) await app.runScenario(scenario);
    await app.pressButton("Host");
    await app.pressButton("Accept");
    await app.setClockSpeed(TREE_CLOCK_SPEED);
    await app.pressButton("Start");
  };

  test("an opponent who never launches", async ({ app, capture }) => {
    await startRace(app, ["Opponent never launches"]);
    await app.waitForText("Sam never launched");
    await capture("h2h-slip-no-launch");
  });

  test("an opponent who veers off", async ({ app, capture }) => {
    await startRace(app, ["Opponent veers off"]);
    await app.waitForText("Sam did not run straight");
    await capture("h2h-slip-not-straight", { maxPageCount: 2 });
  });

  test("a slow link, then lost lamp messages", async ({ app, capture }) => {
    await startRace(app, ["600 ms delay one way"]);
    await app.waitForText("Saved on both phones");
    await capture("h2h-slip-slow-link", { maxPageCount: 1 });
    await app.runScenario("Lamp messages get lost");
    await app.pressButton("Run again");
    await app.findButton("Cancel").waitFor();
    await app.waitForText("Saved on both phones");
    await app.pressButton("Share");
    await capture("h2h-share");
  });

  test("a pass that arrives after the race", async ({ app, page, capture }) => {
    await startRace(app, ["Stranded for 70 s"]);
    await pauseWhen(page, "state.lamps.green", TREE_CLOCK_SPEED);
    await app.setClockSpeed(5);
    await app.waitForText("Your pass arrived after the race");
    await capture("h2h-slip-recovered");
  });
});
