import { formatShortResult } from "../../../src/services/headToHead/raceResult";
import { createBackupHarness } from "../../fixtures/backupHarness";
import { createRaceHarness } from "../../fixtures/raceHarness";
import { listAllRuns } from "../../fixtures/records";

let hostPhone, guestPhone;

const restoreBackupOf = async (sourcePhone, targetPhone) =>
  targetPhone.restoreContent(await sourcePhone.createBackupText());

const listResults = async ({ database }) =>
  (await listAllRuns(database))
    .map((run) => `${run.driver.name}: ${formatShortResult(run.session)}`)
    .sort();

beforeEach(async () => {
  const race = await createRaceHarness();
  await race.startRace();
  await race.waitUntilClosed();
  hostPhone = await createBackupHarness({ database: race.host.services.database });
  guestPhone = await createBackupHarness({ database: race.guest.services.database });
  await restoreBackupOf(guestPhone, hostPhone);
});

describe("after a restore of the opponent's backup", () => {
  const EXPECTED_RESULTS = ["Alex: Won vs Sam", "Sam: Lost vs Alex"];

  test("each racer's run shows its own side of the race", async () => {
    expect(await listResults(hostPhone)).toEqual(EXPECTED_RESULTS);
  });

  test("a second restore changes nothing", async () => {
    const preview = await hostPhone.previewContent(await guestPhone.createBackupText());

    expect(preview.changeCount).toBe(0);
  });

  test("the merged backup gives the opponent's phone both sides", async () => {
    await restoreBackupOf(hostPhone, guestPhone);

    expect(await listResults(guestPhone)).toEqual(EXPECTED_RESULTS);
  });
});
