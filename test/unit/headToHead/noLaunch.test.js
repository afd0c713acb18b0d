import { buildResultAnnouncement } from "../../../src/services/headToHead/raceResult";
import { createRaceHarness } from "../../fixtures/raceHarness";
import { buildPassSamples } from "../../fixtures/samples";

const HOST_WINS = { reason: "onlyFinisher", winnerLane: "left" };

const listResults = ({ racers }) => racers.map((racer) => racer.getSession().record.result);

/** Resolves at green. The guest's car then does what buildPass returns. */
const startRaceWithGuestPass = async (buildPass) => {
  const race = await createRaceHarness();
  race.guest.buildPass = buildPass;
  await race.startRace();
  await race.clock.waitUntil(() => race.guest.greenShownAt);
  return race;
};

test("the finisher wins on both phones within 15 s when the opponent never launches", async () => {
  const race = await startRaceWithGuestPass(() => []);

  await race.waitUntilClosed(15_000);

  expect(listResults(race)).toMatchObject([HOST_WINS, HOST_WINS]);
  expect(buildResultAnnouncement(race.host.getSession().record).text).toMatch(
    /^You win\. Sam never launched\. You ran /,
  );
});

test("cancelling after green without a launch loses the race", async () => {
  const race = await startRaceWithGuestPass(() => []);

  race.guest.service.cancelRace();
  await race.waitUntilClosed(15_000);

  expect(listResults(race)).toMatchObject([HOST_WINS, HOST_WINS]);
});

test("a launch just before the timeout is timed in full", async () => {
  const race = await startRaceWithGuestPass((greenShownAt) =>
    buildPassSamples({ launchAt: greenShownAt + 9880 }),
  );

  await race.waitUntilClosed();

  expect(await race.guest.listRuns()).toMatchObject([{ status: "saved", quality: "good" }]);
});

test("a pass that was made out of range counts, although the timeout passed", async () => {
  const race = await startRaceWithGuestPass((greenShownAt) =>
    buildPassSamples({ launchAt: greenShownAt + 600 }),
  );
  race.guest.raceBox.faults.isRefusingConnections = true;
  race.guest.raceBox.dropLink();

  await race.clock.advanceTime(20_000);
  race.guest.raceBox.faults.isRefusingConnections = false;
  await race.waitUntilClosed();

  expect(listResults(race)).toMatchObject([
    { reason: "firstToFinish" },
    { reason: "firstToFinish" },
  ]);
});
