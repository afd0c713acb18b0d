import { describeSweep } from "../../../src/screens/garage/setupTexts";
import { buildSettingSweep, findSweptField } from "../../../src/services/garage/settingSweep";
import { createGarageHarness } from "../../fixtures/garageHarness";

let garage;
let launchPower;
let slipper;

beforeEach(async () => {
  garage = await createGarageHarness();
  [launchPower, slipper] = await garage.addSettings("Launch power", "Slipper");
  await garage.setValue(slipper, 4);
});

const runAt = async (percent, timesMs, fields) => {
  await garage.setValue(launchPower, percent);
  await garage.insertPasses(timesMs, fields);
};

const readSentence = async () => {
  const { trackPasses } = await garage.loadPage();
  const { headline, detail } = describeSweep(
    buildSettingSweep(trackPasses, launchPower),
    launchPower,
  );
  return `${headline} ${detail}`.replaceAll("\u00A0", " ");
};

test("the quickest value is named with its mean and its pooled pass count", async () => {
  await runAt(32, [2110, 2120]);
  await runAt(30, [2190, 2200, 2210]);
  await runAt(32, [2110, 2120]);

  expect(await readSentence()).toBe(
    "32% averaged quickest: 2.115 s over 4 passes with every other setting the same.",
  );
});

test("a quicker pass with another slipper does not win", async () => {
  await runAt(30, [2200, 2210]);
  await runAt(32, [2150, 2160]);
  await garage.setValue(slipper, 5);
  await runAt(36, [2000]);

  expect(await readSentence()).toMatch(/^32% averaged quickest: 2.155 s over 2 passes/);
});

test("an excluded pass does not move the mean", async () => {
  await runAt(30, [2200]);
  await runAt(32, [2150]);
  await garage.insertPasses([2900], { isExcluded: true });

  expect(await readSentence()).toMatch(/^32% averaged quickest: 2.150 s over 1 pass /);
});

test("no value is named when another setting changed with it", async () => {
  await runAt(30, [2200]);
  await garage.setValue(slipper, 5);
  await runAt(32, [2150]);

  expect(await readSentence()).toMatch(/^No quickest value yet. Other settings changed/);
});

test("no value is named when only one was tried", async () => {
  await runAt(30, [2200, 2210]);

  expect(await readSentence()).toMatch(/^No quickest value yet. Every pass here ran at 30%/);
});

test("a lead within the scatter is called chance", async () => {
  await runAt(30, [2190, 2200, 2210]);
  await runAt(32, [2185, 2195, 2205]);

  expect(await readSentence()).toContain("Its lead over 30% could be chance.");
});

test("values from different days are said to be so", async () => {
  await runAt(30, [2190, 2200, 2210]);
  await runAt(32, [2090, 2100, 2110], { startedAt: 7 * 86_400_000 });

  expect(await readSentence()).toContain("The days differ");
});

test("the plot opens on the setting that changed alone most often", async () => {
  for (const percent of [30, 32, 34]) await runAt(percent, [2200]);
  await garage.setValue(slipper, 5);
  await garage.insertPasses([2200]);

  expect(findSweptField((await garage.loadPage()).trackPasses).label).toBe("Launch power");
});
