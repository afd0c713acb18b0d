import {
  buildResultAnnouncement,
  formatShortResult,
  getRaceResult,
} from "../../../src/services/headToHead/raceResult";
import { updatePreferences } from "../../../src/store/preferencesSlice";
import { createRaceHarness } from "../../fixtures/raceHarness";
import { buildCreepLeg, buildPassSamples, buildRestLeg, sampleLegs } from "../../fixtures/samples";

const readSlip = async (racer) => {
  const [{ session }] = await racer.listRuns();
  const { lanes, winner, reason, marginMs } = getRaceResult(session);
  return {
    sessionId: session.id,
    state: session.state,
    summaries: lanes.map(({ summary }) => summary),
    winnerLane: winner?.lane,
    reason,
    marginMs,
  };
};

describe("a race between two phones with skewed clocks", () => {
  const messageTypes = [];
  let race;

  beforeAll(async () => {
    race = await createRaceHarness();
    race.network.setInterceptor(({ message, text, deliverText }) => {
      messageTypes.push(message.type);
      deliverText(text);
    });
    race.host.services.store.dispatch(updatePreferences({ treeType: "pro" }));
    await race.startRace();
    await race.waitUntilClosed();
  });

  test("stores identical dual slips", async () => {
    const hostSlip = await readSlip(race.host);

    expect(hostSlip).toMatchObject({
      state: "complete",
      winnerLane: "left",
      summaries: [{ racer: { name: "Alex" } }, { racer: { name: "Sam" } }],
    });
    expect(await readSlip(race.guest)).toEqual(hostSlip);
  });

  test("gives equal cars the difference between their launches as the margin", async () => {
    const greenDifferenceMs = race.guest.greenShownAt - race.host.greenShownAt;

    expect((await readSlip(race.host)).marginMs).toBe(120 + greenDifferenceMs);
  });

  test("times both runs from the host's tree and greenAt", async () => {
    const [hostRun] = await race.host.listRuns();

    expect(await race.guest.listRuns()).toMatchObject([
      { mode: "h2h", treeType: "pro", greenAt: hostRun.greenAt },
    ]);
  });

  test("shows both greens within 15 ms", () => {
    expect(Math.abs(race.guest.greenShownAt - race.host.greenShownAt)).toBeLessThanOrEqual(15);
  });

  test("measures the clock offset with five round trips", () => {
    expect(messageTypes.filter((type) => type === "clockPing")).toHaveLength(5);
  });

  test("announces the result from each racer's side", () => {
    const texts = race.racers.map(
      (racer) => buildResultAnnouncement(racer.getSession().record).text,
    );

    expect(texts).toEqual([
      expect.stringMatching(/^You win by 0\.1\d\d\. You ran 2\.15\d\.$/),
      expect.stringMatching(/^Alex wins by 0\.1\d\d\. You ran 2\.15\d\.$/),
    ]);
  });

  test("ends the link afterwards", async () => {
    await race.clock.advanceTime(2000);

    expect(race.network.isConnected()).toBe(false);
  });
});

test("the tree does not start while only one car is staged", async () => {
  const { host, clock, pairPhones } = await createRaceHarness();
  await pairPhones();

  await host.armCar();
  await clock.advanceTime(20_000);

  expect(host.getRecordingState().stateName).toBe("staged");
  expect(host.getSession().stateName).toBe("lobby");
});

test("a guest without an entitlement cannot arm", async () => {
  const { guest, pairPhones } = await createRaceHarness();
  await pairPhones();

  await guest.services.subscriptionService.expireSubscription();

  await expect(guest.armCar()).rejects.toMatchObject({ code: "notEntitled" });
});

test("a guest that fails preflight cannot arm", async () => {
  const { guest, clock, pairPhones } = await createRaceHarness();
  await pairPhones();

  guest.raceBox.faults.satelliteCount = 5;
  await clock.advanceTime(4000);

  await expect(guest.service.armRun()).rejects.toMatchObject({ code: "preflightFailed" });
});

test("a car that creeps before the ambers makes both cars stage again", async () => {
  const { host, guest, startRace, waitForSessions, waitUntilClosed } = await createRaceHarness();
  await startRace();
  await waitForSessions("racing");

  guest.raceBox.car.driveSamples(sampleLegs([buildCreepLeg(), buildRestLeg(500)]));
  await waitForSessions("lobby");
  const { treeStopReason } = host.getRecordingState();
  await waitUntilClosed();

  expect(treeStopReason).toBe("opponentUnstaged");
  expect(await readSlip(guest)).toMatchObject({ state: "complete", reason: "firstToFinish" });
});

test("a red light shows on the opponent's tree and loses the race", async () => {
  const { host, guest, clock, startRace, waitUntilClosed } = await createRaceHarness();
  await startRace();
  await host.waitForState("countdown");

  host.raceBox.car.planSamples(buildPassSamples({ launchAt: clock.getEpochMs() + 500 }));
  await waitUntilClosed();

  expect(guest.getSession().opponentLamps.red).toBe(true);
  expect(await readSlip(guest)).toMatchObject({ winnerLane: "right", reason: "redLight" });
});

test("a car that is first to 132 ft along a curve loses the race", async () => {
  const { host, guest, startRace, waitUntilClosed } = await createRaceHarness();
  host.buildPass = (greenShownAt) =>
    buildPassSamples({ launchAt: greenShownAt + 120, turnRadiansPerM: 0.03 });

  await startRace();
  await waitUntilClosed();

  expect(await readSlip(guest)).toMatchObject({
    winnerLane: "right",
    summaries: [{ disqualification: "notStraight" }, { disqualification: null }],
  });
});

test("no amber lights on either phone while treeStart goes unacknowledged", async () => {
  const { racers, network, startRace, waitUntilClosed } = await createRaceHarness();
  const recordingStates = new Set();
  for (const { services } of racers)
    services.recordingService.subscribe(({ stateName }) => recordingStates.add(stateName));
  network.setInterceptor(
    ({ message, text, deliverText }) => message.type !== "treeAck" && deliverText(text),
  );

  await startRace();
  await waitUntilClosed();

  expect(recordingStates).not.toContain("countdown");
  expect(racers.map((racer) => racer.getSession().abortReason)).toEqual([
    "treeFailed",
    "treeFailed",
  ]);
});

test("a runSummary is resent until it is acknowledged", async () => {
  const { host, network, startRace, waitUntilClosed } = await createRaceHarness();
  let droppedCount = 0;
  network.setInterceptor(({ message, text, deliverText }) => {
    if (message.type === "runSummary" && droppedCount < 5) droppedCount += 1;
    else deliverText(text);
  });

  await startRace();
  await waitUntilClosed();

  expect(await readSlip(host)).toMatchObject({ state: "complete" });
});

test("a failed download gives no result, and its later recovery does not change the slip", async () => {
  const { host, guest, clock, startRace, waitUntilClosed } = await createRaceHarness();
  await startRace();
  await guest.waitForState("recording");
  guest.raceBox.faults.isRefusingConnections = true;
  guest.raceBox.dropLink();
  await waitUntilClosed();

  guest.raceBox.faults.isRefusingConnections = false;
  await clock.advanceTime(20_000);

  const [run] = await guest.listRuns();
  expect(run.status).toBe("saved");
  expect(formatShortResult(run.session)).toBe("No result vs Alex");
  expect(await readSlip(guest)).toEqual(await readSlip(host));
});
