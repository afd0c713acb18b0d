import { createRaceHarness } from "../../fixtures/raceHarness";
import { buildPassSamples } from "../../fixtures/samples";

test("cancelling while staging leaves no run and no session on either phone", async () => {
  const { host, guest, racers, startRace, waitUntilClosed } = await createRaceHarness();
  await startRace();
  await guest.waitForState("staging");

  host.service.cancelRace();
  await waitUntilClosed();

  expect(racers.map((racer) => racer.getSession().abortReason)).toEqual(["cancelled", "peerLeft"]);
  for (const racer of racers)
    expect([await racer.listRuns(), await racer.listSessions()]).toEqual([[], []]);
});

test("leaving while the logger is starting cancels the run", async () => {
  const { host, clock, pairPhones } = await createRaceHarness();
  await pairPhones();
  await host.waitForPreflight();

  const arming = host.service.armRun();
  host.service.leaveRace();
  await clock.waitForResult(arming);
  await clock.advanceTime(5000);

  expect(host.getRecordingState()).toMatchObject({ stateName: "idle", outcome: "discarded" });
  expect(await host.listSessions()).toEqual([]);
});

test("a pass before the tree is saved, and aborts the race", async () => {
  const { host, clock, pairPhones, waitUntilClosed } = await createRaceHarness();
  await pairPhones();
  await host.armCar();
  await host.waitForState("staged");

  host.raceBox.car.planSamples(buildPassSamples({ launchAt: clock.getEpochMs() + 200 }));
  await waitUntilClosed();

  expect(await host.listRuns()).toMatchObject([
    { status: "saved", quality: "good", reactionMs: null, session: { state: "aborted" } },
  ]);
});

test("the wait for a saveAck times out after 15 s", async () => {
  const { host, network, startRace, waitForSessions, waitUntilClosed } = await createRaceHarness();
  network.setInterceptor(
    ({ message, text, deliverText }) => message.type !== "saveAck" && deliverText(text),
  );
  await startRace();
  await waitForSessions("saving");

  await waitUntilClosed(16_000);

  expect(await host.listSessions()).toMatchObject([{ state: "aborted", peerSaved: false }]);
});

test("a phone that cannot commit the dual slip does not acknowledge it", async () => {
  const { host, guest, startRace, waitUntilClosed } = await createRaceHarness();
  await guest.connection.execAsync(
    `CREATE TRIGGER failCommit BEFORE UPDATE OF peerRunSummary ON h2hSessions
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );

  await startRace();
  await waitUntilClosed();

  expect(guest.getSession().abortReason).toBe("saveFailed");
  expect(await host.listSessions()).toMatchObject([{ state: "aborted", peerSaved: false }]);
});

test("an app killed during a pass recovers its run into an aborted session", async () => {
  const { host, clock, network, startRace } = await createRaceHarness();
  await startRace();
  await host.waitForState("recording");

  host.killApp();
  network.dropConnection({ isSilent: true });
  await clock.advanceTime(8000);
  await host.launchApp();
  await clock.advanceTime(5000);

  expect(await host.listRuns()).toMatchObject([
    {
      status: "saved",
      session: { state: "aborted", localRunSummary: { status: "saved", quality: "good" } },
    },
  ]);
});

test("an app killed before arming leaves no session", async () => {
  const { host, pairPhones } = await createRaceHarness();
  await pairPhones();

  host.killApp();
  await host.launchApp();

  expect(await host.listSessions()).toEqual([]);
});
