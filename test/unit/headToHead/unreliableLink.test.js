import { createRaceHarness } from "../../fixtures/raceHarness";

const listRecordingStates = (racers) => {
  const stateNames = [];
  for (const { services } of racers)
    services.recordingService.subscribe(({ stateName }) => stateNames.push(stateName));
  return stateNames;
};

describe.each([
  ["300 ms from the host", [300, 0]],
  ["600 ms from the host", [600, 0]],
  ["600 ms from the guest", [0, 600]],
  ["600 ms each way", [600, 600]],
])("with an extra delay of %s", (_, extraLatenciesMs) => {
  let race;

  beforeAll(async () => {
    race = await createRaceHarness();
    race.network.setExtraLatencies(extraLatenciesMs);
    await race.startRace();
    await race.waitUntilClosed();
  });

  test("the greens are within 15 ms", () => {
    expect(Math.abs(race.host.greenShownAt - race.guest.greenShownAt)).toBeLessThanOrEqual(15);
  });

  test("the quicker racer wins on both phones", () => {
    const expectedResult = { reason: "firstToFinish", winnerLane: "left" };

    expect(race.racers.map((racer) => racer.getSession().record.result)).toMatchObject([
      expectedResult,
      expectedResult,
    ]);
  });
});

test("no amber lights when the guest's logger clock disagrees with the ping offset", async () => {
  const { racers, guest, network, startRace, waitUntilClosed } = await createRaceHarness();
  const recordingStates = listRecordingStates(racers);
  network.setInterceptor(({ message, deliverText }) => {
    const errorFields = message.type === "treeStart" && { greenAt: message.greenAt - 200 };
    deliverText(JSON.stringify({ ...message, ...errorFields }));
  });

  await startRace();
  await waitUntilClosed();

  expect(recordingStates).not.toContain("countdown");
  expect(guest.getSession().abortReason).toBe("treeFailed");
});

describe("when the first copy of every laneStatus is lost", () => {
  const createInterceptor = (lostType) => {
    const seenTexts = new Set();
    return ({ senderIndex, message, text, deliverText }) => {
      const isFirstCopy = !seenTexts.has(senderIndex + text);
      seenTexts.add(senderIndex + text);
      const isLost = message.type === lostType || (message.type === "laneStatus" && isFirstCopy);
      if (!isLost) deliverText(text);
    };
  };

  test("the race completes", async () => {
    const { host, network, startRace, waitUntilClosed } = await createRaceHarness();
    network.setInterceptor(createInterceptor(null));

    await startRace();
    await waitUntilClosed(45_000);

    expect(host.getSession().stateName).toBe("complete");
  });

  test("a host's withdrawal still precedes the ambers, over 600 ms of delay", async () => {
    const { racers, guest, network, startRace, waitForSessions, clock } = await createRaceHarness();
    const recordingStates = listRecordingStates(racers);
    network.setExtraLatencies([600, 0]);
    network.setInterceptor(createInterceptor("treeAck"));

    await startRace();
    await clock.waitUntil(() => guest.getSession().stateName === "racing");
    await waitForSessions("lobby");

    expect(recordingStates).not.toContain("countdown");
  });
});
