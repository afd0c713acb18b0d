import { range } from "d3-array";
import { describeSetupResults, describeVerdict } from "../../../src/screens/garage/setupTexts";
import { listSetupChanges } from "../../../src/services/setups/setupValues";
import { getVehicle, reuseSetup } from "../../../src/services/storage/vehicleRepository";
import { createGarageHarness } from "../../fixtures/garageHarness";

const SLOW_TIMES_MS = [2190, 2200, 2210];
const QUICK_TIMES_MS = [2130, 2140, 2150];
const NEXT_WEEK = { startedAt: 7 * 86_400_000 };

let garage;

beforeEach(async () => {
  garage = await createGarageHarness();
});

const runOnPinion = async (pinion, timesMs, fields) => {
  const { setup } = await garage.editVehicle({ pinion });
  await garage.insertPasses(timesMs, fields);
  return setup;
};

const reuse = (setup) => garage.database.write((transaction) => reuseSetup(transaction, setup));

/** Returns what the current setup's card says, with ordinary spaces. */
const readCurrentCard = async (options) => {
  const {
    setupHistory: [entry],
    consistencyMs,
  } = await garage.loadPage(options);
  const texts = {
    changes: listSetupChanges(entry.previousSetup, entry.setup)
      .map(({ text }) => text)
      .join(),
    results: describeSetupResults(entry),
    ...describeVerdict(entry, { isCurrent: true, consistencyMs }),
  };
  return JSON.parse(JSON.stringify(texts).replaceAll("\u00A0", " "));
};

test("a setup that never ran is no baseline", async () => {
  await runOnPinion(24, SLOW_TIMES_MS);
  await runOnPinion(26, []);
  await runOnPinion(25, QUICK_TIMES_MS);

  expect(await readCurrentCard()).toMatchObject({
    changes: "Pinion 24 → 25T",
    label: "0.060 s quicker",
  });
});

test("a setup whose only pass is excluded is no baseline", async () => {
  await runOnPinion(24, SLOW_TIMES_MS);
  await runOnPinion(26, [2900], { isExcluded: true });
  await runOnPinion(25, QUICK_TIMES_MS);

  expect((await readCurrentCard()).changes).toBe("Pinion 24 → 25T");
});

test("a baseline is found beyond the page", async () => {
  await runOnPinion(24, SLOW_TIMES_MS);
  for (const pinion of [26, 27, 28]) await runOnPinion(pinion, []);
  await runOnPinion(25, QUICK_TIMES_MS);

  expect((await readCurrentCard({ setupLimit: 1 })).label).toBe("0.060 s quicker");
});

test("a setup that is used again keeps its earlier passes", async () => {
  const firstSetup = await runOnPinion(24, [2130, 2140]);
  await runOnPinion(25, SLOW_TIMES_MS);
  await reuse(firstSetup);
  await garage.insertPasses([2150]);

  expect(await readCurrentCard()).toMatchObject({
    results: "3 passes in all on this setup · best 2.130 s · avg 2.140 s",
    label: "0.060 s quicker",
  });
});

test("later passes on the baseline's values complete an earlier verdict", async () => {
  await runOnPinion(24, [2190, 2200]);
  await runOnPinion(25, QUICK_TIMES_MS);
  await runOnPinion(24, [2210]);

  expect((await garage.loadPage()).setupHistory[1].comparison.verdict).toBe("quicker");
});

test("setups that differ in a custom value are not pooled", async () => {
  const [launchPower] = await garage.addSettings("Launch power");
  await garage.setValue(launchPower, 32);
  await garage.insertPasses(SLOW_TIMES_MS);
  await garage.setValue(launchPower, 36);
  await garage.insertPasses(QUICK_TIMES_MS);

  expect(await readCurrentCard()).toMatchObject({
    changes: "Launch power 32 → 36%",
    label: "0.060 s quicker",
  });
});

test("a note about the vehicle starts no setup", async () => {
  await garage.editVehicle({ notes: "New bearings" });

  expect((await garage.loadPage()).setupHistory).toHaveLength(1);
});

test("using a setup again keeps the vehicle's notes", async () => {
  const firstSetup = await runOnPinion(24, []);
  await garage.editVehicle({ pinion: 25, notes: "New bearings" });

  await reuse(firstSetup);

  expect(
    await garage.database.read((reader) => getVehicle(reader, garage.vehicleId)),
  ).toMatchObject({
    notes: "New bearings",
    setup: { pinion: 24 },
  });
});

test("a gain between two race days says that the days differ", async () => {
  await runOnPinion(24, SLOW_TIMES_MS);
  await runOnPinion(25, QUICK_TIMES_MS, NEXT_WEEK);

  expect(await readCurrentCard()).toMatchObject({
    label: "0.060 s quicker, but the days differ",
    color: "orange",
  });
});

test("a same-day verdict outlasts any number of later passes", async () => {
  await runOnPinion(24, SLOW_TIMES_MS);
  await runOnPinion(25, QUICK_TIMES_MS);
  await garage.insertPasses(range(2000, 2050), NEXT_WEEK);

  expect((await readCurrentCard()).label).toBe("0.060 s quicker");
});

test.each([
  [
    [2170],
    "0.030 s quicker so far",
    "That is more than the car's usual scatter of ±0.010 s. 2 more counted passes for a verdict.",
  ],
  [
    [2204, 2206],
    "0.005 s slower so far",
    "That is within the car's usual scatter of ±0.010 s. 1 more counted pass for a verdict.",
  ],
  [[], "Needs more passes", "3 more counted passes for a verdict."],
])("%j after a mean of 2.200 s reads %j", async (timesMs, label, explanation) => {
  await runOnPinion(24, SLOW_TIMES_MS);
  await runOnPinion(25, timesMs);

  expect(await readCurrentCard()).toMatchObject({ label, explanation });
});

test("a baseline with two passes is named as the reason for no verdict", async () => {
  await runOnPinion(24, [2190, 2200]);
  await runOnPinion(25, QUICK_TIMES_MS);

  expect((await readCurrentCard()).explanation).toContain(
    "A verdict needs 3 counted passes on the setup before, which has 2.",
  );
});
