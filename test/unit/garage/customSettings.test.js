import { range } from "d3-array";
import { listTuneSections } from "../../../src/components/tune/tuneSections";
import { getTuneSheet } from "../../../src/services/garage/tuneSheetQueries";
import { listSetupChanges, summarizeSetupChanges } from "../../../src/services/setups/setupValues";
import {
  createCustomSettings,
  updateCustomSetting,
} from "../../../src/services/storage/customSettingRepository";
import { createGarageHarness } from "../../fixtures/garageHarness";
import { listAllRuns } from "../../fixtures/records";

let garage;
let launchPower;
let slipper;

beforeEach(async () => {
  garage = await createGarageHarness();
  [launchPower, slipper] = await garage.addSettings("Launch power", "Slipper");
});

const updateSetting = ({ id }, fields) =>
  garage.database.write((transaction) => updateCustomSetting(transaction, { id, ...fields }));

const loadSheet = () => garage.database.read((reader) => getTuneSheet(reader, garage.vehicleId));

const runAtTwoValues = async () => {
  await garage.setValue(launchPower, 32);
  await garage.insertPasses([2100]);
  await garage.setValue(launchPower, 36);
  await garage.insertPasses([2200]);
};

const describeChangeBetweenRuns = async () => {
  const [firstRun, secondRun] = await listAllRuns(garage.database);
  return summarizeSetupChanges(listSetupChanges(firstRun.setup, secondRun.setup));
};

test("each run keeps the value that it ran with", async () => {
  await runAtTwoValues();

  expect(await describeChangeBetweenRuns()).toBe("Launch power 32 → 36%");
});

test.each([
  [{ label: "Punch" }, "Punch 32 → 36%"],
  [{ isHidden: true }, "Launch power 32 → 36%"],
])("the update %j keeps the history", async (fields, expectedText) => {
  await runAtTwoValues();

  await updateSetting(launchPower, fields);

  expect(await describeChangeBetweenRuns()).toBe(expectedText);
});

test("a new setting with a renamed one's old name starts without values", async () => {
  await garage.setValue(launchPower, 32);
  await updateSetting(launchPower, { label: "Punch" });

  const [newSetting] = await garage.addSettings("Launch power");

  expect((await loadSheet()).vehicle.setup.customValues).not.toHaveProperty([newSetting.key]);
});

test("the vehicle editor's save keeps the custom values", async () => {
  await garage.setValue(launchPower, 32);

  const { setup } = await garage.editVehicle({ pinion: 24 });

  expect(setup.customValues).toEqual({ [launchPower.key]: 32 });
});

test("saving an unchanged value creates no snapshot", async () => {
  const { setup } = await garage.setValue(launchPower, 32);

  expect((await garage.setValue(launchPower, 32)).setup.id).toBe(setup.id);
});

test("a second setting with the same name is rejected", async () => {
  await expect(garage.addSettings("Slipper")).rejects.toMatchObject({ code: "duplicateSetting" });
});

test("a 41st visible setting is rejected", async () => {
  const definitions = range(39).map((index) => ({ ...slipper, label: `Setting ${index}` }));

  const creation = garage.database.write((transaction) =>
    createCustomSettings(transaction, { vehicleId: garage.vehicleId, definitions }),
  );

  await expect(creation).rejects.toMatchObject({ code: "tooManySettings" });
});

describe("the tune sheet", () => {
  const listSheetLabels = async () => {
    const { vehicle, recentChanges } = await loadSheet();
    return listTuneSections({ setup: vehicle.setup, recentChanges, addedKeys: [] }).flatMap(
      ({ fields }) => fields.map(({ label }) => label),
    );
  };

  test("starts with the most recently changed settings", async () => {
    await garage.editVehicle({ tire: "Soft" });
    await garage.setValue(slipper, 4);

    expect((await listSheetLabels()).slice(0, 3)).toEqual(["Slipper", "Tires", "Launch power"]);
  });

  test("leaves out a hidden setting", async () => {
    await garage.setValue(slipper, 4);

    await updateSetting(slipper, { isHidden: true });

    expect(await listSheetLabels()).not.toContain("Slipper");
  });

  test("has the previous value and the one of the best pass", async () => {
    await runAtTwoValues();
    await garage.setValue(launchPower, 34);

    expect(await loadSheet()).toMatchObject({
      recentChanges: [{ previousValue: 36 }],
      bestSetup: { customValues: { [launchPower.key]: 32 } },
    });
  });
});
